"""Chooses which of the POIs along a finished path are its waypoints. The line does not change."""

import numpy as np
from scipy.spatial import KDTree

from wend.engine import rules, weights
from wend.engine.arrays import Floats, Integers, Records, compute_norms
from wend.engine.network.graph import CATEGORIES, NO_NAME
from wend.engine.planning.candidates import list_chosen_access_points
from wend.engine.planning.context import Context
from wend.engine.planning.detours import SCENERY_FIELDS
from wend.engine.planning.passed_pois import get_max_poi_count
from wend.engine.planning.path import Path, Poi, Stop


def choose_listed_stops(context: Context, path: Path) -> list[Stop]:
    """Return the stops of `path`, with named POIs beside it in place of unnamed or missing ones.

    Unlike a candidate, such a POI may lie at any distance from the start.
    """
    # The end stays whatever it is, so that a one-way walk keeps its destination.
    unnamed = [stop for stop in path.stops[:-1] if _is_unnamed_poi(context, stop)]
    stops = [stop for stop in path.stops[:-1] if not _is_unnamed_poi(context, stop)]
    stops.append(path.stops[-1])
    missing_categories = _list_missing_categories(context, stops)
    if len(_list_pois(stops)) >= rules.MIN_WAYPOINTS and not missing_categories:
        return stops

    max_count = get_max_poi_count(context, stops)
    nearby = _list_nearby_stops(context, path)
    named = [stop for stop in nearby if _is_worth_listing(context, stop)]
    for category in missing_categories:
        options = [stop for stop in (*named, *unnamed, *nearby) if _has_category(stop, category)]
        if options and len(_list_pois(stops)) < max_count:
            spaced = (stop for stop in options if _is_well_spaced(context, path, stop, stops))
            stops.append(next(spaced, options[0]))

    for stop in named:
        if len(_list_pois(stops)) >= min(rules.MIN_WAYPOINTS, max_count):
            break
        if _is_new_place(stop, stops) and _is_well_spaced(context, path, stop, stops):
            stops.append(stop)
    if not _list_pois(stops):
        stops += unnamed[:1]
    return sorted(stops, key=lambda stop: stop.arc_index)


def _list_pois(stops: list[Stop]) -> list[Poi]:
    return [stop.poi for stop in stops if stop.poi]


def _has_category(stop: Stop, category: int) -> bool:
    return stop.poi is not None and stop.poi.category == category


def _is_unnamed_poi(context: Context, stop: Stop) -> bool:
    names = context.graph.access_points["name"]
    return stop.poi is not None and names.item(stop.poi.access_point) == NO_NAME


def _is_worth_listing(context: Context, stop: Stop) -> bool:
    is_minor = stop.poi is None or stop.poi.weight < weights.MIN_POI_WEIGHT
    return not is_minor and not _is_unnamed_poi(context, stop)


def _is_new_place(stop: Stop, stops: list[Stop]) -> bool:
    return stop.poi is not None and all(poi.group != stop.poi.group for poi in _list_pois(stops))


def _list_missing_categories(context: Context, stops: list[Stop]) -> list[int]:
    chosen = {CATEGORIES.index(category) for category in context.request.categories}
    return sorted(chosen - {poi.category for poi in _list_pois(stops)})


def _is_well_spaced(context: Context, path: Path, stop: Stop, stops: list[Stop]) -> bool:
    min_spacing_m = weights.MIN_STOP_SPACING_RATIO * context.requested_m
    return all(
        abs(path.get_offset_m(stop) - path.get_offset_m(other)) >= min_spacing_m
        for other in stops
        if other.poi or other.anchor or other.arc_index == len(path.arcs)
    )


def _list_nearby_stops(context: Context, path: Path) -> list[Stop]:
    """Return a stop per chosen access point that `path` passes, by weight and then distance."""
    graph = context.graph
    reach_m = compute_norms(path.samples - context.router.centre).max()
    indices = list_chosen_access_points(context, reach_m + weights.SCENIC_PASSING_DISTANCE_M)
    # Stop `i` lies at the head of arc `i - 1`, unless an anchor cuts that arc.
    is_node = np.ones(len(path.arcs) + 1, np.bool_)
    is_node[[0, -1, *(stop.arc_index for stop in path.stops if stop.anchor)]] = False
    arc_indices = is_node.nonzero()[0]
    if not len(indices) or not len(arc_indices):
        return []

    access_points = graph.access_points.take(indices)
    arcs = graph.arcs.take(path.arcs[arc_indices - 1])
    tree = KDTree(graph.get_positions(arcs["head"]))
    positions = graph.get_positions(access_points["node"])
    distances_m, nearest = map(
        np.asarray, tree.query(positions, distance_upper_bound=weights.SCENIC_PASSING_DISTANCE_M)
    )
    rows: Integers = np.isfinite(distances_m).nonzero()[0]
    limits_m = _compute_passing_distances_m(context, access_points[rows], arcs[nearest[rows]])
    rows = rows[distances_m[rows] <= limits_m]
    rows = rows[np.lexsort((distances_m[rows], -access_points["weight"][rows]))]
    return [
        Stop(arc_index, Poi(index, group, category, weight))
        for arc_index, index, (group, category, weight) in zip(
            arc_indices[nearest[rows]].tolist(),
            indices[rows].tolist(),
            access_points[["group", "category", "weight"]][rows].tolist(),
            strict=True,
        )
    ]


def _compute_passing_distances_m(context: Context, access_points: Records, arcs: Records) -> Floats:
    """Return how near each of `arcs` must come to the access point in the same row.

    The access points of a park or shore are sparse, so an arc in that scenery may be further
    away, but by no more than the feature's radius. A shoreline has no radius.
    """
    radii_m = context.graph.pois["radius_m"][access_points["poi"]]
    extents_m = np.where(radii_m > 0, radii_m, np.inf)
    distances_m = np.full(len(arcs), weights.PASSING_DISTANCE_M)
    for category, field in SCENERY_FIELDS.items():
        is_in_scenery = (access_points["category"] == CATEGORIES.index(category)) & (
            arcs[field] > weights.MIN_SCENIC_SHARE
        )
        distances_m[is_in_scenery] += extents_m[is_in_scenery]
    return distances_m
