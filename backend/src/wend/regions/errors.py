"""Failures of importing, opening or removing a region."""


class RegionError(Exception):
    """A failure whose message tells the operator the cause."""
