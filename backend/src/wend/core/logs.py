"""Log lines that carry a request id and no personal data."""

import logging
import re
import time
import traceback
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

REQUEST_ID_HEADER = "X-Request-Id"

_QUERY_STRING_PATTERN = re.compile(r"\?\S.*")

logger = logging.getLogger(__name__)


class RedactingFormatter(logging.Formatter):
    """Leaves out query strings and exception messages, since both can quote a user's input."""

    def format(self, record: logging.LogRecord) -> str:
        request_id = g.get("request_id", "-") if has_app_context() else "-"
        message = _QUERY_STRING_PATTERN.sub("?[redacted]", record.getMessage())
        line = f"{self.formatTime(record)} {record.levelname} [{request_id}] {record.name}"
        error = record.exc_info[1] if record.exc_info else None
        return "\n".join([f"{line}: {message}", *_format_error_chain(error)])


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "wend": {"level": "INFO"},
        "celery": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "propagate": True},
        # Without a level, each of these adds its own handler, which redacts nothing.
        "engineio.server": {"level": "ERROR"},
        "socketio.server": {"level": "ERROR"},
    },
}


def init_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    rule = request.url_rule or "-"
    logger.info("%s %s %d %.1f ms", request.method, rule, response.status_code, duration_ms)
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response


def _format_error_chain(error: BaseException | None) -> list[str]:
    """Return the type and stack frames of `error` and of each of its causes."""
    if error is None:
        return []
    frames = "".join(traceback.format_tb(error.__traceback__))
    description = f"{frames}{type(error).__module__}.{type(error).__qualname__}"
    return [*_format_error_chain(error.__cause__), description]
