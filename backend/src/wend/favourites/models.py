from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, relationship

from wend.routes.models import RouteRow
from wend.sync.models import SyncedRow


class FavouriteRow(SyncedRow):
    """A saved route.

    Attributes:
        updated_at: The time of the user's last edit: saving or renaming.
        route_updated_at: The time of the route's last replacement, or None for the original.
    """

    __tablename__ = "favourites"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "route_id"],
            ["routes.user_id", "routes.id"],
            # Account deletion cascades to both tables, in no particular order.
            deferrable=True,
            initially="DEFERRED",
        ),
        Index(None, "user_id", "change_number"),
        Index(None, "user_id", "route_id"),
    )

    route_id: Mapped[UUID]
    name: Mapped[str]
    saved_at: Mapped[datetime]
    last_walked_at: Mapped[datetime | None]
    route_updated_at: Mapped[datetime | None]

    route: Mapped[RouteRow] = relationship(lazy="joined", innerjoin=True)
