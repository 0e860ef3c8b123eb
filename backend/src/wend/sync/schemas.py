from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, WithJsonSchema

from wend.core.schemas import Schema, Text, Timestamp

# The app's type generator widens `const: false` to boolean, but keeps a one-value enum.
NotDeleted = Annotated[Literal[False], WithJsonSchema({"type": "boolean", "enum": [False]})]

ItemName = Annotated[Text, Field(min_length=1, max_length=60)]


class Tombstone(Schema):
    id: UUID
    updated_at: Timestamp
    deleted: Literal[True]


class PageQuery(Schema):
    cursor: Annotated[
        str, Field(pattern=r"^[0-9]{0,18}$", description="The last `nextCursor`, if any.")
    ] = ""


class DeletionQuery(Schema):
    updated_at: Timestamp | None = Field(
        default=None, description="May come in a JSON body instead. Defaults to now."
    )


class Page(Schema):
    next_cursor: str = Field(description="The cursor to store, also when `hasMore` is false.")
    has_more: bool
    epoch: int = Field(description="Changes when a restore from backup may have lost writes.")
