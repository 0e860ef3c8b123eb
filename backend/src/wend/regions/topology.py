"""Connected components, bridges and dead ends of an undirected network."""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components, depth_first_order, dijkstra

from wend.engine.arrays import Booleans, Floats, Integers

MAX_DEPTH_M = 10_000.0
# A smaller cycle at the end of a dead end, such as a turning circle, is part of the dead end.
MIN_CYCLE_LENGTH_M = 400.0
# Only this many edges at the tip of a longer dead end are flagged.
MAX_DEAD_END_EDGES = 8


@dataclass(frozen=True, slots=True)
class Network:
    """Arrays per edge. `tails` and `heads` are below `node_count`."""

    tails: Integers
    heads: Integers
    lengths_m: Floats
    node_count: int

    def select_edges(self, is_selected: Booleans) -> "Network":
        tails, heads = self.tails[is_selected], self.heads[is_selected]
        return Network(tails, heads, self.lengths_m[is_selected], self.node_count)


@dataclass(frozen=True, slots=True)
class Topology:
    """See Graph and ARC_DTYPE. `enters_dead_end` has a forward and a backward row."""

    component_lengths_m: Floats
    dead_end_depths_m: Floats
    is_bridge: Booleans
    enters_dead_end: Booleans


def analyse_topology(network: Network, is_usable: Booleans, is_restricted: Booleans) -> Topology:
    """Analyse the usable edges. A restricted one connects its ends but completes no cycle."""
    is_bridge, is_on_cycle = find_cycles(network, is_usable & ~is_restricted)
    usable = network.select_edges(is_usable)
    enters_dead_end = np.ones((2, len(is_usable)), np.bool_)
    enters_dead_end[:, is_usable] = _find_dead_end_arcs(usable)
    return Topology(
        compute_component_lengths_m(usable),
        _compute_depths_m(usable, is_on_cycle),
        is_bridge,
        enters_dead_end,
    )


def find_cycles(network: Network, is_included: Booleans) -> tuple[Booleans, Booleans]:
    """Flag the edges on no cycle of included edges, and the nodes on a long enough one."""
    is_bridge = np.ones(len(is_included), np.bool_)
    is_bridge[is_included] = find_bridges(network.select_edges(is_included))
    cycle_lengths_m = compute_component_lengths_m(network.select_edges(~is_bridge))
    return is_bridge, cycle_lengths_m >= MIN_CYCLE_LENGTH_M


def compute_component_lengths_m(network: Network) -> Floats:
    """Return, per node, the length of its component."""
    matrix = _build_matrix(network.tails, network.heads, network.node_count)
    count, components = connected_components(matrix, directed=False)
    lengths_m = np.bincount(components[network.tails], network.lengths_m, count)
    return lengths_m.astype(np.float32)[components]


def find_bridges(network: Network) -> Booleans:
    """Flag the edges that lie on no cycle.

    With the edges of a depth-first tree pointing down and all others pointing up, the
    bridges are exactly the edges between strongly connected components (Robbins' theorem).
    """
    tails, heads, node_count = network.tails, network.heads, network.node_count
    ranks = _rank_depth_first(network)
    is_descending = ranks[tails] < ranks[heads]
    uppers, lowers = np.where(is_descending, tails, heads), np.where(is_descending, heads, tails)
    # A node's tree edge is the one from its latest-visited ancestor.
    upper_ranks = np.where(tails == heads, -2, ranks[uppers])
    parent_ranks = np.full(node_count, -1, np.int32)
    np.maximum.at(parent_ranks, lowers, upper_ranks)
    parent_edges = np.flatnonzero(upper_ranks == parent_ranks[lowers])
    is_tree_edge = np.zeros(len(tails), np.bool_)
    is_tree_edge[parent_edges[np.unique(lowers[parent_edges], return_index=True)[1]]] = True

    oriented = _build_matrix(
        np.where(is_tree_edge, uppers, lowers), np.where(is_tree_edge, lowers, uppers), node_count
    )
    _, blocks = connected_components(oriented, connection="strong")
    return np.asarray(blocks[tails] != blocks[heads])


def _rank_depth_first(network: Network) -> Integers:
    tails, heads, node_count = network.tails, network.heads, network.node_count
    _, components = connected_components(_build_matrix(tails, heads, node_count), directed=False)
    # Chaining the components lets one traversal cover them all, and creates no cycle.
    roots = np.unique(components, return_index=True)[1].astype(np.int32)
    chained = _build_matrix(
        np.concatenate((tails, roots[:-1])), np.concatenate((heads, roots[1:])), node_count
    )
    order, _ = depth_first_order(chained, 0, directed=False)
    ranks = np.empty(node_count, np.int32)
    ranks[order] = np.arange(node_count, dtype=np.int32)
    return ranks


def _compute_depths_m(network: Network, is_on_cycle: Booleans) -> Floats:
    """Return, per node, the distance to the nearest node on a cycle, up to MAX_DEPTH_M."""
    spurs = network.select_edges(~(is_on_cycle[network.tails] & is_on_cycle[network.heads]))
    ends = np.concatenate((spurs.tails, spurs.heads))
    matrix = csr_array((spurs.lengths_m, (spurs.tails, spurs.heads)), (network.node_count,) * 2)
    origins = np.unique(ends[is_on_cycle[ends]])
    depths_m = dijkstra(matrix, directed=False, indices=origins, min_only=True)
    return np.where(is_on_cycle, 0, np.minimum(depths_m, MAX_DEPTH_M)).astype(np.float32)


def _find_dead_end_arcs(network: Network) -> Booleans:
    """Prune leaves, and flag the forward and the backward arcs that lead towards them."""
    tails = np.stack((network.tails, network.heads))
    heads = tails[::-1]
    degrees = np.bincount(tails.ravel(), minlength=network.node_count).astype(np.int32)
    is_flagged = np.zeros(tails.shape, np.bool_)
    for _ in range(MAX_DEAD_END_EDGES):
        is_pruned = is_flagged.any(axis=0)
        is_leaf_arc = ~is_pruned & (degrees[heads] == 1) & (degrees[tails] > 1)
        is_flagged |= is_leaf_arc
        np.subtract.at(degrees, tails[is_leaf_arc], 1)
    return is_flagged


def _build_matrix(tails: Integers, heads: Integers, node_count: int) -> "csr_array[np.float64]":
    return csr_array((np.ones(len(tails)), (tails, heads)), shape=(node_count, node_count))
