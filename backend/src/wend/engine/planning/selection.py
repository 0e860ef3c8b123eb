"""Draws random sets of candidates and picks the one that promises the best walk."""

import math
from typing import NamedTuple

import numpy as np

from wend.engine import rules, weights
from wend.engine.arrays import Floats, Integers, Records
from wend.engine.network.snapping import Snap
from wend.engine.planning.candidates import CANDIDATE_DTYPE, NEUTRAL, Candidates
from wend.engine.planning.context import Context
from wend.engine.planning.path import Poi
from wend.engine.planning.set_sampling import build_tours, compute_probabilities, draw_sets
from wend.engine.planning.set_scoring import TourGoal, estimate_length_m, score_tours
from wend.engine.planning.signature import compute_signature

MAX_SIGNATURE_CHECKS = 8


class Target(NamedTuple):
    """A node to visit, neutral unless it has a `poi`."""

    node: int
    poi: Poi | None = None


def select_targets(
    context: Context, candidates: Candidates, rng: np.random.Generator, *, is_retry: bool
) -> list[Target | Snap]:
    """Return what follows the start in walking order: the other anchors, and targets among them.

    A set of POIs that the user has had yields to one of the next best.
    """
    if not len(candidates.points):
        return list(context.anchors[1:])
    points = np.concatenate((candidates.points, candidates.anchors), dtype=CANDIDATE_DTYPE)
    anchor_tour = np.arange(len(candidates.points), len(points))
    probabilities = compute_probabilities(
        candidates, candidates.dead_end_m if context.is_loop else math.inf
    )
    fixed_tour = anchor_tour
    if not context.has_fixed_end:
        destination = _draw_destination(context, candidates, probabilities, rng)
        probabilities *= _compute_direction_weights(candidates.points, destination)
        fixed_tour = np.append(anchor_tour, destination)

    sizes = _draw_set_sizes(context, rng)
    sets = draw_sets(candidates.points, probabilities, sizes, rng)
    tours, lengths = build_tours(points, fixed_tour, sets, sizes), sizes + len(fixed_tour)
    goal = _build_goal(context, points, anchor_tour, rng, is_retry=is_retry)
    scores = score_tours(points, tours, lengths, goal, weights.SET_SCORING)

    best_rows = (-scores).argsort()[:MAX_SIGNATURE_CHECKS].tolist()
    for row in (*best_rows, best_rows[0]):
        targets = _list_targets(context, candidates.points, tours[row, 1 : lengths[row]])
        if not _is_excluded(context, targets):
            break
    return targets


def _draw_set_sizes(context: Context, rng: np.random.Generator) -> Integers:
    """A drawn end is a waypoint that is not a member of the sets."""
    waypoint_count = min(
        max(weights.BASE_SET_SIZE, len(set(context.request.categories)))
        + int(context.spare_m // weights.LENGTH_PER_STOP_M),
        context.max_poi_count,
    )
    max_size = waypoint_count - (not context.has_fixed_end)
    min_size = rules.MIN_WAYPOINTS if context.is_loop and context.shortest_path is None else 1
    return rng.integers(min_size, max_size + 1, weights.SET_COUNT)


def _build_goal(
    context: Context,
    points: Records,
    anchor_tour: Integers,
    rng: np.random.Generator,
    *,
    is_retry: bool,
) -> TourGoal:
    gap_ratio = rng.uniform(*weights.RETRY_GAP_RATIOS) if is_retry else weights.GAP_RATIO
    gap_m = min(gap_ratio * context.spare_m, weights.MAX_GAP_M)
    anchors_m = estimate_length_m(points, anchor_tour, weights.DETOUR_FACTOR)
    return TourGoal(
        requested_m=context.requested_m,
        target_length_m=anchors_m + context.spare_m - gap_m,
        is_loop=context.is_loop,
        climb_reward=weights.CLIMB_REWARDS[context.request.options.hills],
        first_anchor=int(anchor_tour[0]),
    )


def _list_targets(context: Context, points: Records, tour: Integers) -> list[Target | Snap]:
    """Keep one target per node. Of several access points of one group, the last is its waypoint.

    Indices beyond `points` are those of anchors.
    """
    targets: list[Target | Snap] = []
    seen_nodes, seen_groups = set(), {NEUTRAL}
    for index in reversed(tour.tolist()):
        if index >= len(points):
            targets.append(context.anchors[index - len(points)])
            continue
        point = points[index]
        node, group = int(point["node"]), int(point["group"])
        if node not in seen_nodes:
            poi = Poi(
                int(point["access_point"]), group, int(point["category"]), float(point["weight"])
            )
            targets.append(Target(node, None if group in seen_groups else poi))
            seen_nodes.add(node)
            seen_groups.add(group)
    return targets[::-1]


def _is_excluded(context: Context, targets: list[Target | Snap]) -> bool:
    coordinates = (
        context.graph.get_coordinate(target.node)
        for target in targets
        if isinstance(target, Target) and target.poi
    )
    excluded = context.request.excluded_signatures
    return bool(excluded) and compute_signature(coordinates) in excluded


def _draw_destination(
    context: Context, candidates: Candidates, probabilities: Floats, rng: np.random.Generator
) -> int:
    """Return the index of a distant, worthwhile candidate at which a one-way walk ends."""
    points, last_anchor = candidates.points, candidates.anchors[-1]
    distances_m = np.hypot(points["x"] - last_anchor["x"], points["y"] - last_anchor["y"])
    odds = (
        probabilities
        * points["weight"]
        * (distances_m + 1) ** weights.DESTINATION_DISTANCE_EXPONENT
    )
    walks_m = np.maximum(distances_m, points["walk_m"] - last_anchor["walk_m"])
    odds[walks_m > weights.MAX_DESTINATION_WALK_RATIO * context.spare_m] *= (
        weights.OUT_OF_REACH_FACTOR
    )
    min_distance_m = min(
        weights.MIN_DESTINATION_DISTANCE * context.spare_m,
        weights.MIN_DESTINATION_REACH * distances_m.max(),
    )
    is_distant_poi = (points["group"] != NEUTRAL) & (distances_m >= min_distance_m)
    if is_distant_poi.any():
        odds *= is_distant_poi
    cumulative = odds.cumsum()
    return int(cumulative.searchsorted(rng.random() * cumulative[-1]))


def _compute_direction_weights(points: Records, destination_index: int) -> Floats:
    """Return a factor per point that favours those between the start and the destination."""
    destination = points[destination_index]
    span_m = math.hypot(destination["x"], destination["y"])
    is_nearer = np.hypot(points["x"], points["y"]) < span_m
    is_nearer[destination_index] = True
    is_ahead = np.hypot(points["x"] - destination["x"], points["y"] - destination["y"]) < span_m
    factors: Floats = is_nearer * (is_ahead + weights.BEHIND_START_FACTOR)
    return factors
