"""Merges a tile's segments into edges, each with the facts of its forward arc."""

from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, Records
from wend.engine.network.facts import FIRST_ROAD_KIND, Lighting, WayKind
from wend.engine.network.graph import ARC_DTYPE, MAX_EDGE_LENGTH_M, SHAPE_DTYPE
from wend.engine.network.raster import compute_raster_cells
from wend.regions.roadside import Roadside
from wend.regions.surroundings import Surroundings
from wend.regions.tile import NO_VERTEX, Tile

# Long edges are cut into pieces of about this length, so that a route can turn around,
# or be steered away, part of the way along them.
PIECE_LENGTH_M = 70.0
FULL_FRACTION = 255
HALF_TURN = 128
TRAFFIC_FREE_KINDS = (
    WayKind.FOOTWAY, WayKind.PATH, WayKind.PEDESTRIAN_STREET, WayKind.TRACK, WayKind.BRIDLEWAY,
    WayKind.SHARED_CYCLEWAY,
)  # fmt: skip
UNLIT_IN_GREEN_KINDS = (
    WayKind.FOOTWAY, WayKind.PATH, WayKind.STEPS, WayKind.TRACK, WayKind.BRIDLEWAY,
    WayKind.SHARED_CYCLEWAY, WayKind.CYCLEWAY,
)  # fmt: skip
MIN_UNLIT_GREEN_FRACTION = 0.3
MIN_PROMENADE_WATER_FRACTION = 0.5
MAX_PROMENADE_TRAFFIC_FRACTION = 0.5


@dataclass(frozen=True, slots=True)
class SegmentFacts:
    """Arrays per point of a tile; `profiles` has the fields of WayProfile."""

    profiles: Records
    schedules: Integers
    roadside: Roadside
    surroundings: Surroundings


def find_nodes(tile: Tile, facts: SegmentFacts) -> Booleans:
    """Flag the ends of chains, access points, changes of facts and the cuts of long edges."""
    is_node: Booleans = tile.vertices != NO_VERTEX
    is_node[facts.surroundings.candidates["vertex"]] = True
    for values in (facts.profiles, facts.schedules):
        is_node[1:] |= values[1:] != values[:-1]

    edge_indices = np.cumsum(is_node) - 1
    edge_lengths_m = np.bincount(edge_indices, tile.lengths_m)[edge_indices]
    offsets_m = np.cumsum(tile.lengths_m) - tile.lengths_m
    pieces = (offsets_m - offsets_m[is_node][edge_indices]) // PIECE_LENGTH_M
    is_node |= (edge_lengths_m > MAX_EDGE_LENGTH_M) & (np.diff(pieces, prepend=0) != 0)
    return is_node


def build_edges(tile: Tile, facts: SegmentFacts, is_node: Booleans) -> tuple[Records, Records]:
    """Return forward arcs and their shapes, without the fields that need the whole network."""
    nodes = np.flatnonzero(is_node)
    is_first = tile.has_segment[nodes]
    firsts, lasts = nodes[is_first], nodes[1:][is_first[:-1]]
    lengths_m = np.add.reduceat(tile.lengths_m, firsts)
    offsets_m = np.cumsum(tile.lengths_m)
    middles = offsets_m.searchsorted(offsets_m[lasts - 1] - lengths_m / 2).clip(firsts, lasts - 1)

    def average_segments(fractions: Floats) -> Floats:
        covered_m = np.add.reduceat(tile.lengths_m * fractions, firsts)
        return np.asarray(covered_m / np.maximum(lengths_m, 1e-6))

    profiles, roadside, surroundings = facts.profiles[firsts], facts.roadside, facts.surroundings
    green = average_segments(tile.average_ends(surroundings.is_green))
    waterside = average_segments(tile.average_ends(surroundings.is_waterside))
    open_water = average_segments(tile.average_ends(surroundings.is_by_open_water))
    traffic = average_segments(roadside.traffic)

    arcs = copy_shared_fields(profiles, ARC_DTYPE)
    arcs["length_m"], arcs["schedule"] = lengths_m, facts.schedules[firsts]
    arcs["is_open"], arcs["is_twin_open"] = profiles["allows_forward"], profiles["allows_backward"]
    cells = compute_raster_cells(tile.get_segment_positions(0.5)[middles])
    arcs["raster_column"], arcs["raster_row"] = cells.T & 0xFFFF
    arcs["start_bearing"] = _compute_bearings(tile.positions, firsts)
    arcs["end_bearing"] = _compute_bearings(tile.positions, lasts - 1)
    for field, fractions in (("green", green), ("waterside", waterside), ("traffic", traffic)):
        arcs[field] = np.round(FULL_FRACTION * fractions)
    arcs["busy_contacts"] = np.add.reduceat(roadside.busy_contacts, firsts)
    arcs["is_promenade"] = (
        np.isin(arcs["kind"], TRAFFIC_FREE_KINDS)
        & (open_water >= MIN_PROMENADE_WATER_FRACTION)
        & (traffic <= MAX_PROMENADE_TRAFFIC_FRACTION)
    )
    is_park_path = np.isin(arcs["kind"], UNLIT_IN_GREEN_KINDS) & (green >= MIN_UNLIT_GREEN_FRACTION)
    arcs["lighting"][is_park_path & (arcs["lighting"] == Lighting.UNKNOWN)] = Lighting.UNLIT

    shapes = copy_shared_fields(profiles, SHAPE_DTYPE)
    shapes["first_point"], shapes["last_point"] = firsts, lasts
    shapes["name"] = roadside.names[middles]
    shapes["crossed_name"] = np.maximum.reduceat(roadside.crossed_names, firsts)
    shapes["is_road"] = arcs["kind"] >= FIRST_ROAD_KIND
    return arcs, shapes


def reverse_edges(arcs: Records, shapes: Records) -> tuple[Records, Records]:
    """Return the backward arcs and shapes of the edges that `build_edges` returned."""
    reversed_arcs, reversed_shapes = arcs.copy(), shapes.copy()
    reversed_arcs["start_bearing"] = arcs["end_bearing"] ^ HALF_TURN
    reversed_arcs["end_bearing"] = arcs["start_bearing"] ^ HALF_TURN
    for first, second in (("is_open", "is_twin_open"), ("ascent_dm", "descent_dm")):
        reversed_arcs[first], reversed_arcs[second] = arcs[second], arcs[first]
    reversed_shapes["first_point"] = shapes["last_point"]
    reversed_shapes["last_point"] = shapes["first_point"]
    return reversed_arcs, reversed_shapes


def copy_shared_fields(source: Records, dtype: np.dtype[np.void]) -> Records:
    """Return records of `dtype` with the fields that `source` also has, and 0 in the rest."""
    records = np.zeros(len(source), dtype)
    for field in set(dtype.names or ()).intersection(source.dtype.names or ()):
        records[field] = source[field]
    return records


def _compute_bearings(positions: Floats, segments: Integers) -> Integers:
    x, y = (positions[segments + 1] - positions[segments]).T
    return np.asarray(np.round(np.arctan2(x, y) * HALF_TURN / np.pi), np.int64) & 255
