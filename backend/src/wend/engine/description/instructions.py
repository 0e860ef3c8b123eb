"""Instructions, given where a walker has a choice or meets steps or a road."""

import numpy as np

from wend.engine.arrays import Integers, Records
from wend.engine.description.features import find_features
from wend.engine.description.junctions import inspect_junctions
from wend.engine.description.manoeuvres import (
    CROSSING,
    MIN_TURN_DEGREES,
    REVERSAL,
    ROUNDABOUT,
    STEPS,
    find_manoeuvres,
    find_street_names,
)
from wend.engine.description.models import Instruction, InstructionType, WayKind
from wend.engine.description.surroundings import find_landmarks
from wend.engine.description.traversal import WAY_KINDS, Traversal

# A branch of a fork that deviates less than this to its own side is straight on.
MIN_FORK_DEGREES = 8.0
SLIGHT_LIMIT_DEGREES = 55.0
SHARP_LIMIT_DEGREES = 130.0

_WAY_KIND_BY_FEATURE = {
    CROSSING: WayKind.CROSSING,
    STEPS: WayKind.STEPS,
    ROUNDABOUT: WayKind.ROUNDABOUT,
}
_BRIDGE, _TUNNEL, _STEPS = map(WAY_KINDS.index, (WayKind.BRIDGE, WayKind.TUNNEL, WayKind.STEPS))


def build_instructions(traversal: Traversal, nearby_pois: Records) -> list[Instruction]:
    """`nearby_pois` are the candidate landmarks, from `find_nearby_pois`."""
    graph, line = traversal.graph, traversal.line
    junctions = inspect_junctions(graph.nodes, graph.arcs, graph.shapes, traversal.arcs)
    features, crossed_names = find_features(traversal, junctions)
    turns = find_manoeuvres(
        junctions, traversal.shapes, features, line.arc_starts, line.positions, line.offsets_m
    )
    turns = turns.compress(turns["is_required"] | (abs(turns["angle"]) >= MIN_TURN_DEGREES))
    next_names, previous_names = _list_street_names(traversal, turns)
    points = line.arc_starts[turns["main_arc"]]
    landmarks = find_landmarks(traversal, nearby_pois, points, next_names[1:])
    way_kinds = _select_way_kinds(traversal).tolist()

    instructions = [
        Instruction(InstructionType.DEPART, 0, next_names[0], None, WAY_KINDS[way_kinds[0]])
    ]
    columns = [turns[name].tolist() for name in ("first_arc", "last_arc", "feature")]
    turn_types = map(_classify_turn, turns["angle"].tolist(), turns["fork_side"].tolist())
    rows = zip(*columns, turn_types, points.tolist(), strict=True)
    for index, (first_arc, last_arc, feature, turn_type, point) in enumerate(rows):
        way_kind = _WAY_KIND_BY_FEATURE.get(feature) or WAY_KINDS[way_kinds[last_arc]]
        crossed_name = exit_number = None
        if way_kind is WayKind.CROSSING:
            offset = features[first_arc : last_arc + 1].argmax() if feature == CROSSING else -1
            crossed_name = traversal.get_name(crossed_names[first_arc : last_arc + 1].item(offset))
        elif way_kind is WayKind.ROUNDABOUT:
            exit_number = _count_exits(traversal, junctions, first_arc, last_arc)
        instructions.append(
            Instruction(
                InstructionType.TURN_AROUND if feature == REVERSAL else turn_type,
                point,
                next_names[index + 1],
                previous_names[index],
                way_kind,
                landmarks[index],
                crossed_name,
                exit_number,
            )
        )
    end = len(line.positions) - 1
    return [*instructions, Instruction(InstructionType.ARRIVE, end, None, previous_names[-1])]


def _list_street_names(
    traversal: Traversal, turns: Records
) -> tuple[list[str | None], list[str | None]]:
    """Return the first and the last street of each stretch before, between and after `turns`."""
    begins: Integers = np.concatenate(([0], turns["last_arc"]))
    ends: Integers = np.concatenate((turns["first_arc"], [len(traversal.arcs)]))
    shapes, offsets_m = traversal.shapes, traversal.offsets_m
    firsts = find_street_names(shapes, offsets_m, begins, ends, 1).tolist()
    lasts = find_street_names(shapes, offsets_m, ends - 1, begins - 1, -1).tolist()
    return list(map(traversal.get_name, firsts)), list(map(traversal.get_name, lasts))


def _select_way_kinds(traversal: Traversal) -> Integers:
    """Return indices in WAY_KINDS. A bridge or tunnel is easier to recognise than its way."""
    kinds = traversal.way_kinds.copy()
    kinds[traversal.shapes["is_on_bridge"]] = _BRIDGE
    kinds[traversal.records["is_tunnel"]] = _TUNNEL
    kinds[traversal.way_kinds == _STEPS] = _STEPS
    return kinds


def _count_exits(
    traversal: Traversal, junctions: Records, first_arc: int, last_arc: int
) -> int | None:
    """Count in the line's direction round the roundabout. None if the line ends on it."""
    is_on_roundabout = traversal.shapes["is_roundabout"][first_arc : last_arc + 1]
    if is_on_roundabout[-1]:
        return None
    is_passed_exit = junctions["has_exit"][first_arc + 1 : last_arc] & is_on_roundabout[:-2]
    return int(is_passed_exit.sum()) + 1


def _classify_turn(angle: float, fork_side: int) -> InstructionType:
    degrees = abs(angle)
    if degrees >= SHARP_LIMIT_DEGREES:
        return InstructionType.SHARP_RIGHT if angle > 0 else InstructionType.SHARP_LEFT
    if degrees >= SLIGHT_LIMIT_DEGREES:
        return InstructionType.RIGHT if angle > 0 else InstructionType.LEFT
    if degrees >= MIN_TURN_DEGREES or angle * fork_side >= MIN_FORK_DEGREES:
        return InstructionType.SLIGHT_RIGHT if angle > 0 else InstructionType.SLIGHT_LEFT
    return InstructionType.STRAIGHT
