"""Reads the place index of one region."""

import math
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import cached_property
from pathlib import Path
from typing import Literal, NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from wend.engine.models import Coordinate
from wend.regions.places import terms

ROW_LIMIT = 30
# Sorts after every character, so that `prefix` to `prefix + MAX_CHARACTER` is a prefix range.
MAX_CHARACTER = "\U0010ffff"

TermTable = Literal["name_terms", "address_terms"]

ROW_COLUMNS = "name, kind, lat, lon, importance, address, locality, town, category, place_type"
MOST_IMPORTANT_SQL = f"""
    SELECT {ROW_COLUMNS} FROM places WHERE id IN (SELECT rowid FROM {{table}}(?) LIMIT {ROW_LIMIT})
"""
NEAREST_SQL = f"""
    SELECT {ROW_COLUMNS} FROM places WHERE id IN (SELECT rowid FROM {{table}}(:expression))
    ORDER BY (lat - :lat) * (lat - :lat) + (lon - :lon) * (lon - :lon) * :lon_weight
    LIMIT {ROW_LIMIT}
"""
SIMILAR_TERMS_SQL = """
    SELECT term FROM vocabulary
    WHERE length IN (:length - 1, :length, :length + 1) AND term BETWEEN :head AND :head || :max
    UNION
    SELECT term FROM vocabulary
    WHERE length IN (:length - 1, :length, :length + 1)
        AND reversed_term BETWEEN :tail AND :tail || :max
"""


class PlaceRow(NamedTuple):
    name: str
    kind: str
    lat: float
    lon: float
    importance: float
    address: str | None = None
    locality: str | None = None
    town: str | None = None
    category: str | None = None
    place_type: str | None = None


class Area(NamedTuple):
    centre: Coordinate
    radius_m: float


class PlaceReader:
    """The queries of one search on one region."""

    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def find_rows(self, table: TermTable, expression: str, near: Coordinate) -> list[PlaceRow]:
        """Return the most important matches of `expression`, and those nearest to `near`."""
        rows = self._connection.execute(
            MOST_IMPORTANT_SQL.format(table=table), (expression,)
        ).fetchall()
        if len(rows) == ROW_LIMIT:
            rows += self._find_nearest_rows(table, expression, near)
        return [PlaceRow(*row) for row in rows]

    def find_localities(self, name_key: str, *, is_prefix: bool) -> list[Area]:
        rows = self._connection.execute(
            "SELECT DISTINCT lat, lon, radius_m FROM localities WHERE name_key BETWEEN ? AND ? "
            "ORDER BY radius_m DESC LIMIT ?",
            (name_key, name_key + MAX_CHARACTER * is_prefix, ROW_LIMIT),
        )
        return [Area(Coordinate(lat, lon), radius_m) for lat, lon, radius_m in rows]

    def find_corrections(self, term: str) -> list[str]:
        """Return the words and whole names that are at most one edit away from `term`."""
        # One edit or swap leaves intact the letters before the middle one, or those after it.
        middle = len(term) // 2
        rows = self._connection.execute(
            SIMILAR_TERMS_SQL,
            {
                "length": len(term),
                "head": term[:middle],
                "tail": term[middle + 1 :][::-1],
                "max": MAX_CHARACTER,
            },
        )
        matches = process.extract(
            term, [row[0] for row in rows], scorer=OSA.distance, score_cutoff=1, limit=ROW_LIMIT
        )
        return [correction for correction, _, _ in matches]

    def read_prefix_filter(self) -> bytes:
        bits: bytes = self._connection.execute("SELECT bits FROM prefix_filter").fetchone()[0]
        return bits

    def _find_nearest_rows(
        self, table: TermTable, expression: str, near: Coordinate
    ) -> list[sqlite3.Row]:
        """Search ever larger areas around `near` until one has enough rows."""
        for level in range(len(terms.CELL_SIZES_DEGREES)):
            rows = self._connection.execute(
                NEAREST_SQL.format(table=table),
                {
                    "lat": near.lat,
                    "lon": near.lon,
                    "lon_weight": math.cos(math.radians(near.lat)) ** 2,
                    "expression": f"({expression}) AND ({_build_area_expression(level, near)})",
                },
            ).fetchall()
            if len(rows) == ROW_LIMIT:
                break
        return rows


class PlaceIndex:
    """Holds no open file between searches."""

    def __init__(self, database_path: Path) -> None:
        self.database_path = database_path.resolve()

    @contextmanager
    def open_reader(self) -> Iterator[PlaceReader]:
        uri = f"{self.database_path.as_uri()}?immutable=1&mode=ro"
        with closing(sqlite3.connect(uri, uri=True)) as connection:
            yield PlaceReader(connection)

    def count_absent_bits(self, filter_bits: list[int]) -> int:
        """Return how many of `filter_bits` stand for a prefix that no name of the region has."""
        return sum(not self._prefix_filter[bit // 8] & 0x80 >> bit % 8 for bit in filter_bits)

    @cached_property
    def _prefix_filter(self) -> bytes:
        with self.open_reader() as reader:
            return reader.read_prefix_filter()


def _build_area_expression(level: int, near: Coordinate) -> str:
    size = terms.CELL_SIZES_DEGREES[level]
    # Cells narrow towards the poles, so the area takes more columns to stay square.
    column_reach = min(round(1 / max(math.cos(math.radians(near.lat)), 0.1)), 4)
    cells = (
        terms.get_cell_term(level, near.lat + row * size, near.lon + column * size)
        for row in (-1, 0, 1)
        for column in range(-column_reach, column_reach + 1)
    )
    return " OR ".join(f'"{cell}"' for cell in cells)
