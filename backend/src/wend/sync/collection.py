"""Versions, deletions and cursor pages of one synced table."""

from bisect import bisect_right
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from itertools import accumulate
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, select

from wend.auth.sockets import publish_event
from wend.core.clock_skew import check_clock_skew, compute_next_updated_at
from wend.core.database import db
from wend.core.events import Event
from wend.quotas.storage import Quota, check_quota, count_user_rows, is_over_quota
from wend.services.container import get_current_time
from wend.sync.models import SyncedRow, TombstoneRow
from wend.sync.schemas import Tombstone
from wend.users.service import begin_user_write, get_user_row

# By stored size. A geometry takes up to 2.5 times as much in JSON.
MAX_PAGE_BYTES = 1_000_000

RowT = TypeVar("RowT", bound=SyncedRow)
ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class ChangePage(Generic[ItemT]):
    items: list[ItemT | Tombstone]
    next_cursor: str
    has_more: bool
    epoch: int


@dataclass(frozen=True)
class SyncedCollection(Generic[RowT, ItemT]):
    """An item's stored version is its row in `model`, or else its tombstone.

    Attributes:
        convert_row: Builds the API's item from a row.
        size_bytes: The size of the variable part of a row's item.
        count_quota: Limits the number of a user's rows.
        before_delete: Runs in the transaction that deletes a row.
    """

    model: type[RowT]
    page_size: int
    convert_row: Callable[[RowT], ItemT]
    size_bytes: SQLColumnExpression[int]
    count_quota: Quota
    before_delete: Callable[[RowT], None] | None = None

    def find_version(self, user_id: UUID, item_id: UUID) -> RowT | TombstoneRow | None:
        return db.session.get(self.model, (user_id, item_id)) or db.session.get(
            TombstoneRow, (user_id, item_id, self.model.__tablename__)
        )

    def convert_version(self, version: RowT | TombstoneRow) -> ItemT | Tombstone:
        if isinstance(version, TombstoneRow):
            return Tombstone(id=version.id, updated_at=version.updated_at, deleted=True)
        return self.convert_row(version)

    def check_new_item(self, user_id: UUID) -> None:
        """Reject a new item over the quotas. Deletions are never rejected, so they count here."""
        check_quota(self.count_quota, count_user_rows(self.model, user_id) + 1)
        check_quota(Quota.TOMBSTONES, count_user_rows(TombstoneRow, user_id))

    def commit_version(self, version: RowT | TombstoneRow) -> ItemT | Tombstone:
        """Commit `version`, notify the user's devices, and return it as the API's item."""
        db.session.add(version)
        db.session.commit()
        publish_event(version.user_id, Event.SYNC)
        return self.convert_version(version)

    def delete_item(
        self, user_id: UUID, item_id: UUID, updated_at: datetime | None
    ) -> ItemT | Tombstone:
        """Store a tombstone unless a newer version exists. Without `updated_at`, it always wins.

        An unknown id gets a tombstone too, which supersedes an older PUT that is in flight.
        Over the quota of tombstones, that one is returned but not stored.
        """
        now = get_current_time()
        check_clock_skew(updated_at or now, now)
        change_number = begin_user_write(user_id)
        stored = self.find_version(user_id, item_id)
        if updated_at is None:
            updated_at = compute_next_updated_at(stored.updated_at, now) if stored else now
        if stored is not None and updated_at <= stored.updated_at:
            return self.convert_version(stored)
        if stored is None and is_over_quota(
            Quota.TOMBSTONES, count_user_rows(TombstoneRow, user_id)
        ):
            return Tombstone(id=item_id, updated_at=updated_at, deleted=True)

        if isinstance(stored, self.model):
            if self.before_delete:
                self.before_delete(stored)
            db.session.delete(stored)
        tombstone = TombstoneRow(
            user_id=user_id,
            id=item_id,
            collection=self.model.__tablename__,
            updated_at=updated_at,
            change_number=change_number,
        )
        return self.commit_version(db.session.merge(tombstone))

    def list_changes(self, user_id: UUID, cursor: str) -> ChangePage[ItemT]:
        previous_number = int(cursor or 0)
        user = get_user_row(user_id)
        parameters = {
            "user_id": user_id,
            "previous_number": previous_number,
            # The queries share this bound, so a write that commits between them is not skipped.
            "last_number": user.change_counter,
        }
        sizes = db.session.execute(self._size_query, parameters).all()
        row_count = _count_page_rows([size_bytes for _, size_bytes in sizes])
        is_truncated = row_count < len(sizes)
        if is_truncated:
            parameters["last_number"] = sizes[row_count - 1][0]
        versions: list[RowT | TombstoneRow] = [
            *(db.session.scalars(self._row_query, parameters) if sizes else []),
            *db.session.scalars(self._tombstone_query, parameters),
        ]
        page = sorted(versions, key=lambda version: version.change_number)[: self.page_size]
        return ChangePage(
            items=[self.convert_version(version) for version in page],
            next_cursor=str(page[-1].change_number if page else previous_number),
            has_more=is_truncated or len(versions) > self.page_size,
            epoch=user.sync_epoch,
        )

    # Building a query takes longer than running it, and most pulls find nothing.
    @cached_property
    def _size_query(self) -> Select[int, int]:
        return self._row_query.with_only_columns(self.model.change_number, self.size_bytes)

    @cached_property
    def _row_query(self) -> Select[RowT]:
        return _select_changes(self.model).limit(self.page_size + 1)

    @cached_property
    def _tombstone_query(self) -> Select[TombstoneRow]:
        query = _select_changes(TombstoneRow).filter_by(collection=self.model.__tablename__)
        return query.limit(self.page_size + 1)


def _count_page_rows(sizes_bytes: list[int]) -> int:
    """Return how many of the first rows fit in `MAX_PAGE_BYTES`. The first one always does."""
    return max(1, bisect_right(list(accumulate(sizes_bytes)), MAX_PAGE_BYTES))


def _select_changes(model: type[RowT]) -> Select[RowT]:
    return (
        select(model)
        .where(
            model.user_id == bindparam("user_id"),
            model.change_number > bindparam("previous_number"),
            model.change_number <= bindparam("last_number"),
        )
        .order_by(model.change_number)
    )
