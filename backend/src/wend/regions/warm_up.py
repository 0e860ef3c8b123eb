"""Compiles the Numba kernels by routing on a tiny network, whether or not a region exists."""

from datetime import UTC, datetime
from functools import cache

from wend.engine.generator import generate_route
from wend.engine.models import Coordinate, GenerationRequest, Itinerary
from wend.engine.network.snapping import snap_coordinate
from wend.engine.search.tree import SearchTree
from wend.regions.extract import Extract
from wend.regions.graph_builder import build_graph
from wend.regions.storage import ARRAY_NAMES
from wend.regions.way_rules import WayProfile

STREET_COUNT = 8
STREET_SPACING_UNITS = 10_000


@cache
def compile_kernels() -> None:
    extract = Extract()
    profile = WayProfile(
        1.0, is_road=True, is_pavement=False, allows_forward=True, allows_backward=True
    )
    rows = [
        [
            (row * STREET_COUNT + column, row * STREET_SPACING_UNITS, column * STREET_SPACING_UNITS)
            for column in range(STREET_COUNT)
        ]
        for row in range(STREET_COUNT)
    ]
    for street in (*rows, *zip(*rows, strict=True)):
        extract.add_way(list(street), profile, "")
    graph = build_graph(extract, lambda _message: None)
    # Numba compiles separately for read-only arrays, which is what a region maps.
    for name in ARRAY_NAMES:
        getattr(graph, name).setflags(write=False)

    start = Coordinate(0.0035, 0.003)
    request = GenerationRequest(
        Itinerary.create_loop(start),
        requested_km=2.0,
        categories=(),
        seed="",
        departure_time=datetime.now(UTC),
        recent_geometries=[[start, (0.0, 0.0)]],
    )
    snap = snap_coordinate(graph, start, 0.0)
    if snap is not None:
        generate_route(graph, (SearchTree(graph), SearchTree(graph)), snap, request)
