"""A line together with the facts of the arcs that it follows."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from itertools import pairwise

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, Records
from wend.engine.description.models import WayKind
from wend.engine.network import facts
from wend.engine.network.graph import Graph
from wend.engine.network.line import Line

OFF_NETWORK = -1
"""In place of an arc, for a part of a line that follows no way."""

WAY_KINDS = (None, *WayKind)
"""Maps an element of `Traversal.way_kinds` to its enum member."""

_WAY_KIND_BY_FACT = {
    facts.WayKind.PEDESTRIAN_STREET: WayKind.PEDESTRIAN_STREET,
    facts.WayKind.SQUARE: WayKind.PEDESTRIAN_STREET,
    facts.WayKind.PAVEMENT: WayKind.PAVEMENT,
    facts.WayKind.PLATFORM: WayKind.PAVEMENT,
    facts.WayKind.CROSSING: WayKind.CROSSING,
    facts.WayKind.STEPS: WayKind.STEPS,
    facts.WayKind.TRACK: WayKind.TRACK,
    facts.WayKind.SHARED_CYCLEWAY: WayKind.CYCLEWAY,
    facts.WayKind.CYCLEWAY: WayKind.CYCLEWAY,
    facts.WayKind.CORRIDOR: WayKind.TUNNEL,
    facts.WayKind.ALLEY: WayKind.SERVICE_ROAD,
    facts.WayKind.SERVICE: WayKind.SERVICE_ROAD,
    facts.WayKind.DRIVEWAY: WayKind.SERVICE_ROAD,
    facts.WayKind.PARKING_AISLE: WayKind.SERVICE_ROAD,
}
_WAY_KIND_INDICES = np.array(
    [
        WAY_KINDS.index(
            _WAY_KIND_BY_FACT.get(
                kind, WayKind.STREET if kind >= facts.FIRST_ROAD_KIND else WayKind.PATH
            )
        )
        for kind in facts.WayKind
    ]
)


@dataclass(frozen=True, slots=True)
class Traversal:
    """Arrays are per arc. No arc is empty, but an arc may be walked only in part.

    Attributes:
        records: The arcs' rows of `Graph.arcs`; zeros off the network, like `shapes`.
        way_kinds: Indices in WAY_KINDS.
        offsets_m: The distance from the start to the beginning of each arc, then to the end.
        get_name: `Graph.get_name`, memoised for this line.
    """

    graph: Graph
    line: Line
    arcs: Integers
    records: Records
    shapes: Records
    way_kinds: Integers
    offsets_m: Floats
    get_name: Callable[[int], str | None]

    @property
    def length_m(self) -> float:
        return float(self.offsets_m[-1])

    def list_runs(self, values: Integers | Booleans) -> list[tuple[int, int]]:
        """Return the (first arc, end arc) of each run of equal `values` that are not 0."""
        if not np.count_nonzero(values):
            return []
        return [run for run in pairwise(find_run_bounds(values).tolist()) if values[run[0]]]

    def measure_run(self, first_arc: int, end_arc: int) -> tuple[int, int, float]:
        """Return the first point index, the last point index and the length in metres."""
        arc_starts = self.line.arc_starts
        length_m = self.offsets_m.item(end_arc) - self.offsets_m.item(first_arc)
        return arc_starts.item(first_arc), arc_starts.item(end_arc), round(length_m, 1)


def build_traversal(graph: Graph, arcs: Integers, line: Line) -> Traversal:
    is_kept = np.ones(len(line.arc_starts), np.bool_)
    is_kept[:-1] = line.arc_starts[1:] > line.arc_starts[:-1]
    line = Line(line.coordinates, line.positions, line.offsets_m, line.arc_starts[is_kept])
    return _read_facts(graph, arcs[is_kept[:-1]].astype(np.int32), line, cache(graph.get_name))


def reverse_traversal(traversal: Traversal) -> Traversal:
    line = traversal.line
    twins = np.where(traversal.arcs == OFF_NETWORK, OFF_NETWORK, traversal.records["twin"])
    reversed_line = Line(
        line.coordinates[::-1],
        line.positions[::-1].copy(),
        line.offsets_m[-1] - line.offsets_m[::-1],
        line.arc_starts[-1] - line.arc_starts[::-1],
    )
    return _read_facts(traversal.graph, twins[::-1].copy(), reversed_line, traversal.get_name)


def classify_ways(records: Records) -> Integers:
    """Return the index in WAY_KINDS for each row of `Graph.arcs` in `records`."""
    return _WAY_KIND_INDICES.take(records["kind"])


def find_run_bounds(values: Integers | Booleans) -> Integers:
    """Return the index at which each run of equal `values` begins, then `len(values)`."""
    is_bound = np.ones(len(values) + 1, np.bool_)
    is_bound[1:-1] = values[1:] != values[:-1]
    return is_bound.nonzero()[0]


def _read_facts(
    graph: Graph, arcs: Integers, line: Line, get_name: Callable[[int], str | None]
) -> Traversal:
    records, shapes = graph.arcs.take(arcs), graph.shapes.take(arcs)
    way_kinds = classify_ways(records)
    off_network = (arcs == OFF_NETWORK).nonzero()[0]
    if len(off_network):
        records[off_network] = shapes[off_network] = way_kinds[off_network] = 0
    offsets_m = line.offsets_m[line.arc_starts]
    return Traversal(graph, line, arcs, records, shapes, way_kinds, offsets_m, get_name)
