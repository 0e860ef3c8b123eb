"""Turn instructions, given only where a walker has a choice."""

import math
from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Floats, Integers, expand_ranges
from wend.engine.graph import NO_NAME, Graph
from wend.engine.line import Line
from wend.engine.models import Instruction, InstructionType

# Directions are measured over this distance, which evens out kerbs and staggered crossings.
HEADING_DISTANCE_M = 18.0
# Junctions closer together than this are one manoeuvre.
MERGE_DISTANCE_M = 20.0
# An unnamed way shorter than this is a link to the street after it.
NAME_LOOKAHEAD_M = 35.0
MIN_TURN_DEGREES = 40.0
MIN_FORK_DEGREES = 12.0
# Another branch this close to ours in straightness makes a junction ambiguous.
FORK_MARGIN_DEGREES = 20.0
SLIGHT_LIMIT_DEGREES = 55.0
SHARP_LIMIT_DEGREES = 130.0


@dataclass(slots=True)
class Manoeuvre:
    """Consecutive junctions; the indices are those of the arcs that leave the first and last."""

    first_arc_index: int
    last_arc_index: int
    is_reversal: bool
    fork_side: int
    """-1 or 1 if the path takes the left or right of two similar branches, else 0."""


def build_instructions(graph: Graph, arcs: Integers, line: Line) -> list[Instruction]:
    arc_offsets_m = line.offsets_m[line.arc_starts]
    manoeuvres = _find_manoeuvres(graph, arcs, line, arc_offsets_m)
    firsts = np.array([manoeuvre.first_arc_index for manoeuvre in manoeuvres], np.int64)
    lasts = np.array([manoeuvre.last_arc_index for manoeuvre in manoeuvres], np.int64)
    angles = _compute_turn_angles(line, arc_offsets_m[firsts], arc_offsets_m[lasts]).tolist()
    names, offsets_m = graph.shapes["name"][arcs].tolist(), arc_offsets_m.tolist()
    name_cache: dict[int, str | None] = {}

    def find_name(arc_index: int, step: int) -> str | None:
        index = arc_index
        while (
            names[index] == NO_NAME
            and 0 <= index + step < len(names)
            and abs(offsets_m[index + (step > 0)] - offsets_m[arc_index + (step < 0)])
            < NAME_LOOKAHEAD_M
        ):
            index += step
        if names[index] not in name_cache:
            name_cache[names[index]] = graph.get_name(names[index])
        return name_cache[names[index]]

    # The partial arcs at the start can have no length.
    first_index = int(offsets_m[1] == 0 and len(arcs) > 1)
    last_index = max(len(arcs) - 1 - (offsets_m[-2] == offsets_m[-1]), 0)
    instructions = [Instruction(InstructionType.DEPART, 0, find_name(first_index, 1), None)]
    for manoeuvre, angle in zip(manoeuvres, angles, strict=True):
        instruction_type = _classify_manoeuvre(manoeuvre, angle)
        if instruction_type is not None:
            instructions.append(
                Instruction(
                    instruction_type,
                    int(line.arc_starts[manoeuvre.first_arc_index]),
                    find_name(manoeuvre.last_arc_index, 1),
                    find_name(manoeuvre.first_arc_index - 1, -1),
                )
            )
    end = len(line.coordinates) - 1
    return [
        *instructions,
        Instruction(InstructionType.ARRIVE, end, None, find_name(last_index, -1)),
    ]


