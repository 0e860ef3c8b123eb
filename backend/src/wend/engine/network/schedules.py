"""When ways, gates, parks and POIs are closed, in the time zone of their location."""

import threading
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache, partial
from typing import cast
from zoneinfo import ZoneInfo

import numpy as np
from opening_hours import OpeningHours, State, validate
from pydantic import BaseModel, ConfigDict

from wend.engine.arrays import Booleans, Integers, Records

NO_SCHEDULE = 0
# opening_hours accepts only ZoneInfo time zones.
UTC_ZONE = ZoneInfo("UTC")
SECONDS_PER_DAY = 86_400
MAX_CACHED_WINDOWS = 16
CLOSURE_DTYPE = np.dtype([("schedule", "i4"), ("start_s", "f8"), ("end_s", "f8")])

Interval = tuple[datetime, datetime]


class Schedule(BaseModel):
    """Expressions in OpenStreetMap's `opening_hours` syntax. An unparsable one closes nothing.

    Attributes:
        open_during: It is closed whenever any of these does not hold.
        closed_during: It is closed whenever any of these holds.
        lat: With `lon`, determines the time zone, the public holidays and the sun's times.
    """

    model_config = ConfigDict(frozen=True)

    open_during: tuple[str, ...] = ()
    closed_during: tuple[str, ...] = ()
    lat: float
    lon: float

    @property
    def is_unparsable(self) -> bool:
        return not all(map(_is_parsable, self.open_during + self.closed_during))

    def find_closing_time(self, start: datetime, end: datetime) -> datetime | None:
        """Return the first closed instant from `start` to `end`, in the local time zone."""
        return min((closes_at for closes_at, _ in self.list_closures(start, end)), default=None)

    def find_time_zone(self) -> ZoneInfo:
        hours = OpeningHours("24/7", coords=(self.lat, self.lon), auto_country=False)
        begins_at, *_ = next(hours.intervals(datetime(2000, 1, 1, tzinfo=UTC_ZONE)))
        return cast("ZoneInfo", begins_at.tzinfo)

    def list_closures(
        self, start: datetime, end: datetime, *, has_holidays: bool = True
    ) -> Iterator[Interval]:
        """Yield the closed intervals from `start` to `end`. They may overlap and are unordered."""
        start, end = start.astimezone(UTC_ZONE), end.astimezone(UTC_ZONE)
        for expressions, closed_state in (
            (self.open_during, State.CLOSED),
            (self.closed_during, State.OPEN),
        ):
            for expression in expressions:
                hours = _parse_expression(expression, self.lat, self.lon, has_holidays)
                if hours is None:
                    continue
                for begins_at, ends_at, state, _ in hours.intervals(start, end):
                    if state == closed_state:
                        yield begins_at, ends_at or end


def _is_parsable(expression: str) -> bool:
    # A bare comment, such as "by appointment", is valid syntax but gives no times.
    return not expression.startswith('"') and validate(expression)


@lru_cache(maxsize=8_192)
def _parse_expression(
    expression: str, lat: float, lon: float, has_holidays: bool
) -> OpeningHours | None:
    if not _is_parsable(expression):
        return None
    return OpeningHours(expression, coords=(lat, lon), auto_country=has_holidays)


@dataclass(slots=True)
class _Window:
    """The closures, within some whole days, of the schedules evaluated so far."""

    start: datetime
    end: datetime
    is_evaluated: Booleans
    closures: Records


def _create_window(schedule_count: int, first_day: int, last_day: int) -> _Window:
    start = datetime.fromtimestamp(first_day * SECONDS_PER_DAY, UTC_ZONE)
    end = start + timedelta(days=last_day - first_day + 1)
    return _Window(start, end, np.zeros(schedule_count, np.bool_), np.empty(0, CLOSURE_DTYPE))


class ScheduleTable:
    """A region's schedules as concatenated JSON, each evaluated once per day. Thread-safe."""

    def __init__(self, json_bytes: Integers, offsets: Integers) -> None:
        self._json_bytes = json_bytes
        self._offsets = offsets
        self._lock = threading.Lock()
        # A bound method would form a reference cycle, which keeps the region's file mapped.
        self._get_window = lru_cache(MAX_CACHED_WINDOWS)(partial(_create_window, len(self)))

    def __len__(self) -> int:
        return len(self._offsets) - 1

    def get_schedule(self, schedule_id: int) -> Schedule:
        start, stop = self._offsets[schedule_id : schedule_id + 2].tolist()
        return Schedule.model_validate_json(self._json_bytes[start:stop].tobytes())

    def find_closed(self, schedule_ids: Integers, start: datetime, end: datetime) -> Booleans:
        """Flag, by id, which of `schedule_ids` are closed at any time from `start` to `end`."""
        start_s, end_s = start.timestamp(), end.timestamp()
        window = self._get_window(int(start_s // SECONDS_PER_DAY), int(end_s // SECONDS_PER_DAY))
        with self._lock:
            missing_ids = schedule_ids[~window.is_evaluated[schedule_ids]]
            if len(missing_ids):
                self._evaluate_schedules(window, np.unique(missing_ids))
            closures = window.closures
        overlaps = (closures["start_s"] < end_s) & (closures["end_s"] > start_s)
        is_closed = np.zeros(len(self), np.bool_)
        is_closed[closures["schedule"][overlaps]] = True
        return is_closed

    def _evaluate_schedules(self, window: _Window, schedule_ids: Integers) -> None:
        rows = [
            (schedule_id, start.timestamp(), end.timestamp())
            for schedule_id in schedule_ids.tolist()
            for start, end in self.get_schedule(schedule_id).list_closures(window.start, window.end)
        ]
        window.closures = np.concatenate((window.closures, np.array(rows, CLOSURE_DTYPE)))
        window.is_evaluated[schedule_ids] = True
