"""The hard rules hold for any itinerary, options and departure time."""

from datetime import UTC, datetime, timedelta
from itertools import product
from zoneinfo import ZoneInfo

import numpy as np
import pytest
import shapely.ops
from hypothesis import given, reject, settings
from hypothesis import strategies as st

from tests.engine.support import to_line
from tests.regions.osm import OsmMap, to_coordinate, to_position
from tests.regions.rasters import write_geotiff
from wend.engine.errors import DistanceTooShortError
from wend.engine.models import (
    Category,
    GenerationRequest,
    Itinerary,
    Location,
    WalkOptions,
    estimate_duration,
)
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region

# Each block of the grid has a tempting diagonal: a flight of steps, or a path open by day.
CORNERS = list(product(range(-1_000, 1_000, 200), repeat=2))
DIAGONALS = [[(x, y), (x + 200, y + 200)] for x, y in CORNERS]
STEPS, DAYTIME_PATHS = DIAGONALS[::2], DIAGONALS[1::2]
OPENING_HOUR, CLOSING_HOUR = 8, 18

seeded = settings(max_examples=80, derandomize=True, deadline=None, database=None)
street_points = st.builds(
    to_coordinate, st.integers(-700, 700), st.sampled_from(range(-600, 601, 200))
)
locations = st.builds(Location, street_points, st.uuids().map(str))
stop_lists = st.lists(locations, max_size=3)
loops = st.builds(Itinerary.create_loop, street_points, stop_lists)
one_way_walks = st.builds(Itinerary, street_points, stop_lists, st.none() | locations)


def build_requests(itineraries=loops | one_way_walks, step_free=st.booleans()):  # noqa: B008
    return st.builds(
        GenerationRequest,
        itinerary=itineraries,
        requested_km=st.integers(2, 12).map(lambda halves: halves / 2),
        categories=st.lists(st.sampled_from(Category), unique=True),
        seed=st.text(max_size=8),
        departure_time=st.integers(0, 365 * 24 * 4).map(
            lambda quarters: datetime(2026, 1, 1, tzinfo=UTC) + timedelta(minutes=15 * quarters)
        ),
        options=st.builds(WalkOptions, step_free, firm_ground=..., lighting=..., hills=...),
    )


@pytest.fixture(scope="module")
def hill_town(tmp_path_factory):
    directory = tmp_path_factory.mktemp("hill-town")
    town = OsmMap().add_grid(-1_000, -1_000, 1_000, 1_000, spacing=200)
    for positions in STEPS:
        town.add_way(positions, highway="steps")
    for positions in DAYTIME_PATHS:
        town.add_way(positions, highway="footway", opening_hours="08:00-18:00")
    for x, y in CORNERS[::3]:
        town.add_node((x + 60, y + 65), amenity="cafe", name=f"Café {x} {y}")
    raster = write_geotiff(directory / "heights.tif", lambda x, y: 40 * np.sin(x / 300) + y / 20)
    extract = town.write_file(directory / "town.osm")
    import_region(extract, directory / "regions", elevation_paths=[raster])
    return RegionCatalog(directory / "regions")


def generate_route(catalog, request):
    """Discard the example if its stops need a longer walk."""
    try:
        return catalog.generate_route(request)
    except DistanceTooShortError:
        reject()


def is_any_walked(route, ways):
    """Ways meet the streets only at their ends."""
    interiors = [shapely.ops.substring(shapely.LineString(way), 5, -5) for way in ways]
    return to_line(route).distance(shapely.MultiLineString(interiors)) < 0.5


@seeded
@given(build_requests())
def test_required_stops_lie_on_the_line_in_order(hill_town, generation_request):
    stops = generation_request.itinerary.required_stops

    route = generate_route(hill_town, generation_request)

    names = [stop.name for stop in stops]
    waypoints = [waypoint for waypoint in route.waypoints if waypoint.name in names]
    assert [waypoint.name for waypoint in waypoints] == names
    for stop, waypoint in zip(stops, waypoints, strict=True):
        assert (waypoint.lat, waypoint.lon) in route.geometry
        expected = pytest.approx(to_position(*stop.coordinate), abs=1)
        assert to_position(waypoint.lat, waypoint.lon) == expected


@seeded
@given(build_requests())
def test_route_through_any_itinerary_keeps_the_length_and_waypoint_limits(
    hill_town, generation_request
):
    route = generate_route(hill_town, generation_request)

    assert to_line(route).length / 1000 == pytest.approx(generation_request.requested_km, rel=0.1)
    assert 2 <= len(route.waypoints) <= 5


@seeded
@given(build_requests(step_free=st.just(True)))
def test_step_free_route_has_no_steps(hill_town, generation_request):
    assert not is_any_walked(generate_route(hill_town, generation_request), STEPS)


@seeded
@given(build_requests())
def test_no_way_is_used_while_closed(hill_town, generation_request):
    route = generate_route(hill_town, generation_request)

    departure = generation_request.departure_time.astimezone(ZoneInfo("Europe/Berlin"))
    arrival = departure + estimate_duration(route.actual_km)
    closing_time = departure.replace(hour=CLOSING_HOUR, minute=0)
    is_open = departure.hour >= OPENING_HOUR and arrival <= closing_time
    assert is_open or not is_any_walked(route, DAYTIME_PATHS)


@seeded
@given(build_requests(loops))
def test_ascent_equals_descent_on_a_loop(hill_town, generation_request):
    route = generate_route(hill_town, generation_request)

    assert route.ascent_m == pytest.approx(route.descent_m, abs=1)
