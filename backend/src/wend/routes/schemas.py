from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, ValidationInfo, field_validator

from wend.core.schemas import (
    Coordinate,
    Label,
    Latitude,
    Longitude,
    NonNegativeNumber,
    Number,
    Schema,
    Timestamp,
)
from wend.engine.description.models import WaypointCategory
from wend.engine.models import HillPreference, LightingPreference
from wend.engine.network.facts import PoiKind
from wend.routes.description_schemas import DescribedLine, Instructions, Schedule
from wend.users.schemas import Categories

MIN_REQUESTED_KM = 1
MAX_REQUESTED_KM = 30
MAX_STOP_COUNT = 3

Ratio = Annotated[Number, Field(ge=0, le=1)]


class WalkOptions(Schema):
    step_free: StrictBool = False
    firm_ground: StrictBool = False
    lighting: LightingPreference = LightingPreference.AFTER_DARK
    hills: HillPreference = HillPreference.ANY


class RequiredStop(Coordinate):
    name: Label | None = None


RequiredStops = Annotated[list[RequiredStop], Field(max_length=MAX_STOP_COUNT)]


class Waypoint(Schema):
    name: Label
    category: WaypointCategory
    lat: Latitude
    lon: Longitude
    kind: PoiKind | None = None
    offset_m: NonNegativeNumber | None = Field(default=None, description="From the start.")
    schedule: Schedule | None = None
    is_required: StrictBool = Field(default=False, description="One of `stops`, or `end`.")


class Route(DescribedLine):
    """`greenRatio` and `noveltyRatio` are null for a route made from a recording."""

    id: UUID
    user_id: Label
    name: Label
    start: Coordinate
    loop: StrictBool
    requested_km: NonNegativeNumber
    actual_km: NonNegativeNumber
    est_minutes: NonNegativeNumber
    categories: Categories
    waypoints: Annotated[list[Waypoint], Field(max_length=50, fail_fast=True)]
    has_preference_match: StrictBool
    missing_categories: Categories = Field(
        default_factory=list, description="The chosen categories that no waypoint has."
    )
    green_ratio: Ratio | None
    novelty_ratio: Ratio | None
    options: WalkOptions | None = None
    departure_time: Timestamp | None = None
    stops: RequiredStops = Field(default_factory=list)
    end: RequiredStop | None = None
    seed: Label
    signature: Label
    created_at: Timestamp


class RouteInput(Route):
    """An uploaded route may omit what only generation provides."""

    user_id: Label = Field(default="", description="Ignored: the route is the caller's.")
    name: Label = Field(default="", description="Defaults to the favourite's name.")
    categories: Categories = Field(default_factory=list)
    instructions: Instructions = Field(default_factory=list)
    has_preference_match: StrictBool = True
    green_ratio: Ratio | None = None
    novelty_ratio: Ratio | None = None


class GenerateRouteRequest(Schema):
    start: Coordinate
    requested_km: Annotated[Number, Field(ge=MIN_REQUESTED_KM, le=MAX_REQUESTED_KM)]
    loop: StrictBool
    categories: Annotated[Categories, Field(description="Empty means all.")]
    options: WalkOptions | None = None
    departure_time: Timestamp | None = Field(
        default=None, description="Within a year of now, which is the default."
    )
    stops: RequiredStops = Field(default_factory=list)
    end: RequiredStop | None = Field(default=None, description="Only with `loop: false`.")
    seed: Annotated[Label, Field(min_length=1)] | None = Field(
        default=None, description="Random by default."
    )

    @field_validator("end")
    @classmethod
    def check_loop_has_no_end(
        cls, end: RequiredStop | None, info: ValidationInfo
    ) -> RequiredStop | None:
        if end is not None and info.data.get("loop"):
            raise ValueError("end requires loop to be false")
        return end
