from apiflask import APIBlueprint

from wend.auth import codes, native, sessions
from wend.auth.email_addresses import normalize_email
from wend.auth.schemas import (
    CodeRequest,
    CodeVerification,
    NativeSignInRequest,
    RefreshRequest,
    TokenPair,
)
from wend.core import rate_limits

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_code(body: CodeRequest) -> str:
    """Send a six-digit sign-in code to an e-mail address."""
    email = normalize_email(body.email)
    rate_limits.enforce_for_client(rate_limits.CODES_PER_CLIENT)
    rate_limits.enforce(rate_limits.CODES_PER_EMAIL, email)
    codes.send_code(email)
    return ""


@blueprint.post("/verify")
@blueprint.input(CodeVerification, arg_name="body")
@blueprint.output(TokenPair)
def verify_code(body: CodeVerification) -> TokenPair:
    """Sign in with a code, creating the account on first use."""
    rate_limits.enforce_for_client(rate_limits.SIGN_INS_PER_CLIENT)
    return codes.sign_in_with_code(normalize_email(body.email), body.code)


@blueprint.post("/native")
@blueprint.input(NativeSignInRequest, arg_name="body")
@blueprint.output(TokenPair)
def sign_in_native(body: NativeSignInRequest) -> TokenPair:
    """Sign in with an Apple or Google identity token."""
    rate_limits.enforce_for_client(rate_limits.SIGN_INS_PER_CLIENT)
    return native.sign_in_with_identity_token(body)


@blueprint.post("/refresh")
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output(TokenPair)
def refresh_tokens(body: RefreshRequest) -> TokenPair:
    """Exchange a refresh token for a new pair. Safe to retry."""
    return sessions.refresh_session(body.refresh_token)


@blueprint.post("/sign-out")
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def sign_out(body: RefreshRequest) -> str:
    """End the session of a refresh token, and with it the session's access tokens."""
    sessions.end_session(body.refresh_token)
    return ""
