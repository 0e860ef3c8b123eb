"""Reusable search memory, so that a request costs what it explores, not the region's size."""

from collections.abc import Iterator
from contextlib import contextmanager
from queue import Empty, SimpleQueue

import numpy as np

from wend.engine.arrays import Floats, Integers, Records
from wend.engine.network.graph import Graph
from wend.engine.network.raster import Raster
from wend.engine.search.models import CostModel, SearchScope
from wend.engine.search.shortest_path import HEAP_PADDING, LABEL_DTYPE, grow_tree, trace_path

MAX_ORIGIN_COUNT = 2


class SearchTree:
    """The cheapest paths that the latest call of `grow_from` found."""

    def __init__(self, graph: Graph) -> None:
        self._graph = graph
        self._node_buffer = np.empty(len(graph.nodes), np.int32)
        self._heap = np.empty(len(graph.arcs) + MAX_ORIGIN_COUNT + HEAP_PADDING, np.int64)
        self.labels = np.zeros(len(graph.nodes), LABEL_DTYPE)
        self.generation = 0
        self.nodes: Integers = self._node_buffer[:0]

    def grow_from(
        self,
        origins: Records,
        start: Floats,
        raster: Raster,
        model: CostModel,
        scope: SearchScope,
        opposite: "SearchTree | None" = None,
        used_mark: int = 1,
    ) -> None:
        self.generation += 1
        node_count = grow_tree(
            self._graph.nodes, self._graph.arcs, raster, self.labels, (opposite or self).labels,
            self.generation, self._node_buffer, self._heap, origins, start, model, scope,
            used_mark,
        )  # fmt: skip
        self.nodes = self._node_buffer[:node_count]

    @property
    def settled_state(self) -> int:
        """The `state` of the labels of `nodes`."""
        return 2 * self.generation + 1

    def has_node(self, node: int) -> bool:
        return bool(self.labels["state"].item(node) == self.settled_state)

    def trace_path(self, node: int) -> Integers:
        return trace_path(self.labels, node)


TreePair = tuple[SearchTree, SearchTree]


class TreePool:
    """Lends each concurrent request its own pair of trees."""

    def __init__(self, graph: Graph) -> None:
        self._graph = graph
        self._idle_pairs: SimpleQueue[TreePair] = SimpleQueue()

    @contextmanager
    def acquire_trees(self) -> Iterator[TreePair]:
        try:
            pair = self._idle_pairs.get_nowait()
        except Empty:
            pair = (SearchTree(self._graph), SearchTree(self._graph))
        try:
            yield pair
        finally:
            self._idle_pairs.put(pair)
