"""JSON parsing and size limits of request bodies."""

from collections.abc import Callable
from functools import wraps
from typing import Any, ParamSpec, TypeVar

from flask import Request, request
from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json
from werkzeug.exceptions import RequestEntityTooLarge

from wend.core.errors import ErrorCode, RequestError
from wend.core.large_transfers import reserve_transfer

DEFAULT_MAX_BODY_BYTES = 64 * 1024
MAX_ROUTE_BODY_BYTES = 8 * 1024 * 1024
MAX_RECORDING_BODY_BYTES = 32 * 1024 * 1024
# The largest valid recording has about half as many.
MAX_VALUE_COUNT = 2_000_000

P = ParamSpec("P")
R = TypeVar("R")


class StrictJsonProvider(JSONProvider):
    """Rejects NaN, lone surrogates and deep nesting, which the standard parser lets through."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        data = s.encode() if isinstance(s, str) else s
        # Each value follows one of these symbols, so their count bounds the parser's work.
        if sum(map(data.count, b"[{,")) > MAX_VALUE_COUNT:
            raise ValueError(f"it has over {MAX_VALUE_COUNT:,} values")
        return from_json(data, allow_inf_nan=False)


class JsonRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        # A chunked body has no declared length, so it is cut off at the limit instead of rejected.
        if self.content_length is None and len(self.get_data()) == self.max_content_length:
            raise RequestEntityTooLarge
        raise RequestError(ErrorCode.VALIDATION_FAILED, f"The body was rejected as JSON: {e}.")


def limit_body_size(max_bytes: int) -> Callable[[Callable[P, R]], Callable[P, R]]:
    """Replace `DEFAULT_MAX_BODY_BYTES` for one view. Apply it above the `input` decorator."""

    def decorate(view: Callable[P, R]) -> Callable[P, R]:
        @wraps(view)
        def call_view(*args: P.args, **kwargs: P.kwargs) -> R:
            request.max_content_length = max_bytes
            # A body over the limit is rejected unread.
            size_bytes = request.content_length
            with reserve_transfer(0 if (size_bytes or 0) > max_bytes else size_bytes):
                return view(*args, **kwargs)

        return call_view

    return decorate
