"""Splits ways into chains: the parts between two junctions, barriers or ends."""

from dataclasses import dataclass

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, Records, expand_ranges
from wend.engine.network.geodesy import compute_distances_m
from wend.regions.errors import RegionError
from wend.regions.extract import (
    TAGGED_NODE_DTYPE,
    UNITS_PER_DEGREE,
    Extract,
    tabulate_profiles,
)
from wend.regions.models import Bounds
from wend.regions.node_rules import NodeProfile
from wend.regions.topology import Network, compute_component_lengths_m, find_cycles

MIN_COMPONENT_LENGTH_M = 300.0
# A longer step between two nodes of a way is a mapping error.
MAX_STEP_M = 20_000.0
CHUNK_SIZE = 200_000

CHAIN_DTYPE = np.dtype(
    [
        ("first_entry", "i4"),  # inclusive indices in the extract's node lists
        ("last_entry", "i4"),
        ("tail", "i4"),  # vertices, which the chains that meet there share
        ("head", "i4"),
        ("way", "i4"),
        ("is_on_cycle", "?"),
    ]
)


@dataclass(frozen=True, slots=True)
class Chains:
    """The chains of the connected network, with the arrays that their fields index.

    Attributes:
        entry_tagged_nodes: Per entry, its index in `tagged_nodes`, whose row 0 is a plain node.
        degrees: Per vertex, the number of chain ends.
    """

    records: Records
    ways: Records
    entry_units: Integers
    entry_tagged_nodes: Integers
    tagged_nodes: Records
    degrees: Integers
    is_vertex_on_cycle: Booleans

    def compute_bounds(self) -> Bounds:
        corners = []
        for start in range(0, len(self.records), CHUNK_SIZE):
            chunk = self.records[start : start + CHUNK_SIZE]
            units = self.entry_units[expand_ranges(chunk["first_entry"], chunk["last_entry"] + 1)]
            corners += [units.min(axis=0), units.max(axis=0)]
        return Bounds.from_points(np.array(corners) / UNITS_PER_DEGREE)


def build_chains(extract: Extract) -> Chains:
    """Raises RegionError if no component is MIN_COMPONENT_LENGTH_M long."""
    ways = extract.get_ways()
    units = np.frombuffer(extract.node_units, np.int32).reshape(-1, 2)
    tagged_nodes, entry_tagged_nodes = _match_tagged_nodes(extract)
    node_profiles = tabulate_profiles(extract.dictionaries.node_profiles.values, NodeProfile)
    is_blocking = node_profiles["is_blocking"][tagged_nodes["profile"]][entry_tagged_nodes]
    records, network = _split_ways(np.asarray(extract.node_ids), units, ways["size"], is_blocking)

    all_chains = np.ones(len(records), np.bool_)
    is_kept = (compute_component_lengths_m(network, all_chains) >= MIN_COMPONENT_LENGTH_M)[
        network.tails
    ]
    if not is_kept.any():
        raise RegionError(
            f"The extract has no connected walkable ways of {MIN_COMPONENT_LENGTH_M:.0f} m or more."
        )
    is_bridge, is_on_cycle = find_cycles(network, is_kept)
    records["is_on_cycle"] = ~is_bridge & is_on_cycle[network.tails]
    degrees = network.count_degrees(all_chains)
    return Chains(
        records[is_kept], ways, units, entry_tagged_nodes, tagged_nodes, degrees, is_on_cycle
    )


def _match_tagged_nodes(extract: Extract) -> tuple[Records, Integers]:
    """Return the tagged nodes after one plain row, and each entry's index among them."""
    tagged = np.sort(np.frombuffer(extract.tagged_nodes, TAGGED_NODE_DTYPE), order="id")
    tagged = np.concatenate((np.array([(np.iinfo(np.int64).min, 0, 0)], tagged.dtype), tagged))
    node_ids = np.asarray(extract.node_ids)
    indices = np.empty(len(node_ids), np.int32)
    for start in range(0, len(node_ids), CHUNK_SIZE):
        chunk = node_ids[start : start + CHUNK_SIZE]
        nearest = tagged["id"].searchsorted(chunk, "right") - 1
        indices[start : start + CHUNK_SIZE] = np.where(tagged["id"][nearest] == chunk, nearest, 0)
    return tagged, indices


def _split_ways(
    node_ids: Integers, units: Integers, way_sizes: Integers, is_blocking: Booleans
) -> tuple[Records, Network]:
    way_stops = np.cumsum(way_sizes, dtype=np.int32)
    steps_m = _compute_steps_m(units)
    has_step = steps_m <= MAX_STEP_M
    has_step[way_stops - 1] = False
    has_step[:-1] &= node_ids[:-1] != node_ids[1:]

    is_end = _find_repeated_ids(node_ids) | is_blocking | ~has_step | ~np.roll(has_step, 1)
    ends = np.flatnonzero(is_end).astype(np.int32)
    is_first = has_step[ends]
    records = np.zeros(np.count_nonzero(is_first), CHAIN_DTYPE)
    records["first_entry"], records["last_entry"] = ends[is_first], ends[1:][is_first[:-1]]
    records["way"] = way_stops.searchsorted(records["first_entry"], "right")

    vertex_ids = np.unique(node_ids[ends])
    del is_end, ends, is_first
    vertex_count = len(vertex_ids)
    for vertex_field, entry_field in (("tail", "first_entry"), ("head", "last_entry")):
        records[vertex_field] = vertex_ids.searchsorted(node_ids[records[entry_field]])
        # Each chain gets its own copy of a blocking vertex, which makes it a dead end.
        blocked = np.flatnonzero(is_blocking[records[entry_field]])
        records[vertex_field][blocked] = vertex_count + np.arange(len(blocked))
        vertex_count += len(blocked)
    steps_m[~has_step] = 0
    lengths_m = np.add.reduceat(steps_m, records["first_entry"])
    return records, Network(records["tail"], records["head"], lengths_m, vertex_count)


def _compute_steps_m(units: Integers) -> Floats:
    """Return the distance from each entry to the next."""
    steps_m = np.zeros(len(units), np.float32)
    for start in range(0, len(units) - 1, CHUNK_SIZE):
        coordinates = units[start : start + CHUNK_SIZE + 1] / UNITS_PER_DEGREE
        stop = start + len(coordinates) - 1
        steps_m[start:stop] = compute_distances_m(coordinates[:-1], coordinates[1:])
    return steps_m


def _find_repeated_ids(node_ids: Integers) -> Booleans:
    sorted_ids = np.sort(node_ids)
    repeated_ids = np.append(sorted_ids[1:][sorted_ids[1:] == sorted_ids[:-1]], np.iinfo("i8").max)
    del sorted_ids
    chunks = np.array_split(node_ids, len(node_ids) // CHUNK_SIZE + 1)
    return np.concatenate([repeated_ids[repeated_ids.searchsorted(ids)] == ids for ids in chunks])
