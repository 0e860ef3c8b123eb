"""Bodies of the calls that find a path to or along a given line."""

from typing import Annotated, Self

import numpy as np
from pydantic import AfterValidator, Field, model_validator

from wend.core.schemas import Coordinate, Geometry, NonNegativeNumber, Schema
from wend.engine.network.geodesy import compute_offsets_m
from wend.routes.description_schemas import DescribedLine
from wend.routes.schemas import WalkOptions

# The work of each call grows with the length of its line.
MAX_RETURN_LINE_KM = 1_000
MAX_TRACE_KM = 200
MAX_DIRECT_DISTANCE_KM = 30


def limit_line_length(max_km: int) -> AfterValidator:
    def check_line_length(geometry: Geometry) -> Geometry:
        if compute_offsets_m(np.array(geometry))[-1] > max_km * 1000:
            raise ValueError(f"geometry must be at most {max_km:,} km long")
        return geometry

    return AfterValidator(check_line_length)


class ReturnPathRequest(Schema):
    position: Coordinate
    geometry: Annotated[Geometry, limit_line_length(MAX_RETURN_LINE_KM)]
    options: WalkOptions | None = None


class DirectPathRequest(Schema):
    start: Coordinate
    end: Annotated[Coordinate, Field(description=f"Within {MAX_DIRECT_DISTANCE_KM} km.")]
    options: WalkOptions | None = None

    @model_validator(mode="after")
    def check_distance(self) -> Self:
        line = np.array([(self.start.lat, self.start.lon), (self.end.lat, self.end.lon)])
        if compute_offsets_m(line)[-1] > MAX_DIRECT_DISTANCE_KM * 1000:
            raise ValueError(f"end must be within {MAX_DIRECT_DISTANCE_KM} km of start")
        return self


class MatchRequest(Schema):
    geometry: Annotated[Geometry, limit_line_length(MAX_TRACE_KM)]


class WalkingPath(DescribedLine):
    distance_km: NonNegativeNumber
