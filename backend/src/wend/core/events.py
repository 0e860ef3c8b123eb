"""Socket.IO events that tell a user's devices to fetch again. They carry no payload."""

from collections.abc import Callable, Sequence
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from socketio import RedisManager

from wend.core.redis_options import REDIS_OPTIONS
from wend.core.request_bodies import DEFAULT_MAX_BODY_BYTES


class Event(StrEnum):
    SYNC = "sync"
    USER = "user"


def init_events(
    app: Flask, on_connect: Callable[[object], None], redis_url: str | None, origins: str | None
) -> None:
    options: dict[str, Any] = {
        "async_mode": "threading",
        "client_manager": redis_url and RedisManager(redis_url, redis_options=REDIS_OPTIONS),
        "cors_allowed_origins": origins,
        "max_http_buffer_size": DEFAULT_MAX_BODY_BYTES,
    }
    SocketIO(app, **options).on_event("connect", on_connect)


def get_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def emit_event(session_ids: Sequence[UUID], event: Event) -> None:
    # Socket.IO treats an empty list of rooms as every connection.
    if session_ids:
        socketio: SocketIO = current_app.extensions["socketio"]
        rooms = [get_room(session_id) for session_id in session_ids]
        socketio.emit(event.value, to=rooms)  # type: ignore[arg-type]  # The stubs omit lists.
