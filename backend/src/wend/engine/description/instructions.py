"""Turn instructions, given only where a walker has a choice."""

from wend.engine.arrays import Integers
from wend.engine.description.junctions import MIN_TURN_DEGREES, find_manoeuvres, find_street_names
from wend.engine.description.models import Instruction, InstructionType
from wend.engine.network.graph import NO_NAME, Graph
from wend.engine.network.line import Line

STRAIGHT_LIMIT_DEGREES = 12.0
SLIGHT_LIMIT_DEGREES = 55.0
SHARP_LIMIT_DEGREES = 130.0


def build_instructions(graph: Graph, arcs: Integers, line: Line) -> list[Instruction]:
    name_indices = graph.shapes["name"][arcs]
    manoeuvres = find_manoeuvres(
        graph.nodes, graph.arcs, arcs, name_indices, line.arc_starts, line.positions, line.offsets_m
    )
    arc_starts = line.arc_starts.tolist()
    next_names = find_street_names(name_indices, line.arc_starts, line.offsets_m, 1)
    previous_names = find_street_names(name_indices, line.arc_starts, line.offsets_m, -1)
    rows = [(InstructionType.DEPART, 0, next_names[0], NO_NAME)]
    for first, last, angle, fork_side, is_reversal in manoeuvres.tolist():
        turn_type = InstructionType.TURN_AROUND if is_reversal else _classify_turn(angle, fork_side)
        if turn_type is not None:
            rows.append((turn_type, arc_starts[first], next_names[last], previous_names[first - 1]))
    rows.append((InstructionType.ARRIVE, arc_starts[-1], NO_NAME, previous_names[-1]))
    names = {index: graph.get_name(index) for index in {index for row in rows for index in row[2:]}}
    return [
        Instruction(turn_type, point, names[name], names[previous_name])
        for turn_type, point, name, previous_name in rows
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
