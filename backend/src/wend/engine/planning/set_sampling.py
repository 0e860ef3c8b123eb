"""Draws random sets of candidates and puts each in walking order."""

import math

import numpy as np

from wend.engine import weights
from wend.engine.arrays import Floats, Integers, Records, compile_kernel
from wend.engine.planning.candidates import NEUTRAL_CATEGORY, Candidates


def compute_probabilities(candidates: Candidates, free_dead_end_m: float) -> Floats:
    """Give each category an equal share, and within it favour worthwhile, unfamiliar POIs.

    A candidate on a costly way, or behind more than `free_dead_end_m` of dead end, is drawn less.
    """
    points, poi_count = candidates.points, len(candidates.pois)
    dead_ends_m = np.maximum(points["bridge_m"] - free_dead_end_m, 0.0)
    probabilities: Floats = (
        points["weight"]
        * (1 - weights.FAMILIAR_DRAW_DISCOUNT * points["familiarity"])
        / (1 + dead_ends_m / weights.HALVING_DEAD_END_M)
        / (
            1
            + np.minimum(points["surcharge"], weights.HAZARD_SURCHARGE) / weights.HALVING_SURCHARGE
        )
    )
    # A large park is drawn more often than a small one, but not once per access point.
    groups = candidates.pois["group"]
    sorted_groups = np.sort(groups)
    group_sizes = sorted_groups.searchsorted(groups, "right") - sorted_groups.searchsorted(groups)
    probabilities[:poi_count] /= np.sqrt(group_sizes)

    totals = np.bincount(points["category"], probabilities, NEUTRAL_CATEGORY + 1)
    shares = np.full(len(totals), 1 / max(int(np.count_nonzero(totals[:NEUTRAL_CATEGORY])), 1))
    is_sparse = poi_count <= weights.MAX_SPARSE_COUNT
    shares[NEUTRAL_CATEGORY] = weights.SPARSE_NEUTRAL_SHARE if is_sparse else weights.NEUTRAL_SHARE
    probabilities *= (shares / np.maximum(totals, 1e-12))[points["category"]]
    return probabilities


def draw_sets(
    points: Records, probabilities: Floats, sizes: Integers, rng: np.random.Generator
) -> Integers:
    """Return a row of indices in `points` per set, of which the first `sizes[row]` are members.

    Sampling is stratified, so the members of a set tend to differ in category.
    """
    order = points["category"].argsort(kind="stable")
    cumulative = probabilities[order].cumsum()
    strata = np.arange(sizes.max()) + rng.random((len(sizes), sizes.max()))
    fractions = (rng.random((len(sizes), 1)) + strata / sizes[:, None]) % 1.0
    sets: Integers = order[cumulative.searchsorted(fractions * cumulative[-1])]
    return sets


@compile_kernel
def build_tours(points: Records, fixed_tour: Integers, sets: Integers, sizes: Integers) -> Integers:
    """Insert each set's members into `fixed_tour`, each where it adds the least distance.

    The first `len(fixed_tour) + sizes[row]` entries of a row of the result are its tour.
    """
    tours = np.zeros((len(sets), len(fixed_tour) + sets.shape[1]), np.int64)
    for row in range(len(sets)):
        tour, length = tours[row], len(fixed_tour)
        tour[:length] = fixed_tour
        for member in sets[row, : sizes[row]]:
            position = _find_cheapest_insertion(points, tour[:length], member)
            for index in range(length, position, -1):
                tour[index] = tour[index - 1]
            tour[position] = member
            length += 1
    return tours


@compile_kernel
def _find_cheapest_insertion(points: Records, tour: Integers, member: int) -> int:
    best_position, least_detour_m = 1, math.inf
    for position in range(1, len(tour)):
        before, after = points[tour[position - 1]], points[tour[position]]
        detour_m = (
            _measure_step_m(before, points[member])
            + _measure_step_m(points[member], after)
            - _measure_step_m(before, after)
        )
        if detour_m < least_detour_m:
            best_position, least_detour_m = position, detour_m
    return best_position


@compile_kernel
def _measure_step_m(point: Records, other: Records) -> float:
    return math.sqrt((point["x"] - other["x"]) ** 2 + (point["y"] - other["y"]) ** 2)
