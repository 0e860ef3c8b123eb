"""Changes that a restored database needs before it serves. The caller commits them."""

from collections.abc import Iterable
from itertools import islice

from sqlalchemy import delete, select, update

from wend.auth.account_ids import list_marker_hashes
from wend.auth.models import DeletedAccountRow, SessionRow, SignInCodeRow
from wend.auth.native import schedule_apple_revocations
from wend.core.database import db
from wend.files.models import FileDeletionRow
from wend.files.service import schedule_file_deletion
from wend.recordings.models import RecordingRow
from wend.recordings.walked_tiles import drop_walked_tiles
from wend.users.models import UserRow
from wend.users.service import advance_change_counters

# Below the number of parameters that SQLite and PostgreSQL allow in a statement.
KEY_BATCH_SIZE = 10_000


def start_new_epoch() -> None:
    """Make phones sign in and sync again. The backup may hold sessions that have ended since."""
    advance_change_counters()
    db.session.execute(delete(SessionRow))
    db.session.execute(delete(SignInCodeRow))


def repeat_deletions(user_id_hashes: set[str]) -> int:
    """Delete the accounts that the replaced database marks as deleted. Return their count."""
    known_hashes = set(db.session.scalars(select(DeletedAccountRow.user_id_hash)))
    db.session.add_all(
        DeletedAccountRow(user_id_hash=user_id_hash)
        for user_id_hash in user_id_hashes - known_hashes
    )
    user_ids = [
        user_id
        for user_id in db.session.scalars(select(UserRow.id))
        if user_id_hashes.intersection(list_marker_hashes(user_id))
    ]
    for user_id in user_ids:
        schedule_apple_revocations(user_id)
        db.session.execute(delete(UserRow).filter_by(id=user_id))
    return len(user_ids)


def list_file_keys() -> set[str]:
    return set(db.session.scalars(select(RecordingRow.points_key)))


def delete_recordings(file_keys: Iterable[str]) -> None:
    for keys in _split_into_batches(file_keys):
        query = delete(RecordingRow).where(RecordingRow.points_key.in_(keys))
        for user_id in set(db.session.scalars(query.returning(RecordingRow.user_id))):
            drop_walked_tiles(user_id)


def mark_missing_files(file_keys: Iterable[str]) -> None:
    """Ask the phones that hold these points to upload them again."""
    for keys in _split_into_batches(file_keys):
        query = update(RecordingRow).where(RecordingRow.points_key.in_(keys))
        db.session.execute(query.values(needs_points=True))


def replace_file_deletions(orphan_keys: Iterable[str]) -> None:
    db.session.execute(delete(FileDeletionRow))
    for key in orphan_keys:
        schedule_file_deletion(key)


def _split_into_batches(keys: Iterable[str]) -> Iterable[list[str]]:
    iterator = iter(keys)
    while batch := list(islice(iterator, KEY_BATCH_SIZE)):
        yield batch
