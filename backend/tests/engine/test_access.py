"""Ways and barriers that a walker may or may not use."""

import pytest

from tests.engine.support import find_path, generate_routes, import_map, list_pois, to_line
from tests.regions.osm import OsmMap, get_rectangle
from wend.engine.models import Category

SHORTCUT_KM = 0.4
DETOUR_KM = 1.4
WEST, MIDDLE, EAST = (0, 0), (200, 0), (400, 0)
TARGET_LINE = [EAST, (500, 0)]


def create_detour_map():
    """WEST and EAST are 400 m apart and joined by a 1.4 km street."""
    town = OsmMap()
    town.add_street((-100, 0), WEST, (0, 500), (400, 500), EAST, (500, 0))
    return town


def measure_crossing_km(town, directory):
    return find_path(import_map(town, directory), WEST, TARGET_LINE).distance_km


@pytest.mark.parametrize(
    "tags",
    [
        {"route": "ferry", "foot": "yes"},
        {"highway": "footway", "access": "private"},
        {"highway": "residential", "access": "private", "sidewalk": "both"},
        {"highway": "service", "access": "customers"},
        {"highway": "residential", "foot": "no"},
        {"highway": "secondary", "foot": "use_sidepath"},
        {"highway": "motorway"},
        {"highway": "motorway_link", "sidewalk": "right"},
        {"highway": "primary", "motorroad": "yes"},
        {"highway": "trunk"},
        {"highway": "trunk", "sidewalk": "no", "foot": "yes"},
        {"highway": "trunk_link", "sidewalk": "separate"},
        {"highway": "primary", "tunnel": "yes"},
        {"highway": "via_ferrata"},
        {"highway": "path", "via_ferrata_scale": "2"},
        {"highway": "path", "sac_scale": "mountain_hiking"},
        {"highway": "corridor"},
        {"highway": "footway", "indoor": "yes"},
        {"highway": "footway", "location": "indoor"},
        {"highway": "construction"},
        {"highway": "service", "route": "ferry"},
        {"highway": "footway", "access": "private", "foot": "unknown"},
        {"highway": "path", "hazard": "minefield"},
        {"highway": "path", "ladder": "yes"},
        {"highway": "path", "abandoned": "yes"},
        {"highway": "footway", "oneway__foot": "-1"},
    ],
    ids=str,
)
def test_path_avoids_forbidden_shortcut(tmp_path, tags):
    town = create_detour_map()
    town.add_way([WEST, EAST], **tags)

    assert measure_crossing_km(town, tmp_path) == pytest.approx(DETOUR_KM, abs=0.005)


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "service", "access": "no", "foot": "yes"},
        {"highway": "track", "access": "agricultural;permissive"},
        {"highway": "track", "access": "forestry; yes"},
        {"highway": "footway", "foot": "Yes"},
        {"highway": "trunk", "sidewalk": "left"},
        {"highway": "path", "sac_scale": "hiking"},
        {"highway": "residential", "oneway": "-1"},
        {"highway": "footway", "oneway__foot": "yes"},
    ],
    ids=str,
)
def test_path_takes_allowed_shortcut(tmp_path, tags):
    town = create_detour_map()
    town.add_way([WEST, EAST], **tags)

    assert measure_crossing_km(town, tmp_path) == pytest.approx(SHORTCUT_KM, abs=0.005)


@pytest.mark.parametrize(
    ("tags", "expected_km"),
    [
        ({"barrier": "fence", "entrance": "no"}, DETOUR_KM),
        ({"entrance": "emergency"}, DETOUR_KM),
        ({"barrier": "gate", "access": "private", "foot": "unknown"}, DETOUR_KM),
        ({"barrier": "gate", "locked": "yes"}, DETOUR_KM),
        ({"barrier": "gate", "access": "private"}, DETOUR_KM),
        ({"barrier": "gate", "foot": "no"}, DETOUR_KM),
        ({"barrier": "wall"}, DETOUR_KM),
        ({"barrier": "gate"}, SHORTCUT_KM),
        ({"barrier": "lift_gate"}, SHORTCUT_KM),
        ({"barrier": "bollard"}, SHORTCUT_KM),
        ({"barrier": "gate", "access": "private", "foot": "yes"}, SHORTCUT_KM),
    ],
    ids=str,
)
def test_barrier_in_the_middle_of_a_way_blocks_according_to_its_tags(tmp_path, tags, expected_km):
    town = create_detour_map()
    town.add_street(WEST, MIDDLE, EAST)
    town.add_node(MIDDLE, **tags)

    assert measure_crossing_km(town, tmp_path) == pytest.approx(expected_km, abs=0.005)


@pytest.mark.parametrize("is_multipolygon", [False, True])
def test_path_crosses_square(tmp_path, is_multipolygon):
    town = create_detour_map()
    north_side, south_side = [WEST, (0, 30), (400, 30), EAST], [EAST, (400, -30), (0, -30), WEST]
    if is_multipolygon:
        town.add_multipolygon([north_side, south_side], highway="pedestrian")
    else:
        town.add_way(north_side + south_side[1:], highway="pedestrian", area="yes")

    assert measure_crossing_km(town, tmp_path) < 0.5


def test_ways_that_cross_at_one_position_without_a_shared_node_do_not_connect(tmp_path):
    town = create_detour_map()
    town.add_street(WEST, MIDDLE)
    town.add_street((200, 1e-6), EAST)

    assert measure_crossing_km(town, tmp_path) == pytest.approx(DETOUR_KM, abs=0.005)


def test_loop_never_takes_a_ferry(tmp_path):
    town = OsmMap().add_grid(-800, -400, 0, 400).add_grid(100, -400, 800, 400)
    town.add_way([(0, 0), (100, 0)], route="ferry", foot="yes")
    town.add_node((200, 10), amenity="cafe", name="Far Bank Café")

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.CAFE])

    assert max(to_line(route).bounds[2] for route in routes) < 1


def test_loop_follows_one_way_footpath_in_its_direction(tmp_path):
    town = OsmMap()
    town.add_way(get_rectangle(0, 0, 500, 500), highway="footway", oneway__foot="yes")

    routes = generate_routes(import_map(town, tmp_path), start=(250, 0), requested_km=2)

    assert all(to_line(route).coords[1][0] > 250 for route in routes)


@pytest.mark.parametrize(
    "tags",
    [{"highway": "via_ferrata"}, {"highway": "path", "sac_scale": "mountain_hiking"}],
    ids=str,
)
def test_viewpoint_behind_dangerous_path_is_not_selected(tmp_path, tags):
    town = OsmMap().add_grid(-600, -600, 600, 0)
    town.add_way([(0, 0), (0, 150)], **tags)
    town.add_node((0, 150), tourism="viewpoint", name="Eagle Rock")

    routes = generate_routes(import_map(town, tmp_path), categories=[Category.VIEWPOINT])

    assert not any(list_pois(route) for route in routes)
