"""Socket.IO connections, each of which receives events for as long as its session lasts."""

from uuid import UUID

from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError

from wend.auth.sessions import list_session_ids, verify_access_token
from wend.core.errors import ErrorCode
from wend.core.events import Event, emit_event, get_room


def authenticate_socket(auth: object = None) -> None:
    """Subscribe a connection whose `auth` is `{token: accessToken}` to its session's events."""
    match auth:
        case {"token": str(token)} if token.isascii() and (claims := verify_access_token(token)):
            join_room(get_room(claims.session_id))
        case _:
            raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)


def publish_event(user_id: UUID, event: Event) -> None:
    """Send `event` to the user's signed-in devices. Call it after the commit."""
    emit_event(list_session_ids(user_id), event)
