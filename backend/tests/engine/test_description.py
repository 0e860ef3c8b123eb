from datetime import timedelta

import pytest

from tests.engine.described_lines import NOON, describe_walk, load_graph
from tests.regions.osm import OsmMap, to_position
from wend.engine.models import LightingPreference

MIDNIGHT = NOON + timedelta(hours=12)


@pytest.fixture
def describe(tmp_path):
    def describe(town, *arguments, **options):
        return describe_walk(load_graph(town, tmp_path), [(0, 0), (0, 900)], *arguments, **options)

    return describe


def create_map(**tags):
    """A 900 m street whose middle third has `tags`."""
    town = OsmMap()
    town.add_street((0, 0), (0, 300), lit="yes")
    town.add_way([(0, 300), (0, 600)], **{"highway": "path", **tags})
    town.add_street((0, 600), (0, 900), lit="yes")
    return town


def get_extent_m(line, item):
    points = (line.geometry[item.start_index], line.geometry[item.end_index])
    return tuple(round(to_position(*point)[1]) for point in points)


def list_warnings(line):
    return [(warning.type, *get_extent_m(line, warning)) for warning in line.warnings]


def test_sections_divide_the_line_by_way_surface_traffic_and_lighting(describe):
    line = describe(create_map(surface="gravel", lit="no"))

    assert [(*get_extent_m(line, section), *section[3:]) for section in line.sections] == [
        (0, 300, "street", "paved", "quiet", True),
        (300, 600, "path", "gravel", "none", False),
        (600, 900, "street", "paved", "quiet", True),
    ]


def test_section_lengths_add_up_to_the_line(describe):
    line = describe(create_map())

    assert sum(section.distance_m for section in line.sections) == pytest.approx(900, abs=0.5)


def test_pavement_beside_a_main_road_is_busy(describe):
    town = create_map(highway="footway", footway="sidewalk")
    town.add_way([(10, 300), (10, 600)], highway="primary")

    assert [section.traffic for section in describe(town).sections] == ["quiet", "busy", "quiet"]


@pytest.mark.parametrize(
    ("tags", "expected_type"),
    [
        ({"highway": "steps"}, "steps"),
        ({"ford": "yes"}, "ford"),
        ({"highway": "tertiary", "maxspeed": "70"}, "fast_road"),
        ({"incline": "20%"}, "steep"),
    ],
)
def test_hazard_gives_a_warning_with_its_range(describe, tags, expected_type):
    assert list_warnings(describe(create_map(**tags))) == [(expected_type, 300, 600)]


@pytest.mark.parametrize(
    ("departure_time", "lighting", "expected_count"),
    [
        (MIDNIGHT, LightingPreference.AFTER_DARK, 1),
        (MIDNIGHT, LightingPreference.NEVER, 1),
        (NOON, LightingPreference.ALWAYS, 1),
        (NOON, LightingPreference.AFTER_DARK, 0),
    ],
)
def test_unlit_way_warns_after_dark_or_on_request(
    describe, departure_time, lighting, expected_count
):
    line = describe(create_map(lit="no"), departure_time, lighting=lighting)

    assert list_warnings(line) == [("unlit", 300, 600)] * expected_count


@pytest.mark.parametrize("firm_ground", [True, False])
def test_soft_ground_warns_only_someone_who_asked_for_firm_ground(describe, firm_ground):
    line = describe(create_map(surface="mud"), firm_ground=firm_ground)

    assert list_warnings(line) == [("soft_ground", 300, 600)] * firm_ground


def test_way_that_is_about_to_close_warns_with_its_closing_time(describe):
    (warning,) = describe(create_map(opening_hours="08:00-12:30")).warnings

    assert (warning.type, warning.closes_at) == ("closing", NOON + timedelta(minutes=30))


def test_way_that_is_closed_on_arrival_warns_without_a_closing_time(describe):
    (warning,) = describe(create_map(opening_hours="08:00-11:00")).warnings

    assert (warning.type, warning.closes_at) == ("closing", None)


def test_way_that_stays_open_has_a_schedule_and_no_warning(describe):
    line = describe(create_map(opening_hours="08:00-22:00"))

    assert [get_extent_m(line, item) for item in line.scheduled_ranges] == [(300, 600)]
    assert line.warnings == []


def test_unparsable_schedule_gives_a_warning(describe):
    line = describe(create_map(opening_hours="ask at the lodge"))

    assert list_warnings(line) == [("unknown_hours", 300, 600)]


def test_highlights_are_the_facilities_and_sights_beside_the_line_in_order(describe):
    town = create_map()
    town.add_node((20, 700), amenity="toilets")
    town.add_node((-30, 400), historic="castle", name="Elwyn Castle")
    town.add_node((10, 100), amenity="drinking_water")
    town.add_node((10, 200), amenity="cafe", name="Ordinary Café")
    town.add_node((200, 500), leisure="playground")

    assert [(item.type, item.name, item.offset_m) for item in describe(town).highlights] == [
        ("drinking_water", None, 100),
        ("notable_place", "Elwyn Castle", 400),
        ("toilets", None, 700),
    ]


def test_neighbouring_facilities_of_one_kind_are_listed_once(describe):
    town = create_map()
    for y in (100, 130, 800):
        town.add_node((10, y), amenity="toilets")

    assert [highlight.offset_m for highlight in describe(town).highlights] == [100, 800]


def test_line_along_a_one_way_path_is_not_reversible(describe):
    assert not describe(create_map(oneway__foot="yes")).is_reversible


def test_region_without_elevation_gives_no_climb(describe):
    line = describe(create_map())

    assert (line.ascent_m, line.descent_m, line.elevation_profile) == (None, None, None)
