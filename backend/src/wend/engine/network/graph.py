"""The walkable network of a region as flat, memory-mappable arrays.

An edge joins two nodes and is stored as two opposite arcs, in compressed sparse row form.
Nodes, POIs and access points are sorted by grid key, so that a search touches nearby memory only.
"""

import math
from dataclasses import dataclass
from datetime import datetime

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, Records, compile_kernel
from wend.engine.models import Category
from wend.engine.network.geodesy import Projection
from wend.engine.network.schedules import ScheduleTable

MAX_EDGE_LENGTH_M = 170.0
GRID_CELL_SIZE_M = 250.0
NO_NAME = 0
CATEGORIES = tuple(Category)
"""Maps the `category` field of an access point or POI to its enum member."""
NO_CATEGORY = 255

NODE_DTYPE = np.dtype(
    [
        ("x", "f4"),
        ("y", "f4"),
        ("first_arc", "i4"),
        ("end_arc", "i4"),
    ],
    align=True,
)

# Both arcs of an edge have the same facts, except where a comment names a direction.
ARC_DTYPE = np.dtype(
    [
        ("head", "i4"),
        ("twin", "i4"),  # the opposite arc of the same edge
        ("length_m", "f4"),
        ("schedule", "i4"),  # of the way, its gates and the park around it, or NO_SCHEDULE
        ("raster_row", "u2"),  # the raster cell of the midpoint
        ("raster_column", "u2"),
        ("ascent_dm", "u2"),  # in decimetres, from tail to head; the twin's descent
        ("descent_dm", "u2"),
        ("green", "u1"),  # the fraction within 15 m of green space, 0 to 255
        ("waterside", "u1"),  # the fraction within 40 m of water, 0 to 255
        ("traffic", "u1"),  # the fraction on or within 20 m of a busy road, 0 to 255
        ("busy_contacts", "u1"),  # 1 per side on which it meets a busy road; 2 make a crossing
        ("start_bearing", "u1"),  # from tail to head, in 256ths of a turn, clockwise from north
        ("end_bearing", "u1"),
        ("kind", "u1"),  # WayKind
        ("surface", "u1"),  # Surface
        ("lighting", "u1"),  # Lighting
        ("pavement", "u1"),  # Pavement
        ("step_barrier", "u1"),  # StepBarrier
        ("is_tunnel", "?"),  # or otherwise underground
        ("is_signed_route", "?"),  # a member of a walking or hiking route relation
        ("is_promenade", "?"),  # a traffic-free way along a coast, lake, river or canal
        ("is_ford", "?"),
        ("is_fast_road", "?"),  # 70 km/h or more, without a pavement
        ("is_steep", "?"),  # 15% or more by its `incline` tag or its heights, and not steps
        ("is_restricted", "?"),  # in closed grounds or behind a toll
        ("is_open", "?"),  # False against a one-way restriction for pedestrians
        ("is_twin_open", "?"),
        ("is_bridge", "?"),  # in the graph sense: on no cycle of unrestricted arcs
        ("enters_dead_end", "?"),  # every way beyond its head ends without a cycle
        ("is_step_free_bridge", "?"),  # the same two, without the arcs that have a step_barrier
        ("enters_step_free_dead_end", "?"),
    ],
    align=True,
)

SHAPE_DTYPE = np.dtype(
    [
        ("first_point", "i4"),  # inclusive; first_point > last_point on a reversed arc
        ("last_point", "i4"),
        ("name", "i4"),  # an unnamed pavement has that of the road alongside it
        ("crossed_name", "i4"),  # of the road that a crossing or a busy contact meets
        ("is_road", "?"),
        ("is_on_bridge", "?"),  # the structure, unlike an arc's is_bridge
        ("is_roundabout", "?"),
    ],
    align=True,
)

POI_DTYPE = np.dtype(
    [
        ("lat", "f8"),  # a point on the feature itself
        ("lon", "f8"),
        ("x", "f4"),
        ("y", "f4"),
        ("radius_m", "f4"),  # of a circle with the feature's area; 0 for a point or line
        ("name", "i4"),
        ("brand", "i4"),  # the name of its chain, or NO_NAME
        ("schedule", "i4"),
        ("notability", "f4"),  # 0 to 1; from 0.5 on it is a sight worth naming
        ("kind", "u1"),  # an index in POI_KINDS
        ("category", "u1"),  # NO_CATEGORY for a facility or a mere landmark
    ],
    align=True,
)

# Only a POI with a category has access points. None is underground or restricted.
ACCESS_DTYPE = np.dtype(
    [
        ("node", "i4"),
        ("poi", "i4"),  # the index in Graph.pois
        ("group", "i4"),  # shared by the parts of a river or park, and by the branches of a chain
        ("name", "i4"),
        ("weight", "f4"),  # how much the POI is worth a visit, 0 to 1, notability included
        ("category", "u1"),
    ],
    align=True,
)


@dataclass(frozen=True, slots=True, eq=False)
class Graph:
    projection: Projection
    has_way_attributes: bool
    """False after a migration without source data: kinds and steps are estimated, the rest is 0."""
    nodes: Records
    node_keys: Integers
    component_lengths_m: Floats
    """Per node, the total length of its connected component."""
    dead_end_depths_m: Floats
    """Per node, the distance to the nearest cycle."""
    step_free_component_lengths_m: Floats
    step_free_dead_end_depths_m: Floats
    arcs: Records
    shapes: Records
    """Per arc, the data that a search does not need."""
    point_coordinates: Floats
    point_positions: Floats
    point_heights_m: Floats
    """Per point, the smoothed height above sea level. Empty without elevation data."""
    access_points: Records
    access_keys: Integers
    pois: Records
    poi_keys: Integers
    schedule_ids: Integers
    """The schedules of the arcs and access points in each grid cell of `schedule_keys`."""
    schedule_keys: Integers
    schedules: ScheduleTable
    name_bytes: Integers
    name_offsets: Integers

    @property
    def has_elevation(self) -> bool:
        return len(self.point_heights_m) > 0

    def get_name(self, name_index: int) -> str | None:
        start, stop = self.name_offsets[name_index : name_index + 2].tolist()
        return self.name_bytes[start:stop].tobytes().decode() or None

    def find_closed_schedules(
        self, centre: Floats, radius_m: float, start: datetime, end: datetime
    ) -> Booleans:
        """Flag, by schedule id, those that are closed at any time from `start` to `end`.

        The flag of a schedule that is not used within `radius_m` of `centre` is undefined.
        """
        nearby = find_in_square(self.schedule_keys, centre, radius_m + MAX_EDGE_LENGTH_M)
        return self.schedules.find_closed(self.schedule_ids[nearby], start, end)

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
