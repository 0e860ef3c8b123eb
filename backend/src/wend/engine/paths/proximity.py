"""Finds the parts of the network that lie near a line, at a cost bounded by its length."""

import math

import numpy as np
from scipy.spatial import KDTree

from wend.engine.arrays import Floats, Integers, compute_norms, expand_ranges
from wend.engine.models import Coordinate
from wend.engine.network.geodesy import compute_offsets_m
from wend.engine.network.graph import GRID_CELL_SIZE_M, Graph, compute_grid_keys
from wend.engine.network.snapping import snap_coordinate

# A generated line lies on the network; a recorded one only runs near it.
GENERATED_TOLERANCE_M = 1.5
RECORDED_TOLERANCE_M = 30.0
# The cost per metre of the last step, which leaves the network for a recorded line.
GAP_COST = 3.0
PROBE_COUNT = 7
SAMPLE_SPACING_M = 4.0


class LineIndex:
    """Measures distances to a (lat, lon) polyline, to within a fraction of `spacing_m`."""

    def __init__(
        self, graph: Graph, coordinates: Floats, spacing_m: float = SAMPLE_SPACING_M
    ) -> None:
        self.coordinates = densify_line(coordinates, spacing_m)
        self.positions = graph.projection.project_points(self.coordinates)
        # Coincident samples would degrade the k-d tree to a list.
        cells = np.floor(self.positions * (8 / spacing_m)).astype(np.int64)
        _, self._sample_indices = np.unique((cells[:, 1] << 32) + cells[:, 0], return_index=True)
        self._tree = KDTree(self.positions[self._sample_indices], balanced_tree=False)
        self._spacing_m = spacing_m

    def estimate_gaps_m(self, positions: Floats, max_gap_m: float) -> Floats:
        """Like `measure_gaps_m`, but faster, and too high by up to half of `spacing_m`."""
        gaps_m, _ = self._tree.query(positions, distance_upper_bound=max_gap_m)
        return np.asarray(gaps_m)

    def measure_gaps_m(self, positions: Floats, max_gap_m: float) -> Floats:
        """Return the distance from each position to the line; infinite beyond `max_gap_m`."""
        gaps_m = np.full(len(positions), math.inf)
        samples_m, samples = self._tree.query(
            positions, distance_upper_bound=max_gap_m + self._spacing_m
        )
        is_near = np.isfinite(samples_m)
        near_positions = positions[is_near]
        indices = self._project_points(near_positions, np.asarray(samples)[is_near])
        gaps_m[is_near] = compute_norms(_interpolate_rows(self.positions, indices) - near_positions)
        return np.where(gaps_m <= max_gap_m, gaps_m, math.inf)

    def find_nearest_coordinate(self, position: Floats) -> Floats:
        _, samples = self._tree.query(position[None])
        indices = self._project_points(position[None], np.asarray(samples))
        return _interpolate_rows(self.coordinates, indices).reshape(2)

    def _project_points(self, positions: Floats, samples: Integers) -> Floats:
        """Return the fractional index of the nearest point on the two segments at each sample."""
        starts = self._sample_indices[samples, None] + (-1, 0)
        starts = starts.clip(0, len(self.positions) - 2)
        steps = self.positions[starts + 1] - self.positions[starts]
        vectors = positions[:, None] - self.positions[starts]
        fractions = (vectors * steps).sum(axis=2) / np.maximum((steps * steps).sum(axis=2), 1e-9)
        fractions = fractions.clip(0, 1)
        nearer = compute_norms(vectors - fractions[..., None] * steps).argmin(axis=1)
        indices: Floats = (starts + fractions)[np.arange(len(nearer)), nearer]
        return indices


def densify_line(coordinates: Floats, spacing_m: float) -> Floats:
    """Insert points into a (lat, lon) polyline until none is over `spacing_m` from the next."""
    counts = (np.diff(compute_offsets_m(coordinates)) // spacing_m).astype(np.int64) + 1
    segments = np.repeat(np.arange(len(counts)), counts)
    fractions = expand_ranges(np.zeros_like(counts), counts) / counts[segments]
    return _interpolate_rows(coordinates, np.append(segments + fractions, len(counts)))


def list_in_corridor(sorted_keys: Integers, positions: Floats, radius_m: float) -> Integers:
    """Return the indices of the keys in all grid cells within `radius_m` of any of `positions`."""
    reach = math.ceil(radius_m / GRID_CELL_SIZE_M)
    rows, columns = np.mgrid[-reach : reach + 1, -reach : reach + 1].reshape(2, -1)
    keys = np.unique(np.unique(compute_grid_keys(positions))[:, None] + (rows << 32) + columns)
    return expand_ranges(sorted_keys.searchsorted(keys), sorted_keys.searchsorted(keys + 1))


def list_nodes_near(
    graph: Graph, line: LineIndex, radius_m: float, max_count: int | None = None
) -> Integers:
    """Return the nodes within about `radius_m` of `line`, the nearest first."""
    nodes = list_in_corridor(graph.node_keys, line.positions, radius_m)
    gaps_m = line.estimate_gaps_m(graph.get_positions(nodes), radius_m)
    return nodes[np.argsort(gaps_m)[: np.isfinite(gaps_m).sum()]][:max_count]


def list_arcs_from(graph: Graph, nodes: Integers) -> Integers:
    return expand_ranges(graph.nodes["first_arc"][nodes], graph.nodes["end_arc"][nodes])


def to_edges(graph: Graph, arcs: Integers) -> Integers:
    """Return, for each of `arcs`, the one of its edge whose points ascend."""
    is_ascending = graph.shapes["first_point"][arcs] < graph.shapes["last_point"][arcs]
    return np.where(is_ascending, arcs, graph.arcs["twin"][arcs])


def list_edge_points(graph: Graph, edges: Integers) -> tuple[Integers, Integers]:
    """Return the indices of the points of all `edges`, and how many each has."""
    starts, stops = graph.shapes["first_point"][edges], graph.shapes["last_point"][edges] + 1
    return expand_ranges(starts, stops), stops - starts


def estimate_tolerance_m(graph: Graph, coordinates: Floats) -> float:
    """Return how near to the line `coordinates` a way must come to count as reaching it."""
    probes = coordinates[np.linspace(0, len(coordinates) - 1, PROBE_COUNT).astype(np.int64)]
    snaps = (snap_coordinate(graph, Coordinate(*probe), 0.0) for probe in probes.tolist())
    is_on_network = all(snap and snap.distance_m <= GENERATED_TOLERANCE_M for snap in snaps)
    return GENERATED_TOLERANCE_M if is_on_network else RECORDED_TOLERANCE_M


def _interpolate_rows(rows: Floats, indices: Floats) -> Floats:
    starts = np.minimum(indices.astype(np.int64), len(rows) - 2)
    interpolated: Floats = rows[starts] + (indices - starts)[:, None] * (
        rows[starts + 1] - rows[starts]
    )
    return interpolated
