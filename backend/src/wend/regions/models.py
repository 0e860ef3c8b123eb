"""Descriptions of regions."""

from dataclasses import dataclass
from typing import NamedTuple

from wend.engine.arrays import Floats
from wend.engine.models import Coordinate


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    @classmethod
    def from_points(cls, coordinates: Floats) -> "Bounds":
        """Return the bounds of (lat, lon) rows."""
        return cls(*coordinates.min(axis=0).tolist(), *coordinates.max(axis=0).tolist())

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
