import math

import numpy as np
import pytest
import shapely
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.api.support.factories import HELSINKI_START
from tests.engine.described_lines import describe_walk, load_graph
from tests.engine.support import create_request_at, to_line
from tests.regions.osm import OsmMap
from wend.engine.models import Coordinate

CORNER = [(0, 0), (0, 300), (400, 300)]
STRAIGHT = [(0, 0), (0, 600)]


@pytest.fixture
def list_turns(tmp_path):
    def list_turns(town, positions, *fields):
        """Return the type and `fields` of each instruction between departure and arrival."""
        instructions = describe_walk(load_graph(town, tmp_path), positions).instructions
        return [
            tuple(getattr(instruction, field) for field in ("type", *fields))
            for instruction in instructions[1:-1]
        ]

    return list_turns


def create_corner_map(**tags):
    town = OsmMap()
    town.add_street((0, 0), (0, 150), (0, 300), name="North Road")
    town.add_way([(0, 300), (400, 300)], **tags)
    return town


def create_path_junction_map():
    town = create_corner_map(highway="path")
    town.add_street((0, 300), (0, 400), name="North Road")
    return town


def create_roundabout_map():
    """Streets from the south, west, north and east, round a centre at (0, 300)."""
    angles = np.radians(np.arange(0, 361, 30))
    ring = [(round(20 * math.sin(angle)), round(300 - 20 * math.cos(angle))) for angle in angles]
    town = OsmMap()
    town.add_street(*ring, junction="roundabout")
    for name, index, end in [("South", 0, (0, 0)), ("East", 3, (300, 300)), ("North", 6, (0, 600))]:
        town.add_street(ring[index], end, name=f"{name} Road")
    town.add_street(ring[9], (-300, 300), name="West Road")
    return town, ring


def test_bend_without_a_junction_gives_no_instruction(list_turns):
    assert list_turns(create_corner_map(highway="residential", name="Bend Lane"), CORNER) == []


def test_passing_a_side_street_gives_no_instruction(list_turns):
    town = create_corner_map(highway="residential", name="Bend Lane")
    town.add_street((0, 150), (-100, 150), name="Side Street")

    assert list_turns(town, CORNER) == []


def test_turn_at_a_junction_names_both_streets(list_turns):
    town = create_corner_map(highway="residential", name="Bend Lane")
    town.add_street((0, 300), (0, 400), name="North Road")

    turns = list_turns(town, CORNER, "previous_street_name", "street_name")

    assert turns == [("right", "North Road", "Bend Lane")]


def test_pavement_takes_the_name_of_its_street(list_turns):
    town = create_corner_map(highway="footway", footway="sidewalk")
    town.add_street((0, 300), (0, 310), (0, 400), name="North Road")
    town.add_street((0, 310), (400, 310), name="High Street")

    assert list_turns(town, CORNER, "street_name") == [("right", "High Street")]


@pytest.mark.parametrize(
    ("end", "other_end", "expected_type"),
    [
        ((-70, 400), (70, 400), "slight_left"),
        ((70, 400), (-70, 400), "slight_right"),
        ((70, 400), (110, 400), "straight"),
    ],
)
def test_fork_names_only_a_side_to_which_the_line_bends(list_turns, end, other_end, expected_type):
    town = OsmMap()
    town.add_way([(0, 0), (0, 200), end], highway="path")
    town.add_way([(0, 200), other_end], highway="path")

    assert list_turns(town, [(0, 0), (0, 200), end]) == [(expected_type,)]


@pytest.mark.parametrize("gap_m", [10, 21, 30])
def test_staggered_junction_is_left_then_right(list_turns, gap_m):
    town = OsmMap()
    town.add_street((100, 200), (0, 200), (-gap_m, 200), (-100, 200), name="Cross Street")
    town.add_street((0, 0), (0, 200), name="South Road")
    town.add_street((-gap_m, 200), (-gap_m, 400), name="North Road")

    turns = list_turns(town, [(0, 0), (0, 200), (-gap_m, 200), (-gap_m, 400)], "street_name")

    assert turns == [("left", "Cross Street"), ("right", "North Road")]


@pytest.mark.parametrize(
    ("gap_m", "expected"), [(6, [("sharp_right",)]), (15, [("right",), ("right",)])]
)
def test_two_close_right_turns_are_to_the_right(list_turns, gap_m, expected):
    town = OsmMap()
    town.add_way([(0, 0), (0, 200), (0, 300)], highway="path")
    town.add_way([(0, 200), (gap_m, 200), (100, 200)], highway="path")
    town.add_way([(gap_m, 200), (3, 100)], highway="path")

    assert list_turns(town, [(0, 0), (0, 200), (gap_m, 200), (3, 100)]) == expected


def test_leaving_a_street_that_bends_away_is_straight_on(list_turns):
    town = OsmMap()
    town.add_street((0, 0), (0, 300), (100, 400), name="Bend Lane")
    town.add_street((0, 300), (0, 600), name="North Road")

    assert list_turns(town, STRAIGHT, "street_name") == [("straight", "North Road")]


def test_following_a_street_that_bends_away_gives_its_side(list_turns):
    town = OsmMap()
    town.add_street((0, 0), (0, 300), (60, 400), name="Bend Lane")
    town.add_street((0, 300), (0, 600), name="North Road")

    turns = list_turns(town, [(0, 0), (0, 300), (60, 400)], "street_name")

    assert turns == [("slight_right", "Bend Lane")]


