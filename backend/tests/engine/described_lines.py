"""Describes chosen lines on a small map, independently of route planning."""

from datetime import UTC, datetime
from itertools import pairwise

import numpy as np

from tests.engine.support import import_map
from tests.regions.osm import to_coordinate
from wend.engine.description.line_description import describe_line
from wend.engine.description.traversal import build_traversal
from wend.engine.models import WalkOptions
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.line import Line
from wend.engine.network.polyline import list_points, locate_arcs

# 12:00 in the maps' time zone, Europe/Berlin, on a Wednesday.
NOON = datetime(2026, 6, 17, 10, tzinfo=UTC)


def load_graph(town, directory):
    return import_map(town, directory).load_regions()[0].graph


def describe_walk(graph, positions, departure_time=NOON, **options):
    """Describe the walk along the ways that join `positions` in straight lines."""
    arcs = _find_arcs(graph, positions)
    points = list_points(graph.shapes, arcs)
    coordinates = graph.point_coordinates[points]
    line = Line(
        coordinates,
        graph.point_positions[points].astype(float),
        compute_offsets_m(coordinates),
        locate_arcs(graph.shapes, arcs, 0, len(points) - 1),
    )
    return describe_line(
        build_traversal(graph, arcs, line),
        WalkOptions(**options),
        departure_time,
        has_reverse_instructions=True,
    )


def _find_arcs(graph, positions):
    targets = graph.projection.project_points(np.array([to_coordinate(*p) for p in positions]))
    nodes = graph.get_positions(np.arange(len(graph.nodes)))
    node, arcs = np.linalg.norm(nodes - targets[0], axis=1).argmin(), []
    samples = np.concatenate([np.linspace(a, b, 400) for a, b in pairwise(targets)])

    def compute_deviation_m(arc):
        points = graph.point_positions[list_points(graph.shapes, np.array([arc], np.int32))]
        middle = (points[0] + points[1]) / 2
        return np.linalg.norm(samples - middle, axis=1).min()

    while not arcs or np.linalg.norm(nodes[node] - targets[-1]) > 0.5:
        branches = range(graph.nodes["first_arc"][node], graph.nodes["end_arc"][node])
        onward = [arc for arc in branches if not arcs or arc != graph.arcs["twin"][arcs[-1]]]
        arcs.append(min(onward, key=compute_deviation_m))
        node = graph.arcs["head"][arcs[-1]]
    return np.array(arcs, np.int32)
