from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wend.core.database import Base
from wend.users.schemas import ThemeChoice, Units

UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
"""A column of the owning user. Deleting the user deletes the row."""


class UserRow(Base):
    """An account.

    Attributes:
        verified_email: The address that signs in to this account. It is None when a provider
            gave `email` without being authoritative for it.
        change_counter: The source of sync cursors; see `begin_user_write`.
        sync_epoch: Changes with each restore from backup.
    """

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    verified_email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    change_counter: Mapped[int] = mapped_column(BigInteger, default=0)
    sync_epoch: Mapped[int] = mapped_column(BigInteger, default=0)


class PreferencesRow(Base):
    __tablename__ = "preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    categories: Mapped[list[str]] = mapped_column(JSON)
    units: Mapped[Units]
    theme: Mapped[ThemeChoice]
    auto_record: Mapped[bool]
    auto_start_speed_kmh: Mapped[float]
    widget_wallpaper_id: Mapped[str]
    voice_cues_enabled: Mapped[bool]
    walk_options: Mapped[dict[str, object]] = mapped_column(JSON)
    weekly_goal_km: Mapped[float | None]
    setting_updated_at: Mapped[dict[str, str]] = mapped_column(JSON)
    updated_at: Mapped[datetime]
