"""A request, placed on the network: what all of its attempts share."""

import math
from dataclasses import dataclass, replace
from functools import cached_property

import numpy as np

from wend.engine import rules, weights
from wend.engine.arrays import Floats
from wend.engine.errors import DistanceTooShortError, NoWalkableWayError, UnreachableStopError
from wend.engine.models import GenerationRequest, Itinerary, Location, estimate_duration
from wend.engine.network.graph import Graph
from wend.engine.network.raster import create_raster
from wend.engine.network.snapping import SEARCH_RADII_M, Snap, snap_coordinate
from wend.engine.planning.path import Path, Stop, measure_path
from wend.engine.search.access import allow_exit, snap_usable_way
from wend.engine.search.costs import build_cost_model, scale_prices
from wend.engine.search.history import paint_history
from wend.engine.search.router import Router
from wend.engine.search.tree import TreePair

# A stop with no shorter walk to it counts as unreachable.
MAX_SHORTEST_LEG_M = 60_000.0


@dataclass(frozen=True, eq=False)
class Context:
    """What does not change between the attempts, other than by `scale_prices`.

    Attributes:
        anchors: The itinerary on the network: the start, each required stop, and the end if any.
        shortest_path: Through the anchors; None if the start is the only point to visit.
    """

    request: GenerationRequest
    router: Router
    anchors: list[Snap]
    shortest_path: Path | None

    @cached_property
    def graph(self) -> Graph:
        return self.router.graph

    @cached_property
    def requested_m(self) -> float:
        return float(self.request.requested_km) * 1000

    @cached_property
    def spare_m(self) -> float:
        """The part of the requested length that the anchors do not need."""
        return max(self.requested_m - (self.shortest_path.length_m if self.shortest_path else 0), 0)

    @cached_property
    def is_loop(self) -> bool:
        return self.request.itinerary.is_loop

    @cached_property
    def has_fixed_end(self) -> bool:
        return self.request.itinerary.end is not None

    @cached_property
    def anchor_positions(self) -> Floats:
        """The candidate radius is measured from the polyline of these."""
        return np.array([anchor.position for anchor in self.anchors])

    @cached_property
    def max_poi_count(self) -> int:
        """The number of waypoints that the itinerary leaves free."""
        return rules.MAX_WAYPOINTS - len(list_locations(self.request.itinerary))

    @property
    def first_radius_m(self) -> float:
        if self.has_fixed_end:
            return self.requested_m * rules.LOOP_RADIUS_RATIO
        return self.spare_m * rules.ONE_WAY_RADIUS_RATIO

    @property
    def max_radius_m(self) -> float:
        if self.has_fixed_end:
            return self.requested_m * rules.MAX_LOOP_RADIUS_RATIO
        return self.spare_m * rules.MAX_ONE_WAY_RADIUS_RATIO

    def scale_prices(
        self, *, comfort: float = 1.0, hazards: float = 1.0, retracing: float = 1.0
    ) -> "Context":
        model = scale_prices(
            self.router.model, comfort=comfort, hazards=hazards, retracing=retracing
        )
        return replace(self, router=replace(self.router, model=model))


def list_locations(itinerary: Itinerary) -> list[Location]:
    """Return the points of `itinerary` that are waypoints: all but the start."""
    if itinerary.end is None or itinerary.is_loop:
        return list(itinerary.required_stops)
    return [*itinerary.required_stops, itinerary.end]


