"""Rules for an `updatedAt` that comes from another clock."""

from datetime import datetime, timedelta

from wend.core.errors import ErrorCode, RequestError
from wend.core.schemas import format_timestamp

MAX_CLOCK_SKEW_HOURS = 24
MAX_CLOCK_SKEW = timedelta(hours=MAX_CLOCK_SKEW_HOURS)


def check_clock_skew(updated_at: datetime, now: datetime) -> None:
    """Reject an `updated_at` more than `MAX_CLOCK_SKEW_HOURS` after `now`."""
    if updated_at > now + MAX_CLOCK_SKEW:
        raise RequestError(
            ErrorCode.CLOCK_AHEAD,
            f"updatedAt {format_timestamp(updated_at)} is more than "
            f"{MAX_CLOCK_SKEW_HOURS} hours ahead of the server's clock.",
        )


def compute_next_updated_at(previous: datetime, now: datetime) -> datetime:
    """Return the `updatedAt` of a write that gives none: later than `previous`, so that it wins."""
    return max(now, previous + timedelta(milliseconds=1))


def is_later(time: datetime | None, other_time: datetime | None) -> bool:
    """Return `time > other_time`, where None precedes every time."""
    return time is not None and (other_time is None or time > other_time)
