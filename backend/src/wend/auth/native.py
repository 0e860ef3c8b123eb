"""Sign-in with an Apple or Google account."""

import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from wend.auth.account_ids import derive_user_id
from wend.auth.email_addresses import normalize_email
from wend.auth.models import AppleRevocationRow, NativeIdentityRow
from wend.auth.schemas import NativeSignInRequest, SessionTokens
from wend.auth.sessions import start_session
from wend.core.database import db
from wend.core.errors import ErrorCode, RequestError
from wend.services.container import get_services
from wend.services.identity import (
    InvalidIdentityTokenError,
    NativeProvider,
    ProviderUnavailableError,
    VerifiedIdentity,
)
from wend.users.service import begin_user_write, create_unverified_user, find_or_create_user

logger = logging.getLogger(__name__)


def sign_in_with_identity_token(request: NativeSignInRequest) -> SessionTokens:
    verifier = get_services().identity_verifier
    try:
        identity = verifier.verify_token(request.provider, request.id_token, request.nonce)
        apple_refresh_token = _exchange_apple_code(request)
    except InvalidIdentityTokenError as error:
        message = f"The {request.provider} credential is invalid: {error}."
        raise RequestError(ErrorCode.NATIVE_TOKEN_INVALID, message) from error
    except ProviderUnavailableError as error:
        logger.exception("The provider %s is unavailable", request.provider)
        message = f"The provider {request.provider} is unavailable."
        raise RequestError(ErrorCode.PROVIDER_UNAVAILABLE, message) from error

    row = _find_or_create_identity(request.provider, identity)
    row.apple_refresh_token = apple_refresh_token or row.apple_refresh_token
    tokens = start_session(row.user_id)
    db.session.commit()
    return tokens


def schedule_apple_revocations(user_id: UUID) -> None:
    """Add the user's Apple tokens to the work of `revoke_apple_tokens`, in this transaction."""
    tokens = db.session.scalars(
        select(NativeIdentityRow.apple_refresh_token).filter_by(user_id=user_id)
    )
    db.session.add_all([AppleRevocationRow(refresh_token=token) for token in tokens if token])


def _exchange_apple_code(request: NativeSignInRequest) -> str | None:
    client = get_services().apple_token_client
    if request.provider is NativeProvider.APPLE and request.authorization_code and client:
        return client.exchange_code(request.authorization_code)
    return None


def _find_or_create_identity(
    provider: NativeProvider, identity: VerifiedIdentity
) -> NativeIdentityRow:
    key = (provider, identity.subject)
    if row := db.session.get(NativeIdentityRow, key):
        begin_user_write(row.user_id)
        return row
    user_id = _resolve_user(provider, identity)
    row = NativeIdentityRow(provider=provider, subject=identity.subject, user_id=user_id)
    db.session.add(row)
    try:
        db.session.flush()
    except IntegrityError:
        # A concurrent first sign-in created the identity.
        db.session.rollback()
        return db.session.get_one(NativeIdentityRow, key)
    return row


def _resolve_user(provider: NativeProvider, identity: VerifiedIdentity) -> UUID:
    if identity.email is None:
        raise RequestError(ErrorCode.NATIVE_TOKEN_INVALID, "idToken has no email claim.")
    email = normalize_email(identity.email)
    if identity.is_email_verified:
        return find_or_create_user(email, derive_user_id(email))
    return create_unverified_user(email, derive_user_id(provider, identity.subject))
