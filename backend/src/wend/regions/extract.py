"""The parts of an OpenStreetMap extract that a region needs, in compact form."""

from array import array
from dataclasses import dataclass, field
from typing import NamedTuple

import shapely

from wend.engine.network.graph import NO_NAME
from wend.regions.feature_rules import FeatureProfile
from wend.regions.way_rules import WayProfile

UNITS_PER_DEGREE = 10_000_000


class Feature(NamedTuple):
    """A POI or scenery; `geometry` has (lat, lon) coordinates."""

    profile: FeatureProfile
    name_index: int
    geometry: shapely.Geometry


@dataclass(slots=True)
class Extract:
    """Walkable ways as concatenated node lists, with blocking nodes and features."""

    node_ids: "array[int]" = field(default_factory=lambda: array("q"))
    node_units: "array[int]" = field(default_factory=lambda: array("i"))
    """Per entry of `node_ids`, its lat and lon in 1 / UNITS_PER_DEGREE degrees."""
    way_sizes: "array[int]" = field(default_factory=lambda: array("i"))
    way_names: "array[int]" = field(default_factory=lambda: array("i"))
    way_profiles: "array[int]" = field(default_factory=lambda: array("i"))
    """Per way, its index in `profile_indices`."""
    profile_indices: dict[WayProfile, int] = field(default_factory=dict)
    name_indices: dict[str, int] = field(default_factory=lambda: {"": NO_NAME})
    blocking_node_ids: "array[int]" = field(default_factory=lambda: array("q"))
    features: list[Feature] = field(default_factory=list)
    unlocated_way_count: int = 0

    def intern_name(self, name: str) -> int:
        return self.name_indices.setdefault(" ".join(name.split()), len(self.name_indices))

    def add_way(self, nodes: list[tuple[int, int, int]], profile: WayProfile, name: str) -> None:
        """Add a way of at least two (id, lat units, lon units) nodes."""
        for node_id, lat_units, lon_units in nodes:
            self.node_ids.append(node_id)
            self.node_units.append(lat_units)
            self.node_units.append(lon_units)
        self.way_sizes.append(len(nodes))
        self.way_names.append(self.intern_name(name))
        self.way_profiles.append(
            self.profile_indices.setdefault(profile, len(self.profile_indices))
        )
