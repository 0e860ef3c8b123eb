"""How categories and history shape a route."""

import math
from dataclasses import replace
from itertools import combinations, product
from statistics import mean, median

import pytest
import shapely

from tests.engine.support import (
    compute_overlap_ratio,
    create_request,
    create_request_at,
    generate_routes,
    import_map,
    list_pois,
    regenerate_routes,
    to_line,
)
from tests.regions.osm import OsmMap, get_rectangle, to_position
from wend.engine.models import Category
from wend.engine.network.cells import compute_cells


def create_town():
    return OsmMap().add_grid(-1_000, -1_000, 1_000, 1_000)


def create_helsinki_request(helsinki, requested_km):
    return create_request_at(
        helsinki.list_regions()[0].centre, requested_km, categories=[Category.PARK]
    )


@pytest.mark.parametrize("category", Category)
def test_route_visits_only_the_chosen_category(grid_town, category):
    routes = generate_routes(grid_town, requested_km=5, categories=[category])

    assert {waypoint.category for route in routes for waypoint in route.waypoints} == {category}


def test_route_visits_each_of_several_chosen_categories(grid_town):
    chosen = {Category.PARK, Category.CAFE, Category.HISTORIC}

    routes = generate_routes(grid_town, requested_km=5, categories=list(chosen))

    assert all({waypoint.category for waypoint in route.waypoints} == chosen for route in routes)


@pytest.mark.parametrize(("loop", "radius_m"), [(True, 5_000 / math.tau), (False, 5_000 * 0.6)])
def test_waypoints_lie_within_the_candidate_radius(grid_town, loop, radius_m):
    routes = generate_routes(grid_town, requested_km=5, loop=loop)

    positions = [
        to_position(waypoint.lat, waypoint.lon) for route in routes for waypoint in route.waypoints
    ]
    assert max(math.hypot(*position) for position in positions) <= radius_m + 1


def test_route_without_matching_places_has_neutral_waypoints_and_no_match(tmp_path):
    route = import_map(create_town(), tmp_path).generate_route(
        create_request(categories=[Category.CAFE])
    )

    assert (route.has_preference_match, list_pois(route), len(route.waypoints)) == (False, [], 2)


def test_route_without_chosen_categories_reports_a_match(tmp_path):
    assert import_map(create_town(), tmp_path).generate_route(create_request()).has_preference_match


def test_single_matching_place_is_visited_on_every_regeneration(tmp_path):
    town = create_town()
    town.add_node((250, 210), amenity="cafe", name="Only Café")

    routes = regenerate_routes(
        import_map(town, tmp_path), create_request(categories=[Category.CAFE]), 10
    )

    assert {(route.name, *(poi.name for poi in list_pois(route))) for route in routes} == {
        ("Only Café loop", "Only Café")
    }


def test_castles_are_preferred_to_plaques(tmp_path):
    town = create_town()
    for index in range(24):
        position = (400 * math.cos(index * math.tau / 24), 400 * math.sin(index * math.tau / 24))
        tags = (
            {"historic": "memorial", "memorial": "plaque"} if index % 4 else {"historic": "castle"}
        )
        town.add_node(position, name=f"{tags['historic']} {index}", **tags)

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.HISTORIC])

    assert mean(poi.name.startswith("castle") for route in routes for poi in list_pois(route)) > 0.8


def test_long_place_name_is_shortened_to_a_valid_route_name(tmp_path):
    town = create_town()
    town.add_node((250, 210), amenity="cafe", name="Long " * 30)

    route = import_map(town, tmp_path).generate_route(create_request(categories=[Category.CAFE]))

    assert len(route.name) <= 60
    assert route.name.endswith("… loop")


