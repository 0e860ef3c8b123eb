"""Imports an OpenStreetMap extract as a region."""

import re
import secrets
import shutil
import sqlite3
from collections.abc import Callable
from contextlib import closing
from pathlib import Path

import numpy as np
import shapely

from wend.engine.arrays import compute_norms
from wend.engine.models import Coordinate
from wend.engine.network.graph import Graph
from wend.regions.errors import RegionError
from wend.regions.extract import Feature
from wend.regions.graph_builder import build_graph
from wend.regions.models import Bounds, RegionSummary
from wend.regions.places.terms import split_terms
from wend.regions.places.writer import PlaceWriter
from wend.regions.reader import FILE_EXTENSIONS, read_extract
from wend.regions.storage import (
    DATABASE_FILE_NAME,
    FORMAT_VERSION,
    Manifest,
    publish_region,
    save_graph,
)

MAX_NAME_LENGTH = 60
CENTRE_CELL_SIZE_M = 1_500.0
# The extensions, and the "-latest" or date that download sites append.
FILE_NAME_SUFFIX = re.compile(rf"(-latest|-\d{{6}})?({FILE_EXTENSIONS.pattern}|$)", re.IGNORECASE)


def import_region(
    extract_path: Path,
    directory: Path,
    name: str | None = None,
    report_progress: Callable[[str], None] = lambda _message: None,
) -> RegionSummary:
    """Add a region to `directory`, replacing one of the same id. A failure changes nothing.

    Raises:
        RegionError: The file is unreadable or has no walkable ways, or `name` is unusable.
    """
    name = " ".join(name.split()) if name is not None else _derive_name(extract_path)
    region_id = "-".join(split_terms(name))
    if not region_id or len(name) > MAX_NAME_LENGTH:
        raise RegionError(
            f"name must have a letter or digit and at most {MAX_NAME_LENGTH} characters: {name!r}"
        )

    data_directory = directory / f"data-{secrets.token_hex(8)}"
    data_directory.mkdir(parents=True)
    try:
        graph = _write_region_data(extract_path, data_directory, report_progress)
        lowest, highest = graph.point_coordinates.min(axis=0), graph.point_coordinates.max(axis=0)
        manifest = Manifest(
            format_version=FORMAT_VERSION,
            data_directory_name=data_directory.name,
            summary=RegionSummary(
                region_id, name, _find_centre(graph), Bounds(*lowest.tolist(), *highest.tolist())
            ),
            projection=graph.projection,
            network_km=round(float(graph.arcs["length_m"].sum(dtype=np.float64)) / 2000, 1),
        )
    except BaseException:
        shutil.rmtree(data_directory)
        raise
    publish_region(directory, manifest)
    return manifest.summary


def _derive_name(extract_path: Path) -> str:
    name = " ".join(re.split(r"[-_\s]+", FILE_NAME_SUFFIX.sub("", extract_path.name))).strip()
    return name.title() if name.islower() else name


def _write_region_data(
    extract_path: Path, data_directory: Path, report_progress: Callable[[str], None]
) -> Graph:
    with closing(sqlite3.connect(data_directory / DATABASE_FILE_NAME)) as connection, connection:
        report_progress(f"Reading {extract_path}")
        places = PlaceWriter(connection)
        extract = read_extract(extract_path, places, report_progress)
        graph = build_graph(extract, report_progress)
        save_graph(graph, data_directory)
        report_progress("Indexing place names")
        places.write_index(graph.projection)
        _write_scenery(connection, extract.features)
    return graph


def _write_scenery(connection: sqlite3.Connection, features: list[Feature]) -> None:
    """Keep the outlines of green space and water, so that a region can be drawn."""
    scenic_features = [feature for feature in features if feature.profile.scenery]
    geometries = np.array([feature.geometry for feature in scenic_features], object)
    connection.execute("CREATE TABLE scenery (kind, wkb, south, west, north, east)")
    connection.executemany(
        "INSERT INTO scenery VALUES (?, ?, ?, ?, ?, ?)",
        (
            ("coastline" if feature.profile.is_coastline else feature.profile.scenery, wkb, *bounds)
            for feature, wkb, bounds in zip(
                scenic_features,
                shapely.to_wkb(geometries),
                shapely.bounds(geometries).tolist(),
                strict=True,
            )
        ),
    )


def _find_centre(graph: Graph) -> Coordinate:
    """Return a junction of the main network, in the area with the most POIs."""
    is_main = graph.component_lengths_m == graph.component_lengths_m.max()
    poi_nodes = graph.access_points["node"][
        np.unique(graph.access_points["poi"], return_index=True)[1]
    ]
    poi_nodes = poi_nodes[is_main[poi_nodes]]
    positions = graph.get_positions(poi_nodes if len(poi_nodes) else np.flatnonzero(is_main))
    _, cell_indices, counts = np.unique(
        np.round(positions / CENTRE_CELL_SIZE_M), axis=0, return_inverse=True, return_counts=True
    )
    centre = positions[cell_indices == counts.argmax()].mean(axis=0)

    is_low_cost = ~graph.arcs["is_bridge"] & (graph.arcs["cost"] <= 1.2 * graph.arcs["length_m"])
    low_cost_counts = np.bincount(graph.arcs["head"][is_low_cost], minlength=len(is_main))
    nodes = np.flatnonzero(is_main & (low_cost_counts >= min(low_cost_counts[is_main].max(), 3)))
    return Coordinate(
        *graph.get_coordinate(
            int(nodes[compute_norms(graph.get_positions(nodes) - centre).argmin()])
        )
    )
