"""The walkable network as short straight segments between vertices."""

from dataclasses import dataclass, replace

import numpy as np

from wend.engine.arrays import Booleans, Floats, Integers, expand_ranges
from wend.engine.network.geodesy import compute_distances_m
from wend.regions.extract import UNITS_PER_DEGREE, Extract

# Vertices serve as samples of scenery and as access points, so they must be this dense.
MAX_SEGMENT_LENGTH_M = 30.0
# A longer step between two nodes of a way is a mapping error.
MAX_STEP_M = 20_000.0


@dataclass(frozen=True, slots=True)
class Segments:
    """Segments in the order of their ways. `coordinates` is per vertex, the rest per segment."""

    coordinates: Floats
    tails: Integers
    heads: Integers
    ways: Integers
    lengths_m: Floats

    def keep_segments(self, is_kept: Booleans) -> "Segments":
        """Return the flagged segments, without the vertices that they do not use."""
        tails, heads = self.tails[is_kept], self.heads[is_kept]
        is_used = np.zeros(len(self.coordinates), np.bool_)
        is_used[tails] = is_used[heads] = True
        new_indices = np.cumsum(is_used, dtype=np.int32) - 1
        return Segments(
            self.coordinates[is_used], new_indices[tails], new_indices[heads],
            self.ways[is_kept], self.lengths_m[is_kept],
        )  # fmt: skip


def build_segments(extract: Extract) -> Segments:
    node_ids = np.asarray(extract.node_ids)
    ways = np.repeat(np.arange(len(extract.way_sizes), dtype=np.int32), extract.way_sizes)
    unique_ids, first_entries, vertices = np.unique(
        node_ids, return_index=True, return_inverse=True
    )
    coordinates = np.asarray(extract.node_units).reshape(-1, 2)[first_entries] / UNITS_PER_DEGREE

    is_segment = (ways[:-1] == ways[1:]) & (vertices[:-1] != vertices[1:])
    tails, heads = (
        vertices[:-1][is_segment].astype(np.int32),
        vertices[1:][is_segment].astype(np.int32),
    )
    lengths_m = compute_distances_m(coordinates[tails], coordinates[heads])
    segments = Segments(coordinates, tails, heads, ways[1:][is_segment], lengths_m)
    segments = _cut_at_barriers(segments, np.isin(unique_ids, extract.blocking_node_ids))
    return _subdivide_segments(segments.keep_segments(lengths_m <= MAX_STEP_M))


def _cut_at_barriers(segments: Segments, is_blocking: Booleans) -> Segments:
    """Give each segment its own copy of a blocking vertex, which makes it a dead end."""
    ends = np.concatenate((segments.tails, segments.heads))
    is_cut = is_blocking[ends]
    coordinates = np.concatenate((segments.coordinates, segments.coordinates[ends[is_cut]]))
    ends[is_cut] = np.arange(len(segments.coordinates), len(coordinates))
    tails, heads = np.split(ends, 2)
    return replace(segments, coordinates=coordinates, tails=tails, heads=heads)


def _subdivide_segments(segments: Segments) -> Segments:
    counts = np.maximum(np.ceil(segments.lengths_m / MAX_SEGMENT_LENGTH_M), 1).astype(np.int32)
    parents = np.repeat(np.arange(len(counts), dtype=np.int32), counts)
    ordinals = expand_ranges(np.zeros_like(counts), counts)
    inner = np.flatnonzero(ordinals)

    origins = segments.coordinates[segments.tails[parents[inner]]]
    steps = segments.coordinates[segments.heads[parents[inner]]] - origins
    new_coordinates = origins + steps * (ordinals[inner] / counts[parents[inner]])[:, None]
    new_coordinates = np.round(new_coordinates * UNITS_PER_DEGREE) / UNITS_PER_DEGREE
    coordinates = np.concatenate((segments.coordinates, new_coordinates))

    tails, heads = segments.tails[parents], segments.heads[parents]
    tails[inner] = heads[inner - 1] = np.arange(len(segments.coordinates), len(coordinates))
    lengths_m = compute_distances_m(coordinates[tails], coordinates[heads])
    return Segments(coordinates, tails, heads, segments.ways[parents], lengths_m)
