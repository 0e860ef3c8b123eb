"""Finds the POIs and neutral points that an attempt may choose from."""

import math
from collections.abc import Sequence

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, Records, compile_kernel
from wend.engine.models import Category
from wend.engine.network.graph import CATEGORIES, find_in_square
from wend.engine.network.raster import FAMILIAR_LAYER, read_raster
from wend.engine.planning.path import HIGH_COST_FACTOR
from wend.engine.planning.router import Router
from wend.engine.planning.set_scoring import DETOUR_FACTOR
from wend.engine.search.shortest_path import SearchScope

CANDIDATE_DTYPE = np.dtype(
    [
        ("node", "i4"),
        ("access_point", "i4"),  # negative, like poi, for a neutral point
        ("poi", "i4"),
        ("category", "i4"),
        ("weight", "f8"),
        ("x", "f8"),  # relative to the start
        ("y", "f8"),
        ("distance_m", "f8"),
        ("walk_m", "f8"),  # the length of the cheapest path from the start
        ("bridge_m", "f8"),  # the part of walk_m that a loop has to retrace
        ("relative_cost", "f8"),  # the cost of that path per metre; 1 is typical
        ("familiarity", "f8"),  # 0 to 1
    ]
)
NEUTRAL_SAMPLE_SIZE = 64
NEUTRAL_CATEGORY = len(CATEGORIES)
# A network that fills this many nodes is usually dense enough to estimate the walks beyond
# them. A retry measures every walk, in case a river or a motorway made the estimates wrong.
MAX_SEARCHED_NODES = 1_500
# The walk to a candidate may leave the radius by this distance.
SEARCH_MARGIN_M = 200.0
# The longest walk to a candidate, as a fraction of the requested length.
MAX_LOOP_REACH = 0.5
MAX_ONE_WAY_REACH = 1.09


def find_candidates(
    router: Router,
    categories: Sequence[Category],
    radius_m: float,
    rng: np.random.Generator,
    *,
    is_retry: bool,
) -> Records:
    """Return the reachable candidates within `radius_m` of the start, as CANDIDATE_DTYPE."""
    graph, start = router.graph, router.start.position
    x, y = start.tolist()
    max_length_m = router.requested_m * (MAX_LOOP_REACH if router.loop else MAX_ONE_WAY_REACH)
    max_node_count = len(graph.nodes) + 1 if is_retry else MAX_SEARCHED_NODES
    scope = SearchScope(
        x,
        y,
        max_length_m,
        max_distance_m=radius_m + SEARCH_MARGIN_M,
        max_node_count=max_node_count,
    )
    router.clear_avoided_samples()
    tree = router.grow_tree(router.get_start_origins(), scope)
    is_exhaustive = len(tree.nodes) < max_node_count

    nearby_nodes = (
        tree.nodes
        if is_exhaustive
        else find_in_square(graph.node_keys, start, radius_m).astype(np.int32)
    )
    neutral_nodes = _draw_neutral_nodes(
        graph.nodes,
        graph.arcs,
        nearby_nodes,
        rng.random(NEUTRAL_SAMPLE_SIZE),
        HIGH_COST_FACTOR,
    )
    candidates, positions = _list_candidates(
        graph.nodes, graph.access_points, find_in_square(graph.access_keys, start, radius_m),
        np.array([not categories or category in categories for category in CATEGORIES]),
        neutral_nodes, start, radius_m,
    )  # fmt: skip
    candidates["familiarity"] = read_raster(router.raster, FAMILIAR_LAYER, positions) / 255
    reachable_count = _keep_reachable(
        candidates, tree.labels, tree.nodes, is_exhaustive, graph.component_lengths_m,
        graph.dead_end_depths_m, router.typical_cost, DETOUR_FACTOR,
    )  # fmt: skip
    return candidates[:reachable_count]


@compile_kernel
def _draw_neutral_nodes(
    nodes: Records, arcs: Records, nearby_nodes: Integers, uniforms: Floats, max_cost_factor: float
) -> Integers:
    """Draw a node per uniform number, avoiding main roads and car parks if there are others."""
    drawn = [nearby_nodes[int(uniform * len(nearby_nodes))] for uniform in uniforms]
    low_cost_nodes = [
        node
        for node in drawn
        if arcs[nodes[node]["first_arc"]]["cost"]
        <= max_cost_factor * arcs[nodes[node]["first_arc"]]["length_m"]
    ]
    options = low_cost_nodes if low_cost_nodes else drawn
    return np.array([options[index % len(options)] for index in range(len(drawn))])


@compile_kernel
def _list_candidates(
    nodes: Records,
    access_points: Records,
    nearby_indices: Integers,
    is_chosen: Booleans,
    neutral_nodes: Integers,
    start: Floats,
    radius_m: float,
) -> tuple[Records, Floats]:
    """Return the candidates within `radius_m`, sorted by category, and their positions.

    Neutral points come last, with the category `len(is_chosen)`.
    """
    rows = [
        (access_points[index]["node"], index, access_points[index]["group"], category)
        for category in range(len(is_chosen))
        if is_chosen[category]
        for index in nearby_indices
        if access_points[index]["category"] == category
    ]
    for node in neutral_nodes:
        rows.append((node, -1, np.int32(-1), len(is_chosen)))
    candidates, positions = np.empty(len(rows), CANDIDATE_DTYPE), np.empty((len(rows), 2))
    count = 0
    for node, access_point, poi, category in rows:
        candidate = candidates[count]
        candidate["node"], candidate["access_point"] = node, access_point
        candidate["poi"], candidate["category"] = poi, category
        candidate["weight"] = access_points[access_point]["weight"] if poi >= 0 else 1.0
        positions[count, 0], positions[count, 1] = nodes[node]["x"], nodes[node]["y"]
        candidate["x"], candidate["y"] = nodes[node]["x"] - start[0], nodes[node]["y"] - start[1]
        candidate["distance_m"] = math.sqrt(candidate["x"] ** 2 + candidate["y"] ** 2)
        count += candidate["distance_m"] <= radius_m
    return candidates[:count], positions[:count]


@compile_kernel
def _keep_reachable(
    candidates: Records,
    labels: Records,
    settled_nodes: Integers,
    is_exhaustive: bool,
    component_lengths_m: Floats,
    dead_end_depths_m: Floats,
    typical_cost: float,
    detour_factor: float,
) -> int:
    """Fill in the walk to each candidate, move the reachable ones to the front and count them.

    A walk beyond a search that is not exhaustive is estimated.
    """
    origin = settled_nodes[0]
    stem_m = min([labels[node]["bridge_m"] for node in settled_nodes[-NEUTRAL_SAMPLE_SIZE:]])
    count = 0
    for candidate in candidates:
        node = candidate["node"]
        label = labels[node]
        if label["state"] == labels[origin]["state"]:
            candidate["walk_m"], candidate["bridge_m"] = label["length_m"], label["bridge_m"]
            candidate["relative_cost"] = label["cost"] / (typical_cost * (label["length_m"] + 1))
        elif not is_exhaustive and component_lengths_m[node] == component_lengths_m[origin]:
            candidate["walk_m"] = candidate["distance_m"] * detour_factor
            candidate["bridge_m"] = stem_m + dead_end_depths_m[node]
            candidate["relative_cost"] = 1.0
        else:
            continue
        candidates[count] = candidate
        count += 1
    return count


def get_stem_length_m(candidates: Records) -> float:
    """Return the length of the dead end that leads from the start to most candidates."""
    return float(np.sort(candidates["bridge_m"])[len(candidates) // 4]) if len(candidates) else 0.0
