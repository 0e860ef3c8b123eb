"""Builds the files of a region from the source data in its data directory."""

import sqlite3
from collections.abc import Callable
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

from wend.regions.centre import find_centre
from wend.regions.chains import build_chains
from wend.regions.elevation import ElevationRasters
from wend.regions.extract import Dictionaries, Town
from wend.regions.geometry_store import GeometryStore
from wend.regions.graph_builder import write_graph
from wend.regions.graph_file import GraphWriter, load_graph
from wend.regions.models import Bounds, RegionSummary
from wend.regions.places.writer import PlaceWriter
from wend.regions.reader import read_extract
from wend.regions.scenery import iterate_stored_outlines, write_outlines
from wend.regions.storage import (
    DATABASE_FILE_NAME,
    FORMAT_VERSION,
    GRAPH_FILE_NAME,
    SOURCE_FILE_NAME,
    Manifest,
)
from wend.regions.tile_builder import TileResults, build_tiles

ProgressReporter = Callable[[str], None]


def build_region(
    data_directory: Path,
    region_id: str,
    name: str,
    rasters: ElevationRasters,
    report_progress: ProgressReporter,
    check_bounds: Callable[[Bounds], None] = lambda _bounds: None,
) -> Manifest:
    """`check_bounds` is called as soon as the network is known, and may raise.

    Raises:
        RegionError: The source has no walkable network, or `rasters` do not cover it.
    """
    dictionaries = Dictionaries()
    graph_path = data_directory / GRAPH_FILE_NAME
    with TemporaryDirectory(prefix="scratch-", dir=data_directory) as scratch_name:
        scratch_directory = Path(scratch_name)
        tiles, towns = _write_database_and_tiles(
            data_directory, scratch_directory, dictionaries, rasters, report_progress, check_bounds
        )
        report_progress("Building the routing graph")
        writer = GraphWriter(scratch_directory)
        write_graph(tiles, dictionaries.names.values, writer, has_elevation=bool(rasters))
        writer.write_file(graph_path)
        graph = load_graph(graph_path, tiles.projection, has_way_attributes=True)
        centre = find_centre(graph, towns, tiles)
    rasters.save_excerpts(tiles.bounds, data_directory)
    return Manifest(
        format_version=FORMAT_VERSION,
        data_directory_name=data_directory.name,
        summary=RegionSummary(
            region_id, name, centre, tiles.bounds, bool(rasters), has_way_attributes=True
        ),
        projection=tiles.projection,
        network_km=tiles.network_km,
    )


def _write_database_and_tiles(
    data_directory: Path,
    scratch_directory: Path,
    dictionaries: Dictionaries,
    rasters: ElevationRasters,
    report_progress: ProgressReporter,
    check_bounds: Callable[[Bounds], None],
) -> tuple[TileResults, list[Town]]:
    with (
        closing(GeometryStore(scratch_directory / "geometries.sqlite")) as store,
        closing(sqlite3.connect(data_directory / DATABASE_FILE_NAME)) as connection,
        connection,
    ):
        places = PlaceWriter(connection)
        source_path = data_directory / SOURCE_FILE_NAME
        extract = read_extract(source_path, dictionaries, store, places, report_progress)
        report_progress(f"Connecting {len(extract.get_ways()):,} walkable ways")
        chains, towns = build_chains(extract), extract.towns
        del extract
        check_bounds(chains.compute_bounds())

        report_progress("Attaching places, parks, waters and roads")
        tiles = build_tiles(chains, dictionaries, store, rasters, scratch_directory / "tiles")
        del chains

        report_progress("Indexing place names")
        places.write_index(tiles.projection)
        write_outlines(connection, iterate_stored_outlines(store, dictionaries, tiles.projection))
    return tiles, towns
