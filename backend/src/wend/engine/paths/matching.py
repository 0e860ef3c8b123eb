"""Map matching: the walk along the network that best explains a trace.

The trace becomes evenly spaced observations. Each may lie on a nearby edge, at a cost that
grows with its distance from it, or off the network, at a fixed cost. Every metre walked costs
too. One shortest-path search through the layers of observations finds the cheapest sequence.
"""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
import shapely
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from wend.engine.arrays import Floats, Integers, compile_kernel
from wend.engine.description.traversal import OFF_NETWORK, Traversal
from wend.engine.models import GeometryLike
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import MAX_EDGE_LENGTH_M, Graph
from wend.engine.paths.matched_line import Visit, build_matched_traversal
from wend.engine.paths.proximity import (
    LineIndex,
    densify_line,
    list_arcs_from,
    list_edge_points,
    list_nodes_near,
    to_edges,
)

MIN_OBSERVATION_SPACING_M = 10.0
# A longer trace gets wider spacing, which bounds the size of the search.
MAX_OBSERVATION_COUNT = 8_000
MAX_CANDIDATE_GAP_M = 28.0
MAX_CANDIDATES_PER_OBSERVATION = 20
# Costs are in units of an observation that lies FIX_ERROR_M from its edge.
FIX_ERROR_M = 5.0
COST_PER_METRE = 0.25
OFF_NETWORK_COST = (18.0 / FIX_ERROR_M) ** 2
# Of leaving or joining the network.
SWITCH_COST = 25.0
# A sparse matrix cannot tell a link of cost 0 from no link.
MIN_LINK_COST = 1e-6

Links = tuple[Integers, Integers, Floats]
"""The tails, heads and costs of links in the search graph."""


class _Candidates(NamedTuple):
    """Pairs of an observation and an edge near it, sorted by both."""

    steps: Integers
    edges: Integers
    offsets_m: Floats
    gaps_m: Floats


def match_trace(graph: Graph, geometry: GeometryLike) -> Traversal:
    """Return the walk along the network; where the trace leaves it, along the trace."""
    coordinates = np.array(geometry, np.float64)
    length_m = compute_offsets_m(coordinates)[-1]
    spacing_m = max(MIN_OBSERVATION_SPACING_M, length_m / MAX_OBSERVATION_COUNT)
    points = densify_line(coordinates, spacing_m / 2)
    observations = _average_points(points, graph.projection.project_points(points), spacing_m)
    lattice = _Lattice(graph, _find_candidates(graph, observations), observations)
    return build_matched_traversal(graph, list(lattice.find_visits()), observations)


def _find_candidates(graph: Graph, observations: Floats) -> _Candidates:
    line = LineIndex(graph, observations, MAX_CANDIDATE_GAP_M)
    nodes = list_nodes_near(graph, line, MAX_CANDIDATE_GAP_M + MAX_EDGE_LENGTH_M / 2)
    edges = np.unique(to_edges(graph, list_arcs_from(graph, nodes)))
    points, counts = list_edge_points(graph, edges)
    indices = np.repeat(np.arange(len(edges)), counts)
    ways = np.asarray(shapely.linestrings(graph.point_positions[points], indices=indices))
    fixes = np.asarray(shapely.points(graph.projection.project_points(observations)))
    steps, rows = shapely.STRtree(ways).query(fixes, "dwithin", MAX_CANDIDATE_GAP_M)
    gaps_m = shapely.distance(fixes[steps], ways[rows])

    by_gap = np.lexsort((gaps_m, steps))
    ranks = np.arange(len(steps)) - steps[by_gap].searchsorted(steps[by_gap])
    kept = by_gap[ranks < MAX_CANDIDATES_PER_OBSERVATION]
    kept = kept[np.lexsort((rows[kept], steps[kept]))]
    steps, rows = steps[kept], rows[kept]
    fractions = np.nan_to_num(shapely.line_locate_point(ways[rows], fixes[steps], normalized=True))
    offsets_m = fractions * graph.arcs["length_m"][edges[rows]]
    return _Candidates(steps, edges[rows], offsets_m, gaps_m[kept])


