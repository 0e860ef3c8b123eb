"""Descriptions of regions and geocoding results."""

from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple

from wend.engine.models import Category, Coordinate


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float


@dataclass(frozen=True, slots=True)
class RegionSummary:
    """An imported extract. `centre` is a good walkable start."""

    id: str
    name: str
    centre: Coordinate
    bounds: Bounds


class PlaceKind(StrEnum):
    POI = "poi"
    STREET = "street"
    ADDRESS = "address"
    LOCALITY = "locality"


@dataclass(frozen=True, slots=True)
class Place:
    """A start suggestion. `detail` tells places of the same name apart."""

    name: str
    detail: str | None
    kind: PlaceKind
    category: Category | None
    lat: float
    lon: float
