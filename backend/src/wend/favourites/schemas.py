from typing import Annotated
from uuid import UUID

from pydantic import Field, RootModel

from wend.core.schemas import Schema, Text, Timestamp
from wend.routes.schemas import Route
from wend.sync.schemas import NotDeleted, Page, Tombstone


class FavouriteInput(Schema):
    name: Annotated[Text, Field(min_length=1, max_length=60)]
    saved_at: Timestamp
    last_walked_at: Timestamp | None
    updated_at: Timestamp
    route: Route


class Favourite(FavouriteInput):
    id: UUID
    user_id: UUID
    route_id: UUID
    deleted: NotDeleted


class FavouriteVersion(RootModel[Favourite | Tombstone]):
    """The stored version of a favourite."""


class FavouritePage(Page):
    items: list[Favourite | Tombstone]
