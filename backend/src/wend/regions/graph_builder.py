"""Joins the tiles of a region into the arrays of its Graph.

Only a few bytes per node and edge are in memory at once. Arcs and points go to disk by tile.
"""

from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Floats, Integers, Records
from wend.engine.network.facts import WayKind
from wend.engine.network.graph import (
    ARC_DTYPE,
    NODE_DTYPE,
    POI_DTYPE,
    SHAPE_DTYPE,
    compute_grid_keys,
)
from wend.engine.network.schedules import NO_SCHEDULE
from wend.regions.edges import reverse_edges
from wend.regions.graph_file import GraphWriter
from wend.regions.heights import (
    check_coverage,
    compute_node_heights_m,
    interpolate_point_heights_m,
)
from wend.regions.pois import assign_brands, build_access_points, select_access_candidates
from wend.regions.tile import NO_VERTEX
from wend.regions.tile_builder import TileResult, TileResults
from wend.regions.topology import Network, analyse_topology

DECIMETRES_PER_METRE = 10
STEEP_GRADIENT = 0.15
# The heights of a shorter edge do not resolve its gradient.
MIN_STEEP_LENGTH_M = 20.0

_EDGE_FLAGS_DTYPE = np.dtype([("is_restricted", "?"), ("is_step_free", "?"), ("is_on_ground", "?")])


@dataclass(frozen=True, slots=True)
class _Layout:
    """What a tile needs from the whole network to complete its arcs.

    Attributes:
        arc_indices: Per edge, in a forward and a backward row, the index of the arc.
        arc_flags: Fields of ARC_DTYPE, each in the shape of `arc_indices`.
        node_heights_m: None without elevation data.
    """

    network: Network
    arc_indices: Integers
    arc_flags: dict[str, Records]
    node_heights_m: Floats | None


def write_graph(
    tiles: TileResults, names: list[str], writer: GraphWriter, *, has_elevation: bool
) -> None:
    """Raises RegionError if `has_elevation` and the rasters do not cover the network."""
    vertex_nodes = _number_nodes(tiles)
    network, edge_flags = _load_network(tiles, vertex_nodes)
    node_heights_m = (
        _compute_heights_m(tiles, vertex_nodes, network, edge_flags) if has_elevation else None
    )
    arc_flags = _write_topology(network, edge_flags, writer)
    layout = _Layout(network, _sort_arcs(network), arc_flags, node_heights_m)
    _write_arcs_and_points(tiles, layout, writer)
    del layout
    node_keys = _write_nodes(tiles, vertex_nodes, network, writer)
    poi_sites = _write_pois(tiles, vertex_nodes, node_keys, names, writer)
    _write_schedules(tiles, vertex_nodes, node_keys, poi_sites, writer)
    writer.write_texts("name", names)


def _get_node_positions(tiles: TileResults, tile: TileResult) -> tuple[Integers, Floats]:
    """Return the vertices of the nodes of `tile`, and their positions."""
    is_node = tile.vertices != NO_VERTEX
    return tile.vertices[is_node], tiles.projection.project_points(tile.coordinates[is_node])


def _number_nodes(tiles: TileResults) -> Integers:
    """Return each vertex's node, in grid key order. Vertices of dropped components come last."""
    keys = np.full(tiles.vertex_count, np.iinfo(np.int64).max)
    for tile in tiles:
        vertices, positions = _get_node_positions(tiles, tile)
        keys[vertices] = compute_grid_keys(positions)
    vertex_nodes = np.empty(len(keys), np.int32)
    vertex_nodes[np.argsort(keys, kind="stable")] = np.arange(len(keys), dtype=np.int32)
    return vertex_nodes


def _load_network(tiles: TileResults, vertex_nodes: Integers) -> tuple[Network, Records]:
    edge_count = sum(len(tile.arcs) for tile in tiles)
    ends, lengths_m = np.empty((2, edge_count), np.int32), np.empty(edge_count, np.float32)
    flags = np.empty(edge_count, _EDGE_FLAGS_DTYPE)
    edges = slice(0, 0)
    for tile in tiles:
        edges = slice(edges.stop, edges.stop + len(tile.arcs))
        ends[:, edges] = vertex_nodes[np.stack(tile.get_edge_vertices())]
        lengths_m[edges] = tile.arcs["length_m"]
        flags["is_restricted"][edges] = tile.arcs["is_restricted"]
        flags["is_step_free"][edges] = tile.arcs["step_barrier"] == 0
        flags["is_on_ground"][edges] = ~(tile.arcs["is_tunnel"] | tile.shapes["is_on_bridge"])
    return Network(ends[0], ends[1], lengths_m, int(ends.max()) + 1), flags


