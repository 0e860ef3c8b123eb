from collections.abc import Callable
from contextlib import suppress
from http import HTTPStatus

from apiflask import APIBlueprint
from flask import request
from flask_limiter import RateLimitExceeded, RouteLimit

from wend.auth import code_links, codes, native, sessions
from wend.auth.account_ids import is_account_deleted
from wend.auth.email_addresses import normalize_typed_email
from wend.auth.hashing import compute_keyed_hash
from wend.auth.schemas import (
    CodeRequest,
    CodeVerification,
    DeletedAccounts,
    DeletedAccountsRequest,
    NativeSignInRequest,
    RefreshRequest,
    SessionTokens,
)
from wend.core import rate_limits
from wend.core.rate_limits import get_client_key, limiter

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")
blueprint.register_blueprint(code_links.blueprint)


def _get_email_key() -> str:
    """Return the rate-limit key of the validated body's address, which Redis must not hold."""
    return compute_keyed_hash(normalize_typed_email(request.get_json(force=True)["email"]))


def _get_requester_key() -> str:
    return f"{_get_email_key()}/{get_client_key()}"


def _limit_emails(limit: str, get_key: Callable[[], str]) -> RouteLimit:
    """Count only the requests that succeed, so that a mail outage locks nobody out."""
    return limiter.limit(
        limit,
        key_func=get_key,
        deduct_when=lambda response: response.status_code == HTTPStatus.NO_CONTENT,
    )


@_limit_emails(rate_limits.DAILY_CODES_PER_REQUESTER, _get_requester_key)
@_limit_emails(rate_limits.DAILY_CODES_PER_EMAIL, _get_email_key)
def _send_limited_code(email: str) -> None:
    codes.send_code(email, get_client_key())


@_limit_emails(rate_limits.LINKS_PER_EMAIL, _get_email_key)
def _send_limited_link(email: str) -> None:
    code_links.send_code_link(email, get_client_key())


@_limit_emails(rate_limits.CODES_PER_REQUESTER, _get_requester_key)
@limiter.limit(rate_limits.CODE_REQUESTS_PER_REQUESTER, key_func=_get_requester_key)
def _send_code_or_link(email: str) -> None:
    try:
        _send_limited_code(email)
    except RateLimitExceeded:
        # Over this limit too, the mailbox already holds a link that works.
        with suppress(RateLimitExceeded):
            _send_limited_link(email)


@blueprint.post("/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limiter.limit(rate_limits.CODES_PER_CLIENT)
def request_code(body: CodeRequest) -> str:
    """Send a six-digit sign-in code to an e-mail address, or after many of them a link to one."""
    # The limiter treats any error of a key function as an outage of Redis, so validate first.
    _send_code_or_link(normalize_typed_email(body.email))
    return ""


@blueprint.post("/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(SessionTokens)
@limiter.limit(rate_limits.SIGN_INS_PER_CLIENT)
def verify_code(body: CodeVerification) -> SessionTokens:
    """Sign in with a code, creating the account on first use."""
    return codes.sign_in_with_code(normalize_typed_email(body.email), body.code, get_client_key())


@blueprint.post("/native")
@blueprint.input(NativeSignInRequest, arg_name="body")
@blueprint.output(SessionTokens)
@limiter.limit(rate_limits.SIGN_INS_PER_CLIENT)
def sign_in_native(body: NativeSignInRequest) -> SessionTokens:
    """Sign in with an Apple or Google identity token."""
    return native.sign_in_with_identity_token(body)


@blueprint.post("/refresh")
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output(SessionTokens)
@limiter.limit(rate_limits.SESSION_REQUESTS_PER_CLIENT)
def refresh_tokens(body: RefreshRequest) -> SessionTokens:
    """Exchange a refresh token for a new pair. Safe to retry."""
    return sessions.refresh_session(body.refresh_token)


@blueprint.post("/sign-out")
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limiter.limit(rate_limits.SESSION_REQUESTS_PER_CLIENT)
def sign_out(body: RefreshRequest) -> str:
    """End the session of a refresh token, and with it the session's access tokens."""
    sessions.end_session(body.refresh_token)
    return ""


@blueprint.post("/deleted-accounts")
@blueprint.input(DeletedAccountsRequest, arg_name="body")
@blueprint.output(DeletedAccounts)
@limiter.limit(rate_limits.SESSION_REQUESTS_PER_CLIENT)
def find_deleted_accounts(body: DeletedAccountsRequest) -> DeletedAccounts:
    """Tell a signed-out device which of its accounts have been deleted."""
    return DeletedAccounts(deleted_user_ids=list(filter(is_account_deleted, body.user_ids)))
