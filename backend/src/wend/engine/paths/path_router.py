"""The router of paths that are as short as is safe, unlike generated routes."""

from dataclasses import replace
from datetime import datetime

from wend.engine.errors import NoWalkableWayError
from wend.engine.models import Coordinate, HillPreference, WalkOptions, estimate_duration
from wend.engine.network.graph import Graph
from wend.engine.network.snapping import Snap
from wend.engine.search.access import allow_exit, snap_usable_way
from wend.engine.search.costs import build_cost_model
from wend.engine.search.router import Router
from wend.engine.search.tree import TreePair

# Comfort decides only between paths of nearly equal length,
COMFORT_WEIGHT = 0.02
# whereas the walker's options keep this share of the weight that they have in a generated route.
OPTION_WEIGHT = 0.25
# A position on a smaller network snaps to a larger one nearby.
TYPICAL_WALK_M = 2_000.0


def create_path_router(
    graph: Graph,
    trees: TreePair,
    start: Snap,
    options: WalkOptions,
    departure_time: datetime,
    length_m: float,
) -> Router:
    """Return a router whose ways stay open for a walk of up to `length_m` from `start`."""
    arrival_time = departure_time + estimate_duration(length_m / 1000)
    model = build_cost_model(
        graph, start, length_m, options, departure_time, arrival_time, comfort_weight=COMFORT_WEIGHT
    )
    factor = OPTION_WEIGHT / COMFORT_WEIGHT
    climb_factor = factor * (options.hills == HillPreference.FLATTER)
    model = model._replace(
        surface_surcharges=model.surface_surcharges * factor,
        lighting_surcharges=model.lighting_surcharges * factor,
        ascent_cost=model.ascent_cost * climb_factor,
        descent_cost=model.descent_cost * climb_factor,
    )
    return Router(graph, trees, model, start.position)


def connect_walker(router: Router, position: Coordinate) -> tuple[Router, Snap]:
    """Snap a walker's position, from which they may leave even closed grounds.

    Raises:
        NoWalkableWayError: No way near `position` meets the options.
    """
    open_router = replace(router, model=router.model._replace(allows_closed=True))
    snap = snap_usable_way(open_router, position, TYPICAL_WALK_M)
    if snap is None:
        raise NoWalkableWayError("No usable way is near the position.")
    return allow_exit(router, snap, crosses_closures=True), snap
