"""The shortest safe path between two points."""

import math
from dataclasses import replace
from datetime import datetime

import numpy as np

from wend.engine.description.traversal import Traversal, build_traversal
from wend.engine.errors import NoRouteFoundError, NoStepFreeRouteError, UnreachableStopError
from wend.engine.models import Coordinate, WalkOptions
from wend.engine.network.graph import Graph
from wend.engine.network.line import build_line
from wend.engine.network.snapping import Snap
from wend.engine.paths.path_router import TYPICAL_WALK_M, connect_walker, create_path_router
from wend.engine.search.access import allow_exit, snap_usable_way
from wend.engine.search.tree import TreePair

# Successive bounds on the length, as (factor of the straight distance, metres to add). A way
# must be open for as long as the bound takes to walk, so the first one is tight.
LENGTH_BOUNDS = ((1.4, 300.0), (2.5, 2_000.0), (4.0, 10_000.0))
MAX_LENGTH_M = 60_000.0


def find_direct_path(
    graph: Graph,
    trees: TreePair,
    start: Snap,
    ends: tuple[Coordinate, Coordinate],
    options: WalkOptions,
    departure_time: datetime,
) -> Traversal:
    """Return the path between the ways nearest to `ends`, the first of which is near `start`.

    Raises:
        UnreachableStopError: No usable way is near the end.
        NoStepFreeRouteError: Every path has steps, which `options` exclude.
        NoRouteFoundError: No path is within the last of LENGTH_BOUNDS.
    """
    straight_m = math.dist(*graph.projection.project_points(np.array(ends)).tolist())
    for factor, margin_m in LENGTH_BOUNDS:
        max_length_m = min(factor * straight_m + margin_m, MAX_LENGTH_M)
        router = create_path_router(graph, trees, start, options, departure_time, max_length_m)
        router, origin = connect_walker(router, ends[0])
        destination = snap_usable_way(router, ends[1], TYPICAL_WALK_M)
        if destination is None:
            raise UnreachableStopError(None)
        router = allow_exit(router, destination)
        arcs = router.find_leg(
            router.create_edge_terminal(origin),
            router.create_edge_terminal(destination, is_backward=True),
            max_length_m,
        )
        if arcs is not None:
            return build_traversal(graph, arcs, build_line(graph, origin, arcs, destination))
    if options.step_free:
        find_direct_path(
            graph, trees, start, ends, replace(options, step_free=False), departure_time
        )
        raise NoStepFreeRouteError("Every path to the end has steps.")
    raise NoRouteFoundError(f"No path of up to {max_length_m:.0f} m reaches the end.")
