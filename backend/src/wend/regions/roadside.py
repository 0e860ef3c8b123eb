"""Relates a tile's segments to the roads around them: traffic, crossings and pavement names."""

from dataclasses import dataclass

import numpy as np
import shapely

from wend.engine.arrays import Floats, Integers, Records, compute_norms
from wend.engine.network.facts import FIRST_BUSY_KIND, WayKind
from wend.engine.network.graph import NO_NAME
from wend.regions.geometry_store import Geometries, GeometryStore, Layer
from wend.regions.tile import Tile

TRAFFIC_DISTANCE_M = 20.0
TRAFFIC_SAMPLE_FRACTIONS = (0.25, 0.75)
CONTACT_DISTANCE_M = 0.05
PAVEMENT_DISTANCE_M = 25.0
MIN_PARALLEL_COSINE = 0.9


@dataclass(frozen=True, slots=True)
class Roadside:
    """Arrays per segment, with the meanings of the fields of ARC_DTYPE and SHAPE_DTYPE."""

    traffic: Floats
    busy_contacts: Integers
    names: Integers
    crossed_names: Integers


@dataclass(frozen=True, slots=True)
class _RoadSegments:
    rows: Records
    lines: Geometries
    directions: Floats


def analyse_roadside(tile: Tile, profiles: Records, store: GeometryStore) -> Roadside:
    """`profiles` has the WayProfile of each point."""
    roads = _load_road_segments(tile, store)
    busy_tree = shapely.STRtree(roads.lines[roads.rows["is_busy"]])
    traffic = np.zeros(len(profiles))
    for fraction in TRAFFIC_SAMPLE_FRACTIONS:
        samples = shapely.points(tile.get_segment_positions(fraction))
        near = busy_tree.query(samples, "dwithin", distance=TRAFFIC_DISTANCE_M)[0]
        traffic[near] += 1 / len(TRAFFIC_SAMPLE_FRACTIONS)
    traffic[profiles["kind"] >= FIRST_BUSY_KIND] = 1

    road_tree = shapely.STRtree(roads.lines)
    busy_contacts, crossed_names = _find_contacts(tile, profiles, roads, road_tree, traffic)
    names = _name_pavements(tile, profiles, roads, road_tree)
    return Roadside(traffic, busy_contacts, names, crossed_names)


def _load_road_segments(tile: Tile, store: GeometryStore) -> _RoadSegments:
    rows, geometries = tile.load_geometries(store, Layer.ROAD)
    parts, roads = shapely.get_parts(tile.project_geometries(geometries), return_index=True)
    points, point_parts = shapely.get_coordinates(parts, return_index=True)
    tails = np.flatnonzero(point_parts[:-1] == point_parts[1:])
    lines = _build_lines(points[tails], points[tails + 1])
    directions = _normalise_vectors(points[tails + 1] - points[tails])
    return _RoadSegments(rows[roads[point_parts[tails]]], lines, directions)


def _find_contacts(
    tile: Tile, profiles: Records, roads: _RoadSegments, tree: shapely.STRtree, traffic: Floats
) -> tuple[Integers, Integers]:
    """Return, per segment, its contacts with busy roads and the name of the road that it meets."""
    is_crossing = profiles["kind"] == WayKind.CROSSING
    is_at_grade = ~profiles["is_tunnel"] & ~profiles["is_on_bridge"]
    is_tested = is_crossing | ((traffic > 0) & (profiles["kind"] < FIRST_BUSY_KIND))
    tested = np.flatnonzero(tile.has_segment & is_at_grade & is_tested)
    lines = _build_lines(tile.positions[tested], tile.positions[tested + 1])
    matches, road_segments = tree.query(lines, "dwithin", distance=CONTACT_DISTANCE_M)
    segments, rows = tested[matches], roads.rows[road_segments]
    is_busy = rows["is_busy"] & ~rows["is_on_bridge"]

    busy_contacts = np.zeros(len(profiles), np.int32)
    busy_contacts[segments[is_busy]] = 1
    # A segment that crosses without a shared node has the road on neither end, and both sides.
    is_through = is_busy & shapely.crosses(lines[matches], roads.lines[road_segments])
    busy_contacts[segments[is_through]] = 2

    crossed_names = np.full(len(profiles), NO_NAME, np.int32)
    is_named = (rows["name"] != NO_NAME) & ~rows["is_on_bridge"]
    # The later assignment wins, so a busy road does.
    for is_chosen in (is_named & is_crossing[segments], is_named & is_busy):
        crossed_names[segments[is_chosen]] = rows["name"][is_chosen]
    return busy_contacts, crossed_names


def _name_pavements(
    tile: Tile, profiles: Records, roads: _RoadSegments, tree: shapely.STRtree
) -> Integers:
    """Return each segment's name; an unnamed pavement takes that of the road alongside it."""
    names: Integers = tile.ways["name"].copy()
    is_pavement = (profiles["kind"] == WayKind.PAVEMENT) & tile.has_segment
    pavements = np.flatnonzero(is_pavement & (names == NO_NAME))
    midpoints = np.asarray(shapely.points(tile.get_segment_positions(0.5)[pavements]))
    directions = _normalise_vectors(tile.positions[pavements + 1] - tile.positions[pavements])
    matches, road_segments = tree.query(midpoints, "dwithin", distance=PAVEMENT_DISTANCE_M)
    cosines = np.abs((directions[matches] * roads.directions[road_segments]).sum(axis=1))
    is_usable = (cosines >= MIN_PARALLEL_COSINE) & (roads.rows["name"][road_segments] != NO_NAME)
    matches, road_segments = matches[is_usable], road_segments[is_usable]
    # The nearest road is assigned last, and so wins.
    order = np.argsort(-shapely.distance(midpoints[matches], roads.lines[road_segments]))
    names[pavements[matches[order]]] = roads.rows["name"][road_segments[order]]
    return names


def _build_lines(tails: Floats, heads: Floats) -> Geometries:
    return np.asarray(shapely.linestrings(np.stack((tails, heads), axis=1)))


def _normalise_vectors(vectors: Floats) -> Floats:
    return np.asarray(vectors / np.maximum(compute_norms(vectors), 0.01)[:, None])
