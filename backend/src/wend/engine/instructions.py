"""Turn instructions, given only where a walker has a choice."""

from functools import cache

from wend.engine.arrays import Integers
from wend.engine.graph import NO_NAME, Graph
from wend.engine.junctions import MIN_TURN_DEGREES, find_manoeuvres
from wend.engine.line import Line
from wend.engine.models import Instruction, InstructionType

# An unnamed way shorter than this is a link to the street beyond it.
NAME_LOOKAHEAD_M = 35.0
STRAIGHT_LIMIT_DEGREES = 12.0
SLIGHT_LIMIT_DEGREES = 55.0
SHARP_LIMIT_DEGREES = 130.0


def build_instructions(graph: Graph, arcs: Integers, line: Line) -> list[Instruction]:
    name_indices = graph.shapes["name"][arcs]
    manoeuvres = find_manoeuvres(
        graph.nodes, graph.arcs, arcs, name_indices, line.arc_starts, line.positions, line.offsets_m
    )
    names, arc_starts = name_indices.tolist(), line.arc_starts.tolist()
    offsets_m = line.offsets_m[line.arc_starts].tolist()
    get_name = cache(graph.get_name)

    def find_name(index: int, step: int) -> str | None:
        """Return the name of the street from arc `index` onwards, in the direction of `step`."""
        distance_m = 0.0
        while 0 <= index < len(names) and distance_m < NAME_LOOKAHEAD_M:
            length_m = offsets_m[index + 1] - offsets_m[index]
            if names[index] != NO_NAME and length_m > 0:
                return get_name(names[index])
            index, distance_m = index + step, distance_m + length_m
        return None

    turns = [
        Instruction(turn_type, arc_starts[first], find_name(last, 1), find_name(first - 1, -1))
        for first, last, angle, fork_side, is_reversal in manoeuvres.tolist()
        if (
            turn_type := InstructionType.TURN_AROUND
            if is_reversal
            else _classify_turn(angle, fork_side)
        )
    ]
    return [
        Instruction(InstructionType.DEPART, 0, find_name(0, 1), None),
        *turns,
        Instruction(InstructionType.ARRIVE, arc_starts[-1], None, find_name(len(names) - 1, -1)),
    ]


def _classify_turn(angle: float, fork_side: int) -> InstructionType | None:
    if abs(angle) >= SHARP_LIMIT_DEGREES:
        return InstructionType.SHARP_RIGHT if angle > 0 else InstructionType.SHARP_LEFT
    if abs(angle) >= SLIGHT_LIMIT_DEGREES:
        return InstructionType.RIGHT if angle > 0 else InstructionType.LEFT
    if fork_side and abs(angle) < STRAIGHT_LIMIT_DEGREES:
        return InstructionType.STRAIGHT
    side = angle if abs(angle) >= MIN_TURN_DEGREES else fork_side
    if side:
        return InstructionType.SLIGHT_RIGHT if side > 0 else InstructionType.SLIGHT_LEFT
    return None