@pytest.mark.parametrize(
    ("exit_index", "end", "expected"),
    [
        (3, (300, 300), ("right", "roundabout", 1, "East Road")),
        (6, (0, 600), ("straight", "roundabout", 2, "North Road")),
    ],
)
def test_roundabout_is_one_instruction_with_its_exit(list_turns, exit_index, end, expected):
    town, ring = create_roundabout_map()
    positions = [(0, 0), *ring[: exit_index + 1], end]

    assert list_turns(town, positions, "way_kind", "exit_number", "street_name") == [expected]


def test_flights_of_steps_with_a_landing_are_announced_once(list_turns):
    town = OsmMap()
    for start, end, highway in [(0, 300, "path"), (300, 310, "steps"), (310, 315, "path")]:
        town.add_way([(0, start), (0, end)], highway=highway)
    town.add_way([(0, 315), (0, 325)], highway="steps")
    town.add_way([(0, 325), (0, 600)], highway="path")

    assert list_turns(town, STRAIGHT, "way_kind") == [("straight", "steps")]


def test_path_across_a_street_names_that_street(list_turns):
    town = OsmMap()
    town.add_way([(0, 0), (0, 300), (0, 600)], highway="path")
    town.add_street((-100, 300), (0, 300), (100, 300), name="Cross Street")

    turns = list_turns(town, STRAIGHT, "way_kind", "crossed_street_name")

    assert turns == [("straight", "crossing", "Cross Street")]


def test_both_carriageways_of_a_main_road_are_one_crossing(list_turns):
    town = OsmMap()
    town.add_street((0, 0), (0, 300), (0, 320), (0, 600), name="North Road")
    for y in (300, 320):
        town.add_street((-100, y), (0, y), (100, y), highway="primary", name="Ring Road")

    turns = list_turns(town, STRAIGHT, "way_kind", "crossed_street_name")

    assert turns == [("straight", "crossing", "Ring Road")]


def test_street_across_a_quiet_street_gives_no_instruction(list_turns):
    town = OsmMap()
    town.add_street((0, 0), (0, 300), (0, 600), name="North Road")
    town.add_street((-100, 300), (0, 300), (100, 300), name="Cross Street")

    assert list_turns(town, STRAIGHT) == []


@pytest.mark.parametrize(
    ("tags", "expected_kind"),
    [
        ({"highway": "path"}, "path"),
        ({"highway": "track"}, "track"),
        ({"highway": "footway", "bridge": "yes"}, "bridge"),
    ],
)
def test_turn_onto_an_unnamed_way_gives_its_kind(list_turns, tags, expected_kind):
    town = create_corner_map(**tags)
    town.add_street((0, 300), (0, 400), name="North Road")

    assert list_turns(town, CORNER, "way_kind") == [("right", expected_kind)]


def test_turn_onto_an_unnamed_way_gives_a_landmark(list_turns):
    town = create_path_junction_map()
    town.add_node((12, 312), amenity="fountain")

    assert list_turns(town, CORNER, "landmark") == [("right", (None, "fountain"))]


def test_distant_place_is_no_landmark(list_turns):
    town = create_path_junction_map()
    town.add_node((100, 310), amenity="cafe", name="Far Café")

    assert list_turns(town, CORNER, "landmark") == [("right", None)]


def test_reverse_instructions_cover_a_fork_that_is_a_merge_forwards(tmp_path):
    town = OsmMap()
    town.add_way([(-70, 0), (0, 200), (0, 400)], highway="path")
    town.add_way([(70, 0), (0, 200)], highway="path")

    line = describe_walk(load_graph(town, tmp_path), [(-70, 0), (0, 200), (0, 400)])

    assert [item.type for item in line.instructions] == ["depart", "arrive"]
    assert [item.type for item in line.reverse_instructions] == ["depart", "slight_right", "arrive"]


def measure_turn(line, point_index, distance_m):
    """Return the change of heading over `distance_m` on each side of a point; right is positive."""
    offset_m = shapely.LineString(line.coords[: point_index + 1]).length
    offsets_m = np.clip(offset_m + np.array([-distance_m, 0, distance_m]), 0, None)
    points = shapely.get_coordinates(shapely.line_interpolate_point(line, offsets_m))
    before, after = np.degrees(np.arctan2(*np.diff(points, axis=0).T))
    return (after - before + 180) % 360 - 180


@settings(max_examples=40, derandomize=True, deadline=None)
@given(seed=st.integers(0, 10**6), north=st.floats(-3e-3, 3e-3), east=st.floats(-6e-3, 6e-3))
def test_side_of_every_instruction_agrees_with_the_line(helsinki, seed, north, east):
    start = Coordinate(HELSINKI_START["lat"] + north, HELSINKI_START["lon"] + east)
    route = helsinki.generate_route(create_request_at(start, 3.0, seed=str(seed)))

    line = to_line(route, start)
    for walked, instructions in [
        (line, route.instructions),
        (line.reverse(), route.reverse_instructions),
    ]:
        for instruction in instructions:
            if side := instruction.type.endswith("right") - instruction.type.endswith("left"):
                turns = [measure_turn(walked, instruction.point_index, m) for m in (5, 10, 15)]
                assert max(side * turn for turn in turns) > 0
                assert min(side * turn for turn in turns[:2]) > -20
