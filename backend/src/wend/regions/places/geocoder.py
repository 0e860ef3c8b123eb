"""Searches the regions for what a walker typed: a name, a kind of place or a coordinate."""

import math
import re
from collections.abc import Sequence
from contextlib import ExitStack
from functools import cache
from typing import NamedTuple

from wend.engine.models import Coordinate
from wend.engine.network.geodesy import compute_great_circle_distance_m
from wend.regions.models import RegionSummary
from wend.regions.places import terms
from wend.regions.places.coordinates import parse_coordinate
from wend.regions.places.index import PlaceIndex
from wend.regions.places.matching import (
    MatchQuality,
    find_corrected_matches,
    find_matches,
    is_type_noun,
)
from wend.regions.places.models import Place, PlaceKind, SearchResult
from wend.regions.places.place_rules import STREET_IMPORTANCE
from wend.regions.places.ranking import Candidate, select_places
from wend.regions.places.region_search import RegionSearch, list_area_splits
from wend.regions.places.world_cities import find_cities

MAX_QUERY_WORD_COUNT = 12
NEAREST_REGION_COUNT = 2
MAX_SEARCHED_REGION_COUNT = 6
# A region may lack this many of the query's words, which may be misspelt or name a country.
MAX_ABSENT_WORD_COUNT = 1
MAX_DROPPED_WORD_COUNT = 3
# A query with fewer candidates than this, and no whole match, may be misspelt.
MIN_UNCORRECTED_COUNT = 30
LOCAL_DISTANCE_M = 50_000.0
ATTACHED_NUMBER = re.compile(r"(?<=[^\W\d_]{3})(?=\d)")


class SearchableRegion(NamedTuple):
    summary: RegionSummary
    place_index: PlaceIndex


def search_places(
    regions: Sequence[SearchableRegion], query: str, near: Coordinate | None
) -> SearchResult:
    """Return the best places for `query`; without `near`, each region's centre stands for it."""
    if coordinate := parse_coordinate(query):
        return SearchResult([_build_coordinate_place(coordinate, near)])
    words = terms.split_terms(ATTACHED_NUMBER.sub(" ", query))[:MAX_QUERY_WORD_COUNT]
    if not words:
        return SearchResult([])

    with ExitStack() as stack:
        searches = [
            RegionSearch(summary, stack.enter_context(index.open_reader()), near or summary.centre)
            for summary, index in _select_regions(regions, words, near)
        ]
        candidates = _find_candidates(searches, words)
        has_whole_match = _has_whole_match(candidates)
        city_name = _find_uncovered_city(regions, words)
        if city_name and not any(map(_is_named_locality, candidates)):
            candidates = list(filter(_is_plausible_beside_city, candidates))
            return SearchResult(select_places(candidates, near), city_name)
        if not candidates and (city_name := _find_uncovered_city_among(regions, words)):
            corrected = _find_corrected_candidates(searches, words)
            return SearchResult(select_places(corrected, near), None if corrected else city_name)
        if not has_whole_match and len(candidates) < MIN_UNCORRECTED_COUNT:
            candidates += _find_corrected_candidates(searches, words)
        candidates = candidates or _find_leading_word_candidates(searches, words)
        return SearchResult(select_places(candidates, near))


def _select_regions(
    regions: Sequence[SearchableRegion], words: list[str], near: Coordinate | None
) -> list[SearchableRegion]:
    """Return the nearest regions, and a few others that may have the words of the query."""
    by_distance = sorted(regions, key=lambda region: _compute_region_distance_m(region, near))
    word_terms = [terms.join_words([word]) for word in words if not word[0].isdigit()]
    filter_bits = {
        term: terms.compute_filter_bit(term)
        for term in word_terms
        if len(term) >= terms.FILTER_PREFIX_LENGTH
    }
    query_key = terms.join_words(words)
    ranked: list[tuple[bool, int, int, SearchableRegion]] = []
    for region in by_distance[NEAREST_REGION_COUNT:]:
        region_key = _compute_region_key(region.summary.name)
        is_named = region_key in query_key or any(
            region_key.startswith(term) for term in filter_bits
        )
        absent_count = region.place_index.count_absent_bits(list(filter_bits.values()))
        if is_named or absent_count <= MAX_ABSENT_WORD_COUNT:
            ranked.append((not is_named, absent_count, len(ranked), region))
    others = [region for *_, region in sorted(ranked)]
    return [*by_distance[:NEAREST_REGION_COUNT], *others][:MAX_SEARCHED_REGION_COUNT]


