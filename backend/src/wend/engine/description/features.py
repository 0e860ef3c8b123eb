"""Finds where steps, a road crossing, a roundabout or a reversal begin."""

import numpy as np

from wend.engine.arrays import Integers, Records
from wend.engine.description.manoeuvres import CROSSING, NO_FEATURE, REVERSAL, ROUNDABOUT, STEPS
from wend.engine.description.traversal import Traversal
from wend.engine.network.facts import FIRST_BUSY_KIND, FIRST_ROAD_KIND, WayKind

# Flights of steps with a shorter landing between them are announced once.
MAX_LANDING_M = 15.0
# The carriageways and islands of one road lie within this width.
MAX_ROAD_WIDTH_M = 45.0
# A longer arc that ends on a road is a path that leads to it, not a crossing.
MAX_KERB_TO_CENTRE_M = 15.0


def _is_announced_crossing(own_kind: WayKind, crossed_kind: WayKind) -> bool:
    """Someone who follows a street expects its side streets, but not a main road."""
    if own_kind >= FIRST_ROAD_KIND:
        return crossed_kind >= FIRST_BUSY_KIND > own_kind
    if own_kind in (WayKind.PAVEMENT, WayKind.CROSSING):
        return crossed_kind >= WayKind.TERTIARY
    is_street = crossed_kind in (WayKind.RESIDENTIAL, WayKind.UNCLASSIFIED)
    return is_street or crossed_kind >= WayKind.TERTIARY


_IS_ANNOUNCED_CROSSING = np.array(
    [[_is_announced_crossing(own, crossed) for crossed in WayKind] for own in WayKind]
)


def find_features(traversal: Traversal, junctions: Records) -> tuple[Integers, Integers]:
    """Return, per arc, the feature that begins at its tail and the name of a road it crosses."""
    features = np.full(len(junctions), NO_FEATURE)
    crossed_names = traversal.shapes["crossed_name"].copy()
    offsets_m = traversal.offsets_m
    previous_m, previous_name = -MAX_ROAD_WIDTH_M, 0
    for arc, name in _list_crossings(traversal, junctions):
        offset_m = offsets_m.item(arc)
        is_same_road = not (name and previous_name and name != previous_name)
        if offset_m - previous_m >= MAX_ROAD_WIDTH_M or not is_same_road:
            features[arc], crossed_names[arc] = CROSSING, name
            previous_m, previous_name = offset_m, name

    previous_end_m = -MAX_LANDING_M
    for first_arc, end_arc in traversal.list_runs(traversal.records["kind"] == WayKind.STEPS.value):
        if offsets_m.item(first_arc) - previous_end_m >= MAX_LANDING_M:
            features[first_arc] = STEPS
        previous_end_m = offsets_m.item(end_arc)

    for first_arc, _ in traversal.list_runs(traversal.shapes["is_roundabout"]):
        features[first_arc] = ROUNDABOUT
    features[junctions["is_reversal"]] = REVERSAL
    return features, crossed_names


def _list_crossings(traversal: Traversal, junctions: Records) -> list[tuple[int, int]]:
    """Return, in order, the arc at whose tail each crossing begins and the road's name."""
    kinds, offsets_m = traversal.records["kind"], traversal.offsets_m
    # A road that pedestrians may not use has no arcs, so only the crossing's facts show it.
    is_busy_crossing = (kinds == WayKind.CROSSING.value) & (traversal.records["busy_contacts"] > 0)
    names_by_arc = {
        arc: traversal.shapes["crossed_name"].item(arc)
        for arc in is_busy_crossing.nonzero()[0].tolist()
    }
    own_kinds = np.maximum(kinds[:-1], kinds[1:])
    is_crossed = _IS_ANNOUNCED_CROSSING[own_kinds, junctions["crossed_kind"][1:]]
    for arc in is_crossed.nonzero()[0].tolist():
        begins_at_kerb = offsets_m.item(arc + 1) - offsets_m.item(arc) <= MAX_KERB_TO_CENTRE_M
        names_by_arc[arc if begins_at_kerb else arc + 1] = junctions["crossed_name"].item(arc + 1)
    return sorted(names_by_arc.items())
