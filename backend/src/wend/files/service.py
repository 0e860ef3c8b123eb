from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete

from wend.core.database import db
from wend.files.models import FileDeletionRow
from wend.services.container import get_current_time, get_services

USER_KEY_PREFIX = "users/"
PROVISIONAL_FILE_LIFETIME = timedelta(hours=1)


def get_user_key_prefix(user_id: UUID) -> str:
    return f"{USER_KEY_PREFIX}{user_id}/"


def write_provisional_file(user_id: UUID, suffix: str, content: bytes) -> str:
    """Store `content` under a new key, and return the key. Commits the current transaction.

    The file is deleted again unless `retain_file` is called, so a request that fails or is killed
    after the upload leaves nothing behind.
    """
    key = f"{get_user_key_prefix(user_id)}{uuid4()}{suffix}"
    schedule_file_deletion(key, delay=PROVISIONAL_FILE_LIFETIME)
    db.session.commit()
    get_services().file_storage.write_file(key, content)
    return key


def retain_file(key: str) -> None:
    """Make a provisional file permanent, in the transaction that stores the reference to it."""
    db.session.execute(delete(FileDeletionRow).filter_by(key_prefix=key))


def schedule_file_deletion(key_prefix: str, delay: timedelta = timedelta()) -> None:
    """Add the files under `key_prefix` to the work of `purge_files`, in this transaction."""
    db.session.add(FileDeletionRow(key_prefix=key_prefix, due_at=get_current_time() + delay))
