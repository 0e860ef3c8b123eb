"""Groups the junctions at which a walker needs an instruction into manoeuvres."""

import math

import numpy as np

from wend.engine.arrays import Floats, Integers, Records, compile_kernel

# What begins at a junction, in ascending precedence.
NO_FEATURE, CROSSING, STEPS, ROUNDABOUT, REVERSAL = range(5)

MANOEUVRE_DTYPE = np.dtype(
    [
        ("first_arc", "i8"),  # the indices in the path of the arcs that leave its first junction,
        ("last_arc", "i8"),  # its last junction,
        ("main_arc", "i8"),  # and the junction with its largest turn
        ("angle", "f8"),  # the change of heading in degrees; right is positive
        ("fork_side", "i8"),  # -1 or 1 for the left or right of two similar branches, else 0
        ("feature", "i8"),
        ("is_required", "?"),  # even if the heading does not change
    ],
    align=True,
)
# A heading is a chord of this length, which evens out kerbs and survey noise.
HEADING_DISTANCE_M = 15.0
# Beyond this length the chord ends at a corner, so that one turn never distorts the next.
MIN_HEADING_DISTANCE_M = 5.0
MIN_TURN_DEGREES = 40.0
# Junctions this close together are one manoeuvre, such as the two kerbs of a corner.
MERGE_DISTANCE_M = 8.0
MAX_MANOEUVRE_LENGTH_M = 16.0
# Another branch this close to the path's in straightness makes a junction ambiguous.
FORK_MARGIN_DEGREES = 12.0
# An unnamed way shorter than this is a link to the street beyond it.
NAME_LOOKAHEAD_M = 35.0


@compile_kernel
def find_manoeuvres(
    junctions: Records,
    shapes: Records,
    features: Integers,
    arc_starts: Integers,
    positions: Floats,
    offsets_m: Floats,
) -> Records:
    """Return MANOEUVRE_DTYPE records. The first three arguments are per arc of the path."""
    manoeuvres = np.zeros(len(junctions), MANOEUVRE_DTYPE)
    turns = np.zeros(len(junctions))
    count = 0
    for index in range(1, len(junctions)):
        junction, feature, point = junctions[index], features[index], arc_starts[index]
        manoeuvre = manoeuvres[max(count - 1, 0)]
        if shapes[index - 1]["is_roundabout"] and manoeuvre["feature"] == ROUNDABOUT:
            manoeuvre["last_arc"] = index
            continue
        if feature == NO_FEATURE and math.isinf(junction["other_angle"]):
            continue
        own_degrees, other_degrees = abs(junction["own_angle"]), abs(junction["other_angle"])
        follows_street = shapes[index]["name"] == shapes[index - 1]["name"] != 0
        is_ambiguous = other_degrees < own_degrees + FORK_MARGIN_DEGREES
        is_fork = is_ambiguous and own_degrees < MIN_TURN_DEGREES
        if follows_street:
            is_fork &= other_degrees + FORK_MARGIN_DEGREES < own_degrees
        is_required = feature != NO_FEATURE or is_fork or junction["leaves_street"]
        if follows_street and not (is_ambiguous or is_required):
            continue
        turns[index] = _measure_turn(positions, offsets_m, point, point)
        if abs(turns[index]) < MIN_TURN_DEGREES and not is_required:
            continue

        if count and _can_extend(manoeuvre, feature, arc_starts, offsets_m, point):
            manoeuvre["fork_side"] = 0
        else:
            manoeuvre = manoeuvres[count]
            count += 1
            manoeuvre["first_arc"] = index
            if is_fork:
                is_right = junction["own_angle"] > junction["other_angle"]
                manoeuvre["fork_side"] = 1 if is_right else -1
        manoeuvre["last_arc"] = index
        manoeuvre["feature"] = max(manoeuvre["feature"], feature)
        manoeuvre["is_required"] |= is_required

    for manoeuvre in manoeuvres[:count]:
        _set_direction(manoeuvre, turns, arc_starts, positions, offsets_m)
    return manoeuvres[:count]


