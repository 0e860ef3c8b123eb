"""Turns a region's outlines into shapes that the app draws. Coordinates are (lat, lon)."""

from enum import StrEnum
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from wend.engine.network.facts import PoiKind
from wend.regions.models import Bounds
from wend.regions.scenery import Outline, OutlineKind

# How far from a coastline the points lie that tell its sea side from its land side.
SIDE_PROBE_DEGREES = 2e-6


class ShapeKind(StrEnum):
    """PARK, WOOD and WATER are areas; the others are lines."""

    PARK = "park"
    WOOD = "wood"
    WATER = "water"
    WATERWAY = "waterway"
    RAILWAY = "railway"
    STREET = "street"


class Shape(NamedTuple):
    """One polygon, or any number of lines."""

    kind: ShapeKind
    geometry: BaseGeometry


def build_shapes(outlines: list[Outline], bounds: Bounds, tolerance_degrees: float) -> list[Shape]:
    """Return the shapes in drawing order, clipped to `bounds` and simplified."""
    geometries = np.array([outline.geometry for outline in outlines], object)
    parts, owners = shapely.get_parts(shapely.clip_by_rect(geometries, *bounds), return_index=True)
    kinds = np.array([outline.kind for outline in outlines], object)[owners]
    is_wood = np.array([outline.poi_kind == PoiKind.WOOD for outline in outlines], bool)[owners]
    is_area, is_line = (shapely.get_dimensions(parts) == count for count in (2, 1))
    is_green, is_water = kinds == OutlineKind.GREEN, kinds == OutlineKind.WATER
    coastlines = parts[(kinds == OutlineKind.COASTLINE) & is_line]
    layers = [
        (ShapeKind.WATER, _close_coastlines(coastlines, bounds)),
        (ShapeKind.PARK, parts[is_green & is_area & ~is_wood]),
        (ShapeKind.WOOD, parts[is_green & is_area & is_wood]),
        (ShapeKind.WATER, parts[is_water & is_area]),
        (ShapeKind.WATERWAY, parts[is_water & is_line]),
        (ShapeKind.RAILWAY, parts[(kinds == OutlineKind.RAILWAY) & is_line]),
    ]
    return [
        Shape(kind, geometry)
        for kind, layer in layers
        for geometry in shapely.simplify(layer, tolerance_degrees).tolist()
    ]


def _close_coastlines(coastlines: NDArray[np.object_], bounds: Bounds) -> NDArray[np.object_]:
    """Return the sea within `bounds`. In (lat, lon) order it lies to the left of a coastline."""
    if not len(coastlines):
        return coastlines
    edges = shapely.union_all([shapely.box(*bounds).exterior, *coastlines])
    faces = shapely.get_parts(shapely.polygonize(shapely.get_parts(edges).tolist()))
    starts, ends = (shapely.get_coordinates(shapely.get_point(coastlines, i)) for i in (0, 1))
    steps = ends - starts
    normals = steps[:, ::-1] * (-1, 1) / np.maximum(np.hypot(*steps.T), 1e-12)[:, None]
    sea_counts, land_counts = (
        shapely.contains_xy(faces[:, None], *((starts + ends) / 2 + side * normals).T).sum(axis=1)
        for side in (SIDE_PROBE_DEGREES, -SIDE_PROBE_DEGREES)
    )
    # A coastline that ends inside `bounds` separates nothing, and leaves a face on both its sides.
    seas: NDArray[np.object_] = faces[sea_counts > 2 * land_counts]
    return seas
