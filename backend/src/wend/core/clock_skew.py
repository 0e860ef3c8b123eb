"""Rules for an `updatedAt` that comes from another clock."""

from datetime import datetime, timedelta

from wend.core.errors import ErrorCode, RequestError
from wend.core.schemas import format_timestamp

MAX_CLOCK_SKEW_HOURS = 24


def check_clock_skew(updated_at: datetime, now: datetime) -> None:
    """Refuse a version from so far ahead that no other device could overwrite it."""
    if updated_at > now + timedelta(hours=MAX_CLOCK_SKEW_HOURS):
        raise RequestError(
            ErrorCode.CLOCK_AHEAD,
            f"updatedAt {format_timestamp(updated_at)} is more than "
            f"{MAX_CLOCK_SKEW_HOURS} hours ahead of the server's clock.",
        )


def compute_next_updated_at(previous: datetime, now: datetime) -> datetime:
    """Return the `updatedAt` of a write that gives none: later than `previous`, so that it wins."""
    return max(now, previous + timedelta(milliseconds=1))
