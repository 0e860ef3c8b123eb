"""Chooses the node at which two search trees join into a path of a given length."""

import heapq
import math
from typing import NamedTuple

import numpy as np

from wend.engine.arrays import Integers, Records, compile_kernel, inline_kernel

MAX_OVERLAP_CHECKS = 100
CELL_TABLE_BITS = 12
CELL_DTYPE = np.dtype([("mark", "i4"), ("x", "f4"), ("y", "f4")])
# In cell sizes. Marked points are up to a cell apart, so the nearest lies further than the path.
MATCH_DISTANCE = 1.12
# In 256ths of a turn, like the arcs' bearings.
HALF_TURN = 128
RIGHT_ANGLE = 64
# Nodes whose scores differ by less than this lie on the same path.
SAME_PATH_TOLERANCE = 0.1


class ViaGoal(NamedTuple):
    """What a path through a via node should achieve; weights are in cost units.

    Attributes:
        prior_length_m: A length at `typical_cost` that steadies the cost per metre.
        miss_cost: The cost of deviating from `length_m` by more than `tolerance_m`.
        error_cost: The cost per metre of deviation.
        overlap_cost: The cost per metre on which the two halves run within `clearance_m`.
        other_area_m2: The signed area that the rest of the route sweeps.
        area_reward: The reward per square metre that the whole route encloses.
    """

    length_m: float
    tolerance_m: float
    typical_cost: float
    prior_length_m: float
    miss_cost: float
    error_cost: float
    turn_cost: float
    reversal_cost: float
    overlap_cost: float
    clearance_m: float
    other_area_m2: float
    area_reward: float


@compile_kernel
def choose_via_node(
    nodes: Records,
    arcs: Records,
    forward_labels: Records,
    backward_labels: Records,
    backward_nodes: Integers,
    forward_settled_state: int,
    goal: ViaGoal,
) -> int:
    """Return the best of the nodes that both trees have settled, or -1 if there is none."""
    queue = [
        (_score_node(arcs, forward_labels[node], backward_labels[node], goal), int(node))
        for node in backward_nodes
        if forward_labels[node]["state"] == forward_settled_state
    ]
    heapq.heapify(queue)
    cells = np.zeros(1 << CELL_TABLE_BITS, CELL_DTYPE)
    best_node, best_score, checked_score, check_count = -1, math.inf, -math.inf, 0
    # Overlap only adds to a score, so the search ends at the first score that cannot win.
    while queue and queue[0][0] < best_score and check_count < MAX_OVERLAP_CHECKS:
        score, node = heapq.heappop(queue)
        if score - checked_score < SAME_PATH_TOLERANCE:
            continue
        checked_score, check_count = score, check_count + 1
        _walk_cells(
            nodes, forward_labels, node, cells, check_count, goal.clearance_m, True, math.inf
        )
        free_overlap_m = 2 * goal.clearance_m
        max_overlap_m = free_overlap_m + (best_score - score) / goal.overlap_cost
        overlap_m = _walk_cells(
            nodes, backward_labels, node, cells, check_count, goal.clearance_m, False, max_overlap_m
        )
        score += goal.overlap_cost * max(overlap_m - free_overlap_m, 0.0)
        if score < best_score:
            best_node, best_score = node, score
    return best_node


@inline_kernel
def _score_node(arcs: Records, forward: Records, backward: Records, goal: ViaGoal) -> float:
    length_m = forward["length_m"] + backward["length_m"]
    # Cost per metre, so that a shorter path has no advantage.
    cost = forward["cost"] + backward["cost"] + goal.typical_cost * goal.prior_length_m
    # Both arcs arrive at the node, so going straight on means opposite bearings.
    bearings = np.int64(arcs[forward["arc"]]["end_bearing"]) - arcs[backward["arc"]]["end_bearing"]
    cost += goal.turn_cost * (((bearings & 255) - HALF_TURN) / RIGHT_ANGLE) ** 2
    score = cost / (length_m + goal.prior_length_m) * goal.length_m
    score -= goal.area_reward * abs(goal.other_area_m2 + forward["area_m2"] - backward["area_m2"])
    if forward["arc"] == backward["arc"]:
        score += goal.reversal_cost
    error_m = abs(length_m - goal.length_m)
    return float(score + goal.error_cost * error_m + goal.miss_cost * (error_m > goal.tolerance_m))


@compile_kernel
def _walk_cells(
    nodes: Records,
    labels: Records,
    node: int,
    cells: Records,
    mark: int,
    cell_size_m: float,
    is_marking: bool,
    max_marked_m: float,
) -> float:
    """Follow the tree from `node` to its origin through a hashed grid, arcs taken as straight.

    Either marks a point of the path in each cell, or returns the length near marked points.
    It stops once that length exceeds `max_marked_m`.
    """
    marked_m = 0.0
    while labels[node]["parent"] >= 0 and marked_m <= max_marked_m:
        parent = labels[node]["parent"]
        x, y = nodes[node]["x"] / cell_size_m, nodes[node]["y"] / cell_size_m
        dx, dy = nodes[parent]["x"] / cell_size_m - x, nodes[parent]["y"] / cell_size_m - y
        step_count = int(max(abs(dx), abs(dy))) + 1
        step_m = (labels[node]["length_m"] - labels[parent]["length_m"]) / step_count
        for step in range(step_count):
            column, row = x + dx * (step + 0.5) / step_count, y + dy * (step + 0.5) / step_count
            if is_marking:
                cell = cells[_hash_cell(column, row)]
                cell["mark"], cell["x"], cell["y"] = mark, column, row
            elif _is_near_mark(cells, mark, column, row):
                marked_m += step_m
        node = parent
    return marked_m


@inline_kernel
def _is_near_mark(cells: Records, mark: int, column: float, row: float) -> bool:
    for row_offset in range(-1, 2):
        for column_offset in range(-1, 2):
            cell = cells[_hash_cell(column + column_offset, row + row_offset)]
            if (
                cell["mark"] == mark
                and (cell["x"] - column) ** 2 + (cell["y"] - row) ** 2 <= MATCH_DISTANCE**2
            ):
                return True
    return False


@compile_kernel
def _hash_cell(column: float, row: float) -> int:
    return (math.floor(column) + math.floor(row) * 181) & ((1 << CELL_TABLE_BITS) - 1)
