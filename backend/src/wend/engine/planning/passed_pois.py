"""Makes up for dropped or missing waypoints with POIs that a path passes anyway."""

import numpy as np

from wend.engine import weights
from wend.engine.arrays import Integers, Records, compile_kernel
from wend.engine.planning.candidates import Candidates
from wend.engine.planning.context import Context
from wend.engine.planning.path import Poi, Stop


def add_passed_pois(
    context: Context, candidates: Candidates, arcs: Integers, stops: list[Stop], poi_count: int
) -> list[Stop]:
    """Return `stops` with candidates on `arcs`: of missing categories, then up to `poi_count`."""
    pois = [stop.poi for stop in stops if stop.poi]
    max_count = get_max_poi_count(context, stops)
    poi_count = min(poi_count, max_count)
    has_one_category = len(set(context.request.categories)) == 1
    if len(pois) >= (poi_count if has_one_category else max_count):
        return stops
    # The arc before an anchor is not walked as far as its head.
    cut_indices = {stop.arc_index for stop in stops if stop.anchor}
    passed = [
        (weight, arc_index, access_point, group, category)
        for weight, arc_index, access_point, group, category in _list_passed(
            context.graph.arcs, arcs, candidates.pois
        )
        if arc_index not in cut_indices
    ]
    if not passed:
        return stops

    passed.sort(reverse=True)
    offsets_m = [0.0, *context.graph.arcs["length_m"][arcs].cumsum().tolist()]
    min_spacing_m = weights.MIN_STOP_SPACING_RATIO * context.requested_m
    stops = list(stops)
    groups, categories = {poi.group for poi in pois}, {poi.category for poi in pois}
    for count_limit, requires_new_category in ((max_count, True), (poi_count, False)):
        for weight, arc_index, access_point, group, category in passed:
            if len(pois) >= count_limit or weight < weights.MIN_POI_WEIGHT:
                break
            is_duplicate = group in groups or (requires_new_category and category in categories)
            if not is_duplicate and all(
                abs(offsets_m[arc_index] - offsets_m[stop.arc_index]) >= min_spacing_m
                for stop in stops
                if stop.poi or stop.anchor or stop.arc_index == len(arcs)
            ):
                pois.append(Poi(access_point, group, category, weight))
                stops.append(Stop(arc_index, pois[-1]))
                groups.add(group)
                categories.add(category)
    if not pois and max_count:
        weight, arc_index, access_point, group, category = passed[0]
        stops.append(Stop(arc_index, Poi(access_point, group, category, weight)))
    return sorted(stops, key=lambda stop: stop.arc_index)


def get_max_poi_count(context: Context, stops: list[Stop]) -> int:
    """Return how many of `stops` may be POIs; a neutral end is a waypoint too."""
    return context.max_poi_count - (stops[-1].poi is None and stops[-1].anchor is None)


@compile_kernel
def _list_passed(
    records: Records, arcs: Integers, pois: Records
) -> list[tuple[float, int, int, int, int]]:
    """Return (weight, arc_index, access_point, group, category) of the `pois` between `arcs`."""
    poi_nodes = pois["node"]
    passed = []
    for arc_index in range(1, len(arcs)):
        node = records[arcs[arc_index - 1]]["head"]
        for poi in pois[np.searchsorted(poi_nodes, node) :]:
            if poi["node"] != node:
                break
            passed.append(
                (poi["weight"], arc_index, poi["access_point"], poi["group"], poi["category"])
            )
    return passed
