"""Turns a fitted path into a RoutePlan with 2 to 5 waypoints and a new signature."""

import numpy as np

from wend.engine.arrays import compute_norms
from wend.engine.models import GenerationRequest
from wend.engine.network.graph import Graph
from wend.engine.network.line import Line, build_line
from wend.engine.network.snapping import Snap
from wend.engine.planning.path import Path
from wend.engine.planning.plan import PlannedWaypoint, RoutePlan
from wend.engine.planning.selection import MAX_WAYPOINTS, MIN_WAYPOINTS
from wend.engine.planning.signature import compute_signature

MAX_NEUTRAL_DRAWS = 32


def build_plan(
    graph: Graph,
    start: Snap,
    path: Path,
    request: GenerationRequest,
    radius_m: float,
    rng: np.random.Generator,
) -> RoutePlan | None:
    """Return the plan, or None if no waypoints on it give a signature that is not excluded."""
    line = build_line(graph, start, path.arcs, loop=request.itinerary.is_loop)
    waypoints_by_point = {}
    for stop in path.get_poi_stops():
        point = int(line.arc_starts[stop.arc_index])
        waypoints_by_point[point] = PlannedWaypoint(point, stop.access_point)
    if not request.itinerary.is_loop:
        end = len(line.coordinates) - 1
        waypoints_by_point.setdefault(end, PlannedWaypoint(end))
    waypoints = _complete_waypoints(line, waypoints_by_point, request, radius_m, rng)
    if waypoints is None:
        return None
    return RoutePlan(path.arcs, line, waypoints, _compute_waypoint_signature(line, waypoints))


def _complete_waypoints(
    line: Line,
    waypoints_by_point: dict[int, PlannedWaypoint],
    request: GenerationRequest,
    radius_m: float,
    rng: np.random.Generator,
) -> list[PlannedWaypoint] | None:
    """Add neutral waypoints until there are enough of them and their signature is new."""
    waypoints = [waypoints_by_point[point] for point in sorted(waypoints_by_point)]
    if (
        len(waypoints) >= MIN_WAYPOINTS
        and _compute_waypoint_signature(line, waypoints) not in request.excluded_signatures
    ):
        return waypoints

    kept = dict(sorted(waypoints_by_point.items())[-(MAX_WAYPOINTS - 1) :])
    is_free = compute_norms(line.positions - line.positions[0]) <= radius_m
    is_free[[0, -1, *kept]] = False
    free_points = is_free.nonzero()[0]
    for draw in range(MAX_NEUTRAL_DRAWS):
        # Later draws add more points, for lines that have few combinations to offer.
        count = min(max(MIN_WAYPOINTS - len(kept), 1) + draw // 8, MAX_WAYPOINTS - len(kept))
        points = rng.permutation(free_points)[:count].tolist()
        completed = kept | {point: PlannedWaypoint(point) for point in points}
        waypoints = [completed[point] for point in sorted(completed)]
        if (
            len(waypoints) >= MIN_WAYPOINTS
            and _compute_waypoint_signature(line, waypoints) not in request.excluded_signatures
        ):
            return waypoints
    return None


def _compute_waypoint_signature(line: Line, waypoints: list[PlannedWaypoint]) -> str:
    return compute_signature(
        line.coordinates[waypoint.point_index].tolist() for waypoint in waypoints
    )
