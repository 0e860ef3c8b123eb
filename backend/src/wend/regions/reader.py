"""Streams an OpenStreetMap file into an Extract and a place index."""

import math
import re
from collections.abc import Callable, Iterable
from itertools import groupby, islice
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.osm import Area, Node, NodeRef, TagList, Way

from wend.engine.arrays import Floats
from wend.engine.network.geodesy import METERS_PER_DEGREE
from wend.regions.errors import RegionError
from wend.regions.extract import UNITS_PER_DEGREE, Extract, Feature
from wend.regions.feature_rules import FEATURE_KEYS, FeatureProfile, classify_feature
from wend.regions.places.writer import PLACE_KEYS, PlaceWriter
from wend.regions.way_rules import Tags, classify_way, is_blocking_node

RELEVANT_KEYS = (*FEATURE_KEYS, *PLACE_KEYS, "highway", "barrier", "entrance")
LINEAR_FEATURES = {"river", "canal", "stream", "coastline"}
FILE_EXTENSIONS = re.compile(r"(\.(osm|pbf|gz|bz2|xml))+$")
PROGRESS_INTERVAL = 100_000
MIN_RING_SIZE = 4
# What libosmium reports for a node that the file does not contain.
MISSING_UNITS = 2**31 - 1

WayNode = tuple[int, int, int]
"""(id, lat units, lon units)"""


def read_extract(
    path: Path, places: PlaceWriter, report_progress: Callable[[str], None]
) -> Extract:
    """Read the walkable ways and features of `path`, passing its named places to `places`."""
    extract = Extract()
    key_filter = osmium.filter.KeyFilter(*RELEVANT_KEYS)
    extensions = FILE_EXTENSIONS.search(path.name.lower())
    file = osmium.io.File(path, extensions[0][1:] if extensions else "")
    entities = osmium.FileProcessor(file).with_areas(key_filter).with_filter(key_filter)
    try:
        for count, entity in enumerate(entities, start=1):
            if isinstance(entity, Node):
                _read_node(entity, extract, places)
            elif isinstance(entity, Way):
                _read_way(entity, extract, places)
            elif isinstance(entity, Area) and not entity.from_way():
                _read_multipolygon(entity, extract, places)
            if count % PROGRESS_INTERVAL == 0:
                report_progress(f"Read {count:,} objects")
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise RegionError(f"{path} is not a readable OpenStreetMap extract: {error}") from error
    if extract.unlocated_way_count and not extract.way_sizes:
        raise RegionError(
            f"The ways in {path} refer to nodes that do not precede them in the file. "
            "It must include the nodes, with positive ids, and be sorted (`osmium sort`)."
        )
    return extract


def _read_node(node: Node, extract: Extract, places: PlaceWriter) -> None:
    location = node.location
    if not location.valid():
        return
    tags = _read_tags(node.tags)
    if is_blocking_node(tags):
        extract.blocking_node_ids.append(node.id)
    profile = classify_feature(tags)
    if profile is not None and profile.category is not None:
        _add_feature(extract, profile, tags, shapely.Point(location.lat, location.lon))
    places.add_feature(tags, profile, location.lat, location.lon)


