"""The cost of an arc, and the search that minimises it: Dijkstra or A*, bounded by length.

They share a module because a kernel may call only the kernels of its own; see `compile_kernel`.
"""

import math
from typing import Any

import numpy as np
from numpy.typing import NDArray

from wend.engine.arrays import Booleans, Floats, Integers, Records, compile_kernel, inline_kernel
from wend.engine.search.models import NO_INDEX, CostModel, SearchScope

LABEL_DTYPE = np.dtype(
    [
        # 2 * generation once reached, plus 1 once settled. Labels of earlier searches
        # are recognised by their generation and never cleared.
        ("state", "i8"),
        ("parent", "i4"),  # NO_INDEX at an origin
        ("arc", "i4"),  # from the parent
        ("cost", "f4"),
        ("hazard_cost", "f4"),  # the part of cost that hazards cause
        ("length_m", "f4"),
        ("bridge_m", "f4"),  # the part of length_m that every path must use
        ("area_m2", "f4"),  # the signed area that the path sweeps, seen from the route's start
    ],
    align=True,
)
ORIGIN_DTYPE = np.dtype(
    [
        ("arc", "i4"),  # a path begins with the last `length_m` of this arc
        ("length_m", "f4"),
        ("cost", "f4"),
    ]
)
TOTALS_DTYPE = np.dtype(
    [
        ("length_m", "f8"),
        ("hazard_cost", "f8"),
        ("discomfort_cost", "f8"),  # turns included
        ("scenery_saving", "f8"),
    ]
)
# A heap entry is one integer: the priority in sixteenths of a cost unit, then the node.
PRIORITY_SCALE = 16.0
NODE_BITS = 32
HEAP_PADDING = 2
# In 256ths of a turn, like the arcs' bearings.
RIGHT_ANGLE = 64
REVERSAL_ANGLE = 122


@inline_kernel
def _is_usable(arc: Records, arc_index: int, model: CostModel) -> bool:
    """Apply the hard rules that hold for both directions of an edge."""
    if model.is_step_free and arc["step_barrier"]:
        return False
    if (arc["is_restricted"] and not model.allows_restricted) or (
        model.is_schedule_closed[arc["schedule"]] and not model.allows_closed
    ):
        return arc_index in model.exit_arcs
    return True


@inline_kernel
def _price_arc(arc: Records, is_reversed: bool, model: CostModel) -> tuple[float, float, float]:
    """Return the hazard cost, discomfort cost and scenery saving of `arc`, or of its twin."""
    length_m = arc["length_m"]
    is_hazardous = (
        arc["is_fast_road"]
        | (arc["is_restricted"] & model.allows_restricted)
        | (model.is_schedule_closed[arc["schedule"]] & model.allows_closed)
    )
    hazard_cost = model.ford_cost * arc["is_ford"]
    hazard_cost += model.hazard_surcharge * length_m * is_hazardous

    ascent_m = (arc["descent_dm"] if is_reversed else arc["ascent_dm"]) / 10
    descent_m = (arc["ascent_dm"] if is_reversed else arc["descent_dm"]) / 10
    level_m = max(length_m - (ascent_m + descent_m) / model.hilly_grade, 0.0)
    surcharge = (
        model.way_surcharges[arc["kind"], arc["pavement"]]
        + model.surface_surcharges[arc["surface"]]
        + model.lighting_surcharges[arc["kind"], arc["lighting"], np.uint8(arc["green"] > 0)]
        + model.traffic_surcharge * arc["traffic"] / 255
        + model.tunnel_surcharges[arc["kind"]] * arc["is_tunnel"]
        + model.steep_surcharge * arc["is_steep"]
    )
    discomfort_cost = (
        surcharge * length_m
        + model.busy_contact_cost * arc["busy_contacts"]
        + model.ascent_cost * ascent_m
        + model.descent_cost * descent_m
        + model.level_surcharge * level_m
        + model.bend_cost * _measure_turn(arc["start_bearing"], arc["end_bearing"]) / RIGHT_ANGLE
    )

    # Scenery discounts only the length itself, so it never makes up for traffic or darkness.
    discount = (
        max(arc["green"] * model.green_discount, arc["waterside"] * model.waterside_discount) / 255
        + model.promenade_discount * arc["is_promenade"]
        + model.signed_route_discount * arc["is_signed_route"]
    )
    return hazard_cost, discomfort_cost, length_m * min(discount, model.max_discount)


@inline_kernel
def _price_turn(from_bearing: int, to_bearing: int, model: CostModel) -> float:
    angle = _measure_turn(from_bearing, to_bearing)
    if angle >= REVERSAL_ANGLE:
        return model.reversal_cost
    return model.turn_cost * (angle / RIGHT_ANGLE) ** 2


