"""Facts that an arc takes from its nodes and from what lies around it."""

import pytest
import shapely

from tests.regions.osm import OsmMap, get_rectangle
from tests.regions.support import (
    EAST,
    MIDDLE,
    WEST,
    create_block_map,
    find_arc,
    find_arc_indices,
    find_shape,
    import_graph,
)
from wend.engine.network.facts import Lighting, StepBarrier

GROUNDS = get_rectangle(100, -100, 300, 100)
LINK = shapely.LineString([(5, 0), (395, 0)])


@pytest.mark.parametrize(
    "tags",
    [
        {"landuse": "military"},
        {"tourism": "zoo"},
        {"amenity": "school"},
        {"leisure": "golf_course"},
        {"leisure": "garden", "fee": "yes"},
        {"leisure": "garden", "charge": "5 EUR"},
        {"leisure": "park", "fee": "Apr-Oct"},
        {"military": "naval_base"},
        {"leisure": "park", "access": "private"},
        {"historic": "archaeological_site", "fee": "yes"},
    ],
    ids=str,
)
def test_untagged_path_in_closed_grounds_is_restricted(tmp_path, tags):
    town = create_block_map()
    town.add_way(GROUNDS, **tags)

    assert find_arc(import_graph(town, tmp_path))["is_restricted"]


def test_path_is_restricted_only_inside_the_grounds(tmp_path):
    town = create_block_map()
    town.add_multipolygon([GROUNDS[:3], GROUNDS[2:]], tourism="zoo")

    graph = import_graph(town, tmp_path)

    assert [find_arc(graph, (x, 0))["is_restricted"] for x in (60, 190, 340)] == [0, 1, 0]


@pytest.mark.parametrize(
    "tags", [{"highway": "residential"}, {"highway": "path", "foot": "yes"}], ids=str
)
def test_public_way_through_closed_grounds_is_not_restricted(tmp_path, tags):
    town = create_block_map(**tags)
    town.add_way(GROUNDS, landuse="military")

    assert not find_arc(import_graph(town, tmp_path))["is_restricted"]


def test_path_in_a_wood_for_forestry_vehicles_is_not_restricted(tmp_path):
    town = create_block_map()
    town.add_way(GROUNDS, landuse="forest", access="forestry")

    assert not find_arc(import_graph(town, tmp_path))["is_restricted"]


def test_path_just_inside_closed_grounds_is_restricted(tmp_path):
    town = create_block_map()
    town.add_way(get_rectangle(100, -0.5, 300, 100), amenity="school")

    assert find_arc(import_graph(town, tmp_path))["is_restricted"]


def test_path_along_the_fence_of_closed_grounds_is_not_restricted(tmp_path):
    town = create_block_map()
    town.add_way([WEST, MIDDLE, EAST, (400, -100), (0, -100), WEST], amenity="school")

    assert not find_arc(import_graph(town, tmp_path))["is_restricted"]


def test_restricted_path_completes_no_cycle(tmp_path):
    graph = import_graph(create_block_map(highway="footway", toll="yes"), tmp_path)

    assert graph.arcs["is_bridge"].all()


def test_gate_with_a_fee_restricts_its_path(tmp_path):
    town = create_block_map()
    town.add_node(MIDDLE, barrier="turnstile", fee="yes")

    assert find_arc(import_graph(town, tmp_path))["is_restricted"]


@pytest.mark.parametrize("tags", [{"ford": "yes"}, {"ford": "stepping_stones"}], ids=str)
def test_ford_on_a_node_marks_only_the_arcs_beside_it(tmp_path, tags):
    town = create_block_map()
    town.add_node(MIDDLE, **tags)

    graph = import_graph(town, tmp_path)

    assert [find_arc(graph, (x, 0))["is_ford"] for x in (150, 190, 210, 250)] == [0, 1, 1, 0]


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"barrier": "stile"}, StepBarrier.STILE),
        ({"barrier": "turnstile"}, StepBarrier.TURNSTILE),
        ({"barrier": "kerb", "kerb": "raised"}, StepBarrier.RAISED_KERB),
        ({"barrier": "kerb", "kerb": "lowered"}, StepBarrier.NONE),
    ],
    ids=str,
)
def test_node_gives_its_path_a_step_barrier(tmp_path, tags, expected):
    town = create_block_map()
    town.add_node(MIDDLE, **tags)

    assert find_arc(import_graph(town, tmp_path))["step_barrier"] == expected


