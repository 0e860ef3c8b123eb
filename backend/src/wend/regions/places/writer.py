"""Writes a region's places to an SQLite full-text index."""

import json
import sqlite3
from typing import NamedTuple

import numpy as np
from scipy.spatial import KDTree

from wend.engine.arrays import Floats
from wend.engine.network.geodesy import Projection
from wend.regions.feature_rules import FeatureProfile
from wend.regions.places import place_rules, terms
from wend.regions.places.models import PlaceKind
from wend.regions.places.place_rules import Tags

PLACE_KEYS = ("name", "addr:housenumber", "amenity")
# A street has one entry per cell of this size, so that a search finds its nearest part.
STREET_CELL_DEGREES = 0.005
NEAREST_LOCALITY_COUNT = 4
MIN_VOCABULARY_TERM_LENGTH = 3
BATCH_SIZE = 20_000

# Ids ascend as importance descends, so the first rows of a full-text match are the most important.
SCHEMA_SQL = """
    CREATE TABLE places (
        id INTEGER PRIMARY KEY, name, kind, lat, lon, importance, address, locality, town,
        category, place_type
    );
    CREATE VIRTUAL TABLE name_terms USING fts5(
        terms, content='', detail=none, columnsize=0, tokenize=ascii, prefix='1 2 3'
    );
    CREATE VIRTUAL TABLE address_terms USING fts5(
        terms, content='', detail=none, columnsize=0, tokenize=ascii, prefix='1 2 3'
    );
    CREATE TABLE localities (name_key, lat, lon, radius_m);
    CREATE INDEX localities_by_name_key ON localities (name_key);
    CREATE TABLE vocabulary (length, term, reversed_term, PRIMARY KEY (length, term)) WITHOUT ROWID;
    CREATE INDEX vocabulary_by_ending ON vocabulary (length, reversed_term);
    CREATE TABLE prefix_filter (bits);
"""


class PendingPlace(NamedTuple):
    """`aliases` is a JSON list. Only a locality has `radius_m`, and only a street `street_cell`."""

    name: str
    kind: PlaceKind
    lat: float
    lon: float
    importance: float
    aliases: str = "[]"
    address: str | None = None
    category: str | None = None
    place_type: str | None = None
    radius_m: float | None = None
    street_cell: str | None = None


class LocalityFinder:
    """Names the nearest of some localities whose radius contains a position."""

    def __init__(self, localities: list[PendingPlace], projection: Projection) -> None:
        self._tree = KDTree(_project_places(localities, projection))
        # KDTree reports a missing neighbour as the index after the last.
        self._names = [*(locality.name for locality in localities), None]
        self._radii_m = np.array([*(locality.radius_m for locality in localities), 0.0])

    def find_names(self, positions: Floats) -> list[str | None]:
        distances_m, indices = map(np.asarray, self._tree.query(positions, NEAREST_LOCALITY_COUNT))
        is_inside = distances_m <= self._radii_m[indices]
        nearest = indices[np.arange(len(indices)), is_inside.argmax(axis=1)]
        return [self._names[index] for index in np.where(is_inside.any(axis=1), nearest, -1)]


