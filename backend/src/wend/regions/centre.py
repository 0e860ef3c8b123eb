"""Chooses the start that a region offers to someone outside it."""

from collections.abc import Callable

import numpy as np
from scipy.spatial import KDTree

from wend.engine.arrays import Booleans, Floats, Integers, Records, compute_norms, expand_ranges
from wend.engine.models import Coordinate
from wend.engine.network.facts import FIRST_BUSY_KIND, WayKind
from wend.engine.network.graph import Graph, find_in_square
from wend.engine.network.schedules import NO_SCHEDULE
from wend.regions.extract import Town

# An extract can include the `place` node of a town whose streets it lacks.
MAX_TOWN_DISTANCE_M = 300.0
TOWN_RADIUS_M = 2_500.0
INTERSECTION_DENSITY_RADIUS_M = 1_000.0
POI_DENSITY_RADIUS_M = 400.0
MAX_SAMPLE_COUNT = 20_000
MAX_SCANNED_NODES = 200_000
JUNCTION_DEGREE = 3
MAIN_ROAD_KINDS = range(WayKind.TERTIARY, len(WayKind))
UNSUITABLE_KINDS = (
    WayKind.CROSSING, WayKind.STEPS, WayKind.PLATFORM, WayKind.SERVICE, WayKind.DRIVEWAY,
    WayKind.PARKING_AISLE, *range(FIRST_BUSY_KIND, len(WayKind)),
)  # fmt: skip


def _find_main_town(towns: list[Town], graph: Graph) -> Floats | None:
    """Return the position of the most important of `towns` that has ways."""
    for town in sorted(towns, reverse=True):
        position = graph.projection.project_points(np.array((town.lat, town.lon)))
        if len(find_in_square(graph.node_keys, position, MAX_TOWN_DISTANCE_M)):
            return position
    return None


def find_centre(graph: Graph, towns: list[Town]) -> Coordinate:
    """Return a quiet junction where the main town has the most POIs."""
    centre = _find_main_town(towns, graph)
    if centre is None:
        intersections = graph.get_positions(_find_main_intersections(graph))
        centre = _find_densest_position(intersections, INTERSECTION_DENSITY_RADIUS_M)
    pois = graph.pois[find_in_square(graph.poi_keys, centre, TOWN_RADIUS_M)]
    if len(pois):
        positions = np.column_stack((pois["x"], pois["y"])).astype(np.float64)
        centre = _find_densest_position(positions, POI_DENSITY_RADIUS_M)

    nodes = find_in_square(graph.node_keys, centre, 2 * TOWN_RADIUS_M)
    lengths_m = graph.component_lengths_m[nodes]
    nodes = nodes[lengths_m == lengths_m.max()]
    degrees = _count_arcs(graph, nodes, _is_quiet)
    junctions = nodes[degrees >= min(degrees.max(), JUNCTION_DEGREE)]
    nearest = junctions[compute_norms(graph.get_positions(junctions) - centre).argmin()]
    return Coordinate(*graph.get_coordinate(int(nearest)))


def _find_main_intersections(graph: Graph) -> Integers:
    """Return the nodes at which main roads meet, or all nodes if there are none."""
    nodes = np.arange(len(graph.nodes), step=len(graph.nodes) // MAX_SCANNED_NODES + 1)
    degrees = _count_arcs(graph, nodes, lambda arcs: np.isin(arcs["kind"], MAIN_ROAD_KINDS))
    return nodes[degrees >= JUNCTION_DEGREE] if degrees.max() >= JUNCTION_DEGREE else nodes


def _find_densest_position(positions: Floats, radius_m: float) -> Floats:
    """Return the mean of the fullest circle of `radius_m` around one of `positions`."""
    samples = positions[:: len(positions) // MAX_SAMPLE_COUNT + 1]
    counts = KDTree(samples).query_ball_point(samples, radius_m, return_length=True)
    is_inside = compute_norms(samples - samples[np.argmax(counts)]) <= radius_m
    return np.asarray(samples[is_inside].mean(axis=0))


def _count_arcs(
    graph: Graph, nodes: Integers, predicate: Callable[[Records], Booleans]
) -> Integers:
    starts, stops = graph.nodes["first_arc"][nodes], graph.nodes["end_arc"][nodes]
    is_counted = predicate(graph.arcs[expand_ranges(starts, stops)])
    owners = np.repeat(np.arange(len(nodes)), stops - starts)
    return np.bincount(owners[is_counted], minlength=len(nodes))


def _is_quiet(arcs: Records) -> Booleans:
    is_unsuitable = arcs["is_bridge"] | arcs["is_tunnel"] | np.isin(arcs["kind"], UNSUITABLE_KINDS)
    return np.asarray(~is_unsuitable & (arcs["schedule"] == NO_SCHEDULE))
