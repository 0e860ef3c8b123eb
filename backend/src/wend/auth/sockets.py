"""Socket.IO connections, each of which receives events for as long as its session lasts."""

from threading import Lock
from uuid import UUID

from flask import request
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError

from wend.auth.sessions import list_session_ids, verify_access_token
from wend.auth.tokens import TokenClaims
from wend.core.errors import ErrorCode
from wend.core.events import Event, count_connections, emit_event, get_room
from wend.core.rate_limits import get_client_key
from wend.core.socket_handshakes import complete_handshake

MAX_USER_SOCKET_COUNT = 10
# Many phones of one carrier can share an address.
MAX_CLIENT_SOCKET_COUNT = 200

_subscription_lock = Lock()


def authenticate_socket(auth: object = None) -> None:
    """Subscribe a connection whose `auth` is `{token: accessToken}` to its session's events."""
    match auth:
        case {"token": str(token)} if token.isascii() and (claims := verify_access_token(token)):
            _subscribe_socket(claims)
        case _:
            raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)


def publish_event(user_id: UUID, event: Event) -> None:
    """Send `event` to the user's signed-in devices. Call it after the commit."""
    emit_event(list_session_ids(user_id), event)


def _subscribe_socket(claims: TokenClaims) -> None:
    # These rooms receive no events. They count the connections of this process.
    max_counts_by_room = {
        f"user:{claims.user_id}": MAX_USER_SOCKET_COUNT,
        f"client:{get_client_key()}": MAX_CLIENT_SOCKET_COUNT,
    }
    with _subscription_lock:
        if any(count_connections(room) >= count for room, count in max_counts_by_room.items()):
            raise ConnectionRefusedError(ErrorCode.RATE_LIMITED)
        for room in (*max_counts_by_room, get_room(claims.session_id)):
            join_room(room)
    complete_handshake(request.environ)
