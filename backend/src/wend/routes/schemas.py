from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from wend.core.schemas import (
    Coordinate,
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
from wend.engine.models import InstructionType, WaypointCategory
from wend.users.schemas import Categories

MIN_REQUESTED_KM = 1
MAX_REQUESTED_KM = 30

Ratio = Annotated[Number, Field(ge=0, le=1)]


class Waypoint(Schema):
    name: Label
    category: WaypointCategory
    lat: Latitude
    lon: Longitude


class Instruction(Schema):
    """A manoeuvre at `geometry[pointIndex]`, from `previousStreetName` onto `streetName`."""

    type: InstructionType
    point_index: NonNegativeInteger
    street_name: Label | None
    previous_street_name: Label | None


class Route(Schema):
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
    geometry: Geometry
    waypoints: Annotated[list[Waypoint], Field(max_length=50, fail_fast=True)]
    instructions: Annotated[list[Instruction], Field(max_length=5_000, fail_fast=True)]
    has_preference_match: StrictBool
    green_ratio: Ratio | None
    novelty_ratio: Ratio | None
    seed: Label
    signature: Label
    created_at: Timestamp

    @model_validator(mode="after")
    def check_instruction_indices(self) -> Self:
        point_count = len(self.geometry)
        if any(instruction.point_index >= point_count for instruction in self.instructions):
            raise ValueError(f"every pointIndex must be less than {point_count}")
        return self


class GenerateRouteRequest(Schema):
    start: Coordinate
    requested_km: Annotated[Number, Field(ge=MIN_REQUESTED_KM, le=MAX_REQUESTED_KM)]
    loop: StrictBool
    categories: Annotated[Categories, Field(description="Empty means all.")]


class ReturnPathRequest(Schema):
    position: Coordinate
    geometry: Geometry


class ReturnPath(Schema):
    geometry: list[tuple[Latitude, Longitude]]
    distance_km: NonNegativeNumber