def test_raised_kerb_of_a_crossing_does_not_affect_the_road(tmp_path):
    town = create_block_map(highway="residential")
    town.add_node(MIDDLE, highway="crossing", kerb="raised")

    assert find_arc(import_graph(town, tmp_path))["step_barrier"] == StepBarrier.NONE


def test_street_whose_cycle_needs_steps_is_a_bridge_only_of_the_step_free_network(tmp_path):
    street = find_arc(import_graph(create_block_map(highway="steps"), tmp_path), (190, 500))

    assert (street["is_bridge"], street["is_step_free_bridge"]) == (False, True)


@pytest.mark.parametrize(
    ("offset_m", "tags", "expected"),
    [
        (12, {"highway": "secondary"}, 255),
        (12, {"highway": "motorway"}, 255),
        (30, {"highway": "primary"}, 0),
        (12, {"highway": "tertiary"}, 0),
        (12, {"highway": "motorway", "tunnel": "yes"}, 0),
    ],
    ids=str,
)
def test_path_has_traffic_only_beside_a_busy_road(tmp_path, offset_m, tags, expected):
    town = create_block_map()
    town.add_way([(0, -offset_m), (400, -offset_m)], **tags)

    assert find_arc(import_graph(town, tmp_path))["traffic"] == expected


@pytest.mark.parametrize(
    ("road", "tags", "expected"),
    [
        ([(200, -50), MIDDLE, (200, 50)], {"highway": "primary"}, 2),
        ([(200, -50), MIDDLE, (200, 50)], {"highway": "trunk"}, 2),
        ([(190, -50), (190, 50)], {"highway": "primary"}, 2),
        ([(190, -50), (190, 50)], {"highway": "primary", "bridge": "yes"}, 0),
        ([(200, -50), MIDDLE, (200, 50)], {"highway": "residential"}, 0),
    ],
    ids=str,
)
def test_path_across_a_busy_road_at_grade_has_two_contacts(tmp_path, road, tags, expected):
    town = create_block_map()
    town.add_way(road, **tags)

    graph = import_graph(town, tmp_path)

    assert graph.arcs["busy_contacts"][find_arc_indices(graph, LINK)].sum() == expected


def test_crossing_has_the_name_of_the_road_that_it_crosses(tmp_path):
    town = create_block_map(highway="footway", footway="crossing")
    town.add_street((200, -50), MIDDLE, (200, 50), name="Mill Lane")

    graph = import_graph(town, tmp_path)

    assert graph.get_name(find_shape(graph)["crossed_name"]) == "Mill Lane"


def test_pavement_has_the_name_of_a_road_that_is_not_walkable(tmp_path):
    town = create_block_map(highway="footway", footway="sidewalk")
    town.add_way([(0, -10), (400, -10)], highway="primary", foot="use_sidepath", name="High Road")

    graph = import_graph(town, tmp_path)

    assert graph.get_name(find_shape(graph)["name"]) == "High Road"


def test_member_of_a_walking_route_is_signed(tmp_path):
    town = create_block_map()
    town.add_route([town.add_way([EAST, (600, 0)], highway="path")], route="hiking")

    graph = import_graph(town, tmp_path)

    assert [find_arc(graph, (x, 0))["is_signed_route"] for x in (190, 490)] == [False, True]


