"""The parts of a response that describe a line. Each index is a position in its `geometry`."""

from typing import Annotated, Self

from pydantic import ConfigDict, Field, StrictBool, model_validator

from wend.core.schemas import (
    Geometry,
    Label,
    Latitude,
    Longitude,
    NonNegativeInteger,
    NonNegativeNumber,
    Number,
    Schema,
    Timestamp,
)
from wend.engine.description.models import (
    HighlightType,
    InstructionType,
    Surface,
    Traffic,
    WarningType,
    WayKind,
)
from wend.engine.description.seasons import MAX_INTERVAL_COUNT, MINUTES_PER_WEEK
from wend.engine.network.facts import PoiKind

MinuteOfWeek = Annotated[NonNegativeInteger, Field(le=MINUTES_PER_WEEK)]


class LineItem(Schema):
    """A route has hundreds of these, and pydantic serialises a string faster than an enum."""

    model_config = ConfigDict(use_enum_values=True)


class Season(Schema):
    """Applies every year from `firstDay` until the next season. The first begins on 01-01."""

    first_day: Annotated[str, Field(pattern=r"^[0-9]{2}-[0-9]{2}$", description="MM-DD.")]
    open_minutes: Annotated[
        list[tuple[MinuteOfWeek, MinuteOfWeek]],
        Field(
            max_length=MAX_INTERVAL_COUNT,
            description="Sorted [from, until) minutes since Monday 00:00.",
        ),
    ]


class Schedule(Schema):
    """Opening hours without public holidays. `seasons` is null if `text` is unparsable."""

    text: Label
    time_zone: Annotated[Label, Field(description="The IANA name.")]
    seasons: Annotated[list[Season], Field(max_length=60, fail_fast=True)] | None


class Landmark(LineItem):
    name: Label | None
    kind: PoiKind


class Instruction(LineItem):
    """A manoeuvre at `geometry[pointIndex]`, from `previousStreetName` onto `streetName`."""

    type: InstructionType
    point_index: NonNegativeInteger
    street_name: Label | None
    previous_street_name: Label | None
    way_kind: WayKind | None = Field(default=None, description="The way that begins here.")
    landmark: Landmark | None = Field(default=None, description="Only without `streetName`.")
    crossed_street_name: Label | None = Field(default=None, description="Of a `crossing`.")
    exit_number: NonNegativeInteger | None = Field(default=None, description="Of a `roundabout`.")


Instructions = Annotated[list[Instruction], Field(max_length=5_000, fail_fast=True)]


class GeometryRange(LineItem):
    """The points `startIndex` to `endIndex`, both included."""

    start_index: NonNegativeInteger
    end_index: NonNegativeInteger


class Section(GeometryRange):
    """A range with constant attributes; null is unknown. Sections cover the line in order."""

    distance_m: NonNegativeNumber
    way_kind: WayKind | None
    surface: Surface | None
    traffic: Traffic | None
    is_lit: StrictBool | None


class ScheduledRange(GeometryRange):
    """A way, gate or park on the line that is open only at certain times."""

    name: Label | None
    schedule: Schedule


class RouteWarning(GeometryRange):
    """`unlit` and `closing` hold for the departure time only; the other types always."""

    type: WarningType
    distance_m: NonNegativeNumber
    name: Label | None = Field(default=None, description="The way or place.")
    closes_at: Timestamp | None = Field(default=None, description="Null if already closed.")


class Highlight(LineItem):
    """Something beside the line that is not a waypoint, `offsetM` from the start."""

    type: HighlightType
    name: Label | None
    kind: PoiKind
    lat: Latitude
    lon: Longitude
    point_index: NonNegativeInteger
    offset_m: NonNegativeNumber


ElevationProfile = Annotated[
    list[tuple[NonNegativeNumber, Number]],
    Field(max_length=500, fail_fast=True, description="[offsetM, elevationM] pairs."),
]


class DescribedLine(Schema):
    """A line and what it is like to walk. The elevation fields are null without elevation data."""

    geometry: Geometry
    instructions: Instructions
    reverse_instructions: Instructions | None = Field(
        default=None, description="For the reversed `geometry`, which their indices refer to."
    )
    is_reversible: StrictBool = Field(default=True, description="False if a way is one-way.")
    sections: list[Section] = Field(default_factory=list, max_length=10_000, fail_fast=True)
    scheduled_ranges: list[ScheduledRange] = Field(
        default_factory=list, max_length=2_000, fail_fast=True
    )
    warnings: list[RouteWarning] = Field(default_factory=list, max_length=2_000, fail_fast=True)
    highlights: list[Highlight] = Field(default_factory=list, max_length=100, fail_fast=True)
    ascent_m: NonNegativeNumber | None = None
    descent_m: NonNegativeNumber | None = None
    max_grade_percent: NonNegativeNumber | None = None
    elevation_profile: ElevationProfile | None = None

    @model_validator(mode="after")
    def check_point_indices(self) -> Self:
        located = (*self.instructions, *(self.reverse_instructions or ()), *self.highlights)
        ranges = (*self.sections, *self.scheduled_ranges, *self.warnings)
        point_count = len(self.geometry)
        if any(item.point_index >= point_count for item in located):
            raise ValueError(f"every pointIndex must be less than {point_count}")
        if not all(item.start_index <= item.end_index < point_count for item in ranges):
            raise ValueError(f"every range must have startIndex <= endIndex < {point_count}")
        return self
