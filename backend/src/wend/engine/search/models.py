"""The parameters of a search: its prices and its scope."""

import math
from typing import NamedTuple

from wend.engine.arrays import Booleans, Floats, Integers

# Cached kernels embed this value, so it must never change.
NO_INDEX = -1


class CostModel(NamedTuple):
    """Which arcs a walk may use, and their prices. `weights.py` explains each price.

    Attributes:
        is_schedule_closed: By schedule id, whether it closes at any time during the walk.
        exit_arcs: Restricted or closed arcs that the walk needs to leave one of its points.
        allows_restricted: Whether every restricted arc is usable, priced as a hazard.
        allows_closed: The same for every closed arc.
        comfort_weight: Scales every price other than length and hazards.
        way_surcharges: By WayKind and Pavement.
        surface_surcharges: By Surface.
        lighting_surcharges: By WayKind, Lighting and whether any of the arc is green.
        tunnel_surcharges: By WayKind.
    """

    is_step_free: bool
    is_schedule_closed: Booleans
    exit_arcs: Integers
    allows_restricted: bool
    allows_closed: bool
    ford_cost: float
    hazard_surcharge: float
    comfort_weight: float
    way_surcharges: Floats
    surface_surcharges: Floats
    lighting_surcharges: Floats
    traffic_surcharge: float
    busy_contact_cost: float
    tunnel_surcharges: Floats
    steep_surcharge: float
    ascent_cost: float
    descent_cost: float
    level_surcharge: float
    hilly_grade: float
    green_discount: float
    waterside_discount: float
    promenade_discount: float
    signed_route_discount: float
    max_discount: float
    familiar_surcharge: float
    retrace_surcharge: float
    turn_cost: float
    bend_cost: float
    reversal_cost: float


class SearchScope(NamedTuple):
    """Where a search may go. Distances are straight lines to (`focus_x`, `focus_y`).

    Attributes:
        max_length_m: The bound on a path's estimated length: its own, plus `detour_factor`
            times its distance.
        heuristic_weight: The estimated cost per metre of distance, or per unit of the opposite
            tree's cost; 0 gives Dijkstra.
        max_node_count: The number of settled nodes at which to stop.
        target: The search stops once it has settled this node and `other_target`, if set, and
            `long_path_count` paths whose estimated length is at least `long_path_m`.
        is_backward: Whether the paths will be walked towards the origin.
        is_origin_an_end: Whether the walk ends at the origin, so that no turn is made there.
        opposite_generation: If set, the search stays within that generation of the opposite
            tree, whose lengths and costs then replace the estimates by distance.
    """

    focus_x: float
    focus_y: float
    max_length_m: float
    detour_factor: float = 0.0
    max_distance_m: float = math.inf
    heuristic_weight: float = 0.0
    max_node_count: int = 1 << 31
    target: int = NO_INDEX
    other_target: int = NO_INDEX
    long_path_m: float = math.inf
    long_path_count: int = 0
    skips_dead_ends: bool = False
    is_backward: bool = False
    is_origin_an_end: bool = False
    opposite_generation: int = NO_INDEX
