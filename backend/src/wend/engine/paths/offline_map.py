"""The ways around a route, with the shortest safe paths to its line and to its end."""

from dataclasses import dataclass, replace
from datetime import datetime
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, compute_norms
from wend.engine.description.sections import find_busy_roads
from wend.engine.description.traversal import classify_ways
from wend.engine.models import Category, Coordinate, LightingPreference, WalkOptions
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import CATEGORIES, NO_NAME, Graph
from wend.engine.network.schedules import NO_SCHEDULE
from wend.engine.network.snapping import Snap
from wend.engine.paths.path_router import TYPICAL_WALK_M, create_path_router
from wend.engine.paths.proximity import (
    GAP_COST,
    LineIndex,
    estimate_tolerance_m,
    list_arcs_from,
    list_edge_points,
    list_in_corridor,
    list_nodes_near,
    to_edges,
)
from wend.engine.search.access import snap_usable_way
from wend.engine.search.models import NO_INDEX, SearchScope
from wend.engine.search.router import Router, Terminal
from wend.engine.search.shortest_path import ORIGIN_DTYPE, find_usable_arcs
from wend.engine.search.tree import SearchTree, TreePair

CORRIDOR_RADIUS_M = 400.0
CORRIDOR_SAMPLE_SPACING_M = 50.0
# A path from the corridor to the line may be this long, for example by a bridge further on.
MAX_RETURN_LENGTH_M = 1_500.0
# Bound the response and the searches. A larger corridor keeps the nodes nearest to the line.
MAX_CORRIDOR_NODE_COUNT = 80_000
MAX_SEARCH_NODE_COUNT = 400_000
AT_TARGET = -1
NO_PATH = -2

_LABELLED_CATEGORIES = [CATEGORIES.index(Category.PARK), CATEGORIES.index(Category.WATER)]


@dataclass(frozen=True, slots=True)
class OfflineNetwork:
    """A way is an edge of the graph. `routes/map_schemas.py` documents the fields.

    Attributes:
        coordinates: The points of all ways, concatenated.
        way_kinds: Indices in WAY_KINDS.
        labels: The (name, category, coordinate) of parks and water.
    """

    coordinates: Floats
    point_counts: Integers
    start_nodes: Integers
    end_nodes: Integers
    way_kinds: Integers
    name_indices: Integers
    names: list[str | None]
    is_busy: Booleans
    is_usable: Booleans
    next_ways_to_line: Integers
    next_ways_to_end: Integers
    end_way: int | None
    labels: list[tuple[str, Category, Coordinate]]


class _TreePaths(NamedTuple):
    """The nodes on some paths of a tree, and the edge by which each continues, or AT_TARGET."""

    nodes: Integers
    edges: Integers


def build_offline_network(
    graph: Graph,
    trees: TreePair,
    snap: Snap,
    coordinates: Floats,
    corridor: LineIndex,
    options: WalkOptions,
    now: datetime,
) -> OfflineNetwork:
    """Return the network around the line `coordinates`, a point of which is near `snap`.

    `corridor` is that line's index with CORRIDOR_SAMPLE_SPACING_M.
    """
    nodes = list_nodes_near(graph, corridor, CORRIDOR_RADIUS_M, MAX_CORRIDOR_NODE_COUNT)
    tolerance_m = estimate_tolerance_m(graph, coordinates)
    gaps_m = LineIndex(graph, coordinates).measure_gaps_m(graph.get_positions(nodes), tolerance_m)
    line_nodes, gaps_m = nodes[np.isfinite(gaps_m)], gaps_m[np.isfinite(gaps_m)]
    router = _create_timeless_router(graph, trees, snap, line_nodes, options, now)

    edges = np.unique(to_edges(graph, list_arcs_from(graph, nodes)))
    nodes = np.unique(_list_end_nodes(graph, edges))
    line_tree = _grow_line_tree(router, line_nodes, gaps_m)
    line_paths = _extract_paths(graph, line_tree, nodes)
    end = snap_usable_way(router, Coordinate(*coordinates[-1].tolist()), TYPICAL_WALK_M)
    end_paths = _extract_paths(graph, _grow_end_tree(router, end, coordinates, corridor), nodes)

    end_edges = to_edges(graph, np.array(end.arcs[:1] if end else [], np.int32))
    edges = np.unique(np.concatenate((edges, line_paths.edges, end_paths.edges, end_edges)))
    edges = edges[edges != AT_TARGET].astype(np.int32)
    nodes, end_indices = np.unique(_list_end_nodes(graph, edges), return_inverse=True)
    names, name_indices = np.unique(graph.shapes["name"][edges], return_inverse=True)
    points, point_counts = list_edge_points(graph, edges)
    records = graph.arcs.take(edges)
    return OfflineNetwork(
        coordinates=graph.point_coordinates[points],
        point_counts=point_counts,
        start_nodes=end_indices[0],
        end_nodes=end_indices[1],
        way_kinds=classify_ways(records),
        name_indices=name_indices,
        names=[graph.get_name(name) for name in names.tolist()],
        is_busy=find_busy_roads(records),
        is_usable=find_usable_arcs(graph.arcs, edges, router.model),
        next_ways_to_line=_index_paths(line_paths, nodes, edges),
        next_ways_to_end=_index_paths(end_paths, nodes, edges),
        end_way=int(edges.searchsorted(end_edges[0])) if end else None,
        labels=_list_labels(graph, corridor),
    )


