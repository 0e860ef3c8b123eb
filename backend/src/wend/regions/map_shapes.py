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
# A cut coastline that ends within this distance of the region's edge is extended to that edge.
MAX_EXTENSION_DEGREES = 2e-3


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


def build_shapes(
    outlines: list[Outline], bounds: Bounds, region_bounds: Bounds, tolerance_degrees: float
) -> list[Shape]:
    """Return the shapes in drawing order, clipped to `bounds` and simplified."""
    geometries = np.array([outline.geometry for outline in outlines], object)
    parts, owners = shapely.get_parts(shapely.clip_by_rect(geometries, *bounds), return_index=True)
    kinds = np.array([outline.kind for outline in outlines], object)[owners]
    is_wood = np.array([outline.poi_kind == PoiKind.WOOD for outline in outlines], bool)[owners]
    is_area, is_line = (shapely.get_dimensions(parts) == count for count in (2, 1))
    is_green, is_water = kinds == OutlineKind.GREEN, kinds == OutlineKind.WATER
    coastlines = parts[(kinds == OutlineKind.COASTLINE) & is_line]
    layers = [
        (ShapeKind.WATER, _build_sea(coastlines, bounds, region_bounds)),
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


def _build_sea(
    coastlines: NDArray[np.object_], bounds: Bounds, region_bounds: Bounds
) -> NDArray[np.object_]:
    """Return the sea within `bounds`; where the extract cuts a coastline, within the region."""
    if not len(coastlines):
        return coastlines
    frame: BaseGeometry = shapely.box(*bounds)
    if len(_find_open_ends(coastlines, frame)):
        frame = shapely.intersection(frame, shapely.box(*region_bounds))
        if not frame.area:
            return coastlines[:0]
        coastlines = shapely.get_parts(shapely.clip_by_rect(coastlines, *frame.bounds))
    extensions = shapely.shortest_line(_find_open_ends(coastlines, frame), frame.boundary)
    extensions = extensions[shapely.length(extensions) <= MAX_EXTENSION_DEGREES]
    edges = shapely.union_all([frame.boundary, *coastlines, *extensions])
    faces = shapely.get_parts(shapely.polygonize(shapely.get_parts(edges).tolist()))
    return _select_sea_faces(faces, coastlines)


def _find_open_ends(coastlines: NDArray[np.object_], frame: BaseGeometry) -> NDArray[np.object_]:
    """Return the end points inside `frame` that no other coastline continues."""
    ends = shapely.get_parts(shapely.MultiLineString(coastlines.tolist()).boundary)
    open_ends: NDArray[np.object_] = ends[shapely.contains(frame, ends)]
    return open_ends


def _select_sea_faces(
    faces: NDArray[np.object_], coastlines: NDArray[np.object_]
) -> NDArray[np.object_]:
    """In (lat, lon) order, the sea lies to the left of a coastline."""
    starts, ends = (shapely.get_coordinates(shapely.get_point(coastlines, i)) for i in (0, 1))
    steps = ends - starts
    normals = steps[:, ::-1] * (-1, 1) / np.maximum(np.hypot(*steps.T), 1e-12)[:, None]
    probe_trees = (
        shapely.STRtree(shapely.points((starts + ends) / 2 + side * normals))
        for side in (SIDE_PROBE_DEGREES, -SIDE_PROBE_DEGREES)
    )
    sea_counts, land_counts = (
        np.bincount(tree.query(faces, "contains")[0], minlength=len(faces)) for tree in probe_trees
    )
    # A coastline with an open end separates nothing, and leaves one face on both its sides.
    seas: NDArray[np.object_] = faces[sea_counts > 2 * land_counts]
    return seas
