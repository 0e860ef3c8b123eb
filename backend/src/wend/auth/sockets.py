"""Authentication of Socket.IO connections."""

from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError

from wend.auth.sessions import authenticate_access_token
from wend.core.errors import ErrorCode
from wend.core.events import get_room


def authenticate_socket(auth: object = None) -> None:
    """Subscribe a connection whose `auth` is `{token: accessToken}` to its user's events."""
    match auth:
        case {"token": str(token)} if token.isascii() and (
            user_id := authenticate_access_token(token)
        ):
            join_room(get_room(user_id))
        case _:
            raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
