"""Kernels that put sets of CANDIDATE_DTYPE records in walking order and score them."""

import math

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel

DETOUR_FACTOR = 1.35
# Stops closer than this fraction of the requested length force a kink between them.
MIN_STOP_SPACING = 0.04
CROWDING_PENALTY = 0.4


@compile_kernel
def order_sets(candidates: Records, sets: Integers, sizes: Integers, direction: int) -> None:
    """Sort the first `sizes[row]` members of each row of `sets` in place.

    A `direction` of 1 or -1 orders them around their centroid, beginning after the start;
    0 orders them away from the start.
    """
    keys = np.empty(sets.shape[1])
    for row, size in enumerate(sizes):
        members = sets[row, :size]
        centre_x = centre_y = 0.0
        for member in members:
            centre_x += candidates[member]["x"] / (size + 1)
            centre_y += candidates[member]["y"] / (size + 1)
        for index in range(size):
            member = members[index]
            key = candidates[member]["distance_m"]
            if direction:
                x, y = candidates[member]["x"] - centre_x, candidates[member]["y"] - centre_y
                key = direction * math.atan2(
                    centre_x * y - centre_y * x, centre_x * x + centre_y * y
                )
            while index > 0 and keys[index - 1] > key:
                keys[index], members[index] = keys[index - 1], members[index - 1]
                index -= 1
            keys[index], members[index] = key, member


@compile_kernel
def score_sets(
    candidates: Records,
    sets: Integers,
    sizes: Integers,
    requested_m: float,
    length_target: float,
    loop: bool,
) -> Floats:
    """Score each ordered set; higher is better. `length_target` is a fraction of the request."""
    scores = np.empty(len(sets))
    for row, size in enumerate(sizes):
        members = sets[row, :size]
        scores[row] = _score_shape(
            candidates, members, requested_m, length_target, loop
        ) + _score_pois(candidates, members)
    return scores


@compile_kernel
def _score_shape(
    candidates: Records, members: Integers, requested_m: float, length_target: float, loop: bool
) -> float:
    """Favour a round, unfamiliar set of the right length that needs no dead ends."""
    score = area_m2 = bridge_m = length_m = x = y = walk_m = 0.0
    poi = -1
    for member in members:
        candidate = candidates[member]
        step_m = math.hypot(candidate["x"] - x, candidate["y"] - y)
        # Candidates that are close on the map can be far apart on foot.
        length_m += max(step_m * DETOUR_FACTOR, abs(candidate["walk_m"] - walk_m))
        area_m2 += (x * candidate["y"] - y * candidate["x"]) / 2
        bridge_m = max(bridge_m, candidate["bridge_m"])
        score -= CROWDING_PENALTY * (step_m < MIN_STOP_SPACING * requested_m)
        score -= (
            3.0 * candidate["familiarity"] + 1.6 * min(candidate["relative_cost"], 1.5)
        ) / len(members)
        # Two points of one park or shore lead the route through or along it.
        score += 3 * step_m / requested_m * (poi >= 0 and candidate["poi"] == poi)
        x, y, walk_m, poi = candidate["x"], candidate["y"], candidate["walk_m"], candidate["poi"]
    if loop:
        length_m += walk_m
        score -= CROWDING_PENALTY * (math.hypot(x, y) < MIN_STOP_SPACING * requested_m)
        score += 4 * math.pi * abs(area_m2) / (length_m / DETOUR_FACTOR + 1) ** 2
        score -= 8 * bridge_m / requested_m
    error = length_m / requested_m - length_target
    return score - max(3 * error, -1.5 * error)


@compile_kernel
def _score_pois(candidates: Records, members: Integers) -> float:
    """Favour at least two different POIs, many categories and worthwhile places."""
    poi_count = category_count = 0
    total_weight = 0.0
    for index, member in enumerate(members):
        candidate = candidates[member]
        is_new_poi = is_new_category = candidate["poi"] >= 0
        for earlier in members[:index]:
            is_new_poi &= candidates[earlier]["poi"] != candidate["poi"]
            is_new_category &= candidates[earlier]["category"] != candidate["category"]
        poi_count += is_new_poi
        category_count += is_new_category
        total_weight += is_new_poi * candidate["weight"]
    return (
        10.0 * (poi_count >= 1)
        + 0.6 * (poi_count >= 2)
        + 0.6 * category_count
        + 0.4 * total_weight / max(poi_count, 1)
        + 0.04 * total_weight
    )
