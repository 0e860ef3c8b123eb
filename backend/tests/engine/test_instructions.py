import pytest

from tests.engine.support import create_request, import_map, to_line
from tests.regions.osm import OsmMap
from wend.engine.models import Category


def list_turns(town, destination, directory):
    """Walk about 1 km from (0, 0) to a café at `destination`."""
    town.add_node(destination, amenity="cafe", name="Goal")
    request = create_request(requested_km=1, loop=False, categories=[Category.CAFE])
    route = import_map(town, directory).generate_route(request)
    assert to_line(route).coords[-1] == pytest.approx(destination, abs=1)
    return [
        (step.type, step.previous_street_name, step.street_name)
        for step in route.instructions[1:-1]
    ]


def create_hook_map(**tags):
    """A 1 km way north, east and south, whose end lies within the one-way radius."""
    town = OsmMap()
    town.add_street((0, 0), (0, 150), (0, 300), name="North Road")
    town.add_way([(0, 300), (400, 300), (400, 0)], **tags)
    return town


def test_bends_without_a_junction_give_no_instruction(tmp_path):
    town = create_hook_map(highway="residential", name="Bend Lane")

    assert list_turns(town, (400, 0), tmp_path) == []


def test_passing_a_side_street_gives_no_instruction(tmp_path):
    town = create_hook_map(highway="residential", name="Bend Lane")
    town.add_street((0, 150), (-100, 150), name="Side Street")

    assert list_turns(town, (400, 0), tmp_path) == []


def test_turn_at_a_junction_names_both_streets(tmp_path):
    town = create_hook_map(highway="residential", name="Bend Lane")
    town.add_street((0, 300), (0, 400), name="North Road")

    assert list_turns(town, (400, 0), tmp_path) == [("right", "North Road", "Bend Lane")]


def test_pavement_takes_the_name_of_its_street(tmp_path):
    town = create_hook_map(highway="footway", footway="sidewalk")
    town.add_street((0, 300), (0, 310), (0, 400), name="North Road")
    town.add_street((0, 310), (400, 310), name="High Street")

    assert list_turns(town, (400, 0), tmp_path) == [("right", "North Road", "High Street")]


def test_fork_says_which_side_to_keep(tmp_path):
    town = OsmMap()
    town.add_way([(0, 0), (0, 200)], highway="path")
    town.add_way([(0, 200), (70, 400)], highway="path")
    town.add_way([(0, 200), (-70, 400), (-370, 400), (-370, 110)], highway="path")

    assert list_turns(town, (-370, 110), tmp_path) == [("slight_left", None, None)]
