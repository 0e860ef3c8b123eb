"""Removes the spurs and small cycles that a path makes only to touch a stop."""

import math

import numpy as np

from wend.engine.arrays import Integers
from wend.engine.graph import CATEGORIES
from wend.engine.models import Category
from wend.engine.path import NEUTRAL, Stop
from wend.engine.router import Router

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
        nodes = router.graph.arcs["head"][arcs[low - 1 : high]].tolist()
        later_indices = dict(
            zip(nodes[middle - low + 1 :], range(middle + 1, high + 1), strict=False)
        )
        for first, node in enumerate(nodes[: max(middle - low, 0)], start=low):
            last = later_indices.get(node)
            if last is not None and _is_removable(router, arcs[first:last], access_point, radius_m):
                arcs = np.concatenate((arcs[:first], arcs[last:]))
                later_stops = [
                    Stop(index - (last - first), other) for index, other in stops[stop_index + 1 :]
                ]
                stops = [*stops[:stop_index], Stop(first, access_point), *later_stops]
                break
    return arcs, stops


def _is_removable(router: Router, detour: Integers, access_point: int, radius_m: float) -> bool:
    graph = router.graph
    records = graph.arcs.take(detour)
    length_m = float(records["length_m"].sum())
    if access_point == NEUTRAL:
        return length_m <= MAX_NEUTRAL_DETOUR * router.requested_m
    category = CATEGORIES[graph.access_points["category"][access_point]]
    base = graph.nodes[records["head"][-1]]
    if (
        category == Category.VIEWPOINT
        or math.dist((base["x"], base["y"]), router.start.position) > radius_m
    ):
        return False
    is_scenic = category in SCENERY_FIELDS and records[SCENERY_FIELDS[category]].min() == 255
    return length_m <= (MAX_SCENIC_DETOUR_M if is_scenic else MAX_POI_DETOUR_M)
