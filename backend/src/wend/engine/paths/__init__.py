"""Paths to or along a given line."""
