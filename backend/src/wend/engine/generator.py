"""Generates a route in up to four attempts of selecting, connecting and fitting."""

import hashlib
import math
from dataclasses import replace
from typing import NamedTuple

import numpy as np

from wend.engine import rules, weights
from wend.engine.arrays import compute_norms
from wend.engine.description.assembly import assemble_route
from wend.engine.description.models import GeneratedRoute
from wend.engine.errors import (
    DistanceTooShortError,
    NoRouteFoundError,
    NoStepFreeRouteError,
    RegionTooSmallError,
    RoutingError,
)
from wend.engine.models import GenerationRequest
from wend.engine.network.graph import Graph
from wend.engine.network.snapping import Snap
from wend.engine.planning.candidates import find_candidates
from wend.engine.planning.context import Context, build_context
from wend.engine.planning.fitting import fit_path
from wend.engine.planning.legs import connect_targets
from wend.engine.planning.objective import Rank, build_objective
from wend.engine.planning.path import Path
from wend.engine.planning.plan import RoutePlan
from wend.engine.planning.selection import select_targets
from wend.engine.planning.waypoints import build_plan
from wend.engine.search.models import SearchScope
from wend.engine.search.tree import TreePair


class AcceptedPath(NamedTuple):
    rank: Rank
    path: Path
    radius_m: float


def generate_route(
    graph: Graph, trees: TreePair, start: Snap, request: GenerationRequest
) -> GeneratedRoute:
    """Return the best route within 10% of the requested distance.

    `start` is the point of any way that is nearest to the itinerary's start.

    Raises:
        RoutingError: The subclass names why there is no route.
    """
    if request.options.step_free and not graph.has_way_attributes:
        raise NoStepFreeRouteError("The region does not record steps; import it again.")
    try:
        plan = _plan_route(graph, trees, start, request)
    except DistanceTooShortError:
        raise
    except RoutingError as error:
        if not request.options.step_free:
            raise
        # If steps are not the cause, this raises the error that names it.
        with_steps = replace(request, options=replace(request.options, step_free=False))
        _plan_route(graph, trees, start, with_steps)
        raise NoStepFreeRouteError("Every route of this request has steps.") from error
    return assemble_route(graph, plan, request)


def _plan_route(
    graph: Graph, trees: TreePair, start: Snap, request: GenerationRequest
) -> RoutePlan:
    rng = np.random.default_rng(int.from_bytes(hashlib.sha256(request.seed.encode()).digest()[:16]))
    context = build_context(graph, trees, start, request)
    for accepted in sorted(_run_attempts(context, rng), key=lambda accepted: accepted.rank):
        if plan := build_plan(context, accepted.path, accepted.radius_m, rng):
            return plan
    raise _build_routing_error(context)


def _run_attempts(context: Context, rng: np.random.Generator) -> list[AcceptedPath]:
    """Return the accepted paths, stopping at the first that meets the objective's targets."""
    first_candidates = find_candidates(context, context.first_radius_m, rng, is_exhaustive=False)
    candidates, attempt_count = first_candidates, rules.MAX_ATTEMPTS
    if not candidates.has_new_place():
        expanded = find_candidates(context, context.max_radius_m, rng, is_exhaustive=False)
        if len(expanded.pois) > len(candidates.pois):
            # The attempt with the first radius ends here.
            candidates, attempt_count = expanded, attempt_count - 1
    objective = build_objective(context, first_candidates, candidates)

    accepted: list[AcceptedPath] = []
    radius_m = candidates.radius_m
    for attempt in range(attempt_count):
        is_last_resort = attempt == attempt_count - 1 and not accepted
        if is_last_resort:
            context = context.scale_prices(
                comfort=weights.COMFORT_RELAXATION_FACTOR, hazards=weights.LAST_RESORT_HAZARD_FACTOR
            )
        if radius_m != candidates.radius_m or is_last_resort:
            # Measure every walk, in case a river or a motorway made the estimates wrong.
            candidates = find_candidates(context, radius_m, rng, is_exhaustive=True)

        if is_last_resort and context.shortest_path:
            draft: Path | None = context.shortest_path
        else:
            targets = select_targets(context, candidates, rng, is_retry=attempt > 0)
            draft = connect_targets(context, targets, radius_m, candidates.familiarity)
        path = draft and fit_path(context, objective, candidates, draft)

        if path and objective.is_accepted(path):
            accepted.append(AcceptedPath(objective.rank_path(path), path, radius_m))
            if objective.meets_stop_criteria(path, weights.MAX_REROUTE_STEPS * (attempt + 1)):
                break
            if path.retraced_ratio <= weights.RETRY_RETRACED_RATIO and objective.is_safe(path):
                continue  # The radius fits; the next attempt only draws other targets.
            context = context.scale_prices(retracing=weights.RETRY_RETRACE_FACTOR)
        is_too_long = draft is None or draft.length_m > context.requested_m
        radius_m = _adjust_radius_m(context, radius_m, is_too_long=is_too_long)
        if is_too_long and context.shortest_path:
            context = context.scale_prices(comfort=weights.COMFORT_RELAXATION_FACTOR)
    return accepted


def _adjust_radius_m(context: Context, radius_m: float, *, is_too_long: bool) -> float:
    if radius_m == context.max_radius_m:
        return context.first_radius_m
    if is_too_long:
        return radius_m * weights.RADIUS_SHRINK_FACTOR
    return min(radius_m * weights.RADIUS_EXPANSION_FACTOR, context.max_radius_m)


def _build_routing_error(context: Context) -> RoutingError:
    """Return RegionTooSmallError if `reach_m` is less than `needed_m`, else NoRouteFoundError."""
    router, requested_m = context.router, context.requested_m
    # A loop needs the diameter of its circle.
    needed_m = requested_m * (1 / math.pi if context.has_fixed_end else rules.ONE_WAY_RADIUS_RATIO)
    x, y = router.centre.tolist()
    tree = router.grow_tree(
        router.create_edge_terminal(context.anchors[0]), SearchScope(x, y, 2 * requested_m)
    )
    reach_m = compute_norms(context.graph.get_positions(tree.nodes) - router.centre).max()
    if reach_m < needed_m:
        return RegionTooSmallError(
            f"The network reaches {reach_m:.0f} m from the start; the route needs {needed_m:.0f} m."
        )
    return NoRouteFoundError(
        f"None of {rules.MAX_ATTEMPTS} attempts came within 10% of {requested_m:.0f} m."
    )
