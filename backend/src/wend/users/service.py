import time
from uuid import UUID

from sqlalchemy import bindparam, select, update

from wend.core.database import create_insert, db
from wend.core.errors import ErrorCode, RequestError
from wend.services.container import get_current_time
from wend.users.models import UserRow

_SELECT_USER = select(UserRow).filter_by(id=bindparam("user_id"))
_INCREMENT_COUNTER = (
    update(UserRow)
    .filter_by(id=bindparam("user_id"))
    .values(change_counter=UserRow.change_counter + 1)
    .returning(UserRow.change_counter)
)


def find_or_create_user(verified_email: str, new_user_id: UUID) -> UUID:
    """Return the id of the address's account, whose row stays locked until the transaction ends."""
    db.session.execute(
        create_insert(UserRow)
        .values(
            id=new_user_id,
            email=verified_email,
            verified_email=verified_email,
            created_at=get_current_time(),
            **_create_epoch_values(),
        )
        .on_conflict_do_nothing()
    )
    query = select(UserRow.id).filter_by(verified_email=verified_email).with_for_update()
    user_id = db.session.scalar(query)
    if user_id is None:
        raise _create_deleted_error()
    return user_id


def create_unverified_user(email: str, user_id: UUID) -> UUID:
    """Create an account that shows `email`, but that no sign-in can reach through it."""
    db.session.execute(
        create_insert(UserRow)
        .values(id=user_id, email=email, created_at=get_current_time(), **_create_epoch_values())
        .on_conflict_do_nothing()
    )
    return user_id


def get_user_row(user_id: UUID) -> UserRow:
    user = db.session.scalar(_SELECT_USER, {"user_id": user_id})
    if user is None:
        raise _create_deleted_error()
    return user


def begin_user_write(user_id: UUID) -> int:
    """Lock the user's row until the transaction ends, and return the write's change number.

    Every write to a user's data starts here. One user's writes therefore run one at a time, and
    commit in the order of their change numbers.
    """
    change_number = db.session.connection().scalar(_INCREMENT_COUNTER, {"user_id": user_id})
    if change_number is None:
        raise _create_deleted_error()
    return change_number


def advance_change_counters() -> None:
    """Start a new sync epoch for every account, in this transaction."""
    db.session.execute(update(UserRow).values(_create_epoch_values()))


def _create_epoch_values() -> dict[str, int]:
    """Return an unused epoch, and a counter past any value that an earlier epoch has reached."""
    # No account makes a thousand writes a second.
    now_ms = time.time_ns() // 1_000_000
    return {"change_counter": now_ms, "sync_epoch": now_ms}


def _create_deleted_error() -> RequestError:
    return RequestError(ErrorCode.UNAUTHORIZED, "The account has been deleted.")
