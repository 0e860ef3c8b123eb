"""The climb along a line."""

import math
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel
from wend.engine.description.traversal import OFF_NETWORK, Traversal

# A grade over a shorter distance mostly shows the error of the elevation raster.
GRADE_DISTANCE_M = 50.0
MAX_PROFILE_POINT_COUNT = 120
# Heights are known on ways only, so a line with more than this share off them has none.
MAX_OFF_NETWORK_RATIO = 0.2


class Elevation(NamedTuple):
    ascent_m: float | None = None
    descent_m: float | None = None
    max_grade_percent: float | None = None
    profile: list[tuple[float, float]] | None = None


def measure_elevation(traversal: Traversal) -> Elevation:
    graph, line, length_m = traversal.graph, traversal.line, traversal.length_m
    if not graph.has_elevation:
        return Elevation()
    off_network_m = np.diff(traversal.offsets_m) @ (traversal.arcs == OFF_NETWORK)
    if off_network_m >= MAX_OFF_NETWORK_RATIO * length_m:
        return Elevation()

    heights_m = _interpolate_heights_m(
        graph.point_positions, graph.point_heights_m, traversal.shapes, line.arc_starts,
        line.positions,
    )  # fmt: skip
    is_known = np.isfinite(heights_m)
    offsets_m, heights_m = line.offsets_m[is_known], heights_m[is_known]
    rises_m = np.diff(heights_m)
    step_count = max(int(length_m / GRADE_DISTANCE_M), 1)
    graded_m = np.interp(np.linspace(0, length_m, step_count + 1), offsets_m, heights_m)
    max_grade = abs(np.diff(graded_m)).max() / max(length_m / step_count, GRADE_DISTANCE_M)
    samples_m = np.linspace(0, length_m, min(2 * step_count + 1, MAX_PROFILE_POINT_COUNT))
    profile_m = np.interp(samples_m, offsets_m, heights_m)
    return Elevation(
        ascent_m=round(float(rises_m[rises_m > 0].sum())),
        descent_m=round(float(-rises_m[rises_m < 0].sum())),
        max_grade_percent=round(100 * float(max_grade), 1),
        profile=list(zip(samples_m.round().tolist(), profile_m.round(1).tolist(), strict=True)),
    )


@compile_kernel
def _interpolate_heights_m(
    points: Floats, heights_m: Floats, shapes: Records, arc_starts: Integers, positions: Floats
) -> Floats:
    """Return the height of each position on its arc's shape; NaN off the network."""
    result_m = np.full(len(positions), math.nan)
    for arc in range(len(shapes)):
        first, last = shapes[arc]["first_point"], shapes[arc]["last_point"]
        for index in range(arc_starts[arc], arc_starts[arc + 1] + 1):
            best_m2 = math.inf
            for point in range(min(first, last), max(first, last)):
                x, y = (
                    positions[index, 0] - points[point, 0],
                    positions[index, 1] - points[point, 1],
                )
                dx = points[point + 1, 0] - points[point, 0]
                dy = points[point + 1, 1] - points[point, 1]
                fraction = min(max((x * dx + y * dy) / max(dx * dx + dy * dy, 1e-9), 0.0), 1.0)
                squared_m2 = (x - fraction * dx) ** 2 + (y - fraction * dy) ** 2
                if squared_m2 < best_m2:
                    rise_m = heights_m[point + 1] - heights_m[point]
                    best_m2, result_m[index] = squared_m2, heights_m[point] + fraction * rise_m
    return result_m
