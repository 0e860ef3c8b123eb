from apiflask import APIBlueprint

from wend.auth import code_links, codes, native, sessions
from wend.auth.account_ids import is_account_deleted
from wend.auth.code_limits import send_code_or_link
from wend.auth.email_addresses import normalize_typed_email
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


@blueprint.post("/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
@limiter.limit(rate_limits.CODES_PER_CLIENT)
def request_code(body: CodeRequest) -> str:
    """Send a six-digit sign-in code to an e-mail address, or after many of them a link to one."""
    # The limiter treats any error of a key function as an outage of Redis, so validate first.
    send_code_or_link(normalize_typed_email(body.email))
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
