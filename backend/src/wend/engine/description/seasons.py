"""Converts a schedule to weekly open minutes, which the app evaluates without a parser."""

import re
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from itertools import groupby
from zoneinfo import ZoneInfo

from wend.engine.description.models import Season, WeeklySchedule
from wend.engine.network.schedules import Schedule

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
MAX_TEXT_LENGTH = 500
MAX_INTERVAL_COUNT = 50
# The first day of each half of a month, and of the week that represents it. Those weeks
# avoid 1 January and 24 to 26 December.
SAMPLE_DAY_BY_FIRST_DAY = {1: 7, 16: 17}

_SEASONAL_PATTERN = re.compile(
    r"jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|sunrise|sunset|dawn|dusk|week|\d{4}",
    re.IGNORECASE,
)


def build_weekly_schedule(schedule: Schedule, departure_time: datetime) -> WeeklySchedule:
    """Return `schedule` as it holds for twelve months from that of `departure_time`."""
    return _build_weekly_schedule(schedule, departure_time.year, departure_time.month)


@lru_cache(maxsize=4_096)
def _build_weekly_schedule(schedule: Schedule, year: int, month: int) -> WeeklySchedule:
    closed_texts = [f"{expression} off" for expression in schedule.closed_during]
    text = "; ".join([*schedule.open_during, *closed_texts])
    time_zone = schedule.find_time_zone()
    if schedule.is_unparsable:
        return WeeklySchedule(text[:MAX_TEXT_LENGTH], time_zone.key, None)

    periods = [(number, day) for number in range(1, 13) for day in SAMPLE_DAY_BY_FIRST_DAY]
    seasons = []
    for number, day in periods if _SEASONAL_PATTERN.search(text) else periods[:1]:
        sample_day = date(year + (number < month), number, SAMPLE_DAY_BY_FIRST_DAY[day])
        open_minutes = _list_open_minutes(schedule, sample_day, time_zone)
        seasons.append(Season(f"{number:02}-{day:02}", open_minutes))
    distinct = tuple(next(group) for _, group in groupby(seasons, lambda item: item.open_minutes))
    return WeeklySchedule(text[:MAX_TEXT_LENGTH], time_zone.key, distinct)


def _list_open_minutes(
    schedule: Schedule, first_day: date, time_zone: ZoneInfo
) -> tuple[tuple[int, int], ...]:
    """Return the open intervals of the seven days from `first_day`, as minutes since Monday."""
    start = datetime.combine(first_day, time(), time_zone)
    first_minute = first_day.weekday() * MINUTES_PER_DAY
    is_open = bytearray(b"\1") * MINUTES_PER_WEEK
    for closure in schedule.list_closures(start, start + timedelta(weeks=1), has_holidays=False):
        # Datetimes with one time zone subtract as wall-clock times.
        begin, end = ((at.astimezone(time_zone) - start) // timedelta(minutes=1) for at in closure)
        is_open[begin:end] = bytes(end - begin)
    since_monday = is_open[-first_minute:] + is_open[:-first_minute]
    return tuple(match.span() for match in re.finditer(b"\1+", since_monday))[:MAX_INTERVAL_COUNT]
