"""The shortest safe path from a position back to a route's line."""

import math
from datetime import datetime
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Floats, Integers, compute_norms, expand_ranges
from wend.engine.description.traversal import Traversal, build_traversal
from wend.engine.errors import NoRouteFoundError
from wend.engine.models import Coordinate, GeometryLike, WalkOptions
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import MAX_EDGE_LENGTH_M, Graph
from wend.engine.network.line import COORDINATE_DECIMALS, MIN_STEP_M, Line, build_line
from wend.engine.network.snapping import Snap
from wend.engine.paths.path_router import connect_walker, create_path_router
from wend.engine.paths.proximity import GAP_COST, LineIndex, estimate_tolerance_m, list_arcs_from
from wend.engine.search.models import NO_INDEX, SearchScope
from wend.engine.search.router import Router
from wend.engine.search.shortest_path import find_usable_arcs, price_path
from wend.engine.search.tree import SearchTree, TreePair

SEARCH_LENGTHS_M = (400.0, 1_600.0, 6_000.0, 20_000.0)
MAX_NODE_COUNT = 100_000
# The nodes of a search are compared with the line this many at a time, the cheapest first.
BATCH_SIZE = 1_024


class _Arrival(NamedTuple):
    """The graph's `point` on `arc`, which leaves the node `tail` or else the start."""

    cost: float
    tail: int = NO_INDEX
    arc: int = NO_INDEX
    point: int = NO_INDEX


def find_return_path(
    graph: Graph,
    trees: TreePair,
    start: Snap,
    position: Coordinate,
    geometry: GeometryLike,
    options: WalkOptions,
    departure_time: datetime,
) -> Traversal:
    """Return the path from `position`, which is near `start`, to a point of `geometry`.

    Raises:
        NoRouteFoundError: No usable path of up to 20 km reaches the line.
    """
    coordinates = np.array(geometry, np.float64)
    route = LineIndex(graph, coordinates)
    tolerance_m = estimate_tolerance_m(graph, coordinates)
    straight_m = route.measure_gaps_m(start.position[None], math.inf).item()
    for max_length_m in SEARCH_LENGTHS_M:
        if max_length_m < straight_m - tolerance_m:
            continue
        router = create_path_router(graph, trees, start, options, departure_time, max_length_m)
        router, origin = connect_walker(router, position)
        x, y = origin.position.tolist()
        scope = SearchScope(x, y, max_length_m, max_node_count=MAX_NODE_COUNT)
        tree = router.grow_tree(router.create_edge_terminal(origin), scope)
        arrival = _find_best_arrival(router, tree, origin, route, tolerance_m)
        # A costlier arrival may lose to a path that is beyond this bound on the length.
        is_final = max_length_m == SEARCH_LENGTHS_M[-1] and math.isfinite(arrival.cost)
        if arrival.cost <= max_length_m or is_final:
            return _build_path(graph, tree, origin, position, arrival, route)
    raise NoRouteFoundError(f"No path of up to {SEARCH_LENGTHS_M[-1]:.0f} m reaches the line.")


def _find_best_arrival(
    router: Router, tree: SearchTree, start: Snap, route: LineIndex, tolerance_m: float
) -> _Arrival:
    """Return the cheapest point near `route` on the start's edge or on an arc out of `tree`."""
    graph = router.graph
    start_gap_m = route.measure_gaps_m(start.position[None], tolerance_m).item()
    arcs = np.array(start.arcs)
    skipped_m = np.array([start.get_skipped_m(arc) for arc in start.arcs])
    best = min(
        _Arrival(GAP_COST * start_gap_m, arc=start.arcs[0]),
        _find_arrival(router, np.full(2, NO_INDEX), arcs, -skipped_m, route, tolerance_m),
    )
    for first in range(0, len(tree.nodes), BATCH_SIZE):
        nodes = tree.nodes[first : first + BATCH_SIZE]
        if tree.labels["cost"][nodes[0]] >= best.cost:
            break
        gaps_m = route.estimate_gaps_m(graph.get_positions(nodes), MAX_EDGE_LENGTH_M + tolerance_m)
        arcs = list_arcs_from(graph, nodes[np.isfinite(gaps_m)])
        tails = graph.arcs["head"][graph.arcs["twin"][arcs]]
        costs = tree.labels["cost"][tails]
        best = min(best, _find_arrival(router, tails, arcs, costs, route, tolerance_m))
    return best


