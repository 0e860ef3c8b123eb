"""Local search that brings a path to the requested length and removes its worst parts."""

import math

import numpy as np

from wend.engine import weights
from wend.engine.network.polyline import SAMPLE_SPACING_M
from wend.engine.planning.candidates import Candidates
from wend.engine.planning.context import Context
from wend.engine.planning.objective import Objective
from wend.engine.planning.path import Path, Stop
from wend.engine.planning.rerouting import reroute_section


def fit_path(context: Context, objective: Objective, candidates: Candidates, path: Path) -> Path:
    """Reroute one section at a time; a spur is the last resort for reaching the length."""
    path, best_path = _improve_path(context, objective, candidates, path, is_forced=False)
    if objective.is_accurate(best_path):
        return best_path
    _, forced_path = _improve_path(context, objective, candidates, path, is_forced=True)
    return min(best_path, forced_path, key=objective.rank_path)


def _improve_path(
    context: Context, objective: Objective, candidates: Candidates, path: Path, *, is_forced: bool
) -> tuple[Path, Path]:
    """Return the path that the search ended on, and the best accepted one that it passed."""
    best_path, best_rank = path, objective.rank_path(path)
    penalty, sections = best_rank.penalty, None
    tried_remainders: set[tuple[bytes, bytes]] = set()
    for step in range(weights.MAX_FORCED_STEPS if is_forced else weights.MAX_REROUTE_STEPS):
        if objective.meets_stop_criteria(best_path, step):
            break
        if sections is None:
            sections = _rank_sections(context, path)
        while sections and _get_remainder(path, *sections[-1]) in tried_remainders:
            sections.pop()
        if not sections:
            break
        first, last = sections.pop()
        tried_remainders.add(_get_remainder(path, first, last))
        rerouted = reroute_section(context, candidates, path, first, last, is_forced=is_forced)
        if rerouted is None:
            continue
        rank = objective.rank_path(rerouted)
        if rank < best_rank:
            best_path, best_rank = rerouted, rank
        if rank.penalty < penalty:
            path, penalty, sections = rerouted, rank.penalty, None
    return path, best_path


def _get_remainder(path: Path, first: int, last: int) -> tuple[bytes, bytes]:
    """Return the arcs outside a section. They decide its replacement, so one try is enough."""
    return (
        path.arcs[: path.stops[first].arc_index].tobytes(),
        path.arcs[path.stops[last].arc_index :].tobytes(),
    )


def _rank_sections(context: Context, path: Path) -> list[tuple[int, int]]:
    """Return (first stop, last stop) pairs with no anchor between, the most promising last.

    A long section with distant ends has the most alternatives, though a very long one is slow
    to search. One with many faults needs them most. Each stop that it drops counts against it.
    """
    requested_m, stops = context.requested_m, path.stops
    offsets_m = [path.get_offset_m(stop) for stop in stops]
    sample_indices = [path.get_sample_index(stop) for stop in stops]
    positions = path.samples.take(sample_indices, axis=0).tolist()
    faults = _accumulate_faults(path, sample_indices, requested_m)
    loss_ratios = _list_loss_ratios(context, stops)
    surplus_m = path.length_m - requested_m

    ranked = []
    for first in range(len(stops) - 1):
        loss_m = 0.0
        for last in range(first + 1, min(first + weights.MAX_SECTION_LEGS + 1, len(stops))):
            section_m = offsets_m[last] - offsets_m[first]
            span_m = math.dist(positions[first], positions[last])
            if section_m - surplus_m >= span_m:
                freedom_m = weights.SPAN_PRIORITY * span_m - abs(
                    section_m - weights.IDEAL_SECTION_M
                )
                ranked.append((freedom_m + faults[last] - faults[first] - loss_m, first, last))
            if stops[last].anchor:
                break
            loss_m += loss_ratios[last] * requested_m
    return [(first, last) for _, first, last in sorted(ranked)]


def _list_loss_ratios(context: Context, stops: list[Stop]) -> list[float]:
    """Return, per stop, the priority that a section loses by dropping it."""
    categories = [stop.poi.category for stop in stops if stop.poi]
    needs_each_category = len(set(context.request.categories)) > 1
    ratios = []
    for stop in stops:
        ratio = weights.LEG_PRIORITY_RATIO
        if stop.poi:
            ratio += weights.DROPPED_POI_PRIORITY_RATIO
            ratio += weights.DROPPED_WEIGHT_PRIORITY_RATIO * stop.poi.weight
            if needs_each_category and categories.count(stop.poi.category) == 1:
                ratio += weights.DROPPED_CATEGORY_PRIORITY_RATIO
        ratios.append(ratio)
    return ratios


def _accumulate_faults(path: Path, sample_indices: list[int], requested_m: float) -> list[float]:
    """Return, per stop, the priority that the faults before it add up to, less the scenery."""
    arc_indices = [stop.arc_index for stop in path.stops]
    totals = path.totals.take(arc_indices)
    repeated_m = SAMPLE_SPACING_M * path.is_repeated.cumsum().take(sample_indices)
    priorities = (
        totals["hazard_cost"]
        + weights.DISCOMFORT_PRIORITY * totals["discomfort_cost"]
        - totals["scenery_saving"]
        + weights.REPEAT_PRIORITY * repeated_m
    )
    if path.spur_indices:
        spur_counts = np.searchsorted(sorted(path.spur_indices), arc_indices)
        priorities += weights.SPUR_PRIORITY_RATIO * requested_m * spur_counts
    result: list[float] = priorities.tolist()
    return result
