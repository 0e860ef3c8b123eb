"""Turns a fitted path into a RoutePlan with 2 to 5 waypoints and a new signature."""

import numpy as np

from wend.engine import rules
from wend.engine.network.line import Line, build_line, join_lines, merge_split_arcs
from wend.engine.network.polyline import measure_distances_m
from wend.engine.planning.context import Context, list_locations
from wend.engine.planning.listed_pois import choose_listed_stops
from wend.engine.planning.path import Path, Stop, split_at_anchors
from wend.engine.planning.plan import PlannedWaypoint, RoutePlan
from wend.engine.planning.signature import compute_signature

MAX_NEUTRAL_DRAWS = 32
# After this many draws, another neutral point is added, for lines with few points to offer.
DRAWS_PER_NEUTRAL_POINT = 8


def build_plan(
    context: Context, path: Path, radius_m: float, rng: np.random.Generator
) -> RoutePlan | None:
    """Return the plan, or None if no waypoints on it give a signature that is not excluded."""
    line = join_lines(
        [
            build_line(
                context.graph,
                first.anchor,
                path.arcs[first.arc_index : last.arc_index],
                last.anchor,
            )
            for first, last in split_at_anchors(path.stops)
            if first.anchor
        ]
    )
    waypoints = _list_waypoints(context, line, choose_listed_stops(context, path))
    if not _is_new(context, line, waypoints):
        completed = _add_neutral_waypoints(context, line, waypoints, radius_m, rng)
        if completed is None:
            return None
        waypoints = completed
    arcs, line = merge_split_arcs(path.arcs, line)
    return RoutePlan(arcs, line, waypoints, _compute_waypoint_signature(line, waypoints))


def _list_waypoints(context: Context, line: Line, stops: list[Stop]) -> list[PlannedWaypoint]:
    """Return the POIs, the required stops and, unless the walk is a loop, its end."""
    locations = iter(list_locations(context.request.itinerary))
    waypoints = []
    for stop in stops[1:-1] if context.is_loop else stops[1:]:
        point_index = line.arc_starts.item(stop.arc_index)
        if stop.anchor:
            waypoints.append(PlannedWaypoint(point_index, location=next(locations)))
        elif stop.poi:
            waypoints.append(PlannedWaypoint(point_index, stop.poi.access_point))
        elif stop is stops[-1]:
            waypoints.append(PlannedWaypoint(point_index))
    # A point holds one POI. It yields to a location, and replaces a neutral end.
    taken_points = {waypoint.point_index for waypoint in waypoints if waypoint.location}
    distinct = []
    for waypoint in waypoints:
        if waypoint.location or waypoint.point_index not in taken_points:
            distinct.append(waypoint)
            taken_points.add(waypoint.point_index)
    return distinct


def _add_neutral_waypoints(
    context: Context,
    line: Line,
    waypoints: list[PlannedWaypoint],
    radius_m: float,
    rng: np.random.Generator,
) -> list[PlannedWaypoint] | None:
    """Add points of `line` until there are enough waypoints and their signature is new."""
    kept = list(waypoints)
    if len(kept) == rules.MAX_WAYPOINTS:
        kept.remove(next(waypoint for waypoint in kept if waypoint.location is None))
    is_free = np.ones(len(line.positions), np.bool_)
    is_free[[0, -1, *(waypoint.point_index for waypoint in kept)]] = False
    # The radius around required stops can be too small to hold any point.
    if context.shortest_path is None:
        is_free &= measure_distances_m(line.positions, context.anchor_positions) <= radius_m
    free_points = is_free.nonzero()[0]
    for draw in range(MAX_NEUTRAL_DRAWS):
        count = max(rules.MIN_WAYPOINTS - len(kept), 1) + draw // DRAWS_PER_NEUTRAL_POINT
        points = rng.permutation(free_points)[: min(count, rules.MAX_WAYPOINTS - len(kept))]
        completed = [*kept, *map(PlannedWaypoint, points.tolist())]
        if _is_new(context, line, completed):
            return sorted(completed, key=lambda waypoint: waypoint.point_index)
    return None


def _is_new(context: Context, line: Line, waypoints: list[PlannedWaypoint]) -> bool:
    return (
        len(waypoints) >= rules.MIN_WAYPOINTS
        and _compute_waypoint_signature(line, waypoints) not in context.request.excluded_signatures
    )


def _compute_waypoint_signature(line: Line, waypoints: list[PlannedWaypoint]) -> str:
    return compute_signature(
        line.coordinates[waypoint.point_index].tolist() for waypoint in waypoints
    )
