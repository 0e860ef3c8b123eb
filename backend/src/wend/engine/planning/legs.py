"""Connects the selected stops with the cheapest paths that avoid one another."""

import numpy as np

from wend.engine import rules, weights
from wend.engine.arrays import Floats, Integers
from wend.engine.network.polyline import sample_arcs
from wend.engine.network.snapping import Snap
from wend.engine.planning.context import Context
from wend.engine.planning.detours import remove_detours
from wend.engine.planning.path import Path, Stop, compute_trims_m, measure_path
from wend.engine.planning.selection import Target
from wend.engine.search.models import NO_INDEX
from wend.engine.search.router import Router, Terminal


def connect_targets(
    context: Context, targets: list[Target | Snap], radius_m: float, familiarity: float = 0.0
) -> Path | None:
    """Return a path from the start through `targets`, or None if one is out of reach.

    `familiarity` is that of the surroundings, 0 to 1.
    """
    router, graph = context.router, context.graph
    max_length_m = context.requested_m * (1 + rules.MAX_ERROR_RATIO)
    heuristic_factor = _compute_heuristic_factor(context, familiarity)
    arcs: Integers = np.empty(0, np.int32)
    stops = [Stop(0, anchor=context.anchors[0])]
    walked_samples: list[Floats] = []
    for target in targets:
        origin = create_departure_terminal(router, arcs, stops[-1])
        destination = _create_target_terminal(context, arcs, target)
        leg = router.find_leg(origin, destination, max_length_m, walked_samples, heuristic_factor)
        if leg is None:
            return None
        if isinstance(target, Snap):
            stop = Stop(len(leg), anchor=target)
        else:
            stop = Stop(len(leg), target.poi)
        if len(leg):
            trims_m = compute_trims_m(leg, [stops[-1].move_to(0), stop])
            walked_samples.append(sample_arcs(graph.shapes, graph.point_positions, leg, trims_m))
            stops.append(stop.move_to(len(arcs) + len(leg)))
            arcs = np.concatenate((arcs, leg))
    if not len(arcs):
        return None
    return measure_path(router, *remove_detours(context, arcs, stops, radius_m))


def create_departure_terminal(router: Router, earlier_arcs: Integers, stop: Stop) -> Terminal:
    """Return the origin of a search that continues from `stop`, where `earlier_arcs` arrive."""
    if stop.anchor is None:
        return router.create_node_terminal(earlier_arcs.item(-1))
    way_back = router.graph.arcs["twin"].item(earlier_arcs[-1]) if len(earlier_arcs) else NO_INDEX
    return router.create_edge_terminal(stop.anchor, retraced_arc=way_back)


def _compute_heuristic_factor(context: Context, familiarity: float) -> float:
    router = context.router
    factor = min(
        max(weights.LEG_HEURISTIC_FACTOR_PER_M * context.requested_m, weights.HEURISTIC_FACTOR),
        weights.MAX_LEG_HEURISTIC_FACTOR,
    )
    unavoidable_familiarity: float = familiarity**weights.UNAVOIDABLE_FAMILIARITY_EXPONENT
    familiar_cost = router.model.comfort_weight * router.model.familiar_surcharge
    return factor * (1 + unavoidable_familiarity * familiar_cost / router.typical_cost)


def _create_target_terminal(context: Context, arcs: Integers, target: Target | Snap) -> Terminal:
    router, graph = context.router, context.graph
    if isinstance(target, Target):
        leaving_arc = graph.nodes["first_arc"].item(target.node)
        return router.create_node_terminal(graph.arcs["twin"].item(leaving_arc))
    # Only a loop's end lies on the edge of the first arc.
    first_arc = arcs.item(0) if len(arcs) else NO_INDEX
    return router.create_edge_terminal(target, is_backward=True, retraced_arc=first_arc)
