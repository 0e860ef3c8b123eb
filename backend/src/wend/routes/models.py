from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from wend.core.database import Base
from wend.users.models import UserId


class RouteRow(Base):
    """An immutable route.

    Attributes:
        change_number: Orders the user's generated routes. None for a route that the app uploaded.
        geometry: Little-endian float64 (lat, lon) pairs, which generation reads without parsing.
        document: The route's other fields, as JSON.
    """

    __tablename__ = "routes"
    __table_args__ = (Index(None, "user_id", "change_number", "signature"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    change_number: Mapped[int | None] = mapped_column(BigInteger)
    signature: Mapped[str]
    geometry: Mapped[bytes]
    document: Mapped[str]
