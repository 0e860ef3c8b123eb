"""Socket.IO events that tell a user's devices to fetch again. They carry no payload."""

from enum import StrEnum
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO


class Event(StrEnum):
    SYNC = "sync"
    USER = "user"


def get_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def publish_event(user_id: UUID, event: Event) -> None:
    """Send `event` to the user's connected devices. Call it after the commit."""
    socketio: SocketIO = current_app.extensions["socketio"]
    socketio.emit(event.value, to=get_room(user_id))
