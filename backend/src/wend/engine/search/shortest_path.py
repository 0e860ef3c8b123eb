"""The shortest-path kernel: Dijkstra or A*, bounded by length and distance."""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from wend.engine.arrays import Floats, Integers, Records, compile_kernel

LABEL_DTYPE = np.dtype(
    [
        # 2 * generation once reached, plus 1 once settled. Labels of earlier searches
        # are recognised by their generation and never cleared.
        ("state", "i8"),
        ("parent", "i4"),  # -1 at an origin
        ("arc", "i4"),  # from the parent
        ("cost", "f4"),
        ("length_m", "f4"),
        ("bridge_m", "f4"),  # the part of length_m that every path must use
        ("area_m2", "f4"),  # the signed area that the path sweeps, seen from the route's start
    ],
    align=True,
)
NO_INDEX = -1
# A heap entry is one integer: the priority in quarters of a cost unit, then the node.
PRIORITY_SCALE = 4.0
NODE_BITS = 32
HEAP_PADDING = 2
# In 256ths of a turn, like the arcs' bearings.
RIGHT_ANGLE = 64
REVERSAL_ANGLE = 122


class CostModel(NamedTuple):
    """The cost of an arc, in metres of an ideal path.

    Attributes:
        way_weight: Scales the ways' cost factors above 1; 0 ignores them.
        scenery_weight: The relative surcharge on an arc with none of the chosen scenery.
        green_share: 1 if green space counts as scenery, else 0.
        waterside_share: The same for water.
        familiar_weight: The relative surcharge on the most familiar ground.
        retrace_cost: The surcharge per metre near the rest of the route.
        turn_cost: The cost of a right-angle turn.
        reversal_cost: The cost of turning around.
    """

    way_weight: float = 0.0
    scenery_weight: float = 0.0
    green_share: float = 0.0
    waterside_share: float = 0.0
    familiar_weight: float = 0.0
    retrace_cost: float = 0.0
    turn_cost: float = 0.0
    reversal_cost: float = 0.0


class SearchScope(NamedTuple):
    """Where a search may go. Distances are straight lines to (`focus_x`, `focus_y`).

    Attributes:
        max_length_m: The bound on a path's length plus `detour_factor` times its distance.
        heuristic_weight: The estimated cost per metre of distance; 0 gives Dijkstra.
        max_node_count: The number of settled nodes at which to stop.
        target: The node at which to stop.
        reversal_arc: An arc that costs as much as turning around.
        is_backward: Whether the paths will be walked towards the origin.
        is_origin_an_end: Whether the walk ends at the origin, so that no turn is made there.
        opposite_generation: If set, the search stays within that generation of the opposite
            tree, whose path lengths then count towards `max_length_m`.
    """

    focus_x: float
    focus_y: float
    max_length_m: float
    detour_factor: float = 0.0
    max_distance_m: float = math.inf
    heuristic_weight: float = 0.0
    max_node_count: int = 1 << 31
    target: int = NO_INDEX
    reversal_arc: int = NO_INDEX
    skips_dead_ends: bool = False
    is_backward: bool = False
    is_origin_an_end: bool = False
    opposite_generation: int = NO_INDEX


@compile_kernel
def grow_tree(
    nodes: Records,
    arcs: Records,
    raster: NDArray[np.uint8],
    labels: Records,
    opposite_labels: Records,
    generation: int,
    settled_nodes: Integers,
    heap: Integers,
    origins: Floats,
    start: Floats,
    model: CostModel,
    scope: SearchScope,
    used_mark: int,
) -> int:
    """Label the cheapest paths from `origins`, list the settled nodes and return their count.

    Each row of `origins` is (arc, length_m, cost): a path that begins with the last
    `length_m` of that arc. `heap` is scratch memory with an entry per arc and origin, plus
    HEAP_PADDING. Cells of `raster` that hold `used_mark` are near the rest of the route.
    """
    reached, settled = 2 * generation, 2 * generation + 1
    raster_mask = len(raster) - 1
    heap_size = 0
    for row in range(len(origins)):
        origin_arc = int(origins[row, 0])
        label = labels[arcs[origin_arc]["head"]]
        if label["state"] == reached and label["cost"] <= origins[row, 2]:
            continue
        label["state"], label["parent"], label["arc"] = reached, NO_INDEX, origin_arc
        label["length_m"], label["cost"], label["area_m2"] = origins[row, 1], origins[row, 2], 0.0
        label["bridge_m"] = origins[row, 1] * arcs[origin_arc]["is_bridge"]
        priority = int(origins[row, 2] * PRIORITY_SCALE)
        _push_entry(heap, heap_size, priority << NODE_BITS | arcs[origin_arc]["head"])
        heap_size += 1

    # Indices in this loop are unsigned, which spares Numba's handling of negative ones.
    settled_count = 0
    while heap_size:
        node = np.uint32(_pop_entry(heap, heap_size) & ((1 << NODE_BITS) - 1))
        heap_size -= 1
        label = labels[node]
        if label["state"] == settled:
            continue
        label["state"] = settled
        settled_nodes[settled_count] = node
        settled_count += 1
        if node == scope.target or settled_count == scope.max_node_count:
            break

        bearing = arcs[label["arc"]]["end_bearing"]
        has_turn = label["parent"] != NO_INDEX or not scope.is_origin_an_end
        node_x, node_y = nodes[node]["x"] - start[0], nodes[node]["y"] - start[1]
        for arc_index in range(nodes[node]["first_arc"], nodes[node]["end_arc"]):
            arc = arcs[np.uint32(arc_index)]
            head_node = np.uint32(arc["head"])
            is_open = arc["is_twin_open"] if scope.is_backward else arc["is_open"]
            if not is_open or (scope.skips_dead_ends and arc["enters_dead_end"]):
                continue
            head_label = labels[head_node]
            if head_label["state"] == settled:
                continue
            head = nodes[head_node]
            distance_m = math.sqrt(
                (head["x"] - scope.focus_x) ** 2 + (head["y"] - scope.focus_y) ** 2
            )
            length_m = label["length_m"] + arc["length_m"]
            if (
                distance_m > scope.max_distance_m
                or length_m + scope.detour_factor * distance_m > scope.max_length_m
            ):
                continue

            if scope.opposite_generation != NO_INDEX:
                opposite = opposite_labels[head_node]
                if (
                    opposite["state"] != 2 * scope.opposite_generation + 1
                    or length_m + opposite["length_m"] > scope.max_length_m
                ):
                    continue

            raster_row = np.uint16(arc["raster_row"] & raster_mask)
            raster_column = np.uint16(arc["raster_column"] & raster_mask)
            # The raster's USED_LAYER and FAMILIAR_LAYER.
            is_used = raster[raster_row, raster_column, 0] == used_mark
            familiarity = raster[raster_row, raster_column, 1]
            cost = (
                label["cost"]
                + _compute_arc_cost(arc, is_used, familiarity, model)
                + has_turn * _compute_turn_cost(bearing, arc["start_bearing"], model)
                + (arc_index == scope.reversal_arc) * model.reversal_cost
            )
            if head_label["state"] == reached and head_label["cost"] <= cost:
                continue
            swept_m2 = (node_x * (head["y"] - start[1]) - node_y * (head["x"] - start[0])) / 2
            head_label["state"], head_label["parent"], head_label["arc"] = reached, node, arc_index
            head_label["cost"], head_label["length_m"] = cost, length_m
            head_label["bridge_m"] = label["bridge_m"] + arc["length_m"] * arc["is_bridge"]
            head_label["area_m2"] = label["area_m2"] + swept_m2
            priority = int((cost + scope.heuristic_weight * distance_m) * PRIORITY_SCALE)
            _push_entry(heap, heap_size, priority << NODE_BITS | arc["head"])
            heap_size += 1
    return settled_count


