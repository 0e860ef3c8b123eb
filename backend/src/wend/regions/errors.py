"""Failures of importing, opening or removing a region."""


class RegionError(Exception):
    """A failure whose message tells the operator the cause."""


class OtherAreaError(RegionError):
    """An import has the name of a region that covers another area."""
