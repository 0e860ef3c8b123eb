"""Local search that brings a path to the requested length and removes its retracing."""

import math

import numpy as np

from wend.engine.arrays import Records
from wend.engine.network.polyline import SAMPLE_SPACING_M
from wend.engine.planning.objective import Objective
from wend.engine.planning.path import NEUTRAL, Path
from wend.engine.planning.rerouting import reroute_section
from wend.engine.planning.router import Router
from wend.engine.search.shortest_path import accumulate_scenery_m

MAX_CLEAN_STEPS = 6
MAX_FORCED_STEPS = 2
MAX_SECTION_LEGS = 3


def fit_path(router: Router, objective: Objective, candidates: Records, path: Path) -> Path:
    """Reroute one section at a time; a spur is the last resort for reaching the length."""
    path, best_path = _improve_path(router, objective, candidates, path, is_forced=False)
    if objective.is_accurate(best_path):
        return best_path
    _, forced_path = _improve_path(router, objective, candidates, path, is_forced=True)
    return min(best_path, forced_path, key=objective.rank_path)


def _improve_path(
    router: Router,
    objective: Objective,
    candidates: Records,
    path: Path,
    *,
    is_forced: bool,
) -> tuple[Path, Path]:
    """Return the path that the search ended on, and the best accepted one that it passed."""
    best_path = path
    best_rank = objective.rank_path(path)
    penalty, sections = best_rank[1], None
    tried_remainders: set[tuple[bytes, bytes]] = set()
    for step in range(MAX_FORCED_STEPS if is_forced else MAX_CLEAN_STEPS):
        if objective.is_good(best_path, step):
            break
        if sections is None:
            sections = _rank_sections(router, path)
        if not sections:
            break
        first, last = sections.pop()
        # The arcs that stay decide a section's replacement, so a second try gains nothing.
        remainder = (
            path.arcs[: path.stops[first].arc_index].tobytes(),
            path.arcs[path.stops[last].arc_index :].tobytes(),
        )
        if remainder in tried_remainders:
            continue
        tried_remainders.add(remainder)
        rerouted = reroute_section(router, candidates, path, first, last, is_forced=is_forced)
        if rerouted is None:
            continue
        rank = objective.rank_path(rerouted)
        if rank < best_rank:
            best_path, best_rank = rerouted, rank
        if rank[1] < penalty:
            path, penalty, sections = rerouted, rank[1], None
    return path, best_path


def _rank_sections(router: Router, path: Path) -> list[tuple[int, int]]:
    """Return (first stop, last stop) pairs, the most promising to reroute last.

    A long section with distant ends has the most alternatives. One that repeats ground or
    holds a spur needs rerouting most; one with scenery or POIs has the most to lose.
    """
    arc_indices = [stop.arc_index for stop in path.stops]
    offsets_m = [sample * SAMPLE_SPACING_M for sample in path.stop_samples]
    repeated_m = [
        int(np.count_nonzero(path.is_repeated[:sample])) * SAMPLE_SPACING_M
        for sample in path.stop_samples
    ]
    positions = path.samples.take(path.stop_samples, axis=0).tolist()
    scenic_m = (
        accumulate_scenery_m(router.graph.arcs, path.arcs, router.model).take(arc_indices).tolist()
    )
    surplus_m = path.length_m - router.requested_m

    ranked = []
    for first in range(len(path.stops) - 1):
        dropped_poi_count = 0
        for last in range(first + 1, min(first + MAX_SECTION_LEGS + 1, len(path.stops))):
            section_m = offsets_m[last] - offsets_m[first]
            straight_m = math.dist(positions[first], positions[last])
            if section_m - surplus_m >= straight_m:
                begin, end = arc_indices[first], arc_indices[last]
                spur_count = sum(begin < index < end for index in path.spur_indices)
                priority = (
                    min(section_m, 0.35 * router.requested_m)
                    + 0.5 * straight_m
                    - (scenic_m[last] - scenic_m[first])
                    + 4 * (repeated_m[last] - repeated_m[first])
                    + (0.5 * spur_count - 0.3 * dropped_poi_count - 0.1 * (last - first))
                    * router.requested_m
                )
                ranked.append((priority, first, last))
            dropped_poi_count += path.stops[last].access_point != NEUTRAL
    return [(first, last) for _, first, last in sorted(ranked)]
