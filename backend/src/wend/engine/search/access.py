"""Connects a walker's points to the part of the network that the cost model may use."""

import math
from dataclasses import replace

import numpy as np

from wend.engine import weights
from wend.engine.arrays import Booleans, Floats, Integers, expand_ranges
from wend.engine.models import Coordinate
from wend.engine.network.facts import WayKind
from wend.engine.network.snapping import Snap, snap_coordinate
from wend.engine.search.models import SearchScope
from wend.engine.search.router import Router
from wend.engine.search.shortest_path import find_usable_arcs
from wend.engine.search.tree import SearchTree

# The sizes of successive searches for the way out of a dead end or closed grounds.
EXIT_NODE_COUNTS = (64, 8_192)
MAX_EXIT_LENGTH_M = 10_000.0
# Ways behind closed gates count as an enclosure if they have fewer nodes than this.
MAX_ENCLOSURE_NODE_COUNT = 400
STREET_KINDS = {WayKind.LIVING_STREET, WayKind.RESIDENTIAL, WayKind.UNCLASSIFIED} | {
    kind for kind in WayKind if kind >= WayKind.TERTIARY
}


def snap_usable_way(
    router: Router,
    coordinate: Coordinate,
    walk_m: float,
    *,
    nearest: Snap | None = None,
    reachable_from: Snap | None = None,
) -> Snap | None:
    """Return the nearest point of a way that is open, and step-free if the model says so.

    A way in closed grounds yields to a public one nearby; pass the result to `allow_exit`.
    `nearest`, the result of `snap_coordinate` if the caller has it, saves a second lookup.
    """
    graph = router.graph
    model = router.model._replace(allows_restricted=True)
    enclosed_nodes: Integers = np.empty(0, np.int32)

    def compute_penalties_m(arc_indices: Integers) -> Floats:
        arcs = graph.arcs.take(arc_indices)
        component_lengths_m = router.component_lengths_m[arcs["head"]]
        is_usable = find_usable_arcs(graph.arcs, arc_indices, model)
        if len(enclosed_nodes):
            is_usable &= ~np.isin(arcs["head"], enclosed_nodes)
        if reachable_from is not None:
            is_usable &= component_lengths_m == _get_component_length_m(router, reachable_from)
        is_avoided = arcs["is_restricted"] | arcs["is_ford"] | arcs["is_fast_road"]
        is_cut_off = model.is_step_free & (component_lengths_m < walk_m)
        penalties_m = (
            weights.AVOIDED_WAY_PENALTY_M * is_avoided + weights.CUT_OFF_PENALTY_M * is_cut_off
        )
        return np.where(is_usable, penalties_m, math.inf)

    snap = nearest
    if snap is None or compute_penalties_m(np.array(snap.arcs, np.int32)).any():
        snap = snap_coordinate(graph, coordinate, walk_m, compute_penalties_m)
    if snap is None or not _may_be_enclosed(router, snap):
        return snap
    enclosed_nodes = _list_enclosed_nodes(replace(router, model=model), snap)
    if not len(enclosed_nodes):
        return snap
    return snap_coordinate(graph, coordinate, walk_m, compute_penalties_m) or snap


def allow_exit(router: Router, snap: Snap, *, crosses_closures: bool = False) -> Router:
    """Return a router that may use the restricted arcs between `snap` and the public network.

    With `crosses_closures`, it may also leave by ways that their schedule closes.
    """
    graph, model = router.graph, router.model
    edge = np.array(snap.arcs, np.int32)
    is_on_cycle = not router.dead_end_depths_m[graph.arcs["head"][edge]].any()
    if is_on_cycle and find_usable_arcs(graph.arcs, edge, model).all():
        return router

    exit_model = model._replace(
        allows_restricted=True, allows_closed=crosses_closures, comfort_weight=0.0
    )
    for node_count in EXIT_NODE_COUNTS:
        tree = _explore_network(replace(router, model=exit_model), snap, node_count)
        is_public = _find_public_nodes(router, tree)
        is_exit = is_public & (router.dead_end_depths_m[tree.nodes] == 0)
        if is_exit.any() or len(tree.nodes) < node_count:
            break
    # In a network without a cycle, any public way will do.
    exits = tree.nodes[is_exit if is_exit.any() else is_public]
    path = tree.trace_path(int(exits[0])) if len(exits) else edge
    # The first arc leaves the snap; its twin would lead deeper in.
    arcs = np.concatenate((path, graph.reverse_arcs(path[1:])))
    exit_arcs = np.concatenate((model.exit_arcs, arcs[~find_usable_arcs(graph.arcs, arcs, model)]))
    return replace(router, model=model._replace(exit_arcs=exit_arcs))


def _find_public_nodes(router: Router, tree: SearchTree) -> Booleans:
    """Flag the nodes of `tree` that it reaches by an arc that `router` may use."""
    return find_usable_arcs(router.graph.arcs, tree.labels["arc"][tree.nodes], router.model)


def _may_be_enclosed(router: Router, snap: Snap) -> bool:
    """Gates with opening hours enclose paths and service roads, not streets."""
    is_street = router.graph.arcs["kind"].item(snap.arcs[0]) in STREET_KINDS
    return not is_street and bool(router.model.is_schedule_closed.any())


def _list_enclosed_nodes(router: Router, snap: Snap) -> Integers:
    """Return the nodes around `snap` if closed gates cut them off from most of their component."""
    tree = _explore_network(router, snap, MAX_ENCLOSURE_NODE_COUNT)
    if len(tree.nodes) < MAX_ENCLOSURE_NODE_COUNT:
        nodes = router.graph.nodes.take(tree.nodes)
        arcs = expand_ranges(nodes["first_arc"], nodes["end_arc"])
        length_m = router.graph.arcs["length_m"][arcs].sum() / 2
        if length_m < _get_component_length_m(router, snap) / 2:
            return tree.nodes.copy()
    return np.empty(0, np.int32)


def _explore_network(router: Router, snap: Snap, max_node_count: int) -> SearchTree:
    x, y = snap.position.tolist()
    scope = SearchScope(x, y, MAX_EXIT_LENGTH_M, max_node_count=max_node_count)
    return router.grow_tree(router.create_edge_terminal(snap), scope)


def _get_component_length_m(router: Router, snap: Snap) -> float:
    return float(router.component_lengths_m[router.graph.arcs["head"][snap.arcs[0]]])
