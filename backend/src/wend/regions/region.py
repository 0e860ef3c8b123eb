"""A region: its memory-mapped graph, search memory and place index."""

import math
import sqlite3
from contextlib import closing
from functools import lru_cache
from pathlib import Path

import numpy as np

from wend.engine.models import Coordinate
from wend.engine.network.geodesy import METERS_PER_DEGREE
from wend.engine.network.graph import Graph, find_in_square
from wend.engine.search.tree import TreePool
from wend.regions.errors import RegionError
from wend.regions.graph_file import load_graph
from wend.regions.models import Bounds
from wend.regions.places.index import PlaceIndex
from wend.regions.scenery import Outline, find_outlines
from wend.regions.storage import (
    DATABASE_FILE_NAME,
    GRAPH_FILE_NAME,
    SOURCE_FILE_NAME,
    read_manifest,
)

# Each open graph takes one file descriptor, and the search memory of its requests.
MAX_OPEN_GRAPHS = 32
# The bounds are a rectangle, and include land of other regions and countries.
NEIGHBOURHOOD_RADIUS_M = 5_000.0


class Region:
    """Holds no open file itself. The graphs of the most recently used regions stay mapped."""

    def __init__(self, manifest_path: Path) -> None:
        """Raises RegionError if the region's files are damaged."""
        self._manifest = read_manifest(manifest_path)
        self._data_directory = manifest_path.parent.resolve() / self._manifest.data_directory_name
        self.summary = self._manifest.summary
        self.source_path = self._data_directory / SOURCE_FILE_NAME
        """The region's OpenStreetMap data. It exists if `summary.has_way_attributes`."""
        self.place_index = PlaceIndex(self._data_directory / DATABASE_FILE_NAME)
        try:
            self.load_graph()
            self._connect_database().close()
        except (OSError, ValueError, EOFError, sqlite3.Error) as error:
            raise RegionError(
                f"Region {manifest_path.stem} has damaged files; import it again."
            ) from error

    @property
    def graph(self) -> Graph:
        return _open_graph(self)[0]

    @property
    def tree_pool(self) -> TreePool:
        return _open_graph(self)[1]

    def load_graph(self) -> Graph:
        return load_graph(
            self._data_directory / GRAPH_FILE_NAME,
            self._manifest.projection,
            has_way_attributes=self.summary.has_way_attributes,
        )

    def find_outlines(self, bounds: Bounds, max_count: int | None = None) -> list[Outline]:
        """Return the green space, water, coastline and railways around `bounds`."""
        with closing(self._connect_database()) as connection:
            return find_outlines(connection, bounds, max_count)

    def compute_depth_m(self, coordinate: Coordinate) -> float:
        """Return how far inside the bounds `coordinate` lies; negative outside them."""
        south, west, north, east = self.summary.bounds
        lat, lon = coordinate
        lon_scale = math.cos(math.radians(lat))
        return METERS_PER_DEGREE * min(
            lat - south, north - lat, (lon - west) * lon_scale, (east - lon) * lon_scale
        )

    def has_ways_around(self, coordinate: Coordinate) -> bool:
        position = self.graph.projection.project_points(np.array(coordinate, np.float64))
        return len(find_in_square(self.graph.node_keys, position, NEIGHBOURHOOD_RADIUS_M)) > 0

    def _connect_database(self) -> sqlite3.Connection:
        uri = (self._data_directory / DATABASE_FILE_NAME).as_uri()
        return sqlite3.connect(f"{uri}?immutable=1&mode=ro", uri=True)


def close_graphs() -> None:
    """Unmap every graph once its requests have finished, which frees the space of deleted files."""
    _open_graph.cache_clear()


@lru_cache(MAX_OPEN_GRAPHS)
def _open_graph(region: Region) -> tuple[Graph, TreePool]:
    graph = region.load_graph()
    return graph, TreePool(graph)
