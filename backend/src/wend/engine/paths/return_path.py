"""The shortest walking path from a position back to a route's line."""

import math
from collections.abc import Iterator
from datetime import UTC, datetime

import numpy as np
import shapely

from wend.engine.arrays import Floats, Integers
from wend.engine.description.models import ReturnPath
from wend.engine.errors import NoRouteFoundError
from wend.engine.models import Coordinate, GeometryLike, WalkOptions
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import MAX_EDGE_LENGTH_M, Graph
from wend.engine.network.line import COORDINATE_DECIMALS, MIN_STEP_M, build_line, to_geometry
from wend.engine.network.polyline import list_points
from wend.engine.network.snapping import Snap, snap_coordinate
from wend.engine.search.access import allow_exit
from wend.engine.search.costs import build_cost_model
from wend.engine.search.router import Router
from wend.engine.search.shortest_path import NO_INDEX, SearchScope
from wend.engine.search.tree import SearchTree, TreePair

SEARCH_LENGTHS_M = (400.0, 1_600.0, 6_000.0, 20_000.0)
# A generated line lies on the network; a recorded one only runs near it.
GENERATED_TOLERANCE_M = 1.5
RECORDED_TOLERANCE_M = 30.0
# The cost per metre of the last step, which leaves the network for a recorded line.
GAP_COST = 3.0
PROBE_COUNT = 7


def find_return_path(
    graph: Graph, trees: TreePair, position: Coordinate, start: Snap, geometry: GeometryLike
) -> ReturnPath:
    """Return the path from `position`, which snaps to `start`, to a point of `geometry`.

    Raises:
        NoRouteFoundError: No walkable path of up to 20 km reaches the line.
    """
    coordinates = np.asarray(geometry, np.float64)
    positions = graph.projection.project_points(coordinates)
    route = shapely.LineString(positions)
    shapely.prepare(route)
    tolerance_m = (
        GENERATED_TOLERANCE_M if _is_on_network(graph, coordinates) else RECORDED_TOLERANCE_M
    )

    arcs = _find_arcs(graph, trees, start, route, tolerance_m)
    line = build_line(graph, start, arcs)
    end = int(_compute_arrival_costs(route, line.positions, line.offsets_m, tolerance_m).argmin())
    nearest = _find_nearest_coordinate(route, coordinates, line.positions[end])

    points = np.vstack((position, line.coordinates[: end + 1], nearest)).round(COORDINATE_DECIMALS)
    offsets_m = compute_offsets_m(points)
    is_kept = np.diff(offsets_m, prepend=-1.0) > MIN_STEP_M
    is_kept[-1] |= np.count_nonzero(is_kept) == 1
    return ReturnPath(to_geometry(points[is_kept]), round(float(offsets_m[-1]) / 1000, 3))


def _find_arcs(
    graph: Graph, trees: TreePair, start: Snap, route: shapely.LineString, tolerance_m: float
) -> Integers:
    now = datetime.now(UTC)
    model = build_cost_model(
        graph, start, SEARCH_LENGTHS_M[-1], WalkOptions(), now, now, comfort_weight=0.0
    )
    router = allow_exit(Router(graph, trees, model, start.position), start, crosses_closures=True)
    x, y = start.position.tolist()
    for max_length_m in SEARCH_LENGTHS_M:
        scope = SearchScope(x, y, max_length_m)
        tree = router.grow_tree(router.create_edge_terminal(start), scope)
        arcs = _find_best_arrival(graph, tree, start, route, tolerance_m)
        if arcs is not None:
            return arcs
    raise NoRouteFoundError(f"No path of up to {SEARCH_LENGTHS_M[-1]:.0f} m reaches the line.")


def _find_best_arrival(
    graph: Graph, tree: SearchTree, start: Snap, route: shapely.LineString, tolerance_m: float
) -> Integers | None:
    """Return the cheapest path of `tree`, extended by one arc, that comes near `route`."""
    best_cost, best_arcs = math.inf, None
    for node, arc, length_m in _list_arcs_near(graph, tree, start, route, tolerance_m):
        if length_m >= best_cost:
            break
        points = list_points(graph.shapes, np.array([arc], np.int32))
        offsets_m = length_m + compute_offsets_m(graph.point_coordinates[points])
        cost = _compute_arrival_costs(
            route, graph.point_positions[points], offsets_m, tolerance_m
        ).min()
        if cost < best_cost:
            earlier_arcs = [] if node == NO_INDEX else tree.trace_path(node).tolist()
            best_cost, best_arcs = cost, np.array([*earlier_arcs, arc], np.int32)
    return best_arcs


def _list_arcs_near(
    graph: Graph, tree: SearchTree, start: Snap, route: shapely.LineString, tolerance_m: float
) -> Iterator[tuple[int, int, float]]:
    """Yield (tail, arc, length of the path to the tail), shortest first, for arcs near `route`."""
    for arc in start.arcs:
        if graph.arcs["is_open"][arc]:
            yield NO_INDEX, arc, -start.get_skipped_m(arc)
    points = np.asarray(shapely.points(graph.get_positions(tree.nodes)))
    is_near = shapely.dwithin(route, points, MAX_EDGE_LENGTH_M + tolerance_m)
    for node, point in zip(tree.nodes[is_near].tolist(), points[is_near], strict=True):
        gap_m = route.distance(point)
        for arc in range(graph.nodes["first_arc"][node], graph.nodes["end_arc"][node]):
            if graph.arcs["is_open"][arc] and gap_m <= graph.arcs["length_m"][arc] + tolerance_m:
                yield node, arc, float(tree.labels["length_m"][node])


def _compute_arrival_costs(
    route: shapely.LineString, positions: Floats, offsets_m: Floats, tolerance_m: float
) -> Floats:
    """Return the cost of ending the walk at each position; infinite if that is not possible."""
    gaps_m = shapely.distance(route, shapely.points(positions))
    return np.where(
        (gaps_m <= tolerance_m) & (offsets_m >= 0), offsets_m + GAP_COST * gaps_m, math.inf
    )


def _is_on_network(graph: Graph, coordinates: Floats) -> bool:
    probes = coordinates[np.linspace(0, len(coordinates) - 1, PROBE_COUNT).astype(np.int64)]
    snaps = (snap_coordinate(graph, Coordinate(*probe), 0.0) for probe in probes.tolist())
    return all(snap is not None and snap.distance_m <= GENERATED_TOLERANCE_M for snap in snaps)


def _find_nearest_coordinate(
    route: shapely.LineString, coordinates: Floats, position: Floats
) -> Floats:
    steps = np.diff(shapely.get_coordinates(route), axis=0)
    offsets_m = np.concatenate(([0.0], np.hypot(steps[:, 0], steps[:, 1]).cumsum()))
    offset_m = route.project(shapely.Point(position))
    return np.array([np.interp(offset_m, offsets_m, coordinates[:, axis]) for axis in (0, 1)])
