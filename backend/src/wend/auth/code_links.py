"""E-mailed links that create a sign-in code, for an address that has had its codes for the day.

Only a reader of the mailbox can create a code this way, so the links add no guesses for others.
"""

import json
from base64 import urlsafe_b64encode
from http import HTTPStatus

from apiflask import APIBlueprint
from cryptography.fernet import Fernet, InvalidToken
from flask import Response, make_response, render_template, request, url_for

from wend.auth import codes
from wend.auth.hashing import compute_keyed_hash
from wend.core.database import db
from wend.core.rate_limits import SIGN_INS_PER_CLIENT, get_client_key, limiter
from wend.services.container import get_current_time

LINK_LIFETIME_MINUTES = 30

blueprint = APIBlueprint("link", __name__, template_folder="templates", enable_openapi=False)


def send_code_link(email: str, client_key: str) -> None:
    content = json.dumps([email, client_key]).encode()
    token = _create_cipher().encrypt_at_time(content, int(get_current_time().timestamp()))
    url = url_for("auth.link.show_code_page", token=token.decode(), _external=True)
    codes.send_sign_in_email(
        email,
        "Many Wend sign-in codes were requested for this address today. "
        f"To get yours, open this link on your phone:\n\n{url}\n\n"
        f"It works for {LINK_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, ignore this e-mail. Your account is safe.\n",
    )


@blueprint.route("/code-link", methods=["GET", "POST"])
@limiter.limit(SIGN_INS_PER_CLIENT)
def show_code_page() -> Response:
    """Show a button, and on its POST a new code. Mail scanners follow links but submit no forms."""
    try:
        email, requester_key = _decrypt_token(request.args.get("token", ""))
    except InvalidToken:
        return _render_page(HTTPStatus.GONE, is_expired=True)
    if request.method != "POST":
        return _render_page(HTTPStatus.OK)
    code = codes.generate_code()
    # The link may answer another client's request, and a browser may use another network than
    # the app. Both clients therefore count as the requester.
    for client_key in sorted({requester_key, get_client_key()}):
        codes.store_code(email, code, client_key)
    db.session.commit()
    return _render_page(HTTPStatus.OK, code=code, lifetime_minutes=codes.CODE_LIFETIME_MINUTES)


def _decrypt_token(token: str) -> list[str]:
    """Return the address and the requester's client key, or raise `InvalidToken`."""
    content = _create_cipher().decrypt_at_time(
        token.encode(), LINK_LIFETIME_MINUTES * 60, int(get_current_time().timestamp())
    )
    values: list[str] = json.loads(content)
    return values


def _create_cipher() -> Fernet:
    return Fernet(urlsafe_b64encode(bytes.fromhex(compute_keyed_hash("code link key"))))


def _render_page(status: HTTPStatus, **context: object) -> Response:
    response = make_response(render_template("code_link.html", **context), status)
    response.cache_control.no_store = True
    response.content_security_policy = "default-src 'none'; style-src 'unsafe-inline'"
    return response
