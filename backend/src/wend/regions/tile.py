"""The chains of one part of a region, as points at most MAX_SEGMENT_LENGTH_M apart.

A segment leads from a point to the next one of its chain, and has the index of the first.
"""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
import shapely

from wend.engine.arrays import Booleans, Floats, Integers, Records, expand_ranges
from wend.engine.network.geodesy import Projection, compute_distances_m
from wend.regions.chains import Chains
from wend.regions.extract import UNITS_PER_DEGREE
from wend.regions.geometry_store import Geometries, GeometryStore, Layer
from wend.regions.models import Bounds

TILE_SIZE_UNITS = UNITS_PER_DEGREE // 20
# Points serve as samples of scenery and as access points, so they must be this dense.
MAX_SEGMENT_LENGTH_M = 30.0
# More than the largest distance at which a geometry affects a way.
MARGIN_M = 100.0
NO_VERTEX = -1


@dataclass(frozen=True, slots=True)
class Tile:
    """Arrays per point.

    Attributes:
        lengths_m: Of the point's segment; 0 where `has_segment` is false.
        ways: Rows of WAY_DTYPE.
        tagged_nodes: Rows of TAGGED_NODE_DTYPE.
        vertices: At the ends of a chain its vertex, and NO_VERTEX between them.
    """

    projection: Projection
    coordinates: Floats
    positions: Floats
    has_segment: Booleans
    lengths_m: Floats
    ways: Records
    tagged_nodes: Records
    vertices: Integers
    is_junction: Booleans
    is_on_cycle: Booleans

    def get_segment_positions(self, fraction: float) -> Floats:
        """Return the position at `fraction` of each segment."""
        steps = np.roll(self.positions, -1, axis=0) - self.positions
        return np.asarray(self.positions + fraction * steps * self.has_segment[:, None])

    def flag_segments(self, point_flags: Booleans) -> Booleans:
        """Flag the segments that begin or end at a flagged point."""
        return np.asarray(self.has_segment & (point_flags | np.roll(point_flags, -1)))

    def average_ends(self, point_flags: Booleans) -> Floats:
        """Return, per segment, the fraction of its two ends that is flagged."""
        return np.asarray((point_flags.astype(np.float32) + np.roll(point_flags, -1)) / 2)

    def load_geometries(self, store: GeometryStore, layer: Layer) -> tuple[Records, Geometries]:
        """Return the rows and the (lat, lon) geometries of `layer` around the tile."""
        return store.find_geometries(layer, Bounds.from_points(self.coordinates).expand(MARGIN_M))

    def project_geometries(self, geometries: Geometries) -> Geometries:
        return shapely.transform(geometries, self.projection.project_points)


def iterate_tiles(chains: Chains, projection: Projection) -> Iterator[Tile]:
    """Yield each chain once, in the tile of its first point."""
    cells = chains.entry_units[chains.records["first_entry"]] // TILE_SIZE_UNITS
    keys = (cells[:, 0] << 16) + cells[:, 1]
    order = np.argsort(keys, kind="stable").astype(np.int32)
    groups = np.split(order, np.flatnonzero(np.diff(keys[order])) + 1)
    del cells, keys
    for indices in groups:
        yield _build_tile(chains, chains.records[indices], projection)


def _build_tile(chains: Chains, records: Records, projection: Projection) -> Tile:
    sizes = records["last_entry"] + 1 - records["first_entry"]
    entries = expand_ranges(records["first_entry"], records["last_entry"] + 1)
    is_last_entry = entries == np.repeat(records["last_entry"], sizes)
    coordinates, parents = _subdivide_steps(chains.entry_units[entries], is_last_entry)
    is_entry = np.diff(parents, prepend=-1) != 0
    has_segment = ~is_last_entry[parents]
    point_chains = np.repeat(np.arange(len(records)), sizes)[parents]

    vertices = np.full(len(parents), NO_VERTEX, np.int32)
    vertices[np.roll(~has_segment, 1)], vertices[~has_segment] = records["tail"], records["head"]
    is_end = vertices != NO_VERTEX
    return Tile(
        projection=projection,
        coordinates=coordinates,
        positions=projection.project_points(coordinates),
        has_segment=has_segment,
        lengths_m=compute_distances_m(coordinates, np.roll(coordinates, -1, axis=0)) * has_segment,
        ways=chains.ways[records["way"][point_chains]],
        tagged_nodes=chains.tagged_nodes[chains.entry_tagged_nodes[entries[parents]] * is_entry],
        vertices=vertices,
        is_junction=is_end & (chains.degrees[vertices] > 2),
        is_on_cycle=np.where(
            is_end, chains.is_vertex_on_cycle[vertices], records["is_on_cycle"][point_chains]
        ),
    )


def _subdivide_steps(units: Integers, is_last: Booleans) -> tuple[Floats, Integers]:
    """Return the coordinates with points inserted, and the row at or before each of them."""
    coordinates = units / UNITS_PER_DEGREE
    next_coordinates = np.where(is_last[:, None], coordinates, np.roll(coordinates, -1, axis=0))
    steps_m = compute_distances_m(coordinates, next_coordinates)
    counts = np.maximum(np.ceil(steps_m / MAX_SEGMENT_LENGTH_M), 1).astype(np.int32)
    parents = np.repeat(np.arange(len(counts)), counts)
    fractions = expand_ranges(np.zeros_like(counts), counts) / counts[parents]
    points = coordinates[parents] + (next_coordinates - coordinates)[parents] * fractions[:, None]
    return np.round(points * UNITS_PER_DEGREE) / UNITS_PER_DEGREE, parents
