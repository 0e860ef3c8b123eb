from dataclasses import replace
from unittest.mock import Mock

import pytest

from tests.api.support.factories import (
    create_favourite,
    create_generation_request,
    create_point,
    create_recording,
    create_timestamp,
)
from tests.api.support.helpers import get_error, run_concurrently
from wend.engine import errors


@pytest.fixture
def catalog_spy(region_catalog):
    return Mock(wraps=region_catalog)


@pytest.fixture
def services(services, catalog_spy):
    return replace(services, region_catalog=catalog_spy)


def generate_route(client, **overrides):
    return client.post("/routes/generate", create_generation_request(**overrides))


def get_engine_request(catalog_spy):
    return catalog_spy.generate_route.call_args.args[0]


def test_three_kilometre_park_loop_fits_and_visits_a_park(walker):
    route = generate_route(walker, categories=["park"]).json

    assert 2.7 <= route["actualKm"] <= 3.3
    assert route["geometry"][0] == route["geometry"][-1]
    assert "park" in [waypoint["category"] for waypoint in route["waypoints"]]


def test_estimate_assumes_walking_speed(walker):
    route = generate_route(walker).json

    assert route["estMinutes"] == pytest.approx(route["actualKm"] / 4.8 * 60)


def test_generated_route_is_returned_unchanged_as_a_favourite(walker):
    route = generate_route(walker).json

    walker.put_favourite(create_favourite(route=route))

    assert walker.list_items("favourites")[0]["route"] == route


@pytest.mark.parametrize(("requested_km", "code"), [(5, None), (5.5, "distance_limit_exceeded")])
def test_free_tier_generates_up_to_five_kilometres(walker, requested_km, code):
    assert generate_route(walker, requestedKm=requested_km).json.get("code") == code


def test_subscriber_generates_beyond_five_kilometres(subscriber):
    assert generate_route(subscriber, requestedKm=5.5).status_code == 200


def test_lapsed_subscriber_has_the_free_limit(subscriber, clock):
    clock.advance(days=30)
    subscriber.sign_in_again()

    assert get_error(generate_route(subscriber, requestedKm=6)) == (403, "distance_limit_exceeded")


@pytest.mark.parametrize("requested_km", [0.5, 30.5])
def test_distance_outside_the_range_is_rejected(subscriber, requested_km):
    response = generate_route(subscriber, requestedKm=requested_km)

    assert list(response.json["details"]) == ["requestedKm"]


def test_engine_avoids_the_last_fifty_signatures_and_the_latest_streets(walker, catalog_spy):
    routes = [generate_route(walker, requestedKm=2).json for _ in range(51)]

    generate_route(walker)

    request = get_engine_request(catalog_spy)
    assert request.excluded_signatures == {route["signature"] for route in routes[1:]}
    assert request.recent_geometries[0].tolist() == routes[-1]["geometry"]


def test_history_and_walks_of_another_user_have_no_effect(walker, subscriber, catalog_spy):
    generate_route(subscriber)
    subscriber.put_recording(create_recording())

    generate_route(walker)

    request = get_engine_request(catalog_spy)
    assert (request.excluded_signatures, request.walked_cells.size) == (set(), 0)


def test_concurrent_requests_cannot_store_one_signature_twice(walker, catalog_spy, region_catalog):
    catalog_spy.generate_route.side_effect = lambda request: region_catalog.generate_route(
        replace(request, seed="the same for all")
    )

    responses = run_concurrently(generate_route, [walker] * 3)

    assert len({response.json["signature"] for response in responses}) == 3


def test_route_is_all_new_without_recordings(walker):
    assert generate_route(walker).json["noveltyRatio"] == 1


def test_walked_streets_lower_the_novelty(walker):
    points = [
        create_point(lat=lat, lon=lon) for lat, lon in generate_route(walker).json["geometry"]
    ]
    walker.put_recording(create_recording(points=points))

    assert generate_route(walker).json["noveltyRatio"] < 1


@pytest.mark.parametrize(("age_days", "is_avoided"), [(29, True), (31, False)])
def test_walks_of_the_last_thirty_days_are_avoided(walker, catalog_spy, age_days, is_avoided):
    walker.put_recording(create_recording(startedAt=create_timestamp(days=-age_days)))

    generate_route(walker)

    assert (get_engine_request(catalog_spy).walked_cells.size > 0) == is_avoided


def test_start_outside_every_region_is_reported(walker):
    response = generate_route(walker, start={"lat": 0, "lon": 0})

    assert get_error(response) == (422, "outside_coverage")


@pytest.mark.parametrize(
    ("error_class", "expected_code"),
    [
        (errors.NoRouteFoundError, "no_route_found"),
        (errors.RegionTooSmallError, "region_too_small"),
        (errors.NoWalkableWayError, "no_walkable_way"),
    ],
)
def test_routing_error_has_its_own_code(walker, catalog_spy, error_class, expected_code):
    catalog_spy.generate_route.side_effect = error_class("reason")

    assert get_error(generate_route(walker)) == (422, expected_code)


def test_engine_receives_the_names_of_recent_routes(walker, catalog_spy):
    names = [generate_route(walker).json["name"] for _ in range(2)]

    generate_route(walker)

    assert get_engine_request(catalog_spy).recent_names == names[::-1]
