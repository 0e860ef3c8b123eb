"""Converts a path of arcs to the line that a user sees."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Floats, Integers
from wend.engine.models import Geometry
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import Graph
from wend.engine.network.polyline import list_points, locate_arcs
from wend.engine.network.snapping import Snap

COORDINATE_DECIMALS = 7
# A point this close to an end along the line is replaced by that end.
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


def build_line(graph: Graph, start: Snap, arcs: Integers, end: Snap | None = None) -> Line:
    """Return the line of `arcs` from `start` to `end`, or else to the head of the last arc."""
    points = list_points(graph.shapes, arcs)
    coordinates = graph.point_coordinates.take(points, axis=0)
    offsets_m = compute_offsets_m(coordinates)
    begin_m = start.get_skipped_m(int(arcs[0]))
    first = min(int(offsets_m.searchsorted(begin_m + MIN_STEP_M)), len(points) - 1) - 1
    last = len(points) - 1
    if end is not None:
        end_m = offsets_m[-1] - end.get_remaining_m(int(arcs[-1]))
        last = max(int(offsets_m.searchsorted(end_m - MIN_STEP_M)), first + 1)

    coordinates = coordinates[first : last + 1]
    positions = graph.point_positions.take(points[first : last + 1], axis=0).astype(np.float64)
    for index, snap in ((0, start), (-1, end)):
        if snap is not None:
            coordinates[index] = [round(value, COORDINATE_DECIMALS) for value in snap.coordinate]
            positions[index] = snap.position
    arc_starts = locate_arcs(graph.shapes, arcs, first, last)
    return Line(coordinates, positions, compute_offsets_m(coordinates), arc_starts)


def join_lines(lines: Sequence[Line]) -> Line:
    """Return one line along the arcs of all `lines`, each of which begins where the last ended."""
    if len(lines) == 1:
        return lines[0]
    coordinates, positions = [lines[0].coordinates[:1]], [lines[0].positions[:1]]
    arc_starts, last_point = [], 0
    for line in lines:
        step_count = len(line.coordinates) - 1 if line.offsets_m[-1] >= MIN_STEP_M else 0
        coordinates.append(line.coordinates[1 : step_count + 1])
        positions.append(line.positions[1 : step_count + 1])
        arc_starts.append(last_point + np.minimum(line.arc_starts[:-1], step_count))
        last_point += step_count
    joined = np.concatenate(coordinates)
    return Line(
        joined,
        np.concatenate(positions),
        compute_offsets_m(joined),
        np.concatenate((*arc_starts, [last_point])),
    )


def merge_split_arcs(arcs: Integers, line: Line) -> tuple[Integers, Line]:
    """List an arc once where joined lines pass through a point in the middle of it."""
    is_kept = np.concatenate(([True], arcs[1:] != arcs[:-1], [True]))
    merged = Line(line.coordinates, line.positions, line.offsets_m, line.arc_starts[is_kept])
    return arcs[is_kept[:-1]], merged


def to_geometry(coordinates: Floats) -> Geometry:
    return list(zip(coordinates[:, 0].tolist(), coordinates[:, 1].tolist(), strict=True))
