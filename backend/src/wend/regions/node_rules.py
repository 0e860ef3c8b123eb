"""What a node on a way means to a walker: a barrier, a gate with hours, a toll or a ford."""

from typing import NamedTuple

from wend.engine.network.facts import StepBarrier
from wend.regions.access_rules import (
    ALWAYS_OPEN,
    Hours,
    Tags,
    has_charge,
    is_access_allowed,
    read_access_hours,
)

NODE_KEYS = ("barrier", "entrance", "ford", "kerb", "highway")
CLOSED_ENTRANCES = {"no", "emergency"}
SOLID_BARRIERS = {
    "wall", "fence", "hedge", "retaining_wall", "city_wall", "ditch", "guard_rail", "handrail",
    "wire_fence", "debris", "full-height_turnstile",
}  # fmt: skip
# A walker passes these also while they are closed to vehicles.
VEHICLE_BARRIERS = {"lift_gate", "bollard", "block", "height_restrictor", "bus_trap"}
STEP_BARRIERS = {
    "step": StepBarrier.STEPS,
    "stile": StepBarrier.STILE,
    "horse_stile": StepBarrier.STILE,
    "log": StepBarrier.STILE,
    "turnstile": StepBarrier.TURNSTILE,
    "full-height_turnstile": StepBarrier.TURNSTILE,
    "kissing_gate": StepBarrier.TURNSTILE,
}


class NodeProfile(NamedTuple):
    is_blocking: bool = False
    is_ford: bool = False
    is_restricted: bool = False
    step_barrier: int = StepBarrier.NONE


PLAIN_NODE = NodeProfile()


def classify_node(tags: Tags) -> NodeProfile:
    return NodeProfile(
        is_blocking=_is_blocking(tags),
        is_ford=tags.get("ford", "no") != "no" or tags.get("highway") == "ford",
        is_restricted=_is_gate(tags) and tags.get("barrier") != "toll_booth" and has_charge(tags),
        step_barrier=_get_step_barrier(tags),
    )


def read_gate_hours(tags: Tags) -> Hours:
    is_gate = _is_gate(tags) or "foot:conditional" in tags
    return read_access_hours(tags) if is_gate else ALWAYS_OPEN


def _is_gate(tags: Tags) -> bool:
    return ("barrier" in tags or "entrance" in tags) and tags.get("barrier") not in VEHICLE_BARRIERS


def _is_blocking(tags: Tags) -> bool:
    if "barrier" not in tags and "entrance" not in tags:
        return False
    if tags.get("locked") == "yes":
        return True
    if (is_allowed := is_access_allowed(tags)) is not None:
        return not is_allowed
    if "entrance" in tags:
        return tags["entrance"] in CLOSED_ENTRANCES
    return tags["barrier"] in SOLID_BARRIERS


def _get_step_barrier(tags: Tags) -> StepBarrier:
    if tags.get("highway") == "steps":
        return StepBarrier.STEPS
    if tags.get("kerb") == "raised":
        return StepBarrier.RAISED_KERB
    return STEP_BARRIERS.get(tags.get("barrier", ""), StepBarrier.NONE)
