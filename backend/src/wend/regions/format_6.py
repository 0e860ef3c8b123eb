"""Converts the files of a format 6 region, which kept neither tags nor source data."""

import shutil
import sqlite3
from collections.abc import Iterator
from contextlib import closing
from itertools import pairwise
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import shapely

from wend.engine.arrays import Integers, Records
from wend.engine.network.facts import FIRST_BUSY_KIND, Pavement, PoiKind, StepBarrier, WayKind
from wend.engine.network.graph import ARC_DTYPE, POI_DTYPE, SHAPE_DTYPE
from wend.regions.edges import FULL_FRACTION, copy_shared_fields
from wend.regions.graph_file import GraphWriter
from wend.regions.models import RegionSummary
from wend.regions.places.upgrade import upgrade_place_index
from wend.regions.pois import assign_brands, build_access_points
from wend.regions.scenery import Outline, OutlineKind, write_outlines
from wend.regions.schedule_builder import ScheduleBuilder
from wend.regions.storage import (
    DATABASE_FILE_NAME,
    FORMAT_VERSION,
    GRAPH_FILE_NAME,
    CommonManifest,
    Manifest,
)

UNCHANGED_ARRAYS = (
    "nodes", "node_keys", "component_lengths_m", "dead_end_depths_m", "point_coordinates",
    "point_positions", "access_keys", "name_bytes", "name_offsets",
)  # fmt: skip
CHUNK_SIZE = 1_000_000

# Format 6 kept one cost factor per way. These rows give the most likely way for each factor, as
# (factor, kind, pavement, is_tunnel). Roads that share a factor take the quieter kind.
PATH_FACTORS = (
    (1.0, WayKind.FOOTWAY, Pavement.UNKNOWN, False),
    (1.05, WayKind.PATH, Pavement.UNKNOWN, False),
    (1.1, WayKind.BRIDLEWAY, Pavement.UNKNOWN, False),
    (1.15, WayKind.PAVEMENT, Pavement.UNKNOWN, False),
    (1.2, WayKind.CYCLEWAY, Pavement.UNKNOWN, False),
    (1.3, WayKind.SQUARE, Pavement.UNKNOWN, False),
    (1.5, WayKind.STEPS, Pavement.UNKNOWN, False),
    (2.0, WayKind.FOOTWAY, Pavement.UNKNOWN, True),
    (2.2, WayKind.CROSSING, Pavement.UNKNOWN, False),
    (3.0, WayKind.FOOTWAY, Pavement.UNKNOWN, True),
    (8.0, WayKind.CORRIDOR, Pavement.UNKNOWN, True),
)
ROAD_FACTORS = (
    (1.05, WayKind.LIVING_STREET, Pavement.UNKNOWN, False),
    (1.09, WayKind.RESIDENTIAL, Pavement.PRESENT, False),
    (1.15, WayKind.RESIDENTIAL, Pavement.UNKNOWN, False),
    (1.18, WayKind.UNCLASSIFIED, Pavement.PRESENT, False),
    (1.3, WayKind.UNCLASSIFIED, Pavement.UNKNOWN, False),
    (1.5, WayKind.TERTIARY, Pavement.UNKNOWN, False),
    (1.54, WayKind.SECONDARY, Pavement.PRESENT, False),
    (1.6, WayKind.SERVICE, Pavement.UNKNOWN, False),
    (1.78, WayKind.PRIMARY, Pavement.PRESENT, False),
    (1.9, WayKind.SECONDARY, Pavement.UNKNOWN, False),
    (2.2, WayKind.TRUNK, Pavement.PRESENT, False),
    (2.3, WayKind.PRIMARY, Pavement.UNKNOWN, False),
    (2.4, WayKind.TERTIARY, Pavement.ABSENT, False),
    (3.0, WayKind.DRIVEWAY, Pavement.UNKNOWN, False),
    (3.04, WayKind.SECONDARY, Pavement.ABSENT, False),
    (3.68, WayKind.PRIMARY, Pavement.ABSENT, False),
    (6.0, WayKind.PARKING_AISLE, Pavement.UNKNOWN, False),
)
FACTOR_DTYPE = np.dtype([("factor", "f4"), ("kind", "u1"), ("pavement", "u1"), ("is_tunnel", "?")])


