from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from wend.core.database import Base
from wend.services.identity import NativeProvider
from wend.users.models import UserId


class SignInCodeRow(Base):
    """The latest code that one client requested for an address.

    Attributes:
        client_hash: The keyed hash of the requester's network address.
        attempt_count: The attempts of all clients.
        requester_attempt_count: The requester's share of `attempt_count`.
    """

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    client_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    requester_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SessionRow(Base):
    """One signed-in device. `generation` counts its refreshes."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    generation: Mapped[int]
    expires_at: Mapped[datetime]


class DeletedAccountRow(Base):
    """Lets a device learn that its account was deleted, however long it has been offline.

    The app erases its walks on that answer. A user row that is merely missing, as after a restore
    from backup, must therefore not produce it.
    """

    __tablename__ = "deleted_accounts"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)


class NativeIdentityRow(Base):
    __tablename__ = "native_identities"

    provider: Mapped[NativeProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    apple_refresh_token: Mapped[str | None]


class AppleRevocationRow(Base):
    """The token of a deleted account, kept until Apple has revoked it."""

    __tablename__ = "apple_revocations"

    id: Mapped[int] = mapped_column(primary_key=True)
    refresh_token: Mapped[str]
