"""Builds the lines and areas of ways and multipolygons, also where the extract cuts them."""

from itertools import groupby

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from wend.engine.arrays import Floats, Integers
from wend.regions.extract import UNITS_PER_DEGREE

MIN_RING_SIZE = 3
# What libosmium reports for a node that the file does not contain.
MISSING_UNITS = 2**31 - 1


def split_at_missing_nodes(nodes: Integers) -> list[Integers]:
    """Return the runs of two or more located nodes among (id, lat units, lon units) rows."""
    missing = np.flatnonzero(nodes[:, 1] == MISSING_UNITS).tolist()
    ranges = zip([-1, *missing], [*missing, len(nodes)], strict=True)
    return [nodes[before + 1 : stop] for before, stop in ranges if stop - before > 2]


def build_line(ways: list[Integers]) -> BaseGeometry:
    lines = [
        shapely.LineString(run[:, 1:] / UNITS_PER_DEGREE)
        for nodes in ways
        for run in split_at_missing_nodes(nodes)
    ]
    return lines[0] if len(lines) == 1 else shapely.MultiLineString(lines)


def build_way_area(nodes: Integers) -> BaseGeometry:
    """Return the area inside a way, with a straight line across any missing nodes."""
    return _build_polygon(nodes[nodes[:, 1] != MISSING_UNITS, 1:] / UNITS_PER_DEGREE)


def build_relation_area(
    outer_ways: list[Integers], inner_ways: list[Integers], *, closes_cuts: bool
) -> BaseGeometry:
    """Return the area of a multipolygon.

    A ring that the extract cuts is closed by straight lines if `closes_cuts`. Otherwise the
    result is the multipolygon's outline.
    """
    rings, cut_lines = _merge_ways(outer_ways)
    if cut_lines and not closes_cuts:
        return build_line(outer_ways + inner_ways)
    holes, _ = _merge_ways(inner_ways)
    # Smaller rings come later, so that an island in a hole is added after the hole is removed.
    polygons = [(_build_polygon(ring), True) for ring in rings + _join_cut_lines(cut_lines)]
    polygons += [(_build_polygon(hole), False) for hole in holes]
    polygons.sort(key=lambda entry: -entry[0].area)
    area: BaseGeometry = shapely.Polygon()
    for is_outer, group in groupby(polygons, key=lambda entry: entry[1]):
        operand = shapely.union_all([polygon for polygon, _ in group])
        area = shapely.union(area, operand) if is_outer else shapely.difference(area, operand)
    return area


def _merge_ways(ways: list[Integers]) -> tuple[list[Floats], list[Floats]]:
    """Return the closed rings and the open lines that `ways` form."""
    closed_ways = [nodes for nodes in ways if nodes[0, 0] == nodes[-1, 0]]
    rings: list[Floats] = [
        nodes[nodes[:, 1] != MISSING_UNITS, 1:] / UNITS_PER_DEGREE for nodes in closed_ways
    ]
    open_ways = [nodes for nodes in ways if nodes[0, 0] != nodes[-1, 0]]
    # Rings that touch at a node stop line_merge, and `_join_cut_lines` then completes them.
    lines = [
        shapely.get_coordinates(line)
        for line in shapely.get_parts(shapely.line_merge(build_line(open_ways)))
    ]
    rings += [line for line in lines if (line[0] == line[-1]).all()]
    return rings, [line for line in lines if (line[0] != line[-1]).any()]


def _join_cut_lines(lines: list[Floats]) -> list[Floats]:
    """Form rings by continuing each line with the nearest end, which may be its own start."""
    remaining, rings = list(lines), []
    while remaining:
        ring = remaining.pop()
        while remaining:
            ends = np.array([line[[0, -1]] for line in remaining])
            gaps = np.linalg.norm(ends - ring[-1], axis=2)
            if gaps.min() > np.linalg.norm(ring[0] - ring[-1]):
                break
            index, is_reversed = divmod(int(gaps.argmin()), 2)
            line = remaining.pop(index)
            ring = np.concatenate((ring, line[::-1] if is_reversed else line))
        rings.append(ring)
    return rings


def _build_polygon(coordinates: Floats) -> BaseGeometry:
    if len(coordinates) < MIN_RING_SIZE:
        return shapely.Polygon()
    polygon = shapely.Polygon(coordinates)
    if shapely.is_valid(polygon):
        return polygon
    return shapely.make_valid(polygon, method="structure", keep_collapsed=False)
