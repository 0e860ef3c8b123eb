"""A route under construction, and its measurements."""

from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from wend.engine import weights
from wend.engine.arrays import Booleans, Floats, Integers, Records, compile_kernel
from wend.engine.network.polyline import SAMPLE_SPACING_M, find_repeated_samples, sample_arcs
from wend.engine.network.raster import FAMILIAR_LAYER, average_raster
from wend.engine.network.snapping import Snap
from wend.engine.search.router import Router
from wend.engine.search.shortest_path import price_path


class Poi(NamedTuple):
    """The index of an access point, and its fields of the same names."""

    access_point: int
    group: int
    category: int
    weight: float


class Stop(NamedTuple):
    """The point between `arcs[arc_index - 1]` and `arcs[arc_index]` of a path.

    Attributes:
        anchor: The point of the itinerary at which those arcs are cut. No step moves or drops
            such a stop. Any other stop is a node, and neutral unless it has a `poi`.
    """

    arc_index: int
    poi: Poi | None = None
    anchor: Snap | None = None

    def move_to(self, arc_index: int) -> "Stop":
        return Stop(arc_index, self.poi, self.anchor)


@dataclass(frozen=True, slots=True)
class Path:
    """Arcs from the start to the end.

    Attributes:
        stops: In walking order, from the start to the end, both included.
        totals: TOTALS_DTYPE sums before each arc, then over the whole path.
        samples: A position every SAMPLE_SPACING_M.
        is_repeated: Per sample, whether another part of the path covers or adjoins it.
        spur_indices: The arcs at which it turns back, other than at an anchor or a dead-end POI.
        retraced_ratio: The fraction that covers the ground of an earlier part.
        repeated_ratio: The same, plus the fraction that runs alongside an earlier part.
        familiarity: 0 to 1, the mean over its length.
    """

    arcs: Integers
    stops: list[Stop]
    totals: Records
    samples: Floats
    is_repeated: Booleans
    spur_indices: list[int]
    poi_count: int
    category_count: int
    best_poi_weight: float
    length_m: float
    hazard_cost: float
    discomfort_cost: float
    scenery_saving: float
    retraced_ratio: float
    repeated_ratio: float
    familiarity: float

    def get_offset_m(self, stop: Stop) -> float:
        offset_m: float = self.totals["length_m"].item(stop.arc_index)
        return offset_m

    def get_sample_index(self, stop: Stop) -> int:
        """Return the index of the sample at or just before `stop`."""
        return min(int(self.get_offset_m(stop) / SAMPLE_SPACING_M), len(self.samples) - 1)


def measure_path(router: Router, arcs: Integers, stops: list[Stop]) -> Path:
    graph = router.graph
    trims_m = compute_trims_m(arcs, stops)
    totals = price_path(graph.arcs, arcs, trims_m, router.model)
    samples = sample_arcs(graph.shapes, graph.point_positions, arcs, trims_m)
    is_repeated, retraced_count, repeated_count = find_repeated_samples(samples)
    pois = [stop.poi for stop in stops if stop.poi]
    return Path(
        arcs=arcs,
        stops=stops,
        totals=totals,
        samples=samples,
        is_repeated=is_repeated,
        spur_indices=_find_spurs(router, arcs, stops, totals),
        poi_count=len(pois),
        category_count=len({poi.category for poi in pois}),
        best_poi_weight=max((poi.weight for poi in pois), default=0.0),
        length_m=totals["length_m"].item(-1),
        hazard_cost=totals["hazard_cost"].item(-1),
        discomfort_cost=totals["discomfort_cost"].item(-1),
        scenery_saving=totals["scenery_saving"].item(-1),
        retraced_ratio=retraced_count / max(len(samples), 1),
        repeated_ratio=repeated_count / max(len(samples), 1),
        familiarity=average_raster(router.raster, FAMILIAR_LAYER, samples),
    )


def compute_trims_m(arcs: Integers, stops: list[Stop]) -> Floats:
    """Return, per arc, the lengths at its beginning and end that anchors cut off."""
    trims_m = np.zeros((len(arcs), 2))
    for stop in stops:
        index = stop.arc_index
        if stop.anchor and index > 0:
            trims_m[index - 1, 1] = stop.anchor.get_remaining_m(arcs.item(index - 1))
        if stop.anchor and index < len(arcs):
            trims_m[index, 0] = stop.anchor.get_skipped_m(arcs.item(index))
    return trims_m


def split_at_anchors(stops: list[Stop]) -> list[tuple[Stop, Stop]]:
    """Return the first and last stop of each part of a path that no anchor interrupts."""
    return list(pairwise([*(stop for stop in stops[:-1] if stop.anchor), stops[-1]]))


def _find_spurs(router: Router, arcs: Integers, stops: list[Stop], totals: Records) -> list[int]:
    records = router.graph.arcs
    is_bridge = records["is_step_free_bridge" if router.model.is_step_free else "is_bridge"]
    return [
        index
        for first, last in split_at_anchors(stops)
        for index in _find_reversals(
            records, arcs, totals, first.arc_index, last.arc_index, weights.MAX_SMALL_CYCLE_M
        )
        if not (is_bridge[arcs[index]] and any(s.poi and s.arc_index == index for s in stops))
    ]


@compile_kernel
def _find_reversals(
    records: Records, arcs: Integers, totals: Records, begin: int, end: int, max_cycle_m: float
) -> list[int]:
    """Return where `arcs[begin:end]` turn around, or are halfway round a small cycle."""
    indices = []
    earliest = begin + 1
    for index in range(begin + 1, end):
        if arcs[index] == records[arcs[index - 1]]["twin"]:
            indices.append(index)
            earliest = index
        node = records[arcs[index - 1]]["head"]
        min_offset_m = totals[index]["length_m"] - max_cycle_m
        first = index - 1
        while first >= earliest and totals[first]["length_m"] >= min_offset_m:
            if records[arcs[first - 1]]["head"] == node:
                indices.append((first + index) // 2)
                earliest = index
            first -= 1
    return indices
