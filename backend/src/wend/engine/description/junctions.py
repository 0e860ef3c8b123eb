"""What a walker sees at each node of a path: the other branches, and a road to cross."""

import math

import numpy as np

from wend.engine.arrays import Integers, Records, compile_kernel

JUNCTION_DTYPE = np.dtype(
    [
        ("own_angle", "f8"),  # the turn onto the path's arc in degrees; right is positive
        ("other_angle", "f8"),  # the turn onto the straightest other branch; infinite if none
        ("crossed_kind", "i8"),  # the WayKind of a road that continues on both sides, or 0
        ("crossed_name", "i8"),
        ("is_reversal", "?"),
        ("leaves_street", "?"),  # the arriving road continues under its name in another branch
        ("has_exit", "?"),  # some other branch is not part of a roundabout
    ],
    align=True,
)


@compile_kernel
def inspect_junctions(nodes: Records, arcs: Records, shapes: Records, path: Integers) -> Records:
    """Return a JUNCTION_DTYPE record for the tail of each arc. A negative arc is no way."""
    junctions = np.zeros(len(path), JUNCTION_DTYPE)
    for index in range(1, len(path)):
        junction, arriving, leaving = junctions[index], path[index - 1], path[index]
        # Where the line joins or leaves the network, going straight on counts as a branch.
        junction["other_angle"] = 180.0 if min(arriving, leaving) < 0 else math.inf
        if min(arriving, leaving) < 0 or arriving == leaving:
            continue
        junction["is_reversal"] = arcs[arriving]["twin"] == leaving
        own_angle = junction["own_angle"] = _compute_turn_angle(arcs, arriving, leaving)
        name = shapes[arriving]["name"]
        is_street_change = shapes[arriving]["is_road"] and 0 != name != shapes[leaving]["name"]
        left_road = right_road = -1
        node = nodes[arcs[arriving]["head"]]
        for branch in range(node["first_arc"], node["end_arc"]):
            if branch == leaving or branch == arcs[arriving]["twin"]:
                continue
            angle = _compute_turn_angle(arcs, arriving, branch)
            if abs(angle) < abs(junction["other_angle"]):
                junction["other_angle"] = angle
            junction["has_exit"] |= not shapes[branch]["is_roundabout"]
            if shapes[branch]["is_road"]:
                junction["leaves_street"] |= is_street_change and shapes[branch]["name"] == name
                if angle < own_angle:
                    left_road = _select_larger_road(arcs, left_road, branch)
                else:
                    right_road = _select_larger_road(arcs, right_road, branch)
        if min(left_road, right_road) >= 0:
            junction["crossed_kind"] = min(arcs[left_road]["kind"], arcs[right_road]["kind"])
            junction["crossed_name"] = shapes[left_road]["name"] or shapes[right_road]["name"]
    return junctions


@compile_kernel
def _compute_turn_angle(arcs: Records, arriving: int, leaving: int) -> float:
    turn = np.int64(arcs[leaving]["start_bearing"]) - np.int64(arcs[arriving]["end_bearing"])
    return float(((turn + 128) & 255) - 128) * 360 / 256


@compile_kernel
def _select_larger_road(arcs: Records, road: int, other_road: int) -> int:
    return other_road if road < 0 or arcs[other_road]["kind"] > arcs[road]["kind"] else road
