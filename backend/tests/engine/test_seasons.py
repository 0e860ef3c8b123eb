from datetime import UTC, datetime

import pytest

from wend.engine.description.seasons import build_weekly_schedule
from wend.engine.network.schedules import Schedule

HOUR = 60
DAY = 24 * HOUR


def convert_schedule(**expressions):
    schedule = Schedule(lat=60.17, lon=24.94, **expressions)
    return build_weekly_schedule(schedule, datetime(2026, 6, 17, tzinfo=UTC))


def list_daily_minutes(opens_hour, closes_hour):
    return tuple((d * DAY + opens_hour * HOUR, d * DAY + closes_hour * HOUR) for d in range(7))


def test_schedule_has_the_time_zone_of_its_location():
    assert convert_schedule(open_during=("08:00-20:00",)).time_zone == "Europe/Helsinki"


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        ("Tu 08:00-17:30", ((DAY + 8 * HOUR, DAY + 17 * HOUR + 30),)),
        ("Su 22:00-02:00", ((0, 2 * HOUR), (6 * DAY + 22 * HOUR, 7 * DAY))),
        ("08:00-20:00; PH off", list_daily_minutes(8, 20)),
    ],
)
def test_weekly_hours_are_one_season_of_minutes_since_monday(expression, expected):
    assert convert_schedule(open_during=(expression,)).seasons == (("01-01", expected),)


def test_closed_times_are_removed_from_open_times():
    schedule = convert_schedule(open_during=("08:00-20:00",), closed_during=("18:00-24:00",))

    assert schedule.seasons == (("01-01", list_daily_minutes(8, 18)),)


def test_hours_by_month_are_separate_seasons():
    schedule = convert_schedule(open_during=("09:00-17:00; Apr-Sep 07:00-22:00",))

    assert schedule.seasons == (
        ("01-01", list_daily_minutes(9, 17)),
        ("04-01", list_daily_minutes(7, 22)),
        ("10-01", list_daily_minutes(9, 17)),
    )


def test_hours_until_sunset_follow_the_year():
    seasons = dict(convert_schedule(open_during=("08:00-sunset",)).seasons)

    assert [seasons[day][0][1] // HOUR for day in ("06-16", "12-16")] == [22, 15]


def test_unparsable_schedule_keeps_only_its_text():
    schedule = convert_schedule(open_during=("ask at the lodge",))

    assert (schedule.text, schedule.seasons) == ("ask at the lodge", None)
