"""Which of two ways a route takes: hazards last, and quiet ways first."""

from dataclasses import replace

import pytest
import shapely

from tests.engine.support import (
    create_request,
    generate_routes,
    import_map,
    regenerate_routes,
    to_line,
)
from tests.engine.towns import (
    BRANCH,
    BRANCH_WAY_ID,
    create_forked_town,
    create_ring_town,
    is_branch_used,
)
from tests.regions.osm import OsmMap, get_rectangle, to_coordinate
from wend.engine.models import Category, Itinerary, Location
from wend.engine.network.cells import compute_cells

FAST_ROADS = [
    {"highway": "unclassified", "maxspeed": "70", "sidewalk": "no"},
    {"highway": "tertiary", "maxspeed": "DE:rural"},
]


def generate_ring_routes(town, directory, **fields):
    return generate_routes(import_map(town, directory), requested_km=2.1, **fields)


def walk_daily(catalog, count):
    request = create_request(requested_km=2.1)
    routes = regenerate_routes(catalog, request, count)
    walked_cells = compute_cells([route.geometry for route in routes])
    return routes + regenerate_routes(catalog, replace(request, walked_cells=walked_cells), count)


def test_familiar_street_is_preferred_to_a_ford(tmp_path):
    town = create_forked_town(highway="footway")
    town.add_node(BRANCH[2], ford="yes")

    routes = walk_daily(import_map(town, tmp_path), 8)

    assert min(to_line(route).distance(shapely.Point(BRANCH[2])) for route in routes) > 1


@pytest.mark.parametrize("tags", FAST_ROADS, ids=str)
def test_familiar_street_is_preferred_to_a_fast_road(tmp_path, tags):
    routes = walk_daily(import_map(create_forked_town(**tags), tmp_path), 8)

    assert not any(map(is_branch_used, routes))


def test_familiar_street_is_preferred_to_a_road_tunnel(tmp_path):
    town = create_forked_town(highway="residential", tunnel="yes", foot="yes")

    assert not any(map(is_branch_used, walk_daily(import_map(town, tmp_path), 8)))


@pytest.mark.parametrize("tags", FAST_ROADS, ids=str)
def test_loop_turns_back_instead_of_closing_on_a_fast_road(tmp_path, tags):
    assert not any(map(is_branch_used, generate_ring_routes(create_ring_town(**tags), tmp_path)))


def test_ford_is_crossed_when_no_other_route_is_long_enough(tmp_path):
    town = OsmMap().add_grid(-600, 300, 600, 900)
    town.add_way([(0, 0), (0, 100), (0, 150), (0, 300)], highway="path")
    town.add_node((0, 150), ford="yes")

    routes = generate_routes(import_map(town, tmp_path))

    assert min(to_line(route).bounds[3] for route in routes) > 300


def test_end_is_reached_over_a_ford_only_if_the_safe_way_is_too_long(tmp_path):
    town = create_ring_town(highway="footway")
    town.add_node(BRANCH[2], ford="yes")
    catalog = import_map(town, tmp_path)
    itinerary = Itinerary(to_coordinate(*BRANCH[0]), end=Location(to_coordinate(*BRANCH[-1])))

    short, long = (
        catalog.generate_route(replace(create_request(requested_km=km), itinerary=itinerary))
        for km in (0.5, 1.6)
    )

    assert (is_branch_used(short), is_branch_used(long)) == (True, False)


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "platform"},
        {"public_transport": "platform"},
        {"highway": "bridleway", "designation": "public_bridleway"},
        {"highway": "cycleway"},
    ],
    ids=str,
)
def test_loop_closes_over_a_walkable_link(tmp_path, tags):
    assert all(map(is_branch_used, generate_ring_routes(create_ring_town(**tags), tmp_path)))


def test_street_is_preferred_to_a_cycleway_without_a_foot_tag(tmp_path):
    routes = generate_ring_routes(create_forked_town(highway="cycleway"), tmp_path)

    assert not any(map(is_branch_used, routes))


def test_street_is_preferred_to_a_pavement_beside_a_busy_road(tmp_path):
    town = create_forked_town(highway="footway", footway="sidewalk")
    town.add_way([(-900, 512), (900, 512)], highway="primary")

    assert not any(map(is_branch_used, generate_ring_routes(town, tmp_path)))


def test_street_is_preferred_to_a_footway_that_crosses_a_busy_road_twice(tmp_path):
    town = OsmMap()
    branch = [(-200, 400), (-200, 450), (-200, 500), (200, 500), (200, 450), (200, 400)]
    town.add_street(*branch[:1], (-300, 400), (-300, 0), (0, 0), (300, 0), (300, 400), branch[-1])
    town.add_way(branch, highway="footway")
    town.add_street(branch[0], (-200, 300), (200, 300), branch[-1])
    town.add_way([(-900, 450), branch[1], branch[-2], (900, 450)], highway="primary")

    routes = generate_routes(import_map(town, tmp_path), requested_km=2.2)

    assert max(to_line(route).bounds[3] for route in routes) < 401


def create_two_path_town():
    """BRANCH and a path of the same length join the same two points."""
    town = create_ring_town(highway="footway")
    town.add_way([BRANCH[0], (-120, 300), (120, 300), BRANCH[-1]], highway="footway")
    return town


def generate_branch_walks(town, directory, categories):
    catalog = import_map(town, directory)
    itinerary = Itinerary(to_coordinate(*BRANCH[0]), end=Location(to_coordinate(*BRANCH[-1])))
    requests = (create_request((0, 0), 0.5, categories=categories, seed=seed) for seed in "abcd")
    return [catalog.generate_route(replace(request, itinerary=itinerary)) for request in requests]


def test_waterside_promenade_is_preferred_to_another_path_in_the_same_wood(tmp_path):
    town = create_two_path_town()
    town.add_way(get_rectangle(-400, -100, 400, 510), landuse="forest")
    town.add_way(get_rectangle(-900, 515, 900, 1_500), natural="water", name="Long Lake")

    assert all(map(is_branch_used, generate_branch_walks(town, tmp_path, [Category.CAFE])))


def test_signed_walking_route_is_preferred_to_another_path(tmp_path):
    town = create_two_path_town()
    town.add_route([BRANCH_WAY_ID], route="hiking")

    assert all(map(is_branch_used, generate_branch_walks(town, tmp_path, [Category.CAFE])))


def test_routes_in_a_grid_turn_at_few_of_its_junctions(tmp_path):
    town = OsmMap().add_grid(-1_000, -1_000, 1_000, 1_000)

    routes = generate_routes(import_map(town, tmp_path))

    corner_counts = [len(to_line(route).simplify(5).coords) - 2 for route in routes]
    assert max(corner_counts) <= 12
