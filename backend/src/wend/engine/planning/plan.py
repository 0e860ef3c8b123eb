"""The result of planning: a line on the network with its waypoints, not yet described."""

from dataclasses import dataclass

from wend.engine.arrays import Integers
from wend.engine.models import Location
from wend.engine.network.line import Line


@dataclass(frozen=True, slots=True)
class PlannedWaypoint:
    """A POI, a location of the itinerary, or else a neutral point.

    Attributes:
        point_index: Its point of the line.
        access_point: The POI's index in `Graph.access_points`.
        location: The required stop or the end that it stands for.
    """

    point_index: int
    access_point: int | None = None
    location: Location | None = None


@dataclass(frozen=True, slots=True)
class RoutePlan:
    """`line` follows `arcs`, of which those at the itinerary's points are walked only in part.

    Attributes:
        waypoints: In walking order. The end of a one-way walk is the last.
        signature: That of the waypoints' coordinates; the request does not exclude it.
    """

    arcs: Integers
    line: Line
    waypoints: list[PlannedWaypoint]
    signature: str
