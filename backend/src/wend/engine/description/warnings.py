"""Warnings about hazards, darkness and closing times."""

from datetime import datetime, timedelta

import numpy as np

from wend.engine.description.models import RouteWarning, ScheduledRange, WarningType
from wend.engine.description.seasons import build_weekly_schedule
from wend.engine.description.traversal import Traversal
from wend.engine.models import Coordinate, LightingPreference, WalkOptions, estimate_duration
from wend.engine.network.facts import Lighting, StepBarrier, Surface
from wend.engine.network.schedules import Schedule
from wend.engine.search.daylight import is_dark

# A way or place that closes within this time of the walker passing it is about to close.
CLOSING_MARGIN = timedelta(minutes=30)


def list_hazard_warnings(
    traversal: Traversal, options: WalkOptions, departure_time: datetime
) -> list[RouteWarning]:
    records = traversal.records
    barriers = records["step_barrier"]
    flags_by_type = {
        WarningType.STEPS: (barriers == StepBarrier.STEPS.value)
        | (barriers == StepBarrier.STILE.value),
        WarningType.FAST_ROAD: records["is_fast_road"],
        WarningType.FORD: records["is_ford"],
        WarningType.STEEP: records["is_steep"],
    }
    if options.firm_ground:
        flags_by_type[WarningType.SOFT_GROUND] = records["surface"] == Surface.SOFT.value
    is_unlit = records["lighting"] == Lighting.UNLIT.value
    if np.count_nonzero(is_unlit) and _needs_lighting(traversal, options, departure_time):
        flags_by_type[WarningType.UNLIT] = is_unlit
    return [
        RouteWarning(*traversal.measure_run(*run), warning_type, _get_run_name(traversal, run))
        for warning_type, flags in flags_by_type.items()
        for run in traversal.list_runs(flags)
    ]


def describe_scheduled_ways(
    traversal: Traversal, departure_time: datetime
) -> tuple[list[ScheduledRange], list[RouteWarning]]:
    ranges, warnings = [], []
    schedule_ids = traversal.records["schedule"]
    for run in traversal.list_runs(schedule_ids):
        schedule = traversal.graph.schedules.get_schedule(schedule_ids.item(run[0]))
        start_index, end_index, _ = traversal.measure_run(*run)
        weekly_schedule = build_weekly_schedule(schedule, departure_time)
        scheduled = ScheduledRange(
            start_index, end_index, _get_run_name(traversal, run), weekly_schedule
        )
        ranges.append(scheduled)
        warnings += list_schedule_warnings(traversal, scheduled, schedule, departure_time)
    return ranges, warnings


def list_schedule_warnings(
    traversal: Traversal, scheduled: ScheduledRange, schedule: Schedule, departure_time: datetime
) -> list[RouteWarning]:
    """Judge `schedule` for the time at which the walker passes the range `scheduled`."""
    indices = scheduled.start_index, scheduled.end_index
    start_m, end_m = (traversal.line.offsets_m.item(index) for index in indices)
    extent = *indices, round(end_m - start_m, 1)
    warnings = []
    if scheduled.schedule.seasons is None:
        warnings.append(RouteWarning(*extent, WarningType.UNKNOWN_HOURS, scheduled.name))
    arrival = (departure_time + estimate_duration(start_m / 1000)).replace(second=0, microsecond=0)
    leaving = departure_time + estimate_duration(end_m / 1000)
    if closing_time := schedule.find_closing_time(arrival, leaving + CLOSING_MARGIN):
        closes_at = closing_time if closing_time > arrival else None
        warnings.append(RouteWarning(*extent, WarningType.CLOSING, scheduled.name, closes_at))
    return warnings


def _needs_lighting(traversal: Traversal, options: WalkOptions, departure_time: datetime) -> bool:
    start = Coordinate(*traversal.line.coordinates[0].tolist())
    arrival_time = departure_time + estimate_duration(traversal.length_m / 1000)
    return options.lighting == LightingPreference.ALWAYS or is_dark(
        start, departure_time, arrival_time
    )


def _get_run_name(traversal: Traversal, run: tuple[int, int]) -> str | None:
    return traversal.get_name(traversal.shapes["name"].item(sum(run) // 2))
