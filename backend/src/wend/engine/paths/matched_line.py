"""Turns the points that map matching visits into a line."""

from collections.abc import Iterator
from itertools import groupby, pairwise
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Floats
from wend.engine.description.traversal import OFF_NETWORK, Traversal, build_traversal
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import Graph
from wend.engine.network.line import COORDINATE_DECIMALS, MIN_STEP_M, Line

# Moving back by less than this is the error of the fixes, not turning around.
MIN_REVERSAL_M = 18.0


class Visit(NamedTuple):
    """A point `offset` metres along `edge`. If that is OFF_NETWORK, the observation `offset`."""

    edge: int
    offset: float


class _Piece(NamedTuple):
    arc: int
    coordinates: Floats


def build_matched_traversal(graph: Graph, visits: list[Visit], observations: Floats) -> Traversal:
    pieces = list(_list_pieces(graph, visits, observations))
    pieces = pieces or [_Piece(OFF_NETWORK, observations)]
    # Each piece repeats the last point of the one before.
    parts = [pieces[0].coordinates[:1], *(piece.coordinates[1:] for piece in pieces)]
    coordinates = np.concatenate(parts).round(COORDINATE_DECIMALS)
    arc_starts = np.cumsum([len(part) for part in parts]) - 1
    positions = graph.projection.project_points(coordinates)
    line = Line(coordinates, positions, compute_offsets_m(coordinates), arc_starts)
    return build_traversal(graph, np.array([piece.arc for piece in pieces]), line)


def _list_pieces(graph: Graph, visits: list[Visit], observations: Floats) -> Iterator[_Piece]:
    runs = [list(run) for _, run in groupby(visits, lambda visit: visit.edge)]
    for index, run in enumerate(runs):
        edge, offsets = run[0].edge, [visit.offset for visit in run]
        if edge == OFF_NETWORK:
            before = [_locate_visit(graph, runs[index - 1][-1])] if index else []
            after = [_locate_visit(graph, later[0]) for later in runs[index + 1 : index + 2]]
            yield _Piece(edge, np.vstack([*before, observations[np.array(offsets, int)], *after]))
            continue
        for start_m, end_m in pairwise(_find_reversals_m(offsets)):
            if abs(end_m - start_m) >= MIN_STEP_M:
                arc = edge if start_m < end_m else graph.arcs["twin"].item(edge)
                yield _Piece(arc, _cut_edge(graph, edge, start_m, end_m))


def _find_reversals_m(offsets_m: list[float]) -> list[float]:
    """Return the first offset, those at which the walker turned around, and the last."""
    reversals_m = [offsets_m[0]]
    extreme_m = offsets_m[0]
    for offset_m in offsets_m:
        progress_m = extreme_m - reversals_m[-1]
        if abs(progress_m) >= MIN_REVERSAL_M and (extreme_m - offset_m) * progress_m > 0:
            if abs(extreme_m - offset_m) >= MIN_REVERSAL_M:
                reversals_m.append(extreme_m)
                extreme_m = offset_m
        elif abs(offset_m - reversals_m[-1]) > abs(progress_m):
            extreme_m = offset_m
    return [*reversals_m, offsets_m[-1]]


def _locate_visit(graph: Graph, visit: Visit) -> Floats:
    return _cut_edge(graph, visit.edge, visit.offset, visit.offset)[:1]


def _cut_edge(graph: Graph, edge: int, start_m: float, end_m: float) -> Floats:
    """Return the coordinates of `edge` from `start_m` to `end_m`, which may be the lower."""
    shape = graph.shapes[edge]
    coordinates = graph.point_coordinates[shape["first_point"] : shape["last_point"] + 1]
    offsets_m = compute_offsets_m(coordinates)
    low_m, high_m = sorted((start_m, end_m))
    inner_m = offsets_m[(offsets_m > low_m + MIN_STEP_M) & (offsets_m < high_m - MIN_STEP_M)]
    cuts_m = [start_m, *(inner_m if start_m < end_m else inner_m[::-1]), end_m]
    return np.column_stack([np.interp(cuts_m, offsets_m, axis) for axis in coordinates.T])