@compile_kernel
def find_street_names(
    shapes: Records, offsets_m: Floats, begins: Integers, ends: Integers, step: int
) -> Integers:
    """Return the first name in each `range(begin, end, step)` of arcs, within NAME_LOOKAHEAD_M."""
    names = np.zeros(len(begins), np.int64)
    for row in range(len(begins)):
        distance_m = 0.0
        for arc in range(begins[row], ends[row], step):
            names[row] = shapes[arc]["name"]
            distance_m += offsets_m[arc + 1] - offsets_m[arc]
            if names[row] or distance_m >= NAME_LOOKAHEAD_M:
                break
    return names


@compile_kernel
def _can_extend(
    manoeuvre: Records, feature: int, arc_starts: Integers, offsets_m: Floats, point: int
) -> bool:
    """Return whether the junction at `point`, where `feature` begins, is part of `manoeuvre`."""
    return bool(
        offsets_m[point] - offsets_m[arc_starts[manoeuvre["last_arc"]]] < MERGE_DISTANCE_M
        and offsets_m[point] - offsets_m[arc_starts[manoeuvre["first_arc"]]]
        < MAX_MANOEUVRE_LENGTH_M
        and manoeuvre["feature"] not in (ROUNDABOUT, REVERSAL)
        and (feature == NO_FEATURE or (feature != REVERSAL and manoeuvre["feature"] == NO_FEATURE))
    )


@compile_kernel
def _set_direction(
    manoeuvre: Records, turns: Floats, arc_starts: Integers, positions: Floats, offsets_m: Floats
) -> None:
    """Set `angle` and `main_arc`, so that the line turns to the side of `angle` at `main_arc`."""
    first, last = int(manoeuvre["first_arc"]), int(manoeuvre["last_arc"])
    angle = turns[first]
    if first != last:
        angle = _measure_turn(positions, offsets_m, arc_starts[first], arc_starts[last])
    main = first
    if manoeuvre["feature"] != ROUNDABOUT:
        for arc in range(first, last + 1):
            if turns[arc] * angle > turns[main] * angle:
                main = arc
    manoeuvre["main_arc"] = main
    manoeuvre["angle"] = angle if turns[main] * angle > 0 else 0.0


@compile_kernel
def _measure_turn(positions: Floats, offsets_m: Floats, entry: int, exit_point: int) -> float:
    """Return the change of heading from before `entry` to after `exit_point`, up to 360°."""
    before = _measure_heading(positions, offsets_m, entry, -1) + 180
    after = _measure_heading(positions, offsets_m, exit_point, 1)
    between = before if entry == exit_point else _compute_bearing(positions, entry, exit_point)
    return _wrap_angle(between - before) + _wrap_angle(after - between)


@compile_kernel
def _measure_heading(positions: Floats, offsets_m: Floats, origin: int, step: int) -> float:
    """Return the bearing in which the line leaves `origin`, forwards or backwards by `step`."""
    point = origin + step
    heading = _compute_bearing(positions, origin, point)
    while 0 < point < len(positions) - 1:
        distance_m = abs(offsets_m[point] - offsets_m[origin])
        if distance_m >= HEADING_DISTANCE_M:
            break
        bend = _wrap_angle(_compute_bearing(positions, point, point + step) - heading)
        if distance_m >= MIN_HEADING_DISTANCE_M and abs(bend) >= MIN_TURN_DEGREES:
            break
        step_m = min(
            abs(offsets_m[point + step] - offsets_m[point]), HEADING_DISTANCE_M - distance_m
        )
        # The direction of the chord so far plus the next step.
        heading += math.degrees(
            math.atan2(
                step_m * math.sin(math.radians(bend)),
                distance_m + step_m * math.cos(math.radians(bend)),
            )
        )
        point += step
    return heading


@compile_kernel
def _compute_bearing(positions: Floats, origin: int, target: int) -> float:
    east_m = positions[target, 0] - positions[origin, 0]
    return math.degrees(math.atan2(east_m, positions[target, 1] - positions[origin, 1]))


@compile_kernel
def _wrap_angle(degrees: float) -> float:
    return (degrees + 180) % 360 - 180
