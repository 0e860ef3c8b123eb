"""Turns a walker's options and departure time into the prices of the facts on arcs."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache

import numpy as np

from wend.engine import weights
from wend.engine.arrays import Floats
from wend.engine.models import Category, HillPreference, LightingPreference, WalkOptions
from wend.engine.network.facts import FIRST_ROAD_KIND, Lighting, Pavement, Surface, WayKind
from wend.engine.network.graph import Graph
from wend.engine.network.snapping import Snap
from wend.engine.search.daylight import is_dark
from wend.engine.search.models import CostModel


def build_cost_model(
    graph: Graph,
    start: Snap,
    reach_m: float,
    options: WalkOptions,
    departure_time: datetime,
    arrival_time: datetime,
    *,
    categories: Sequence[Category] | None = None,
    comfort_weight: float = 1.0,
) -> CostModel:
    """Return the model for a walk that stays within `reach_m` of `start`.

    `categories` decide which scenery is worth a detour: all if empty, and none if None.
    A `comfort_weight` of 0 gives the shortest path that is open and safe.
    """
    avoids_unlit = options.lighting == LightingPreference.ALWAYS or (
        options.lighting == LightingPreference.AFTER_DARK
        and is_dark(start.coordinate, departure_time, arrival_time)
    )
    is_flatter = options.hills == HillPreference.FLATTER
    is_hillier = options.hills == HillPreference.HILLIER and graph.has_elevation
    values_scenery = categories is not None
    return CostModel(
        is_step_free=options.step_free,
        is_schedule_closed=graph.find_closed_schedules(
            start.position, reach_m, departure_time, arrival_time
        ),
        exit_arcs=np.empty(0, np.int32),
        allows_restricted=False,
        allows_closed=False,
        ford_cost=weights.FORD_COST,
        hazard_surcharge=weights.HAZARD_SURCHARGE,
        comfort_weight=float(comfort_weight),
        way_surcharges=_tabulate_way_surcharges(),
        surface_surcharges=_tabulate_surface_surcharges(options.firm_ground),
        lighting_surcharges=_tabulate_lighting_surcharges(avoids_unlit),
        traffic_surcharge=weights.TRAFFIC_SURCHARGE,
        busy_contact_cost=weights.BUSY_CONTACT_COST,
        tunnel_surcharges=_tabulate_tunnel_surcharges(),
        steep_surcharge=_get_steep_surcharge(options),
        ascent_cost=weights.ASCENT_COST * is_flatter,
        descent_cost=weights.DESCENT_COST * is_flatter,
        level_surcharge=weights.LEVEL_SURCHARGE * is_hillier,
        hilly_grade=weights.HILLY_GRADE,
        green_discount=_get_scenery_discount(Category.PARK, categories),
        waterside_discount=_get_scenery_discount(Category.WATER, categories),
        promenade_discount=weights.PROMENADE_DISCOUNT * values_scenery,
        signed_route_discount=weights.SIGNED_ROUTE_DISCOUNT * values_scenery,
        max_discount=1 + weights.BASE_SURCHARGE - weights.MIN_COST,
        familiar_surcharge=weights.FAMILIAR_SURCHARGE,
        retrace_surcharge=weights.RETRACE_SURCHARGE,
        turn_cost=weights.TURN_COST,
        bend_cost=weights.BEND_COST,
        reversal_cost=weights.REVERSAL_COST,
    )


def scale_prices(
    model: CostModel, *, comfort: float, hazards: float, retracing: float = 1.0
) -> CostModel:
    return model._replace(
        comfort_weight=model.comfort_weight * comfort,
        retrace_surcharge=model.retrace_surcharge * retracing,
        ford_cost=model.ford_cost * hazards,
        hazard_surcharge=model.hazard_surcharge * hazards,
    )


def estimate_typical_cost(model: CostModel) -> float:
    """Return the cost per metre of an ordinary mix of streets and scenery."""
    discount = weights.TYPICAL_SCENERY_SHARE * max(model.green_discount, model.waterside_discount)
    return 1 + model.comfort_weight * (
        weights.BASE_SURCHARGE + weights.TYPICAL_SURCHARGE - discount
    )


def _get_scenery_discount(category: Category, categories: Sequence[Category] | None) -> float:
    if categories is None:
        return 0.0
    if category in categories:
        return weights.CHOSEN_SCENERY_DISCOUNT
    if not categories or {Category.PARK, Category.WATER}.intersection(categories):
        return weights.DEFAULT_SCENERY_DISCOUNT
    return 0.0


def _get_steep_surcharge(options: WalkOptions) -> float:
    if options.step_free or options.hills == HillPreference.FLATTER:
        return weights.AVOIDED_STEEP_SURCHARGE
    return 0.0 if options.hills == HillPreference.HILLIER else weights.STEEP_SURCHARGE


@cache
def _tabulate_way_surcharges() -> Floats:
    table = np.empty((len(WayKind), len(Pavement)))
    for kind in WayKind:
        table[kind] = weights.KIND_SURCHARGES[kind]
    table[FIRST_ROAD_KIND:, Pavement.PRESENT] *= weights.PAVEMENT_FACTOR
    table[WayKind.TERTIARY :, [Pavement.SEPARATE, Pavement.ABSENT]] += weights.CARRIAGEWAY_SURCHARGE
    return table + weights.BASE_SURCHARGE


@cache
def _tabulate_tunnel_surcharges() -> Floats:
    table = np.full(len(WayKind), weights.TUNNEL_SURCHARGE)
    table[FIRST_ROAD_KIND:] = weights.ROAD_TUNNEL_SURCHARGE
    return table


@cache
def _tabulate_surface_surcharges(prefers_firm_ground: bool) -> Floats:
    return np.array([weights.SURFACE_SURCHARGES[each] * prefers_firm_ground for each in Surface])


@cache
def _tabulate_lighting_surcharges(avoids_unlit: bool) -> Floats:
    table = np.zeros((len(WayKind), len(Lighting), 2))
    if avoids_unlit:
        table[:, Lighting.UNLIT] = weights.UNLIT_SURCHARGE
        table[:FIRST_ROAD_KIND, Lighting.UNKNOWN, 1] = weights.POSSIBLY_UNLIT_SURCHARGE
    return table
