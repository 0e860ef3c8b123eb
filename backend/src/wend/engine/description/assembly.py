"""Turns a RoutePlan into a GeneratedRoute."""

import numpy as np

from wend.engine.description.instructions import build_instructions
from wend.engine.description.models import GeneratedRoute, Waypoint, WaypointCategory
from wend.engine.description.naming import NEUTRAL_NAME, build_poi_name, build_route_name
from wend.engine.models import GenerationRequest
from wend.engine.network.graph import CATEGORIES, Graph
from wend.engine.network.line import to_geometry
from wend.engine.planning.plan import PlannedWaypoint, RoutePlan
from wend.engine.search.history import compute_novelty_ratio


def assemble_route(graph: Graph, plan: RoutePlan, request: GenerationRequest) -> GeneratedRoute:
    line = plan.line
    length_m = float(line.offsets_m[-1])
    green_m = np.diff(line.offsets_m[line.arc_starts]) @ graph.arcs["green"][plan.arcs] / 255
    return GeneratedRoute(
        geometry=to_geometry(line.coordinates),
        actual_km=round(length_m / 1000, 3),
        waypoints=[_build_waypoint(graph, plan, waypoint) for waypoint in plan.waypoints],
        instructions=build_instructions(graph, plan.arcs, line),
        signature=plan.signature,
        name=build_route_name(graph, plan, loop=request.itinerary.is_loop),
        has_preference_match=not request.categories
        or any(waypoint.access_point is not None for waypoint in plan.waypoints),
        green_ratio=round(min(float(green_m) / length_m, 1.0), 3),
        novelty_ratio=round(compute_novelty_ratio(line.coordinates, line.offsets_m, request), 3),
    )


def _build_waypoint(graph: Graph, plan: RoutePlan, waypoint: PlannedWaypoint) -> Waypoint:
    lat, lon = plan.line.coordinates[waypoint.point_index].tolist()
    if waypoint.access_point is None:
        name = waypoint.location.name if waypoint.location else None
        return Waypoint(name or NEUTRAL_NAME, WaypointCategory.NEUTRAL, lat, lon)
    category = CATEGORIES[graph.access_points["category"].item(waypoint.access_point)]
    name = build_poi_name(graph, plan, waypoint.access_point, waypoint.point_index)
    return Waypoint(name, WaypointCategory(category), lat, lon)
