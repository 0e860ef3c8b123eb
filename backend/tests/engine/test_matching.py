import numpy as np
import pytest
import shapely

from tests.api.support.factories import HELSINKI_START
from tests.engine.described_lines import NOON
from tests.engine.support import create_request_at, import_map, to_line
from tests.regions.osm import ORIGIN, OsmMap, to_coordinate
from wend.engine.models import Coordinate

NOISE_M = 4


@pytest.fixture(scope="module")
def catalog(tmp_path_factory):
    """Two street grids with 300 m of open ground between them."""
    town = OsmMap().add_grid(0, 0, 400, 400).add_grid(700, 0, 1_100, 400)
    return import_map(town, tmp_path_factory.mktemp("grids"))


def match_line(catalog, line, spacing_m=5, origin=ORIGIN):
    """Match noisy fixes along the Shapely `line`."""
    fixes = shapely.line_interpolate_point(line, np.arange(0, line.length, spacing_m))
    positions = shapely.get_coordinates(fixes)
    positions += np.random.default_rng(1).normal(0, NOISE_M, positions.shape)
    return catalog.match_trace([to_coordinate(x, y, origin) for x, y in positions], NOON)


def test_noisy_trace_moves_onto_its_streets(catalog):
    line = shapely.LineString([(0, 50), (0, 300), (250, 300)])

    assert to_line(match_line(catalog, line)).hausdorff_distance(line) < 3 * NOISE_M


def test_matched_trace_has_directions(catalog):
    path = match_line(catalog, shapely.LineString([(0, 50), (0, 300), (250, 300)]))

    turns = [(instruction.type, instruction.street_name) for instruction in path.instructions]
    assert turns == [("depart", "Avenue 0"), ("right", "Street 300"), ("arrive", None)]


def test_turning_around_in_the_middle_of_a_street_is_kept(catalog):
    path = match_line(catalog, shapely.LineString([(0, 20), (0, 260), (0, 20)]))

    assert [instruction.type for instruction in path.instructions[1:-1]] == ["turn_around"]
    assert path.distance_km == pytest.approx(0.48, abs=0.03)


def test_trace_is_kept_where_it_leaves_the_network(catalog):
    line = shapely.LineString([(200, 200), (400, 200), (550, 300), (700, 200), (900, 200)])

    path = match_line(catalog, line)

    assert [section.way_kind for section in path.sections] == ["street", None, "street"]
    assert to_line(path).hausdorff_distance(line) < 4 * NOISE_M


def test_trace_far_from_every_way_is_kept_whole(catalog):
    line = shapely.LineString([(550, 0), (550, 400)])

    assert to_line(match_line(catalog, line)).hausdorff_distance(line) < 4 * NOISE_M


def test_trace_of_one_position_gives_a_line_of_no_length(catalog):
    assert catalog.match_trace([to_coordinate(0, 50)] * 2, NOON).distance_km == 0


@pytest.mark.parametrize("spacing_m", [1.3, 10])
def test_ninety_seven_percent_of_known_routes_is_recovered(helsinki, spacing_m):
    start = Coordinate(**HELSINKI_START)
    recovered_m = total_m = 0
    for seed in range(5):
        line = to_line(helsinki.generate_route(create_request_at(start, 3, seed=str(seed))), start)
        matched = to_line(match_line(helsinki, line, spacing_m, start), start)
        recovered_m += line.intersection(matched.buffer(NOISE_M)).length
        total_m += shapely.unary_union(line).length

    assert recovered_m / total_m >= 0.97
