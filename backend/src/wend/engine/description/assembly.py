"""Turns a fitted path into a GeneratedRoute."""

import numpy as np

from wend.engine.arrays import compute_norms
from wend.engine.description.instructions import build_instructions
from wend.engine.description.naming import NEUTRAL_NAME, build_route_name, build_waypoint_name
from wend.engine.models import GeneratedRoute, GenerationRequest, Waypoint, WaypointCategory
from wend.engine.network.graph import CATEGORIES, Graph
from wend.engine.network.line import Line, build_line, to_geometry
from wend.engine.network.snapping import Snap
from wend.engine.planning.path import Path
from wend.engine.planning.selection import MAX_WAYPOINTS, MIN_WAYPOINTS
from wend.engine.planning.signature import compute_signature
from wend.engine.search.history import compute_novelty_ratio

MAX_NEUTRAL_DRAWS = 32


def assemble_route(
    graph: Graph,
    start: Snap,
    path: Path,
    request: GenerationRequest,
    radius_m: float,
    rng: np.random.Generator,
) -> GeneratedRoute | None:
    """Return the route, or None if no waypoints on it give a signature that is not excluded."""
    line = build_line(graph, start, path.arcs, loop=request.loop)
    waypoints_by_point = {}
    for stop in path.get_poi_stops():
        category = CATEGORIES[graph.access_points["category"].item(stop.access_point)]
        point = int(line.arc_starts[stop.arc_index])
        waypoints_by_point[point] = Waypoint(
            build_waypoint_name(graph, path, stop),
            WaypointCategory(category),
            *line.coordinates[point].tolist(),
        )
    if not request.loop:
        end = len(line.coordinates) - 1
        waypoints_by_point.setdefault(end, _create_neutral_waypoint(line, end))

    waypoints = _complete_waypoints(line, waypoints_by_point, request, radius_m, rng)
    if waypoints is None:
        return None
    length_m = float(line.offsets_m[-1])
    return GeneratedRoute(
        geometry=to_geometry(line.coordinates),
        actual_km=round(length_m / 1000, 3),
        waypoints=waypoints,
        instructions=build_instructions(graph, path.arcs, line),
        signature=_compute_waypoint_signature(waypoints),
        name=build_route_name(graph, path, loop=request.loop),
        has_preference_match=not request.categories
        or any(waypoint.category != WaypointCategory.NEUTRAL for waypoint in waypoints),
        green_ratio=round(min(path.green_m / length_m, 1.0), 3),
        novelty_ratio=round(compute_novelty_ratio(line.coordinates, line.offsets_m, request), 3),
    )


def _complete_waypoints(
    line: Line,
    waypoints_by_point: dict[int, Waypoint],
    request: GenerationRequest,
    radius_m: float,
    rng: np.random.Generator,
) -> list[Waypoint] | None:
    """Add neutral waypoints until there are enough of them and their signature is new."""
    waypoints = [waypoints_by_point[point] for point in sorted(waypoints_by_point)]
    if (
        len(waypoints) >= MIN_WAYPOINTS
        and _compute_waypoint_signature(waypoints) not in request.excluded_signatures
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
        completed = kept | {point: _create_neutral_waypoint(line, point) for point in points}
        waypoints = [completed[point] for point in sorted(completed)]
        if (
            len(waypoints) >= MIN_WAYPOINTS
            and _compute_waypoint_signature(waypoints) not in request.excluded_signatures
        ):
            return waypoints
    return None


def _create_neutral_waypoint(line: Line, point: int) -> Waypoint:
    return Waypoint(NEUTRAL_NAME, WaypointCategory.NEUTRAL, *line.coordinates[point].tolist())


def _compute_waypoint_signature(waypoints: list[Waypoint]) -> str:
    return compute_signature((waypoint.lat, waypoint.lon) for waypoint in waypoints)