def _find_arrival(
    router: Router,
    tails: Integers,
    arcs: Integers,
    tail_costs: Floats,
    route: LineIndex,
    tolerance_m: float,
) -> _Arrival:
    """Return the cheapest point of `arcs`. A negative cost is a length that lies behind."""
    graph, model = router.graph, router.model
    arcs = arcs.astype(np.int32)
    is_usable = graph.arcs["is_open"][arcs] & find_usable_arcs(graph.arcs, arcs, model)
    tails, arcs, tail_costs = tails[is_usable], arcs[is_usable], tail_costs[is_usable]
    if not len(arcs):
        return _Arrival(math.inf)

    firsts, lasts = graph.shapes["first_point"][arcs], graph.shapes["last_point"][arcs]
    counts = abs(lasts - firsts) + 1
    rows = np.repeat(np.arange(len(arcs)), counts)
    steps = expand_ranges(np.zeros_like(counts), counts)
    points = firsts[rows] + np.sign(lasts - firsts)[rows] * steps
    positions = graph.point_positions[points].astype(np.float64)
    offsets_m = compute_norms(np.diff(positions, axis=0, prepend=positions[:1])).cumsum()
    offsets_m -= offsets_m[steps == 0][rows]

    totals = price_path(graph.arcs, arcs, np.zeros((len(arcs), 2)), model)
    surcharges = np.diff(totals["hazard_cost"] + model.comfort_weight * totals["discomfort_cost"])
    walked_costs = tail_costs[rows] + offsets_m
    costs = walked_costs + surcharges[rows] * (steps > 0)
    costs += GAP_COST * route.measure_gaps_m(positions, tolerance_m)
    best = int(np.where(walked_costs >= 0, costs, math.inf).argmin())
    cost = costs.item(best) if walked_costs[best] >= 0 else math.inf
    return _Arrival(cost, tails.item(rows[best]), arcs.item(rows[best]), points.item(best))


def _build_path(
    graph: Graph,
    tree: SearchTree,
    start: Snap,
    position: Coordinate,
    arrival: _Arrival,
    route: LineIndex,
) -> Traversal:
    """The steps from `position` and onto `route` count as parts of the first and last arc."""
    earlier_arcs = [] if arrival.tail == NO_INDEX else tree.trace_path(arrival.tail).tolist()
    arcs = np.array([*earlier_arcs, arrival.arc], np.int32)
    line = build_line(graph, start, arcs)
    end = 0
    if arrival.point != NO_INDEX:
        unused_count = abs(graph.shapes["last_point"].item(arrival.arc) - arrival.point)
        end = max(len(line.coordinates) - 1 - unused_count, 0)
    nearest = route.find_nearest_coordinate(line.positions[end])
    points = np.vstack((position, line.coordinates[: end + 1], nearest)).round(COORDINATE_DECIMALS)
    is_kept = np.diff(compute_offsets_m(points), prepend=-1.0) > MIN_STEP_M
    is_kept[-1] |= np.count_nonzero(is_kept) == 1
    points = points[is_kept]

    arc_starts = (is_kept.cumsum() - 1)[np.minimum(line.arc_starts, end) + 1]
    is_at_start, is_at_end = line.arc_starts == 0, line.arc_starts >= max(end, 1)
    arc_starts[is_at_start], arc_starts[is_at_end] = 0, len(points) - 1
    positions = graph.projection.project_points(points)
    return build_traversal(
        graph, arcs, Line(points, positions, compute_offsets_m(points), arc_starts)
    )
