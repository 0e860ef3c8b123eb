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
    observer = Observer(coordinate.lat, coordinate.lon)
    start, end = start.astimezone(UTC), end.astimezone(UTC)
    # Mean solar midnight is within 17 minutes of the true one, in which the sun hardly moves.
    solar_offset = timedelta(hours=coordinate.lon / DEGREES_PER_HOUR)
    midnight = (end + solar_offset).replace(hour=0, minute=0, second=0) - solar_offset
    instants = [start, end, midnight] if start < midnight else [start, end]
    return any(
        sun.elevation(observer, instant, with_refraction=False) < CIVIL_TWILIGHT_DEGREES
        for instant in instants
    )
