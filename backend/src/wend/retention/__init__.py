"""Periodic removal of rows that nothing needs any more."""
