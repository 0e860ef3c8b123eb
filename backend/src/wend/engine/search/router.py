"""The searches of one request, sharing its cost model and raster."""

from collections.abc import Hashable, Sequence
from dataclasses import dataclass, field
from functools import cached_property
from typing import NamedTuple

import numpy as np

from wend.engine import weights
from wend.engine.arrays import Floats, Integers, Records
from wend.engine.network.graph import Graph
from wend.engine.network.raster import USED_LAYER, Raster, create_raster, paint_raster
from wend.engine.network.snapping import Snap
from wend.engine.search.costs import estimate_typical_cost
from wend.engine.search.models import NO_INDEX, CostModel, SearchScope
from wend.engine.search.shortest_path import ORIGIN_DTYPE, price_origins
from wend.engine.search.tree import SearchTree, TreePair

# The marks that a raster's byte can hold. A request runs fewer searches than this.
MARK_COUNT = 255


class Terminal(NamedTuple):
    """An end of a search: a node, or the point `snap` on an edge.

    Attributes:
        origins: ORIGIN_DTYPE records of the arcs that lead away from `snap`. At a node, the
            one arc that adjoins the path there, which is not part of it.
    """

    origins: Records
    snap: Snap | None = None

    def trace_path(self, tree: SearchTree, node: int) -> Integers:
        """Return the arcs from this terminal to `node` in `tree`, which was grown from it."""
        arcs = tree.trace_path(node)
        return arcs if self.snap else arcs[1:]


@dataclass(frozen=True, eq=False)
class Router:
    """A tree that a method returns is valid until the next search in the same direction.

    Attributes:
        centre: The position from which swept areas are measured.
    """

    graph: Graph
    trees: TreePair
    model: CostModel
    centre: Floats
    raster: Raster = field(default_factory=lambda: create_raster(0.0))
    _origins_cache: dict[Hashable, Records] = field(default_factory=dict, init=False)

    @cached_property
    def typical_cost(self) -> float:
        return estimate_typical_cost(self.model)

    @property
    def component_lengths_m(self) -> Floats:
        """Per node, in the network that the model may use. Equal values mean one component."""
        if self.model.is_step_free:
            return self.graph.step_free_component_lengths_m
        return self.graph.component_lengths_m

    @property
    def dead_end_depths_m(self) -> Floats:
        """Per node, in the network that the model may use."""
        if self.model.is_step_free:
            return self.graph.step_free_dead_end_depths_m
        return self.graph.dead_end_depths_m

    def create_edge_terminal(
        self, snap: Snap, *, is_backward: bool = False, retraced_arc: int = NO_INDEX
    ) -> Terminal:
        """Return the ways out of `snap`, of which `retraced_arc` repeats the rest of the route.

        In closed grounds, only the way to their exit counts.
        """
        key = (snap.arcs, snap.remaining_m, is_backward, retraced_arc)
        if key not in self._origins_cache:
            self._origins_cache[key] = self._create_edge_origins(snap, is_backward, retraced_arc)
        return Terminal(self._origins_cache[key], snap)

    @staticmethod
    def create_node_terminal(arc: int) -> Terminal:
        """Return the terminal at the head of `arc`."""
        return Terminal(np.array([(arc, 0.0, 0.0)], ORIGIN_DTYPE))

    def grow_tree(
        self, origin: Terminal, scope: SearchScope, avoided: Sequence[Floats] = ()
    ) -> SearchTree:
        """Search from `origin`, charging the retrace surcharge near the samples in `avoided`."""
        tree = self.trees[0]
        mark = self._paint_avoided(avoided)
        tree.grow_from(origin.origins, self.centre, self.raster, self.model, scope, used_mark=mark)
        return tree

    def grow_tree_pair(
        self,
        origin: Terminal,
        scope: SearchScope,
        destination: Terminal,
        backward_scope: SearchScope,
        avoided: Sequence[Floats],
    ) -> TreePair:
        """Search from `origin`, then backward from `destination` among the nodes found."""
        forward, backward = self.trees
        mark = self._paint_avoided(avoided)
        forward.grow_from(origin.origins, self.centre, self.raster, self.model, scope, None, mark)
        backward_scope = backward_scope._replace(opposite_generation=forward.generation)
        backward.grow_from(
            destination.origins, self.centre, self.raster, self.model, backward_scope, forward, mark
        )
        return forward, backward

    def find_leg(
        self,
        origin: Terminal,
        destination: Terminal,
        max_length_m: float,
        avoided: Sequence[Floats] = (),
        heuristic_factor: float = weights.HEURISTIC_FACTOR,
    ) -> Integers | None:
        """Return the arcs of the cheapest path, if any. `destination` is a backward terminal."""
        if (arc := self._find_shared_arc(origin, destination)) is not None:
            return np.array([arc], np.int32)
        graph, arrivals = self.graph, destination.origins
        nodes = graph.arcs["head"][arrivals["arc"]].tolist()
        target = graph.nodes[nodes[0]]
        scope = SearchScope(
            focus_x=float(target["x"]),
            focus_y=float(target["y"]),
            max_length_m=float(max_length_m),
            detour_factor=1.0,
            heuristic_weight=self.typical_cost * heuristic_factor,
            target=nodes[0],
            other_target=nodes[-1],
            skips_dead_ends=not any(self.dead_end_depths_m.item(node) for node in nodes),
        )
        tree = self.grow_tree(origin, scope, avoided)
        costs_by_row = {
            row: tree.labels["cost"].item(node) + arrivals["cost"].item(row)
            for row, node in enumerate(nodes)
            if tree.has_node(node)
        }
        if not costs_by_row:
            return None
        row = min(costs_by_row, key=costs_by_row.__getitem__)
        arcs = origin.trace_path(tree, nodes[row])
        if destination.snap is None:
            return arcs
        return np.concatenate((arcs, graph.reverse_arcs(arrivals["arc"][row : row + 1])))

    def _create_edge_origins(self, snap: Snap, is_backward: bool, retraced_arc: int) -> Records:
        is_open = self.graph.arcs["is_twin_open" if is_backward else "is_open"]
        exit_arcs = set(self.model.exit_arcs.tolist()).intersection(snap.arcs)
        rows = [
            (arc, length_m, 0.0)
            for arc, length_m in zip(snap.arcs, snap.remaining_m, strict=True)
            if (arc in exit_arcs if exit_arcs else is_open[arc] or length_m == 0)
        ]
        origins = np.array(rows, ORIGIN_DTYPE)
        price_origins(self.graph.arcs, origins, is_backward, retraced_arc, self.model)
        return origins

    @staticmethod
    def _find_shared_arc(origin: Terminal, destination: Terminal) -> int | None:
        """Return the arc that leads from one to the other, if both lie on its edge."""
        start, end = origin.snap, destination.snap
        if start is not None and end is not None and start.arcs == end.arcs:
            for arc in origin.origins["arc"].tolist():
                if start.get_remaining_m(arc) >= end.get_remaining_m(arc):
                    return int(arc)
        return None

    def _paint_avoided(self, avoided: Sequence[Floats]) -> int:
        """Paint `avoided` with a mark that no earlier search of the request used, and return it."""
        mark = self.trees[0].generation % MARK_COUNT + 1
        for samples in avoided:
            paint_raster(self.raster, USED_LAYER, samples, weights.USED_MARGIN_M, mark)
        return mark
