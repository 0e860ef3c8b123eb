"""Makes up for dropped or missing waypoints with POIs that a path passes anyway."""

import numpy as np
from scipy.spatial.distance import cdist

from wend.engine import weights
from wend.engine.arrays import Integers, Records, compile_kernel, compute_norms
from wend.engine.network.graph import CATEGORIES
from wend.engine.planning.candidates import Candidates, list_chosen_access_points
from wend.engine.planning.context import Context
from wend.engine.planning.detours import SCENERY_FIELDS
from wend.engine.planning.path import Path, Poi, Stop


def add_passed_pois(
    context: Context, candidates: Candidates, arcs: Integers, stops: list[Stop], poi_count: int
) -> list[Stop]:
    """Return `stops` with candidates on `arcs`: of missing categories, then up to `poi_count`."""
    pois = [stop.poi for stop in stops if stop.poi]
    max_count = _get_max_poi_count(context, stops)
    poi_count = min(poi_count, max_count)
    has_one_category = len(set(context.request.categories)) == 1
    if len(pois) >= (poi_count if has_one_category else max_count):
        return stops
    # The arc before an anchor is not walked as far as its head.
    cut_indices = {stop.arc_index for stop in stops if stop.anchor}
    passed = [
        (weight, arc_index, Poi(access_point, group, category, weight))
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
    for count_limit, requires_new_category in ((max_count, True), (poi_count, False)):
        for weight, arc_index, poi in passed:
            if len(pois) >= count_limit or weight < weights.MIN_POI_WEIGHT:
                break
            is_duplicate = any(
                other.group == poi.group
                or (requires_new_category and other.category == poi.category)
                for other in pois
            )
            if not is_duplicate and all(
                abs(offsets_m[arc_index] - offsets_m[stop.arc_index]) >= min_spacing_m
                for stop in stops
                if stop.poi or stop.anchor or stop.arc_index == len(arcs)
            ):
                pois.append(poi)
                stops.append(Stop(arc_index, poi))
    if not pois and max_count:
        _, arc_index, poi = passed[0]
        stops.append(Stop(arc_index, poi))
    return sorted(stops, key=lambda stop: stop.arc_index)


def add_nearby_pois(context: Context, path: Path) -> list[Stop]:
    """Return the stops of `path`, and a POI beside it of each chosen category that they lack.

    Unlike a candidate, such a POI may lie at any distance from the start.
    """
    pois = [stop.poi for stop in path.stops if stop.poi]
    missing = set(context.request.categories) - {CATEGORIES[poi.category] for poi in pois}
    free_count = _get_max_poi_count(context, path.stops) - len(pois)
    if not missing or free_count <= 0 or len(path.arcs) < 2:
        return path.stops

    reach_m = compute_norms(path.samples - context.router.centre).max()
    indices = list_chosen_access_points(context, reach_m + weights.SCENIC_PASSING_DISTANCE_M)
    categories = context.graph.access_points["category"][indices]
    found = [
        _find_nearby_poi(context, path, indices[categories == CATEGORIES.index(category)])
        for category in sorted(missing)
    ]
    added = [stop for stop in found if stop is not None][:free_count]
    return sorted([*added, *path.stops], key=lambda stop: stop.arc_index)


def _find_nearby_poi(context: Context, path: Path, access_indices: Integers) -> Stop | None:
    """Return a stop at the worthiest of some access points of one category that `path` passes."""
    graph = context.graph
    if not len(access_indices):
        return None
    access_points = graph.access_points.take(access_indices)
    # Stop `i` lies at the head of arc `i - 1`, unless an anchor cuts that arc.
    arc_indices = np.setdiff1d(
        np.arange(1, len(path.arcs)), [stop.arc_index for stop in path.stops if stop.anchor]
    )
    arcs = graph.arcs.take(path.arcs[arc_indices - 1])
    max_distances_m = np.full(len(arcs), weights.PASSING_DISTANCE_M)
    if field := SCENERY_FIELDS.get(CATEGORIES[access_points["category"][0]]):
        max_distances_m[arcs[field] > weights.MIN_SCENIC_SHARE] = weights.SCENIC_PASSING_DISTANCE_M

    distances_m = cdist(
        graph.get_positions(access_points["node"]), graph.get_positions(arcs["head"])
    )
    rows, columns = np.nonzero(distances_m <= max_distances_m)
    if not len(rows):
        return None
    best = np.lexsort((distances_m[rows, columns], -access_points["weight"][rows]))[0]
    access_point = access_points[rows[best]]
    poi = Poi(
        int(access_indices[rows[best]]),
        int(access_point["group"]),
        int(access_point["category"]),
        float(access_point["weight"]),
    )
    return Stop(int(arc_indices[columns[best]]), poi)


def _get_max_poi_count(context: Context, stops: list[Stop]) -> int:
    """A neutral end is a waypoint too."""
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
