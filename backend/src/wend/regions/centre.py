"""Chooses the start that a region offers to someone outside it."""

import numpy as np

from wend.engine.arrays import Floats, Integers, compute_norms, expand_ranges
from wend.engine.models import Coordinate
from wend.engine.network.facts import FIRST_BUSY_KIND, WayKind
from wend.engine.network.graph import Graph, find_in_square
from wend.engine.network.schedules import NO_SCHEDULE
from wend.regions.extract import Town

TOWN_RADIUS_M = 1_500.0
# An extract includes the `place` nodes of towns that it barely touches.
MAX_TOWN_DISTANCE_M = 300.0
CELL_SIZE_M = 1_500.0
JUNCTION_DEGREE = 3
MAX_SAMPLE_COUNT = 100_000
UNSUITABLE_KINDS = (
    WayKind.CROSSING, WayKind.STEPS, WayKind.PLATFORM, WayKind.SERVICE, WayKind.DRIVEWAY,
    WayKind.PARKING_AISLE, *range(FIRST_BUSY_KIND, len(WayKind)),
)  # fmt: skip


def find_centre(graph: Graph, towns: list[Town]) -> Coordinate:
    """Return a junction among the POIs of the most important town, or else of the region."""
    town_position = _find_main_town(graph, towns)
    if town_position is None:
        access_points = graph.access_points
        nodes: Integers = np.arange(len(graph.nodes), dtype=np.int32)
    else:
        nearby = find_in_square(graph.access_keys, town_position, TOWN_RADIUS_M)
        access_points = graph.access_points[nearby]
        nodes = find_in_square(graph.node_keys, town_position, MAX_TOWN_DISTANCE_M)
    main_length_m = graph.component_lengths_m[nodes].max()
    nodes = nodes[graph.component_lengths_m[nodes] == main_length_m]
    poi_nodes = access_points["node"][np.unique(access_points["group"], return_index=True)[1]]
    poi_nodes = poi_nodes[graph.component_lengths_m[poi_nodes] == main_length_m]

    # Without POIs, a sample of the nodes shows where the streets are densest.
    samples = poi_nodes if len(poi_nodes) else nodes[:: len(nodes) // MAX_SAMPLE_COUNT + 1]
    centre = _find_densest_position(graph.get_positions(samples))
    nodes = find_in_square(graph.node_keys, centre, CELL_SIZE_M)
    nodes = nodes[graph.component_lengths_m[nodes] == main_length_m]
    degrees = _count_quiet_arcs(graph, nodes)
    junctions = nodes[degrees >= min(degrees.max(), JUNCTION_DEGREE)]
    nearest = junctions[compute_norms(graph.get_positions(junctions) - centre).argmin()]
    return Coordinate(*graph.get_coordinate(int(nearest)))


def _find_main_town(graph: Graph, towns: list[Town]) -> Floats | None:
    for town in sorted(towns, reverse=True):
        position = graph.projection.project_points(np.array((town.lat, town.lon)))
        if len(find_in_square(graph.node_keys, position, MAX_TOWN_DISTANCE_M)):
            return position
    return None


def _find_densest_position(positions: Floats) -> Floats:
    _, cell_indices, counts = np.unique(
        np.round(positions / CELL_SIZE_M), axis=0, return_inverse=True, return_counts=True
    )
    return np.asarray(positions[cell_indices == counts.argmax()].mean(axis=0))


def _count_quiet_arcs(graph: Graph, nodes: Integers) -> Integers:
    starts, stops = graph.nodes["first_arc"][nodes], graph.nodes["end_arc"][nodes]
    arcs = graph.arcs[expand_ranges(starts, stops)]
    is_quiet = ~(arcs["is_bridge"] | arcs["is_tunnel"] | np.isin(arcs["kind"], UNSUITABLE_KINDS))
    is_quiet &= arcs["schedule"] == NO_SCHEDULE
    owners = np.repeat(np.arange(len(nodes)), stops - starts)
    return np.bincount(owners[is_quiet], minlength=len(nodes))
