"""Sign-in with a one-time code sent by e-mail.

Each client has its own code for an address, so another client can neither replace that code nor
use up its requester's attempts.
"""

import hmac
import logging
import secrets
import unicodedata
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import Integer, cast, update

from wend.auth.account_ids import derive_user_id
from wend.auth.hashing import compute_keyed_hash
from wend.auth.models import SignInCodeRow
from wend.auth.schemas import SessionTokens
from wend.auth.sessions import start_session
from wend.core.database import create_insert, db
from wend.core.errors import ErrorCode, RequestError
from wend.services.container import get_current_time, get_services
from wend.services.email import EmailDeliveryError
from wend.users.service import find_or_create_user

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


def send_code(email: str, client_key: str) -> None:
    """Send a new code. It replaces the previous one only once the mail server has accepted it."""
    code = generate_code()
    send_sign_in_email(
        email,
        f"Your Wend sign-in code is {code}.\n\n"
        f"It works for {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, ignore this e-mail.\n",
    )
    store_code(email, code, client_key)
    db.session.commit()


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def send_sign_in_email(email: str, body: str) -> None:
    try:
        get_services().email_sender.send_email(email, "Your Wend sign-in code", body)
    except EmailDeliveryError as error:
        logger.exception("A sign-in code could not be sent")
        raise RequestError(ErrorCode.EMAIL_UNAVAILABLE, "The code could not be sent.") from error


def store_code(email: str, code: str, client_key: str) -> None:
    """Replace the client's code for `email`, in this transaction."""
    values = {
        "code_hash": compute_keyed_hash(email, code),
        "attempt_count": 0,
        "requester_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        create_insert(SignInCodeRow)
        .values(email=email, client_hash=compute_keyed_hash(client_key), **values)
        .on_conflict_do_update(index_elements=["email", "client_hash"], set_=values)
    )


def sign_in_with_code(email: str, code: str, client_key: str) -> SessionTokens:
    """Accept any usable code of `email`, since a phone can change networks after its request."""
    client_hash = compute_keyed_hash(client_key)
    code_hash = compute_keyed_hash(email, _normalize_code(code))
    rows = _count_attempt(email, client_hash)
    matches = [row for row in rows if hmac.compare_digest(row.code_hash, code_hash)]
    if not any(_has_attempt_left(row, client_hash) and not _is_expired(row) for row in matches):
        db.session.commit()
        raise _create_rejection(rows, matches, client_hash)

    # The rows stay, so that a retry after a lost response is told to request a new code.
    for row in rows:
        row.expires_at = min(row.expires_at, get_current_time())
    tokens = start_session(find_or_create_user(email, derive_user_id(email)))
    db.session.commit()
    return tokens


def _count_attempt(email: str, client_hash: str) -> Sequence[SignInCodeRow]:
    """Return the address's codes. They stay locked, so concurrent attempts run one at a time."""
    is_requester = cast(SignInCodeRow.client_hash == client_hash, Integer)
    return db.session.scalars(
        update(SignInCodeRow)
        .filter_by(email=email)
        .values(
            attempt_count=SignInCodeRow.attempt_count + 1,
            requester_attempt_count=SignInCodeRow.requester_attempt_count + is_requester,
        )
        .returning(SignInCodeRow)
    ).all()


def _is_expired(row: SignInCodeRow) -> bool:
    return row.expires_at <= get_current_time()


def _has_attempt_left(row: SignInCodeRow, client_hash: str) -> bool:
    is_requester = row.client_hash == client_hash
    return (row.requester_attempt_count if is_requester else row.attempt_count) <= MAX_ATTEMPT_COUNT


def _create_rejection(
    rows: Sequence[SignInCodeRow], matches: Sequence[SignInCodeRow], client_hash: str
) -> RequestError:
    """Return an error that does not reveal whether the guess matches an unexpired code."""
    # The client's own code decides the error. Without one, the codes of all clients do.
    rows = [row for row in rows if row.client_hash == client_hash] or rows
    unexpired_rows = [row for row in rows if not _is_expired(row)]
    if any(map(_is_expired, matches)) or (rows and not unexpired_rows):
        return RequestError(
            ErrorCode.CODE_EXPIRED,
            f"The code has been used or is over {CODE_LIFETIME_MINUTES} minutes old.",
        )
    if rows and not any(_has_attempt_left(row, client_hash) for row in unexpired_rows):
        return RequestError(
            ErrorCode.TOO_MANY_ATTEMPTS, f"The code has had its {MAX_ATTEMPT_COUNT} attempts."
        )
    return RequestError(ErrorCode.CODE_INCORRECT, "The code is incorrect.")


def _normalize_code(code: str) -> str:
    """Return the digits of `code` in ASCII, whatever their script or separators."""
    return "".join(str(unicodedata.decimal(symbol)) for symbol in code if symbol.isdecimal())
