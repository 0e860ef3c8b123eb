"""Walks through required stops, and to a given end."""

from dataclasses import replace
from itertools import combinations
from statistics import median

import pytest

from tests.engine.support import (
    compute_overlap_ratio,
    create_request,
    import_map,
    list_pois,
    regenerate_routes,
    to_line,
)
from tests.regions.osm import OsmMap, get_rectangle, to_coordinate, to_position
from wend.engine.errors import DistanceTooShortError, UnreachableStopError
from wend.engine.models import Category, Itinerary, Location

START = (30, 0)


def create_itinerary_request(requested_km, stops=(), end=START, **fields):
    """Stops are named by their index, from 'Stop 0'."""
    itinerary = Itinerary(
        to_coordinate(*START),
        [Location(to_coordinate(*stop), f"Stop {index}") for index, stop in enumerate(stops)],
        end and Location(to_coordinate(*end), "End"),
    )
    return replace(create_request(requested_km=requested_km, **fields), itinerary=itinerary)


def get_waypoint_position(route, name):
    (waypoint,) = [waypoint for waypoint in route.waypoints if waypoint.name == name]
    return to_position(waypoint.lat, waypoint.lon)


def create_island_town():
    return OsmMap().add_grid(-600, -600, 600, 600).add_grid(900, 0, 1_300, 400)


def test_stop_is_visited_at_its_own_point_of_a_street(grid_town):
    route = grid_town.generate_route(create_itinerary_request(4, [(707, 410)]))

    assert get_waypoint_position(route, "Stop 0") == pytest.approx((707, 400), abs=0.5)


def test_stops_are_visited_in_the_given_order(grid_town):
    route = grid_town.generate_route(create_itinerary_request(6, [(900, 0), (-500, 0), (500, 400)]))

    names = [waypoint.name for waypoint in route.waypoints if waypoint.name.startswith("Stop")]
    assert names == ["Stop 0", "Stop 1", "Stop 2"]


def test_walk_to_a_near_end_has_the_requested_length(grid_town):
    route = grid_town.generate_route(create_itinerary_request(4, end=(450, 0)))

    assert route.actual_km == pytest.approx(4, rel=0.03)
    assert to_line(route).coords[-1] == pytest.approx((450, 0), abs=0.5)


def test_one_way_walk_without_an_end_goes_on_beyond_its_last_stop(grid_town):
    route = grid_town.generate_route(create_itinerary_request(4, [(450, 0)], end=None))

    assert route.waypoints[-1].name != "Stop 0"


def test_walk_to_an_end_visits_a_chosen_place(grid_town):
    request = create_itinerary_request(4, end=(1_450, 0), categories=[Category.CAFE])

    assert {poi.category for poi in list_pois(grid_town.generate_route(request))} == {"cafe"}


@pytest.mark.parametrize(("stops", "end"), [([(900, 400)], START), ([], (1_450, 0))])
def test_regenerations_take_different_streets(grid_town, stops, end):
    routes = regenerate_routes(grid_town, create_itinerary_request(5, stops, end), 5)

    assert median(compute_overlap_ratio(*pair) for pair in combinations(routes, 2)) <= 0.35


def test_walk_with_no_spare_length_gets_a_new_signature_each_time(grid_town):
    routes = regenerate_routes(grid_town, create_itinerary_request(1, end=(1_030, 0)), 10)

    assert len({route.signature for route in routes}) == 10


def test_walk_turns_around_at_a_stop_halfway_along_a_dead_end(tmp_path):
    town = OsmMap().add_grid(-600, -600, 600, 0)
    town.add_street((200, 0), (200, 160))

    route = import_map(town, tmp_path).generate_route(create_itinerary_request(2, [(205, 70)]))

    assert to_line(route).bounds[3] == pytest.approx(70, abs=0.5)


@pytest.mark.parametrize("stops", [[START], [(60, 0), (45, 0)], [(500, 400), (500, 400)]])
def test_stops_that_share_a_point_or_an_edge_are_all_listed(grid_town, stops):
    route = grid_town.generate_route(create_itinerary_request(3, stops))

    for index, stop in enumerate(stops):
        assert get_waypoint_position(route, f"Stop {index}") == pytest.approx(stop, abs=0.5)


@pytest.mark.parametrize(
    ("stops", "end", "expected_km"), [([(1_230, 400)], START, 3.2), ([], (1_230, 400), 1.6)]
)
def test_distance_that_is_too_short_raises_error_with_the_minimum(
    grid_town, stops, end, expected_km
):
    with pytest.raises(DistanceTooShortError) as error:
        grid_town.generate_route(create_itinerary_request(1, stops, end))

    assert error.value.minimum_km == pytest.approx(expected_km, abs=0.015)


def test_minimum_distance_gives_a_route_although_quieter_ways_are_longer(tmp_path):
    town = OsmMap()
    town.add_way([(0, 0), (1_030, 0)], highway="primary", sidewalk="both")
    town.add_street((0, 0), (0, 300), (1_030, 300), (1_030, 0))

    route = import_map(town, tmp_path).generate_route(create_itinerary_request(1, end=(1_030, 0)))

    assert route.actual_km == pytest.approx(1, abs=0.01)


@pytest.mark.parametrize(
    ("stops", "end", "expected_index"),
    [
        ([(200, 200), (1_100, 200)], START, 1),
        ([(200, 200)], (1_100, 200), None),
        ([(50_000, 0)], START, 0),
    ],
)
def test_unreachable_point_raises_error_that_names_it(tmp_path, stops, end, expected_index):
    with pytest.raises(UnreachableStopError) as error:
        import_map(create_island_town(), tmp_path).generate_route(
            create_itinerary_request(5, stops, end)
        )

    assert error.value.stop_index == expected_index


def test_stop_deep_in_a_closed_park_is_unreachable_instead_of_moved(tmp_path):
    town = OsmMap().add_grid(-600, -600, 600, 0)
    town.add_way([(0, 0), (0, 300)], highway="footway")
    town.add_way(get_rectangle(-200, 5, 200, 400), leisure="park", opening_hours="Su 10:00-16:00")

    with pytest.raises(UnreachableStopError):
        import_map(town, tmp_path).generate_route(create_itinerary_request(3, [(0, 250)]))