def _read_way(way: Way, extract: Extract, places: PlaceWriter) -> None:
    tags = _read_tags(way.tags)
    way_profile, profile = classify_way(tags), classify_feature(tags)
    if way_profile is None and profile is None:
        if "highway" not in tags and places.is_searchable(tags):
            _add_outline_place(way, tags, places)
        return

    nodes = _read_nodes(way.nodes)
    if way_profile is not None:
        extract.unlocated_way_count += all(node[1] == MISSING_UNITS for node in nodes)
        for run in _split_at_missing_nodes(nodes):
            extract.add_way(run, way_profile, tags.get("name", ""))
            _, lat_units, lon_units = run[len(run) // 2]
            places.add_street(tags, lat_units / UNITS_PER_DEGREE, lon_units / UNITS_PER_DEGREE)
    if profile is not None:
        geometry = _build_way_geometry(nodes, tags)
        if not shapely.is_empty(geometry):
            _add_feature(extract, profile, tags, geometry)
            _add_geometry_place(geometry, tags, profile, places)


def _read_multipolygon(area: Area, extract: Extract, places: PlaceWriter) -> None:
    tags = _read_tags(area.tags)
    way_profile, profile = classify_way(tags | {"area": "yes"}), classify_feature(tags)
    polygons = [
        [_read_nodes(ring) for ring in (outer_ring, *area.inner_rings(outer_ring))]
        for outer_ring in area.outer_rings()
    ]
    if not polygons:
        return
    if way_profile is not None:
        for rings in polygons:
            for ring in rings:
                extract.add_way(ring, way_profile, tags.get("name", ""))
    geometry = shapely.MultiPolygon(
        [
            shapely.Polygon(_to_coordinates(shell), [_to_coordinates(hole) for hole in holes])
            for shell, *holes in polygons
        ]
    )
    if profile is not None:
        _add_feature(extract, profile, tags, geometry)
    _add_geometry_place(geometry, tags, profile, places)


def _read_tags(tags: TagList) -> dict[str, str]:
    # Iterating past the last tag raises a C++ exception, which costs more than all the tags.
    return dict(islice(tags, len(tags)))


def _read_nodes(references: Iterable[NodeRef]) -> list[WayNode]:
    return [(node.ref, node.y, node.x) for node in references]


def _split_at_missing_nodes(nodes: list[WayNode]) -> list[list[WayNode]]:
    runs = (
        list(run)
        for is_known, run in groupby(nodes, lambda node: node[1] != MISSING_UNITS)
        if is_known
    )
    return [run for run in runs if len(run) > 1]


def _to_coordinates(nodes: list[WayNode]) -> Floats:
    return np.array(nodes, np.float64)[:, 1:] / UNITS_PER_DEGREE


def _build_way_geometry(nodes: list[WayNode], tags: Tags) -> shapely.Geometry:
    known_nodes = [node for node in nodes if node[1] != MISSING_UNITS]
    is_linear = not LINEAR_FEATURES.isdisjoint((tags.get("waterway"), tags.get("natural")))
    if not is_linear and len(known_nodes) >= MIN_RING_SIZE and nodes[0][0] == nodes[-1][0]:
        polygon = shapely.Polygon(_to_coordinates(known_nodes))
        if polygon.is_valid:
            return polygon
        return shapely.make_valid(polygon, method="structure", keep_collapsed=False)
    return shapely.MultiLineString([_to_coordinates(run) for run in _split_at_missing_nodes(nodes)])


def _add_feature(
    extract: Extract, profile: FeatureProfile, tags: Tags, geometry: shapely.Geometry
) -> None:
    # A coastline carries the name of its island or country, not of the shore.
    name = "" if profile.is_coastline else tags.get("name", "")
    extract.features.append(Feature(profile, extract.intern_name(name), geometry))


def _add_geometry_place(
    geometry: shapely.Geometry, tags: Tags, profile: FeatureProfile | None, places: PlaceWriter
) -> None:
    if places.is_searchable(tags):
        lat, lon = shapely.get_coordinates(shapely.point_on_surface(geometry))[0].tolist()
        area_m2 = shapely.area(geometry) * METERS_PER_DEGREE**2 * math.cos(math.radians(lat))
        places.add_feature(tags, profile, lat, lon, area_m2)


def _add_outline_place(way: Way, tags: Tags, places: PlaceWriter) -> None:
    """Locate a building between two opposite corners, which spares reading all its nodes."""
    nodes = way.nodes
    if len(nodes):
        first, opposite = nodes[0].location, nodes[len(nodes) // 2].location
        if first.valid() and opposite.valid():
            places.add_feature(
                tags, None, (first.lat + opposite.lat) / 2, (first.lon + opposite.lon) / 2
            )
