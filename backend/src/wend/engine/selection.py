"""Draws random sets of candidates and picks the one that promises the best walk."""

import math
from collections.abc import Set
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, compute_norms
from wend.engine.candidates import Candidates
from wend.engine.graph import CATEGORIES
from wend.engine.path import NEUTRAL
from wend.engine.router import Router
from wend.engine.signature import compute_signature

MIN_WAYPOINTS = 2
MAX_WAYPOINTS = 5
SET_COUNT = 96
MAX_SIGNATURE_CHECKS = 8
# The share of draws that are neutral; they round out a set whose POIs lie in a cluster.
NEUTRAL_SHARE = 0.2
DETOUR_FACTOR = 1.35
# Sets aim short, because lengthening a path is easier than shortening it.
LENGTH_TARGET = 0.78

_IS_EARLIER_SLOT = np.tri(MAX_WAYPOINTS, k=-1, dtype=np.bool_)


class Target(NamedTuple):
    node: int
    access_point: int


def select_targets(
    router: Router, candidates: Candidates, excluded_signatures: Set[str], rng: np.random.Generator
) -> list[Target]:
    """Return 2 to 5 targets in walking order, avoiding sets of POIs that the user has had."""
    probabilities = _compute_probabilities(router, candidates)
    if router.loop:
        sets = _draw_loop_sets(router, candidates, probabilities, rng)
    else:
        sets = _draw_one_way_sets(router, candidates, probabilities, rng)
    pois = candidates.pois[sets]
    # A second access point of the same POI only shapes the route.
    is_waypoint = (pois != NEUTRAL) & _find_first_occurrences(pois[:, ::-1])[:, ::-1]
    scores = _score_shapes(router, candidates, sets) + _score_waypoints(
        candidates, sets, is_waypoint
    )

    options = []
    for index in np.argsort(-scores)[:MAX_SIGNATURE_CHECKS].tolist():
        nodes = candidates.nodes[sets[index]].tolist()
        access_points = np.where(is_waypoint[index], candidates.access_points[sets[index]], NEUTRAL)
        targets = [Target(*pair) for pair in zip(nodes, access_points.tolist(), strict=True)]
        poi_nodes = {target.node for target in targets if target.access_point != NEUTRAL}
        targets = list(
            dict.fromkeys(
                t for t in targets if t.access_point != NEUTRAL or t.node not in poi_nodes
            )
        )
        options.append(targets)
        if not excluded_signatures or (
            compute_signature(map(router.graph.get_coordinate, poi_nodes))
            not in excluded_signatures
        ):
            return targets
    return options[0]


def _compute_probabilities(router: Router, candidates: Candidates) -> Floats:
    """Give each category an equal share, and within it favour worthwhile, unfamiliar POIs."""
    weights = candidates.weights * (1 - 0.7 * candidates.familiarities)
    _, poi_indices, access_counts = np.unique(
        candidates.pois, return_inverse=True, return_counts=True
    )
    weights /= np.sqrt(access_counts[poi_indices])
    if router.loop:
        extra_bridge_m = candidates.bridge_lengths_m - np.median(candidates.bridge_lengths_m)
        weights /= 1 + np.maximum(extra_bridge_m, 0) / 20
    totals = np.bincount(candidates.categories, weights, minlength=len(CATEGORIES) + 1)
    shares = np.full(len(totals), (1 - NEUTRAL_SHARE) / max(np.count_nonzero(totals[:-1]), 1))
    shares[-1] = NEUTRAL_SHARE if candidates.access_count > 2 * MAX_WAYPOINTS else 0.8
    probabilities: Floats = weights * shares[candidates.categories] / totals[candidates.categories]
    return probabilities


def _draw_indices(
    probabilities: Floats, shape: tuple[int, ...], rng: np.random.Generator
) -> Integers:
    cumulative = probabilities.cumsum()
    return cumulative.searchsorted(rng.random(shape) * cumulative[-1])


