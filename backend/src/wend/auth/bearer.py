"""Bearer token authentication for views."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth

from wend.auth.sessions import authenticate_access_token

bearer_auth = HTTPTokenAuth()
bearer_auth.verify_token(authenticate_access_token)


def get_current_user_id() -> UUID:
    """Return the id of the user that `bearer_auth` authenticated for this request."""
    return cast(UUID, bearer_auth.current_user)
