"""Limits on the writes of one account, which all writing views share."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request

from wend.auth.bearer import get_current_user_id
from wend.core.rate_limits import limiter

WRITES_PER_USER = "6000 per minute; 100000 per day"
UPLOADED_KILOBYTES_PER_USER = "10000000 per day"

P = ParamSpec("P")
R = TypeVar("R")


def _get_user_key() -> str:
    return str(get_current_user_id())


def _compute_body_kilobytes() -> int:
    return 1 + len(request.get_data()) // 1000


def limit_writes(view: Callable[P, R]) -> Callable[P, R]:
    """Apply it below `limit_body_size` and above `input`, so that no rejected body is parsed."""
    limit_count = limiter.shared_limit(lambda: WRITES_PER_USER, "writes", key_func=_get_user_key)
    limit_size = limiter.shared_limit(
        lambda: UPLOADED_KILOBYTES_PER_USER,
        "uploads",
        key_func=_get_user_key,
        cost=_compute_body_kilobytes,
    )
    limited_view = limit_count(limit_size(view))

    @wraps(view)
    def call_view(*args: P.args, **kwargs: P.kwargs) -> R:
        # The limiter would treat an error in reading the body as an outage of Redis.
        request.get_data()
        return limited_view(*args, **kwargs)

    return call_view
