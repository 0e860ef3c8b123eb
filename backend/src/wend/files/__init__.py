"""Durable deletion of stored files."""
