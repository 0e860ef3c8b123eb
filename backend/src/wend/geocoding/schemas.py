from typing import Annotated, Self

from pydantic import Field, model_validator

from wend.core.schemas import Coordinate, Schema, Text
from wend.engine.models import Category
from wend.regions.models import PlaceKind


class PlaceQuery(Schema):
    q: Annotated[Text, Field(max_length=200)]
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lon: Annotated[float, Field(ge=-180, le=180)] | None = None

    @model_validator(mode="after")
    def check_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self


class Place(Schema):
    name: str
    detail: str | None
    kind: PlaceKind
    category: Category | None
    lat: float
    lon: float


class PlaceList(Schema):
    items: list[Place]


class Bounds(Schema):
    south: float
    west: float
    north: float
    east: float


class Region(Schema):
    """A covered area. `centre` is a good walkable start."""

    id: str
    name: str
    centre: Coordinate
    bounds: Bounds


class RegionList(Schema):
    items: list[Region]
