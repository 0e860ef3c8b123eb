"""Finds the junctions of a path at which a walker could go wrong."""

import math

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel

MANOEUVRE_DTYPE = np.dtype(
    [
        ("first_arc_index", "i8"),  # the arcs that leave its first and last junction
        ("last_arc_index", "i8"),
        ("angle", "f8"),  # the change of heading in degrees; right is positive
        ("fork_side", "i8"),  # -1 or 1 for the left or right of two similar branches, else 0
        ("is_reversal", "?"),
    ]
)
# Headings are measured over this distance, which evens out kerbs and staggered crossings.
HEADING_DISTANCE_M = 20.0
# Junctions closer together than this are one manoeuvre.
MERGE_DISTANCE_M = 22.0
MIN_TURN_DEGREES = 40.0
# Another branch this close to the path's in straightness makes a junction ambiguous.
FORK_MARGIN_DEGREES = 12.0
# An unnamed way shorter than this is a link to the street beyond it.
NAME_LOOKAHEAD_M = 35.0


@compile_kernel
def find_manoeuvres(
    nodes: Records,
    arcs: Records,
    path: Integers,
    names: Integers,
    arc_starts: Integers,
    positions: Floats,
    offsets_m: Floats,
) -> Records:
    """Return MANOEUVRE_DTYPE records. `names` is per arc of `path`, 0 for none; the last
    three arguments are the fields of the path's Line.
    """
    manoeuvres = np.zeros(len(path), MANOEUVRE_DTYPE)
    count = 0
    for index in range(1, len(path)):
        point = arc_starts[index]
        if point == 0 or point == len(positions) - 1:
            continue
        is_reversal = arcs[path[index - 1]]["twin"] == path[index]
        own_angle, alternative_angle = _compare_branches(nodes, arcs, path[index - 1], path[index])
        follows_street = names[index] != 0 and names[index] == names[index - 1]
        is_ambiguous = abs(alternative_angle) < abs(own_angle) + FORK_MARGIN_DEGREES
        is_turn = abs(_measure_turn(positions, offsets_m, point, point)) >= MIN_TURN_DEGREES
        has_choice = math.isfinite(alternative_angle)
        if not (is_reversal or (has_choice and (is_ambiguous or (is_turn and not follows_street)))):
            continue

        manoeuvre = manoeuvres[max(count - 1, 0)]
        gap_m = offsets_m[point] - offsets_m[arc_starts[manoeuvre["first_arc_index"]]]
        if count and gap_m < MERGE_DISTANCE_M and not (is_reversal or manoeuvre["is_reversal"]):
            manoeuvre["fork_side"] = 0
        else:
            manoeuvre = manoeuvres[count]
            count += 1
            manoeuvre["first_arc_index"], manoeuvre["is_reversal"] = index, is_reversal
            # At a sideways step, such as across a road, the heading does not change.
            if is_ambiguous and not follows_street and abs(own_angle) < MIN_TURN_DEGREES:
                manoeuvre["fork_side"] = 1 if own_angle > alternative_angle else -1
        manoeuvre["last_arc_index"] = index
        manoeuvre["angle"] = _measure_turn(
            positions, offsets_m, arc_starts[manoeuvre["first_arc_index"]], point
        )
    return manoeuvres[:count]


@compile_kernel
def find_street_names(
    names: Integers, arc_starts: Integers, offsets_m: Floats, step: int
) -> list[int]:
    """Return, per arc, the name of the street from there on in the direction `step`, 1 or -1."""
    street_names = [0] * len(names)
    name, distance_m = 0, 0.0
    for index in range(len(names) - 1, -1, -1) if step == 1 else range(0, len(names), 1):
        length_m = offsets_m[arc_starts[index + 1]] - offsets_m[arc_starts[index]]
        if names[index] != 0 and length_m > 0:
            name, distance_m = names[index], 0.0
        else:
            distance_m += length_m
        street_names[index] = name if distance_m < NAME_LOOKAHEAD_M else 0
    return street_names


@compile_kernel
def _compare_branches(
    nodes: Records, arcs: Records, arriving: int, leaving: int
) -> tuple[float, float]:
    """Return the turn onto `leaving`, and onto the straightest other branch (infinite if none)."""
    node = nodes[arcs[arriving]["head"]]
    own_angle, alternative_angle = 0.0, math.inf
    for branch in range(node["first_arc"], node["end_arc"]):
        turn = np.int64(arcs[branch]["start_bearing"]) - np.int64(arcs[arriving]["end_bearing"])
        angle = float(((turn + 128) & 255) - 128) * 360 / 256
        if branch == leaving:
            own_angle = angle
        elif branch != arcs[arriving]["twin"] and abs(angle) < abs(alternative_angle):
            alternative_angle = angle
    return own_angle, alternative_angle


@compile_kernel
def _measure_turn(positions: Floats, offsets_m: Floats, entry: int, exit_point: int) -> float:
    """Return the change of heading in degrees from before `entry` to after `exit_point`."""
    before, after = entry - 1, exit_point + 1
    while before > 0 and offsets_m[entry] - offsets_m[before] < HEADING_DISTANCE_M:
        before -= 1
    while (
        after < len(positions) - 1 and offsets_m[after] - offsets_m[exit_point] < HEADING_DISTANCE_M
    ):
        after += 1
    in_x, in_y = (
        positions[entry, 0] - positions[before, 0],
        positions[entry, 1] - positions[before, 1],
    )
    out_x, out_y = (
        positions[after, 0] - positions[exit_point, 0],
        positions[after, 1] - positions[exit_point, 1],
    )
    return math.degrees(math.atan2(in_y * out_x - in_x * out_y, in_x * out_x + in_y * out_y))
