"""User ids, which survive a restore from backup and are never reused after a deletion."""

from hashlib import sha256
from itertools import count
from uuid import UUID

from sqlalchemy import exists, select

from wend.auth.hashing import compute_keyed_hash
from wend.auth.models import DeletedAccountRow
from wend.core.database import db


def derive_user_id(*login: str) -> UUID:
    """Return the id for a new account of `login`: an address, or a provider and its subject.

    A phone keeps one database per user id. If a restore has lost the account, its next sign-in
    therefore opens the same database, which uploads again.
    """
    user_ids = (
        UUID(compute_keyed_hash("user id", str(index), *login)[:32], version=4) for index in count()
    )
    return next(user_id for user_id in user_ids if not is_account_deleted(user_id))


def _compute_user_id_hash(user_id: UUID) -> str:
    """Use no key, so that a marker outlasts a change of the secret key. Ids cannot be guessed."""
    return sha256(user_id.bytes).hexdigest()


def list_marker_hashes(user_id: UUID) -> list[str]:
    """Return the hashes that can mark `user_id` as deleted. Version 1.0 stored keyed ones."""
    return [_compute_user_id_hash(user_id), compute_keyed_hash(str(user_id))]


def is_account_deleted(user_id: UUID) -> bool:
    is_marker = DeletedAccountRow.user_id_hash.in_(list_marker_hashes(user_id))
    return bool(db.session.scalar(select(exists().where(is_marker))))


def mark_account_deleted(user_id: UUID) -> None:
    """Record the deletion for the user's devices, in this transaction."""
    db.session.merge(DeletedAccountRow(user_id_hash=_compute_user_id_hash(user_id)))
