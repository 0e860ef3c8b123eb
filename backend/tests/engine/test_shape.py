"""Where a route starts and which streets it takes."""

import math

import numpy as np
import pytest
import shapely

from tests.engine.support import (
    compute_retraced_ratio,
    create_request,
    create_request_at,
    generate_routes,
    import_map,
    list_pois,
    to_line,
)
from tests.regions.osm import OsmMap, get_rectangle
from wend.engine.description.models import InstructionType
from wend.engine.errors import NoWalkableWayError, OutsideCoverageError, RegionTooSmallError
from wend.engine.models import Category
from wend.engine.network.geodesy import compute_offsets_m


def create_cul_de_sac_map():
    town = OsmMap().add_grid(-600, -900, 600, 0, spacing=150)
    town.add_street((150, 0), (150, 150), name="Short Close")
    return town


def create_island_map():
    return OsmMap().add_grid(-2_000, -1_000, 0, 1_000).add_grid(3_000, 0, 3_600, 600)


def test_loop_stays_on_this_bank_when_the_bridge_to_the_park_is_far(tmp_path):
    town = OsmMap().add_grid(-1_000, -1_000, 0, 3_000).add_grid(200, -1_000, 600, 3_000)
    town.add_street((0, 3_000), (200, 3_000), bridge="yes")
    town.add_way(get_rectangle(205, -200, 500, 200), leisure="park", name="Far Bank Park")

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.PARK])

    assert max(to_line(route).bounds[2] for route in routes) < 1
    assert [route.actual_km for route in routes] == pytest.approx([3] * len(routes), rel=0.1)


def test_neutral_waypoint_makes_no_spur_into_a_cul_de_sac(tmp_path):
    routes = generate_routes(import_map(create_cul_de_sac_map(), tmp_path), count=30)

    assert max(to_line(route).bounds[3] for route in routes) < 1


def test_viewpoint_keeps_its_spur_with_a_turn_around(tmp_path):
    town = create_cul_de_sac_map()
    town.add_node((150, 150), tourism="viewpoint", name="Eagle Rock")

    route = import_map(town, tmp_path).generate_route(
        create_request(categories=[Category.VIEWPOINT])
    )

    (viewpoint,) = list_pois(route)
    (turn,) = [step for step in route.instructions if step.type == InstructionType.TURN_AROUND]
    assert route.geometry[turn.point_index] == (viewpoint.lat, viewpoint.lon)


def test_return_takes_the_parallel_street_instead_of_the_other_pavement(tmp_path):
    town = OsmMap()
    crossings = range(0, 1_501, 150)
    for y in (0, 16):
        town.add_way([(x, y) for x in crossings], highway="footway", footway="sidewalk")
    town.add_street(*((x, 166) for x in crossings))
    for x in crossings:
        town.add_street((x, 0), (x, 16), (x, 166))

    routes = generate_routes(import_map(town, tmp_path), requested_km=2.4)

    assert max(compute_retraced_ratio(route, radius_m=20) for route in routes) < 0.1


@pytest.mark.parametrize(
    "tags", [{"highway": "primary"}, {"highway": "service", "service": "parking_aisle"}], ids=str
)
def test_route_prefers_a_footway_that_is_a_fifth_longer(tmp_path, tags):
    town = OsmMap()
    town.add_street((400, 0), (400, -700), (0, -700), (0, 0))
    town.add_way([(0, 0), (400, 0)], **tags)
    town.add_way([(0, 0), (200, 133), (400, 0)], highway="footway")

    routes = generate_routes(import_map(town, tmp_path), start=(0, -100), requested_km=2.25)

    assert min(to_line(route).distance(shapely.Point(200, 0)) for route in routes) > 100


def test_start_snaps_to_the_streets_instead_of_a_nearer_isolated_path(tmp_path):
    town = OsmMap().add_grid(-600, -600, 600, 0)
    town.add_way([(35, 30), (65, 30)], highway="footway")

    route = import_map(town, tmp_path).generate_route(create_request(start=(50, 25)))

    assert to_line(route).coords[0] == pytest.approx((50, 0), abs=0.5)


