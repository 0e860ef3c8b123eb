"""A region's own streets, parks and water as GeoJSON, for the browser preview's map."""

from collections.abc import Iterator
from typing import Any

import numpy as np
import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from wend.engine.network.facts import WayKind
from wend.engine.network.graph import NO_NAME
from wend.regions.catalog import RegionCatalog
from wend.regions.models import Bounds
from wend.regions.region import Region
from wend.regions.scenery import OutlineKind

# A wide view drops the minor ranks to stay under this many edges.
MAX_EDGE_COUNT = 40_000
SIMPLIFY_DEGREES = 2e-6

GeoJson = dict[str, Any]


def build_basemap(catalog: RegionCatalog, bounds: Bounds) -> GeoJson:
    """Return a FeatureCollection; a road's `rank` is 1 (service), 2 (street) or 3 (main)."""
    features = [
        feature
        for region in catalog.load_regions()
        for feature in (
            *_list_seas(region, bounds),
            *_list_scenery(region, bounds),
            *_list_ways(region, bounds),
        )
    ]
    return {"type": "FeatureCollection", "features": features}


def _list_seas(region: Region, bounds: Bounds) -> Iterator[GeoJson]:
    """Close the coastline along the region's bounds; the sea lies to its right."""
    outlines = region.find_outlines(region.summary.bounds)
    lines = [outline.geometry for outline in outlines if outline.kind == OutlineKind.COASTLINE]
    parts = shapely.get_parts(lines).tolist()
    coasts = shapely.get_parts(shapely.line_merge(shapely.MultiLineString(parts), directed=True))
    frame = shapely.box(*region.summary.bounds).exterior
    links = [shapely.shortest_line(end, frame) for coast in coasts for end in coast.boundary.geoms]
    # Coordinates are (lat, lon), a mirror image, so the sea is on the left.
    probes = [
        coast.offset_curve(SIMPLIFY_DEGREES).interpolate(0.5, normalized=True) for coast in coasts
    ]
    edges = shapely.get_parts(shapely.union_all([frame, *coasts, *links], grid_size=1e-7))
    for face in shapely.get_parts(shapely.polygonize(edges.tolist())):
        if any(map(face.contains, probes)) and face.intersects(shapely.box(*bounds)):
            yield _build_feature(face, layer="water")


def _list_scenery(region: Region, bounds: Bounds) -> Iterator[GeoJson]:
    for kind, _, _, geometry in region.find_outlines(bounds):
        if geometry.area > 0:
            yield _build_feature(geometry, layer=kind)
        elif kind == "water" and geometry.length > 0:
            yield _build_feature(geometry, layer="waterway")


def _list_ways(region: Region, bounds: Bounds) -> Iterator[GeoJson]:
    graph = region.graph
    first_points, last_points = graph.shapes["first_point"], graph.shapes["last_point"]
    lat, lon = graph.point_coordinates[first_points].T
    arcs = np.flatnonzero(
        (first_points < last_points)
        & (lat >= bounds.south)
        & (lat <= bounds.north)
        & (lon >= bounds.west)
        & (lon <= bounds.east)
    )
    is_named = graph.shapes["name"][arcs] != NO_NAME
    is_main = graph.arcs["kind"][arcs] >= WayKind.TERTIARY
    ranks = graph.shapes["is_road"][arcs] * (1 + is_named + (is_named & is_main))

    edge_count = 0
    for rank in (3, 2, 1, 0):
        selected = arcs[ranks == rank]
        edge_count += len(selected)
        if edge_count > MAX_EDGE_COUNT and rank < 3:
            return
        if len(selected):
            starts, stops = first_points[selected], last_points[selected] + 1
            lines = [
                graph.point_coordinates[start:stop]
                for start, stop in zip(starts, stops, strict=True)
            ]
            merged = shapely.line_merge(shapely.MultiLineString(lines)).simplify(SIMPLIFY_DEGREES)
            yield (
                _build_feature(merged, layer="road", rank=rank)
                if rank
                else _build_feature(merged, layer="path")
            )


def _build_feature(geometry: BaseGeometry, **properties: str | int) -> GeoJson:
    lon_lat_geometry = shapely.transform(
        geometry, lambda coordinates: coordinates[:, ::-1].round(6)
    )
    return {"type": "Feature", "properties": properties, "geometry": mapping(lon_lat_geometry)}
