"""Converts a path of arcs to the line that a user sees."""

from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Floats, Integers
from wend.engine.models import Geometry
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import Graph
from wend.engine.network.polyline import list_points, locate_arcs
from wend.engine.network.snapping import Snap

COORDINATE_DECIMALS = 7
# A point this close to the start along the line is replaced by the start.
MIN_STEP_M = 0.05


@dataclass(frozen=True, slots=True)
class Line:
    """A polyline along arcs.

    Attributes:
        arc_starts: The index of the point at which each arc begins, then of the last point.
    """

    coordinates: Floats
    positions: Floats
    offsets_m: Floats
    arc_starts: Integers


def build_line(graph: Graph, start: Snap, arcs: Integers, *, loop: bool) -> Line:
    """Return the line of `arcs` from `start`, and back to it if `loop`."""
    points = list_points(graph.shapes, arcs)
    coordinates = graph.point_coordinates.take(points, axis=0)
    offsets_m = compute_offsets_m(coordinates)
    begin_m = start.get_skipped_m(int(arcs[0]))
    end_m = offsets_m[-1] - (start.get_remaining_m(int(arcs[-1])) if loop else 0)
    first = min(int(offsets_m.searchsorted(begin_m + MIN_STEP_M)), len(points) - 1) - 1
    last = (
        max(int(offsets_m.searchsorted(end_m - MIN_STEP_M)), first + 1) if loop else len(points) - 1
    )

    coordinates = coordinates[first : last + 1]
    positions = graph.point_positions.take(points[first : last + 1], axis=0).astype(np.float64)
    for end in (0, -1) if loop else (0,):
        coordinates[end] = [round(degrees, COORDINATE_DECIMALS) for degrees in start.coordinate]
        positions[end] = start.position
    arc_starts = locate_arcs(graph.shapes, arcs, first, last)
    return Line(coordinates, positions, compute_offsets_m(coordinates), arc_starts)


def to_geometry(coordinates: Floats) -> Geometry:
    return list(zip(coordinates[:, 0].tolist(), coordinates[:, 1].tolist(), strict=True))
