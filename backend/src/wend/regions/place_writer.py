"""Writes a region's named places to an SQLite full-text index."""

import sqlite3

import numpy as np
from scipy.spatial import KDTree

from wend.engine.network.geodesy import Projection
from wend.regions.feature_rules import FeatureProfile
from wend.regions.models import PlaceKind
from wend.regions.search_terms import CELL_SIZES_DEGREES, get_cell_term, split_terms
from wend.regions.way_rules import Tags

POI_KEYS = ("amenity", "tourism", "leisure", "historic", "natural", "shop", "building", "highway")
PLACE_KEYS = ("name", "addr:housenumber")
LOCALITY_VALUES = {
    "city",
    "town",
    "village",
    "suburb",
    "quarter",
    "neighbourhood",
    "hamlet",
    "borough",
}
STATION_VALUES = {"station", "halt"}
ALTERNATIVE_NAME_KEYS = ("name:", "alt_name", "int_name", "short_name", "official_name", "loc_name")
# A street has one entry per cell of this size, so that a search finds its nearest part.
STREET_CELL_DEGREES = 0.005
MAX_LOCALITY_DISTANCE_M = 6_000.0
BATCH_SIZE = 50_000

INDEX_TABLES = {
    PlaceKind.LOCALITY: "locality_terms",
    PlaceKind.STREET: "name_terms",
    PlaceKind.POI: "name_terms",
    PlaceKind.ADDRESS: "address_terms",
}


class PlaceWriter:
    """Collects places in a temporary table, since their localities are known only at the end."""

    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection
        self._street_cells: set[tuple[str, int, int]] = set()
        connection.execute(
            "CREATE TEMP TABLE pending (name, address, kind, category, lat, lon, aliases)"
        )

    @staticmethod
    def is_searchable(tags: Tags) -> bool:
        return "name" in tags or "addr:housenumber" in tags

    def add_street(self, tags: Tags, lat: float, lon: float) -> None:
        if "name" not in tags:
            return
        cell = (tags["name"], int(lat // STREET_CELL_DEGREES), int(lon // STREET_CELL_DEGREES))
        if cell not in self._street_cells:
            self._street_cells.add(cell)
            self._add_row(tags["name"], None, PlaceKind.STREET, None, lat, lon, _join_aliases(tags))

    def add_feature(
        self, tags: Tags, profile: FeatureProfile | None, lat: float, lon: float
    ) -> None:
        street = tags.get("addr:street") or tags.get("addr:place")
        address = (
            f"{street} {tags['addr:housenumber']}"
            if street and "addr:housenumber" in tags
            else None
        )
        if address:
            self._add_row(address, None, PlaceKind.ADDRESS, None, lat, lon, "")
        if "name" not in tags:
            return
        if tags.get("place") in LOCALITY_VALUES:
            self._add_row(
                tags["name"], None, PlaceKind.LOCALITY, None, lat, lon, _join_aliases(tags)
            )
        elif (
            profile
            or "place" in tags
            or tags.get("railway") in STATION_VALUES
            or any(key in tags for key in POI_KEYS)
        ):
            category = profile.category if profile else None
            self._add_row(
                tags["name"], address, PlaceKind.POI, category, lat, lon, _join_aliases(tags)
            )

    def write_index(self, projection: Projection) -> None:
        connection = self._connection
        connection.execute(
            "CREATE TABLE places (id INTEGER PRIMARY KEY, name, detail, kind, category, lat, lon)"
        )
        for table in set(INDEX_TABLES.values()):
            connection.execute(
                f"CREATE VIRTUAL TABLE {table} USING fts5"
                "(terms, content='', detail=none, columnsize=0, tokenize=ascii, prefix='1 2 3')"
            )
        localities = connection.execute(
            "SELECT name, lat, lon FROM pending WHERE kind = ?", (PlaceKind.LOCALITY,)
        ).fetchall()
        locality_tree = KDTree(
            projection.project_points(np.array([row[1:] for row in localities]).reshape(-1, 2))
        )
        locality_names = [*(row[0] for row in localities), None]

        pending = connection.execute("SELECT rowid, * FROM pending")
        while rows := pending.fetchmany(BATCH_SIZE):
            positions = projection.project_points(np.array([row[5:7] for row in rows]))
            _, nearest = locality_tree.query(
                positions, distance_upper_bound=MAX_LOCALITY_DISTANCE_M
            )
            for row, locality_index in zip(rows, np.asarray(nearest).tolist(), strict=True):
                self._write_place(row, locality_names[locality_index])

    def _add_row(self, *values: str | float | None) -> None:
        self._connection.execute("INSERT INTO pending VALUES (?, ?, ?, ?, ?, ?, ?)", values)

    def _write_place(
        self,
        row: tuple[int, str, str | None, PlaceKind, str | None, float, float, str],
        locality: str | None,
    ) -> None:
        place_id, name, address, kind, category, lat, lon, aliases = row
        detail = ", ".join(part for part in (address, locality) if part and part != name) or None
        self._connection.execute(
            "INSERT INTO places VALUES (?, ?, ?, ?, ?, ?, ?)",
            (place_id, name, detail, kind, category, lat, lon),
        )
        cell_terms = [get_cell_term(level, lat, lon) for level in range(len(CELL_SIZES_DEGREES))]
        self._connection.execute(
            f"INSERT INTO {INDEX_TABLES[kind]} (rowid, terms) VALUES (?, ?)",
            (place_id, " ".join([*split_terms(f"{name} {aliases}"), *cell_terms])),
        )


def _join_aliases(tags: Tags) -> str:
    return " ".join(
        value
        for key, value in tags.items()
        if key.startswith(ALTERNATIVE_NAME_KEYS) and "etymology" not in key
    )
