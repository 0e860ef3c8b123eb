"""Invariants of every generated route, on real streets and on a generated town."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import osmium
import pytest
import shapely
from hypothesis import Phase, given, settings
from hypothesis import strategies as st

from dev.app import BUNDLED_EXTRACT_PATH
from tests.engine.support import create_request, create_request_at, to_line
from tests.regions.osm import to_coordinate, to_position
from wend.engine.models import Category, Coordinate
from wend.engine.network.cells import compute_cells
from wend.engine.planning.signature import compute_signature
from wend.regions.way_rules import classify_way

HELSINKI_ORIGIN = Coordinate(60.17, 24.944)
seeded = settings(
    max_examples=60, derandomize=True, deadline=None, database=None, phases=[Phase.generate]
)


def build_requests(starts, max_km):
    return st.builds(
        create_request_at,
        start=starts,
        requested_km=st.integers(2, 2 * max_km).map(lambda halves: halves / 2),
        loop=st.booleans(),
        categories=st.lists(st.sampled_from(Category), unique=True),
        seed=st.text(max_size=8),
    )


helsinki_requests = build_requests(
    st.builds(Coordinate, st.floats(60.166, 60.175), st.floats(24.938, 24.951)), 5
)
grid_requests = build_requests(
    st.builds(to_coordinate, st.integers(-3_000, 3_000), st.integers(-3_000, 3_000)), 30
)


@pytest.fixture(scope="module")
def walkable_area():
    """Every walkable way and square of the bundled extract, read without the importer."""
    member_ids = {
        member.ref
        for relation in osmium.FileProcessor(BUNDLED_EXTRACT_PATH, osmium.osm.RELATION)
        if classify_way(dict(relation.tags))
        for member in relation.members
    }
    ways = osmium.FileProcessor(BUNDLED_EXTRACT_PATH).with_locations()
    lines = [
        [
            to_position(node.lat, node.lon, HELSINKI_ORIGIN)
            for node in way.nodes
            if node.location.valid()
        ]
        for way in ways.with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
        if way.id in member_ids or classify_way(dict(way.tags))
    ]
    area = shapely.union_all(
        [shapely.LineString(line).buffer(0.2, quad_segs=2) for line in lines if len(line) > 1]
    )
    shapely.prepare(area)
    return area


@seeded
@given(helsinki_requests)
def test_line_lies_on_walkable_ways(helsinki, walkable_area, generation_request):
    line = to_line(helsinki.generate_route(generation_request), HELSINKI_ORIGIN)

    assert walkable_area.contains(line), line.difference(walkable_area).wkt


@seeded
@given(helsinki_requests)
def test_line_closes_exactly_when_it_is_a_loop(helsinki, generation_request):
    geometry = helsinki.generate_route(generation_request).geometry

    assert (geometry[0] == geometry[-1]) == generation_request.itinerary.is_loop


@seeded
@given(helsinki_requests)
def test_actual_km_is_the_length_of_the_line(helsinki, generation_request):
    route = helsinki.generate_route(generation_request)

    assert route.actual_km == pytest.approx(
        to_line(route, HELSINKI_ORIGIN).length / 1000, abs=0.002
    )


@seeded
@given(grid_requests)
def test_actual_km_is_within_a_tenth_of_the_request(grid_town, generation_request):
    route = grid_town.generate_route(generation_request)

    assert route.actual_km == pytest.approx(generation_request.requested_km, rel=0.1)


@seeded
@given(helsinki_requests)
def test_two_to_five_waypoints_lie_on_the_line_in_walking_order(helsinki, generation_request):
    route = helsinki.generate_route(generation_request)

    remaining_points = iter(route.geometry)
    assert 2 <= len(route.waypoints) <= 5
    assert all((waypoint.lat, waypoint.lon) in remaining_points for waypoint in route.waypoints)


@seeded
@given(helsinki_requests)
def test_signature_is_that_of_the_waypoints(helsinki, generation_request):
    route = helsinki.generate_route(generation_request)

    assert route.signature == compute_signature(
        (waypoint.lat, waypoint.lon) for waypoint in route.waypoints
    )


@seeded
@given(helsinki_requests)
def test_excluded_signature_is_never_returned(helsinki, generation_request):
    signature = helsinki.generate_route(generation_request).signature

    route = helsinki.generate_route(replace(generation_request, excluded_signatures={signature}))

    assert route.signature != signature


@seeded
@given(helsinki_requests)
def test_instructions_run_in_order_from_departure_to_arrival(helsinki, generation_request):
    route = helsinki.generate_route(generation_request)

    indices = [instruction.point_index for instruction in route.instructions]
    assert indices == sorted(set(indices))
    assert (indices[0], indices[-1]) == (0, len(route.geometry) - 1)


@seeded
@given(helsinki_requests, helsinki_requests)
def test_same_seed_request_and_history_reproduce_a_route(
    helsinki, generation_request, earlier_request
):
    earlier = helsinki.generate_route(earlier_request)
    with_history = replace(
        generation_request,
        excluded_signatures={earlier.signature},
        recent_geometries=[earlier.geometry],
        walked_cells=compute_cells([earlier.geometry]),
    )

    assert helsinki.generate_route(with_history) == helsinki.generate_route(with_history)


def test_concurrent_requests_give_the_same_routes_as_sequential_ones(grid_town):
    requests = [create_request(requested_km=10, seed=str(seed)) for seed in range(32)]

    with ThreadPoolExecutor(8) as executor:
        routes = list(executor.map(grid_town.generate_route, requests))

    assert routes == [grid_town.generate_route(request) for request in requests]
