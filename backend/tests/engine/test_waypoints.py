"""Which places become waypoints, and what they and the route are called."""

from itertools import product

import numpy as np
import pytest

from tests.engine.support import (
    create_request,
    create_request_at,
    generate_routes,
    import_map,
    list_pois,
    to_line,
)
from tests.regions.osm import OsmMap, get_rectangle
from wend.engine.models import Category, Coordinate
from wend.engine.network.geodesy import compute_offsets_m


def create_town():
    return OsmMap().add_grid(-1_000, -1_000, 1_000, 1_000)


def get_least_gap_m(route):
    """Return the shortest walk between two of the start, the POIs and the end."""
    offsets_m = compute_offsets_m(np.array(route.geometry))
    points = [route.geometry.index((poi.lat, poi.lon)) for poi in list_pois(route)]
    return np.diff(offsets_m[[0, *points, -1]]).min()


def test_route_is_named_after_a_park_rather_than_a_cafe(tmp_path):
    town = create_town()
    town.add_way(get_rectangle(205, 205, 295, 295), leisure="park", name="Elm Park")
    town.add_node((-300, 205), amenity="cafe", name="Costa")
    request = create_request(categories=[Category.PARK, Category.CAFE])

    route = import_map(town, tmp_path).generate_route(request)

    assert {poi.name for poi in list_pois(route)} == {"Elm Park", "Costa"}
    assert route.name == "Elm Park loop"


def test_unnamed_place_is_described_by_its_street(tmp_path):
    town = OsmMap()
    town.add_street(*get_rectangle(0, 0, 300, 1_200), name="Ring Road")
    town.add_node((305, 200), historic="ruins")

    route = import_map(town, tmp_path).generate_route(
        create_request(categories=[Category.HISTORIC])
    )

    assert [poi.name for poi in list_pois(route)] == ["Ruins near Ring Road"]


def test_shore_does_not_take_the_name_of_its_island(tmp_path):
    town = OsmMap().add_grid(-1_000, -1_000, 1_000, 300)
    town.add_way([(1_000, 320), (-1_000, 320)], natural="coastline", name="Malta")

    route = import_map(town, tmp_path).generate_route(create_request(categories=[Category.WATER]))

    assert [poi.name.split()[0] for poi in list_pois(route)] == ["Seafront"]


def test_waypoints_keep_apart_from_the_start_and_one_another(helsinki):
    centre = helsinki.list_regions()[0].centre
    categories = [Category.CAFE, Category.RESTAURANT, Category.HISTORIC]
    requests = [
        create_request_at(centre, 3, categories=categories, seed=str(seed)) for seed in range(60)
    ]

    gaps_m = [get_least_gap_m(helsinki.generate_route(request)) for request in requests]

    assert np.mean(np.array(gaps_m) < 60) <= 0.1


def test_one_way_walk_ends_at_a_place_in_a_small_network(tmp_path):
    town = OsmMap().add_grid(-700, -700, 700, 700)
    for x, y in product((-600, 600), repeat=2):
        town.add_node((x, y + 5), historic="castle", name="Castle")

    routes = generate_routes(
        import_map(town, tmp_path), requested_km=4, loop=False, categories=[Category.HISTORIC]
    )

    assert {route.name for route in routes} == {"Walk to Castle"}


def test_one_way_walks_visit_nearly_all_of_four_chosen_categories(grid_town):
    categories = [Category.PARK, Category.WATER, Category.CAFE, Category.HISTORIC]

    routes = generate_routes(grid_town, 40, requested_km=5, loop=False, categories=categories)

    counts = [len({poi.category for poi in list_pois(route)}) for route in routes]
    assert np.mean(counts) >= 3.7


@pytest.mark.parametrize("requested_km", [1, 1.5])
def test_short_loop_by_the_esplanade_lists_a_park(helsinki, requested_km):
    requests = (
        create_request_at(
            Coordinate(60.1699, 24.944), requested_km, categories=[Category.PARK], seed=str(seed)
        )
        for seed in range(10)
    )

    assert all(helsinki.generate_route(request).has_preference_match for request in requests)


