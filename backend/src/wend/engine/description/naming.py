"""Default names of routes and of unnamed waypoints."""

from collections import defaultdict

from wend.engine.models import Category
from wend.engine.network.graph import CATEGORIES, NO_NAME, Graph
from wend.engine.planning.plan import RoutePlan

MAX_NAME_LENGTH = 60
NEUTRAL_NAME = "Waypoint"
BUSINESSES = {Category.CAFE, Category.RESTAURANT}
BUSINESS_WEIGHT = 0.1
GENERIC_NAMES = {
    Category.PARK: "Green space",
    Category.HISTORIC: "Landmark",
    Category.WATER: "Waterside",
    Category.CAFE: "Café",
    Category.RESTAURANT: "Restaurant",
    Category.VIEWPOINT: "Viewpoint",
}


def build_poi_name(graph: Graph, plan: RoutePlan, access_point: int, point_index: int) -> str:
    """Return the POI's name, or else its kind and the street at `point_index`."""
    *_, name_index, _, category_index = graph.access_points.item(access_point)
    if name := graph.get_name(name_index):
        return name
    generic_name = GENERIC_NAMES[CATEGORIES[category_index]]
    arc_index = int(plan.line.arc_starts.searchsorted(point_index))
    nearby_arcs = plan.arcs[max(arc_index - 1, 0) : arc_index + 1]
    street_name = graph.get_name(max(graph.shapes["name"][nearby_arcs].tolist()))
    return f"{generic_name} near {street_name}" if street_name else generic_name


def build_route_name(graph: Graph, plan: RoutePlan, *, loop: bool) -> str:
    """Name a route after its destination, its best named POI or its longest street."""
    end = plan.waypoints[-1]
    if not loop and end.access_point is not None:
        destination = graph.get_name(int(graph.access_points["name"][end.access_point]))
        if destination:
            return _format_name("Walk to {}", destination)
    subject = _find_best_poi_name(graph, plan) or _find_longest_street_name(graph, plan)
    if subject is None:
        return "Local loop" if loop else "Local walk"
    return _format_name("{} loop" if loop else "Walk via {}", subject)


def _find_best_poi_name(graph: Graph, plan: RoutePlan) -> str | None:
    """Prefer a park, shore or landmark, which says more about a walk than a business does."""
    records = [
        graph.access_points.item(waypoint.access_point)
        for waypoint in plan.waypoints
        if waypoint.access_point is not None
    ]
    ranked_names = [
        (weight * (BUSINESS_WEIGHT if CATEGORIES[category] in BUSINESSES else 1.0), name)
        for *_, name, weight, category in records
        if name != NO_NAME
    ]
    return graph.get_name(max(ranked_names)[1]) if ranked_names else None


def _find_longest_street_name(graph: Graph, plan: RoutePlan) -> str | None:
    lengths_m: defaultdict[int, float] = defaultdict(float)
    names = graph.shapes["name"][plan.arcs].tolist()
    for name, length_m in zip(names, graph.arcs["length_m"][plan.arcs].tolist(), strict=True):
        lengths_m[name] += length_m
    lengths_m[NO_NAME] = 0.0
    return graph.get_name(max(lengths_m, key=lengths_m.__getitem__))


def _format_name(template: str, subject: str) -> str:
    max_length = MAX_NAME_LENGTH - len(template.format(""))
    if len(subject) > max_length:
        subject = subject[: max_length - 1].rstrip() + "…"
    return template.format(subject)
