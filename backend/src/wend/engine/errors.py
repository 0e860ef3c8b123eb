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


class DistanceTooShortError(RoutingError):
    """The shortest walk through the itinerary is longer than the requested distance allows."""

    def __init__(self, minimum_km: float) -> None:
        super().__init__(f"The shortest walk through the itinerary is {minimum_km:g} km.")
        self.minimum_km = minimum_km


class UnreachableStopError(RoutingError):
    """No usable way leads to a required stop or to the end.

    Attributes:
        stop_index: The index in `Itinerary.required_stops`, or None for the end.
    """

    def __init__(self, stop_index: int | None) -> None:
        subject = "the end" if stop_index is None else f"stops[{stop_index}]"
        super().__init__(f"No usable way leads to {subject}.")
        self.stop_index = stop_index


class NoStepFreeRouteError(RoutingError):
    """The request has a route only if `WalkOptions.step_free` is false."""
