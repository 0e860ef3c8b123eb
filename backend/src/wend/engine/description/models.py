"""What the engine returns: a route as a walker reads it."""

from dataclasses import dataclass
from enum import StrEnum

from wend.engine.models import Geometry


class WaypointCategory(StrEnum):
    PARK = "park"
    HISTORIC = "historic"
    WATER = "water"
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    VIEWPOINT = "viewpoint"
    NEUTRAL = "neutral"


class InstructionType(StrEnum):
    DEPART = "depart"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight_left"
    LEFT = "left"
    SHARP_LEFT = "sharp_left"
    SLIGHT_RIGHT = "slight_right"
    RIGHT = "right"
    SHARP_RIGHT = "sharp_right"
    TURN_AROUND = "turn_around"
    ARRIVE = "arrive"


class WayKind(StrEnum):
    STREET = "street"
    PAVEMENT = "pavement"
    PEDESTRIAN_STREET = "pedestrian_street"
    SERVICE_ROAD = "service_road"
    PATH = "path"
    CYCLEWAY = "cycleway"
    TRACK = "track"
    STEPS = "steps"
    CROSSING = "crossing"
    BRIDGE = "bridge"
    TUNNEL = "tunnel"
    ROUNDABOUT = "roundabout"


class Surface(StrEnum):
    PAVED = "paved"
    GRAVEL = "gravel"
    SOFT = "soft"


class Traffic(StrEnum):
    NONE = "none"
    QUIET = "quiet"
    BUSY = "busy"


class WarningType(StrEnum):
    STEPS = "steps"
    UNLIT = "unlit"
    FAST_ROAD = "fast_road"
    FORD = "ford"
    STEEP = "steep"
    SOFT_GROUND = "soft_ground"
    CLOSING = "closing"
    UNKNOWN_HOURS = "unknown_hours"


class HighlightType(StrEnum):
    NOTABLE_PLACE = "notable_place"
    TOILETS = "toilets"
    DRINKING_WATER = "drinking_water"
    PLAYGROUND = "playground"


@dataclass(frozen=True, slots=True)
class Waypoint:
    """A POI or neutral point. Its coordinate is a point of the route's geometry."""

    name: str
    category: WaypointCategory
    lat: float
    lon: float


@dataclass(frozen=True, slots=True)
class Instruction:
    """A manoeuvre at `geometry[point_index]`, from `previous_street_name` onto `street_name`."""

    type: InstructionType
    point_index: int
    street_name: str | None
    previous_street_name: str | None


@dataclass(frozen=True, slots=True)
class GeneratedRoute:
    """A route whose `geometry` begins at the walkable point nearest to the requested start.

    Attributes:
        green_ratio: The fraction of the length in or beside green space.
        novelty_ratio: The fraction of the length outside the request's `walked_cells`.
    """

    geometry: Geometry
    actual_km: float
    waypoints: list[Waypoint]
    instructions: list[Instruction]
    signature: str
    name: str
    has_preference_match: bool
    green_ratio: float
    novelty_ratio: float


@dataclass(frozen=True, slots=True)
class ReturnPath:
    """The shortest walking path from a position to a route's line."""

    geometry: Geometry
    distance_km: float
