"""Signed access and refresh tokens. Both name a session, which can be ended at any time."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from functools import lru_cache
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
    expiry_timestamp: int


def create_session_tokens(session: SessionRow) -> SessionTokens:
    return SessionTokens(
        access_token=_encode_token(session, TokenType.ACCESS, ACCESS_TOKEN_LIFETIME),
        refresh_token=_encode_token(session, TokenType.REFRESH, REFRESH_TOKEN_LIFETIME),
    )


def decode_token(token: str, token_type: TokenType) -> TokenClaims | None:
    """Return the claims, or None unless `token` is an unexpired token of `token_type`."""
    try:
        claims = _verify_signature(token, _derive_secret(token_type))
    except jwt.PyJWTError:
        return None
    return claims if get_current_time().timestamp() < claims.expiry_timestamp else None


# A phone sends the same token with every request. A rejected token raises, so it is not cached.
@lru_cache(maxsize=4096)
def _verify_signature(token: str, secret: str) -> TokenClaims:
    """Return the claims of `token`, whether or not it has expired."""
    claims = jwt.decode(token, _create_key(secret), options={"verify_exp": False})
    return TokenClaims(UUID(claims["sub"]), UUID(claims["sid"]), claims["gen"], claims["exp"])


def _encode_token(session: SessionRow, token_type: TokenType, lifetime: timedelta) -> str:
    claims = {
        "sub": str(session.user_id),
        "sid": str(session.id),
        "gen": session.generation,
        "exp": get_current_time() + lifetime,
    }
    return jwt.encode(claims, _create_key(_derive_secret(token_type)))


def _derive_secret(token_type: TokenType) -> str:
    return compute_keyed_hash("token signing key", token_type)


def _create_key(secret: str) -> jwt.Key:
    return jwt.Key.from_secret(secret, "HS256")
