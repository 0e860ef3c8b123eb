"""The facts of each segment of a tile, from its way, its nodes and the areas around it."""

import numpy as np
import shapely

from wend.engine.arrays import Booleans, Integers, Records
from wend.engine.network.facts import FIRST_ROAD_KIND, StepBarrier, WayKind
from wend.regions.extract import Dictionaries, tabulate_profiles
from wend.regions.geometry_store import Geometries, GeometryStore, Layer
from wend.regions.node_rules import NodeProfile
from wend.regions.schedule_builder import ScheduleBuilder
from wend.regions.tile import Tile
from wend.regions.way_rules import WayProfile

# A way that shares its nodes with the outline of an area is outside it.
AREA_INSET_M = 0.05
# A segment of at least the first length overlaps a line that is within the second distance.
MIN_OVERLAP_M = 2.0
OVERLAP_TOLERANCE_M = 0.2
# These lie on a street, whatever area is drawn across them.
STREET_SIDE_KINDS = (WayKind.PAVEMENT, WayKind.CROSSING)


def build_segment_profiles(
    tile: Tile, dictionaries: Dictionaries, closed_grounds: Geometries
) -> Records:
    """Return, per point, the WayProfile of its segment with the facts of nodes and grounds."""
    way_profiles = tabulate_profiles(dictionaries.way_profiles.values, WayProfile)
    profiles: Records = way_profiles[tile.ways["profile"]]
    nodes = tabulate_profiles(dictionaries.node_profiles.values, NodeProfile)
    nodes = nodes[tile.tagged_nodes["profile"]]
    is_road = profiles["kind"] >= FIRST_ROAD_KIND

    is_on_ground = ~profiles["is_on_bridge"]
    profiles["is_ford"] |= tile.flag_segments(nodes["is_ford"] & is_on_ground)
    profiles["is_restricted"] |= tile.flag_segments(nodes["is_restricted"] & ~is_road)
    # Where a crossing meets a road or a pavement, only the crossing passes over the kerb.
    is_beside_kerb = is_road | (tile.is_junction & (profiles["kind"] == WayKind.PAVEMENT))
    is_skipped = (nodes["step_barrier"] == StepBarrier.RAISED_KERB) & is_beside_kerb
    barriers = np.where(is_skipped | (is_road & tile.is_junction), 0, nodes["step_barrier"])
    profiles["step_barrier"] = np.where(
        profiles["step_barrier"], profiles["step_barrier"], _spread_to_segments(tile, barriers)
    )
    # The outline of a square can run along the edge of a stepped area, which is a drop.
    profiles["step_barrier"][_find_segments_along_steps(tile, profiles)] = StepBarrier.RAISED_KERB

    _, enclosed = _find_segments_inside(tile, closed_grounds, ~profiles["is_public"])
    profiles["is_restricted"][enclosed] = True
    return profiles


def build_segment_schedules(
    tile: Tile, profiles: Records, store: GeometryStore, schedules: ScheduleBuilder
) -> Integers:
    """Return, per point, the schedule id of its segment."""
    is_street = profiles["is_public"] & (profiles["kind"] >= FIRST_ROAD_KIND)
    # A gate on a junction with a street is the entrance of the other way.
    gate_hours = np.where(is_street & tile.is_junction, 0, tile.tagged_nodes["hours"])
    columns = [tile.ways["hours"], gate_hours, np.roll(gate_hours, -1)]

    rows, geometries = tile.load_geometries(store, Layer.TIMED_AREA)
    is_affected = ~is_street & ~np.isin(profiles["kind"], STREET_SIDE_KINDS)
    areas, segments = _find_segments_inside(tile, tile.project_geometries(geometries), is_affected)
    # A segment can lie in several areas, such as a garden in a park. Each gets a column.
    while len(segments):
        unique_segments, firsts = np.unique(segments, return_index=True)
        columns.append(np.zeros(len(profiles), np.int32))
        columns[-1][unique_segments] = rows["hours"][areas[firsts]]
        areas, segments = np.delete(areas, firsts), np.delete(segments, firsts)
    hours_indices = np.column_stack(columns) * tile.has_segment[:, None]
    return schedules.intern_schedules(hours_indices, tile.coordinates)


def _find_segments_along_steps(tile: Tile, profiles: Records) -> Integers:
    """Return the segments of paths without a step barrier that lie on a segment of steps."""
    steps = np.flatnonzero(tile.has_segment & (profiles["kind"] == WayKind.STEPS))
    ends = np.stack((tile.positions[steps], tile.positions[steps + 1]), axis=1)
    tree = shapely.STRtree(np.asarray(shapely.linestrings(ends)))
    segments = np.flatnonzero(
        (profiles["kind"] < FIRST_ROAD_KIND)
        & (profiles["step_barrier"] == StepBarrier.NONE)
        & (tile.lengths_m >= MIN_OVERLAP_M)
    )
    # Two points tell an overlap from a way that crosses above or below the steps.
    for fraction in (0.25, 0.75):
        points = np.asarray(shapely.points(tile.get_segment_positions(fraction)[segments]))
        matches, _ = tree.query(points, "dwithin", distance=OVERLAP_TOLERANCE_M)
        segments = segments[np.unique(matches)]
    return segments


def _spread_to_segments(tile: Tile, point_values: Integers) -> Integers:
    return np.asarray(np.maximum(point_values, np.roll(point_values, -1)) * tile.has_segment)


def _find_segments_inside(
    tile: Tile, areas: Geometries, is_tested: Booleans
) -> tuple[Integers, Integers]:
    """Return (area, segment) for each tested segment whose midpoint is inside an area."""
    tested = np.flatnonzero(is_tested & tile.has_segment & (len(areas) > 0))
    midpoints = np.asarray(shapely.points(tile.get_segment_positions(0.5)[tested]))
    interiors = shapely.buffer(areas, -AREA_INSET_M, join_style="mitre")
    area_indices, matches = shapely.STRtree(midpoints).query(interiors, "contains")
    return area_indices, tested[matches]
