"""Finds the point of the network at which a walk from a coordinate begins."""

import math
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel
from wend.engine.models import Coordinate
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import MAX_EDGE_LENGTH_M, Graph, find_in_square

SEARCH_RADII_M = (40.0, 160.0, 750.0)
# A component that is shorter than the walk ranks as if it were this much further away,
SHORT_COMPONENT_PENALTY_M = 40.0
# and one that is too short even for going out and back, this much.
TINY_COMPONENT_PENALTY_M = 250.0
NEAREST_POINT_DTYPE = np.dtype(
    [
        ("arc", "i4"),  # the edge's arc whose points ascend
        ("point", "i4"),  # the first of the nearest segment
        ("fraction", "f8"),  # of that segment
        ("distance_m", "f8"),
    ]
)

ArcPenalties = Callable[[Integers], Floats]
"""Returns the metres to add to the distance of each arc; infinite excludes it."""


@dataclass(frozen=True, slots=True)
class Snap:
    """A point on an edge, with the edge's two arcs and the distance to the head of each."""

    arcs: tuple[int, int]
    remaining_m: tuple[float, float]
    coordinate: Coordinate
    position: Floats
    distance_m: float
    component_length_m: float

    def get_remaining_m(self, arc: int) -> float:
        """Return the length of `arc`, one of `arcs`, that lies after this point."""
        return self.remaining_m[0] if arc == self.arcs[0] else self.remaining_m[1]

    def get_skipped_m(self, arc: int) -> float:
        """Return the length of `arc`, one of `arcs`, that lies before this point."""
        return self.remaining_m[1] if arc == self.arcs[0] else self.remaining_m[0]


def snap_coordinate(
    graph: Graph,
    coordinate: Coordinate,
    walk_m: float,
    compute_penalties_m: ArcPenalties | None = None,
) -> Snap | None:
    """Return the nearest point, preferring components that can hold a walk of `walk_m`."""
    position = graph.projection.project_points(np.array(coordinate, np.float64))
    best = None
    for radius_m in SEARCH_RADII_M:
        nodes = find_in_square(graph.node_keys, position, radius_m + MAX_EDGE_LENGTH_M / 2)
        nearest = _list_nearest_points(
            graph.nodes, graph.arcs, graph.shapes, graph.point_positions, nodes, position, radius_m
        )
        component_lengths_m = graph.component_lengths_m[graph.arcs["head"][nearest["arc"]]]
        ranks_m = nearest["distance_m"] + np.where(
            component_lengths_m < walk_m / 2,
            TINY_COMPONENT_PENALTY_M,
            SHORT_COMPONENT_PENALTY_M * (component_lengths_m < walk_m),
        )
        if compute_penalties_m is not None:
            ranks_m += compute_penalties_m(nearest["arc"].copy())
        best_rank_m = ranks_m.min(initial=math.inf)
        if best_rank_m < math.inf:
            best = nearest[ranks_m.argmin()]
        if best_rank_m <= radius_m:
            break
    return None if best is None else _create_snap(graph, best)


def _create_snap(graph: Graph, nearest: Records) -> Snap:
    arc, point, fraction = int(nearest["arc"]), int(nearest["point"]), float(nearest["fraction"])
    before_m, after_m = compute_offsets_m(
        graph.point_coordinates[graph.shapes["first_point"][arc] : point + 2]
    )[-2:].tolist()
    record = graph.arcs[arc]
    length_m = float(record["length_m"])
    offset_m = min(before_m + fraction * (after_m - before_m), length_m)
    return Snap(
        arcs=(arc, int(record["twin"])),
        remaining_m=(length_m - offset_m, offset_m),
        coordinate=Coordinate(*_interpolate_point(graph.point_coordinates, point, fraction)),
        position=np.array(_interpolate_point(graph.point_positions, point, fraction)),
        distance_m=float(nearest["distance_m"]),
        component_length_m=graph.component_lengths_m.item(record["head"]),
    )


def _interpolate_point(points: Floats, index: int, fraction: float) -> list[float]:
    first, second = points[index : index + 2].tolist()
    return [begin + fraction * (end - begin) for begin, end in zip(first, second, strict=True)]


@compile_kernel
def _list_nearest_points(
    nodes: Records,
    arcs: Records,
    shapes: Records,
    points: Floats,
    nearby_nodes: Integers,
    position: Floats,
    radius_m: float,
) -> Records:
    """Return the NEAREST_POINT_DTYPE of each edge at `nearby_nodes` that is within `radius_m`."""
    forward_arcs = []
    for node in nearby_nodes:
        distance_m = math.hypot(nodes[node]["x"] - position[0], nodes[node]["y"] - position[1])
        for arc in range(nodes[node]["first_arc"], nodes[node]["end_arc"]):
            # Every point of an edge is within half its length of one of its two nodes.
            if distance_m - arcs[arc]["length_m"] / 2 <= radius_m:
                is_forward = shapes[arc]["first_point"] < shapes[arc]["last_point"]
                forward_arcs.append(arc if is_forward else int(arcs[arc]["twin"]))

    nearest_points = np.empty(len(forward_arcs), NEAREST_POINT_DTYPE)
    count = 0
    for arc in forward_arcs:
        nearest = nearest_points[count]
        nearest["arc"], nearest["distance_m"] = arc, math.inf
        for point in range(shapes[arc]["first_point"], shapes[arc]["last_point"]):
            x, y = position[0] - points[point, 0], position[1] - points[point, 1]
            dx, dy = (
                points[point + 1, 0] - points[point, 0],
                points[point + 1, 1] - points[point, 1],
            )
            fraction = min(max((x * dx + y * dy) / max(dx * dx + dy * dy, 1e-9), 0.0), 1.0)
            distance_m = math.sqrt((x - fraction * dx) ** 2 + (y - fraction * dy) ** 2)
            if distance_m < nearest["distance_m"]:
                nearest["point"], nearest["fraction"] = point, fraction
                nearest["distance_m"] = distance_m
        count += nearest["distance_m"] <= radius_m
    return nearest_points[:count]
