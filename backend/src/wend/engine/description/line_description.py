"""Describes any line on the network: a generated route, a path or a matched trace."""

from collections.abc import Set
from datetime import datetime

from wend.engine.description.elevation import measure_elevation
from wend.engine.description.instructions import build_instructions
from wend.engine.description.models import DescribedLine
from wend.engine.description.sections import list_sections
from wend.engine.description.surroundings import find_nearby_pois, list_highlights
from wend.engine.description.traversal import Traversal, reverse_traversal
from wend.engine.description.warnings import describe_scheduled_ways, list_hazard_warnings
from wend.engine.models import WalkOptions
from wend.engine.network.line import to_geometry


def describe_line(
    traversal: Traversal,
    options: WalkOptions,
    departure_time: datetime,
    *,
    has_reverse_instructions: bool = False,
    waypoint_names: Set[int] = frozenset(),
) -> DescribedLine:
    """POIs with one of the name indices `waypoint_names` are not repeated as highlights."""
    nearby_pois = find_nearby_pois(traversal)
    scheduled_ranges, schedule_warnings = describe_scheduled_ways(traversal, departure_time)
    warnings = [*list_hazard_warnings(traversal, options, departure_time), *schedule_warnings]
    elevation = measure_elevation(traversal)
    records = traversal.records
    return DescribedLine(
        geometry=to_geometry(traversal.line.coordinates),
        distance_km=round(traversal.length_m / 1000, 3),
        instructions=build_instructions(traversal, nearby_pois),
        reverse_instructions=build_instructions(reverse_traversal(traversal), nearby_pois)
        if has_reverse_instructions
        else None,
        is_reversible=not (records["is_open"] & ~records["is_twin_open"]).any(),
        sections=list_sections(traversal),
        scheduled_ranges=scheduled_ranges,
        warnings=sorted(warnings, key=lambda warning: warning.start_index),
        highlights=list_highlights(traversal, nearby_pois, waypoint_names),
        ascent_m=elevation.ascent_m,
        descent_m=elevation.descent_m,
        max_grade_percent=elevation.max_grade_percent,
        elevation_profile=elevation.profile,
    )
