"""Socket.IO events that tell a user's devices to fetch again. They carry no payload."""

from collections.abc import Callable, Sequence
from enum import StrEnum
from typing import Any
from uuid import UUID

from flask import Flask, current_app, request
from flask_socketio import SocketIO
from socketio import RedisManager

from wend.core.redis_options import REDIS_OPTIONS
from wend.core.request_bodies import DEFAULT_MAX_BODY_BYTES
from wend.core.socket_handshakes import HandshakeLimiter, close_connection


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
        # A polling connection would hold a thread outside the limits on handshakes.
        "transports": ["websocket"],
        # Clients send no events, so none needs a thread of its own.
        "async_handlers": False,
    }
    socketio = SocketIO(app, **options)
    socketio.on_event("connect", on_connect)
    # A client can leave its rooms, in which it is counted, and keep the WebSocket open.
    socketio.on_event("disconnect", lambda _reason: close_connection(request.environ))
    app.wsgi_app = HandshakeLimiter(app.wsgi_app)  # type: ignore[method-assign]


def count_connections(room: str) -> int:
    """Return the number of this process's connections in `room`."""
    manager = current_app.extensions["socketio"].server.manager
    return len(list(manager.get_participants("/", room)))


def get_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def emit_event(session_ids: Sequence[UUID], event: Event) -> None:
    # Socket.IO treats an empty list of rooms as every connection.
    if session_ids:
        socketio: SocketIO = current_app.extensions["socketio"]
        rooms = [get_room(session_id) for session_id in session_ids]
        socketio.emit(event.value, to=rooms)  # type: ignore[arg-type]  # The stubs omit lists.
