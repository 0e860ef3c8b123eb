from datetime import timedelta

import pytest

from tests.engine.described_lines import NOON
from tests.engine.support import import_map, to_line
from tests.regions.osm import OsmMap, get_rectangle, to_coordinate
from wend.engine.errors import NoRouteFoundError, NoStepFreeRouteError
from wend.engine.models import WalkOptions

SHORTCUT_KM = 0.4
DETOUR_KM = 0.6
MIDNIGHT = NOON + timedelta(hours=12)


def create_map(**tags):
    """Two street grids, joined by a 200 m way with `tags` and by a street 100 m east of it."""
    town = OsmMap().add_grid(-400, -400, 400, 0).add_grid(-400, 200, 400, 600)
    town.add_way([(0, 0), (0, 200)], **{"highway": "path", **tags})
    town.add_street((100, 0), (100, 200), name="Link Road")
    return town


def find_path(town, directory, start=(0, -100), end=(0, 300), departure_time=NOON, **options):
    return import_map(town, directory).find_direct_path(
        to_coordinate(*start), to_coordinate(*end), WalkOptions(**options), departure_time
    )


def test_path_joins_the_points_of_the_ways_nearest_to_its_ends(tmp_path):
    coordinates = to_line(find_path(create_map(), tmp_path, (5, -150), (-250, 305))).coords

    assert [*coordinates[0], *coordinates[-1]] == pytest.approx([0, -150, -250, 300], abs=0.1)


@pytest.mark.parametrize(
    ("tags", "arguments", "expected_km"),
    [
        ({"highway": "steps"}, {}, SHORTCUT_KM),
        ({"highway": "steps"}, {"step_free": True}, DETOUR_KM),
        ({"surface": "mud"}, {}, SHORTCUT_KM),
        ({"surface": "mud"}, {"firm_ground": True}, DETOUR_KM),
        ({"lit": "no"}, {}, SHORTCUT_KM),
        ({"lit": "no"}, {"departure_time": MIDNIGHT}, DETOUR_KM),
        ({"opening_hours": "08:00-20:00"}, {}, SHORTCUT_KM),
        ({"opening_hours": "08:00-20:00"}, {"departure_time": MIDNIGHT}, DETOUR_KM),
        ({"ford": "yes"}, {}, DETOUR_KM),
        ({"highway": "primary"}, {}, SHORTCUT_KM),
    ],
)
def test_path_is_the_shortest_that_is_safe_and_meets_the_options(
    tmp_path, tags, arguments, expected_km
):
    path = find_path(create_map(**tags), tmp_path, **arguments)

    assert path.distance_km == pytest.approx(expected_km, abs=0.002)


def test_walker_in_a_park_that_has_closed_is_led_out(tmp_path):
    town = create_map()
    town.add_way(get_rectangle(-50, 10, 50, 190), leisure="park", opening_hours="08:00-20:00")

    path = find_path(town, tmp_path, start=(0, 100), departure_time=MIDNIGHT)

    assert to_line(path).coords[0] == pytest.approx((0, 100), abs=0.1)


def test_path_to_its_own_start_has_no_length(tmp_path):
    path = find_path(create_map(), tmp_path, (0, -150), (0, -150))

    assert (path.distance_km, len(path.geometry)) == (0, 2)


def test_end_beyond_steps_raises_no_step_free_route(tmp_path):
    town = OsmMap().add_grid(-400, -400, 400, 0).add_grid(-400, 200, 400, 600)
    town.add_way([(0, 0), (0, 200)], highway="steps")

    with pytest.raises(NoStepFreeRouteError):
        find_path(town, tmp_path, step_free=True)


def test_end_on_another_network_raises_no_route(tmp_path):
    town = OsmMap().add_grid(-400, -400, 400, 0).add_grid(-400, 200, 400, 600)

    with pytest.raises(NoRouteFoundError):
        find_path(town, tmp_path)