def convert_region(manifest: CommonManifest, old_directory: Path, new_directory: Path) -> Manifest:
    """Write the current files into `new_directory`, and leave `old_directory` as it is."""
    with TemporaryDirectory(prefix="scratch-", dir=new_directory) as scratch_name:
        writer = GraphWriter(Path(scratch_name))
        _convert_graph(old_directory, writer)
        writer.write_file(new_directory / GRAPH_FILE_NAME)

    shutil.copyfile(old_directory / DATABASE_FILE_NAME, new_directory / DATABASE_FILE_NAME)
    with closing(sqlite3.connect(new_directory / DATABASE_FILE_NAME)) as connection, connection:
        upgrade_place_index(connection, manifest.projection)
        connection.execute("ALTER TABLE scenery RENAME TO old_scenery")
        write_outlines(connection, _iterate_outlines(connection))
        connection.execute("DROP TABLE old_scenery")
    return Manifest(
        format_version=FORMAT_VERSION,
        data_directory_name=new_directory.name,
        summary=RegionSummary(
            **dict(manifest.summary), has_elevation=False, has_way_attributes=False
        ),
        projection=manifest.projection,
        network_km=manifest.network_km,
    )


def _convert_graph(old_directory: Path, writer: GraphWriter) -> None:
    old = {path.stem: np.load(path, mmap_mode="r") for path in old_directory.glob("*.npy")}
    for name in UNCHANGED_ARRAYS:
        writer.write_array(name, old[name])
    writer.write_array("step_free_component_lengths_m", old["component_lengths_m"])
    writer.write_array("step_free_dead_end_depths_m", old["dead_end_depths_m"])
    writer.write_array("point_heights_m", np.empty(0, np.float32))
    writer.write_array("schedule_keys", np.empty(0, np.int64))
    writer.write_array("schedule_ids", np.empty(0, np.int32))
    writer.write_texts("schedule", ScheduleBuilder([]).json_texts)

    writer.allocate_array("arcs", old["arcs"].shape, ARC_DTYPE)
    writer.allocate_array("shapes", old["arcs"].shape, SHAPE_DTYPE)
    for start in range(0, len(old["arcs"]), CHUNK_SIZE):
        chunk = slice(start, start + CHUNK_SIZE)
        shapes = old["shapes"][chunk]
        writer.update_array("arcs", chunk, _convert_arcs(old["arcs"][chunk], shapes))
        writer.update_array("shapes", chunk, copy_shared_fields(shapes, SHAPE_DTYPE))

    # Each access point becomes a POI at its node, since the true coordinates were not kept.
    access_points, pois = old["access_points"], _build_pois(old)
    poi_indices, nodes = np.arange(len(pois)), access_points["node"]
    converted = build_access_points(pois, poi_indices, nodes, access_points["weight"])
    converted["group"] = access_points["poi"]
    writer.write_array("access_points", converted)
    writer.write_array("pois", pois)
    writer.write_array("poi_keys", old["access_keys"])


def _convert_arcs(old_arcs: Records, old_shapes: Records) -> Records:
    arcs = copy_shared_fields(old_arcs, ARC_DTYPE)
    factors = old_arcs["cost"] / np.maximum(old_arcs["length_m"], 1e-6)
    for rows, is_road in ((PATH_FACTORS, False), (ROAD_FACTORS, True)):
        table = np.array(list(rows), FACTOR_DTYPE)
        is_selected = old_shapes["is_road"] == is_road
        boundaries = (table["factor"][:-1] + table["factor"][1:]) / 2
        nearest = table[boundaries.searchsorted(factors[is_selected])]
        for field in ("kind", "pavement", "is_tunnel"):
            arcs[field][is_selected] = nearest[field]
    arcs["traffic"][arcs["kind"] >= FIRST_BUSY_KIND] = FULL_FRACTION
    arcs["step_barrier"][arcs["kind"] == WayKind.STEPS] = StepBarrier.STEPS
    arcs["is_step_free_bridge"] = arcs["is_bridge"]
    arcs["enters_step_free_dead_end"] = arcs["enters_dead_end"]
    return arcs


def _build_pois(old: dict[str, Records]) -> Records:
    access_points = old["access_points"]
    nodes = old["nodes"][access_points["node"]]
    pois = copy_shared_fields(access_points, POI_DTYPE)
    pois["x"], pois["y"] = nodes["x"], nodes["y"]
    points: Integers = old["shapes"]["first_point"][nodes["first_arc"]]
    pois["lat"], pois["lon"] = old["point_coordinates"][points].T
    name_bytes, offsets = old["name_bytes"].tobytes(), old["name_offsets"].tolist()
    assign_brands(pois, [name_bytes[start:stop].decode() for start, stop in pairwise(offsets)])
    return pois


def _iterate_outlines(connection: sqlite3.Connection) -> Iterator[Outline]:
    for kind, wkb in connection.execute("SELECT kind, wkb FROM old_scenery"):
        yield Outline(OutlineKind(kind), PoiKind.UNKNOWN, None, shapely.from_wkb(wkb))
