"""Socket.IO events that tell a user's devices to fetch again. They carry no payload."""

from collections.abc import Callable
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


def get_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def publish_event(user_id: UUID, event: Event) -> None:
    """Send `event` to the user's connected devices. Call it after the commit."""
    socketio: SocketIO = current_app.extensions["socketio"]
    socketio.emit(event.value, to=get_room(user_id))
