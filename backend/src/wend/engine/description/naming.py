"""Default names of routes and of waypoints."""

import math
from collections import defaultdict
from collections.abc import Iterator
from itertools import combinations

import numpy as np

from wend.engine.description.models import Highlight, HighlightType
from wend.engine.description.traversal import Traversal
from wend.engine.models import Category, GenerationRequest
from wend.engine.network.facts import POI_KINDS, PoiKind
from wend.engine.network.graph import CATEGORIES, NO_NAME, Graph
from wend.engine.planning.plan import PlannedWaypoint

MAX_NAME_LENGTH = 60
BUSINESSES = {Category.CAFE, Category.RESTAURANT}
# A park, shore or landmark says more about a walk than a business does.
BUSINESS_WEIGHT = 0.1
# Above any POI's weight, which is at most 1.
REQUIRED_STOP_WEIGHT = 2.0
MAX_STREET_COUNT = 3
MAX_HIGHLIGHT_COUNT = 3
# An unnamed waypoint is located by a street within this distance along the line.
MAX_STREET_DISTANCE_M = 300.0
COMPASS_DIRECTIONS = (
    "north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west",
)  # fmt: skip

_LABEL_BY_CATEGORY = {
    Category.PARK: "Green space",
    Category.HISTORIC: "Landmark",
    Category.WATER: "Waterside",
    Category.CAFE: "Café",
    Category.RESTAURANT: "Restaurant",
    Category.VIEWPOINT: "Viewpoint",
}
_LABEL_BY_KIND = {kind: kind.replace("_", " ").capitalize() for kind in PoiKind} | {
    PoiKind.CAFE: "Café",
    PoiKind.COAST: "Seafront",
    PoiKind.RIVER: "Riverside",
    PoiKind.ICE_CREAM: "Ice cream shop",
}


def build_waypoint_name(traversal: Traversal, waypoint: PlannedWaypoint) -> str:
    """Return the waypoint's own name, or else its kind and the nearest street."""
    graph = traversal.graph
    if waypoint.location is not None:
        name, label = waypoint.location.name, "Your place"
    elif waypoint.access_point is not None:
        access_point = graph.access_points[waypoint.access_point]
        kind = POI_KINDS[graph.pois["kind"].item(access_point["poi"])]
        name, label = graph.get_name(int(access_point["name"])), _LABEL_BY_KIND[kind]
        if kind is PoiKind.UNKNOWN:
            label = _LABEL_BY_CATEGORY[CATEGORIES[access_point["category"]]]
    else:
        return "Waypoint"
    if name:
        return name
    street_name = _find_nearest_street_name(traversal, waypoint.point_index)
    return f"{label} near {street_name}" if street_name else label


def build_route_name(
    traversal: Traversal,
    waypoints: list[PlannedWaypoint],
    highlights: list[Highlight],
    request: GenerationRequest,
) -> str:
    """Return the best name that no recent route has, or else the least recently used one."""
    used_names = []
    for name in _generate_route_names(traversal, waypoints, highlights, request.itinerary.is_loop):
        if name not in request.recent_names:
            return name
        used_names.append(name)
    return max(used_names, key=request.recent_names.index)


def _generate_route_names(
    traversal: Traversal,
    waypoints: list[PlannedWaypoint],
    highlights: list[Highlight],
    is_loop: bool,
) -> Iterator[str]:
    """Yield at least one name, the best first."""
    template = "{} loop" if is_loop else "Walk via {}"
    destination = None if is_loop else _get_subject(traversal.graph, waypoints[-1])
    if destination:
        yield _shorten_subject("Walk to {}", destination)
    sights = [item.name for item in highlights if item.type is HighlightType.NOTABLE_PLACE]
    ranked = sorted(waypoints, key=lambda waypoint: -_rank_waypoint(traversal.graph, waypoint))
    places = [_get_subject(traversal.graph, waypoint) for waypoint in ranked]
    subjects: list[str] = []
    for subject in _generate_subjects(traversal, [*places, *sights[:MAX_HIGHLIGHT_COUNT]]):
        if subject == destination or subject in subjects:
            continue
        subjects.append(subject)
        if not destination:
            yield _shorten_subject(template, subject)

    direction = _find_compass_direction(traversal)
    if destination:
        longer_names = [f"Walk to {destination} via {subject}" for subject in subjects]
    else:
        longer_names = [template.format(" and ".join(pair)) for pair in combinations(subjects, 2)]
        directed = f"Loop {direction} via {{}}" if is_loop else f"Walk {direction} via {{}}"
        longer_names += map(directed.format, subjects)
    yield from (name for name in longer_names if len(name) <= MAX_NAME_LENGTH)
    if not destination:
        yield f"{'Loop' if is_loop else 'Walk'} to the {direction}"


def _find_compass_direction(traversal: Traversal) -> str:
    """Return where the line lies, seen from its start."""
    positions = traversal.line.positions
    east_m, north_m = (positions.mean(axis=0) - positions[0]).tolist()
    turns = math.atan2(east_m, north_m) / math.tau
    return COMPASS_DIRECTIONS[round(turns * len(COMPASS_DIRECTIONS)) % len(COMPASS_DIRECTIONS)]


def _generate_subjects(traversal: Traversal, place_names: list[str | None]) -> Iterator[str]:
    """Yield `place_names`, then the streets that the line follows longest."""
    yield from filter(None, place_names)
    lengths_m: defaultdict[int, float] = defaultdict(float)
    names = traversal.shapes["name"].tolist()
    for name, length_m in zip(names, np.diff(traversal.offsets_m).tolist(), strict=True):
        lengths_m[name] += length_m
    lengths_m.pop(NO_NAME, None)
    longest = sorted(lengths_m, key=lengths_m.__getitem__, reverse=True)[:MAX_STREET_COUNT]
    yield from filter(None, map(traversal.get_name, longest))


def _get_subject(graph: Graph, waypoint: PlannedWaypoint) -> str | None:
    """Return the waypoint's own name, unless it is a branch of a chain."""
    if waypoint.location is not None:
        return waypoint.location.name
    if waypoint.access_point is None:
        return None
    access_point = graph.access_points[waypoint.access_point]
    is_chain = graph.pois["brand"].item(access_point["poi"]) != NO_NAME
    return None if is_chain else graph.get_name(int(access_point["name"]))


def _rank_waypoint(graph: Graph, waypoint: PlannedWaypoint) -> float:
    """Required stops outrank every POI."""
    if waypoint.access_point is None:
        return REQUIRED_STOP_WEIGHT
    access_point = graph.access_points[waypoint.access_point]
    is_business = CATEGORIES[access_point["category"]] in BUSINESSES
    return float(access_point["weight"]) * (BUSINESS_WEIGHT if is_business else 1.0)


def _find_nearest_street_name(traversal: Traversal, point_index: int) -> str | None:
    offset_m, names = traversal.line.offsets_m[point_index], traversal.shapes["name"]
    gaps_m = np.maximum(traversal.offsets_m[:-1] - offset_m, offset_m - traversal.offsets_m[1:])
    gaps_m[names == NO_NAME] = np.inf
    nearest = int(gaps_m.argmin())
    is_near = gaps_m[nearest] <= MAX_STREET_DISTANCE_M
    return traversal.get_name(names.item(nearest)) if is_near else None


def _shorten_subject(template: str, subject: str) -> str:
    max_length = MAX_NAME_LENGTH - len(template.format(""))
    if len(subject) > max_length:
        subject = subject[: max_length - 1].rstrip() + "…"
    return template.format(subject)