def build_context(
    graph: Graph, trees: TreePair, nearest: Snap, request: GenerationRequest
) -> Context:
    """`nearest` is the point of any way that is nearest to the start.

    Raises:
        NoWalkableWayError: Every way near the start is closed or has steps.
        UnreachableStopError: No usable way leads to a required stop or the end.
        DistanceTooShortError: No walk through the itinerary is short enough.
    """
    itinerary, requested_m = request.itinerary, request.requested_km * 1000
    router = _build_router(graph, trees, nearest, request)
    start = snap_usable_way(router, itinerary.start, requested_m, nearest=nearest)
    if start is None:
        raise NoWalkableWayError("No usable way is near the start.")
    anchors = [start]
    for index, location in enumerate(list_locations(itinerary)):
        if (anchor := _snap_location(router, start, location)) is None:
            raise _build_unreachable_error(itinerary, index)
        anchors.append(anchor)
    for anchor in anchors:
        router = allow_exit(router, anchor)

    has_locations = len(anchors) > 1
    if itinerary.is_loop:
        anchors.append(start)
    shortest_path = _find_shortest_path(router, anchors, request) if has_locations else None
    return Context(request, router, anchors, shortest_path)


def _build_router(graph: Graph, trees: TreePair, start: Snap, request: GenerationRequest) -> Router:
    is_loop, requested_m = request.itinerary.is_loop, request.requested_km * 1000
    max_length_m = requested_m * (1 + rules.MAX_ERROR_RATIO)
    reach_m = max_length_m / 2 if is_loop else max_length_m
    model = build_cost_model(
        graph,
        start,
        reach_m + SEARCH_RADII_M[-1],  # The usable way nearest to the start can be this far.
        request.options,
        request.departure_time,
        request.departure_time + estimate_duration(max_length_m / 1000),
        categories=request.categories,
    )
    raster_ratio = weights.LOOP_RASTER_RATIO if is_loop else weights.ONE_WAY_RASTER_RATIO
    raster = create_raster(requested_m * raster_ratio)
    paint_history(raster, graph.projection, start, reach_m, request)
    return Router(graph, trees, model, start.position, raster)


def _snap_location(router: Router, start: Snap, location: Location) -> Snap | None:
    """Return the usable way at `location`, or None if that would move it."""
    nearest = snap_coordinate(router.graph, location.coordinate, 0.0)
    if nearest is None or nearest.distance_m > weights.MAX_STOP_DISTANCE_M:
        return None
    usable = snap_usable_way(
        router, location.coordinate, 0.0, nearest=nearest, reachable_from=start
    )
    if usable is None or usable.distance_m > nearest.distance_m + weights.MAX_STOP_SHIFT_M:
        return None
    return usable


def _find_shortest_path(router: Router, anchors: list[Snap], request: GenerationRequest) -> Path:
    """Return the shortest safe path, or the shortest with hazards if only that is short enough."""
    max_length_m = request.requested_km * 1000 * (1 + rules.MAX_ERROR_RATIO)
    for hazard_factor in (1.0, 0.0):
        model = scale_prices(router.model, comfort=0.0, hazards=hazard_factor)
        path = _connect_anchors(replace(router, model=model), anchors, request.itinerary)
        if path.length_m <= max_length_m:
            return path
    raise DistanceTooShortError(math.ceil(path.length_m / 10) / 100)


def _connect_anchors(router: Router, anchors: list[Snap], itinerary: Itinerary) -> Path:
    legs, stops = [], [Stop(0, anchor=anchors[0])]
    for index, anchor in enumerate(anchors[1:]):
        leg = router.find_leg(
            router.create_edge_terminal(anchors[index]),
            router.create_edge_terminal(anchor, is_backward=True),
            MAX_SHORTEST_LEG_M,
        )
        if leg is None:
            raise _build_unreachable_error(itinerary, index)
        legs.append(leg)
        stops.append(Stop(stops[-1].arc_index + len(leg), anchor=anchor))
    return measure_path(router, np.concatenate(legs), stops)


def _build_unreachable_error(itinerary: Itinerary, index: int) -> UnreachableStopError:
    """`index` counts the anchors after the start."""
    stop_count = len(itinerary.required_stops)
    if itinerary.is_loop:
        return UnreachableStopError(min(index, stop_count - 1))
    return UnreachableStopError(index if index < stop_count else None)
