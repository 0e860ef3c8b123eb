"""Replaces one section of a path with a path of a given length, through a via node."""

import math

import numpy as np

from wend.engine.arrays import Floats, Integers
from wend.engine.path import NEUTRAL, Path, Stop, sample_arcs
from wend.engine.polyline import SAMPLE_SPACING_M, find_retraced_samples
from wend.engine.router import Router
from wend.engine.search import SearchScope, ViaGoal, score_via_nodes

# The least ratio of walking distance to straight distance that the searches assume.
MIN_DETOUR_FACTOR = 1.1
MAX_VIA_CHECKS = 16
# Fractions of the requested length.
LENGTH_TOLERANCE = 0.015
MAX_OVERSHOOT = 0.04
MISS_COST = 0.06
ROUNDNESS_REWARD = 0.6


def reroute_section(
    router: Router, path: Path, first_stop: int, last_stop: int, error_cost: float
) -> Path | None:
    """Reroute between two of `path.stops` so that the path has the requested length.

    `error_cost` is the cost per metre of remaining length error, in typical metres: the
    higher it is, the more retracing the result may contain. Stops in between are dropped.
    """
    begin, end = path.stops[first_stop], path.stops[last_stop]
    section_m = float(path.offsets_m[end.arc_index] - path.offsets_m[begin.arc_index])
    length_m = section_m + router.requested_m - path.length_m
    if length_m <= 0 or begin.arc_index == end.arc_index:
        return None

    samples_before = path.samples[: path.get_sample_index(begin)]
    samples_after = path.samples[path.get_sample_index(end) + 1 :]
    with router.avoid_samples(np.concatenate((samples_before, samples_after))):
        _grow_trees(router, path, begin, end, length_m + router.requested_m * MAX_OVERSHOOT)

    cost_scale = router.requested_m * router.typical_cost
    goal = ViaGoal(
        length_m=length_m,
        tolerance_m=router.requested_m * LENGTH_TOLERANCE,
        miss_cost=MISS_COST * cost_scale,
        error_cost=error_cost * router.typical_cost,
        other_area_m2=_compute_area_m2(samples_before - router.start.position)
        + _compute_area_m2(samples_after - router.start.position),
        # Roundness is the enclosed area relative to that of a circle of the same length.
        area_reward=router.loop
        * ROUNDNESS_REWARD
        * cost_scale
        * 4
        * math.pi
        / router.requested_m**2,
    )
    is_open_end = end.arc_index == len(path.arcs) and not router.loop
    halves = _choose_via_path(router, goal)
    if halves is None:
        return None

    # Each half includes the arc that the search started from, which adjoins the section.
    head = np.concatenate((path.arcs[: max(begin.arc_index - 1, 0)], halves[0]))
    tail = halves[1][:-1] if is_open_end else halves[1]
    arcs = np.concatenate((head, tail, path.arcs[end.arc_index + 1 :]))
    shift = len(arcs) - len(path.arcs)
    stops = [
        *path.stops[: first_stop + 1],
        Stop(len(head), NEUTRAL),
        *(Stop(index + shift, access_point) for index, access_point in path.stops[last_stop:]),
    ]
    return router.measure_path(arcs, stops)


def _grow_trees(router: Router, path: Path, begin: Stop, end: Stop, max_length_m: float) -> None:
    """Grow a tree from each end of the section, within the ellipse that the length allows."""
    twins = router.graph.arcs["twin"]
    is_at_start, is_at_end = begin.arc_index == 0, end.arc_index == len(path.arcs)
    if is_at_start:
        used_arc = int(twins[path.arcs[-1]]) if router.loop and not is_at_end else None
        forward_origins = router.get_start_origins(used_arc)
    else:
        forward_origins = router.get_node_origins(int(path.arcs[begin.arc_index - 1]))
    if not is_at_end:
        backward_origins = router.get_node_origins(int(twins[path.arcs[end.arc_index]]))
    elif router.loop:
        used_arc = None if is_at_start else int(path.arcs[0])
        backward_origins = router.get_start_origins(used_arc, is_backward=True)
    else:
        backward_origins = router.get_node_origins(int(path.arcs[-1]))

    for origins, opposite_stop, is_backward in (
        (forward_origins, end, False),
        (backward_origins, begin, True),
    ):
        x, y = path.get_position(opposite_stop)
        router.grow_tree(
            origins, SearchScope(x, y, max_length_m, MIN_DETOUR_FACTOR, is_backward=is_backward)
        )


def _choose_via_path(router: Router, goal: ViaGoal) -> tuple[Integers, Integers] | None:
    """Return the two halves of the best path, counting their overlap with each other."""
    graph, forward, backward = router.graph, router.forward_tree, router.backward_tree
    scores = score_via_nodes(
        graph.arcs, forward.labels, forward.generation, backward.labels, backward.nodes,
        router.model, goal,
    )  # fmt: skip
    best_score, best_halves = math.inf, None
    for _ in range(MAX_VIA_CHECKS):
        index = scores.argmin()
        # Overlap only adds to a score, so no later candidate can win.
        if scores[index] >= best_score:
            break
        node = int(backward.nodes[index])
        halves = (forward.trace_path(node), graph.reverse_arcs(backward.trace_path(node)))
        samples = sample_arcs(graph, np.concatenate(halves), 0.0, 2 * router.requested_m)
        overlap_m = np.count_nonzero(find_retraced_samples(samples)) * SAMPLE_SPACING_M
        score = scores[index] + overlap_m * router.model.retrace_cost
        if score < best_score:
            best_score, best_halves = score, halves
        # Via nodes with the same score lie on the same path.
        scores[scores <= scores[index] + 0.5] = math.inf
    return best_halves


def _compute_area_m2(positions: Floats) -> float:
    """Return the signed area that a polyline sweeps, seen from the origin."""
    x, y = positions[:, 0], positions[:, 1]
    return float(x[:-1] @ y[1:] - x[1:] @ y[:-1]) / 2
