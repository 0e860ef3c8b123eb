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
from wend.sync.schemas import NotDeleted, Page, Tombstone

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


class Note(Schema):
    """A deleted note has empty text and no position."""

    id: UUID
    recording_id: UUID
    text: Annotated[Text, Field(max_length=500)]
    lat: Latitude | None
    lon: Longitude | None
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp | None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if self.deleted_at is not None:
            self.text, self.lat, self.lon = "", None, None
        elif not self.text:
            raise ValueError("text must not be empty unless deletedAt is set")
        return self


class RecordingFields(Schema):
    route_id: UUID | None
    mode: RecordingMode
    started_at: Timestamp
    ended_at: Timestamp | None
    distance_km: NonNegativeNumber
    moving_seconds: NonNegativeInteger
    updated_at: Timestamp
    notes: Annotated[list[Note], Field(max_length=MAX_NOTE_COUNT, fail_fast=True)]


class RecordingInput(RecordingFields):
    points: (
        Annotated[list[RecordingPoint], Field(max_length=MAX_POINT_COUNT, fail_fast=True)] | None
    ) = Field(default=None, description="Required on the first upload, and ignored afterwards.")


class Recording(RecordingFields):
    id: UUID
    user_id: UUID
    deleted: NotDeleted


class RecordingDetail(Recording):
    points: list[RecordingPoint]


class RecordingVersion(RootModel[Recording | Tombstone]):
    """The stored version of a recording."""


class RecordingPage(Page):
    items: list[Recording | Tombstone]