class PlaceWriter:
    """Collects places in a temporary table, since their localities are known only at the end."""

    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection
        self._prefix_filter = np.zeros(terms.PREFIX_FILTER_BIT_COUNT, np.bool_)
        connection.execute(
            f"CREATE TEMP TABLE pending ({', '.join(PendingPlace._fields)}, "
            "UNIQUE (street_cell, name) ON CONFLICT IGNORE)"
        )

    @staticmethod
    def is_searchable(tags: Tags) -> bool:
        return "addr:housenumber" in tags or place_rules.find_place_name(tags) is not None

    def add_street(self, tags: Tags, lat: float, lon: float) -> None:
        if "name" in tags:
            self.add_place(
                PendingPlace(
                    tags["name"],
                    PlaceKind.STREET,
                    lat,
                    lon,
                    place_rules.STREET_IMPORTANCE,
                    json.dumps(place_rules.list_aliases(tags)),
                    street_cell=f"{lat // STREET_CELL_DEGREES} {lon // STREET_CELL_DEGREES}",
                )
            )

    def add_feature(
        self,
        tags: Tags,
        profile: FeatureProfile | None,
        lat: float,
        lon: float,
        area_m2: float = 0.0,
    ) -> None:
        street, number = tags.get("addr:street") or tags.get("addr:place"), "addr:housenumber"
        address = f"{street} {tags[number]}" if street and number in tags else None
        if address:
            self.add_place(
                PendingPlace(address, PlaceKind.ADDRESS, lat, lon, place_rules.ADDRESS_IMPORTANCE)
            )
        name = place_rules.find_place_name(tags)
        if name is None:
            return
        aliases = json.dumps(place_rules.list_aliases(tags))
        place_type = place_rules.find_place_type(tags)
        if rule := place_rules.LOCALITY_RULES.get(tags.get("place", "")):
            self.add_place(
                PendingPlace(
                    name,
                    PlaceKind.LOCALITY,
                    lat,
                    lon,
                    rule.importance,
                    aliases,
                    radius_m=rule.radius_m,
                )
            )
        elif profile or place_type or not place_rules.POI_KEYS.isdisjoint(tags):
            self.add_place(
                PendingPlace(
                    name,
                    PlaceKind.POI,
                    lat,
                    lon,
                    place_rules.compute_importance(tags, area_m2),
                    aliases,
                    address,
                    profile.category if profile else None,
                    place_type,
                )
            )

    def add_place(self, place: PendingPlace) -> None:
        self._connection.execute(
            f"INSERT INTO pending VALUES ({','.join('?' * len(place))})", place
        )

    def write_index(self, projection: Projection) -> None:
        self._connection.executescript(SCHEMA_SQL)
        localities = [
            PendingPlace(*row)
            for row in self._connection.execute("SELECT * FROM pending WHERE radius_m NOT NULL")
        ]
        towns = [place for place in localities if place.importance >= place_rules.TOWN_IMPORTANCE]
        locality_finder = LocalityFinder(localities, projection)
        town_finder = LocalityFinder(towns, projection)

        pending = self._connection.execute("SELECT * FROM pending ORDER BY importance DESC")
        while places := [PendingPlace(*row) for row in pending.fetchmany(BATCH_SIZE)]:
            positions = _project_places(places, projection)
            for place, locality, town in zip(
                places,
                locality_finder.find_names(positions),
                town_finder.find_names(positions),
                strict=True,
            ):
                self._write_place(place, locality, town)
        self._connection.execute(
            "INSERT INTO prefix_filter VALUES (?)", (np.packbits(self._prefix_filter).tobytes(),)
        )

    def _write_place(self, place: PendingPlace, locality: str | None, town: str | None) -> None:
        place_id = self._connection.execute(
            "INSERT INTO places VALUES (NULL, :name, :kind, :lat, :lon, :importance, :address, "
            ":locality, :town, :category, :place_type)",
            {**place._asdict(), "locality": locality, "town": town},
        ).lastrowid
        names = [terms.split_terms(name) for name in {place.name, *json.loads(place.aliases)}]
        name_keys = {key for words in names for key in terms.compute_name_keys(words)}
        index_terms = {term for words in names for term in terms.compute_word_terms(words)}
        if place.kind != PlaceKind.ADDRESS:
            self._write_vocabulary(names, index_terms)
        if place.radius_m is not None:
            self._connection.executemany(
                "INSERT INTO localities VALUES (?, ?, ?, ?)",
                [(key, place.lat, place.lon, place.radius_m) for key in name_keys],
            )

        index_terms.update(map(terms.get_key_term, name_keys))
        index_terms.update(
            terms.get_cell_term(level, place.lat, place.lon)
            for level in range(len(terms.CELL_SIZES_DEGREES))
        )
        if place.place_type:
            index_terms.add(terms.get_type_term(place.place_type))
        table = "address_terms" if place.kind == PlaceKind.ADDRESS else "name_terms"
        self._connection.execute(
            f"INSERT INTO {table} (rowid, terms) VALUES (?, ?)", (place_id, " ".join(index_terms))
        )

    def _write_vocabulary(self, names: list[list[str]], index_terms: set[str]) -> None:
        """Store the words and whole names that a misspelt query is corrected to."""
        self._prefix_filter[[terms.compute_filter_bit(term) for term in index_terms]] = True
        spellings = {term for words in names for term in (*words, "".join(words))}
        self._connection.executemany(
            "INSERT OR IGNORE INTO vocabulary VALUES (?, ?, ?)",
            [
                (len(term), term, term[::-1])
                for term in spellings
                if len(term) >= MIN_VOCABULARY_TERM_LENGTH
            ],
        )


def _project_places(places: list[PendingPlace], projection: Projection) -> Floats:
    coordinates = np.array([(place.lat, place.lon) for place in places]).reshape(-1, 2)
    return projection.project_points(coordinates)
