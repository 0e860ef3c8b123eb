"""Finds the POIs and neutral points that an attempt may choose from."""

from collections.abc import Sequence

import numpy as np

from wend.engine.arrays import Integers, Records
from wend.engine.graph import CATEGORIES, Graph, find_in_square
from wend.engine.models import Category
from wend.engine.path import NEUTRAL, UNPLEASANT_COST_FACTOR
from wend.engine.raster import FAMILIAR_LAYER, read_raster
from wend.engine.router import Router
from wend.engine.search import SearchScope
from wend.engine.set_scoring import CANDIDATE_DTYPE, DETOUR_FACTOR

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
    tree = router.grow_tree(router.get_start_origins(), scope)
    is_exhaustive = len(tree.nodes) < max_node_count

    indices = find_in_square(graph.access_keys, start, radius_m)
    is_chosen = np.array([not categories or category in categories for category in CATEGORIES])
    indices = indices[is_chosen[graph.access_points["category"][indices]]]
    access_points = graph.access_points.take(indices)

    candidates = np.empty(len(indices) + NEUTRAL_SAMPLE_SIZE, CANDIDATE_DTYPE)
    pois, neutrals = candidates[: len(indices)], candidates[len(indices) :]
    pois["access_point"] = indices
    for field in ("node", "poi", "category", "weight"):
        pois[field] = access_points[field]
    nearby_nodes = tree.nodes if is_exhaustive else find_in_square(graph.node_keys, start, radius_m)
    neutrals["node"] = _draw_neutral_nodes(graph, nearby_nodes, rng)
    neutrals["access_point"] = neutrals["poi"] = NEUTRAL
    neutrals["category"], neutrals["weight"] = NEUTRAL_CATEGORY, 1.0

    nodes = candidates["node"].astype(np.intp)
    positions, labels = graph.get_positions(nodes), tree.labels.take(nodes)
    candidates["x"], candidates["y"] = (positions - start).T
    candidates["distance_m"] = np.hypot(candidates["x"], candidates["y"])
    candidates["walk_m"], candidates["bridge_m"] = labels["length_m"], labels["bridge_m"]
    candidates["relative_cost"] = labels["cost"] / (router.typical_cost * (labels["length_m"] + 1))
    candidates["familiarity"] = read_raster(router.raster, FAMILIAR_LAYER, positions) / 255
    is_reachable = tree.has_nodes(nodes)
    if not is_exhaustive:
        is_beyond = ~is_reachable
        candidates["walk_m"][is_beyond] = candidates["distance_m"][is_beyond] * DETOUR_FACTOR
        candidates["relative_cost"][is_beyond] = 1.0
        stem_m = tree.labels["bridge_m"][tree.nodes[-NEUTRAL_SAMPLE_SIZE:]].min()
        candidates["bridge_m"][is_beyond] = stem_m + graph.dead_end_depths_m[nodes[is_beyond]]
        is_reachable = graph.component_lengths_m[nodes] == router.start.component_length_m
    return candidates.compress(is_reachable & (candidates["distance_m"] <= radius_m))


def _draw_neutral_nodes(graph: Graph, nodes: Integers, rng: np.random.Generator) -> Integers:
    """Draw from `nodes`, leaving out those on main roads and in car parks if there are others."""
    drawn = nodes[rng.integers(len(nodes), size=NEUTRAL_SAMPLE_SIZE)]
    arcs = graph.arcs.take(graph.nodes["first_arc"][drawn])
    pleasant = drawn[arcs["cost"] <= UNPLEASANT_COST_FACTOR * arcs["length_m"]]
    return pleasant.take(np.arange(NEUTRAL_SAMPLE_SIZE), mode="wrap") if len(pleasant) else drawn


def get_stem_length_m(candidates: Records) -> float:
    """Return the length of the dead end that leads from the start to most candidates."""
    return float(np.sort(candidates["bridge_m"])[len(candidates) // 4]) if len(candidates) else 0.0
