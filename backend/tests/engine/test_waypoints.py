"""Which places become waypoints, and what they and the route are called."""

from itertools import product

import numpy as np

from tests.engine.support import (
    create_request,
    create_request_at,
    generate_routes,
    import_map,
    list_pois,
)
from tests.regions.osm import OsmMap, get_rectangle
from wend.engine.models import Category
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
