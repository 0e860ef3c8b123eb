"""Finds the point of the network at which a walk from a coordinate begins."""

import math
from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel
from wend.engine.models import Coordinate
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import MAX_EDGE_LENGTH_M, Graph, find_in_square

SEARCH_RADII_M = (40.0, 750.0)
# A component that is shorter than the walk ranks as if it were this much further away,
SHORT_COMPONENT_PENALTY_M = 40.0
# and one that is too short even for going out and back, this much.
TINY_COMPONENT_PENALTY_M = 250.0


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


def snap_coordinate(graph: Graph, coordinate: Coordinate, walk_m: float) -> Snap | None:
    """Return the nearest point, preferring components that can hold a walk of `walk_m`."""
    position = graph.projection.project_points(np.array(coordinate, np.float64))
    for radius_m in SEARCH_RADII_M:
        nodes = find_in_square(graph.node_keys, position, radius_m + MAX_EDGE_LENGTH_M / 2)
        arc, point, fraction, rank_m = _find_nearest_segment(
            graph.nodes, graph.arcs, graph.shapes, graph.point_positions,
            graph.component_lengths_m, nodes, position, radius_m, float(walk_m),
        )  # fmt: skip
        if rank_m <= radius_m:
            break
    if arc < 0:
        return None

    x, y = _interpolate_point(graph.point_positions, point, fraction)
    lat, lon = _interpolate_point(graph.point_coordinates, point, fraction)
    before_m, after_m = compute_offsets_m(
        graph.point_coordinates[graph.shapes["first_point"][arc] : point + 2]
    )[-2:].tolist()
    head, twin, length_m, *_ = graph.arcs.item(arc)
    offset_m = min(before_m + fraction * (after_m - before_m), length_m)
    return Snap(
        arcs=(arc, twin),
        remaining_m=(length_m - offset_m, offset_m),
        coordinate=Coordinate(lat, lon),
        position=np.array((x, y)),
        distance_m=math.dist(position.tolist(), (x, y)),
        component_length_m=graph.component_lengths_m.item(head),
    )


def _interpolate_point(points: Floats, index: int, fraction: float) -> list[float]:
    first, second = points[index : index + 2].tolist()
    return [begin + fraction * (end - begin) for begin, end in zip(first, second, strict=True)]


@compile_kernel
def _find_nearest_segment(
    nodes: Records,
    arcs: Records,
    shapes: Records,
    points: Floats,
    component_lengths_m: Floats,
    nearby_nodes: Integers,
    position: Floats,
    radius_m: float,
    walk_m: float,
) -> tuple[int, int, float, float]:
    """Return (arc, segment's first point, fraction of the segment, rank)."""
    best = (-1, -1, 0.0, math.inf)
    for node in nearby_nodes:
        penalty_m = SHORT_COMPONENT_PENALTY_M * (component_lengths_m[node] < walk_m)
        if component_lengths_m[node] < walk_m / 2:
            penalty_m = TINY_COMPONENT_PENALTY_M
        node_distance_m = math.hypot(nodes[node]["x"] - position[0], nodes[node]["y"] - position[1])
        for arc in range(nodes[node]["first_arc"], nodes[node]["end_arc"]):
            if node_distance_m - arcs[arc]["length_m"] > min(best[3], radius_m):
                continue
            is_forward = shapes[arc]["first_point"] < shapes[arc]["last_point"]
            forward_arc = arc if is_forward else int(arcs[arc]["twin"])
            for point in range(
                shapes[forward_arc]["first_point"], shapes[forward_arc]["last_point"]
            ):
                x, y = position[0] - points[point, 0], position[1] - points[point, 1]
                dx, dy = (
                    points[point + 1, 0] - points[point, 0],
                    points[point + 1, 1] - points[point, 1],
                )
                fraction = min(max((x * dx + y * dy) / max(dx * dx + dy * dy, 1e-9), 0.0), 1.0)
                distance_m = math.sqrt((x - fraction * dx) ** 2 + (y - fraction * dy) ** 2)
                rank_m = distance_m + penalty_m
                if distance_m <= radius_m and rank_m < best[3]:
                    best = (forward_arc, point, fraction, rank_m)
    return best