def _create_timeless_router(
    graph: Graph,
    trees: TreePair,
    snap: Snap,
    line_nodes: Integers,
    options: WalkOptions,
    now: datetime,
) -> Router:
    """Return a router for a walk at an unknown time, from any position.

    Closed grounds and ways with a schedule are last resorts, unless the line shares the schedule.
    """
    if options.lighting == LightingPreference.AFTER_DARK:
        options = replace(options, lighting=LightingPreference.NEVER)
    router = create_path_router(graph, trees, snap, options, now, 0.0)
    arcs = graph.arcs.take(list_arcs_from(graph, line_nodes))
    is_closed = np.ones(len(graph.schedules), np.bool_)
    is_closed[arcs["schedule"][np.isin(arcs["head"], line_nodes)]] = is_closed[NO_SCHEDULE] = False
    model = router.model._replace(
        is_schedule_closed=is_closed, allows_closed=True, allows_restricted=True
    )
    return replace(router, model=model)


def _grow_line_tree(router: Router, line_nodes: Integers, gaps_m: Floats) -> SearchTree:
    graph = router.graph
    origins = np.zeros(len(line_nodes), ORIGIN_DTYPE)
    origins["arc"] = graph.arcs["twin"][graph.nodes["first_arc"][line_nodes]]
    origins["cost"] = GAP_COST * gaps_m
    return router.grow_tree(Terminal(origins), _create_scope(router.centre, MAX_RETURN_LENGTH_M))


def _grow_end_tree(
    router: Router, end: Snap | None, coordinates: Floats, corridor: LineIndex
) -> SearchTree:
    terminal = Terminal(np.zeros(0, ORIGIN_DTYPE))
    if end is not None:
        terminal = router.create_edge_terminal(end, is_backward=True)
    centre = (corridor.positions.min(axis=0) + corridor.positions.max(axis=0)) / 2
    radius_m = float(compute_norms(corridor.positions - centre).max()) + MAX_RETURN_LENGTH_M
    max_length_m = float(compute_offsets_m(coordinates)[-1]) + MAX_RETURN_LENGTH_M
    scope = _create_scope(centre, max_length_m)._replace(max_distance_m=radius_m)
    return router.grow_tree(terminal, scope)


def _create_scope(centre: Floats, max_length_m: float) -> SearchScope:
    x, y = centre.tolist()
    return SearchScope(
        x, y, max_length_m, max_node_count=MAX_SEARCH_NODE_COUNT, is_backward=True,
        is_origin_an_end=True,
    )  # fmt: skip


def _extract_paths(graph: Graph, tree: SearchTree, nodes: Integers) -> _TreePaths:
    """Return the tree's paths from `nodes`.

    A path may leave the corridor, for example across the middle of a loop.
    """
    parents = tree.labels["parent"]
    is_listed = np.zeros(len(parents), np.bool_)
    frontier = nodes[tree.labels["state"][nodes] == tree.settled_state]
    while len(frontier):
        is_listed[frontier] = True
        frontier = parents[frontier]
        frontier = frontier[(frontier != NO_INDEX) & ~is_listed[frontier]]
    listed = tree.nodes[is_listed[tree.nodes]]
    edges = to_edges(graph, tree.labels["arc"][listed])
    return _TreePaths(listed, np.where(parents[listed] == NO_INDEX, AT_TARGET, edges))


def _index_paths(paths: _TreePaths, nodes: Integers, edges: Integers) -> Integers:
    next_ways = np.full(len(nodes), NO_PATH)
    ways = np.where(paths.edges == AT_TARGET, AT_TARGET, edges.searchsorted(paths.edges))
    next_ways[nodes.searchsorted(paths.nodes)] = ways
    return next_ways


def _list_end_nodes(graph: Graph, edges: Integers) -> Integers:
    """Return the tails in row 0 and the heads in row 1."""
    end_nodes: Integers = graph.arcs["head"][np.stack((graph.arcs["twin"][edges], edges))]
    return end_nodes


def _list_labels(graph: Graph, corridor: LineIndex) -> list[tuple[str, Category, Coordinate]]:
    pois = graph.pois[list_in_corridor(graph.poi_keys, corridor.positions, CORRIDOR_RADIUS_M)]
    pois = pois[np.isin(pois["category"], _LABELLED_CATEGORIES) & (pois["name"] != NO_NAME)]
    by_size = pois[np.argsort(-pois["radius_m"], kind="stable")]
    _, firsts = np.unique(by_size["name"], return_index=True)
    return [
        (graph.get_name(name) or "", CATEGORIES[category], Coordinate(lat, lon))
        for name, category, lat, lon in by_size[np.sort(firsts)][
            ["name", "category", "lat", "lon"]
        ].tolist()
    ]
