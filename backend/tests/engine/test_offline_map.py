import numpy as np
import pytest
import shapely

from tests.engine.described_lines import NOON
from tests.engine.support import import_map
from tests.regions.osm import OsmMap, get_rectangle, to_coordinate, to_position
from wend.engine.models import WalkOptions
from wend.engine.paths.offline_map import AT_TARGET, NO_PATH
from wend.regions.models import Bounds

LOOP = [
    (-1_000, 0),
    (-1_000, 1_000),
    (1_000, 1_000),
    (1_000, -1_000),
    (-1_000, -1_000),
    (-1_000, 0),
]
STEPS = [(-1_200, 100), (-1_100, 200)]


@pytest.fixture(scope="module")
def catalog(tmp_path_factory):
    """A grid with a park by the loop, a lake in its middle and the sea in the north."""
    town = OsmMap().add_grid(-2_000, -2_000, 2_000, 1_200)
    town.add_way([(-1_300, 0), *STEPS, (-1_000, 300)], highway="steps")
    town.add_way(get_rectangle(-990, 10, -810, 190), leisure="park", name="Near Park")
    town.add_way(get_rectangle(10, 10, 90, 90), natural="water", name="Far Lake")
    town.add_way([(3_000, 1_250), (-3_000, 1_250)], natural="coastline")
    return import_map(town, tmp_path_factory.mktemp("grid"))


def build_map(catalog, **options):
    geometry = [to_coordinate(*position) for position in LOOP]
    return catalog.build_offline_map(geometry, WalkOptions(**options), NOON)


def list_ways(network):
    positions = np.array([to_position(*point) for point in network.coordinates])
    return np.split(positions, network.point_counts.cumsum()[:-1])


def follow_tree(network, next_ways, position):
    """Return the last position and the length of the path from the node at `position`."""
    ways = list_ways(network)
    nodes = {
        tuple(way[0].round()): node for way, node in zip(ways, network.start_nodes, strict=True)
    }
    node, length_m = nodes[position], 0
    while (way := next_ways[node]) != AT_TARGET:
        assert way != NO_PATH
        is_forward = network.start_nodes[way] == node
        node = (network.end_nodes if is_forward else network.start_nodes)[way]
        position = tuple(ways[way][-1 if is_forward else 0].round())
        length_m += shapely.LineString(ways[way]).length
    return position, round(length_m, -1)


def get_area(shapes, kind):
    areas = shapely.union_all([shape.geometry for shape in shapes if shape.kind == kind])
    return shapely.transform(areas, lambda rows: np.array([to_position(*row) for row in rows]))


def test_ways_end_about_four_hundred_metres_from_the_line(catalog):
    west_m = min(way[:, 0].min() for way in list_ways(build_map(catalog).network))

    assert -1_600 < west_m <= -1_400


def test_tree_leads_to_the_nearest_point_of_the_line(catalog):
    network = build_map(catalog).network

    assert follow_tree(network, network.next_ways_to_line, (1_300, 200)) == ((1_000, 200), 300)


def test_tree_leads_to_the_end_across_the_middle_of_the_loop(catalog):
    network = build_map(catalog).network

    (x, y), length_m = follow_tree(network, network.next_ways_to_end, (1_000, 0))

    assert length_m + abs(x + 1_000) + abs(y) == 2_000


@pytest.mark.parametrize("step_free", [True, False])
def test_trees_use_steps_unless_the_options_exclude_them(catalog, step_free):
    town_map = build_map(catalog, step_free=step_free)
    network = town_map.network

    is_steps = np.array([abs(way[0] - way[-1]).min() > 1 for way in list_ways(network)])
    used_ways = {*network.next_ways_to_line, *network.next_ways_to_end} - {AT_TARGET, NO_PATH}
    assert network.is_usable[is_steps].all() != step_free
    assert not (step_free and is_steps[list(used_ways)].any())


def test_only_nearby_parks_and_water_are_labelled(catalog):
    assert [name for name, _, _ in build_map(catalog).network.labels] == ["Near Park"]


def test_park_keeps_its_outline(catalog):
    park = get_area(build_map(catalog).shapes, "park")

    assert park.bounds == pytest.approx((-990, 10, -810, 190), abs=1)


def test_sea_lies_to_the_right_of_the_coastline(catalog):
    water = get_area(build_map(catalog).shapes, "water")

    assert water.bounds[1::2] == pytest.approx((1_250, 1_400), abs=5)


def test_backdrop_has_the_water_and_streets_of_its_rectangle(catalog):
    shapes = catalog.build_backdrop(Bounds(*to_coordinate(-200, -200), *to_coordinate(200, 200)))

    assert [shape.kind for shape in shapes] == ["water", "street"]
