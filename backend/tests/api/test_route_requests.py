"""The optional fields of a generation request, and the errors that they can cause."""

from dataclasses import replace
from datetime import datetime
from unittest.mock import Mock

import pytest

from tests.api.support.factories import (
    create_favourite,
    create_generation_request,
    create_route,
    create_timestamp,
)
from tests.api.support.helpers import get_error
from wend.engine import errors
from wend.engine.models import Coordinate, HillPreference, Location, WalkOptions

CATHEDRAL = {"lat": 60.1695, "lon": 24.9522, "name": "Cathedral"}
STATION = {"lat": 60.1704, "lon": 24.9414, "name": "Station"}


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


def test_options_reach_the_engine(walker, catalog_spy):
    generate_route(walker, options={"stepFree": True, "hills": "flatter"})

    expected = WalkOptions(step_free=True, hills=HillPreference.FLATTER)
    assert get_engine_request(catalog_spy).options == expected


def test_stops_and_end_reach_the_engine(walker, catalog_spy):
    generate_route(walker, loop=False, stops=[CATHEDRAL], end=STATION)

    itinerary = get_engine_request(catalog_spy).itinerary
    assert itinerary.required_stops == [Location(Coordinate(60.1695, 24.9522), "Cathedral")]
    assert itinerary.end == Location(Coordinate(60.1704, 24.9414), "Station")


def test_departure_time_reaches_the_engine(walker, catalog_spy):
    generate_route(walker, departureTime="2026-12-01T18:00:00+02:00")

    expected = datetime.fromisoformat("2026-12-01T16:00:00Z")
    assert get_engine_request(catalog_spy).departure_time == expected


def test_route_repeats_the_stops_and_end_of_its_request(walker):
    route = generate_route(walker, loop=False, stops=[CATHEDRAL], end=STATION).json

    assert (route["stops"], route["end"]) == ([CATHEDRAL], STATION)


def test_route_without_options_has_the_defaults(walker):
    assert generate_route(walker).json["options"] == {
        "stepFree": False,
        "firmGround": False,
        "lighting": "after_dark",
        "hills": "any",
    }


def test_equal_seeds_give_new_accounts_equal_routes(walker, subscriber):
    first, second = (generate_route(client, seed="7").json for client in (walker, subscriber))

    assert first["geometry"] == second["geometry"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"departureTime": create_timestamp(days=370)},
        {"departureTime": create_timestamp(days=-370)},
        {"stops": [CATHEDRAL] * 4},
        {"end": STATION},
        {"seed": ""},
    ],
)
def test_invalid_field_is_named(walker, overrides):
    assert list(generate_route(walker, **overrides).json["details"]) == list(overrides)


@pytest.mark.parametrize(
    ("error", "expected_code", "expected_details"),
    [
        (errors.DistanceTooShortError(3.4), "distance_too_short", {"minimumKm": 3.4}),
        (errors.UnreachableStopError(0), "stop_unreachable", {"stopIndex": 0}),
        (errors.UnreachableStopError(None), "end_unreachable", None),
        (errors.NoStepFreeRouteError("reason"), "no_step_free_route", None),
    ],
)
def test_itinerary_error_has_its_code_and_details(
    walker, catalog_spy, error, expected_code, expected_details
):
    catalog_spy.generate_route.side_effect = error

    response = generate_route(walker)

    assert get_error(response) == (422, expected_code)
    assert response.json.get("details") == expected_details


def test_uploaded_route_with_a_range_beyond_its_geometry_is_rejected(walker):
    warning = {"type": "steps", "startIndex": 1, "endIndex": 3, "distanceM": 5}

    response = walker.put_favourite(create_favourite(route=create_route(warnings=[warning])))

    assert get_error(response) == (422, "validation_failed")
