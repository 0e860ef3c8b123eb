from typing import Annotated, Self

from pydantic import Field, model_validator

from wend.core.schemas import Coordinate, Schema, Text
from wend.engine.models import Category
from wend.regions.places.models import PlaceKind, PlaceType


class PlaceQuery(Schema):
    q: Annotated[Text, Field(max_length=500)]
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
    place_type: PlaceType | None
    lat: float
    lon: float
    distance_m: Annotated[float | None, Field(description="From the query's `lat` and `lon`.")]


class PlaceList(Schema):
    items: list[Place]
    uncovered_city: Annotated[
        str | None, Field(description="The city that `q` names, if no region contains it.")
    ]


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
    has_elevation: Annotated[bool, Field(description="`hills` has an effect here.")]
    has_way_attributes: Annotated[
        bool, Field(description="`stepFree`, `firmGround` and `lighting` have an effect here.")
    ]


class RegionList(Schema):
    items: list[Region]
