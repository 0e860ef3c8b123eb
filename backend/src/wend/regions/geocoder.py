"""Finds places by the beginnings of their words, nearer ones first."""

import math
import re
import sqlite3
import threading
from collections.abc import Iterable
from typing import NamedTuple

from wend.engine.models import Category, Coordinate
from wend.engine.network.geodesy import METERS_PER_DEGREE, compute_distance_m
from wend.regions.models import Place, PlaceKind
from wend.regions.place_writer import INDEX_TABLES
from wend.regions.search_terms import CELL_SIZES_DEGREES, get_cell_term, split_terms

MAX_RESULTS = 10
MAX_QUERY_TERMS = 8
ROWS_PER_TABLE = 40
# Bounds the work for a short query that matches nothing nearby but much elsewhere.
MAX_SCANNED_ROWS = 5_000
DUPLICATE_DISTANCE_M = 250.0
DUPLICATE_STREET_DISTANCE_M = 2_000.0
# Results are ordered by distance times these factors, so that a place whose whole name was
# typed comes before nearer places that only begin the same way.
EXACT_NAME_FACTOR = 0.05
EXACT_LOCALITY_FACTOR = 0.002
BASE_DISTANCE_M = 200.0
ATTACHED_NUMBER = re.compile(r"(?<=[^\W\d_]{3})(?=\d)")

NEAREST_MATCHES_SQL = """
    SELECT name, detail, kind, category, lat, lon,
        (lat - :lat) * (lat - :lat) + (lon - :lon) * (lon - :lon) * :lon_weight AS squared_degrees
    FROM places
    WHERE id IN (SELECT rowid FROM {table}(:query) LIMIT :scan_limit)
    ORDER BY squared_degrees LIMIT :limit
"""


class Match(NamedTuple):
    distance_m: float
    place: Place


class Geocoder:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection
        self._lock = threading.Lock()

    def find_matches(self, terms: list[str], near: Coordinate) -> list[Match]:
        tables = [INDEX_TABLES[PlaceKind.LOCALITY], INDEX_TABLES[PlaceKind.STREET]]
        if any(term[0].isdigit() for term in terms):
            tables.append(INDEX_TABLES[PlaceKind.ADDRESS])
        # Terms hold only letters and digits, so quoting them is safe.
        prefixes = " ".join(f'"{term}"*' for term in terms)
        # "Main Street 1" must be found even when forty numbers that begin with 1 are nearer.
        whole_words = " ".join(
            f'"{term}"' if term.isdigit() or term == terms[-1] else f'"{term}"*' for term in terms
        )
        return [
            Match(
                math.sqrt(squared_degrees) * METERS_PER_DEGREE,
                Place(name, detail, PlaceKind(kind), category and Category(category), lat, lon),
            )
            for table in tables
            for name, detail, kind, category, lat, lon, squared_degrees in self._find_all_rows(
                table, prefixes, whole_words, near
            )
        ]

    def _find_all_rows(
        self, table: str, prefixes: str, whole_words: str, near: Coordinate
    ) -> list[sqlite3.Row]:
        rows = self._find_rows(table, prefixes, near)
        return (
            rows + self._find_rows(table, whole_words, near)
            if len(rows) == ROWS_PER_TABLE
            else rows
        )

    def _find_rows(self, table: str, expression: str, near: Coordinate) -> list[sqlite3.Row]:
        """Search ever larger areas around `near` until one has enough rows."""
        for area_filter in [
            *(_build_area_filter(level, near) for level in range(len(CELL_SIZES_DEGREES))),
            "",
        ]:
            with self._lock:
                rows = self._connection.execute(
                    NEAREST_MATCHES_SQL.format(table=table),
                    {
                        "lat": near.lat,
                        "lon": near.lon,
                        "lon_weight": math.cos(math.radians(near.lat)) ** 2,
                        "query": expression + area_filter,
                        "scan_limit": -1 if area_filter else MAX_SCANNED_ROWS,
                        "limit": ROWS_PER_TABLE,
                    },
                ).fetchall()
            if len(rows) == ROWS_PER_TABLE:
                break
        return rows


def search_places(geocoders: Iterable[tuple[Geocoder, Coordinate]], query: str) -> list[Place]:
    """Merge the matches of each geocoder around its coordinate.

    A query such as "Main Street5, Springfield" that matches nothing is repeated with a space
    before its number, then without its last words, which usually name the town.
    """
    searches = list(geocoders)
    terms = split_terms(query)[:MAX_QUERY_TERMS]
    spaced_terms = split_terms(ATTACHED_NUMBER.sub(" ", query))[:MAX_QUERY_TERMS]
    variants = [
        (spaced_terms[:count], spaced_terms[count:]) for count in range(len(spaced_terms), 0, -1)
    ]
    if terms != spaced_terms:
        variants.insert(0, (terms, []))
    for name_terms, locality_terms in variants:
        matches = [
            match
            for geocoder, near in searches
            for match in geocoder.find_matches(name_terms, near)
        ]
        if matches:
            return _select_places(matches, name_terms, locality_terms)
    return []


def _select_places(
    matches: list[Match], terms: list[str], locality_terms: list[str]
) -> list[Place]:
    def rank_match(match: Match) -> tuple[bool, bool, float]:
        place, words = match.place, split_terms(match.place.name)
        detail_words = split_terms(place.detail or "") if locality_terms else []
        is_in_locality = any(
            word.startswith(term) for term in locality_terms for word in detail_words
        )
        has_numbers = all(term in words for term in terms if term.isdigit())
        factor = 1.0
        if sorted(words) == sorted(terms):
            factor = (
                EXACT_LOCALITY_FACTOR if place.kind == PlaceKind.LOCALITY else EXACT_NAME_FACTOR
            )
        return not has_numbers, not is_in_locality, (match.distance_m + BASE_DISTANCE_M) * factor

    places: list[Place] = []
    for _, place in sorted(matches, key=rank_match):
        if len(places) < MAX_RESULTS and not any(_is_duplicate(place, other) for other in places):
            places.append(place)
    return places


def _is_duplicate(place: Place, other: Place) -> bool:
    if place.name != other.name:
        return False
    distance_m = compute_distance_m(place.lat, place.lon, other.lat, other.lon)
    if place.kind == other.kind == PlaceKind.STREET:
        return distance_m < DUPLICATE_STREET_DISTANCE_M or (
            place.detail is not None and place.detail == other.detail
        )
    return distance_m < DUPLICATE_DISTANCE_M


def _build_area_filter(level: int, near: Coordinate) -> str:
    size = CELL_SIZES_DEGREES[level]
    # Cells narrow towards the poles, so the area takes more columns to stay square.
    column_reach = min(round(1 / max(math.cos(math.radians(near.lat)), 0.1)), 4)
    cells = (
        get_cell_term(level, near.lat + row * size, near.lon + column * size)
        for row in (-1, 0, 1)
        for column in range(-column_reach, column_reach + 1)
    )
    return " AND (" + " OR ".join(f'"{cell}"' for cell in cells) + ")"
