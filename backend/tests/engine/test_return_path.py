import pytest

from tests.engine.support import find_path, import_map, to_line
from tests.regions.osm import OsmMap
from wend.engine.errors import NoRouteFoundError


@pytest.fixture(scope="module")
def catalog(tmp_path_factory):
    """Two banks 100 m apart with a bridge at y = 1000, and an island."""
    town = (
        OsmMap()
        .add_grid(-1_000, 0, 0, 1_000)
        .add_grid(100, 0, 600, 1_000)
        .add_grid(0, 2_000, 200, 2_200)
    )
    town.add_street((0, 1_000), (100, 1_000))
    return import_map(town, tmp_path_factory.mktemp("banks"))


def test_path_leads_from_the_position_to_the_line_along_streets(catalog):
    path = find_path(catalog, (-260, 105), [(-500, 0), (-500, 500)])

    coordinates = to_line(path).coords
    assert [*coordinates[0], *coordinates[-1]] == pytest.approx([-260, 105, -500, 100], abs=0.1)
    assert path.distance_km == pytest.approx(0.245, abs=0.001)


def test_path_ends_where_the_walk_is_shortest_not_where_the_line_is_nearest(catalog):
    path = find_path(catalog, (0, 100), [(100, 100), (100, 1_000), (-500, 1_000), (-500, 100)])

    assert path.distance_km == pytest.approx(0.5, abs=0.001)


def test_path_takes_the_bridge_to_a_line_on_the_other_bank(catalog):
    assert find_path(catalog, (0, 100), [(100, 0), (100, 200)]).distance_km == pytest.approx(
        1.8, abs=0.002
    )


def test_path_reaches_a_recorded_line_beside_the_street(catalog):
    path = find_path(catalog, (-200, 100), [(-512, 30), (-512, 470)])

    assert to_line(path).coords[-1] == pytest.approx((-512, 100), abs=0.1)


def test_path_stops_at_a_recorded_line_that_crosses_the_middle_of_a_block(catalog):
    path = find_path(catalog, (-200, 100), [(-450, 30), (-450, 470)])

    assert path.distance_km == pytest.approx(0.25, abs=0.015)


def test_position_on_the_line_gives_a_path_of_no_length(catalog):
    path = find_path(catalog, (-500, 250), [(-500, 0), (-500, 500)])

    assert (path.distance_km, len(path.geometry)) == (0, 2)


def test_line_that_no_path_reaches_raises_no_route(catalog):
    with pytest.raises(NoRouteFoundError):
        find_path(catalog, (0, 100), [(0, 2_000), (200, 2_000)])


def test_path_has_directions(catalog):
    path = find_path(catalog, (0, 100), [(100, 0), (100, 200)])

    turns = [(instruction.type, instruction.street_name) for instruction in path.instructions]
    assert turns[1:-1] == [("right", None), ("right", "Avenue 100")]


@pytest.mark.parametrize(("step_free", "expected_km"), [(False, 0.1), (True, 0.3)])
def test_path_avoids_steps_on_request(tmp_path, step_free, expected_km):
    town = OsmMap().add_grid(-500, -500, 0, 500).add_grid(100, -500, 600, 500)
    town.add_way([(0, 0), (100, 0)], highway="steps")
    town.add_street((0, 200), (100, 200))
    catalog = import_map(town, tmp_path)

    path = find_path(catalog, (0, 0), [(100, -500), (100, 500)], step_free=step_free)

    assert path.distance_km == pytest.approx(expected_km, abs=0.002)
