"""A region's map data for the app: a route's offline map, and a thumbnail's backdrop."""

import math
from datetime import datetime
from typing import NamedTuple

import numpy as np
import shapely

from wend.engine.arrays import compute_norms
from wend.engine.models import GeometryLike, WalkOptions
from wend.engine.network.snapping import Snap
from wend.engine.paths.offline_map import (
    CORRIDOR_RADIUS_M,
    CORRIDOR_SAMPLE_SPACING_M,
    OfflineNetwork,
    build_offline_network,
)
from wend.engine.paths.proximity import LineIndex
from wend.engine.paths.streets import merge_streets
from wend.regions.map_shapes import Shape, ShapeKind, build_shapes
from wend.regions.models import Bounds
from wend.regions.region import Region
from wend.regions.scenery import Outline, OutlineKind

OFFLINE_TOLERANCE_DEGREES = 2e-5
MAX_OFFLINE_OUTLINE_COUNT = 8_000
# A backdrop is simplified as if it were drawn this many pixels high.
BACKDROP_PIXEL_COUNT = 200
MAX_BACKDROP_OUTLINE_COUNT = 120


class OfflineMap(NamedTuple):
    network: OfflineNetwork
    shapes: list[Shape]


def build_offline_map(
    region: Region, snap: Snap, geometry: GeometryLike, options: WalkOptions, now: datetime
) -> OfflineMap:
    """Return the map around the line `geometry`, a point of which is near `snap`."""
    graph, coordinates = region.graph, np.array(geometry, np.float64)
    corridor = LineIndex(graph, coordinates, CORRIDOR_SAMPLE_SPACING_M)
    with region.tree_pool.acquire_trees() as trees:
        network = build_offline_network(graph, trees, snap, coordinates, corridor, options, now)
    extremes = (*coordinates.min(axis=0).tolist(), *coordinates.max(axis=0).tolist())
    bounds = Bounds(*extremes).expand(CORRIDOR_RADIUS_M)
    outlines = region.find_outlines(bounds, MAX_OFFLINE_OUTLINE_COUNT)
    outlines = _select_near_line(region, outlines, corridor)
    shapes = build_shapes(outlines, bounds, region.summary.bounds, OFFLINE_TOLERANCE_DEGREES)
    return OfflineMap(network, shapes)


def build_backdrop(region: Region, bounds: Bounds) -> list[Shape]:
    tolerance_degrees = (bounds.north - bounds.south) / BACKDROP_PIXEL_COUNT
    outlines = region.find_outlines(bounds, MAX_BACKDROP_OUTLINE_COUNT)
    outlines = [outline for outline in outlines if outline.kind != OutlineKind.RAILWAY]
    streets = merge_streets(region.graph, np.reshape(bounds, (2, 2)))
    return [
        *build_shapes(outlines, bounds, region.summary.bounds, tolerance_degrees),
        Shape(ShapeKind.STREET, streets.simplify(tolerance_degrees, preserve_topology=False)),
    ]


def _select_near_line(region: Region, outlines: list[Outline], line: LineIndex) -> list[Outline]:
    """Keep the coastlines, and the outlines whose bounding circles reach into the corridor."""
    boxes = shapely.bounds(np.array([outline.geometry for outline in outlines], object))
    corners = region.graph.projection.project_points(boxes.reshape(-1, 2, 2))
    radii_m = compute_norms(corners[:, 1] - corners[:, 0]) / 2
    is_near = line.estimate_gaps_m(corners.mean(axis=1), math.inf) <= radii_m + CORRIDOR_RADIUS_M
    return [
        outline
        for outline, is_kept in zip(outlines, is_near.tolist(), strict=True)
        if is_kept or outline.kind == OutlineKind.COASTLINE
    ]