def _compute_heights_m(
    tiles: TileResults, vertex_nodes: Integers, network: Network, edge_flags: Records
) -> Floats:
    raster_heights_m = np.empty(network.node_count, np.float32)
    coordinates = np.empty((network.node_count, 2), np.float32)
    for tile in tiles:
        is_node = tile.vertices != NO_VERTEX
        nodes = vertex_nodes[tile.vertices[is_node]]
        raster_heights_m[nodes] = tile.ground_heights_m[is_node]
        coordinates[nodes] = tile.coordinates[is_node]
    check_coverage(raster_heights_m, coordinates)
    del coordinates
    return compute_node_heights_m(network, edge_flags["is_on_ground"], raster_heights_m)


def _write_topology(
    network: Network, edge_flags: Records, writer: GraphWriter
) -> dict[str, Records]:
    """Write the node arrays of the whole and the step-free network, and return the arc flags."""
    arc_flags = {}
    all_edges = np.ones(len(edge_flags), np.bool_)
    for infix, is_usable in (("", all_edges), ("step_free_", edge_flags["is_step_free"])):
        topology = analyse_topology(network, is_usable, edge_flags["is_restricted"])
        writer.write_array(f"{infix}component_lengths_m", topology.component_lengths_m)
        writer.write_array(f"{infix}dead_end_depths_m", topology.dead_end_depths_m)
        arc_flags[f"is_{infix}bridge"] = np.broadcast_to(topology.is_bridge, (2, len(is_usable)))
        arc_flags[f"enters_{infix}dead_end"] = topology.enters_dead_end
    return arc_flags


def _sort_arcs(network: Network) -> Integers:
    order = np.argsort(np.concatenate((network.tails, network.heads)), kind="stable")
    arc_indices = np.empty(len(order), np.int32)
    arc_indices[order] = np.arange(len(order), dtype=np.int32)
    return arc_indices.reshape(2, -1)


def _write_arcs_and_points(tiles: TileResults, layout: _Layout, writer: GraphWriter) -> None:
    point_count = sum(len(tile.coordinates) for tile in tiles)
    height_count = 0 if layout.node_heights_m is None else point_count
    writer.allocate_array("arcs", (layout.arc_indices.size,), ARC_DTYPE)
    writer.allocate_array("shapes", (layout.arc_indices.size,), SHAPE_DTYPE)
    writer.allocate_array("point_coordinates", (point_count, 2), np.float64)
    writer.allocate_array("point_positions", (point_count, 2), np.float32)
    writer.allocate_array("point_heights_m", (height_count,), np.float32)
    edges = points = slice(0, 0)
    for tile in tiles:
        edges = slice(edges.stop, edges.stop + len(tile.arcs))
        points = slice(points.stop, points.stop + len(tile.coordinates))
        positions = tiles.projection.project_points(tile.coordinates)
        writer.update_array("point_coordinates", points, tile.coordinates)
        writer.update_array("point_positions", points, positions)
        tails, heads = layout.network.tails[edges], layout.network.heads[edges]
        if (heights_m := layout.node_heights_m) is not None:
            _set_climb(tile.arcs, tile.shapes, heights_m[tails], heights_m[heads])
            point_heights_m = interpolate_point_heights_m(
                positions, tile.shapes, heights_m[tails], heights_m[heads]
            )
            writer.update_array("point_heights_m", points, point_heights_m)

        tile.shapes["first_point"] += points.start
        tile.shapes["last_point"] += points.start
        directions = ((tile.arcs, tile.shapes), reverse_edges(tile.arcs, tile.shapes))
        for row, (arcs, shapes) in enumerate(directions):
            arcs["head"], arcs["twin"] = (heads, tails)[row], layout.arc_indices[1 - row, edges]
            for field, flags in layout.arc_flags.items():
                arcs[field] = flags[row, edges]
            writer.update_array("arcs", layout.arc_indices[row, edges], arcs)
            writer.update_array("shapes", layout.arc_indices[row, edges], shapes)


