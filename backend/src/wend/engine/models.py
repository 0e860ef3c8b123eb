"""Requests and results of the route engine."""

from collections.abc import Sequence, Set
from dataclasses import dataclass, field
from enum import StrEnum
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

Geometry = list[tuple[float, float]]
"""A polyline of (lat, lon) pairs in degrees."""

GeometryLike = Sequence[Sequence[float]] | NDArray[np.float64]
"""A polyline of (lat, lon) pairs as nested sequences or as an array of shape (n, 2)."""


class Category(StrEnum):
    PARK = "park"
    HISTORIC = "historic"
    WATER = "water"
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    VIEWPOINT = "viewpoint"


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


class Coordinate(NamedTuple):
    lat: float
    lon: float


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
class GenerationRequest:
    """Everything that determines a route: equal requests give equal routes.

    Attributes:
        categories: The chosen categories; empty means all.
        excluded_signatures: Signatures that the result must not have.
        recent_geometries: The user's latest routes, newest first, to steer away from.
        walked_cells: Cell ids of recent recordings (see `compute_cells`), in any order.
    """

    start: Coordinate
    requested_km: float
    loop: bool
    categories: Sequence[Category]
    seed: str
    excluded_signatures: Set[str] = frozenset()
    recent_geometries: Sequence[GeometryLike] = ()
    walked_cells: NDArray[np.int64] = field(default_factory=lambda: np.empty(0, np.int64))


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
