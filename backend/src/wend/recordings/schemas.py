from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, RootModel, model_validator

from wend.core.schemas import (
    MAX_POINT_COUNT,
    Latitude,
    Longitude,
    NonNegativeInteger,
    NonNegativeNumber,
    Number,
    Schema,
    Text,
    Timestamp,
)
from wend.sync.schemas import ItemName, NotDeleted, Page, Tombstone

MAX_NOTE_COUNT = 1_000


class RecordingMode(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"


class RecordingPoint(Schema):
    lat: Latitude
    lon: Longitude
    t: Timestamp
    speed: Annotated[Number, Field(description="Metres per second.")]
    accuracy_m: Number | None
    segment_index: NonNegativeInteger


class RecordingPointInput(RecordingPoint):
    accuracy_m: Number | None = None
    segment_index: NonNegativeInteger = 0


class NoteFields(Schema):
    id: UUID
    text: Annotated[Text, Field(max_length=500)]
    created_at: Timestamp


class Note(NoteFields):
    """A deleted note has empty text and no position."""

    recording_id: UUID
    lat: Latitude | None
    lon: Longitude | None
    updated_at: Timestamp
    deleted_at: Timestamp | None


class NoteInput(NoteFields):
    lat: Latitude | None = None
    lon: Longitude | None = None
    updated_at: Timestamp | None = Field(default=None, description="Defaults to the recording's.")
    deleted_at: Timestamp | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if self.deleted_at is not None:
            self.text, self.lat, self.lon = "", None, None
        elif not self.text:
            raise ValueError("text must not be empty unless deletedAt is set")
        return self


class RecordingFields(Schema):
    mode: RecordingMode
    started_at: Timestamp
    distance_km: NonNegativeNumber
    moving_seconds: NonNegativeInteger
    updated_at: Timestamp


class RecordingInput(RecordingFields):
    name: ItemName | None = None
    name_updated_at: Timestamp | None = Field(
        default=None,
        description="Defaults to `updatedAt` if `name` is set. With neither, the name is kept.",
    )
    route_id: UUID | None = None
    ended_at: Timestamp | None = None
    notes: list[NoteInput] = Field(default_factory=list, max_length=MAX_NOTE_COUNT, fail_fast=True)
    points: (
        Annotated[list[RecordingPointInput], Field(max_length=MAX_POINT_COUNT, fail_fast=True)]
        | None
    ) = Field(default=None, description="Required on the first upload, and for `needsPoints`.")


class Recording(RecordingFields):
    name: ItemName | None
    name_updated_at: Timestamp | None
    needs_points: bool = Field(description="The points are lost; upload them again.")
    route_id: UUID | None
    ended_at: Timestamp | None
    notes: list[Note]
    id: UUID
    user_id: UUID
    deleted: NotDeleted


class RecordingDetail(Recording):
    points: list[RecordingPoint]


class RecordingVersion(RootModel[Recording | Tombstone]):
    """The stored version of a recording."""


class RecordingPage(Page):
    items: list[Recording | Tombstone]
