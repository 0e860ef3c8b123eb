"""Connected components and bridges of the segment network."""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components, depth_first_order, dijkstra

from wend.engine.arrays import Booleans, Floats, Integers
from wend.regions.segments import Segments

MAX_DEPTH_M = 10_000.0


def compute_component_lengths_m(segments: Segments, is_included: Booleans | None = None) -> Floats:
    """Return, per vertex, the length of its component among the included segments."""
    selection = slice(None) if is_included is None else is_included
    tails = segments.tails[selection]
    matrix = _build_matrix(tails, segments.heads[selection], len(segments.coordinates))
    count, components = connected_components(matrix, directed=False)
    return np.bincount(components[tails], segments.lengths_m[selection], count)[components].astype(
        np.float32
    )


def find_bridges(segments: Segments) -> Booleans:
    """Flag the segments that lie on no cycle.

    With the edges of a depth-first tree pointing down and all others pointing up, the
    bridges are exactly the edges between strongly connected components (Robbins' theorem).
    """
    tails, heads, vertex_count = segments.tails, segments.heads, len(segments.coordinates)
    _, components = connected_components(_build_matrix(tails, heads, vertex_count), directed=False)
    # Chaining the components lets one traversal cover them all, and creates no cycle.
    roots = np.unique(components, return_index=True)[1].astype(np.int32)
    chained = _build_matrix(
        np.concatenate((tails, roots[:-1])), np.concatenate((heads, roots[1:])), vertex_count
    )
    order, _ = depth_first_order(chained, 0, directed=False)
    ranks = np.empty(vertex_count, np.int32)
    ranks[order] = np.arange(vertex_count)

    is_descending = ranks[tails] < ranks[heads]
    uppers, lowers = np.where(is_descending, tails, heads), np.where(is_descending, heads, tails)
    # A vertex's tree edge is the one from its latest-visited ancestor.
    parent_ranks = np.full(vertex_count, -1, np.int32)
    np.maximum.at(parent_ranks, lowers, ranks[uppers])
    parent_segments = np.flatnonzero(ranks[uppers] == parent_ranks[lowers])
    is_tree_edge = np.zeros(len(tails), np.bool_)
    is_tree_edge[parent_segments[np.unique(lowers[parent_segments], return_index=True)[1]]] = True

    oriented = _build_matrix(
        np.where(is_tree_edge, uppers, lowers), np.where(is_tree_edge, lowers, uppers), vertex_count
    )
    _, blocks = connected_components(oriented, connection="strong")
    return np.asarray(blocks[tails] != blocks[heads])


def compute_depths_m(segments: Segments, is_on_cycle: Booleans) -> Floats:
    """Return, per vertex, the distance to the nearest vertex on a cycle, up to MAX_DEPTH_M."""
    is_off_cycle = ~(is_on_cycle[segments.tails] & is_on_cycle[segments.heads])
    ends = (segments.tails[is_off_cycle], segments.heads[is_off_cycle])
    matrix = csr_array((segments.lengths_m[is_off_cycle], ends), shape=(len(is_on_cycle),) * 2)
    depths_m = dijkstra(matrix, directed=False, indices=np.flatnonzero(is_on_cycle), min_only=True)
    return np.minimum(depths_m, MAX_DEPTH_M).astype(np.float32)


def _build_matrix(tails: Integers, heads: Integers, vertex_count: int) -> "csr_array[np.float64]":
    return csr_array((np.ones(len(tails)), (tails, heads)), shape=(vertex_count, vertex_count))
