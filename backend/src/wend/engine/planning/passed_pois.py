"""Makes up for dropped or missing waypoints with candidates that a path passes anyway."""

from wend.engine.arrays import Integers, Records, compile_kernel
from wend.engine.planning.path import NEUTRAL, Stop
from wend.engine.planning.router import Router
from wend.engine.planning.selection import MAX_WAYPOINTS
from wend.engine.planning.set_scoring import MIN_STOP_SPACING

# A plaque or a flower bed is added only to a path that has no other POI.
MIN_WEIGHT = 0.1


def add_passed_pois(
    router: Router, candidates: Records, arcs: Integers, stops: list[Stop], poi_count: int
) -> list[Stop]:
    """Return `stops` with POIs along `arcs`: of missing categories, then up to `poi_count`."""
    poi_stops = [stop for stop in stops if stop.access_point != NEUTRAL]
    has_neutral_end = not router.loop and stops[-1].access_point == NEUTRAL
    max_count = MAX_WAYPOINTS - has_neutral_end
    if len(poi_stops) >= (max_count if router.has_several_categories else poi_count):
        return stops

    graph = router.graph
    visited = [graph.access_points.item(stop.access_point) for stop in poi_stops]
    pois = {poi for _, _, poi, *_ in visited}
    categories = {category for *_, category in visited}
    offsets_m = [0.0, *graph.arcs["length_m"][arcs].cumsum().tolist()]
    taken_offsets_m = [0.0, offsets_m[-1], *(offsets_m[stop.arc_index] for stop in poi_stops)]
    passed = sorted(_list_passed(graph.arcs, arcs, candidates), reverse=True)
    added_stops: list[Stop] = []

    def add_stop(arc_index: int, access_point: int, poi: int, category: int) -> None:
        added_stops.append(Stop(arc_index, access_point))
        pois.add(poi)
        categories.add(category)
        taken_offsets_m.append(offsets_m[arc_index])

    min_spacing_m = MIN_STOP_SPACING * router.requested_m
    for count_limit, requires_new_category in ((max_count, True), (poi_count, False)):
        for weight, arc_index, access_point, poi, category in passed:
            if len(poi_stops) + len(added_stops) >= count_limit or weight < MIN_WEIGHT:
                break
            if poi in pois or (requires_new_category and category in categories):
                continue
            if all(abs(offsets_m[arc_index] - other) >= min_spacing_m for other in taken_offsets_m):
                add_stop(arc_index, access_point, poi, category)
    if passed and not pois:
        add_stop(*passed[0][1:])
    return sorted(stops + added_stops, key=lambda stop: stop.arc_index)


@compile_kernel
def _list_passed(
    records: Records, arcs: Integers, candidates: Records
) -> list[tuple[float, int, int, int, int]]:
    """Return (weight, arc_index, access_point, poi, category) of the POIs between `arcs`."""
    arc_indices = {records[arcs[index - 1]]["head"]: index for index in range(1, len(arcs))}
    return [
        (
            candidate["weight"],
            arc_indices[candidate["node"]],
            candidate["access_point"],
            candidate["poi"],
            candidate["category"],
        )
        for candidate in candidates
        if candidate["poi"] >= 0 and candidate["node"] in arc_indices
    ]
