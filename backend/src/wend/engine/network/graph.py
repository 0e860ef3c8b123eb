"""The walkable network of a region as flat, memory-mappable arrays.

An edge joins two nodes and is stored as two opposite arcs, in compressed sparse row form.
Nodes and access points are sorted by grid key, so that a search touches nearby memory only.
"""

import math
from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel
from wend.engine.models import Category
from wend.engine.network.geodesy import Projection

MAX_EDGE_LENGTH_M = 170.0
GRID_CELL_SIZE_M = 250.0
NO_NAME = 0
CATEGORIES = tuple(Category)
"""Maps the `category` field of an access point to its enum member."""

NODE_DTYPE = np.dtype(
    [
        ("x", "f4"),
        ("y", "f4"),
        ("first_arc", "i4"),
        ("end_arc", "i4"),
    ],
    align=True,
)

ARC_DTYPE = np.dtype(
    [
        ("head", "i4"),
        ("twin", "i4"),  # the opposite arc of the same edge
        ("length_m", "f4"),
        ("cost", "f4"),  # length_m times the way's cost factor
        ("raster_row", "u2"),  # the raster cell of the midpoint
        ("raster_column", "u2"),
        ("green", "u1"),  # the fraction in or beside green space, 0 to 255
        ("waterside", "u1"),
        ("start_bearing", "u1"),  # in 256ths of a turn, clockwise from north
        ("end_bearing", "u1"),
        ("is_open", "?"),  # False against a one-way restriction for pedestrians
        ("is_twin_open", "?"),
        ("is_bridge", "?"),  # in the graph sense: on no cycle
        ("enters_dead_end", "?"),  # every way beyond it ends without a cycle
    ],
    align=True,
)

SHAPE_DTYPE = np.dtype(
    [
        ("first_point", "i4"),  # inclusive; first_point > last_point on a reversed arc
        ("last_point", "i4"),
        ("name", "i4"),
        ("is_road", "?"),
    ],
    align=True,
)

ACCESS_DTYPE = np.dtype(
    [
        ("node", "i4"),
        ("poi", "i4"),  # shared by all access points of one POI
        ("name", "i4"),
        ("weight", "f4"),  # how much the POI is worth a visit, 0 to 1
        ("category", "u1"),
    ],
    align=True,
)


@dataclass(frozen=True, slots=True, eq=False)
class Graph:
    projection: Projection
    nodes: Records
    node_keys: Integers
    component_lengths_m: Floats
    """Per node, the total length of its connected component."""
    dead_end_depths_m: Floats
    """Per node, the distance to the nearest cycle."""
    arcs: Records
    shapes: Records
    """Per arc, the data that a search does not need."""
    point_coordinates: Floats
    point_positions: Floats
    access_points: Records
    access_keys: Integers
    name_bytes: Integers
    name_offsets: Integers

    def get_name(self, name_index: int) -> str | None:
        start, stop = self.name_offsets[name_index : name_index + 2].tolist()
        return self.name_bytes[start:stop].tobytes().decode() or None

    def get_positions(self, nodes: Integers) -> Floats:
        positions = np.empty((*nodes.shape, 2))
        positions[..., 0] = self.nodes["x"][nodes]
        positions[..., 1] = self.nodes["y"][nodes]
        return positions

    def get_coordinate(self, node: int) -> tuple[float, float]:
        point = self.shapes["first_point"][self.nodes["first_arc"][node]]
        lat, lon = self.point_coordinates[point].tolist()
        return lat, lon

    def reverse_arcs(self, arcs: Integers) -> Integers:
        """Return the path that walks `arcs` in the opposite direction."""
        twins: Integers = self.arcs["twin"][arcs[::-1]]
        return twins


def compute_grid_keys(positions: Floats) -> Integers:
    """Return row-major grid keys of (x, y) positions."""
    cells = np.floor(positions / GRID_CELL_SIZE_M).astype(np.int64)
    keys: Integers = (cells[:, 1] << 32) + cells[:, 0]
    return keys


@compile_kernel
def find_in_square(sorted_keys: Integers, centre: Floats, radius_m: float) -> Integers:
    """Return the indices of the keys in all grid cells within `radius_m` of `centre`."""
    x, y, radius = (
        centre[0] / GRID_CELL_SIZE_M,
        centre[1] / GRID_CELL_SIZE_M,
        radius_m / GRID_CELL_SIZE_M,
    )
    ranges = [
        (
            np.searchsorted(sorted_keys, (row << 32) + math.floor(x - radius)),
            np.searchsorted(sorted_keys, (row << 32) + math.floor(x + radius) + 1),
        )
        for row in range(math.floor(y - radius), math.floor(y + radius) + 1)
    ]
    return np.array([index for start, stop in ranges for index in range(start, stop)])
