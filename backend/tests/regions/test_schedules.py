from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.regions.osm import get_rectangle
from tests.regions.support import (
    MIDDLE,
    create_block_map,
    find_arc,
    import_graph,
    project_position,
)
from wend.engine.network.schedules import NO_SCHEDULE, Schedule
from wend.regions.access_rules import replace_seasons

LOCAL_ZONE = ZoneInfo("Europe/Berlin")
PARK = get_rectangle(100, -100, 300, 100)


def create_time(hour, month=6):
    return datetime(2026, month, 17, hour, tzinfo=LOCAL_ZONE)


def is_link_closed(graph, start):
    """Return whether the link is closed for a walk of one hour from `start`."""
    centre, end = project_position(graph, (0, 0)), start + timedelta(hours=1)
    return graph.find_closed_schedules(centre, 500, start, end)[find_arc(graph)["schedule"]]


@pytest.mark.parametrize(
    "tags",
    [
        {"opening_hours": "08:00-18:00"},
        {"foot__conditional": "no @ (18:00-08:00)"},
        {"access__conditional": "delivery @ (05:00-06:00); private @ 18:00-08:00"},
        {"access": "no", "foot__conditional": "yes @ (Mo 01:00-02:00); yes @ (08:00-18:00)"},
        {"opening_hours": "sunrise-sunset"},
    ],
    ids=str,
)
def test_way_with_hours_is_closed_only_outside_them(tmp_path, tags):
    graph = import_graph(create_block_map(highway="footway", **tags), tmp_path)

    assert [is_link_closed(graph, create_time(hour)) for hour in (12, 23)] == [False, True]


def test_gate_closes_its_way_for_a_walk_that_ends_after_closing_time(tmp_path):
    town = create_block_map()
    town.add_node(MIDDLE, barrier="gate", foot="yes", foot__conditional="no @ (17:30-09:00)")

    graph = import_graph(town, tmp_path)

    assert [is_link_closed(graph, create_time(hour)) for hour in (16, 17)] == [False, True]


def test_hours_of_a_way_and_of_the_parks_around_it_all_apply(tmp_path):
    town = create_block_map(highway="footway", opening_hours="10:00-24:00")
    town.add_way(PARK, leisure="park", opening_hours="00:00-18:00")
    town.add_way(
        get_rectangle(150, -50, 250, 50), leisure="garden", opening_hours="00:00-12:00,14:00-24:00"
    )

    graph = import_graph(town, tmp_path)

    assert [is_link_closed(graph, create_time(hour)) for hour in (8, 10, 12, 19)] == [1, 0, 1, 1]


def test_street_through_a_park_with_hours_has_no_schedule(tmp_path):
    town = create_block_map(highway="residential")
    town.add_way(PARK, leisure="park", opening_hours="08:00-18:00")

    assert find_arc(import_graph(town, tmp_path))["schedule"] == NO_SCHEDULE


@pytest.mark.parametrize(
    "tags",
    [
        {"access__conditional": "no @ winter"},
        {"seasonal": "spring;summer"},
        {"access__conditional": "no @ (2025 Nov 01-2026 Mar 31)"},
    ],
    ids=str,
)
def test_seasonal_way_is_closed_only_out_of_season(tmp_path, tags):
    graph = import_graph(create_block_map(highway="path", **tags), tmp_path)

    assert [is_link_closed(graph, create_time(12, month)) for month in (6, 1)] == [False, True]


def test_winter_is_from_june_south_of_the_equator():
    assert replace_seasons("Winter", lat=-40) == "Jun-Aug"


@pytest.mark.parametrize(
    "tags",
    [
        {"access__conditional": "no @ (weight>7.5)"},
        {"access__conditional": "no @ (22:00-06:00)", "foot": "yes"},
        {"opening_hours": "24/7"},
    ],
    ids=str,
)
def test_condition_that_does_not_bind_a_walker_gives_no_schedule(tmp_path, tags):
    graph = import_graph(create_block_map(highway="residential", **tags), tmp_path)

    assert find_arc(graph)["schedule"] == NO_SCHEDULE


@pytest.mark.parametrize("expression", ["till the bell rings", '"by appointment"'])
def test_unparsable_schedule_is_flagged_and_closes_nothing(tmp_path, expression):
    graph = import_graph(create_block_map(highway="path", opening_hours=expression), tmp_path)

    schedule = graph.schedules.get_schedule(find_arc(graph)["schedule"])

    assert (schedule.is_unparsable, is_link_closed(graph, create_time(23))) == (True, False)


def test_closing_time_is_in_the_time_zone_of_the_schedule():
    schedule = Schedule(open_during=("08:00-18:00",), lat=49.28, lon=-123.12)

    closing_time = schedule.find_closing_time(create_time(20), create_time(20) + timedelta(days=1))

    assert closing_time.isoformat() == "2026-06-17T18:00:00-07:00"


def test_poi_has_its_opening_hours(tmp_path):
    town = create_block_map()
    town.add_node((200, 10), amenity="cafe", name="Corner Café", opening_hours="08:00-18:00")
    graph = import_graph(town, tmp_path)

    centre = project_position(graph, (0, 0))
    is_closed = graph.find_closed_schedules(centre, 500, create_time(19), create_time(20))

    assert is_closed[graph.pois["schedule"]].tolist() == [True]
