"""Estimates how good a walk each tour of candidates would make, before any path is searched.

A tour is an array of indices in `points`, CANDIDATE_DTYPE records, from the start to the end.
"""

import math
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel
from wend.engine.weights import SetWeights


class TourGoal(NamedTuple):
    """What the request asks of a tour.

    Attributes:
        target_length_m: The ideal result of `estimate_length_m`.
        climb_reward: Points per metre of height between stops, per metre requested.
        first_anchor: The index in `points` from which on they are anchors.
    """

    requested_m: float
    target_length_m: float
    is_loop: bool
    climb_reward: float
    first_anchor: int


@compile_kernel
def score_tours(
    points: Records, tours: Integers, lengths: Integers, goal: TourGoal, weights: SetWeights
) -> Floats:
    """Score the first `lengths[row]` entries of each row of `tours`; higher is better."""
    scores = np.empty(len(tours))
    for row in range(len(tours)):
        tour = tours[row, : lengths[row]]
        scores[row] = (
            _score_shape(points, tour, goal, weights)
            + _score_steps(points, tour, goal, weights)
            + _score_ground(points, tour, goal, weights)
            + _score_pois(points, tour, weights)
        )
    return scores


@compile_kernel
def estimate_length_m(points: Records, tour: Integers, detour_factor: float) -> float:
    length_m = 0.0
    for index in range(1, len(tour)):
        previous, point = points[tour[index - 1]], points[tour[index]]
        # Points that are close on the map can be far apart on foot.
        least_walk_m = abs(point["walk_m"] - previous["walk_m"])
        length_m += max(_measure_step_m(previous, point) * detour_factor, least_walk_m)
    return length_m


@compile_kernel
def _score_shape(points: Records, tour: Integers, goal: TourGoal, weights: SetWeights) -> float:
    """Favour the target length and, in a loop, a round shape."""
    length_m = estimate_length_m(points, tour, weights.detour_factor)
    error = (length_m - goal.target_length_m) / goal.requested_m
    score = -max(weights.too_long_penalty * error, -weights.too_short_penalty * error)
    if not goal.is_loop:
        return score

    area_m2 = 0.0
    for index in range(1, len(tour)):
        previous, point = points[tour[index - 1]], points[tour[index]]
        area_m2 += (previous["x"] * point["y"] - previous["y"] * point["x"]) / 2
    circle_area_m2 = (length_m / weights.detour_factor + 1) ** 2 / (4 * math.pi)
    return score + weights.roundness_reward * abs(area_m2) / circle_area_m2


@compile_kernel
def _score_steps(points: Records, tour: Integers, goal: TourGoal, weights: SetWeights) -> float:
    """Favour well-spaced stops, the preferred climb, and steps within one park or shore."""
    score = 0.0
    for index in range(1, len(tour)):
        previous, point = points[tour[index - 1]], points[tour[index]]
        step_ratio = _measure_step_m(previous, point) / goal.requested_m
        if step_ratio < weights.min_spacing_ratio:
            score -= weights.stop_spacing_penalty
        if point["is_scenery"] and point["group"] == previous["group"]:
            score += weights.same_place_reward * step_ratio
        score += (
            goal.climb_reward * abs(point["height_m"] - previous["height_m"]) / goal.requested_m
        )
    return score


@compile_kernel
def _score_ground(points: Records, tour: Integers, goal: TourGoal, weights: SetWeights) -> float:
    """Favour members that are unfamiliar, cheap to reach and pass, and not behind a dead end."""
    penalty = dead_end_m = 0.0
    member_count = 0
    for index in tour:
        if index < goal.first_anchor:
            point = points[index]
            member_count += 1
            dead_end_m = max(dead_end_m, point["bridge_m"])
            penalty += (
                weights.familiarity_penalty * point["familiarity"]
                + weights.relative_cost_penalty
                * min(point["relative_cost"], weights.max_relative_cost)
                + weights.surcharge_penalty * min(point["surcharge"], weights.max_surcharge)
            )
    dead_end_penalty = goal.is_loop * weights.dead_end_penalty * dead_end_m / goal.requested_m
    return -penalty / member_count - dead_end_penalty


@compile_kernel
def _score_pois(points: Records, tour: Integers, weights: SetWeights) -> float:
    """Favour at least two different POIs, many categories and worthwhile places."""
    poi_count = category_count = 0
    total_weight = 0.0
    for position, index in enumerate(tour):
        point = points[index]
        is_new_poi = is_new_category = _is_poi(point)
        for earlier in tour[:position]:
            is_new_poi &= points[earlier]["group"] != point["group"]
            is_new_category &= points[earlier]["category"] != point["category"]
        poi_count += is_new_poi
        category_count += is_new_category
        total_weight += is_new_poi * point["weight"]
    return (
        weights.first_poi_reward * (poi_count >= 1)
        + weights.second_poi_reward * (poi_count >= 2)
        + weights.category_reward * category_count
        + weights.mean_weight_reward * total_weight / max(poi_count, 1)
        + weights.total_weight_reward * total_weight
    )


@compile_kernel
def _is_poi(point: Records) -> bool:
    return bool(point["access_point"] >= 0)


@compile_kernel
def _measure_step_m(point: Records, other: Records) -> float:
    return math.sqrt((point["x"] - other["x"]) ** 2 + (point["y"] - other["y"]) ** 2)