def test_start_leaves_a_courtyard_that_is_too_short_for_the_walk(tmp_path):
    town = OsmMap().add_grid(-600, -600, 600, 0)
    town.add_way(get_rectangle(0, 30, 100, 130), highway="footway")

    route = import_map(town, tmp_path).generate_route(create_request(start=(50, 25)))

    assert to_line(route).coords[0] == pytest.approx((50, 0), abs=0.5)


def test_island_has_its_own_loops(tmp_path):
    route = import_map(create_island_map(), tmp_path).generate_route(
        create_request(start=(3_300, 300), requested_km=2)
    )

    assert to_line(route).bounds[0] > 2_999


@pytest.mark.parametrize(
    ("start", "requested_km", "expected_error"),
    [
        ((1_500, 0), 3, NoWalkableWayError),
        ((20_000, 0), 3, OutsideCoverageError),
        ((-2_500, 0), 3, OutsideCoverageError),
        ((3_300, 300), 30, RegionTooSmallError),
    ],
)
def test_impossible_request_raises_error_that_names_the_cause(
    tmp_path, start, requested_km, expected_error
):
    catalog = import_map(create_island_map(), tmp_path)

    with pytest.raises(expected_error):
        catalog.generate_route(create_request(start, requested_km))


def test_route_starts_midway_along_a_long_edge(tmp_path):
    town = OsmMap()
    town.add_street(*get_rectangle(0, 0, 800, 700))

    route = import_map(town, tmp_path).generate_route(create_request(start=(407, 3)))

    assert to_line(route).coords[0] == pytest.approx((407, 0), abs=0.1)


def test_loop_on_a_single_path_goes_out_and_back_once(tmp_path):
    town = OsmMap()
    town.add_way([(0, 0), (5_000, 0)], highway="path")

    route = import_map(town, tmp_path).generate_route(create_request())

    assert [step.type for step in route.instructions] == ["depart", "turn_around", "arrive"]


@pytest.mark.parametrize("requested_km", [1, 5, 30])
def test_one_way_walk_heads_away_and_ends_at_a_place(grid_town, requested_km):
    for route in generate_routes(grid_town, requested_km=requested_km, loop=False):
        destination = list_pois(route)[-1]
        assert route.geometry[-1] == (destination.lat, destination.lon)
        assert math.hypot(*to_line(route).coords[-1]) >= 250 * requested_km


def has_small_cycle(route):
    offsets_by_point = {}
    for point, offset_m in zip(
        route.geometry, compute_offsets_m(np.array(route.geometry)), strict=True
    ):
        if offset_m - offsets_by_point.get(point, -math.inf) < 350:
            return True
        offsets_by_point[point] = offset_m
    return False


def test_loops_make_no_small_cycles(helsinki):
    centre = helsinki.list_regions()[0].centre

    routes = [
        helsinki.generate_route(
            create_request_at(centre, 3 + seed % 3, categories=[Category.PARK], seed=str(seed))
        )
        for seed in range(60)
    ]

    assert not any(map(has_small_cycle, routes))


def test_loop_gains_length_round_a_block_instead_of_up_and_down_a_wide_street(tmp_path):
    town = OsmMap()
    town.add_street(
        (0, 0), (0, 300), (0, 338), (0, 600), (650, 600), (650, 400), (650, 200), (650, 0), (0, 0)
    )
    town.add_way(
        [(0, 300), (-100, 300), (-250, 300), (-250, 338), (-100, 338), (0, 338)], highway="footway"
    )
    town.add_street((650, 400), (900, 400), (900, 200), (650, 200), highway="tertiary")

    routes = generate_routes(import_map(town, tmp_path), start=(300, 0))

    assert min(to_line(route).bounds[0] for route in routes) == pytest.approx(0, abs=1)
