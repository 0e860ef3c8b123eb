"""Failures of a well-formed routing request."""


class RoutingError(Exception):
    """Base class of the errors below."""


class NoRouteFoundError(RoutingError):
    """No attempt produced an acceptable route, or no path leads back to the line."""


class RegionTooSmallError(RoutingError):
    """The walkable network around the start cannot hold the requested distance."""


class OutsideCoverageError(RoutingError):
    """The coordinate lies outside every imported region."""


class NoWalkableWayError(RoutingError):
    """The coordinate lies in a region, but no walkable way is near it."""
