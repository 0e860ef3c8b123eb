"""Default names of routes and of unnamed waypoints."""

import numpy as np

from wend.engine.graph import NO_NAME, Graph
from wend.engine.models import Category
from wend.engine.path import NEUTRAL, Path

MAX_NAME_LENGTH = 60
NEUTRAL_NAME = "Waypoint"
GENERIC_NAMES = {
    Category.PARK: "Green space",
    Category.HISTORIC: "Landmark",
    Category.WATER: "Waterside",
    Category.CAFE: "Café",
    Category.RESTAURANT: "Restaurant",
    Category.VIEWPOINT: "Viewpoint",
}


def get_waypoint_name(name: str | None, category: Category) -> str:
    return name or GENERIC_NAMES[category]


def build_route_name(graph: Graph, path: Path, *, loop: bool) -> str:
    """Name a route after its destination, its best named POI or its longest street."""
    end = path.stops[-1]
    if not loop and end.access_point != NEUTRAL:
        destination = graph.get_name(int(graph.access_points["name"][end.access_point]))
        if destination:
            return _format_name("Walk to {}", destination)
    subject = _find_best_poi_name(graph, path) or _find_longest_street_name(graph, path)
    if subject is None:
        return "Local loop" if loop else "Local walk"
    return _format_name("{} loop" if loop else "Walk via {}", subject)


def _find_best_poi_name(graph: Graph, path: Path) -> str | None:
    records = [graph.access_points[stop.access_point] for stop in path.get_poi_stops()]
    named_records = [record for record in records if record["name"] != NO_NAME]
    if not named_records:
        return None
    return graph.get_name(int(max(named_records, key=lambda record: record["weight"])["name"]))


def _find_longest_street_name(graph: Graph, path: Path) -> str | None:
    names, name_indices = np.unique(graph.shapes["name"][path.arcs], return_inverse=True)
    lengths_m = np.bincount(name_indices, np.diff(path.offsets_m)) * (names != NO_NAME)
    return graph.get_name(int(names[lengths_m.argmax()]))


def _format_name(template: str, subject: str) -> str:
    max_length = MAX_NAME_LENGTH - len(template.format(""))
    if len(subject) > max_length:
        subject = subject[: max_length - 1].rstrip() + "…"
    return template.format(subject)
