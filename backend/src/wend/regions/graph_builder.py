"""Builds the routing graph from an Extract."""

from collections.abc import Callable

import numpy as np
from scipy.spatial import KDTree

from wend.engine.arrays import Booleans, Floats, Integers, Records
from wend.engine.network.geodesy import Projection
from wend.engine.network.graph import NO_NAME, Graph, compute_grid_keys
from wend.regions.edges import SegmentAttributes, build_edges
from wend.regions.errors import RegionError
from wend.regions.extract import Extract
from wend.regions.segments import Segments, build_segments
from wend.regions.surroundings import Vertices, analyse_surroundings
from wend.regions.topology import compute_component_lengths_m, compute_depths_m, find_bridges
from wend.regions.way_rules import WayProfile

MIN_COMPONENT_LENGTH_M = 300.0
# A smaller cycle at the end of a dead end, such as a turning circle, is part of the dead end.
MIN_CYCLE_LENGTH_M = 400.0
PAVEMENT_DISTANCE_M = 25.0
MIN_PARALLEL_COSINE = 0.9


def build_graph(extract: Extract, report_progress: Callable[[str], None]) -> Graph:
    """Raises RegionError if `extract` has no walkable network."""
    report_progress(f"Connecting {len(extract.way_sizes):,} walkable ways")
    segments = _build_connected_segments(extract)
    projection = Projection(*np.median(segments.coordinates, axis=0).tolist())
    positions = projection.project_points(segments.coordinates)
    is_bridge = find_bridges(segments)
    profiles = np.array(
        list(extract.profile_indices),
        [(name, np.dtype(kind)) for name, kind in WayProfile.__annotations__.items()],
    )[np.asarray(extract.way_profiles)[segments.ways]]

    report_progress(f"Attaching {len(extract.features):,} places, parks and waters")
    vertex_cost_factors = np.full(len(positions), np.inf)
    for ends in (segments.tails, segments.heads):
        np.minimum.at(vertex_cost_factors, ends, profiles["cost_factor"])
    is_on_cycle = compute_component_lengths_m(segments, ~is_bridge) >= MIN_CYCLE_LENGTH_M
    is_junction = np.bincount(np.concatenate((segments.tails, segments.heads))) > 2
    vertices = Vertices(positions, vertex_cost_factors, is_on_cycle, is_junction)
    surroundings = analyse_surroundings(extract.features, projection, vertices)

    report_progress("Building the routing graph")
    names = _name_pavements(segments, positions, profiles, np.asarray(extract.way_names))
    attributes = SegmentAttributes(
        profiles,
        names,
        is_bridge,
        green=_average_ends(segments, surroundings.is_green),
        waterside=_average_ends(segments, surroundings.is_waterside),
    )
    access_points = surroundings.access_points
    edges = build_edges(segments, positions, attributes, access_points["node"])
    node_keys = compute_grid_keys(positions[edges.node_vertices])
    access_points["node"] = edges.vertex_nodes[access_points["node"]]
    access_points = access_points[np.argsort(access_points["node"], kind="stable")]
    encoded_names = [name.encode() for name in extract.name_indices]
    return Graph(
        projection=projection,
        nodes=edges.nodes,
        node_keys=node_keys,
        component_lengths_m=compute_component_lengths_m(segments)[edges.node_vertices],
        dead_end_depths_m=compute_depths_m(segments, is_on_cycle)[edges.node_vertices],
        arcs=edges.arcs,
        shapes=edges.shapes,
        point_coordinates=segments.coordinates[edges.point_vertices],
        point_positions=positions[edges.point_vertices].astype(np.float32),
        access_points=access_points,
        access_keys=node_keys[access_points["node"]],
        name_bytes=np.frombuffer(b"".join(encoded_names), np.uint8),
        name_offsets=np.cumsum([0, *map(len, encoded_names)]),
    )


def _build_connected_segments(extract: Extract) -> Segments:
    segments = build_segments(extract)
    is_kept = compute_component_lengths_m(segments)[segments.tails] >= MIN_COMPONENT_LENGTH_M
    if not is_kept.any():
        raise RegionError(
            f"The extract has no connected walkable ways of {MIN_COMPONENT_LENGTH_M:.0f} m or more."
        )
    return segments.keep_segments(is_kept)


def _average_ends(segments: Segments, vertex_flags: Booleans) -> Floats:
    return (vertex_flags[segments.tails].astype(np.float32) + vertex_flags[segments.heads]) / 2


def _name_pavements(
    segments: Segments, positions: Floats, profiles: Records, way_names: Integers
) -> Integers:
    """Return each segment's name; an unnamed pavement takes that of the road alongside it."""
    names = way_names[segments.ways]
    roads = np.flatnonzero(profiles["is_road"] & (names != NO_NAME))
    pavements = np.flatnonzero(profiles["is_pavement"] & (names == NO_NAME))
    if not len(roads):
        return names

    def compute_geometry(indices: Integers) -> tuple[Floats, Floats]:
        tails, heads = positions[segments.tails[indices]], positions[segments.heads[indices]]
        return (tails + heads) / 2, (heads - tails) / np.maximum(segments.lengths_m[indices], 0.01)[
            :, None
        ]

    road_midpoints, road_directions = compute_geometry(roads)
    midpoints, directions = compute_geometry(pavements)
    _, neighbours = KDTree(road_midpoints).query(
        midpoints, k=4, distance_upper_bound=PAVEMENT_DISTANCE_M
    )
    for nearest in np.asarray(neighbours).T[::-1]:
        found = np.flatnonzero(nearest < len(roads))
        cosines = np.abs((directions[found] * road_directions[nearest[found]]).sum(axis=1))
        parallel = found[cosines >= MIN_PARALLEL_COSINE]
        names[pavements[parallel]] = names[roads[nearest[parallel]]]
    return names
