"""Turns a RoutePlan into a GeneratedRoute."""

import numpy as np

from wend.engine.description.line_description import describe_line
from wend.engine.description.models import (
    GeneratedRoute,
    RouteWarning,
    ScheduledRange,
    Waypoint,
    WaypointCategory,
)
from wend.engine.description.naming import build_route_name, build_waypoint_name
from wend.engine.description.seasons import build_weekly_schedule
from wend.engine.description.traversal import Traversal, build_traversal
from wend.engine.description.warnings import list_schedule_warnings
from wend.engine.models import GenerationRequest
from wend.engine.network.facts import POI_KINDS, PoiKind
from wend.engine.network.graph import CATEGORIES, Graph
from wend.engine.network.schedules import NO_SCHEDULE
from wend.engine.planning.plan import PlannedWaypoint, RoutePlan
from wend.engine.search.history import compute_novelty_ratio


def assemble_route(graph: Graph, plan: RoutePlan, request: GenerationRequest) -> GeneratedRoute:
    traversal = build_traversal(graph, plan.arcs, plan.line)
    access_points = [item.access_point for item in plan.waypoints if item.access_point is not None]
    description = describe_line(
        traversal,
        request.options,
        request.departure_time,
        has_reverse_instructions=request.itinerary.is_loop,
        waypoint_names={graph.access_points["name"].item(index) for index in access_points},
    )
    waypoints = []
    for planned in plan.waypoints:
        waypoint, warnings = _describe_waypoint(traversal, planned, request)
        waypoints.append(waypoint)
        description.warnings.extend(warnings)
    description.warnings.sort(key=lambda warning: warning.start_index)

    included = {waypoint.category.value for waypoint in waypoints}
    green_m = float(np.diff(traversal.offsets_m) @ traversal.records["green"]) / 255
    line = plan.line
    return GeneratedRoute(
        **vars(description),
        waypoints=waypoints,
        signature=plan.signature,
        name=build_route_name(traversal, plan.waypoints, description.highlights, request),
        has_preference_match=not request.categories or bool(access_points),
        missing_categories=[item for item in request.categories if item not in included],
        green_ratio=round(min(green_m / traversal.length_m, 1.0), 3),
        novelty_ratio=round(compute_novelty_ratio(line.coordinates, line.offsets_m, request), 3),
    )


def _describe_waypoint(
    traversal: Traversal, planned: PlannedWaypoint, request: GenerationRequest
) -> tuple[Waypoint, list[RouteWarning]]:
    graph, point = traversal.graph, planned.point_index
    lat, lon = traversal.line.coordinates[point].tolist()
    offset_m = round(traversal.line.offsets_m.item(point))
    name = build_waypoint_name(traversal, planned)
    is_required = planned.location is not None
    if planned.access_point is None:
        return Waypoint(name, WaypointCategory.NEUTRAL, lat, lon, offset_m, is_required), []

    access_point = graph.access_points[planned.access_point]
    poi = graph.pois[access_point["poi"]]
    category = WaypointCategory(CATEGORIES[access_point["category"]])
    kind = None if POI_KINDS[poi["kind"]] is PoiKind.UNKNOWN else POI_KINDS[poi["kind"]]
    waypoint = Waypoint(name, category, lat, lon, offset_m, is_required, kind)
    if poi["schedule"] == NO_SCHEDULE:
        return waypoint, []
    schedule = graph.schedules.get_schedule(int(poi["schedule"]))
    weekly_schedule = build_weekly_schedule(schedule, request.departure_time)
    scheduled = ScheduledRange(point, point, name, weekly_schedule)
    warnings = list_schedule_warnings(traversal, scheduled, schedule, request.departure_time)
    return waypoint._replace(schedule=weekly_schedule), warnings
