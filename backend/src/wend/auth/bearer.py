"""Bearer token authentication for views."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth

from wend.auth.sessions import verify_access_token
from wend.auth.tokens import TokenClaims

bearer_auth = HTTPTokenAuth()
bearer_auth.verify_token(verify_access_token)


def find_current_user_id() -> UUID | None:
    """Return None unless `bearer_auth` has authenticated this request."""
    return get_current_user_id() if bearer_auth.current_user else None


def get_current_user_id() -> UUID:
    """Return the id of the user that `bearer_auth` authenticated for this request."""
    return cast(TokenClaims, bearer_auth.current_user).user_id
