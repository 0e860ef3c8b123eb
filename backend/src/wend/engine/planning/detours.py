"""Removes the spurs and small cycles that a path makes only to touch a stop."""

import math

import numpy as np

from wend.engine.arrays import Integers, Records, compile_kernel
from wend.engine.models import Category
from wend.engine.network.graph import CATEGORIES
from wend.engine.planning.path import NEUTRAL, Stop
from wend.engine.planning.router import Router

# The longest detour to remove. At a neutral stop it is a fraction of the requested length.
MAX_NEUTRAL_DETOUR = 0.25
# A POI's waypoint moves to where the detour began, which must still be in sight of the POI,
MAX_POI_DETOUR_M = 60.0
# or in the same park or on the same shore.
MAX_SCENIC_DETOUR_M = 300.0
SCENERY_FIELDS = {Category.PARK: "green", Category.WATER: "waterside"}


def remove_detours(
    router: Router, arcs: Integers, stops: list[Stop], radius_m: float
) -> tuple[Integers, list[Stop]]:
    """Return the shortened path; a moved waypoint stays within `radius_m` of the start."""
    for stop_index in range(1, len(stops) - 1):
        # The first and last arcs are partial and stay.
        low = max(stops[stop_index - 1].arc_index, 1)
        high = min(stops[stop_index + 1].arc_index, len(arcs) - 1)
        middle, access_point = stops[stop_index]
        for first, last in _find_cycles(router.graph.arcs, arcs, low, middle, high):
            if _is_removable(router, arcs[first:last], middle - first, access_point, radius_m):
                arcs = np.concatenate((arcs[:first], arcs[last:]))
                later_stops = [
                    Stop(index - (last - first), other) for index, other in stops[stop_index + 1 :]
                ]
                stops = [*stops[:stop_index], Stop(first, access_point), *later_stops]
                break
    return arcs, stops


@compile_kernel
def _find_cycles(
    records: Records, arcs: Integers, low: int, middle: int, high: int
) -> list[tuple[int, int]]:
    """Return the cycles around `middle` in `arcs[low:high]` as (first, last), longest first."""
    later_nodes = [records[arc]["head"] for arc in arcs[middle:high]]
    cycles = []
    for first in range(low, middle):
        node = records[arcs[first - 1]]["head"]
        for offset in range(len(later_nodes) - 1, -1, -1):
            if later_nodes[offset] == node:
                cycles.append((first, middle + offset + 1))
                break
    return cycles


def _is_removable(
    router: Router, detour: Integers, stop_index: int, access_point: int, radius_m: float
) -> bool:
    """`stop_index` is the number of arcs of `detour` that lead to the stop."""
    graph = router.graph
    records = graph.arcs.take(detour)
    length_m: float = sum(records["length_m"].tolist())
    if access_point == NEUTRAL:
        return length_m <= MAX_NEUTRAL_DETOUR * router.requested_m
    category = CATEGORIES[graph.access_points["category"][access_point]]
    x, y, *_ = graph.nodes.item(records["head"].item(-1))
    if (
        category == Category.VIEWPOINT
        or math.dist((x, y), router.start.position.tolist()) > radius_m
    ):
        return False
    if length_m <= MAX_POI_DETOUR_M or category not in SCENERY_FIELDS:
        return length_m <= MAX_POI_DETOUR_M
    shares: list[int] = records[SCENERY_FIELDS[category]].tolist()
    is_scenic = 255 in (min(shares[:stop_index]), min(shares[stop_index:]))
    return is_scenic and length_m <= MAX_SCENIC_DETOUR_M
