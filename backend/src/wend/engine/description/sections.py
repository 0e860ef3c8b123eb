"""Divides a line by kind of way, surface, traffic and lighting."""

import numpy as np

from wend.engine.arrays import Booleans, Integers, Records
from wend.engine.description.models import Section, Surface, Traffic
from wend.engine.description.traversal import OFF_NETWORK, WAY_KINDS, Traversal, find_run_bounds
from wend.engine.network import facts

# An arc is busy if at least half of it is on or beside a busy road.
MIN_BUSY_TRAFFIC = 128

TRAFFIC_LEVELS = (None, Traffic.NONE, Traffic.QUIET, Traffic.BUSY)
_SURFACES: dict[int, Surface] = {
    facts.Surface.PAVED: Surface.PAVED,
    facts.Surface.COBBLES: Surface.PAVED,
    facts.Surface.GRAVEL: Surface.GRAVEL,
    facts.Surface.SOFT: Surface.SOFT,
}
_IS_LIT: dict[int, bool] = {facts.Lighting.LIT: True, facts.Lighting.UNLIT: False}


def _get_traffic(kind: facts.WayKind) -> Traffic:
    if kind >= facts.FIRST_BUSY_KIND:
        return Traffic.BUSY
    is_roadside = kind in (facts.WayKind.PAVEMENT, facts.WayKind.CROSSING)
    return Traffic.QUIET if is_roadside or kind >= facts.FIRST_ROAD_KIND else Traffic.NONE


_TRAFFIC_INDICES = np.array([TRAFFIC_LEVELS.index(_get_traffic(kind)) for kind in facts.WayKind])
_BUSY = TRAFFIC_LEVELS.index(Traffic.BUSY)


def list_sections(traversal: Traversal) -> list[Section]:
    records = traversal.records
    traffic = _classify_traffic(records) * (traversal.arcs != OFF_NETWORK)
    if not traversal.graph.has_way_attributes:
        traffic[:] = TRAFFIC_LEVELS.index(None)
    columns = (traversal.way_kinds, records["surface"], traffic, records["lighting"])
    bounds = find_run_bounds(np.ravel_multi_index(columns, (256,) * len(columns)))
    points = traversal.line.arc_starts[bounds].tolist()
    lengths_m = np.diff(traversal.offsets_m[bounds].round(1)).round(1).tolist()
    way_kinds, surfaces, levels, lightings = (column[bounds[:-1]].tolist() for column in columns)
    return list(
        map(
            Section,
            points,
            points[1:],
            lengths_m,
            map(WAY_KINDS.__getitem__, way_kinds),
            map(_SURFACES.get, surfaces),
            map(TRAFFIC_LEVELS.__getitem__, levels),
            map(_IS_LIT.get, lightings),
        )
    )


def find_busy_roads(records: Records) -> Booleans:
    """Flag the rows of `Graph.arcs` in `records` that are a busy road's own carriageway."""
    is_busy: Booleans = _TRAFFIC_INDICES[records["kind"]] == _BUSY
    return is_busy


def _classify_traffic(records: Records) -> Integers:
    """Return indices in TRAFFIC_LEVELS."""
    return np.where(
        records["traffic"] >= MIN_BUSY_TRAFFIC, _BUSY, _TRAFFIC_INDICES[records["kind"]]
    )
