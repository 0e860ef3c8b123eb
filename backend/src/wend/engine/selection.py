"""Draws random sets of candidates and picks the one that promises the best walk."""

from collections.abc import Set
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Floats, Integers, Records
from wend.engine.candidates import NEUTRAL_CATEGORY, get_stem_length_m
from wend.engine.path import NEUTRAL
from wend.engine.router import Router
from wend.engine.set_scoring import order_sets, score_sets
from wend.engine.signature import compute_signature

MIN_WAYPOINTS = 2
MAX_WAYPOINTS = 5
SET_COUNT = 160
MAX_SIGNATURE_CHECKS = 8
# Neutral draws round out a set whose POIs are few or lie in a cluster.
NEUTRAL_SHARE = 0.25
SPARSE_NEUTRAL_SHARE = 0.8
# Sets aim short of the requested length, which leaves the length fit room to choose good
# ground. That search grows with the square of the gap, so long routes leave less.
MIN_LENGTH_TARGET = 0.6
MAX_LENGTH_TARGET = 0.85
LENGTH_TARGET_PER_M = 0.000015
RETRY_LENGTH_TARGETS = (0.5, 1.05)
# The least distance of a one-way walk's end, as a fraction of the requested length.
MIN_DESTINATION_DISTANCE = 0.25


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
    probabilities = _compute_probabilities(router, candidates)
    max_size = min(3 + int(router.requested_m // 1500), MAX_WAYPOINTS)
    sizes = rng.integers(MIN_WAYPOINTS, max_size + 1, SET_COUNT)
    if router.loop:
        sets = _draw_indices(probabilities, (SET_COUNT, MAX_WAYPOINTS), rng)
        order_sets(candidates, sets, sizes, 1 if rng.random() < 0.5 else -1)
    else:
        sets = _draw_one_way_sets(router, candidates, probabilities, rng)
        order_sets(candidates, sets, sizes, 0)
    length_target = min(
        MIN_LENGTH_TARGET + LENGTH_TARGET_PER_M * router.requested_m, MAX_LENGTH_TARGET
    )
    if is_retry:
        length_target = rng.uniform(*RETRY_LENGTH_TARGETS)
    scores = score_sets(candidates, sets, sizes, router.requested_m, length_target, router.loop)

    options = []
    for row in np.argsort(-scores)[:MAX_SIGNATURE_CHECKS].tolist():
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


def _compute_probabilities(router: Router, candidates: Records) -> Floats:
    """Give each category an equal share, and within it favour worthwhile, unfamiliar POIs."""
    categories, pois = candidates["category"], candidates["poi"]
    sorted_pois = np.sort(pois)
    access_counts = sorted_pois.searchsorted(pois, side="right") - sorted_pois.searchsorted(pois)
    weights = candidates["weight"] * (1 - 0.7 * candidates["familiarity"]) / np.sqrt(access_counts)
    if router.loop:
        weights /= 1 + np.maximum(candidates["bridge_m"] - get_stem_length_m(candidates), 0) / 20

    totals = np.bincount(categories, weights, minlength=NEUTRAL_CATEGORY + 1)
    shares = np.full(len(totals), 1 / max(int(np.count_nonzero(totals[:NEUTRAL_CATEGORY])), 1))
    is_sparse = np.count_nonzero(pois != NEUTRAL) <= 2 * MAX_WAYPOINTS
    shares[NEUTRAL_CATEGORY] = SPARSE_NEUTRAL_SHARE if is_sparse else NEUTRAL_SHARE
    probabilities: Floats = weights * shares[categories] / totals[categories]
    return probabilities


def _draw_indices(
    probabilities: Floats, shape: tuple[int, ...], rng: np.random.Generator
) -> Integers:
    cumulative = probabilities.cumsum()
    return np.asarray(cumulative.searchsorted(rng.random(shape) * cumulative[-1]))


def _draw_one_way_sets(
    router: Router, candidates: Records, probabilities: Floats, rng: np.random.Generator
) -> Integers:
    """Draw a distant destination, then sets of it and of candidates that lie on the way."""
    distances_m = candidates["distance_m"]
    appeal = probabilities * (distances_m / router.requested_m + 0.01) ** 4
    appeal /= 1 + 100 * (candidates["walk_m"] > 0.9 * router.requested_m)
    is_distant_poi = (candidates["poi"] != NEUTRAL) & (
        distances_m >= MIN_DESTINATION_DISTANCE * router.requested_m
    )
    if is_distant_poi.any():
        appeal *= is_distant_poi
    index = int(_draw_indices(appeal, (1,), rng)[0])
    destination = candidates[index]

    remaining_m = np.hypot(candidates["x"] - destination["x"], candidates["y"] - destination["y"])
    is_nearer = distances_m < destination["distance_m"]
    is_nearer[index] = True
    # A place behind the start is drawn only when there is hardly any other.
    is_ahead = remaining_m < destination["distance_m"]
    sets = _draw_indices(
        probabilities * is_nearer * (is_ahead + 0.02), (SET_COUNT, MAX_WAYPOINTS), rng
    )
    sets[:, 0] = index
    return sets
