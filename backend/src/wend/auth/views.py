from http import HTTPStatus

from apiflask import APIBlueprint
from flask import request
from werkzeug import Response

from wend.auth import codes, native, sessions
from wend.auth.email_addresses import normalize_typed_email
from wend.auth.hashing import compute_keyed_hash
from wend.auth.schemas import (
    CodeRequest,
    CodeVerification,
    NativeSignInRequest,
    RefreshRequest,
    SessionTokens,
)
from wend.core import rate_limits
from wend.core.rate_limits import limiter

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def _get_email_key() -> str:
    """Return the rate-limit key of the validated body's address, which Redis must not hold."""
    return compute_keyed_hash(normalize_typed_email(request.get_json(force=True)["email"]))


def _is_code_sent(response: Response) -> bool:
    return response.status_code == HTTPStatus.NO_CONTENT


@blueprint.post("/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limiter.limit(rate_limits.CODES_PER_EMAIL, key_func=_get_email_key, deduct_when=_is_code_sent)
@limiter.limit(rate_limits.CODE_REQUESTS_PER_EMAIL, key_func=_get_email_key)
@limiter.limit(rate_limits.CODES_PER_CLIENT)
def request_code(body: CodeRequest) -> str:
    """Send a six-digit sign-in code to an e-mail address."""
    codes.send_code(normalize_typed_email(body.email))
    return ""


@blueprint.post("/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(SessionTokens)
@limiter.limit(rate_limits.SIGN_INS_PER_CLIENT)
def verify_code(body: CodeVerification) -> SessionTokens:
    """Sign in with a code, creating the account on first use."""
    return codes.sign_in_with_code(normalize_typed_email(body.email), body.code)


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
def refresh_tokens(body: RefreshRequest) -> SessionTokens:
    """Exchange a refresh token for a new pair. Safe to retry."""
    return sessions.refresh_session(body.refresh_token)


@blueprint.post("/sign-out")
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def sign_out(body: RefreshRequest) -> str:
    """End the session of a refresh token, and with it the session's access tokens."""
    sessions.end_session(body.refresh_token)
    return ""
