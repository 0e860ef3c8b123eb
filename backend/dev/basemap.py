"""A region's own streets, buildings, parks and water as GeoJSON, for the browser preview's map."""

from collections import defaultdict
from collections.abc import Iterator
from functools import lru_cache
from pathlib import Path
from typing import Any

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from dev.basemap_features import BasemapFeature, read_features
from wend.regions.catalog import RegionCatalog
from wend.regions.models import Bounds

# A view with more features than this leaves out MINOR_KINDS, in order, until it has fewer.
MAX_FEATURE_COUNT = 40_000
MINOR_KINDS = ("pavement", "building", "service", "steps", "path", "street")
SEA_PROBE_OFFSET_DEGREES = 2e-6

GeoJson = dict[str, Any]


def build_basemap(
    catalog: RegionCatalog, bounds: Bounds, kinds: list[str] | None = None
) -> GeoJson:
    """Return the features of `kinds`, or of every kind, as the app's `BasemapFeatures`."""
    view = _build_box(bounds)
    features: list[BasemapFeature] = []
    for region in catalog.find_regions(bounds):
        if region.summary.has_way_attributes and view.intersects(_build_box(region.summary.bounds)):
            region_features, tree = _index_features(region.source_path, region.summary.bounds)
            features += [region_features[index] for index in tree.query(view)]
    if kinds is not None:
        features = [feature for feature in features if feature.kind in kinds]
    for kind in MINOR_KINDS:
        if len(features) > MAX_FEATURE_COUNT:
            features = [feature for feature in features if feature.kind != kind]
    return {"type": "FeatureCollection", "features": list(_merge_features(features))}


@lru_cache(maxsize=4)
def _index_features(
    source_path: Path, bounds: Bounds
) -> tuple[list[BasemapFeature], shapely.STRtree]:
    features = list(read_features(source_path))
    coastlines = [feature.geometry for feature in features if feature.kind == "coastline"]
    features = [feature for feature in features if feature.kind != "coastline"]
    features += [BasemapFeature("water", None, sea) for sea in _build_seas(coastlines, bounds)]
    return features, shapely.STRtree([feature.geometry for feature in features])


def _build_seas(coastlines: list[BaseGeometry], bounds: Bounds) -> Iterator[BaseGeometry]:
    """Close the coastline along the region's bounds; the sea lies to its right."""
    coasts = shapely.get_parts(
        shapely.line_merge(shapely.GeometryCollection(coastlines), directed=True)
    )
    frame = _build_box(bounds).exterior
    links = [shapely.shortest_line(end, frame) for coast in coasts for end in coast.boundary.geoms]
    probes = [
        coast.offset_curve(-SEA_PROBE_OFFSET_DEGREES).interpolate(0.5, normalized=True)
        for coast in coasts
    ]
    edges = shapely.get_parts(shapely.union_all([frame, *coasts, *links], grid_size=1e-7))
    for face in shapely.get_parts(shapely.polygonize(edges.tolist())):
        if any(map(face.contains, probes)):
            yield face


def _merge_features(features: list[BasemapFeature]) -> Iterator[GeoJson]:
    """Join the lines of one street, so that its label has room, and the areas of one kind."""
    groups: dict[tuple[str, str | None], list[BaseGeometry]] = defaultdict(list)
    for kind, name, geometry in features:
        groups[kind, name].append(geometry)
    for (kind, name), geometries in groups.items():
        yield {
            "type": "Feature",
            "properties": {"kind": kind, "name": name},
            "geometry": mapping(_merge_geometries(geometries)),
        }


def _merge_geometries(geometries: list[BaseGeometry]) -> BaseGeometry:
    parts = shapely.transform(
        shapely.get_parts(geometries), lambda points: points.round(6)
    ).tolist()
    if isinstance(parts[0], shapely.LineString):
        return shapely.line_merge(shapely.MultiLineString(parts))
    is_area = isinstance(parts[0], shapely.Polygon)
    return shapely.MultiPolygon(parts) if is_area else shapely.MultiPoint(parts)


def _build_box(bounds: Bounds) -> shapely.Polygon:
    return shapely.box(bounds.west, bounds.south, bounds.east, bounds.north)