@inline_kernel
def _measure_turn(from_bearing: Any, to_bearing: Any) -> int:
    return int(abs(((np.int64(to_bearing) - np.int64(from_bearing) + 128) & 255) - 128))


@compile_kernel
def price_path(arcs: Records, path: Integers, trims_m: Floats, model: CostModel) -> Records:
    """Return the TOTALS_DTYPE sums before each arc of `path`, then over all of it.

    A row of `trims_m` holds the lengths that are not walked at the beginning and end of an arc.
    """
    totals = np.zeros(len(path) + 1, TOTALS_DTYPE)
    for index, arc_index in enumerate(path):
        arc, before, after = arcs[arc_index], totals[index], totals[index + 1]
        walked_m = max(arc["length_m"] - trims_m[index, 0] - trims_m[index, 1], 0.0)
        share = walked_m / max(arc["length_m"], 1e-6)
        hazard_cost, discomfort_cost, saving = _price_arc(arc, False, model)
        after["length_m"] = before["length_m"] + walked_m
        after["hazard_cost"] = before["hazard_cost"] + share * hazard_cost
        after["discomfort_cost"] = before["discomfort_cost"] + share * discomfort_cost
        after["scenery_saving"] = before["scenery_saving"] + share * saving
        if index and arc_index != path[index - 1]:
            bearing = arcs[path[index - 1]]["end_bearing"]
            after["discomfort_cost"] += _price_turn(bearing, arc["start_bearing"], model)
    return totals


@compile_kernel
def price_origins(
    arcs: Records, origins: Records, is_backward: bool, retraced_arc: int, model: CostModel
) -> None:
    """Set the cost of each ORIGIN_DTYPE record to that of the walked part of its arc."""
    for origin in origins:
        arc = arcs[origin["arc"]]
        hazard_cost, discomfort_cost, saving = _price_arc(arc, is_backward, model)
        retrace_cost = model.retrace_surcharge * arc["length_m"] * (origin["arc"] == retraced_arc)
        comfort_cost = model.comfort_weight * (discomfort_cost - saving + retrace_cost)
        share = origin["length_m"] / max(arc["length_m"], 1e-6)
        origin["cost"] = origin["length_m"] + share * (hazard_cost + comfort_cost)


@compile_kernel
def price_nodes(nodes: Records, arcs: Records, node_indices: Integers, model: CostModel) -> Floats:
    """Return the surcharge of passing through each node; infinite if it has no usable arc.

    That is the mean over its two cheapest arcs, or that of its only one.
    """
    surcharges = np.empty(len(node_indices))
    for index, node in enumerate(node_indices):
        least = second_least = math.inf
        for arc_index in range(nodes[node]["first_arc"], nodes[node]["end_arc"]):
            arc = arcs[arc_index]
            if _is_usable(arc, arc_index, model):
                hazard_cost, discomfort_cost, _ = _price_arc(arc, False, model)
                surcharge = (hazard_cost + discomfort_cost) / max(arc["length_m"], 1.0)
                least, second_least = (
                    min(least, surcharge),
                    min(second_least, max(least, surcharge)),
                )
        surcharges[index] = least if second_least == math.inf else (least + second_least) / 2
    return surcharges


