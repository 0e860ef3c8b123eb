"""The streets of a rectangle, for the backdrop of a thumbnail."""

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from wend.engine.arrays import Floats, compute_norms
from wend.engine.network.facts import WayKind
from wend.engine.network.graph import MAX_EDGE_LENGTH_M, Graph, find_in_square
from wend.engine.paths.proximity import list_arcs_from, list_edge_points

# The first of these sets with at most MAX_EDGE_COUNT edges is drawn.
_MAIN_KINDS = [WayKind.SECONDARY, WayKind.PRIMARY, WayKind.TRUNK]
_MINOR_KINDS = [WayKind.RESIDENTIAL, WayKind.UNCLASSIFIED, WayKind.LIVING_STREET]
STREET_KIND_SETS: tuple[list[WayKind], ...] = (
    [*_MAIN_KINDS, WayKind.TERTIARY, *_MINOR_KINDS, WayKind.PEDESTRIAN_STREET],
    [*_MAIN_KINDS, WayKind.TERTIARY],
    _MAIN_KINDS,
    _MAIN_KINDS[1:],
    [],
)
MAX_EDGE_COUNT = 4_000


def merge_streets(graph: Graph, corners: Floats) -> BaseGeometry:
    """Return (lat, lon) lines for the streets between two opposite (lat, lon) `corners`."""
    positions = graph.projection.project_points(corners)
    radius_m = float(compute_norms(positions[1] - positions[0])) / 2 + MAX_EDGE_LENGTH_M
    arcs = list_arcs_from(graph, find_in_square(graph.node_keys, positions.mean(axis=0), radius_m))
    arcs = arcs[np.isin(graph.arcs["kind"][arcs], STREET_KIND_SETS[0])]
    firsts, lasts = graph.shapes["first_point"][arcs], graph.shapes["last_point"][arcs]
    ends = graph.point_coordinates[np.stack((firsts, lasts))]
    is_inside = ((ends >= corners[0]) & (ends <= corners[1])).all(axis=2).any(axis=0)
    edges = arcs[is_inside & (firsts < lasts)]
    for kinds in STREET_KIND_SETS[1:]:
        if len(edges) > MAX_EDGE_COUNT:
            edges = edges[np.isin(graph.arcs["kind"][edges], kinds)]
    points, counts = list_edge_points(graph, edges)
    indices = np.repeat(np.arange(len(edges)), counts)
    lines = np.asarray(shapely.linestrings(graph.point_coordinates[points], indices=indices))
    return shapely.line_merge(shapely.MultiLineString(lines.tolist()))
