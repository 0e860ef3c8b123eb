"""Interfaces to external systems, and their production implementations."""
