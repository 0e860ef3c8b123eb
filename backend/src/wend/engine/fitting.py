"""Local search that brings a path to the requested length and removes its retracing."""

import math
from dataclasses import dataclass

import numpy as np

from wend.engine.path import NEUTRAL, Path
from wend.engine.polyline import SAMPLE_SPACING_M, find_retraced_samples
from wend.engine.rerouting import reroute_section
from wend.engine.router import Router

ACCEPTED_ERROR = 0.1
# Rounding the reported distance must not move it outside ACCEPTED_ERROR.
ERROR_MARGIN = 0.002
GOOD_ERROR = 0.025
GOOD_RETRACED_RATIO = 0.04
POOR_RETRACED_RATIO = 0.095

# The error cost of each step. The last steps accept a spur where nothing else fits.
CLEAN_STEPS = (1.5,) * 6
FORCED_STEPS = (8.0,) * 3


@dataclass(frozen=True, slots=True)
class Objective:
    """Ranks the paths of one request.

    Attributes:
        no_match_penalty: The penalty of a path that visits no POI.
        unavoidable_ratio: The fraction that any loop retraces to leave a dead end at the start.
    """

    requested_m: float
    no_match_penalty: float
    unavoidable_ratio: float

    def get_error(self, path: Path) -> float:
        return abs(path.length_m / self.requested_m - 1)

    def is_accepted(self, path: Path) -> bool:
        return self.get_error(path) <= ACCEPTED_ERROR - ERROR_MARGIN

    def is_good(self, path: Path, max_retraced_ratio: float = GOOD_RETRACED_RATIO) -> bool:
        if self.unavoidable_ratio < POOR_RETRACED_RATIO:
            limit = min(self.unavoidable_ratio + max_retraced_ratio, POOR_RETRACED_RATIO)
        else:
            limit = self.unavoidable_ratio + max_retraced_ratio
        return (
            self.get_error(path) <= GOOD_ERROR
            and path.retraced_ratio <= limit
            and not path.spur_count
        )

    def compute_penalty(self, path: Path) -> float:
        error = self.get_error(path)
        poi_count = len(path.get_poi_stops())
        return (
            1.5 * error
            + 0.06 * (error > GOOD_ERROR)
            + 4 * path.retraced_ratio
            + 0.15 * (path.retraced_ratio > POOR_RETRACED_RATIO)
            + 0.05 * path.spur_count
            + self.no_match_penalty * (poi_count == 0)
            + 0.1 * (poi_count < 2)  # noqa: PLR2004
            - 0.03 * poi_count
        )

    def rank_path(self, path: Path) -> tuple[bool, float]:
        """Return a sort key that puts every accepted path before any other."""
        return not self.is_accepted(path), self.compute_penalty(path)


def fit_path(router: Router, objective: Objective, path: Path) -> Path:
    """Reroute one section at a time, keeping each result that improves on `path`."""
    best_path = path
    for error_costs in (CLEAN_STEPS, FORCED_STEPS):
        is_forced = error_costs is FORCED_STEPS
        if is_forced and objective.get_error(best_path) <= GOOD_ERROR:
            break
        sections = _rank_sections(router, path)
        for error_cost in error_costs:
            if objective.is_good(best_path) or not sections:
                break
            candidate = reroute_section(router, path, *sections.pop(), error_cost)
            if candidate is None:
                continue
            best_path = min(best_path, candidate, key=objective.rank_path)
            if best_path is candidate or (
                not is_forced
                and objective.compute_penalty(candidate) < objective.compute_penalty(path)
            ):
                path = candidate
                sections = _rank_sections(router, path)
    return best_path


def _rank_sections(router: Router, path: Path) -> list[tuple[int, int]]:
    """Return (first stop, last stop) pairs, the most promising to reroute last."""
    # Both passes over a retraced stretch count, since rerouting either one removes it.
    is_repeated = path.is_retraced | find_retraced_samples(path.samples[::-1].copy())[::-1]
    repeated_m = np.concatenate(([0], is_repeated.cumsum())) * SAMPLE_SPACING_M
    stop_repeated_m = repeated_m.take(
        [path.get_sample_index(stop) for stop in path.stops], mode="clip"
    ).tolist()
    stop_offsets_m = path.offsets_m[[stop.arc_index for stop in path.stops]].tolist()
    surplus_m = path.length_m - router.requested_m

    ranked = []
    for first in range(len(path.stops) - 1):
        dropped_poi_count = 0
        for last in range(first + 1, min(first + 4, len(path.stops))):
            section_m = stop_offsets_m[last] - stop_offsets_m[first]
            straight_m = _get_straight_distance_m(path, first, last)
            if section_m - surplus_m >= 1.1 * straight_m:
                priority = (
                    min(section_m, 0.35 * router.requested_m)
                    + straight_m * 0.5
                    + 4 * (stop_repeated_m[last] - stop_repeated_m[first])
                    - (0.3 * dropped_poi_count + 0.1 * (last - first)) * router.requested_m
                )
                ranked.append((priority, first, last))
            dropped_poi_count += path.stops[last].access_point != NEUTRAL
    return [(first, last) for _, first, last in sorted(ranked)]


def _get_straight_distance_m(path: Path, first_stop: int, last_stop: int) -> float:
    return math.dist(
        path.get_position(path.stops[first_stop]), path.get_position(path.stops[last_stop])
    )
