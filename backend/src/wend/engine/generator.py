"""Generates a route in up to four attempts of selecting, connecting and fitting."""

import hashlib
import math

import numpy as np

from wend.engine.arrays import Records, compute_norms
from wend.engine.description.assembly import assemble_route
from wend.engine.description.models import GeneratedRoute
from wend.engine.errors import NoRouteFoundError, RegionTooSmallError, RoutingError
from wend.engine.models import GenerationRequest
from wend.engine.network.graph import Graph
from wend.engine.network.snapping import Snap
from wend.engine.planning.candidates import find_candidates, get_stem_length_m
from wend.engine.planning.fitting import MAX_CLEAN_STEPS, fit_path
from wend.engine.planning.legs import connect_targets
from wend.engine.planning.objective import POOR_RETRACED_RATIO, Objective
from wend.engine.planning.path import NEUTRAL, Path, Stop
from wend.engine.planning.router import Router
from wend.engine.planning.selection import select_targets
from wend.engine.planning.waypoints import build_plan
from wend.engine.search.shortest_path import SearchScope
from wend.engine.search.tree import TreePair

MAX_ATTEMPTS = 4
ONE_WAY_RADIUS_RATIO = 0.6
SHRINK_FACTOR = 0.75
EXPAND_FACTOR = 1.3


def generate_route(
    graph: Graph, trees: TreePair, start: Snap, request: GenerationRequest
) -> GeneratedRoute:
    """Return the best route within 10% of the requested distance.

    Raises:
        RegionTooSmallError: The network around `start` cannot hold the distance.
        NoRouteFoundError: No attempt was accepted.
    """
    router = Router(graph, trees, start, request)
    rng = np.random.default_rng(int.from_bytes(hashlib.sha256(request.seed.encode()).digest()[:16]))
    radius_m = router.requested_m * (
        1 / math.tau if request.itinerary.is_loop else ONE_WAY_RADIUS_RATIO
    )
    candidates = find_candidates(router, request.categories, radius_m, rng, is_retry=False)
    objective = _build_objective(router, request, candidates)
    accepted: list[tuple[Path, float]] = []
    tried_keys: set[tuple[bytes, tuple[Stop, ...]]] = set()
    for attempt in range(MAX_ATTEMPTS):
        if attempt:
            candidates = find_candidates(router, request.categories, radius_m, rng, is_retry=True)
        if not len(candidates):
            radius_m *= EXPAND_FACTOR
            continue
        targets = select_targets(
            router, candidates, request.excluded_signatures, rng, is_retry=attempt > 0
        )
        path = connect_targets(router, targets, radius_m)
        is_too_long = path is None or path.length_m > router.requested_m
        if path is not None and len(path.samples) and _get_key(path) not in tried_keys:
            tried_keys.add(_get_key(path))
            path = fit_path(router, objective, candidates, path)
            if objective.is_accepted(path):
                accepted.append((path, radius_m))
                if objective.is_good(path, MAX_CLEAN_STEPS * (attempt + 1)):
                    break
                if path.retraced_ratio <= POOR_RETRACED_RATIO:
                    continue  # The radius fits; another draw may only polish the route.
        radius_m *= SHRINK_FACTOR if is_too_long else EXPAND_FACTOR

    for path, radius_m in sorted(accepted, key=lambda result: objective.compute_penalty(result[0])):
        plan = build_plan(graph, start, path, request, radius_m, rng)
        if plan is not None:
            return assemble_route(graph, plan, request)
    raise _explain_failure(router)


def _get_key(path: Path) -> tuple[bytes, tuple[Stop, ...]]:
    """Identify `path`; in a sparse network several attempts connect the same one."""
    return path.arcs.tobytes(), tuple(path.stops)


def _build_objective(router: Router, request: GenerationRequest, candidates: Records) -> Objective:
    return Objective(
        requested_m=router.requested_m,
        requires_poi=bool(request.categories) and bool((candidates["poi"] != NEUTRAL).any()),
        stem_ratio=router.loop * get_stem_length_m(candidates) / router.requested_m,
    )


def _explain_failure(router: Router) -> RoutingError:
    """Blame the region if its network ends before the furthest point that the route needs."""
    needed_m = router.requested_m * (1 / math.pi if router.loop else ONE_WAY_RADIUS_RATIO)
    start = router.start.position
    x, y = start.tolist()
    tree = router.grow_tree(router.get_start_origins(), SearchScope(x, y, 2 * router.requested_m))
    reach_m = compute_norms(router.graph.get_positions(tree.nodes) - start).max()
    if reach_m < needed_m:
        return RegionTooSmallError(
            f"The network reaches {reach_m:.0f} m from the start; the route needs {needed_m:.0f} m."
        )
    return NoRouteFoundError(
        f"None of {MAX_ATTEMPTS} attempts came within 10% of {router.requested_m:.0f} m."
    )