def _draw_sets(router: Router, probabilities: Floats, rng: np.random.Generator) -> Integers:
    """Return rows of MAX_WAYPOINTS candidates; a smaller set repeats its first member."""
    sets = _draw_indices(probabilities, (SET_COUNT, MAX_WAYPOINTS), rng)
    max_size = min(MIN_WAYPOINTS + 1 + int(router.requested_m // 2000), MAX_WAYPOINTS)
    sizes = rng.integers(MIN_WAYPOINTS, max_size + 1, size=(SET_COUNT, 1))
    return np.where(np.arange(MAX_WAYPOINTS) < sizes, sets, sets[:, :1])


def _draw_loop_sets(
    router: Router, candidates: Candidates, probabilities: Floats, rng: np.random.Generator
) -> Integers:
    """Order each set around its centroid, beginning after the start."""
    sets = _draw_sets(router, probabilities, rng)
    positions = candidates.positions[sets]
    centroids = positions.sum(axis=1, keepdims=True) / (MAX_WAYPOINTS + 2)
    offsets = positions - centroids
    angles = np.arctan2(offsets[..., 1], offsets[..., 0]) - np.arctan2(
        -centroids[..., 1], -centroids[..., 0]
    )
    direction = 1 if rng.random() < 0.5 else -1  # noqa: PLR2004
    return np.take_along_axis(sets, np.argsort(angles * direction % math.tau, axis=1), axis=1)


def _draw_one_way_sets(
    router: Router, candidates: Candidates, probabilities: Floats, rng: np.random.Generator
) -> Integers:
    """Draw a distant destination, then sets that lie on the way, ordered towards it."""
    distances_m = compute_norms(candidates.positions)
    appeal = probabilities * (distances_m / router.requested_m + 0.01) ** 4
    appeal /= 1 + 100 * (candidates.walk_lengths_m > 0.9 * router.requested_m)
    is_distant_poi = (candidates.pois != NEUTRAL) & (distances_m >= 0.25 * router.requested_m)
    if is_distant_poi.any():
        appeal *= is_distant_poi
    destination = int(_draw_indices(appeal, (1,), rng)[0])

    remaining_m = compute_norms(candidates.positions - candidates.positions[destination])
    is_ahead = (remaining_m < distances_m[destination]) & (distances_m < distances_m[destination])
    is_ahead[destination] = True
    sets = _draw_sets(router, probabilities * np.where(is_ahead, 1, 1e-4), rng)
    sets[:, 1] = destination
    return np.take_along_axis(sets, np.argsort(-remaining_m[sets], axis=1), axis=1)


def _score_shapes(router: Router, candidates: Candidates, sets: Integers) -> Floats:
    positions = candidates.positions[sets]
    walk_lengths_m = candidates.walk_lengths_m[sets]
    steps_m = compute_norms(positions[:, 1:] - positions[:, :-1])
    # Candidates that are close on the map can be far apart on foot.
    legs_m = np.maximum(
        steps_m * DETOUR_FACTOR, np.abs(walk_lengths_m[:, 1:] - walk_lengths_m[:, :-1])
    )
    lengths_m = walk_lengths_m[:, 0] + legs_m.sum(axis=1) + router.loop * walk_lengths_m[:, -1]
    errors = lengths_m / router.requested_m - LENGTH_TARGET
    is_crowded = (steps_m > 0) & (steps_m < 0.04 * router.requested_m)
    scores: Floats = (
        -np.maximum(3 * errors, -1.5 * errors)
        - 0.1 * is_crowded.sum(axis=1)
        - 0.4 * candidates.familiarities[sets].mean(axis=1)
    )
    if router.loop:
        x, y = positions[..., 0], positions[..., 1]
        areas_m2 = np.abs((x[:, :-1] * y[:, 1:] - x[:, 1:] * y[:, :-1]).sum(axis=1)) / 2
        scores += 4 * math.pi * areas_m2 / (lengths_m / DETOUR_FACTOR + 1) ** 2
        scores -= 8 * candidates.bridge_lengths_m[sets].max(axis=1) / router.requested_m
    return scores


def _score_waypoints(candidates: Candidates, sets: Integers, is_waypoint: Booleans) -> Floats:
    counts = is_waypoint.sum(axis=1)
    categories = np.where(is_waypoint, candidates.categories[sets], NEUTRAL)
    category_counts = (is_waypoint & _find_first_occurrences(categories)).sum(axis=1)
    total_weights = (candidates.weights[sets] * is_waypoint).sum(axis=1)
    scores: Floats = (
        1.0 * (counts > 0)
        + 0.4 * (counts >= MIN_WAYPOINTS)
        + 0.2 * category_counts
        + 0.4 * total_weights / np.maximum(counts, 1)
        + 0.04 * total_weights
    )
    return scores


def _find_first_occurrences(rows: Integers) -> Booleans:
    is_repeat = (rows[:, :, None] == rows[:, None, :]) & _IS_EARLIER_SLOT
    return np.asarray(~is_repeat.any(axis=2))
