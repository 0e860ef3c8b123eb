"""Routes keep out of closed grounds, and use a way only while it is open."""

from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import shapely

from tests.engine.support import (
    create_request,
    generate_routes,
    import_map,
    list_pois,
    regenerate_routes,
    to_line,
)
from tests.engine.towns import BRANCH, BRANCH_GROUNDS, create_forked_town, is_branch_used
from tests.regions.osm import OsmMap, get_rectangle
from wend.engine.models import Category, LightingPreference, WalkOptions

IGNORE_LIGHTING = WalkOptions(lighting=LightingPreference.NEVER)
DAYTIME = "08:00-18:00"


def create_local_time(hour, minute=0, month=6):
    return datetime(2026, month, 17, hour, minute, tzinfo=ZoneInfo("Europe/Berlin"))


def generate_forked_routes(town, directory, **fields):
    request = create_request(requested_km=2.1, options=IGNORE_LIGHTING, **fields)
    return regenerate_routes(import_map(town, directory), request, 6)


@pytest.mark.parametrize(
    "tags",
    [
        {"landuse": "military"},
        {"tourism": "zoo"},
        {"amenity": "school"},
        {"leisure": "garden", "fee": "yes"},
    ],
    ids=str,
)
def test_loop_avoids_an_untagged_path_in_closed_grounds(tmp_path, tags):
    town = create_forked_town(highway="footway")
    town.add_way(BRANCH_GROUNDS, **tags)

    assert not any(map(is_branch_used, generate_forked_routes(town, tmp_path)))


@pytest.mark.parametrize(
    "tags", [{"highway": "footway", "foot": "yes"}, {"highway": "living_street"}], ids=str
)
def test_loop_takes_a_public_way_through_closed_grounds(tmp_path, tags):
    town = create_forked_town(**tags)
    town.add_way(BRANCH_GROUNDS, landuse="military")

    assert any(map(is_branch_used, generate_forked_routes(town, tmp_path)))


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "footway", "bridge": "yes", "fee": "yes"},
        {"highway": "path", "mtb__scale": "4"},
        {"highway": "track", "winter_road": "yes"},
        {"highway": "footway", "foot__conditional": "no @ (2024 Jan 01-2031 Dec 31)"},
    ],
    ids=str,
)
def test_loop_avoids_a_way_that_is_not_for_a_walk(tmp_path, tags):
    assert not any(
        map(is_branch_used, generate_forked_routes(create_forked_town(**tags), tmp_path))
    )


def test_start_in_closed_grounds_leaves_them_by_the_shortest_way(tmp_path):
    town = OsmMap().add_grid(-600, -600, 600, 0)
    town.add_way([(0, 0), (0, 200), (300, 200), (300, 0)], highway="footway")
    town.add_way(get_rectangle(-100, 10, 400, 300), tourism="zoo")

    routes = generate_routes(import_map(town, tmp_path), start=(0, 150))

    zoo = shapely.box(-100, 10, 400, 300)
    assert {round(to_line(route).coords[0][1]) for route in routes} == {150}
    assert max(to_line(route).intersection(zoo).bounds[2] for route in routes) < 1


def test_start_in_closed_grounds_enters_no_other_grounds(tmp_path):
    town = create_forked_town(highway="footway")
    town.add_way(BRANCH_GROUNDS, tourism="zoo")
    town.add_way([(0, 0), (0, -100)], highway="footway")
    town.add_way(get_rectangle(-50, -150, 50, -10), amenity="school")

    routes = generate_routes(import_map(town, tmp_path), start=(0, -100), requested_km=2.3)

    assert not any(map(is_branch_used, routes))


def create_gated_town():
    town = create_forked_town(highway="footway")
    town.add_node(BRANCH[1], barrier="gate", opening_hours=DAYTIME)
    return town


def create_timed_park_town():
    town = create_forked_town(highway="footway")
    town.add_way(BRANCH_GROUNDS, leisure="park", name="Walled Park", opening_hours=DAYTIME)
    return town


def create_timed_path_town():
    return create_forked_town(highway="footway", access__conditional="no @ (18:00-08:00)")


@pytest.mark.parametrize(
    "create_town", [create_gated_town, create_timed_park_town, create_timed_path_town]
)
@pytest.mark.parametrize(
    ("departure_time", "is_open"),
    [
        (create_local_time(7, 50), False),
        (create_local_time(8, 5), True),
        (create_local_time(17, 20), True),
        (create_local_time(17, 45), False),
    ],
    ids=str,
)
def test_way_is_used_only_if_open_for_the_whole_walk(
    tmp_path, create_town, departure_time, is_open
):
    routes = generate_forked_routes(create_town(), tmp_path, departure_time=departure_time)

    assert any(map(is_branch_used, routes)) == is_open


@pytest.mark.parametrize(("month", "is_open"), [(1, False), (7, True)])
def test_seasonal_path_is_used_only_in_season(tmp_path, month, is_open):
    town = create_forked_town(highway="footway", foot__conditional="no @ (Nov-Mar)")

    routes = generate_forked_routes(town, tmp_path, departure_time=create_local_time(12, 0, month))

    assert any(map(is_branch_used, routes)) == is_open


def test_closed_park_is_not_a_waypoint(tmp_path):
    routes = generate_forked_routes(
        create_timed_park_town(),
        tmp_path,
        categories=[Category.PARK],
        departure_time=create_local_time(20),
    )

    assert not any(map(list_pois, routes))


def test_open_cafe_is_chosen_instead_of_a_closed_one(tmp_path):
    town = OsmMap().add_grid(-600, -600, 600, 600)
    town.add_node((300, 205), amenity="cafe", name="Early Bird", opening_hours="06:00-11:00")
    town.add_node((-300, 205), amenity="cafe", name="All Day", opening_hours=DAYTIME)

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.CAFE])

    assert {poi.name for route in routes for poi in list_pois(route)} == {"All Day"}


def test_start_beside_a_path_behind_closed_gates_begins_on_the_street(tmp_path):
    town = OsmMap().add_grid(-600, -600, 600, 0)
    town.add_way([(0, 0), (0, 10), (0, 30)], highway="footway")
    town.add_way([(0, 30), (100, 30), (200, 30)], highway="footway")
    town.add_node((0, 10), barrier="gate", opening_hours=DAYTIME)
    request = create_request((150, 25), departure_time=create_local_time(20))

    route = import_map(town, tmp_path).generate_route(request)

    assert to_line(route).bounds[3] == pytest.approx(0, abs=0.5)