@compile_kernel
def trace_path(labels: Records, node: int) -> Integers:
    """Return the arcs from the origin, its own arc included, to `node`."""
    count = 0
    ancestor = node
    while ancestor != NO_INDEX:
        ancestor = labels[ancestor]["parent"]
        count += 1
    path = np.empty(count, np.int32)
    for index in range(count - 1, -1, -1):
        path[index] = labels[node]["arc"]
        node = labels[node]["parent"]
    return path


@compile_kernel
def accumulate_scenery_m(arcs: Records, path: Integers, model: CostModel) -> Floats:
    """Return the length in the model's scenery before each arc of `path`, then in all."""
    totals_m = np.zeros(len(path) + 1)
    for index, arc in enumerate(path):
        scenic_m = arcs[arc]["length_m"] * _get_scenery_share(arcs[arc], model)
        totals_m[index + 1] = totals_m[index] + scenic_m
    return totals_m


@compile_kernel
def _get_scenery_share(arc: Records, model: CostModel) -> float:
    share = max(arc["green"] * model.green_share, arc["waterside"] * model.waterside_share)
    return float(share / 255)


@compile_kernel
def _compute_turn_cost(from_bearing: int, to_bearing: int, model: CostModel) -> float:
    angle = abs(((np.int64(to_bearing) - np.int64(from_bearing) + 128) & 255) - 128)
    if angle >= REVERSAL_ANGLE:
        return model.reversal_cost
    return model.turn_cost * (int(angle) / RIGHT_ANGLE) ** 2


@compile_kernel
def _compute_arc_cost(arc: Records, is_used: bool, familiarity: int, model: CostModel) -> float:
    scenery = _get_scenery_share(arc, model)
    # Scenery does not make up for traffic, so it never discounts a way's own surcharge.
    way_cost = model.way_weight * (arc["cost"] - arc["length_m"])
    cost = arc["length_m"] * (1 + model.scenery_weight * (1 - scenery)) + way_cost
    cost *= 1 + model.familiar_weight * familiarity / 255
    return float(cost + arc["length_m"] * model.retrace_cost * is_used)


@compile_kernel
def _push_entry(heap: Integers, size: int, entry: int) -> None:
    """Add to a 4-ary min-heap in an array, which Numba runs faster than `heapq` on a list."""
    index = np.uint32(size)
    while index > 0:
        parent = np.uint32((index - 1) >> 2)
        if heap[parent] <= entry:
            break
        heap[index] = heap[parent]
        index = parent
    heap[index] = entry


@compile_kernel
def _pop_entry(heap: Integers, size: int) -> int:
    smallest: int = heap[0]
    last = heap[size - 1]
    # With this HEAP_PADDING, every parent has four children to compare.
    heap[size] = heap[size + 1] = last
    index, first = 0, 1
    while first < size - 1:
        left = first + _is_less(heap, first + 1, first)
        right = first + 2 + _is_less(heap, first + 3, first + 2)
        child = right if _is_less(heap, right, left) else left
        if heap[np.uint32(child)] >= last:
            break
        heap[np.uint32(index)] = heap[np.uint32(child)]
        index, first = child, 4 * child + 1
    heap[index] = last
    return smallest


@compile_kernel
def _is_less(heap: Integers, index: int, other_index: int) -> bool:
    return bool(heap[np.uint32(index)] < heap[np.uint32(other_index)])
