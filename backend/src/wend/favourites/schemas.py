from typing import Self
from uuid import UUID

from pydantic import Field, RootModel, model_validator

from wend.core.schemas import Schema, Timestamp
from wend.routes.schemas import Route, RouteInput
from wend.sync.schemas import ItemName, NotDeleted, Page, Tombstone


class FavouriteFields(Schema):
    name: ItemName
    saved_at: Timestamp
    updated_at: Timestamp = Field(description="The time of the save or of the last rename.")


class FavouriteInput(FavouriteFields):
    last_walked_at: Timestamp | None = Field(
        default=None, description="The later value is kept, whatever `updatedAt` says."
    )
    route: RouteInput
    route_updated_at: Timestamp | None = Field(
        default=None,
        description="If later than the stored value, `route` replaces the stored route, even "
        "under the same id and whatever `updatedAt` says.",
    )

    @property
    def is_dated_by_walk(self) -> bool:
        """App version 1.0 omits `routeUpdatedAt`, and sets `updatedAt` to the time of a walk."""
        is_whole_version = "route_updated_at" not in self.model_fields_set
        return is_whole_version and self.last_walked_at == self.updated_at

    @model_validator(mode="after")
    def complete_route_name(self) -> Self:
        self.route.name = self.route.name or self.name
        return self


class Favourite(FavouriteFields):
    last_walked_at: Timestamp | None
    route: Route
    route_updated_at: Timestamp | None
    id: UUID
    user_id: UUID
    route_id: UUID
    deleted: NotDeleted


class FavouriteVersion(RootModel[Favourite | Tombstone]):
    """The stored version of a favourite."""


class FavouritePage(Page):
    items: list[Favourite | Tombstone]