@cache
def _compute_region_key(region_name: str) -> str:
    return terms.join_words(terms.split_terms(region_name))


def _compute_region_distance_m(region: SearchableRegion, near: Coordinate | None) -> float:
    if near is None:
        return 0.0
    if region.summary.bounds.contains(near):
        return -math.inf
    return compute_great_circle_distance_m(*near, *region.summary.centre)


def _find_candidates(searches: list[RegionSearch], words: list[str]) -> list[Candidate]:
    candidates = [
        found for search in searches for found in search.find_by_name(words, find_matches)
    ]
    if _has_whole_match(candidates):
        return candidates
    return candidates + [
        found for search in searches for found in search.find_in_named_area(words, find_matches)
    ]


def _find_corrected_candidates(searches: list[RegionSearch], words: list[str]) -> list[Candidate]:
    return [
        found for search in searches for found in search.find_by_name(words, find_corrected_matches)
    ] or [
        found
        for search in searches
        for found in search.find_in_named_area(words, find_corrected_matches)
    ]


def _find_leading_word_candidates(
    searches: list[RegionSearch], words: list[str]
) -> list[Candidate]:
    """Drop the last words, which in a pasted address are a postcode, state or country."""
    for word_count in range(len(words) - 1, 0, -1)[:MAX_DROPPED_WORD_COUNT]:
        candidates = _find_candidates(searches, words[:word_count])
        if _has_whole_match(candidates) or (candidates and word_count > 1):
            return candidates
    return []


def _has_whole_match(candidates: list[Candidate]) -> bool:
    return any(candidate.quality <= MatchQuality.WHOLE_NAME for candidate in candidates)


def _find_uncovered_city(regions: Sequence[SearchableRegion], words: list[str]) -> str | None:
    """Return the name of the city that `words` spell, if no region has a city of that name."""
    cities = find_cities(words)
    is_covered = any(
        region.summary.bounds.contains(city.centre) or region.summary.name == city.name
        for region in regions
        for city in cities
    )
    return None if not cities or is_covered or is_type_noun(words) else cities[0].name


def _find_uncovered_city_among(regions: Sequence[SearchableRegion], words: list[str]) -> str | None:
    names = (_find_uncovered_city(regions, split.area) for split in list_area_splits(words))
    return next(filter(None, names), None)


def _is_named_locality(candidate: Candidate) -> bool:
    return candidate.quality == MatchQuality.WHOLE_NAME and candidate.row.kind == PlaceKind.LOCALITY


def _is_plausible_beside_city(candidate: Candidate) -> bool:
    """Return False for a distant place, or a business that only contains the name of a city."""
    return candidate.distance_m < LOCAL_DISTANCE_M and (
        candidate.quality <= MatchQuality.WHOLE_NAME
        or candidate.row.importance >= STREET_IMPORTANCE
    )


def _build_coordinate_place(coordinate: Coordinate, near: Coordinate | None) -> Place:
    return Place(
        name=f"{coordinate.lat:.5f}, {coordinate.lon:.5f}",
        detail=None,
        kind=PlaceKind.POI,
        category=None,
        place_type=None,
        lat=coordinate.lat,
        lon=coordinate.lon,
        distance_m=near and round(compute_great_circle_distance_m(*near, *coordinate)),
    )
