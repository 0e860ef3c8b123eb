"""A route under construction, and its measurements."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, Records, compile_kernel
from wend.engine.network.graph import Graph
from wend.engine.network.polyline import (
    SAMPLE_SPACING_M,
    find_repeated_samples,
    list_points,
    sample_line,
)
from wend.engine.network.raster import FAMILIAR_LAYER, Raster, average_raster
from wend.engine.network.snapping import Snap

NEUTRAL = -1
# Main roads, car parks and tunnels cost more than this per metre.
HIGH_COST_FACTOR = 1.65
# A path that returns to a junction within this distance has only turned around.
MAX_SMALL_CYCLE_M = 350.0


class Stop(NamedTuple):
    """The node between `arcs[arc_index - 1]` and `arcs[arc_index]` of a path.

    Attributes:
        access_point: The index in `Graph.access_points`, or NEUTRAL.
    """

    arc_index: int
    access_point: int


@dataclass(frozen=True, slots=True)
class Path:
    """Arcs from the start; the first arc, and a loop's last, are walked only in part.

    Attributes:
        stops: In walking order, from the start to the end, both included.
        stop_samples: Per stop, the index of the sample at or just before it.
        offsets_m: The distance from the start to the beginning of each arc, then to the end.
        samples: A position every SAMPLE_SPACING_M.
        is_repeated: Per sample, whether another part of the path covers or adjoins it.
        spur_indices: The arcs at which it turns back, other than at a POI on a dead end.
        retraced_ratio: The fraction that covers the ground of an earlier part.
        repeated_ratio: The same, plus the fraction that runs alongside an earlier part.
        excess_cost_m: The cost of its ways in excess of HIGH_COST_FACTOR.
        familiarity: 0 to 1, the mean over its length.
    """

    arcs: Integers
    stops: list[Stop]
    stop_samples: list[int]
    offsets_m: Floats
    samples: Floats
    is_repeated: Booleans
    spur_indices: list[int]
    poi_count: int
    category_count: int
    length_m: float
    retraced_ratio: float
    repeated_ratio: float
    excess_cost_m: float
    green_m: float
    familiarity: float

    def get_poi_stops(self) -> list[Stop]:
        return [stop for stop in self.stops if stop.access_point != NEUTRAL]


def measure_path(
    graph: Graph, raster: Raster, start: Snap, arcs: Integers, stops: list[Stop], *, loop: bool
) -> Path:
    skipped_m = start.get_skipped_m(int(arcs[0]))
    unused_m = start.get_remaining_m(int(arcs[-1])) if loop else 0.0
    offsets_m, excess_cost_m, green_m, reversal_indices = _measure_arcs(
        graph.arcs, arcs, skipped_m, unused_m
    )
    length_m = float(offsets_m[-1])
    samples = sample_arcs(graph, arcs, skipped_m, length_m)
    is_repeated, retraced_count, repeated_count = find_repeated_samples(samples)
    poi_indices = [stop.arc_index for stop in stops if stop.access_point != NEUTRAL]
    categories = graph.access_points["category"]
    return Path(
        arcs=arcs,
        stops=stops,
        stop_samples=[
            min(int(offsets_m.item(index) / SAMPLE_SPACING_M), len(samples) - 1)
            for index, _ in stops
        ],
        offsets_m=offsets_m,
        samples=samples,
        is_repeated=is_repeated,
        spur_indices=[
            index
            for index in reversal_indices
            if not (index in poi_indices and graph.arcs["is_bridge"][arcs[index]])
        ],
        excess_cost_m=excess_cost_m,
        green_m=green_m,
        familiarity=average_raster(raster, FAMILIAR_LAYER, samples),
        poi_count=len(poi_indices),
        category_count=len(
            {categories.item(stop.access_point) for stop in stops if stop.access_point != NEUTRAL}
        ),
        length_m=length_m,
        repeated_ratio=repeated_count / max(len(samples), 1),
        retraced_ratio=retraced_count / max(len(samples), 1),
    )


def sample_arcs(graph: Graph, arcs: Integers, start_m: float, length_m: float) -> Floats:
    line = graph.point_positions.take(list_points(graph.shapes, arcs), axis=0)
    return sample_line(line, start_m, max(length_m, 0.0))


@compile_kernel
def _measure_arcs(
    records: Records, arcs: Integers, skipped_m: float, unused_m: float
) -> tuple[Floats, float, float, list[int]]:
    """Return the fields `offsets_m`, `excess_cost_m` and `green_m`, and the arcs that turn around.

    The path leaves out `skipped_m` of its first arc and `unused_m` of its last.
    """
    offsets_m = np.zeros(len(arcs) + 1)
    excess_cost_m = green_m = 0.0
    for index, arc in enumerate(arcs):
        walked_m = (
            records[arc]["length_m"]
            - skipped_m * (index == 0)
            - unused_m * (index == len(arcs) - 1)
        )
        offsets_m[index + 1] = offsets_m[index] + walked_m
        green_m += walked_m * records[arc]["green"] / 255
        excess_cost_m += max(
            records[arc]["cost"] - HIGH_COST_FACTOR * records[arc]["length_m"], 0.0
        )
    return offsets_m, excess_cost_m, green_m, _find_reversals(records, arcs, offsets_m)


@compile_kernel
def _find_reversals(records: Records, arcs: Integers, offsets_m: Floats) -> list[int]:
    """Return the arcs that begin by turning around, or halfway round a small cycle."""
    indices = []
    earliest = 1
    for index in range(1, len(arcs)):
        if arcs[index] == records[arcs[index - 1]]["twin"]:
            indices.append(index)
            earliest = index
        node = records[arcs[index - 1]]["head"]
        first = index - 1
        while first >= earliest and offsets_m[index] - offsets_m[first] <= MAX_SMALL_CYCLE_M:
            if records[arcs[first - 1]]["head"] == node:
                indices.append((first + index) // 2)
                earliest = index
            first -= 1
    return indices
