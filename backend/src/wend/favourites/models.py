from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wend.routes.models import RouteRow
from wend.sync.models import SyncedRow


class FavouriteRow(SyncedRow):
    """A saved route.

    Attributes:
        updated_at: The time of the user's last edit: saving or renaming.
        former_names: The latest values that renames have replaced, oldest first.
        route_updated_at: The time of the route's last upload that gave one, or None.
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
    former_names: Mapped[list[str]] = mapped_column(JSON, server_default="[]")
    saved_at: Mapped[datetime]
    last_walked_at: Mapped[datetime | None]
    route_updated_at: Mapped[datetime | None]

    route: Mapped[RouteRow] = relationship(lazy="joined", innerjoin=True)
