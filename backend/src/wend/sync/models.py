from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from wend.core.database import Base
from wend.users.models import UserId


class SyncedRow(Base):
    """An item with a client-made id. The key includes the user, so ids never cross accounts."""

    __abstract__ = True

    user_id: Mapped[UserId] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[datetime]
    change_number: Mapped[int] = mapped_column(BigInteger)


class TombstoneRow(SyncedRow):
    """A deleted item. `collection` is the name of the table that held it."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "collection", "change_number"),)

    collection: Mapped[str] = mapped_column(primary_key=True)