@pytest.mark.parametrize(
    ("highway", "water_tags", "expected"),
    [
        ("footway", {"natural": "coastline"}, True),
        ("footway", {"waterway": "stream"}, False),
        ("residential", {"waterway": "river"}, False),
    ],
    ids=str,
)
def test_promenade_is_a_path_along_open_water(tmp_path, highway, water_tags, expected):
    town = create_block_map(highway=highway)
    town.add_way([(0, -15), (400, -15)], **water_tags)

    assert find_arc(import_graph(town, tmp_path))["is_promenade"] == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "path"}, Lighting.UNLIT),
        ({"highway": "path", "lit": "yes"}, Lighting.LIT),
        ({"highway": "residential"}, Lighting.UNKNOWN),
    ],
    ids=str,
)
def test_untagged_path_in_a_park_is_unlit(tmp_path, tags, expected):
    town = create_block_map(**tags)
    town.add_way(GROUNDS, leisure="park")

    assert find_arc(import_graph(town, tmp_path))["lighting"] == expected


@pytest.mark.parametrize(("width_m", "expected"), [(80, 255), (14, 0)])
def test_grass_is_green_as_a_meadow_but_not_as_a_strip(tmp_path, width_m, expected):
    town = create_block_map()
    town.add_way(get_rectangle(-300, -width_m - 2, 700, -2), landuse="grass")

    assert find_arc(import_graph(town, tmp_path))["green"] == expected


def cut_way_at_missing_nodes(town):
    town.add_way(
        [(50, 100), (50, -100), (200, -900), (350, -100), (350, 100), (50, 100)], natural="wood"
    )
    town.omit_node((200, -900))


def truncate_way(town):
    town.add_way([(50, -100), (50, 100), (350, 100), (350, -100)], landuse="forest")


def cut_multipolygon_twice(town):
    town.add_multipolygon([[(50, -300), (50, 300)], [(350, 300), (350, -300)]], natural="wood")


@pytest.mark.parametrize(
    "add_wood", [cut_way_at_missing_nodes, truncate_way, cut_multipolygon_twice]
)
def test_wood_that_the_extract_cuts_is_green(tmp_path, add_wood):
    town = create_block_map()
    add_wood(town)

    assert find_arc(import_graph(town, tmp_path))["green"] == 255


def test_clearing_in_a_wood_is_not_green(tmp_path):
    town = create_block_map()
    town.add_multipolygon(
        [get_rectangle(-500, -500, 900, 900)], [get_rectangle(-50, -50, 450, 50)], natural="wood"
    )

    assert find_arc(import_graph(town, tmp_path))["green"] == 0


def test_tunnel_under_a_park_is_not_green(tmp_path):
    town = create_block_map(highway="footway", tunnel="yes")
    town.add_way(GROUNDS, leisure="park")

    assert find_arc(import_graph(town, tmp_path))["green"] == 0


def test_network_is_connected_across_import_tiles(tmp_path):
    graph = import_graph(OsmMap().add_grid(-6_000, -6_000, 6_000, 6_000, 2_000), tmp_path)

    assert graph.component_lengths_m == pytest.approx(14 * 12_000, rel=0.01)


def test_outline_of_a_pier_is_not_a_way(tmp_path):
    town = create_block_map()
    town.add_way([MIDDLE, (220, -80), (180, -80), MIDDLE], man_made="pier")

    assert find_arc(import_graph(town, tmp_path), (200, -80)) is None


def test_path_along_the_outline_of_a_stepped_area_is_not_step_free(tmp_path):
    town = create_block_map()
    town.add_way(
        [EAST, (330, 0), MIDDLE, (200, -20), (400, -20), EAST], highway="steps", area="yes"
    )

    graph = import_graph(town, tmp_path)

    shared_arcs = find_arc_indices(graph, shapely.Point(300, 0))
    assert graph.arcs["step_barrier"][shared_arcs].all()
    assert find_arc(graph, (100, 0))["step_barrier"] == StepBarrier.NONE
