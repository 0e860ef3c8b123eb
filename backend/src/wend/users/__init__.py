"""The user row and its preferences."""
