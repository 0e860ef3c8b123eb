"""Finds the POIs and neutral points that an attempt may choose from."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Floats, Integers, compute_norms
from wend.engine.graph import CATEGORIES, find_in_square
from wend.engine.models import Category
from wend.engine.path import NEUTRAL
from wend.engine.raster import FAMILIAR_LAYER, read_raster
from wend.engine.router import Router
from wend.engine.search import SearchScope

NEUTRAL_SAMPLE_SIZE = 96
# The walk to a candidate may leave the radius by this factor.
SEARCH_RADIUS_FACTOR = 1.25
MIN_SEARCH_RADIUS_M = 400.0
# The longest walk to a candidate, as a fraction of the requested length.
MAX_LOOP_REACH = 0.5
MAX_ONE_WAY_REACH = 1.0


@dataclass(frozen=True, slots=True)
class Candidates:
    """Parallel arrays: first the access points of POIs, then neutral points.

    Attributes:
        positions: Relative to the start.
        walk_lengths_m: The length of the cheapest path from the start.
        bridge_lengths_m: The part of that path which a loop would have to retrace.
        familiarities: 0 to 1.
    """

    nodes: Integers
    access_points: Integers
    pois: Integers
    categories: Integers
    weights: Floats
    positions: Floats
    walk_lengths_m: Floats
    bridge_lengths_m: Floats
    familiarities: Floats
    access_count: int


def find_candidates(
    router: Router, categories: Sequence[Category], radius_m: float, rng: np.random.Generator
) -> Candidates:
    """Return the candidates within `radius_m` of the start that a walker can reach."""
    graph, start = router.graph, router.start.position
    tree = router.grow_tree(
        router.get_start_origins(),
        SearchScope(
            *start.tolist(),
            max_length_m=router.requested_m
            * (MAX_LOOP_REACH if router.loop else MAX_ONE_WAY_REACH),
            max_distance_m=max(radius_m * SEARCH_RADIUS_FACTOR, MIN_SEARCH_RADIUS_M),
        ),
    )

    access_points = find_in_square(graph.access_keys, start, radius_m)
    is_chosen = np.array([not categories or category in categories for category in CATEGORIES])
    access_points = access_points[is_chosen[graph.access_points["category"][access_points]]]
    access_points = access_points[tree.has_nodes(graph.access_points["node"][access_points])]
    neutral_nodes = tree.nodes[rng.integers(len(tree.nodes), size=NEUTRAL_SAMPLE_SIZE)]

    nodes = np.concatenate((graph.access_points["node"][access_points], neutral_nodes))
    positions = graph.get_positions(nodes)
    is_inside = compute_norms(positions - start) <= radius_m
    access_points = access_points[is_inside[: len(access_points)]]
    nodes, positions = nodes[is_inside], positions[is_inside]
    records = graph.access_points.take(access_points)

    def pad_neutral(values: Integers | Floats, neutral_value: float) -> np.ndarray:
        padded = np.full(len(nodes), neutral_value)
        padded[: len(values)] = values
        return padded

    return Candidates(
        nodes=nodes,
        access_points=pad_neutral(access_points, NEUTRAL),
        pois=pad_neutral(records["poi"], NEUTRAL),
        categories=pad_neutral(records["category"], len(CATEGORIES)),
        weights=pad_neutral(records["weight"], 1.0),
        positions=positions - start,
        walk_lengths_m=tree.labels["length_m"][nodes],
        bridge_lengths_m=tree.labels["bridge_m"][nodes],
        familiarities=read_raster(router.raster, FAMILIAR_LAYER, positions) / 255,
        access_count=len(access_points),
    )
