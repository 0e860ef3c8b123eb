"""Step-free, firm ground, lighting and hills."""

from dataclasses import replace
from datetime import UTC, datetime

import numpy as np
import pytest

from tests.engine.support import (
    MIDDAY,
    create_request,
    generate_routes,
    import_map,
    list_pois,
    regenerate_routes,
    to_line,
)
from tests.engine.towns import (
    BRANCH,
    BRANCH_GROUNDS,
    create_forked_town,
    create_ring_town,
    is_branch_used,
)
from tests.regions.osm import OsmMap, to_coordinate
from tests.regions.rasters import write_geotiff
from wend.engine.errors import NoStepFreeRouteError, RegionTooSmallError
from wend.engine.generator import generate_route
from wend.engine.models import (
    Category,
    HillPreference,
    Itinerary,
    LightingPreference,
    Location,
    WalkOptions,
)
from wend.engine.network.snapping import snap_coordinate
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region

STEP_FREE = WalkOptions(step_free=True)
NIGHT = datetime(2026, 12, 16, 20, tzinfo=UTC)


def regenerate_ring_routes(town, directory, **fields):
    return regenerate_routes(import_map(town, directory), create_request((0, 0), 2.1, **fields), 6)


def create_terrace_town():
    """A terrace of 60 m is joined to the streets by steps alone."""
    town = OsmMap().add_grid(-600, -600, 600, 0)
    town.add_way([(0, 0), (0, 150)], highway="steps")
    town.add_way([(0, 150), (60, 150)], highway="footway")
    return town


def test_step_free_loop_turns_back_instead_of_closing_over_steps(tmp_path):
    routes = regenerate_ring_routes(create_ring_town(highway="steps"), tmp_path, options=STEP_FREE)

    assert not any(map(is_branch_used, routes))


@pytest.mark.parametrize(
    "tags",
    [{"barrier": "stile"}, {"barrier": "turnstile"}, {"barrier": "kerb", "kerb": "raised"}],
    ids=str,
)
def test_step_free_loop_avoids_a_barrier(tmp_path, tags):
    town = create_forked_town(highway="footway")
    town.add_node(BRANCH[2], **tags)

    assert not any(map(is_branch_used, regenerate_ring_routes(town, tmp_path, options=STEP_FREE)))


def test_step_free_route_chooses_no_place_behind_steps(tmp_path):
    town = create_terrace_town()
    town.add_node((60, 150), tourism="viewpoint", name="Terrace")

    routes = generate_routes(
        import_map(town, tmp_path), categories=[Category.VIEWPOINT], options=STEP_FREE
    )

    assert not any(map(list_pois, routes))


def test_step_free_route_begins_beside_the_steps_on_which_the_user_stands(tmp_path):
    request = create_request((0, 20), options=STEP_FREE)

    route = import_map(create_terrace_town(), tmp_path).generate_route(request)

    assert to_line(route).bounds[3] == pytest.approx(0, abs=0.5)


def test_start_that_only_steps_leave_has_no_step_free_route(tmp_path):
    with pytest.raises(NoStepFreeRouteError):
        import_map(create_terrace_town(), tmp_path).generate_route(
            create_request((50, 150), options=STEP_FREE)
        )


def test_stop_behind_steps_has_no_step_free_route(tmp_path):
    itinerary = Itinerary.create_loop(to_coordinate(0, -300), [Location(to_coordinate(50, 150))])

    with pytest.raises(NoStepFreeRouteError):
        import_map(create_terrace_town(), tmp_path).generate_route(
            replace(create_request(options=STEP_FREE), itinerary=itinerary)
        )


def test_steps_are_not_blamed_for_a_region_that_is_too_small(tmp_path):
    with pytest.raises(RegionTooSmallError):
        import_map(create_terrace_town(), tmp_path).generate_route(
            create_request(requested_km=30, options=STEP_FREE)
        )