def _set_climb(
    arcs: Records, shapes: Records, tail_heights_m: Floats, head_heights_m: Floats
) -> None:
    # Rounding the heights, not their differences, makes ascent equal descent on every loop.
    rises_dm = np.round(head_heights_m * DECIMETRES_PER_METRE) - np.round(
        tail_heights_m * DECIMETRES_PER_METRE
    )
    arcs["ascent_dm"], arcs["descent_dm"] = np.maximum(rises_dm, 0), np.maximum(-rises_dm, 0)
    lengths_m = np.maximum(arcs["length_m"], MIN_STEEP_LENGTH_M)
    gradients = np.abs(rises_dm) / DECIMETRES_PER_METRE / lengths_m
    # Main roads and bridges are graded, so such a gradient on one is the raster's error.
    is_graded = (arcs["kind"] >= WayKind.TERTIARY) | shapes["is_on_bridge"]
    arcs["is_steep"] |= (gradients >= STEEP_GRADIENT) & (arcs["kind"] != WayKind.STEPS) & ~is_graded


def _write_nodes(
    tiles: TileResults, vertex_nodes: Integers, network: Network, writer: GraphWriter
) -> Integers:
    """Write the nodes and their grid keys, and return the keys."""
    nodes, keys = np.zeros(network.node_count, NODE_DTYPE), np.empty(network.node_count, np.int64)
    for tile in tiles:
        vertices, positions = _get_node_positions(tiles, tile)
        indices = vertex_nodes[vertices]
        nodes["x"][indices], nodes["y"][indices] = positions.T
        keys[indices] = compute_grid_keys(positions)
    degrees = network.count_degrees(np.ones(len(network.tails), np.bool_))
    nodes["end_arc"] = degrees.cumsum(dtype=np.int32)
    nodes["first_arc"] = nodes["end_arc"] - degrees
    writer.write_array("nodes", nodes)
    writer.write_array("node_keys", keys)
    return keys


def _write_pois(
    tiles: TileResults,
    vertex_nodes: Integers,
    node_keys: Integers,
    names: list[str],
    writer: GraphWriter,
) -> Integers:
    """Write the POIs and access points. Return a (grid key, schedule) row for each."""
    features, firsts = np.unique(
        np.concatenate([tile.poi_features for tile in tiles]), return_index=True
    )
    pois = np.concatenate([tile.pois for tile in tiles], dtype=POI_DTYPE)[firsts]
    assign_brands(pois, names)
    keys = compute_grid_keys(np.column_stack((pois["x"], pois["y"])))
    order = np.argsort(keys, kind="stable")
    pois, keys = pois[order], keys[order]
    writer.write_array("pois", pois)
    writer.write_array("poi_keys", keys)

    candidates = select_access_candidates(np.concatenate([tile.candidates for tile in tiles]))
    poi_indices = np.argsort(order)[features.searchsorted(candidates["feature"])]
    nodes = vertex_nodes[candidates["vertex"]]
    access_points = build_access_points(pois, poi_indices, nodes, candidates["weight"])
    access_keys = node_keys[access_points["node"]]
    writer.write_array("access_points", access_points)
    writer.write_array("access_keys", access_keys)
    return np.column_stack((access_keys, pois["schedule"][access_points["poi"]]))


def _write_schedules(
    tiles: TileResults,
    vertex_nodes: Integers,
    node_keys: Integers,
    poi_sites: Integers,
    writer: GraphWriter,
) -> None:
    sites = [poi_sites[poi_sites[:, 1] != NO_SCHEDULE]]
    for tile in tiles:
        has_schedule = tile.arcs["schedule"] != NO_SCHEDULE
        tails = vertex_nodes[tile.get_edge_vertices()[0][has_schedule]]
        sites.append(np.column_stack((node_keys[tails], tile.arcs["schedule"][has_schedule])))
    keys, schedule_ids = np.unique(np.concatenate(sites), axis=0).T
    writer.write_array("schedule_keys", np.ascontiguousarray(keys))
    writer.write_array("schedule_ids", schedule_ids.astype(np.int32))
    writer.write_texts("schedule", tiles.schedule_texts)
