"""The walkable ways of an OpenStreetMap extract, in compact arrays."""

from array import array
from collections.abc import Hashable
from dataclasses import dataclass, field
from typing import Generic, NamedTuple, TypeVar

import numpy as np

from wend.engine.arrays import Integers, Records
from wend.regions.access_rules import ALWAYS_OPEN, Hours
from wend.regions.feature_rules import FeatureProfile
from wend.regions.node_rules import PLAIN_NODE, NodeProfile
from wend.regions.way_rules import WayProfile

UNITS_PER_DEGREE = 10_000_000

WAY_DTYPE = np.dtype([("size", "i4"), ("profile", "i4"), ("name", "i4"), ("hours", "i4")])
TAGGED_NODE_DTYPE = np.dtype([("id", "i8"), ("profile", "i8"), ("hours", "i8")])

T = TypeVar("T", bound=Hashable)


class InternTable(Generic[T]):
    """Numbers distinct values in the order of their first use."""

    def __init__(self, *initial_values: T) -> None:
        self.values = list(initial_values)
        self._indices = {value: index for index, value in enumerate(initial_values)}

    def intern_value(self, value: T) -> int:
        index = self._indices.setdefault(value, len(self.values))
        if index == len(self.values):
            self.values.append(value)
        return index


@dataclass(slots=True)
class Dictionaries:
    """The values behind the indices in Extract and in the feature store."""

    names: InternTable[str] = field(default_factory=lambda: InternTable(""))
    hours: InternTable[Hours] = field(default_factory=lambda: InternTable(ALWAYS_OPEN))
    way_profiles: InternTable[WayProfile] = field(default_factory=InternTable)
    node_profiles: InternTable[NodeProfile] = field(default_factory=lambda: InternTable(PLAIN_NODE))
    feature_profiles: InternTable[FeatureProfile] = field(default_factory=InternTable)

    def intern_name(self, name: str) -> int:
        return self.names.intern_value(" ".join(name.split()))


class Town(NamedTuple):
    """A `place` node. Tuples order from the least to the most important."""

    rank: int
    population: int
    is_capital: bool
    lat: float
    lon: float


@dataclass(slots=True)
class Extract:
    """Ways as concatenated node lists, and the nodes that carry a barrier, gate or ford."""

    dictionaries: Dictionaries
    node_ids: "array[int]" = field(default_factory=lambda: array("q"))
    node_units: "array[int]" = field(default_factory=lambda: array("i"))
    """Per entry of `node_ids`, its lat and lon in 1 / UNITS_PER_DEGREE degrees."""
    ways: "array[int]" = field(default_factory=lambda: array("i"))
    """Rows of WAY_DTYPE."""
    tagged_nodes: "array[int]" = field(default_factory=lambda: array("q"))
    """Rows of TAGGED_NODE_DTYPE."""
    towns: list[Town] = field(default_factory=list)

    def get_ways(self) -> Records:
        return np.frombuffer(self.ways, WAY_DTYPE)

    def add_way(
        self, nodes: Integers, profile: WayProfile, name: str = "", hours: Hours = ALWAYS_OPEN
    ) -> None:
        """Add a way of at least two (id, lat units, lon units) rows of type int64."""
        self.node_ids.frombytes(nodes[:, 0].tobytes())
        self.node_units.frombytes(nodes[:, 1:].astype(np.int32).tobytes())
        dictionaries = self.dictionaries
        self.ways.extend(
            (
                len(nodes),
                dictionaries.way_profiles.intern_value(profile),
                dictionaries.intern_name(name),
                dictionaries.hours.intern_value(hours),
            )
        )

    def add_tagged_node(self, node_id: int, profile: NodeProfile, hours: Hours) -> None:
        profile_index = self.dictionaries.node_profiles.intern_value(profile)
        self.tagged_nodes.extend(
            (node_id, profile_index, self.dictionaries.hours.intern_value(hours))
        )


Profile = TypeVar("Profile", WayProfile, NodeProfile)


def tabulate_profiles(profiles: list[Profile], profile_type: type[Profile]) -> Records:
    """Return `profiles` as a structured array with one-byte fields of the same names."""
    fields = profile_type.__annotations__.items()
    return np.array(profiles, [(name, "?" if kind is bool else "u1") for name, kind in fields])
