"""Keeps the geometries of an import in a scratch database, so that memory holds one tile's."""

import sqlite3
from collections.abc import Iterable, Iterator
from enum import IntEnum, auto
from pathlib import Path
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from wend.engine.arrays import Integers, Records
from wend.regions.models import Bounds

Geometries = NDArray[np.object_]
BATCH_SIZE = 2_000


class Layer(IntEnum):
    FEATURE = auto()
    CLOSED_GROUNDS = auto()
    TIMED_AREA = auto()
    ROAD = auto()
    RAILWAY = auto()


class Attributes(NamedTuple):
    """`profile`, `name`, `brand` and `hours` are indices in Dictionaries."""

    profile: int = 0
    name: int = 0
    brand: int = 0
    hours: int = 0
    is_busy: bool = False
    is_on_bridge: bool = False


ROW_DTYPE = np.dtype(
    [
        (name, "?" if kind is bool else "i4")
        for name, kind in {"id": int, **Attributes.__annotations__}.items()
    ]
)


class GeometryStore:
    """Geometries have (lat, lon) coordinates. Call `write_pending` before the first query."""

    def __init__(self, path: Path) -> None:
        self._connection = sqlite3.connect(path)
        self._pending: list[tuple[Layer, BaseGeometry, Attributes]] = []
        self._row_count = 0
        self._connection.executescript(
            f"""
            PRAGMA journal_mode = OFF;
            PRAGMA synchronous = OFF;
            CREATE TABLE rows (id INTEGER PRIMARY KEY, layer, wkb, {", ".join(Attributes._fields)});
            CREATE VIRTUAL TABLE bounds USING rtree (id, south, north, west, east);
            CREATE TABLE members (way_id INTEGER PRIMARY KEY, nodes);
            """
        )

    def close(self) -> None:
        self._connection.close()

    def add_geometry(self, layer: Layer, geometry: BaseGeometry, values: Attributes) -> None:
        self._pending.append((layer, geometry, values))
        if len(self._pending) >= BATCH_SIZE:
            self.write_pending()

    def write_pending(self) -> None:
        geometries = np.array([geometry for _, geometry, _ in self._pending], object)
        row_ids = range(self._row_count, self._row_count + len(geometries))
        rows = zip(row_ids, self._pending, shapely.to_wkb(geometries), strict=True)
        self._connection.executemany(
            f"INSERT INTO rows VALUES (?, ?, ?{', ?' * len(Attributes._fields)})",
            ((row_id, int(layer), wkb, *values) for row_id, (layer, _, values), wkb in rows),
        )
        self._connection.executemany(
            "INSERT INTO bounds (id, south, west, north, east) VALUES (?, ?, ?, ?, ?)",
            zip(row_ids, *shapely.bounds(geometries).T.tolist(), strict=True),
        )
        self._row_count += len(geometries)
        self._pending.clear()

    def find_geometries(self, layer: Layer, bounds: Bounds) -> tuple[Records, Geometries]:
        """Return the ROW_DTYPE rows and the geometries whose bounds intersect `bounds`."""
        return _decode_rows(
            self._connection.execute(
                "SELECT rows.* FROM bounds CROSS JOIN rows USING (id) WHERE layer = ?"
                " AND north >= ? AND east >= ? AND south <= ? AND west <= ? ORDER BY id",
                (int(layer), *bounds),
            ).fetchall()
        )

    def iterate_batches(self, layer: Layer) -> Iterator[tuple[Records, Geometries]]:
        cursor = self._connection.execute("SELECT * FROM rows WHERE layer = ?", (int(layer),))
        while rows := cursor.fetchmany(BATCH_SIZE):
            yield _decode_rows(rows)

    def add_member(self, way_id: int, nodes: Integers) -> None:
        """Keep the (id, lat units, lon units) rows of a way until its relation is read."""
        self._connection.execute(
            "INSERT OR REPLACE INTO members VALUES (?, ?)", (way_id, nodes.tobytes())
        )

    def load_members(self, way_ids: Iterable[int]) -> list[Integers]:
        """Return the nodes of those of `way_ids` that the extract contains."""
        query = "SELECT nodes FROM members WHERE way_id = ?"
        return [
            np.frombuffer(nodes, np.int64).reshape(-1, 3)
            for way_id in way_ids
            for (nodes,) in self._connection.execute(query, (way_id,))
        ]


def _decode_rows(rows: list[sqlite3.Row]) -> tuple[Records, Geometries]:
    records = np.array([(row_id, *values) for row_id, _, _, *values in rows], ROW_DTYPE)
    return records, np.asarray(shapely.from_wkb(np.array([row[2] for row in rows], object)))
