"""Chooses the start that a region offers to someone outside it."""

import numpy as np
from scipy.spatial import KDTree

from wend.engine.arrays import Floats, Integers, compute_norms, expand_ranges
from wend.engine.models import Coordinate
from wend.engine.network.facts import FIRST_BUSY_KIND, WayKind
from wend.engine.network.graph import Graph, find_in_square
from wend.engine.network.schedules import NO_SCHEDULE
from wend.regions.extract import Town
from wend.regions.pois import BUSINESS_CATEGORIES
from wend.regions.tile_builder import TileResults

# An extract can include the `place` node of a town whose streets it lacks.
MAX_TOWN_DISTANCE_M = 300.0
TOWN_RADIUS_M = 2_500.0
INTERSECTION_DENSITY_RADIUS_M = 1_000.0
POI_DENSITY_RADIUS_M = 400.0
MAX_SAMPLE_COUNT = 20_000
# Fewer cafés and restaurants than this are too sparsely mapped to show the centre.
MIN_BUSINESS_COUNT = 30
POINT_SAMPLE_STEP = 100
JUNCTION_DEGREE = 3
UNSUITABLE_KINDS = (
    WayKind.CROSSING, WayKind.STEPS, WayKind.PLATFORM, WayKind.SERVICE, WayKind.DRIVEWAY,
    WayKind.PARKING_AISLE, *range(FIRST_BUSY_KIND, len(WayKind)),
)  # fmt: skip


def find_centre(graph: Graph, towns: list[Town], tiles: TileResults) -> Coordinate:
    """Return a quiet junction where the main town has the most cafés and restaurants."""
    centre = _find_main_town(towns, graph)
    if centre is None:
        intersections = tiles.projection.project_points(_list_main_intersections(tiles))
        centre = _find_densest_position(intersections, INTERSECTION_DENSITY_RADIUS_M)
    pois = graph.pois[find_in_square(graph.poi_keys, centre, TOWN_RADIUS_M)]
    businesses = pois[np.isin(pois["category"], BUSINESS_CATEGORIES)]
    pois = businesses if len(businesses) >= MIN_BUSINESS_COUNT else pois
    if len(pois):
        positions = np.column_stack((pois["x"], pois["y"])).astype(np.float64)
        centre = _find_densest_position(positions, POI_DENSITY_RADIUS_M)

    nodes = find_in_square(graph.node_keys, centre, 2 * TOWN_RADIUS_M)
    lengths_m = graph.component_lengths_m[nodes]
    nodes = nodes[lengths_m == lengths_m.max()]
    degrees = _count_quiet_arcs(graph, nodes)
    junctions = nodes[degrees >= min(degrees.max(), JUNCTION_DEGREE)]
    nearest = junctions[compute_norms(graph.get_positions(junctions) - centre).argmin()]
    return Coordinate(*graph.get_coordinate(int(nearest)))


def _find_main_town(towns: list[Town], graph: Graph) -> Floats | None:
    """Return the position of the most important of `towns` that has ways."""
    for town in sorted(towns, reverse=True):
        position = graph.projection.project_points(np.array((town.lat, town.lon)))
        if len(find_in_square(graph.node_keys, position, MAX_TOWN_DISTANCE_M)):
            return position
    return None


def _list_main_intersections(tiles: TileResults) -> Floats:
    """Return the coordinates at which main roads meet, or else a sample of all points."""
    degrees = np.zeros(tiles.vertex_count, np.uint8)
    intersections, samples = [], []
    for tile in tiles:
        shapes = tile.shapes[tile.arcs["kind"] >= WayKind.TERTIARY]
        ends = np.concatenate((shapes["first_point"], shapes["last_point"]))
        np.add.at(degrees, tile.vertices[ends], 1)
        vertices, firsts = np.unique(tile.vertices[ends], return_index=True)
        intersections.append(tile.coordinates[ends[firsts[degrees[vertices] >= JUNCTION_DEGREE]]])
        samples.append(tile.coordinates[::POINT_SAMPLE_STEP].copy())
    return np.concatenate(intersections if any(map(len, intersections)) else samples)


def _find_densest_position(positions: Floats, radius_m: float) -> Floats:
    """Return the mean of the fullest circle of `radius_m` around one of `positions`."""
    samples = positions[:: len(positions) // MAX_SAMPLE_COUNT + 1]
    counts = KDTree(samples).query_ball_point(samples, radius_m, return_length=True)
    is_inside = compute_norms(samples - samples[np.argmax(counts)]) <= radius_m
    return np.asarray(samples[is_inside].mean(axis=0))


def _count_quiet_arcs(graph: Graph, nodes: Integers) -> Integers:
    starts, stops = graph.nodes["first_arc"][nodes], graph.nodes["end_arc"][nodes]
    arcs = graph.arcs[expand_ranges(starts, stops)]
    is_unsuitable = arcs["is_bridge"] | arcs["is_tunnel"] | np.isin(arcs["kind"], UNSUITABLE_KINDS)
    is_quiet = ~is_unsuitable & (arcs["schedule"] == NO_SCHEDULE)
    owners = np.repeat(np.arange(len(nodes)), stops - starts)
    return np.bincount(owners[is_quiet], minlength=len(nodes))
