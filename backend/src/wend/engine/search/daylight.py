"""Whether a walk takes place after dark."""

from datetime import UTC, datetime, timedelta

from astral import Observer, sun

from wend.engine.models import Coordinate

CIVIL_TWILIGHT_DEGREES = -6.0
DEGREES_PER_HOUR = 15.0


def is_dark(coordinate: Coordinate, start: datetime, end: datetime) -> bool:
    """Return whether any instant from `start` to `end` falls outside civil twilight.

    The sun is lowest at one of those two or at solar midnight. Testing its elevation there also
    covers polar day and night, which have no dawn or dusk.
    """
    start, end = start.astimezone(UTC), end.astimezone(UTC)
    margin_degrees = _measure_margin_degrees(coordinate, start)
    if margin_degrees < 0:
        return True
    # The sun cannot sink faster than the earth turns.
    if timedelta(hours=margin_degrees / DEGREES_PER_HOUR) > end - start:
        return False
    # Mean solar midnight is within 17 minutes of the true one, in which the sun hardly moves.
    solar_offset = timedelta(hours=coordinate.lon / DEGREES_PER_HOUR)
    midnight = (end + solar_offset).replace(hour=0, minute=0, second=0) - solar_offset
    instants = [end, midnight] if start < midnight else [end]
    return any(_measure_margin_degrees(coordinate, instant) < 0 for instant in instants)


def _measure_margin_degrees(coordinate: Coordinate, instant: datetime) -> float:
    """Return the sun's elevation above the lower limit of civil twilight."""
    observer = Observer(coordinate.lat, coordinate.lon)
    return sun.elevation(observer, instant, with_refraction=False) - CIVIL_TWILIGHT_DEGREES
