"""Merges runs of segments into edges, and lays them out as the arrays of a Graph."""

from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, Records
from wend.engine.network.graph import (
    ARC_DTYPE,
    MAX_EDGE_LENGTH_M,
    NODE_DTYPE,
    SHAPE_DTYPE,
    compute_grid_keys,
)
from wend.engine.network.raster import compute_raster_cells
from wend.regions.segments import Segments

# Long edges are cut into pieces of about this length, so that a route can turn around,
# or be steered away, part of the way along them.
PIECE_LENGTH_M = 70.0
# Only this many edges at the tip of a longer dead end are flagged.
MAX_DEAD_END_EDGES = 8


@dataclass(frozen=True, slots=True)
class SegmentAttributes:
    """Arrays per segment; `profiles` has the fields of WayProfile."""

    profiles: Records
    names: Integers
    is_bridge: Booleans
    green: Floats
    waterside: Floats


@dataclass(frozen=True, slots=True)
class Edges:
    nodes: Records
    arcs: Records
    shapes: Records
    node_vertices: Integers
    vertex_nodes: Integers
    point_vertices: Integers


def build_edges(
    segments: Segments, positions: Floats, attributes: SegmentAttributes, access_vertices: Integers
) -> Edges:
    is_node = _find_nodes(segments, access_vertices)
    node_vertices = np.flatnonzero(is_node)
    node_vertices = node_vertices[
        np.argsort(compute_grid_keys(positions[node_vertices]), kind="stable")
    ]
    vertex_nodes = np.full(len(positions), -1, np.int32)
    vertex_nodes[node_vertices] = np.arange(len(node_vertices))

    firsts = np.flatnonzero(is_node[segments.tails])
    lasts = np.append(firsts[1:], len(segments.tails)) - 1
    arcs = _build_arcs(segments, positions, attributes, firsts, lasts)
    arcs["head"] = vertex_nodes[np.concatenate((segments.heads[lasts], segments.tails[firsts]))]

    # An edge's points are its first tail followed by the heads of its segments.
    point_vertices = np.insert(segments.heads, firsts, segments.tails[firsts])
    first_points, last_points = firsts + np.arange(len(firsts)), lasts + np.arange(len(firsts)) + 1
    shapes = np.zeros(len(arcs), SHAPE_DTYPE)
    shapes["first_point"] = np.concatenate((first_points, last_points))
    shapes["last_point"] = np.concatenate((last_points, first_points))
    shapes["name"] = np.tile(attributes.names[(firsts + lasts) // 2], 2)
    shapes["is_road"] = np.tile(attributes.profiles["is_road"][firsts], 2)

    tails = np.roll(arcs["head"], len(firsts))
    arcs["enters_dead_end"] = _find_dead_end_arcs(tails, arcs["head"])
    order = np.argsort(tails, kind="stable")
    arcs["twin"] = np.roll(np.argsort(order), len(firsts))
    nodes = np.zeros(len(node_vertices), NODE_DTYPE)
    nodes["x"], nodes["y"] = positions[node_vertices].T
    degrees = np.bincount(tails)
    nodes["end_arc"] = degrees.cumsum()
    nodes["first_arc"] = nodes["end_arc"] - degrees
    return Edges(nodes, arcs[order], shapes[order], node_vertices, vertex_nodes, point_vertices)


def _find_dead_end_arcs(tails: Integers, heads: Integers) -> Booleans:
    """Peel leaves off the graph, and flag the arcs that lead towards them."""
    degrees = np.bincount(tails)
    is_flagged = np.zeros(len(heads), np.bool_)
    for _ in range(MAX_DEAD_END_EDGES):
        # The twin of a flagged arc has been peeled with it.
        is_peeled = is_flagged | np.roll(is_flagged, len(heads) // 2)
        leaf_arcs = np.flatnonzero(~is_peeled & (degrees[heads] == 1) & (degrees[tails] > 1))
        is_flagged[leaf_arcs] = True
        degrees -= np.bincount(tails[leaf_arcs], minlength=len(degrees))
    return is_flagged


def _find_nodes(segments: Segments, access_vertices: Integers) -> Booleans:
    """Flag junctions, ends of ways, access points and the cuts of long edges."""
    tails, heads = segments.tails, segments.heads
    continues = (heads[:-1] == tails[1:]) & (segments.ways[:-1] == segments.ways[1:])
    is_node: Booleans = np.bincount(np.concatenate((tails, heads))) != 2
    is_node[tails[np.append(True, ~continues)]] = True
    is_node[heads[np.append(~continues, True)]] = True
    is_node[access_vertices] = True

    is_first = is_node[tails]
    edge_indices = np.cumsum(is_first) - 1
    edge_lengths_m = np.bincount(edge_indices, segments.lengths_m)[edge_indices]
    offsets_m = np.cumsum(segments.lengths_m) - segments.lengths_m
    pieces = (offsets_m - offsets_m[is_first][edge_indices]) // PIECE_LENGTH_M
    is_node[tails[(edge_lengths_m > MAX_EDGE_LENGTH_M) & (np.diff(pieces, prepend=0) != 0)]] = True
    return is_node


def _build_arcs(
    segments: Segments,
    positions: Floats,
    attributes: SegmentAttributes,
    firsts: Integers,
    lasts: Integers,
) -> Records:
    """Return the forward arc of every edge, followed by all the backward arcs."""
    lengths_m = np.add.reduceat(segments.lengths_m, firsts)

    def compute_share(fractions: Floats) -> Floats:
        covered_m = np.add.reduceat(segments.lengths_m * fractions, firsts)
        return np.asarray(np.round(255 * covered_m / np.maximum(lengths_m, 1e-6)))

    def compute_bearings(indices: Integers) -> Integers:
        x, y = (positions[segments.heads[indices]] - positions[segments.tails[indices]]).T
        return np.asarray(np.round(np.arctan2(x, y) * 128 / np.pi), np.int64) & 255

    offsets_m = np.cumsum(segments.lengths_m)
    middles = np.clip(offsets_m.searchsorted(offsets_m[lasts] - lengths_m / 2), firsts, lasts)
    cells = compute_raster_cells(
        (positions[segments.tails[middles]] + positions[segments.heads[middles]]) / 2
    )
    profiles = attributes.profiles[firsts]

    arcs = np.zeros((2, len(firsts)), ARC_DTYPE)
    arcs["length_m"] = lengths_m
    arcs["cost"] = lengths_m * profiles["cost_factor"]
    arcs["raster_column"], arcs["raster_row"] = cells.T & 0xFFFF
    arcs["green"] = compute_share(attributes.green)
    arcs["waterside"] = compute_share(attributes.waterside)
    arcs["is_bridge"] = attributes.is_bridge[firsts]
    start_bearings, end_bearings = compute_bearings(firsts), compute_bearings(lasts)
    arcs["start_bearing"] = (start_bearings, end_bearings ^ 128)
    arcs["end_bearing"] = (end_bearings, start_bearings ^ 128)
    arcs["is_open"] = (profiles["allows_forward"], profiles["allows_backward"])
    arcs["is_twin_open"] = arcs["is_open"][::-1]
    return arcs.reshape(-1)