@compile_kernel
def find_usable_arcs(arcs: Records, arc_indices: Integers, model: CostModel) -> Booleans:
    is_usable = np.empty(len(arc_indices), np.bool_)
    for index, arc_index in enumerate(arc_indices):
        is_usable[index] = _is_usable(arcs[arc_index], arc_index, model)
    return is_usable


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
    origins: Records,
    start: Floats,
    model: CostModel,
    scope: SearchScope,
    used_mark: int,
) -> int:
    """Label the cheapest paths from `origins`, list the settled nodes and return their count.

    `heap` is scratch memory with an entry per arc and origin, plus HEAP_PADDING. Cells of
    `raster` that hold `used_mark` are near the rest of the route.
    """
    reached, settled = 2 * generation, 2 * generation + 1
    raster_mask = len(raster) - 1
    heap_size = 0
    for origin in origins:
        arc = arcs[origin["arc"]]
        label = labels[arc["head"]]
        if label["state"] == reached and label["cost"] <= origin["cost"]:
            continue
        label["state"], label["parent"], label["arc"] = reached, NO_INDEX, origin["arc"]
        label["length_m"], label["cost"], label["area_m2"] = origin["length_m"], origin["cost"], 0.0
        label["hazard_cost"] = 0.0
        label["bridge_m"] = origin["length_m"] * _is_bridge(arc, model)
        _push_entry(
            heap, heap_size, int(origin["cost"] * PRIORITY_SCALE) << NODE_BITS | arc["head"]
        )
        heap_size += 1

    # Indices in this loop are unsigned, which spares Numba's handling of negative ones.
    settled_count = long_path_count = 0
    unsettled_target_count = 1 + (scope.other_target != NO_INDEX)
    while heap_size:
        node = np.uint32(_pop_entry(heap, heap_size) & ((1 << NODE_BITS) - 1))
        heap_size -= 1
        label = labels[node]
        if label["state"] == settled:
            continue
        label["state"] = settled
        settled_nodes[settled_count] = node
        settled_count += 1
        unsettled_target_count -= int(node == scope.target) + int(node == scope.other_target)
        if long_path_count < scope.long_path_count:
            remaining_m, _ = _estimate_remainder(nodes[node], opposite_labels[node], scope)
            long_path_count += label["length_m"] + remaining_m >= scope.long_path_m
        is_finished = unsettled_target_count == 0 and long_path_count == scope.long_path_count
        if is_finished or settled_count == scope.max_node_count:
            break

        bearing = arcs[label["arc"]]["end_bearing"]
        has_turn = label["parent"] != NO_INDEX or not scope.is_origin_an_end
        node_x, node_y = nodes[node]["x"] - start[0], nodes[node]["y"] - start[1]
        for arc_index in range(nodes[node]["first_arc"], nodes[node]["end_arc"]):
            arc = arcs[np.uint32(arc_index)]
            head_node = np.uint32(arc["head"])
            head_label = labels[head_node]
            if (
                head_label["state"] == settled
                or not (arc["is_twin_open"] if scope.is_backward else arc["is_open"])
                or (scope.skips_dead_ends and _enters_dead_end(arc, model))
                or not _is_usable(arc, arc_index, model)
            ):
                continue
            head = nodes[head_node]
            remaining_m, remaining_cost = _estimate_remainder(
                head, opposite_labels[head_node], scope
            )
            length_m = label["length_m"] + arc["length_m"]
            if length_m + remaining_m > scope.max_length_m:
                continue

            raster_row = np.uint16(arc["raster_row"] & raster_mask)
            raster_column = np.uint16(arc["raster_column"] & raster_mask)
            # The raster's USED_LAYER and FAMILIAR_LAYER.
            ground_surcharge = (
                model.retrace_surcharge * (raster[raster_row, raster_column, 0] == used_mark)
                + model.familiar_surcharge * raster[raster_row, raster_column, 1] / 255
            )
            hazard_cost, discomfort_cost, saving = _price_arc(arc, scope.is_backward, model)
            turn_cost = has_turn * _price_turn(bearing, arc["start_bearing"], model)
            comfort_cost = discomfort_cost - saving + turn_cost + ground_surcharge * arc["length_m"]
            cost = (
                label["cost"] + arc["length_m"] + hazard_cost + model.comfort_weight * comfort_cost
            )
            if head_label["state"] == reached and head_label["cost"] <= cost:
                continue

            swept_m2 = (node_x * (head["y"] - start[1]) - node_y * (head["x"] - start[0])) / 2
            head_label["state"], head_label["parent"], head_label["arc"] = reached, node, arc_index
            head_label["cost"], head_label["length_m"] = cost, length_m
            head_label["hazard_cost"] = label["hazard_cost"] + hazard_cost
            head_label["bridge_m"] = label["bridge_m"] + arc["length_m"] * _is_bridge(arc, model)
            head_label["area_m2"] = label["area_m2"] + swept_m2
            priority = int((cost + remaining_cost) * PRIORITY_SCALE)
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


@inline_kernel
def _estimate_remainder(
    node: Records, opposite: Records, scope: SearchScope
) -> tuple[float, float]:
    """Return the length and cost from `node` to the focus; the length is infinite out of scope."""
    if scope.opposite_generation != NO_INDEX:
        is_settled = opposite["state"] == 2 * scope.opposite_generation + 1
        length_m = float(opposite["length_m"]) if is_settled else math.inf
        return length_m, scope.heuristic_weight * float(opposite["cost"])
    distance_m = math.sqrt((node["x"] - scope.focus_x) ** 2 + (node["y"] - scope.focus_y) ** 2)
    length_m = scope.detour_factor * distance_m if distance_m <= scope.max_distance_m else math.inf
    return length_m, scope.heuristic_weight * distance_m


@inline_kernel
def _is_bridge(arc: Records, model: CostModel) -> bool:
    return bool(arc["is_step_free_bridge"] if model.is_step_free else arc["is_bridge"])


@inline_kernel
def _enters_dead_end(arc: Records, model: CostModel) -> bool:
    return bool(arc["enters_step_free_dead_end"] if model.is_step_free else arc["enters_dead_end"])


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