def test_parks_make_a_route_twice_as_green_as_cafes(tmp_path):
    town = create_town()
    town.add_way(get_rectangle(250, -450, 750, 450), leisure="park", name="East Park")
    for x, y in product((-300, 300), repeat=2):
        town.add_node((x, y + 5), amenity="cafe", name=f"Café {x} {y}")
    catalog = import_map(town, tmp_path)

    def measure_green_ratio(category):
        routes = generate_routes(catalog, 20, categories=[category])
        return mean(route.green_ratio for route in routes)

    assert measure_green_ratio(Category.PARK) >= 2 * measure_green_ratio(Category.CAFE)


def test_water_draws_the_streets_between_waypoints_to_the_river(tmp_path):
    town = create_town()
    town.add_way([(-1_000, 220), (1_000, 220)], waterway="river", name="Mill River")

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.WATER])

    bank = shapely.box(-1_000, 199, 1_000, 201)
    assert mean(to_line(route).intersection(bank).length for route in routes) > 700


def test_green_ratio_is_the_fraction_of_the_length_in_green_space(tmp_path):
    town = OsmMap()
    town.add_street(*get_rectangle(0, 0, 1_000, 500))
    town.add_way(get_rectangle(500, -100, 1_100, 600), landuse="forest")

    route = import_map(town, tmp_path).generate_route(create_request())

    assert route.green_ratio == pytest.approx(0.5, abs=0.02)


def test_regenerations_take_different_streets_to_cafes_on_one_street(tmp_path):
    town = create_town()
    for index in range(10):
        town.add_node((-180 + 40 * index, 305), amenity="cafe", name=f"Café {index}")

    routes = regenerate_routes(
        import_map(town, tmp_path), create_request(categories=[Category.CAFE]), 5
    )

    assert median(compute_overlap_ratio(*pair) for pair in combinations(routes, 2)) <= 0.35


def test_five_helsinki_regenerations_overlap_little(helsinki):
    request = create_helsinki_request(helsinki, 3)

    routes = regenerate_routes(helsinki, request, 5)

    assert (
        median(
            compute_overlap_ratio(*pair, request.itinerary.start)
            for pair in combinations(routes, 2)
        )
        <= 0.35
    )


@pytest.mark.parametrize("requested_km", [1, 3, 5])
def test_sixty_helsinki_regenerations_repeat_none_of_the_last_fifty(helsinki, requested_km):
    routes = regenerate_routes(helsinki, create_helsinki_request(helsinki, requested_km), 60)

    signatures = [route.signature for route in routes]
    assert all(len(set(signatures[index : index + 51])) == 51 for index in range(10))


def test_route_steers_away_from_walked_streets(grid_town):
    walked = grid_town.generate_route(create_request())

    route = grid_town.generate_route(create_request(walked_cells=compute_cells([walked.geometry])))

    assert route.novelty_ratio > 0.7
    assert route.novelty_ratio == pytest.approx(1 - compute_overlap_ratio(route, walked), abs=0.05)


def test_novelty_ratio_is_one_without_recordings(grid_town):
    assert grid_town.generate_route(create_request()).novelty_ratio == 1


def test_novelty_ratio_is_zero_when_the_only_loop_was_walked(tmp_path):
    town = OsmMap()
    town.add_street(*get_rectangle(0, 0, 1_000, 500))
    catalog = import_map(town, tmp_path)
    walked_cells = compute_cells([catalog.generate_route(create_request()).geometry])

    assert catalog.generate_route(create_request(walked_cells=walked_cells)).novelty_ratio == 0


def test_daily_walker_goes_on_to_places_beyond_the_first_radius(tmp_path):
    town = create_town()
    town.add_node((200, 205), amenity="cafe", name="Near Café")
    town.add_node((-800, 5), amenity="cafe", name="Far Café")
    catalog = import_map(town, tmp_path)
    request = create_request(categories=[Category.CAFE])
    first = catalog.generate_route(request)

    second = catalog.generate_route(replace(request, walked_cells=compute_cells([first.geometry])))

    assert [poi.name for poi in list_pois(first)] == ["Near Café"]
    assert "Far Café" in [poi.name for poi in list_pois(second)]
