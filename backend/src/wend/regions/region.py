"""An open region: its memory-mapped graph, search memory and place index."""

import math
import sqlite3
from contextlib import closing
from pathlib import Path

import numpy as np

from wend.engine.models import Coordinate
from wend.engine.network.geodesy import METERS_PER_DEGREE
from wend.engine.network.graph import find_in_square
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

BOUNDS_MARGIN_M = 150.0
# The bounds are a rectangle, and include land of other regions and countries.
NEIGHBOURHOOD_RADIUS_M = 5_000.0


class Region:
    """Opens all its files at once, so it keeps working after an import has replaced them."""

    def __init__(self, manifest_path: Path) -> None:
        manifest = read_manifest(manifest_path)
        data_directory = manifest_path.parent / manifest.data_directory_name
        self.summary = manifest.summary
        self.source_path = data_directory / SOURCE_FILE_NAME
        """The region's OpenStreetMap data. It exists if `summary.has_way_attributes`."""
        self.database_uri = (
            f"{(data_directory / DATABASE_FILE_NAME).resolve().as_uri()}?immutable=1&mode=ro"
        )
        try:
            self.graph = load_graph(
                data_directory / GRAPH_FILE_NAME,
                manifest.projection,
                has_way_attributes=manifest.summary.has_way_attributes,
            )
            sqlite3.connect(self.database_uri, uri=True).close()
        except (OSError, ValueError, EOFError, sqlite3.Error) as error:
            raise RegionError(
                f"Region {manifest_path.stem} has damaged files; import it again."
            ) from error
        self.place_index = PlaceIndex(data_directory / DATABASE_FILE_NAME)
        self.tree_pool = TreePool(self.graph)

    def find_outlines(self, bounds: Bounds) -> list[Outline]:
        """Return the green space, water, coastline and railways around `bounds`."""
        with closing(sqlite3.connect(self.database_uri, uri=True)) as connection:
            return find_outlines(connection, bounds)

    def compute_depth_m(self, coordinate: Coordinate) -> float:
        """Return how far inside the bounds `coordinate` lies; negative outside them."""
        south, west, north, east = self.summary.bounds
        lat, lon = coordinate
        lon_scale = math.cos(math.radians(lat))
        return METERS_PER_DEGREE * min(
            lat - south, north - lat, (lon - west) * lon_scale, (east - lon) * lon_scale
        )

    def is_within_bounds(self, coordinate: Coordinate) -> bool:
        return self.compute_depth_m(coordinate) >= -BOUNDS_MARGIN_M

    def has_ways_around(self, coordinate: Coordinate) -> bool:
        position = self.graph.projection.project_points(np.array(coordinate, np.float64))
        return len(find_in_square(self.graph.node_keys, position, NEIGHBOURHOOD_RADIUS_M)) > 0
