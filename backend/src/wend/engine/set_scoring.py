"""Kernels that put random sets of candidates in walking order and score them."""

import math

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel

CANDIDATE_DTYPE = np.dtype(
    [
        ("node", "i4"),
        ("access_point", "i4"),  # negative, like poi, for a neutral point
        ("poi", "i4"),
        ("category", "i4"),
        ("weight", "f8"),
        ("x", "f8"),  # relative to the start
        ("y", "f8"),
        ("distance_m", "f8"),
        ("walk_m", "f8"),  # the length of the cheapest path from the start
        ("bridge_m", "f8"),  # the part of walk_m that a loop has to retrace
        ("relative_cost", "f8"),  # the cost of that path per metre; 1 is typical
        ("familiarity", "f8"),  # 0 to 1
    ]
)
DETOUR_FACTOR = 1.35
# Sets aim short of the requested length, which leaves the length fit room to choose good
# ground. That search grows with the square of the gap, so long routes leave less.
MIN_LENGTH_TARGET = 0.6
MAX_LENGTH_TARGET = 0.85
LENGTH_TARGET_PER_M = 0.000015
# Stops closer than this fraction of the requested length force a kink between them.
MIN_STOP_SPACING = 0.04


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
    candidates: Records, sets: Integers, sizes: Integers, requested_m: float, loop: bool
) -> Floats:
    """Score each ordered set; higher is better."""
    scores = np.empty(len(sets))
    for row, size in enumerate(sizes):
        members = sets[row, :size]
        scores[row] = _score_shape(candidates, members, requested_m, loop) + _score_pois(
            candidates, members
        )
    return scores


@compile_kernel
def _score_shape(candidates: Records, members: Integers, requested_m: float, loop: bool) -> float:
    """Favour a round, unfamiliar set of the right length that needs no dead ends."""
    score = area_m2 = bridge_m = length_m = x = y = walk_m = 0.0
    for member in members:
        candidate = candidates[member]
        step_m = math.hypot(candidate["x"] - x, candidate["y"] - y)
        # Candidates that are close on the map can be far apart on foot.
        length_m += max(step_m * DETOUR_FACTOR, abs(candidate["walk_m"] - walk_m))
        area_m2 += (x * candidate["y"] - y * candidate["x"]) / 2
        bridge_m = max(bridge_m, candidate["bridge_m"])
        score -= 0.15 * (step_m < MIN_STOP_SPACING * requested_m)
        score -= (
            0.4 * candidate["familiarity"] + 1.6 * min(candidate["relative_cost"], 1.5)
        ) / len(members)
        x, y, walk_m = candidate["x"], candidate["y"], candidate["walk_m"]
    if loop:
        length_m += walk_m
        score += 4 * math.pi * abs(area_m2) / (length_m / DETOUR_FACTOR + 1) ** 2
        score -= 8 * bridge_m / requested_m
    target = min(MIN_LENGTH_TARGET + LENGTH_TARGET_PER_M * requested_m, MAX_LENGTH_TARGET)
    error = length_m / requested_m - target
    return score - max(3 * error, -1.5 * error)


@compile_kernel
def _score_pois(candidates: Records, members: Integers) -> float:
    """Favour at least two different POIs, many categories and worthwhile places."""
    poi_count = category_count = revisit_count = 0
    total_weight = 0.0
    for index, member in enumerate(members):
        candidate = candidates[member]
        is_new_poi = is_new_category = candidate["poi"] >= 0
        for earlier in members[:index]:
            is_new_poi &= candidates[earlier]["poi"] != candidate["poi"]
            is_new_category &= candidates[earlier]["category"] != candidate["category"]
        if index and candidate["poi"] >= 0:
            # Two points of one park or shore lead the route through or along it.
            previous = candidates[members[index - 1]]
            revisit_count += (
                previous["poi"] == candidate["poi"] and previous["node"] != candidate["node"]
            )
        poi_count += is_new_poi
        category_count += is_new_category
        total_weight += is_new_poi * candidate["weight"]
    return (
        10.0 * (poi_count >= 1)
        + 0.6 * (poi_count >= 2)
        + 0.6 * category_count
        + 0.2 * min(revisit_count, 2)
        + 0.4 * total_weight / max(poi_count, 1)
        + 0.04 * total_weight
    )
