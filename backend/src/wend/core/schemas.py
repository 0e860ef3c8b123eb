"""The base class and field types of every request and response schema."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    Strict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)
# A 24-hour walk with one fix a second has 86,400 points.
MAX_POINT_COUNT = 150_000


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def format_timestamp(value: datetime) -> str:
    """Format a UTC `value` as JavaScript's `toISOString` does, keeping any finer precision."""
    precision = "microseconds" if value.microsecond % 1000 else "milliseconds"
    return value.isoformat("T", precision).replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=EPOCH, lt=MAX_TIMESTAMP),
    AfterValidator(_convert_to_utc),
    PlainSerializer(format_timestamp, when_used="json"),
]

Number = Annotated[float, Strict()]
NonNegativeNumber = Annotated[Number, Field(ge=0)]
NonNegativeInteger = Annotated[int, Strict(), Field(ge=0, lt=2**31)]
Latitude = Annotated[Number, Field(ge=-90, le=90)]
Longitude = Annotated[Number, Field(ge=-180, le=180)]

# PostgreSQL cannot store U+0000.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Label = Annotated[Text, Field(max_length=500)]
Token = Annotated[Text, Field(min_length=1, max_length=8192)]

Geometry = Annotated[
    list[tuple[Latitude, Longitude]],
    Field(
        min_length=2, max_length=MAX_POINT_COUNT, description="[lat, lon] pairs.", fail_fast=True
    ),
]


class Coordinate(Schema):
    lat: Latitude
    lon: Longitude