def test_region_without_way_attributes_has_no_step_free_route(grid_town):
    (region,) = grid_town.load_regions()
    graph = replace(region.graph, has_way_attributes=False)
    request = create_request(options=STEP_FREE)
    start = snap_coordinate(graph, request.itinerary.start, 0)

    with region.tree_pool.acquire_trees() as trees, pytest.raises(NoStepFreeRouteError):
        generate_route(graph, trees, start, request)


@pytest.mark.parametrize("firm_ground", [False, True])
def test_muddy_path_is_used_unless_firm_ground_is_chosen(tmp_path, firm_ground):
    town = create_forked_town(highway="path", surface="mud")

    routes = regenerate_ring_routes(town, tmp_path, options=WalkOptions(firm_ground=firm_ground))

    assert any(map(is_branch_used, routes)) != firm_ground


@pytest.mark.parametrize(
    ("lighting", "departure_time", "is_used"),
    [
        (LightingPreference.AFTER_DARK, MIDDAY, True),
        (LightingPreference.AFTER_DARK, NIGHT, False),
        (LightingPreference.ALWAYS, MIDDAY, False),
        (LightingPreference.NEVER, NIGHT, True),
    ],
)
def test_unlit_path_is_avoided_when_the_lighting_option_applies(
    tmp_path, lighting, departure_time, is_used
):
    routes = regenerate_ring_routes(
        create_forked_town(highway="footway", lit="no"),
        tmp_path,
        options=WalkOptions(lighting=lighting),
        departure_time=departure_time,
    )

    assert any(map(is_branch_used, routes)) == is_used


def test_chosen_park_is_passed_along_its_edge_after_dark(tmp_path):
    town = create_forked_town(highway="footway")
    town.add_way([(-180, 305), (180, 305), *BRANCH_GROUNDS[2:4], (-180, 305)], leisure="park")

    routes = regenerate_ring_routes(
        town, tmp_path, categories=[Category.PARK], departure_time=NIGHT
    )

    assert [(is_branch_used(route), route.has_preference_match) for route in routes] == [
        (False, True)
    ] * len(routes)


def test_unlit_network_still_gives_a_route_after_dark(tmp_path):
    town = OsmMap()
    town.add_way([(0, 0), (600, 0), (600, 450), (0, 450), (0, 0)], highway="path", lit="no")

    (route, *_) = regenerate_ring_routes(town, tmp_path, departure_time=NIGHT)

    assert route.actual_km == pytest.approx(2.1, abs=0.01)


def compute_height_m(x, _y):
    """The west is level, and the east rises by 12%."""
    return np.maximum(x, 0) * 0.12


@pytest.fixture(scope="module")
def hillside(tmp_path_factory):
    directory = tmp_path_factory.mktemp("hillside")
    extract = OsmMap().add_grid(-1_200, -1_200, 1_200, 1_200).write_file(directory / "town.osm")
    raster = write_geotiff(directory / "heights.tif", compute_height_m)
    import_region(extract, directory / "regions", elevation_paths=[raster])
    return RegionCatalog(directory / "regions")


def measure_ascent_m(catalog, hills, **fields):
    routes = generate_routes(catalog, 12, options=WalkOptions(hills=hills), **fields)
    heights_m = [compute_height_m(*np.array(to_line(route).coords).T) for route in routes]
    return np.mean([np.diff(heights).clip(0).sum() for heights in heights_m])


def test_flatter_loop_stays_on_the_plain(hillside):
    assert measure_ascent_m(hillside, HillPreference.FLATTER) < 5


def test_hillier_loop_climbs_a_quarter_more_than_any(hillside):
    usual_m = measure_ascent_m(hillside, HillPreference.ANY)

    assert measure_ascent_m(hillside, HillPreference.HILLIER) > 1.25 * usual_m


def test_flatter_one_way_walk_from_the_hillside_hardly_climbs(hillside):
    assert measure_ascent_m(hillside, HillPreference.FLATTER, start=(500, 0), loop=False) < 15


@pytest.mark.parametrize("hills", HillPreference)
def test_hills_option_changes_nothing_without_elevation(grid_town, hills):
    route = grid_town.generate_route(create_request(options=WalkOptions(hills=hills)))

    assert route.geometry == grid_town.generate_route(create_request()).geometry
