"""What the engine returns. Each point index is a position in the result's `geometry`.

The API's schemas of the same names document the fields.
"""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple

from wend.engine.models import Category, Geometry
from wend.engine.network.facts import PoiKind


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


class Season(NamedTuple):
    first_day: str
    open_minutes: tuple[tuple[int, int], ...]


class WeeklySchedule(NamedTuple):
    text: str
    time_zone: str
    seasons: tuple[Season, ...] | None


class Waypoint(NamedTuple):
    """Its coordinate is a point of the route's geometry."""

    name: str
    category: WaypointCategory
    lat: float
    lon: float
    offset_m: float
    is_required: bool
    kind: PoiKind | None = None
    schedule: WeeklySchedule | None = None


class Landmark(NamedTuple):
    name: str | None
    kind: PoiKind


class Instruction(NamedTuple):
    type: InstructionType
    point_index: int
    street_name: str | None
    previous_street_name: str | None
    way_kind: WayKind | None = None
    landmark: Landmark | None = None
    crossed_street_name: str | None = None
    exit_number: int | None = None


class Section(NamedTuple):
    start_index: int
    end_index: int
    distance_m: float
    way_kind: WayKind | None
    surface: Surface | None
    traffic: Traffic | None
    is_lit: bool | None


class ScheduledRange(NamedTuple):
    start_index: int
    end_index: int
    name: str | None
    schedule: WeeklySchedule


class RouteWarning(NamedTuple):
    start_index: int
    end_index: int
    distance_m: float
    type: WarningType
    name: str | None = None
    closes_at: datetime | None = None


class Highlight(NamedTuple):
    type: HighlightType
    name: str | None
    kind: PoiKind
    lat: float
    lon: float
    point_index: int
    offset_m: float


@dataclass(frozen=True)
class DescribedLine:
    geometry: Geometry
    distance_km: float
    instructions: list[Instruction]
    reverse_instructions: list[Instruction] | None
    is_reversible: bool
    sections: list[Section]
    scheduled_ranges: list[ScheduledRange]
    warnings: list[RouteWarning]
    highlights: list[Highlight]
    ascent_m: float | None = None
    descent_m: float | None = None
    max_grade_percent: float | None = None
    elevation_profile: list[tuple[float, float]] | None = None


@dataclass(frozen=True, kw_only=True)
class GeneratedRoute(DescribedLine):
    """A route whose `geometry` begins at the walkable point nearest to the requested start.

    Attributes:
        green_ratio: The fraction of the length in or beside green space.
        novelty_ratio: The fraction of the length outside the request's `walked_cells`.
    """

    waypoints: list[Waypoint]
    signature: str
    name: str
    has_preference_match: bool
    missing_categories: list[Category]
    green_ratio: float
    novelty_ratio: float

    @property
    def actual_km(self) -> float:
        return self.distance_km
