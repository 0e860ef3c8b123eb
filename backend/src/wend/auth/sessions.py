"""Starting, refreshing and ending sessions."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select, update

from wend.auth.account_ids import is_account_deleted
from wend.auth.models import SessionRow
from wend.auth.schemas import SessionTokens
from wend.auth.tokens import (
    REFRESH_TOKEN_LIFETIME,
    TokenClaims,
    TokenType,
    create_session_tokens,
    decode_token,
)
from wend.core.database import db
from wend.core.errors import ErrorCode, RequestError
from wend.services.container import get_current_time

MAX_SESSION_COUNT = 100

_SELECT_USER_ID = select(SessionRow.user_id).filter_by(id=bindparam("session_id"))
_SELECT_SESSION_IDS = select(SessionRow.id).filter_by(user_id=bindparam("user_id"))


def start_session(user_id: UUID) -> SessionTokens:
    """Add a session to the current transaction, and return its first tokens.

    Beyond `MAX_SESSION_COUNT`, the user's least recently refreshed session ends.
    """
    # A sign-in that raced the account's deletion must not create it again under the same id.
    if is_account_deleted(user_id):
        raise RequestError(ErrorCode.UNAUTHORIZED, "The account has been deleted.")
    excess_ids = (
        select(SessionRow.id)
        .filter_by(user_id=user_id)
        .order_by(SessionRow.expires_at.desc())
        .offset(MAX_SESSION_COUNT - 1)
    )
    db.session.execute(delete(SessionRow).where(SessionRow.id.in_(excess_ids)))
    expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    session = SessionRow(id=uuid4(), user_id=user_id, generation=0, expires_at=expires_at)
    db.session.add(session)
    return create_session_tokens(session)


def verify_access_token(access_token: str) -> TokenClaims | None:
    """Return the token's claims, or None if it is invalid, expired or of an ended session."""
    claims = decode_token(access_token, TokenType.ACCESS)
    if claims is None:
        return None
    user_id = db.session.scalar(_SELECT_USER_ID, {"session_id": claims.session_id})
    return claims if user_id == claims.user_id else None


def list_session_ids(user_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(_SELECT_SESSION_IDS, {"user_id": user_id}).all()


def refresh_session(refresh_token: str) -> SessionTokens:
    """Rotate the session's tokens.

    A token stays valid until its successor has been used, so a lost response can be retried.
    Presenting it after that means that two parties hold the session, which is then ended.
    """
    claims = decode_token(refresh_token, TokenType.REFRESH)
    if claims is None:
        raise RequestError(ErrorCode.UNAUTHORIZED, "refreshToken is invalid or expired.")
    session = db.session.scalar(
        update(SessionRow)
        .where(SessionRow.id == claims.session_id, SessionRow.generation <= claims.generation + 1)
        .values(
            generation=claims.generation + 1,
            expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
        .returning(SessionRow)
    )
    if session is None:
        if is_account_deleted(claims.user_id):
            raise RequestError(ErrorCode.ACCOUNT_DELETED, "The account has been deleted.")
        end_session(refresh_token)
        raise RequestError(ErrorCode.UNAUTHORIZED, "The session of refreshToken has ended.")
    db.session.commit()
    return create_session_tokens(session)


def end_session(refresh_token: str) -> None:
    claims = decode_token(refresh_token, TokenType.REFRESH)
    if claims is not None:
        db.session.execute(delete(SessionRow).filter_by(id=claims.session_id))
        db.session.commit()