class _Lattice:
    """The search graph. Its vertices are, in this order and per observation:

    1. the observation on each candidate edge,
    2. passing through that edge on the way to the next observation,
    3. the nodes at the ends of those edges,
    4. the observation off the network.

    The last two vertices are the source and the sink.
    """

    def __init__(self, graph: Graph, candidates: _Candidates, observations: Floats) -> None:
        self._candidates = candidates
        self._step_lengths_m = np.diff(compute_offsets_m(observations))
        self._lengths_m = graph.arcs["length_m"][candidates.edges].astype(np.float64)
        heads = graph.arcs["head"]
        self._end_nodes = heads[[graph.arcs["twin"][candidates.edges], candidates.edges]]
        self._node_keys = np.unique(_combine_keys(candidates.steps, self._end_nodes))
        self._first_node = 2 * len(candidates.steps)
        self._first_off = self._first_node + len(self._node_keys)
        self._source = self._first_off + len(observations)

    def find_visits(self) -> Iterator[Visit]:
        """Yield the points of the cheapest walk in order."""
        vertices = self._find_path()
        for index, vertex in enumerate(vertices):
            if vertex >= self._first_off:
                yield Visit(OFF_NETWORK, vertex - self._first_off)
            elif vertex < len(self._lengths_m):
                yield Visit(self._candidates.edges.item(vertex), self._candidates.offsets_m[vertex])
            elif vertex >= self._first_node:
                node = self._node_keys.item(vertex - self._first_node) & 0xFFFF_FFFF
                for neighbour in (vertices[index - 1], vertices[index + 1]):
                    row = neighbour % len(self._lengths_m)
                    offset_m = self._lengths_m[row] * (self._end_nodes[1, row] == node)
                    yield Visit(self._candidates.edges.item(row), offset_m)

    def _find_path(self) -> list[int]:
        links = [*self._list_network_links(), *self._list_off_network_links()]
        tails, heads, costs = map(np.concatenate, zip(*links, strict=True))
        size = self._source + 2
        matrix = csr_array((costs + MIN_LINK_COST, (tails, heads)), (size, size))
        _, (predecessors,) = dijkstra(matrix, indices=[self._source], return_predecessors=True)
        vertices = [predecessors.item(self._source + 1)]
        while vertices[-1] != self._source:
            vertices.append(predecessors.item(vertices[-1]))
        return vertices[-2::-1]

    def _list_network_links(self) -> Iterator[Links]:
        steps, edges, offsets_m, gaps_m = self._candidates
        observed = np.arange(len(steps))
        passed = observed + len(steps)
        gap_costs = (gaps_m / FIX_ERROR_M) ** 2
        distances_m = (offsets_m, self._lengths_m - offsets_m)
        for nodes, distance_m in zip(self._end_nodes, distances_m, strict=True):
            own = self._first_node + self._node_keys.searchsorted(_combine_keys(steps, nodes))
            yield observed, own, COST_PER_METRE * distance_m
            yield own, passed, COST_PER_METRE * self._lengths_m / 2
            yield passed, own, COST_PER_METRE * self._lengths_m / 2
            rows, earlier = _match_keys(_combine_keys(steps - 1, nodes), self._node_keys)
            yield self._first_node + earlier, rows, (COST_PER_METRE * distance_m + gap_costs)[rows]
        rows, earlier = _match_keys(_combine_keys(steps - 1, edges), _combine_keys(steps, edges))
        moved_m = abs(offsets_m[rows] - offsets_m[earlier])
        yield earlier, rows, COST_PER_METRE * moved_m + gap_costs[rows]

    def _list_off_network_links(self) -> Iterator[Links]:
        """Include the links of the source and the sink."""
        steps = self._candidates.steps
        observed, off = np.arange(len(steps)), np.arange(self._first_off, self._source)
        gap_costs = (self._candidates.gaps_m / FIX_ERROR_M) ** 2
        is_first, is_last = steps == 0, steps == len(off) - 1
        source, sink = self._source, self._source + 1
        yield off[:-1], off[1:], OFF_NETWORK_COST + COST_PER_METRE * self._step_lengths_m
        yield (
            np.where(is_first, source, off[steps - 1]),
            observed,
            gap_costs + SWITCH_COST * ~is_first,
        )
        leaving_costs = (SWITCH_COST + OFF_NETWORK_COST) * ~is_last
        yield observed, np.where(is_last, sink, off[steps] + 1), leaving_costs
        yield np.array([source, off[-1]]), np.array([off[0], sink]), np.array([OFF_NETWORK_COST, 0])


def _combine_keys(steps: Integers, indices: Integers) -> Integers:
    return (steps.astype(np.int64) << 32) + indices


def _match_keys(keys: Integers, sorted_keys: Integers) -> tuple[Integers, Integers]:
    """Return the indices of the `keys` that are in `sorted_keys`, and their indices there."""
    rows = np.isin(keys, sorted_keys).nonzero()[0]
    return rows, sorted_keys.searchsorted(keys[rows])


@compile_kernel
def _average_points(coordinates: Floats, positions: Floats, spacing_m: float) -> Floats:
    """Return the two ends and, between them, the mean of each group about `spacing_m` long."""
    means = np.empty((len(coordinates), 2))
    means[0] = coordinates[0]
    count, first = 1, 1
    x = y = lat = lon = 0.0
    for index in range(1, len(coordinates) - 1):
        x, y = x + positions[index, 0], y + positions[index, 1]
        lat, lon = lat + coordinates[index, 0], lon + coordinates[index, 1]
        size = index + 1 - first
        east_m, north_m = positions[index + 1, 0] - x / size, positions[index + 1, 1] - y / size
        if east_m**2 + north_m**2 >= (0.6 * spacing_m) ** 2:
            means[count, 0], means[count, 1] = lat / size, lon / size
            count, first = count + 1, index + 1
            x = y = lat = lon = 0.0
    means[count] = coordinates[-1]
    return means[: count + 1]
