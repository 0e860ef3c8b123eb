from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wend.core.database import Base
from wend.recordings.schemas import RecordingMode
from wend.sync.models import SyncedRow
from wend.users.models import UserId


class NoteRow(Base):
    __tablename__ = "notes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "recording_id"], ["recordings.user_id", "recordings.id"], ondelete="CASCADE"
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    recording_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    text: Mapped[str]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class RecordingRow(SyncedRow):
    """A finished walk.

    Attributes:
        route_id: Not a foreign key: the route may have been cleaned up before the upload.
        name_updated_at: The time of the last rename, or None before the first.
        needs_points: True while the points' file is missing, until a phone uploads them again.
        points_key: The key of the points' file in the file storage.
        points_bytes: The size of that file and of `walked_cells`.
        notes_bytes: The approximate size of the notes in a response.
        walked_cells: The grid cells that the points cover, from `encode_cells`.
    """

    __tablename__ = "recordings"
    __table_args__ = (
        Index(None, "user_id", "change_number"),
        Index(None, "user_id", "started_at"),
        Index(None, "user_id", "points_bytes", "notes_bytes"),
    )

    route_id: Mapped[UUID | None]
    name: Mapped[str | None]
    name_updated_at: Mapped[datetime | None]
    mode: Mapped[RecordingMode]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    distance_km: Mapped[float]
    moving_seconds: Mapped[int]
    points_key: Mapped[str]
    needs_points: Mapped[bool] = mapped_column(server_default=false())
    points_bytes: Mapped[int] = mapped_column(server_default="0")
    notes_bytes: Mapped[int] = mapped_column(server_default="0")
    walked_cells: Mapped[bytes] = mapped_column(deferred=True)

    notes: Mapped[list[NoteRow]] = relationship(lazy="selectin", cascade="all, delete-orphan")


class WalkedTileRow(Base):
    """A square of grid cells, derived from the user's recent recordings.

    Attributes:
        last_day: The greatest of `days`.
        days: Per cell, the day since 1970 on which it was last walked, or 0. A zlib-compressed
            matrix of little-endian uint16.
    """

    __tablename__ = "walked_tiles"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    tile_row: Mapped[int] = mapped_column(primary_key=True)
    tile_column: Mapped[int] = mapped_column(primary_key=True)
    last_day: Mapped[int]
    days: Mapped[bytes]
