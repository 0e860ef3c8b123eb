"""Replaces one section of a path with a path of a given length, through a via node.

Each `_RATIO` constant is a fraction of the requested length.
"""

import math

import numpy as np

from wend.engine.arrays import Floats, Records
from wend.engine.network.polyline import compute_swept_area_m2
from wend.engine.planning.passed_pois import add_passed_pois
from wend.engine.planning.path import NEUTRAL, Path, Stop
from wend.engine.planning.router import Router
from wend.engine.planning.selection import MIN_WAYPOINTS
from wend.engine.planning.via import ViaGoal, choose_via_node
from wend.engine.search.shortest_path import NO_INDEX, SearchScope

# The least ratio of walking distance to straight distance that the searches assume. A short
# path can be nearly straight; a long one never is.
MAX_DETOUR_FACTOR = 1.45
DETOUR_FACTOR_PER_M = 0.0001
# Costs per metre of length error, in typical metres. The forced one outweighs retracing.
CLEAN_ERROR_COST = 1.5
FORCED_ERROR_COST = 10.0
# The two halves of a section count as overlapping within this distance of each other.
MIN_CLEARANCE_M = 40.0
CLEARANCE_RATIO = 0.006
# A section may come out this much too long.
MAX_OVERSHOOT_M = 700.0
MAX_OVERSHOOT_RATIO = 0.095
TOLERANCE_RATIO = 0.027
# Fractions of the typical cost of the whole route.
MISS_COST = 0.2
ROUNDNESS_REWARD = 0.5


def reroute_section(
    router: Router,
    candidates: Records,
    path: Path,
    first_stop: int,
    last_stop: int,
    *,
    is_forced: bool,
) -> Path | None:
    """Reroute between two of `path.stops` so that the path has the requested length.

    Stops in between are dropped. With `is_forced`, the length matters more than retracing.
    """
    begin, end = path.stops[first_stop].arc_index, path.stops[last_stop].arc_index
    length_m = (
        float(path.offsets_m[end] - path.offsets_m[begin]) + router.requested_m - path.length_m
    )
    if length_m <= 0 or begin == end:
        return None

    begin_sample, end_sample = path.stop_samples[first_stop], path.stop_samples[last_stop]
    other_parts = (path.samples[:begin_sample], path.samples[end_sample + 1 :])
    max_length_m = length_m + min(router.requested_m * MAX_OVERSHOOT_RATIO, MAX_OVERSHOOT_M)
    is_open_end = end == len(path.arcs) and not router.loop
    forward_origins, backward_origins = _get_origins(router, path, begin, end)
    x, y = path.samples[end_sample].tolist()
    straight_m = math.dist((x, y), path.samples[begin_sample].tolist())
    detour_factor = 1.0 if is_forced else _estimate_detour_factor(max_length_m, straight_m)
    router.clear_avoided_samples()
    for part in other_parts:
        router.avoid_samples(part)
    forward = router.grow_tree(
        forward_origins,
        SearchScope(x, y, max_length_m, detour_factor, skips_dead_ends=not is_forced),
    )
    backward = router.grow_tree(
        backward_origins,
        SearchScope(
            x,
            y,
            max_length_m,
            is_backward=True,
            is_origin_an_end=is_open_end,
            opposite_generation=forward.generation,
        ),
    )

    other_area_m2 = sum(compute_swept_area_m2(part, router.start.position) for part in other_parts)
    error_cost = FORCED_ERROR_COST if is_forced else CLEAN_ERROR_COST
    goal = _build_goal(router, length_m, error_cost, other_area_m2)
    via = choose_via_node(
        router.graph.nodes,
        forward.labels,
        backward.labels,
        backward.nodes,
        forward.settled_state,
        goal,
    )
    if via == NO_INDEX:
        return None

    # A traced path includes the arc that its search started from, which adjoins the section.
    head = np.concatenate((path.arcs[: max(begin - 1, 0)], forward.trace_path(via)))
    tail = router.graph.reverse_arcs(backward.trace_path(via))
    if is_open_end:
        tail = tail[:-1]
    arcs = np.concatenate((head, tail, path.arcs[end + 1 :]))
    shift = len(arcs) - len(path.arcs)
    stops = [
        *path.stops[: first_stop + 1],
        Stop(len(head), NEUTRAL),
        *(Stop(index + shift, access_point) for index, access_point in path.stops[last_stop:]),
    ]
    poi_count = max(path.poi_count, MIN_WAYPOINTS)
    return router.measure_path(arcs, add_passed_pois(router, candidates, arcs, stops, poi_count))


def _estimate_detour_factor(max_length_m: float, straight_m: float) -> float:
    factor = min(1 + DETOUR_FACTOR_PER_M * max_length_m, MAX_DETOUR_FACTOR)
    # It must leave the search room to move.
    return min(factor, (1 + max_length_m / max(straight_m, 1.0)) / 2)


def _get_origins(router: Router, path: Path, begin: int, end: int) -> tuple[Floats, Floats]:
    """Return the origins of the searches from both ends of `path.arcs[begin:end]`."""
    twins = router.graph.arcs["twin"]
    is_at_start, is_at_end = begin == 0, end == len(path.arcs)
    if is_at_start:
        forward = router.get_start_origins(
            int(twins[path.arcs[-1]]) if router.loop and not is_at_end else None
        )
    else:
        forward = router.get_node_origins(int(path.arcs[begin - 1]))
    if not is_at_end:
        backward = router.get_node_origins(int(twins[path.arcs[end]]))
    elif router.loop:
        backward = router.get_start_origins(
            None if is_at_start else int(path.arcs[0]), is_backward=True
        )
    else:
        backward = router.get_node_origins(int(path.arcs[-1]))
    return forward, backward


def _build_goal(
    router: Router, length_m: float, error_cost: float, other_area_m2: float
) -> ViaGoal:
    route_cost = router.requested_m * router.typical_cost
    # Roundness is the enclosed area relative to that of a circle of the same length.
    # It bends a one-way walk into one arc instead of hooks and zigzags.
    circle_area_m2 = router.requested_m**2 / (4 * math.pi)
    return ViaGoal(
        length_m=length_m,
        tolerance_m=router.requested_m * TOLERANCE_RATIO,
        typical_cost=router.typical_cost,
        miss_cost=MISS_COST * route_cost,
        error_cost=error_cost * router.typical_cost,
        reversal_cost=router.model.reversal_cost,
        overlap_cost=router.model.retrace_cost,
        clearance_m=max(MIN_CLEARANCE_M, CLEARANCE_RATIO * router.requested_m),
        other_area_m2=other_area_m2,
        area_reward=ROUNDNESS_REWARD * route_cost / circle_area_m2,
    )
