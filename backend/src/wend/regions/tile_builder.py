"""Analyses a region one tile at a time, and keeps each result in a scratch file."""

import pickle
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from wend.engine.arrays import Floats, Integers, Records
from wend.engine.network.geodesy import Projection
from wend.regions.chains import Chains
from wend.regions.edges import SegmentFacts, build_edges, find_nodes
from wend.regions.elevation import ElevationRasters
from wend.regions.extract import UNITS_PER_DEGREE, Dictionaries
from wend.regions.geometry_store import GeometryStore, Layer
from wend.regions.models import Bounds
from wend.regions.pois import build_poi_records
from wend.regions.roadside import analyse_roadside
from wend.regions.schedule_builder import ScheduleBuilder
from wend.regions.segment_facts import build_segment_profiles, build_segment_schedules
from wend.regions.surroundings import Features, analyse_surroundings
from wend.regions.tile import NO_VERTEX, Tile, iterate_tiles


@dataclass(frozen=True, slots=True)
class TileResult:
    """The edges and POIs of a tile.

    Attributes:
        vertices: Per point, its region-wide vertex if it is a node, or else NO_VERTEX.
        ground_heights_m: Per point, the raster's height, or NaN where there is none.
        poi_features: Per row of `pois`, its id in the geometry store.
    """

    arcs: Records
    shapes: Records
    coordinates: Floats
    vertices: Integers
    ground_heights_m: Floats
    candidates: Records
    pois: Records
    poi_features: Integers

    def get_edge_vertices(self) -> tuple[Integers, Integers]:
        return self.vertices[self.shapes["first_point"]], self.vertices[self.shapes["last_point"]]


@dataclass(frozen=True, slots=True)
class TileResults:
    """Can be iterated repeatedly, and holds one tile in memory at a time."""

    path: Path
    projection: Projection
    bounds: Bounds
    network_km: float
    tile_count: int
    vertex_count: int
    schedule_texts: list[str]

    def __iter__(self) -> Iterator[TileResult]:
        with self.path.open("rb") as file:
            for _ in range(self.tile_count):
                yield pickle.load(file)


def build_tiles(
    chains: Chains,
    dictionaries: Dictionaries,
    store: GeometryStore,
    rasters: ElevationRasters,
    scratch_path: Path,
) -> TileResults:
    first_units = chains.entry_units[chains.records["first_entry"]]
    projection = Projection(*(np.median(first_units / UNITS_PER_DEGREE, axis=0)).tolist())
    del first_units
    builder = _TileBuilder(dictionaries, store, rasters, len(chains.is_vertex_on_cycle))
    tile_count, network_m = 0, 0.0
    with scratch_path.open("wb") as file:
        for tile in iterate_tiles(chains, projection):
            pickle.dump(builder.build_result(tile), file)
            tile_count += 1
            network_m += float(tile.lengths_m.sum())
    return TileResults(
        path=scratch_path,
        projection=projection,
        bounds=chains.compute_bounds(),
        network_km=round(network_m / 1000, 1),
        tile_count=tile_count,
        vertex_count=builder.vertex_count,
        schedule_texts=builder.schedules.json_texts,
    )


class _TileBuilder:
    def __init__(
        self,
        dictionaries: Dictionaries,
        store: GeometryStore,
        rasters: ElevationRasters,
        vertex_count: int,
    ) -> None:
        self.vertex_count = vertex_count
        self.schedules = ScheduleBuilder(dictionaries.hours.values)
        self._dictionaries = dictionaries
        self._store = store
        self._rasters = rasters

    def build_result(self, tile: Tile) -> TileResult:
        store = self._store
        rows, geometries = tile.load_geometries(store, Layer.FEATURE)
        features = Features(
            rows,
            [self._dictionaries.feature_profiles.values[index] for index in rows["profile"]],
            tile.project_geometries(geometries),
            tile.project_geometries(tile.load_geometries(store, Layer.CLOSED_GROUNDS)[1]),
        )
        profiles = build_segment_profiles(tile, self._dictionaries, features.closed_grounds)
        schedules = build_segment_schedules(tile, profiles, store, self.schedules)
        roadside = analyse_roadside(tile, profiles, store)
        surroundings = analyse_surroundings(tile, profiles, roadside.traffic, features)
        facts = SegmentFacts(profiles, schedules, roadside, surroundings)
        is_node = find_nodes(tile, facts)

        vertices = tile.vertices.copy()
        new_nodes = np.flatnonzero(is_node & (vertices == NO_VERTEX))
        vertices[new_nodes] = self.vertex_count + np.arange(len(new_nodes))
        self.vertex_count += len(new_nodes)
        candidates = surroundings.candidates.copy()
        candidates["vertex"] = vertices[candidates["vertex"]]

        selected = surroundings.poi_features
        poi_profiles = [features.profiles[index] for index in selected]
        pois = build_poi_records(
            rows[selected], poi_profiles, geometries[selected], tile.projection, self.schedules
        )
        arcs, shapes = build_edges(tile, facts, is_node)
        return TileResult(
            arcs=arcs,
            shapes=shapes,
            coordinates=tile.coordinates,
            vertices=vertices,
            ground_heights_m=self._rasters.sample_heights_m(tile.coordinates),
            candidates=candidates,
            pois=pois,
            poi_features=rows["id"][selected],
        )
