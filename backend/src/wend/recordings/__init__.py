"""Recorded walks, with their notes and points."""
