"""What a caller asks of the route engine."""

from collections.abc import Sequence, Set
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum
from typing import NamedTuple, Self

import numpy as np
from numpy.typing import NDArray

WALKING_SPEED_KMH = 4.8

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


class LightingPreference(StrEnum):
    """When to keep to lit ways."""

    AFTER_DARK = "after_dark"
    ALWAYS = "always"
    NEVER = "never"


class HillPreference(StrEnum):
    ANY = "any"
    FLATTER = "flatter"
    HILLIER = "hillier"


class Coordinate(NamedTuple):
    lat: float
    lon: float


@dataclass(frozen=True, slots=True)
class Location:
    """A point that the user chose, with the name that they know it by."""

    coordinate: Coordinate
    name: str | None = None


@dataclass(frozen=True, slots=True)
class Itinerary:
    """The points that a walk must visit, in walking order.

    Attributes:
        end: The start for a loop, or None for a one-way walk whose end the engine draws.
    """

    start: Coordinate
    required_stops: Sequence[Location] = ()
    end: Location | None = None

    @classmethod
    def create_loop(cls, start: Coordinate, required_stops: Sequence[Location] = ()) -> Self:
        return cls(start, required_stops, Location(start))

    @property
    def is_loop(self) -> bool:
        return self.end is not None and self.end.coordinate == self.start


@dataclass(frozen=True, slots=True)
class WalkOptions:
    """`step_free` is a hard rule; the other options are strong preferences."""

    step_free: bool = False
    firm_ground: bool = False
    lighting: LightingPreference = LightingPreference.AFTER_DARK
    hills: HillPreference = HillPreference.ANY


@dataclass(frozen=True, slots=True)
class GenerationRequest:
    """Everything that determines a route: equal requests give equal routes.

    Attributes:
        categories: The chosen categories; empty means all.
        departure_time: An aware datetime, in any time zone.
        excluded_signatures: Signatures that the result must not have.
        recent_geometries: The user's latest routes, newest first, to steer away from.
        recent_names: The names of the user's latest routes, newest first.
        walked_cells: Cell ids of recent recordings (see `compute_cells`), in any order.
    """

    itinerary: Itinerary
    requested_km: float
    categories: Sequence[Category]
    seed: str
    departure_time: datetime
    options: WalkOptions = WalkOptions()
    excluded_signatures: Set[str] = frozenset()
    recent_geometries: Sequence[GeometryLike] = ()
    recent_names: Sequence[str] = ()
    walked_cells: NDArray[np.int64] = field(default_factory=lambda: np.empty(0, np.int64))


def estimate_duration(distance_km: float) -> timedelta:
    return timedelta(hours=distance_km / WALKING_SPEED_KMH)
