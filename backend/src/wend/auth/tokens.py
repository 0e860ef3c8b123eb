"""Signed access and refresh tokens. Both name a session, which can be ended at any time."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from wend.auth.hashing import compute_keyed_hash
from wend.auth.models import SessionRow
from wend.auth.schemas import SessionTokens
from wend.services.container import get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    generation: int


def create_session_tokens(session: SessionRow) -> SessionTokens:
    return SessionTokens(
        access_token=_encode_token(session, TokenType.ACCESS, ACCESS_TOKEN_LIFETIME),
        refresh_token=_encode_token(session, TokenType.REFRESH, REFRESH_TOKEN_LIFETIME),
    )


def decode_token(token: str, token_type: TokenType) -> TokenClaims | None:
    """Return the claims, or None unless `token` is an unexpired token of `token_type`."""
    try:
        # Expiry is checked below, against the injected clock.
        claims = jwt.decode(token, _derive_signing_key(token_type), options={"verify_exp": False})
    except jwt.PyJWTError:
        return None
    if claims["exp"] <= get_current_time().timestamp():
        return None
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), claims["gen"])


def _encode_token(session: SessionRow, token_type: TokenType, lifetime: timedelta) -> str:
    claims = {
        "sub": str(session.user_id),
        "sid": str(session.id),
        "gen": session.generation,
        "exp": get_current_time() + lifetime,
    }
    return jwt.encode(claims, _derive_signing_key(token_type))


def _derive_signing_key(token_type: TokenType) -> jwt.Key:
    return jwt.Key.from_secret(compute_keyed_hash("token signing key", token_type), "HS256")
