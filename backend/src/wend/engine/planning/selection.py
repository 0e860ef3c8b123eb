"""Draws random sets of candidates and picks the one that promises the best walk."""

import math
from collections.abc import Set
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Floats, Records
from wend.engine.planning.candidates import NEUTRAL_CATEGORY, get_stem_length_m
from wend.engine.planning.path import NEUTRAL
from wend.engine.planning.router import Router
from wend.engine.planning.set_sampling import compute_probabilities, draw_sets
from wend.engine.planning.set_scoring import order_sets, score_sets
from wend.engine.planning.signature import compute_signature

MIN_WAYPOINTS = 2
MAX_WAYPOINTS = 5
SET_COUNT = 160
MAX_SIGNATURE_CHECKS = 8
# Sets aim short of the requested length, which leaves the length fit room to choose good
# ground. That search grows with the square of the gap, so long routes leave less.
MIN_LENGTH_TARGET = 0.6
MAX_LENGTH_TARGET = 0.85
LENGTH_TARGET_PER_M = 0.000015
RETRY_LENGTH_TARGETS = (0.5, 1.05)
# The least distance of a one-way walk's end, as a fraction of the requested length.
MIN_DESTINATION_DISTANCE = 0.25
# In a small network, this fraction of the distance to the furthest candidate is enough.
MIN_DESTINATION_REACH = 0.8


class Target(NamedTuple):
    node: int
    access_point: int


def select_targets(
    router: Router,
    candidates: Records,
    excluded_signatures: Set[str],
    rng: np.random.Generator,
    *,
    is_retry: bool,
) -> list[Target]:
    """Return up to 5 targets in walking order, avoiding sets of POIs that the user has had."""
    stem_m = get_stem_length_m(candidates) if router.loop else math.inf
    sorted_pois = np.sort(candidates["poi"])
    probabilities = compute_probabilities(candidates, sorted_pois, stem_m, NEUTRAL_CATEGORY)
    max_size = min(3 + int(router.requested_m // 1500), MAX_WAYPOINTS)
    uniforms = rng.random((SET_COUNT, MAX_WAYPOINTS + 2))
    if router.loop:
        sets, sizes = draw_sets(probabilities, uniforms, MIN_WAYPOINTS, max_size)
        order_sets(candidates, sets, sizes, 1 if rng.random() < 0.5 else -1)
    else:
        destination = _draw_destination(router, candidates, probabilities, rng)
        probabilities *= _rate_progress(candidates, destination)
        sets, sizes = draw_sets(probabilities, uniforms, MIN_WAYPOINTS, max_size)
        sets[:, 0] = destination
        order_sets(candidates, sets, sizes, 0)
    length_target = min(
        MIN_LENGTH_TARGET + LENGTH_TARGET_PER_M * router.requested_m, MAX_LENGTH_TARGET
    )
    if is_retry:
        length_target = rng.uniform(*RETRY_LENGTH_TARGETS)
    scores = score_sets(candidates, sets, sizes, router.requested_m, length_target, router.loop)

    options = []
    for _ in range(MAX_SIGNATURE_CHECKS):
        row = scores.argmax()
        scores[row] = -math.inf
        targets = _list_targets(candidates.take(sets[row, : sizes[row]]))
        poi_nodes = [target.node for target in targets if target.access_point != NEUTRAL]
        if not excluded_signatures or (
            compute_signature(map(router.graph.get_coordinate, poi_nodes))
            not in excluded_signatures
        ):
            return targets
        options.append(targets)
    return options[0]


def _list_targets(members: Records) -> list[Target]:
    """Keep one target per node. Of several access points of one POI, the last is its waypoint."""
    access_points_by_node: dict[int, int] = {}
    seen_pois = {NEUTRAL}
    for node, access_point, poi, *_ in reversed(members.tolist()):
        if access_points_by_node.get(node, NEUTRAL) == NEUTRAL:
            access_points_by_node[node] = NEUTRAL if poi in seen_pois else access_point
            seen_pois.add(poi)
    return [Target(*pair) for pair in reversed(access_points_by_node.items())]


def _draw_destination(
    router: Router, candidates: Records, probabilities: Floats, rng: np.random.Generator
) -> int:
    """Return the index of a distant, worthwhile candidate at which a one-way walk ends."""
    distances_m = candidates["distance_m"]
    weights = probabilities * candidates["weight"] * (distances_m / router.requested_m + 0.01) ** 4
    weights /= 1 + 1000 * (candidates["walk_m"] > 0.9 * router.requested_m)
    min_distance_m = min(
        MIN_DESTINATION_DISTANCE * router.requested_m, MIN_DESTINATION_REACH * distances_m.max()
    )
    is_distant_poi = (candidates["poi"] != NEUTRAL) & (distances_m >= min_distance_m)
    if is_distant_poi.any():
        weights *= is_distant_poi
    cumulative = weights.cumsum()
    return int(cumulative.searchsorted(rng.random() * cumulative[-1]))


def _rate_progress(candidates: Records, index: int) -> Floats:
    """Return a factor per candidate that favours those on the way to `candidates[index]`."""
    destination = candidates[index]
    remaining_m = np.hypot(candidates["x"] - destination["x"], candidates["y"] - destination["y"])
    is_nearer = candidates["distance_m"] < destination["distance_m"]
    is_nearer[index] = True
    # A place behind the start is drawn only when there is hardly any other.
    is_ahead = remaining_m < destination["distance_m"]
    factors: Floats = is_nearer * (is_ahead + 0.02)
    return factors
