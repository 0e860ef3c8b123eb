"""Connected components, bridges and dead ends of an undirected network."""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from wend.engine.arrays import Booleans, Floats, Integers, compile_kernel

NO_INDEX = -1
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

    def count_degrees(self, is_included: Booleans) -> Integers:
        """Return, per node, the number of ends of included edges."""
        degrees = np.zeros(self.node_count, np.int32)
        for nodes in (self.tails, self.heads):
            np.add.at(degrees, nodes[is_included], 1)
        return degrees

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
    is_spur = is_usable & ~(is_on_cycle[network.tails] & is_on_cycle[network.heads])
    return Topology(
        compute_component_lengths_m(network, is_usable),
        _compute_depths_m(network.select_edges(is_spur), is_on_cycle),
        is_bridge,
        _find_dead_end_arcs(network, is_usable),
    )


def find_cycles(network: Network, is_included: Booleans) -> tuple[Booleans, Booleans]:
    """Flag the edges on no cycle of included edges, and the nodes on a long enough one."""
    is_bridge = find_bridges(network, is_included)
    return is_bridge, compute_component_lengths_m(network, ~is_bridge) >= MIN_CYCLE_LENGTH_M


def compute_component_lengths_m(network: Network, is_included: Booleans) -> Floats:
    """Return, per node, the length of its component of included edges."""
    return _sum_components(
        network.tails, network.heads, network.lengths_m, is_included, network.node_count
    )


def find_bridges(network: Network, is_included: Booleans) -> Booleans:
    """Flag the edges that lie on no cycle of included edges."""
    return _flag_bridges(network.tails, network.heads, is_included, network.node_count)


# SciPy's graph routines copy the network several times, which would set an import's peak memory.


@compile_kernel
def _sum_components(
    tails: Integers, heads: Integers, lengths_m: Floats, is_included: Booleans, node_count: int
) -> Floats:
    """Union-find in which a node's parent is never a higher node."""
    parents = np.arange(node_count, dtype=np.int32)
    sums_m = np.zeros(node_count)
    for edge in range(len(tails)):
        if is_included[edge]:
            tail_root, head_root = (
                _find_root(parents, tails[edge]),
                _find_root(parents, heads[edge]),
            )
            root, merged_root = min(tail_root, head_root), max(tail_root, head_root)
            if root != merged_root:
                parents[merged_root] = root
                sums_m[root] += sums_m[merged_root]
            sums_m[root] += lengths_m[edge]
    for node in range(node_count):
        sums_m[node] = sums_m[parents[node]]
    return sums_m.astype(np.float32)


@compile_kernel
def _find_root(parents: Integers, node: int) -> int:
    while parents[node] != node:
        parents[node] = parents[parents[node]]
        node = parents[node]
    return node


@compile_kernel
def _flag_bridges(
    tails: Integers, heads: Integers, is_included: Booleans, node_count: int
) -> Booleans:
    """Tarjan's depth-first search. Arcs 2e and 2e + 1 leave the tail and the head of edge e."""
    pending_arcs = np.full(node_count, NO_INDEX, np.int32)
    next_arcs = np.empty(2 * len(tails), np.int32)
    for arc in range(len(next_arcs)):
        if is_included[arc // 2]:
            node = heads[arc // 2] if arc % 2 else tails[arc // 2]
            next_arcs[arc], pending_arcs[node] = pending_arcs[node], arc

    is_bridge = ~is_included
    ranks = np.full(node_count, NO_INDEX, np.int32)
    lowest_ranks = np.empty(node_count, np.int32)
    parent_edges = np.full(node_count, NO_INDEX, np.int32)
    visited_count = 0
    for root in range(node_count):
        node = root
        while pending_arcs[node] != NO_INDEX or node != root:
            if ranks[node] == NO_INDEX:
                ranks[node] = lowest_ranks[node] = visited_count
                visited_count += 1
            if pending_arcs[node] == NO_INDEX:
                edge = parent_edges[node]
                parent = tails[edge] + heads[edge] - node
                is_bridge[edge] = lowest_ranks[node] > ranks[parent]
                lowest_ranks[parent] = min(lowest_ranks[parent], lowest_ranks[node])
                node = parent
                continue
            edge = pending_arcs[node] // 2
            pending_arcs[node] = next_arcs[pending_arcs[node]]
            neighbour = tails[edge] + heads[edge] - node
            if ranks[neighbour] == NO_INDEX:
                parent_edges[neighbour] = edge
                node = neighbour
            elif edge != parent_edges[node]:
                lowest_ranks[node] = min(lowest_ranks[node], ranks[neighbour])
    return is_bridge


def _compute_depths_m(spurs: Network, is_on_cycle: Booleans) -> Floats:
    """Return, per node, the distance to the nearest node on a cycle, up to MAX_DEPTH_M."""
    ends = np.concatenate((spurs.tails, spurs.heads))
    matrix = csr_array((spurs.lengths_m, (spurs.tails, spurs.heads)), (spurs.node_count,) * 2)
    origins = np.unique(ends[is_on_cycle[ends]])
    depths_m = dijkstra(matrix, directed=False, indices=origins, min_only=True).astype(np.float32)
    depths_m[is_on_cycle] = 0
    return np.minimum(depths_m, MAX_DEPTH_M, out=depths_m)


def _find_dead_end_arcs(network: Network, is_usable: Booleans) -> Booleans:
    """Prune leaves, and flag the arcs that lead towards them, and those that are not usable."""
    ends = (network.tails, network.heads)
    degrees = network.count_degrees(is_usable)
    is_flagged = np.stack((~is_usable, ~is_usable))
    for _ in range(MAX_DEAD_END_EDGES):
        is_kept, is_leaf, is_inner = ~is_flagged.any(axis=0), degrees == 1, degrees > 1
        for row, (tails, heads) in enumerate((ends, ends[::-1])):
            is_leaf_arc = is_kept & is_leaf[heads] & is_inner[tails]
            is_flagged[row] |= is_leaf_arc
            np.subtract.at(degrees, tails[is_leaf_arc], 1)
    return is_flagged
