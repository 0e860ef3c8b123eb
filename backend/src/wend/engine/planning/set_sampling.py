"""Kernels that draw random sets of candidates."""

import math

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel

# Neutral draws round out a set whose POIs are few or lie in a cluster.
NEUTRAL_SHARE = 0.25
SPARSE_NEUTRAL_SHARE = 0.8
MAX_SPARSE_COUNT = 10


@compile_kernel
def compute_probabilities(
    candidates: Records, sorted_pois: Integers, stem_m: float, neutral_category: int
) -> Floats:
    """Give each category an equal share, and within it favour worthwhile, unfamiliar POIs.

    A candidate behind more than `stem_m` of dead end is drawn less often.
    """
    weights, totals = np.empty(len(candidates)), np.zeros(neutral_category + 1)
    category_count = access_point_count = 0
    for index, candidate in enumerate(candidates):
        poi, category = candidate["poi"], candidate["category"]
        sibling_count = np.searchsorted(sorted_pois, poi + 1) - np.searchsorted(
            sorted_pois, np.int64(poi)
        )
        weight = (
            candidate["weight"] * (1 - 0.7 * candidate["familiarity"]) / math.sqrt(sibling_count)
        )
        weights[index] = weight / (1 + max(candidate["bridge_m"] - stem_m, 0.0) / 20)
        access_point_count += category != neutral_category
        category_count += category != neutral_category and totals[category] == 0
        totals[category] += weights[index]

    neutral_share = (
        SPARSE_NEUTRAL_SHARE if access_point_count <= MAX_SPARSE_COUNT else NEUTRAL_SHARE
    )
    for index, candidate in enumerate(candidates):
        category = candidate["category"]
        share = neutral_share if category == neutral_category else 1 / category_count
        weights[index] *= share / totals[category]
    return weights


@compile_kernel
def draw_sets(
    probabilities: Floats, uniforms: Floats, min_size: int, max_size: int
) -> tuple[Integers, Integers]:
    """Return a set of candidate indices per row of `uniforms`, and the size of each set.

    A row holds `max_size + 2` or more numbers from 0 to 1. Sampling is stratified, so the members
    of a set tend to differ in category when the candidates are sorted by it.
    """
    cumulative = np.cumsum(probabilities)
    sets, sizes = np.zeros((len(uniforms), max_size), np.int64), np.empty(len(uniforms), np.int64)
    for row in range(len(uniforms)):
        sizes[row] = min_size + int(uniforms[row, -1] * (max_size - min_size + 1))
        for index in range(sizes[row]):
            fraction = (uniforms[row, -2] + (index + uniforms[row, index]) / sizes[row]) % 1.0
            sets[row, index] = np.searchsorted(cumulative, fraction * cumulative[-1])
    return sets, sizes
