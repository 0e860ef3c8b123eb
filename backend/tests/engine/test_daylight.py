"""Whether any part of a walk falls outside civil twilight."""

from datetime import datetime, timedelta

import pytest

from wend.engine.models import Coordinate
from wend.engine.search.daylight import is_dark

LEIPZIG = Coordinate(51.34, 12.37)
VANCOUVER = Coordinate(49.28, -123.12)
HELSINKI = Coordinate(60.17, 24.94)
LONGYEARBYEN = Coordinate(78.22, 15.63)


def is_walk_dark(coordinate, departure, hours):
    start = datetime.fromisoformat(departure)
    return is_dark(coordinate, start, start + timedelta(hours=hours))


def test_walk_between_sunset_and_dusk_is_not_dark():
    assert not is_walk_dark(LEIPZIG, "2026-12-16T16:05+01:00", 0.5)


def test_walk_that_ends_after_dusk_is_dark():
    assert is_walk_dark(LEIPZIG, "2026-12-16T16:05+01:00", 1)


def test_walk_at_the_equator_that_ends_just_after_dusk_is_dark():
    assert is_walk_dark(Coordinate(0.0, 0.0), "2026-03-20T13:00+00:00", 5.6)


def test_walk_that_begins_before_dawn_is_dark():
    assert is_walk_dark(LEIPZIG, "2026-12-16T07:00+01:00", 2)


def test_afternoon_across_midnight_in_utc_is_not_dark():
    assert not is_walk_dark(VANCOUVER, "2026-06-17T23:30+00:00", 2)


def test_walk_through_a_short_summer_night_is_dark():
    assert is_walk_dark(HELSINKI, "2026-06-20T22:30+03:00", 6)


@pytest.mark.parametrize(
    ("departure", "expected"), [("2026-06-21T00:00+02:00", False), ("2026-12-21T12:00+01:00", True)]
)
def test_polar_day_is_light_at_midnight_and_polar_night_dark_at_noon(departure, expected):
    assert is_walk_dark(LONGYEARBYEN, departure, 2) == expected
