"""Bodies of the calls that return map data."""

from typing import Annotated, Self

from pydantic import Field, model_validator

from wend.core.schemas import Geometry, Latitude, Longitude, Schema
from wend.engine.description.models import WayKind
from wend.engine.models import Category
from wend.engine.network.geodesy import compute_distance_m
from wend.regions.map_shapes import ShapeKind
from wend.routes.path_schemas import limit_line_length
from wend.routes.schemas import WalkOptions

UNITS_PER_DEGREE = 100_000
MAX_OFFLINE_LINE_KM = 100
MAX_BACKDROP_DIAGONAL_KM = 60

PackedPoints = Annotated[
    list[int],
    Field(
        description="lat, lon, lat, lon... in 0.00001 degrees. "
        "Each pair after the first is the difference from the one before."
    ),
]
NextWays = Annotated[
    list[int], Field(description="Per node, the way to take; -1 at the target, -2 without a path.")
]


class MapShape(Schema):
    """An area's parts are its outer ring and then its holes. A line's parts are separate lines."""

    kind: ShapeKind
    parts: list[PackedPoints]


class MapLabel(Schema):
    name: str
    category: Category
    lat: float
    lon: float


class OfflineWays(Schema):
    """Each list other than `points` and `names` has one element per way. A way joins two nodes."""

    points: Annotated[PackedPoints, Field(description="Of all ways, from start node to end node.")]
    point_counts: list[int]
    start_nodes: list[int]
    end_nodes: list[int]
    kinds: list[WayKind]
    name_indices: Annotated[list[int], Field(description="In `names`.")]
    names: list[str | None]
    is_busy: list[bool]
    is_usable: Annotated[list[bool], Field(description="False if the options exclude the way.")]


class OfflineMapRequest(Schema):
    geometry: Annotated[Geometry, limit_line_length(MAX_OFFLINE_LINE_KM)]
    options: WalkOptions | None = None


class OfflineMap(Schema):
    """`shapes` are in drawing order. The target nodes of `nextWaysToEnd` are those of `endWay`."""

    ways: OfflineWays
    next_ways_to_line: NextWays
    next_ways_to_end: NextWays
    end_way: Annotated[int | None, Field(description="The way nearest to the line's last point.")]
    shapes: list[MapShape]
    labels: list[MapLabel]


class BackdropRequest(Schema):
    south: Latitude
    west: Longitude
    north: Latitude
    east: Longitude

    @model_validator(mode="after")
    def check_size(self) -> Self:
        if self.south >= self.north or self.west >= self.east:
            raise ValueError("south must be less than north, and west less than east")
        diagonal_m = compute_distance_m(self.south, self.west, self.north, self.east)
        if diagonal_m > MAX_BACKDROP_DIAGONAL_KM * 1000:
            raise ValueError(f"the diagonal must be at most {MAX_BACKDROP_DIAGONAL_KM} km")
        return self


class Backdrop(Schema):
    """`shapes` are in drawing order, and empty outside every region."""

    shapes: list[MapShape]
