"""What makes one path of a request better than another."""

from dataclasses import dataclass
from typing import NamedTuple

from wend.engine import rules, weights
from wend.engine.planning.candidates import Candidates
from wend.engine.planning.context import Context
from wend.engine.planning.path import Path


class Rank(NamedTuple):
    """A sort key that puts every accepted path before any other."""

    is_rejected: bool
    penalty: float


@dataclass(frozen=True, slots=True)
class Objective:
    """Ranks the paths of one request.

    Attributes:
        requires_poi: Whether a POI of the chosen categories is within reach.
        missed_poi_penalty: That of a path without any POI.
        dead_end_ratio: The fraction that any path retraces to leave dead ends at its anchors.
        hazard_cost: That of the hazards which no path can avoid.
    """

    requested_m: float
    requires_poi: bool
    missed_poi_penalty: float
    dead_end_ratio: float
    max_retraced_ratio: float
    target_familiarity: float
    hazard_cost: float

    def is_accepted(self, path: Path) -> bool:
        return (
            self._get_error(path) <= rules.MAX_ERROR_RATIO
            and path.retraced_ratio <= self.max_retraced_ratio
        )

    def is_accurate(self, path: Path) -> bool:
        return self._get_error(path) <= weights.ACCURATE_ERROR_RATIO

    def meets_stop_criteria(self, path: Path, step_count: int) -> bool:
        """Return whether to stop looking for a better path after `step_count` steps."""
        return (
            self.is_accurate(path)
            and (path.poi_count > 0 or not self.requires_poi)
            and self.is_safe(path)
            and self._has_clean_shape(path, step_count)
            and path.familiarity
            <= self.target_familiarity + weights.FAMILIARITY_RELAXATION * step_count
        )

    def is_safe(self, path: Path) -> bool:
        return path.hazard_cost <= self.hazard_cost + weights.HAZARD_TOLERANCE_COST

    def rank_path(self, path: Path) -> Rank:
        return Rank(not self.is_accepted(path), self._compute_penalty(path))

    def _has_clean_shape(self, path: Path, step_count: int) -> bool:
        max_retraced_ratio = (
            self.dead_end_ratio
            + weights.TARGET_RETRACED_RATIO
            + weights.RETRACED_RELAXATION * step_count
        )
        if self.dead_end_ratio < weights.RETRY_RETRACED_RATIO:
            max_retraced_ratio = min(max_retraced_ratio, weights.RETRY_RETRACED_RATIO)
        max_alongside_ratio = (
            weights.ALONGSIDE_ALLOWANCE_M / self.requested_m
            + weights.TARGET_ALONGSIDE_RATIO
            + weights.ALONGSIDE_RELAXATION * step_count
        )
        return (
            not path.spur_indices
            and path.retraced_ratio <= max_retraced_ratio
            and path.repeated_ratio - path.retraced_ratio <= max_alongside_ratio
        )

    def _compute_penalty(self, path: Path) -> float:
        length_penalty = weights.LENGTH_ERROR_PENALTY * self._get_error(
            path
        ) + weights.INACCURATE_PENALTY * (not self.is_accurate(path))
        shape_penalty = (
            weights.RETRACED_PENALTY * path.retraced_ratio
            + weights.REPEATED_PENALTY * path.repeated_ratio
            + weights.HIGH_RETRACE_PENALTY * (path.retraced_ratio > weights.RETRY_RETRACED_RATIO)
            + weights.SPUR_PENALTY * len(path.spur_indices)
        )
        # Per metre walked, so that a path gains nothing by being too short.
        length_m = max(path.length_m, 1.0)
        ground_penalty = (
            weights.HAZARD_PENALTY * path.hazard_cost
            + weights.DISCOMFORT_PENALTY * path.discomfort_cost / length_m
            - weights.SCENERY_REWARD * path.scenery_saving / length_m
            + weights.FAMILIARITY_PENALTY * path.familiarity
        )
        poi_penalty = (
            self.missed_poi_penalty * (path.poi_count == 0)
            + weights.SINGLE_POI_PENALTY * (path.poi_count < rules.MIN_WAYPOINTS)
            - weights.POI_REWARD * path.poi_count
            - weights.BEST_POI_REWARD * path.best_poi_weight
            - weights.CATEGORY_REWARD * max(path.category_count - 1, 0)
        )
        return length_penalty + shape_penalty + ground_penalty + poi_penalty

    def _get_error(self, path: Path) -> float:
        return abs(path.length_m / self.requested_m - 1)


def build_objective(context: Context, first: Candidates, expanded: Candidates) -> Objective:
    """`first` are the first attempt's candidates; `expanded` may lie within a larger radius."""
    has_categories = bool(context.request.categories)
    missed_poi_penalty = weights.NO_POI_PENALTY
    if has_categories and len(first.pois):
        missed_poi_penalty = weights.MISSED_POI_PENALTY
    elif has_categories and len(expanded.pois):
        missed_poi_penalty = weights.MISSED_DISTANT_POI_PENALTY

    stop_nodes = first.anchors["node"][1 : 1 + len(context.request.itinerary.required_stops)]
    dead_end_m = context.is_loop * first.dead_end_m + sum(
        context.router.dead_end_depths_m[stop_nodes].tolist()
    )
    max_retraced_ratio = weights.MAX_RETRACED_RATIO
    if context.shortest_path is not None:
        needed_ratio = context.shortest_path.retraced_ratio + weights.RETRACED_ALLOWANCE_RATIO
        max_retraced_ratio = max(max_retraced_ratio, needed_ratio)
    return Objective(
        requested_m=context.requested_m,
        requires_poi=has_categories and len(expanded.pois) > 0,
        missed_poi_penalty=missed_poi_penalty,
        dead_end_ratio=dead_end_m / context.requested_m,
        max_retraced_ratio=max_retraced_ratio,
        target_familiarity=max(weights.TARGET_FAMILIARITY, first.familiarity),
        # A loop meets them on its way out and again on its way back.
        hazard_cost=first.hazard_cost * (2 if context.is_loop else 1),
    )
