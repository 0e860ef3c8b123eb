"""Replaces one section of a path with a path of a given length, through a via node."""

import math

import numpy as np

from wend.engine import rules, weights
from wend.engine.network.polyline import compute_swept_area_m2
from wend.engine.planning.candidates import Candidates
from wend.engine.planning.context import Context
from wend.engine.planning.legs import create_departure_terminal
from wend.engine.planning.passed_pois import add_passed_pois
from wend.engine.planning.path import Path, Stop, measure_path
from wend.engine.planning.via import ViaGoal, choose_via_node
from wend.engine.search.models import NO_INDEX, SearchScope
from wend.engine.search.router import Terminal


def reroute_section(
    context: Context,
    candidates: Candidates,
    path: Path,
    first_index: int,
    last_index: int,
    *,
    is_forced: bool,
) -> Path | None:
    """Reroute between two of `path.stops` so that the path has the requested length.

    Stops in between are dropped. With `is_forced`, the length matters more than retracing.
    """
    router, graph = context.router, context.graph
    first, last = path.stops[first_index], path.stops[last_index]
    missing_m = context.requested_m - path.length_m
    length_m = path.get_offset_m(last) - path.get_offset_m(first) + missing_m
    if length_m <= 0 or first.arc_index == last.arc_index:
        return None

    other_parts = (
        path.samples[: path.get_sample_index(first)],
        path.samples[path.get_sample_index(last) + 1 :],
    )
    origin, destination = _create_terminals(context, path, first, last)
    scope, backward_scope = _build_scopes(
        context, path, first, last, destination, length_m, is_forced=is_forced
    )
    forward, backward = router.grow_tree_pair(
        origin, scope, destination, backward_scope, other_parts
    )
    other_area_m2 = sum(compute_swept_area_m2(part, router.centre) for part in other_parts)
    goal = _build_goal(context, length_m, other_area_m2, is_forced=is_forced)
    via = choose_via_node(
        graph.nodes,
        graph.arcs,
        forward.labels,
        backward.labels,
        backward.nodes,
        forward.settled_state,
        goal,
    )
    if via == NO_INDEX:
        return None

    head = origin.trace_path(forward, via)
    tail = graph.reverse_arcs(destination.trace_path(backward, via))
    arcs = np.concatenate((path.arcs[: first.arc_index], head, tail, path.arcs[last.arc_index :]))
    shift = len(arcs) - len(path.arcs)
    stops = [
        *path.stops[: first_index + 1],
        Stop(first.arc_index + len(head)),
        *(stop.move_to(stop.arc_index + shift) for stop in path.stops[last_index:]),
    ]
    poi_count = max(path.poi_count, rules.MIN_WAYPOINTS)
    return measure_path(router, arcs, add_passed_pois(context, candidates, arcs, stops, poi_count))


def _create_terminals(
    context: Context, path: Path, first: Stop, last: Stop
) -> tuple[Terminal, Terminal]:
    """Return the origins of the searches from both ends of the section."""
    router = context.router
    before, after = path.arcs[: first.arc_index], path.arcs[last.arc_index :]
    if context.is_loop:  # Its two ends adjoin.
        before, after = before if len(before) else after, after if len(after) else before
    origin = create_departure_terminal(router, before, first)
    if last.anchor:
        next_arc = after.item(0) if len(after) else NO_INDEX
        return origin, router.create_edge_terminal(
            last.anchor, is_backward=True, retraced_arc=next_arc
        )
    arc = context.graph.arcs["twin"].item(after[0]) if len(after) else path.arcs.item(-1)
    return origin, router.create_node_terminal(arc)


def _build_scopes(
    context: Context,
    path: Path,
    first: Stop,
    last: Stop,
    destination: Terminal,
    length_m: float,
    *,
    is_forced: bool,
) -> tuple[SearchScope, SearchScope]:
    """Return the scopes of the forward and the backward search.

    Both settle nodes by the estimated cost of the whole section through them, so in a dense
    network they can stop long before they have covered every path that is short enough.
    """
    router, requested_m = context.router, context.requested_m
    max_length_m = length_m + min(
        requested_m * weights.MAX_OVERSHOOT_RATIO, weights.MAX_OVERSHOOT_M
    )
    x, y = path.samples[path.get_sample_index(last)].tolist()
    span_m = math.dist((x, y), path.samples[path.get_sample_index(first)].tolist())
    detour_factor = min(
        1 + weights.SECTION_DETOUR_FACTOR_PER_M * max_length_m,
        weights.MAX_SECTION_DETOUR_FACTOR,
        (1 + max_length_m / max(span_m, 1.0)) / 2,  # leaves the search room to move
    )
    # Without a target, a search never stops early.
    arrivals = destination.origins
    cheapest_arc = arrivals["arc"].item(arrivals["cost"].argmin())
    target = NO_INDEX if is_forced else context.graph.arcs["head"].item(cheapest_arc)
    forward_scope = SearchScope(
        x,
        y,
        max_length_m,
        detour_factor=1.0 if is_forced else detour_factor,
        heuristic_weight=router.typical_cost * weights.SECTION_HEURISTIC_FACTOR,
        target=target,
        long_path_m=length_m,
        long_path_count=weights.FORWARD_PATH_COUNT,
        skips_dead_ends=not (is_forced or router.dead_end_depths_m.item(target)),
    )
    backward_scope = SearchScope(
        x,
        y,
        max_length_m,
        heuristic_weight=weights.BACKWARD_HEURISTIC_FACTOR,
        target=target,
        long_path_m=length_m - requested_m * weights.LENGTH_TOLERANCE_RATIO,
        long_path_count=weights.BACKWARD_PATH_COUNT,
        is_backward=True,
        is_origin_an_end=last.anchor is None and last.arc_index == len(path.arcs),
    )
    return forward_scope, backward_scope


def _build_goal(
    context: Context, length_m: float, other_area_m2: float, *, is_forced: bool
) -> ViaGoal:
    model, requested_m = context.router.model, context.requested_m
    # Roundness is the enclosed area relative to that of a circle of the same length.
    # It bends a one-way walk into one arc instead of hooks and zigzags.
    circle_area_m2 = requested_m**2 / (4 * math.pi)
    return ViaGoal(
        length_m=length_m,
        tolerance_m=requested_m * weights.LENGTH_TOLERANCE_RATIO,
        typical_cost=context.router.typical_cost,
        prior_length_m=weights.PRIOR_LENGTH_M,
        miss_cost=weights.LENGTH_MISS_SURCHARGE * requested_m,
        error_cost=(
            weights.FORCED_LENGTH_ERROR_FACTOR * model.retrace_surcharge
            if is_forced
            else weights.LENGTH_ERROR_SURCHARGE
        ),
        turn_cost=model.turn_cost * model.comfort_weight,
        reversal_cost=model.reversal_cost,
        overlap_cost=model.retrace_surcharge * model.comfort_weight,
        clearance_m=max(weights.MIN_CLEARANCE_M, weights.CLEARANCE_RATIO * requested_m),
        other_area_m2=other_area_m2,
        area_reward=weights.ROUNDNESS_DISCOUNT * requested_m / circle_area_m2,
    )
