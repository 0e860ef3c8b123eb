"""Compiles the Numba kernels by routing on a tiny network, whether or not a region exists."""

from contextlib import closing
from dataclasses import replace
from datetime import UTC, datetime
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from wend.engine.description.line_description import describe_line
from wend.engine.generator import generate_route
from wend.engine.models import Coordinate, GenerationRequest, Itinerary
from wend.engine.network.cells import compute_cells
from wend.engine.network.facts import WayKind
from wend.engine.network.graph import Graph
from wend.engine.network.schedules import Schedule
from wend.engine.network.snapping import snap_coordinate
from wend.engine.paths.matching import match_trace
from wend.engine.search.tree import SearchTree
from wend.regions.chains import build_chains
from wend.regions.elevation import ElevationRasters
from wend.regions.extract import Dictionaries, Extract
from wend.regions.geometry_store import GeometryStore
from wend.regions.graph_builder import write_graph
from wend.regions.graph_file import GraphWriter, load_graph
from wend.regions.tile_builder import build_tiles
from wend.regions.way_rules import WayProfile

STREET_COUNT = 8
STREET_SPACING_UNITS = 10_000


@cache
def compile_kernels() -> None:
    graph = _build_grid_graph()
    start, now = Coordinate(0.0035, 0.003), datetime.now(UTC)
    # The first schedule loads the maps of time zones and countries.
    Schedule(open_during=("PH off",), lat=start.lat, lon=start.lon).find_closing_time(now, now)
    request = GenerationRequest(
        Itinerary.create_loop(start),
        requested_km=2.0,
        categories=(),
        seed="",
        departure_time=now,
        recent_geometries=[[start, (0.0, 0.0)]],
        walked_cells=compute_cells([[start, (0.0, 0.0)]]),
    )
    snap = snap_coordinate(graph, start, 0.0)
    if snap is not None:
        generate_route(graph, (SearchTree(graph), SearchTree(graph)), snap, request)
    heights_m = np.zeros(len(graph.point_positions), graph.point_heights_m.dtype)
    heights_m.setflags(write=False)
    trace = match_trace(replace(graph, point_heights_m=heights_m), [start, (0.001, 0.003)])
    describe_line(trace, request.options, request.departure_time)


def _build_grid_graph() -> Graph:
    """Build and map a region's graph, since Numba compiles separately for read-only arrays."""
    rows, columns = np.indices((STREET_COUNT, STREET_COUNT), np.int64)
    nodes = np.dstack(
        (rows * STREET_COUNT + columns, rows * STREET_SPACING_UNITS, columns * STREET_SPACING_UNITS)
    )
    dictionaries = Dictionaries()
    extract = Extract(dictionaries)
    for street in (*nodes, *nodes.swapaxes(0, 1)):
        extract.add_way(street, WayProfile(WayKind.RESIDENTIAL))
    with TemporaryDirectory(ignore_cleanup_errors=True) as name:
        directory = Path(name)
        with closing(GeometryStore(directory / "geometries")) as store:
            chains = build_chains(extract)
            tiles = build_tiles(
                chains, dictionaries, store, ElevationRasters(), directory / "tiles"
            )
        writer = GraphWriter(directory)
        write_graph(tiles, dictionaries.names.values, writer, has_elevation=False)
        writer.write_file(directory / "graph")
        return load_graph(directory / "graph", tiles.projection, has_way_attributes=True)
