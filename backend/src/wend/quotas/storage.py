"""Storage quotas. A feature checks one only when a write adds to it."""

from enum import StrEnum
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute

from wend.core.database import Base, db
from wend.core.errors import ErrorCode, RequestError


class Quota(StrEnum):
    FAVOURITES = "favourites"
    RECORDINGS = "recordings"
    TOMBSTONES = "deleted items"
    ROUTE_BYTES = "bytes of routes"
    POINT_BYTES = "bytes of compressed points"
    NOTE_BYTES = "bytes of notes"


# Ten years of daily walks are 3,653 walks.
LIMITS_BY_QUOTA = {
    Quota.FAVOURITES: 20_000,
    Quota.RECORDINGS: 50_000,
    Quota.TOMBSTONES: 200_000,
    Quota.ROUTE_BYTES: 500_000_000,
    Quota.POINT_BYTES: 5_000_000_000,
    Quota.NOTE_BYTES: 50_000_000,
}


def count_user_rows(model: type[Base], user_id: UUID) -> int:
    return _measure_usage(_build_count_query(model), user_id)


def sum_user_bytes(size_column: InstrumentedAttribute[int], user_id: UUID) -> int:
    return _measure_usage(_build_sum_query(size_column), user_id)


def is_over_quota(quota: Quota, usage: int) -> bool:
    return usage > LIMITS_BY_QUOTA[quota]


def check_quota(quota: Quota, usage: int) -> None:
    if is_over_quota(quota, usage):
        raise RequestError(
            ErrorCode.QUOTA_EXCEEDED,
            f"An account stores at most {LIMITS_BY_QUOTA[quota]:,} {quota}.",
        )


@cache
def _build_count_query(model: type[Base]) -> Select[int]:
    return select(func.count()).select_from(model).filter_by(user_id=bindparam("user_id"))


@cache
def _build_sum_query(size_column: InstrumentedAttribute[int]) -> Select[int]:
    return select(func.sum(size_column)).filter_by(user_id=bindparam("user_id"))


def _measure_usage(query: Select[int], user_id: UUID) -> int:
    """Include the pending changes of this transaction, which the query flushes."""
    return db.session.scalar(query, {"user_id": user_id}) or 0
