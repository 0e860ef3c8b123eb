"""Connects the selected stops with the cheapest paths that avoid one another."""

import numpy as np

from wend.engine.arrays import Integers
from wend.engine.planning.detours import remove_detours
from wend.engine.planning.path import NEUTRAL, Path, Stop, sample_arcs
from wend.engine.planning.router import Router
from wend.engine.planning.selection import Target
from wend.engine.search.shortest_path import NO_INDEX, SearchScope

# Relative to the typical cost. Above the cheapest cost, it trades exactness for speed.
HEURISTIC_FACTOR = 0.8
# As a fraction of the requested length.
MAX_LEG_LENGTH = 1.1


def connect_targets(router: Router, targets: list[Target], radius_m: float) -> Path | None:
    """Return a path from the start through `targets`, or None if one is out of reach."""
    legs: list[Integers] = []
    stops = [Stop(0, NEUTRAL)]
    router.clear_avoided_samples()
    for target in targets:
        leg = _find_leg(router, legs, target.node)
        if leg is None:
            return None
        stops.append(Stop(stops[-1].arc_index + len(leg), target.access_point))
        if len(leg):
            skipped_m = 0.0 if legs else router.start.get_skipped_m(int(leg[0]))
            router.avoid_samples(sample_arcs(router.graph, leg, skipped_m, router.requested_m))
            legs.append(leg)
    if router.loop:
        leg = _find_closing_leg(router, int(legs[0][0]), int(legs[-1][-1]))
        if leg is None:
            return None
        stops.append(Stop(stops[-1].arc_index + len(leg), NEUTRAL))
        legs.append(leg)
    return router.measure_path(*remove_detours(router, np.concatenate(legs), stops, radius_m))


def _find_leg(router: Router, earlier_legs: list[Integers], node: int) -> Integers | None:
    if earlier_legs:
        origins = router.get_node_origins(int(earlier_legs[-1][-1]))
    else:
        origins = router.get_start_origins()
    tree = router.grow_tree(origins, _build_scope(router, node))
    if not tree.has_node(node):
        return None
    return tree.trace_path(node)[1:] if earlier_legs else tree.trace_path(node)


def _find_closing_leg(router: Router, first_arc: int, arrival_arc: int) -> Integers | None:
    node = int(router.graph.arcs["head"][arrival_arc])
    tree = router.grow_tree(
        router.get_start_origins(first_arc, is_backward=True),
        _build_scope(router, node, arrival_arc, is_backward=True),
    )
    return router.graph.reverse_arcs(tree.trace_path(node)) if tree.has_node(node) else None


def _build_scope(
    router: Router, node: int, reversal_arc: int = NO_INDEX, *, is_backward: bool = False
) -> SearchScope:
    x, y, *_ = router.graph.nodes.item(node)
    return SearchScope(
        focus_x=x,
        focus_y=y,
        max_length_m=router.requested_m * MAX_LEG_LENGTH,
        detour_factor=1.0,
        heuristic_weight=router.typical_cost * HEURISTIC_FACTOR,
        target=node,
        skips_dead_ends=router.graph.dead_end_depths_m.item(node) == 0,
        reversal_arc=reversal_arc,
        is_backward=is_backward,
    )
