"""What makes one path of a request better than another."""

from dataclasses import dataclass

from wend.engine.planning.path import Path

# Just under the specified 10%, so that rounding the distance cannot move it outside.
ACCEPTED_ERROR = 0.098
ACCURATE_ERROR = 0.028
# An out-and-back walk retraces half of its length; more means walking in circles.
MAX_RETRACED_RATIO = 0.6
POOR_RETRACED_RATIO = 0.097
GOOD_RETRACED_RATIO = 0.04
# Every loop runs alongside itself near the start and at crossings.
ALONGSIDE_ALLOWANCE_M = 100.0
GOOD_ALONGSIDE_RATIO = 0.018
# The standard relaxes by this much with each step that fails to meet it.
RELAXATION_PER_STEP = 0.006


@dataclass(frozen=True, slots=True)
class Objective:
    """Ranks the paths of one request.

    Attributes:
        requires_poi: Whether a POI of the chosen categories is within reach.
        stem_ratio: The fraction that any loop retraces to leave a dead end at the start.
    """

    requested_m: float
    requires_poi: bool
    stem_ratio: float

    def is_accepted(self, path: Path) -> bool:
        return self._get_error(path) <= ACCEPTED_ERROR and path.retraced_ratio <= MAX_RETRACED_RATIO

    def is_accurate(self, path: Path) -> bool:
        return self._get_error(path) <= ACCURATE_ERROR

    def is_good(self, path: Path, step_count: int) -> bool:
        """Return whether to stop looking for a better path after `step_count` steps."""
        relaxation = RELAXATION_PER_STEP * step_count
        max_ratio = self.stem_ratio + GOOD_RETRACED_RATIO + relaxation
        max_alongside_ratio = (
            ALONGSIDE_ALLOWANCE_M / self.requested_m + GOOD_ALONGSIDE_RATIO + relaxation / 2
        )
        return (
            self.is_accurate(path)
            and not path.spur_indices
            and (path.poi_count > 0 or not self.requires_poi)
            and path.retraced_ratio <= max_ratio
            and path.repeated_ratio - path.retraced_ratio <= max_alongside_ratio
            and not self._has_avoidable_retrace(path)
        )

    def _has_avoidable_retrace(self, path: Path) -> bool:
        return self.stem_ratio < POOR_RETRACED_RATIO < path.retraced_ratio

    def compute_penalty(self, path: Path) -> float:
        """Weigh the faults of `path`; lower is better.

        By these weights a spur is worse than a clean route that is 5% off, and missing every
        chosen place is worse than retracing a fifth of the route.
        """
        return (
            1.5 * self._get_error(path)
            + 0.1 * (not self.is_accurate(path))
            + 1.2 * path.retraced_ratio
            + 1.8 * path.repeated_ratio
            + 0.3 * (path.retraced_ratio > POOR_RETRACED_RATIO)
            + 1.2 * path.excess_cost_m / self.requested_m
            + 0.5 * path.familiarity
            + 0.11 * len(path.spur_indices)
            + (1.0 if self.requires_poi else 0.05) * (path.poi_count == 0)
            + 0.1 * (path.poi_count < 2)
            - 0.02 * path.poi_count
            - 0.12 * max(path.category_count - 1, 0)
        )

    def rank_path(self, path: Path) -> tuple[bool, float]:
        """Return a sort key that puts every accepted path before any other."""
        return not self.is_accepted(path), self.compute_penalty(path)

    def _get_error(self, path: Path) -> float:
        return abs(path.length_m / self.requested_m - 1)
