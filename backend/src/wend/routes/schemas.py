from typing import Annotated, Self
from uuid import UUID

import numpy as np
from pydantic import Field, StrictBool, field_validator, model_validator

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
from wend.engine.description.models import InstructionType, WaypointCategory
from wend.engine.network.geodesy import compute_offsets_m
from wend.users.schemas import Categories

MIN_REQUESTED_KM = 1
MAX_REQUESTED_KM = 30
# The search for a return path slows with the length of the line.
MAX_LINE_LENGTH_KM = 1_000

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


Instructions = Annotated[list[Instruction], Field(max_length=5_000, fail_fast=True)]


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
    instructions: Instructions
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


class ReturnPathRequest(Schema):
    position: Coordinate
    geometry: Geometry

    @field_validator("geometry")
    @classmethod
    def check_line_length(cls, geometry: Geometry) -> Geometry:
        if compute_offsets_m(np.array(geometry))[-1] > MAX_LINE_LENGTH_KM * 1000:
            raise ValueError(f"geometry must be at most {MAX_LINE_LENGTH_KM:,} km long")
        return geometry


class ReturnPath(Schema):
    geometry: list[tuple[Latitude, Longitude]]
    distance_km: NonNegativeNumber
