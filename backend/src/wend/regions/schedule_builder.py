"""Turns the hours of ways, gates, areas and POIs into a region's schedule table."""

import numpy as np

from wend.engine.arrays import Floats, Integers
from wend.engine.network.schedules import NO_SCHEDULE, Schedule
from wend.regions.access_rules import Hours, replace_seasons

# Equal hours share one schedule, and so one time zone and sunset, within a cell of this size.
CELL_SIZE_DEGREES = 0.25


class ScheduleBuilder:
    def __init__(self, hours: list[Hours]) -> None:
        self._hours = hours
        self._ids: dict[tuple[frozenset[int], int, int], int] = {}
        self.json_texts = [Schedule(lat=0, lon=0).model_dump_json()]

    def intern_schedules(self, hours_indices: Integers, coordinates: Floats) -> Integers:
        """Return, per row, the id of the schedule under which all of its hours apply."""
        schedule_ids = np.full(len(hours_indices), NO_SCHEDULE, np.int32)
        for row in np.flatnonzero(hours_indices.any(axis=1)).tolist():
            lat, lon = coordinates[row].tolist()
            indices = frozenset(hours_indices[row].tolist())
            key = (indices, int(lat // CELL_SIZE_DEGREES), int(lon // CELL_SIZE_DEGREES))
            if key not in self._ids:
                self._ids[key] = len(self.json_texts)
                self.json_texts.append(self._build_schedule(indices, lat, lon).model_dump_json())
            schedule_ids[row] = self._ids[key]
        return schedule_ids

    def _build_schedule(self, indices: frozenset[int], lat: float, lon: float) -> Schedule:
        parts = [self._hours[index] for index in sorted(indices)]
        open_during = (text for part in parts for text in part.open_during)
        closed_during = (text for part in parts for text in part.closed_during)
        return Schedule(
            open_during=tuple(replace_seasons(text, lat) for text in open_during),
            closed_during=tuple(replace_seasons(text, lat) for text in closed_during),
            lat=round(lat, 4),
            lon=round(lon, 4),
        )
