from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, event
from sqlalchemy.orm import Mapped, mapped_column

from wend.core.database import Base
from wend.services.container import get_current_time
from wend.users.models import UserId


class RouteRow(Base):
    """A route. Only the replacement of a favourite's route modifies it.

    Attributes:
        change_number: Orders the user's generated routes. None for a route that the app uploaded.
        name: A copy from `document`, which generation reads without parsing.
        geometry: Little-endian float64 (lat, lon) pairs, which generation reads without parsing.
        document: The route's other fields, as JSON.
        size_bytes: The size of `geometry` and `document`. It is 0 if only the signature is kept.
    """

    __tablename__ = "routes"
    __table_args__ = (
        Index(None, "user_id", "change_number", "signature", "name"),
        # SQLite would read past a row's geometry to reach these columns.
        Index(None, "user_id", "id", "size_bytes", "stored_at"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    change_number: Mapped[int | None] = mapped_column(BigInteger)
    signature: Mapped[str]
    name: Mapped[str | None]
    geometry: Mapped[bytes]
    document: Mapped[str]
    size_bytes: Mapped[int]
    stored_at: Mapped[datetime] = mapped_column(default=get_current_time)


@event.listens_for(RouteRow, "before_insert")
@event.listens_for(RouteRow, "before_update")
def _update_size(_mapper: object, _connection: object, row: RouteRow) -> None:
    row.size_bytes = len(row.geometry) + len(row.document.encode())
