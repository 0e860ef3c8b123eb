"""Removes the spurs and small cycles that a path makes only to touch a stop."""

import numpy as np

from wend.engine import weights
from wend.engine.arrays import Integers, Records, compile_kernel
from wend.engine.models import Category
from wend.engine.network.graph import CATEGORIES
from wend.engine.network.polyline import measure_distances_m
from wend.engine.planning.context import Context
from wend.engine.planning.path import Poi, Stop

SCENERY_FIELDS = {Category.PARK: "green", Category.WATER: "waterside"}


def remove_detours(
    context: Context, arcs: Integers, stops: list[Stop], radius_m: float
) -> tuple[Integers, list[Stop]]:
    """Return the shortened path; a moved waypoint stays within `radius_m` of the itinerary."""
    for index in range(1, len(stops) - 1):
        previous, stop, following = stops[index - 1 : index + 2]
        if stop.anchor:
            continue
        # The arcs that an anchor cuts stay.
        low = previous.arc_index + (previous.anchor is not None)
        high = min(following.arc_index - (following.anchor is not None), len(arcs) - 1)
        for first, last in _find_cycles(context.graph.arcs, arcs, low, stop.arc_index, high):
            if _is_removable(context, arcs[first:last], stop.arc_index - first, stop.poi, radius_m):
                arcs = np.concatenate((arcs[:first], arcs[last:]))
                later = [
                    each.move_to(each.arc_index - (last - first)) for each in stops[index + 1 :]
                ]
                stops = [*stops[:index], stop.move_to(first), *later]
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
    context: Context, detour: Integers, stop_index: int, poi: Poi | None, radius_m: float
) -> bool:
    """`stop_index` is the number of arcs of `detour` that lead to the stop."""
    records = context.graph.arcs.take(detour)
    length_m: float = sum(records["length_m"].tolist())
    if poi is None:
        return length_m <= weights.MAX_NEUTRAL_DETOUR_RATIO * context.requested_m
    category = CATEGORIES[poi.category]
    max_length_m = weights.MAX_POI_DETOUR_M
    if category in SCENERY_FIELDS:
        shares: list[int] = records[SCENERY_FIELDS[category]].tolist()
        if 255 in (min(shares[:stop_index]), min(shares[stop_index:])):
            max_length_m = weights.MAX_SCENIC_DETOUR_M
    if category == Category.VIEWPOINT or length_m > max_length_m:
        return False
    junction = context.graph.get_positions(records["head"][-1:])
    return bool(measure_distances_m(junction, context.anchor_positions)[0] <= radius_m)