def test_radius_expands_to_the_only_chosen_place(tmp_path):
    town = create_town()
    town.add_node((800, 5), amenity="cafe", name="Far Café")

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.CAFE])

    assert {poi.name for route in routes for poi in list_pois(route)} == {"Far Café"}
    assert all(route.has_preference_match for route in routes)


def test_place_that_the_line_passes_beyond_any_radius_is_a_match(tmp_path):
    town = OsmMap()
    town.add_street(*get_rectangle(0, 0, 100, 1_400))
    town.add_node((50, 1_405), amenity="cafe", name="End Café")

    route = import_map(town, tmp_path).generate_route(
        create_request((50, 0), categories=[Category.CAFE])
    )

    assert [poi.name for poi in list_pois(route)] == ["End Café"]


def test_route_visits_one_branch_of_a_chain(tmp_path):
    town = create_town()
    for x, y in product((-300, 300), repeat=2):
        town.add_node((x, y + 5), amenity="cafe", name=f"Brew {x} {y}", brand="Brew")

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.CAFE])

    assert {len(list_pois(route)) for route in routes} == {1}


def test_notable_place_is_chosen_before_plaques(tmp_path):
    town = create_town()
    town.add_node((300, 205), building="cathedral", historic="church", name="Minster")
    for x, y in product((-300, -100, 100), (-295, 305)):
        town.add_node((x, y), historic="memorial", memorial="plaque", name=f"Plaque {x} {y}")

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.HISTORIC])

    assert all("Minster" in [poi.name for poi in list_pois(route)] for route in routes)


def test_route_takes_no_tunnel_to_reach_the_water_above_it(tmp_path):
    town = OsmMap().add_grid(-1_000, -1_000, 1_000, 0)
    town.add_street((0, 0), (0, 300), (400, 300), (400, 0), tunnel="yes", layer="-1")
    town.add_way(get_rectangle(-100, 200, 500, 600), natural="water", name="Harbour")

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.WATER])

    assert max(to_line(route).bounds[3] for route in routes) < 1


def create_ring_road():
    """The only loop of 3 km. Places beyond y = 1,200 are outside every candidate radius."""
    town = OsmMap()
    town.add_street(*get_rectangle(0, 0, 100, 1_400))
    return town


def list_poi_names(town, tmp_path, categories):
    route = import_map(town, tmp_path).generate_route(
        create_request((50, 0), categories=categories)
    )
    return [poi.name for poi in list_pois(route)]


@pytest.mark.parametrize("categories", [[Category.PARK], []])
def test_named_park_on_the_line_replaces_an_unnamed_wood(tmp_path, categories):
    town = create_ring_road()
    town.add_way(get_rectangle(90, 100, 500, 450), natural="wood")
    town.add_way(get_rectangle(-100, 1_350, 200, 1_600), leisure="park", name="End Park")

    assert list_poi_names(town, tmp_path, categories) == ["End Park"]


def test_unnamed_place_stays_if_it_is_the_only_one_of_its_category(tmp_path):
    town = create_ring_road()
    town.add_way(get_rectangle(90, 100, 500, 450), natural="wood")
    town.add_node((50, 1_405), amenity="cafe", name="End Café")

    names = list_poi_names(town, tmp_path, [Category.PARK, Category.CAFE])

    assert set(names) == {"Wood", "End Café"}


def test_second_place_on_the_line_is_listed_instead_of_a_neutral_point(tmp_path):
    town = create_ring_road()
    town.add_node((105, 300), amenity="cafe", name="Near Café")
    town.add_node((50, 1_405), amenity="cafe", name="End Café")

    assert set(list_poi_names(town, tmp_path, [Category.CAFE])) == {"Near Café", "End Café"}
