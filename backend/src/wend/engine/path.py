"""A route under construction, and its measurements."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers
from wend.engine.graph import Graph
from wend.engine.polyline import SAMPLE_SPACING_M, find_retraced_samples, list_points, sample_line
from wend.engine.snapping import Snap

NEUTRAL = -1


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
        offsets_m: The distance from the start to the beginning of each arc, then to the end.
        samples: A position every SAMPLE_SPACING_M.
        is_retraced: Per sample, whether it repeats an earlier part of the path.
        spur_count: How often the path turns around, other than at a POI on a dead end.
    """

    arcs: Integers
    stops: list[Stop]
    offsets_m: Floats
    samples: Floats
    is_retraced: Booleans
    spur_count: int
    length_m: float
    retraced_ratio: float

    def get_sample_index(self, stop: Stop) -> int:
        return int(self.offsets_m[stop.arc_index] / SAMPLE_SPACING_M)

    def get_position(self, stop: Stop) -> list[float]:
        """Return the (x, y) of `stop`, to within SAMPLE_SPACING_M."""
        position: list[float] = self.samples[
            min(self.get_sample_index(stop), len(self.samples) - 1)
        ].tolist()
        return position

    def get_poi_stops(self) -> list[Stop]:
        return [stop for stop in self.stops if stop.access_point != NEUTRAL]


def measure_path(
    graph: Graph, start: Snap, arcs: Integers, stops: list[Stop], *, loop: bool
) -> Path:
    twins = graph.arcs["twin"][arcs]
    skipped_m = start.get_skipped_m(int(arcs[0]))
    offsets_m = np.zeros(len(arcs) + 1)
    offsets_m[1:] = graph.arcs["length_m"][arcs].cumsum(dtype=np.float64) - skipped_m
    if loop:
        offsets_m[-1] -= start.get_skipped_m(int(twins[-1]))
    length_m = float(offsets_m[-1])
    samples = sample_arcs(graph, arcs, skipped_m, length_m)
    is_retraced = find_retraced_samples(samples)
    poi_indices = {stop.arc_index for stop in stops if stop.access_point != NEUTRAL}
    return Path(
        arcs=arcs,
        stops=stops,
        offsets_m=offsets_m,
        samples=samples,
        is_retraced=is_retraced,
        spur_count=sum(
            not (index in poi_indices and graph.arcs["is_bridge"][arcs[index]])
            for index in ((twins[:-1] == arcs[1:]).nonzero()[0] + 1).tolist()
        ),
        length_m=length_m,
        retraced_ratio=np.count_nonzero(is_retraced) / max(len(samples), 1),
    )


def sample_arcs(graph: Graph, arcs: Integers, start_m: float, length_m: float) -> Floats:
    line = graph.point_positions.take(list_points(graph.shapes, arcs), axis=0)
    return sample_line(line, start_m, max(length_m, 0.0))
