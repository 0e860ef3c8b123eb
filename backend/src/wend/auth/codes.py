"""Sign-in with a one-time code sent by e-mail."""

import hmac
import logging
import secrets
import unicodedata
from datetime import timedelta

from sqlalchemy import update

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


def send_code(email: str) -> None:
    """Send a new code. It replaces the previous one only once the mail server has accepted it."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    body = (
        f"Your Wend sign-in code is {code}.\n\n"
        f"It works for {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, ignore this e-mail.\n"
    )
    try:
        get_services().email_sender.send_email(email, "Your Wend sign-in code", body)
    except EmailDeliveryError as error:
        logger.exception("A sign-in code could not be sent")
        raise RequestError(ErrorCode.EMAIL_UNAVAILABLE, "The code could not be sent.") from error

    values = {
        "code_hash": compute_keyed_hash(email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        create_insert(SignInCodeRow)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    db.session.commit()


def sign_in_with_code(email: str, code: str) -> SessionTokens:
    # Counting the attempt first locks the row, so concurrent attempts run one at a time.
    row = db.session.scalar(
        update(SignInCodeRow)
        .filter_by(email=email)
        .values(attempt_count=SignInCodeRow.attempt_count + 1)
        .returning(SignInCodeRow)
    )
    if row is not None:
        _check_code_is_usable(row)
    code_hash = compute_keyed_hash(email, _normalize_code(code))
    if row is None or not hmac.compare_digest(row.code_hash, code_hash):
        db.session.commit()
        raise RequestError(ErrorCode.CODE_INCORRECT, "The code is incorrect.")

    db.session.delete(row)
    tokens = start_session(find_or_create_user(email))
    db.session.commit()
    return tokens


def _check_code_is_usable(row: SignInCodeRow) -> None:
    if row.expires_at <= get_current_time():
        raise RequestError(
            ErrorCode.CODE_EXPIRED, f"The code is over {CODE_LIFETIME_MINUTES} minutes old."
        )
    if row.attempt_count > MAX_ATTEMPT_COUNT:
        raise RequestError(
            ErrorCode.TOO_MANY_ATTEMPTS, f"The code has had its {MAX_ATTEMPT_COUNT} attempts."
        )


def _normalize_code(code: str) -> str:
    """Return the digits of `code` in ASCII, whatever their script or separators."""
    return "".join(str(unicodedata.decimal(symbol)) for symbol in code if symbol.isdecimal())