def _find_manoeuvres(
    graph: Graph, arcs: Integers, line: Line, arc_offsets_m: Floats
) -> list[Manoeuvre]:
    arriving, leaving, offsets_m = arcs[:-1], arcs[1:], arc_offsets_m[1:-1]
    is_reversal = graph.arcs["twin"][arriving] == leaving
    own_angles, rival_angles = _compute_branch_angles(graph, arriving, leaving)
    has_choice = np.isfinite(rival_angles)
    is_ambiguous = np.abs(rival_angles) < np.abs(own_angles) + FORK_MARGIN_DEGREES
    is_turn = np.abs(_compute_turn_angles(line, offsets_m, offsets_m)) >= MIN_TURN_DEGREES
    names = graph.shapes["name"][arcs]
    follows_street = (names[:-1] == names[1:]) & (names[1:] != NO_NAME)
    is_needed = is_reversal | (has_choice & (is_ambiguous | (is_turn & ~follows_street)))
    is_needed &= (offsets_m > 0) & (offsets_m < arc_offsets_m[-1])
    fork_sides = np.sign(own_angles - rival_angles) * (is_ambiguous & ~follows_street)

    manoeuvres: list[Manoeuvre] = []
    previous_offset_m = -math.inf
    for index in is_needed.nonzero()[0].tolist():
        offset_m, reverses = float(offsets_m[index]), bool(is_reversal[index])
        if offset_m - previous_offset_m < MERGE_DISTANCE_M and not (
            reverses or manoeuvres[-1].is_reversal
        ):
            manoeuvres[-1].last_arc_index = index + 1
            manoeuvres[-1].fork_side = 0
        else:
            manoeuvres.append(Manoeuvre(index + 1, index + 1, reverses, int(fork_sides[index])))
            previous_offset_m = offset_m
    return manoeuvres


def _compute_branch_angles(
    graph: Graph, arriving: Integers, leaving: Integers
) -> tuple[Floats, Floats]:
    """Return, per node, the turn onto `leaving` and onto the straightest other branch."""
    nodes = graph.arcs["head"][arriving]
    first_arcs, end_arcs = graph.nodes["first_arc"][nodes], graph.nodes["end_arc"][nodes]
    branches = expand_ranges(first_arcs, end_arcs)
    owners = np.repeat(np.arange(len(nodes)), end_arcs - first_arcs)
    bearings = graph.arcs["end_bearing"][arriving]
    angles = (graph.arcs["start_bearing"][branches] - bearings[owners]).view(np.int8) * (360 / 256)
    is_own = branches == leaving[owners]
    is_rival = ~is_own & (branches != graph.arcs["twin"][arriving][owners])

    rival_angles = np.full(len(nodes), math.inf)
    # The last assignment to an index wins, so the straightest rival goes last.
    order = np.argsort(-np.abs(angles[is_rival]), kind="stable")
    rival_angles[owners[is_rival][order]] = angles[is_rival][order]
    return angles[is_own], rival_angles


def _compute_turn_angles(line: Line, entry_offsets_m: Floats, exit_offsets_m: Floats) -> Floats:
    """Return the change of heading in degrees from each entry to its exit; right is positive."""
    offsets_m = np.array(
        (
            entry_offsets_m - HEADING_DISTANCE_M,
            entry_offsets_m,
            exit_offsets_m,
            exit_offsets_m + HEADING_DISTANCE_M,
        )
    )
    x = np.interp(offsets_m, line.offsets_m, line.positions[:, 0])
    y = np.interp(offsets_m, line.offsets_m, line.positions[:, 1])
    headings = np.arctan2(x[1::2] - x[::2], y[1::2] - y[::2])
    angles: Floats = (np.degrees(headings[1] - headings[0]) + 180) % 360 - 180
    return angles


def _classify_manoeuvre(manoeuvre: Manoeuvre, angle: float) -> InstructionType | None:
    if manoeuvre.is_reversal:
        return InstructionType.TURN_AROUND
    if abs(angle) >= SHARP_LIMIT_DEGREES:
        return InstructionType.SHARP_RIGHT if angle > 0 else InstructionType.SHARP_LEFT
    if abs(angle) >= SLIGHT_LIMIT_DEGREES:
        return InstructionType.RIGHT if angle > 0 else InstructionType.LEFT
    if manoeuvre.fork_side and abs(angle) < MIN_FORK_DEGREES:
        return InstructionType.STRAIGHT
    side = angle if abs(angle) >= MIN_TURN_DEGREES else manoeuvre.fork_side
    if side:
        return InstructionType.SLIGHT_RIGHT if side > 0 else InstructionType.SLIGHT_LEFT
    return None
