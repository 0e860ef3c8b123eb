"""Answers a query from one region, with or without a town among its words."""

import math
from collections.abc import Callable, Iterator
from typing import NamedTuple

from wend.engine.models import Coordinate
from wend.engine.network.geodesy import compute_great_circle_distance_m
from wend.regions.models import RegionSummary
from wend.regions.places import terms
from wend.regions.places.index import Area, PlaceReader, PlaceRow
from wend.regions.places.matching import Match, MatchQuality
from wend.regions.places.models import PlaceKind
from wend.regions.places.place_rules import REGION_IMPORTANCE
from wend.regions.places.ranking import Candidate
from wend.regions.places.world_cities import find_cities

MAX_AREA_WORD_COUNT = 3
MIN_AREA_PREFIX_LENGTH = 3
MAX_AREAS_PER_NAME = 2
CITY_RADIUS_M = 25_000.0
MIN_POSTCODE_LENGTH = 4

Matcher = Callable[[PlaceReader, list[str], Coordinate], list[Match]]


class AreaSplit(NamedTuple):
    """The words of a query before, in and after a possible name of a town."""

    before: list[str]
    area: list[str]
    after: list[str]


def list_area_splits(words: list[str]) -> Iterator[AreaSplit]:
    """Yield every run of `words` that may name a town and leaves other words, longest first."""
    for word_count in range(min(MAX_AREA_WORD_COUNT, len(words) - 1), 0, -1):
        for start in range(len(words) - word_count, -1, -1):
            stop = start + word_count
            yield AreaSplit(words[:start], words[start:stop], words[stop:])


class RegionSearch:
    def __init__(self, summary: RegionSummary, reader: PlaceReader, near: Coordinate) -> None:
        self._summary = summary
        self._reader = reader
        self._near = near

    def find_by_name(self, words: list[str], matcher: Matcher) -> list[Candidate]:
        """Return the candidates for `words` as the name of a place, or of the region itself."""
        matches = matcher(self._reader, words, self._near) + self._match_region_name(words)
        return self._build_candidates(matches, Area(self._near, math.inf))

    def find_in_named_area(self, words: list[str], matcher: Matcher) -> list[Candidate]:
        """Return the candidates for some of `words`, in a town that the others name."""
        candidates = []
        for split in list_area_splits(words):
            for area in self._find_areas(split)[:MAX_AREAS_PER_NAME]:
                # A walker who is in the town expects the nearest place, not the most central.
                is_in_area = compute_great_circle_distance_m(*self._near, *area.centre) < min(
                    area.radius_m, CITY_RADIUS_M
                )
                origin = self._near if is_in_area else area.centre
                for name_words in _list_name_readings(split):
                    found = self._build_candidates(
                        matcher(self._reader, name_words, origin), area, origin
                    )
                    candidates += found
                    if found:
                        break
        return candidates

    def _find_areas(self, split: AreaSplit) -> list[Area]:
        key = terms.join_words(split.area)
        is_prefix = not split.after and len(key) >= MIN_AREA_PREFIX_LENGTH
        areas = self._reader.find_localities(key, is_prefix=is_prefix) or [
            Area(city.centre, CITY_RADIUS_M)
            for city in find_cities(split.area)
            if self._summary.bounds.contains(city.centre)
        ]
        areas.sort(key=lambda area: compute_great_circle_distance_m(*self._near, *area.centre))
        region_key = terms.join_words(terms.split_terms(self._summary.name))
        if region_key == key or (is_prefix and region_key.startswith(key)):
            return [Area(areas[0].centre if areas else self._summary.centre, math.inf)]
        return areas

    def _match_region_name(self, words: list[str]) -> list[Match]:
        key = terms.join_words(words)
        region_key = terms.join_words(terms.split_terms(self._summary.name))
        if len(key) < MIN_AREA_PREFIX_LENGTH or not region_key.startswith(key):
            return []
        row = PlaceRow(
            self._summary.name, PlaceKind.LOCALITY, *self._summary.centre, REGION_IMPORTANCE
        )
        return [Match(row, MatchQuality.WHOLE_NAME if region_key == key else MatchQuality.PREFIX)]

    def _build_candidates(
        self, matches: list[Match], area: Area, origin: Coordinate | None = None
    ) -> list[Candidate]:
        origin = origin or area.centre
        return [
            Candidate(
                row,
                quality,
                compute_great_circle_distance_m(*origin, row.lat, row.lon),
                self._summary.name,
            )
            for row, quality in matches
            if compute_great_circle_distance_m(*area.centre, row.lat, row.lon) <= area.radius_m
        ]


def _list_name_readings(split: AreaSplit) -> list[list[str]]:
    """Return the words around the town, then the same without a country or a postcode."""
    readings = [split.before + split.after]
    if split.before and split.after:
        readings.append(split.before)
    last_word = split.before[-1] if len(split.before) > 1 else ""
    if last_word.isdigit() and len(last_word) >= MIN_POSTCODE_LENGTH:
        readings.append(split.before[:-1])
    return readings
