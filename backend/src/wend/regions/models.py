"""Descriptions of regions."""

import math
from dataclasses import dataclass
from typing import NamedTuple

from wend.engine.arrays import Floats
from wend.engine.models import Coordinate
from wend.engine.network.geodesy import METERS_PER_DEGREE

# Closer to a pole, a degree of longitude has almost no width.
MAX_LAT = 89.0


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    @classmethod
    def from_points(cls, coordinates: Floats) -> "Bounds":
        """Return the bounds of (lat, lon) rows."""
        return cls(*coordinates.min(axis=0).tolist(), *coordinates.max(axis=0).tolist())

    def expand(self, margin_m: float) -> "Bounds":
        lat_margin = margin_m / METERS_PER_DEGREE
        max_lat = min(max(abs(self.south), abs(self.north)), MAX_LAT)
        lon_margin = lat_margin / math.cos(math.radians(max_lat))
        south, west, north, east = self
        return Bounds(south - lat_margin, west - lon_margin, north + lat_margin, east + lon_margin)

    def contains(self, coordinate: Coordinate) -> bool:
        return (
            self.south <= coordinate.lat <= self.north and self.west <= coordinate.lon <= self.east
        )


@dataclass(frozen=True, slots=True)
class RegionSummary:
    """An imported extract. `centre` is a good walkable start."""

    id: str
    name: str
    centre: Coordinate
    bounds: Bounds
    has_elevation: bool
    has_way_attributes: bool
