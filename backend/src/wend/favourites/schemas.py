from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, RootModel, model_validator

from wend.core.schemas import Schema, Text, Timestamp
from wend.routes.schemas import Route, RouteInput
from wend.sync.schemas import NotDeleted, Page, Tombstone


class FavouriteFields(Schema):
    name: Annotated[Text, Field(min_length=1, max_length=60)]
    saved_at: Timestamp
    updated_at: Timestamp


class FavouriteInput(FavouriteFields):
    last_walked_at: Timestamp | None = None
    route: RouteInput

    @model_validator(mode="after")
    def complete_route_name(self) -> Self:
        self.route.name = self.route.name or self.name
        return self


class Favourite(FavouriteFields):
    last_walked_at: Timestamp | None
    route: Route
    id: UUID
    user_id: UUID
    route_id: UUID
    deleted: NotDeleted


class FavouriteVersion(RootModel[Favourite | Tombstone]):
    """The stored version of a favourite."""


class FavouritePage(Page):
    items: list[Favourite | Tombstone]
