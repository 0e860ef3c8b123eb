"""Orders the matches of a search and removes its duplicates."""

import math
from typing import NamedTuple

from wend.engine.models import Category, Coordinate
from wend.engine.network.geodesy import compute_great_circle_distance_m
from wend.regions.places.index import PlaceRow
from wend.regions.places.matching import MatchQuality
from wend.regions.places.models import Place, PlaceKind, PlaceType

MAX_RESULTS = 10
# Added to each distance, so that importance decides among places that are all close.
BASE_DISTANCE_M = 400.0
DUPLICATE_DISTANCE_M = 250.0
DUPLICATE_FACILITY_DISTANCE_M = 30.0
DUPLICATE_STREET_DISTANCE_M = 2_000.0
DUPLICATE_LOCALITY_DISTANCE_M = 10_000.0
FACILITY_TYPES = {PlaceType.TOILETS, PlaceType.DRINKING_WATER}


class Candidate(NamedTuple):
    """`distance_m` is from the centre of the search, which may be a town that the query names."""

    row: PlaceRow
    quality: MatchQuality
    distance_m: float
    region_name: str


def select_places(candidates: list[Candidate], near: Coordinate | None) -> list[Place]:
    selected: list[Candidate] = []
    for candidate in sorted(candidates, key=_compute_rank):
        if not any(_is_duplicate(candidate.row, other.row) for other in selected):
            selected.append(candidate)
            if len(selected) == MAX_RESULTS:
                break
    return [_build_place(candidate, near) for candidate in selected]


def _compute_rank(candidate: Candidate) -> float:
    distance_rank = math.log10(candidate.distance_m + BASE_DISTANCE_M)
    return distance_rank + candidate.quality.value - candidate.row.importance


def _is_duplicate(row: PlaceRow, other: PlaceRow) -> bool:
    if row.name != other.name:
        return False
    distance_m = compute_great_circle_distance_m(row.lat, row.lon, other.lat, other.lon)
    if row.kind == other.kind == PlaceKind.LOCALITY:
        return distance_m < DUPLICATE_LOCALITY_DISTANCE_M and row.town == other.town
    if row.kind == other.kind == PlaceKind.STREET:
        is_same_area = (row.locality, row.town) == (other.locality, other.town)
        return distance_m < (
            DUPLICATE_LOCALITY_DISTANCE_M if is_same_area else DUPLICATE_STREET_DISTANCE_M
        )
    if row.place_type in FACILITY_TYPES:
        return distance_m < DUPLICATE_FACILITY_DISTANCE_M
    return distance_m < DUPLICATE_DISTANCE_M


def _build_place(candidate: Candidate, near: Coordinate | None) -> Place:
    row = candidate.row
    parts = dict.fromkeys([row.address, row.locality, row.town or candidate.region_name])
    return Place(
        name=row.name,
        detail=", ".join(part for part in parts if part and part != row.name) or None,
        kind=PlaceKind(row.kind),
        category=Category(row.category) if row.category else None,
        place_type=PlaceType(row.place_type) if row.place_type else None,
        lat=row.lat,
        lon=row.lon,
        distance_m=near and round(compute_great_circle_distance_m(*near, row.lat, row.lon)),
    )
