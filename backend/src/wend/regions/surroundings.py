"""Relates features to the network: which vertices are scenic, and where each POI is visited."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from wend.engine.arrays import Booleans, Floats, Integers, Records
from wend.engine.models import Category
from wend.engine.network.geodesy import Projection
from wend.engine.network.graph import ACCESS_DTYPE, CATEGORIES, NO_NAME, compute_grid_keys
from wend.regions.extract import Feature
from wend.regions.feature_rules import Scenery

SCENERY_DISTANCES_M = {Scenery.GREEN: 12.0, Scenery.WATER: 40.0}
POI_DISTANCE_M = 50.0
ACCESS_DISTANCES_M = {Scenery.GREEN: 25.0, Scenery.WATER: 40.0}
# Smaller areas are flower beds and garden ponds.
MIN_SCENERY_AREA_M2 = 800.0
MIN_UNNAMED_POI_AREA_M2 = 2_000.0
FULL_WEIGHT_AREA_M2 = 100_000.0
# A park or a shore gets one access point in each grid cell of this size.
ACCESS_SPACING_M = 150.0
# In the choice of an access vertex, each of these counts like metres of distance.
DEAD_END_PENALTY_M = 60.0
COST_FACTOR_PENALTY_M = 15.0
# A waypoint between two junctions forces the route along that edge, such as over a river.
MID_EDGE_PENALTY_M = 12.0
# Anywhere on the bank is by the water, so the distance to it counts little.
WATER_DISTANCE_WEIGHT = 0.2
CHUNK_SIZE = 200_000

_FEATURE_DTYPE = np.dtype(
    [
        ("poi", "i4"),
        ("name", "i4"),
        ("weight", "f4"),
        ("category", "u1"),
        ("search_distance_m", "f4"),  # negative if the feature is ignored
        ("scenery_distance_m", "f4"),  # negative if it is not scenery
        ("is_green", "?"),
        ("is_extensive", "?"),  # has several access points
        ("allows_dead_end", "?"),
    ]
)


@dataclass(frozen=True, slots=True)
class Vertices:
    """Arrays per vertex; `cost_factors` is that of the best way through it."""

    positions: Floats
    cost_factors: Floats
    is_on_cycle: Booleans
    is_junction: Booleans


@dataclass(frozen=True, slots=True)
class Surroundings:
    """Flags per vertex, and access points whose `node` field is still a vertex index."""

    is_green: Booleans
    is_waterside: Booleans
    access_points: Records


def analyse_surroundings(
    features: list[Feature], projection: Projection, network: Vertices
) -> Surroundings:
    positions, is_on_cycle = network.positions, network.is_on_cycle
    geometries = shapely.transform(
        np.array([feature.geometry for feature in features], object), projection.project_points
    )
    table = _build_feature_table(features, shapely.area(geometries))
    is_green, is_waterside = np.zeros((2, len(positions)), np.bool_)
    choices = []
    # Chunks of neighbouring vertices bound the memory that the point objects need.
    order = np.argsort(compute_grid_keys(positions))
    for chunk in np.array_split(order, len(order) // CHUNK_SIZE + 1):
        feature_indices, local_indices, distances_m = _find_nearby(
            geometries, table, positions[chunk]
        )
        vertices, rows = chunk[local_indices], table[feature_indices]
        is_scenic = distances_m <= rows["scenery_distance_m"]
        is_green[vertices[is_scenic & rows["is_green"]]] = True
        is_waterside[vertices[is_scenic & ~rows["is_green"]]] = True

        penalties_m = _compute_penalties_m(network, vertices, rows, distances_m)
        is_usable = rows["weight"] > 0
        pairs = (
            feature_indices[is_usable],
            vertices[is_usable],
            penalties_m[is_usable],
            distances_m[is_usable],
        )
        best = _find_best_pairs(table, positions, *pairs[:3])
        choices.append([values[best] for values in pairs])

    feature_indices, vertices, penalties_m, distances_m = map(
        np.concatenate, zip(*choices, strict=True)
    )
    best = _find_best_pairs(table, positions, feature_indices, vertices, penalties_m)
    # A park or shore that can be passed on a cycle is not entered by its dead ends.
    has_cycle_access = np.zeros(len(features), np.bool_)
    has_cycle_access[feature_indices[best[is_on_cycle[vertices[best]]]]] = True
    best = best[is_on_cycle[vertices[best]] | ~has_cycle_access[feature_indices[best]]]
    rows = table[feature_indices[best]]
    access_points = np.zeros(len(best), ACCESS_DTYPE)
    for field in ("poi", "name", "weight", "category"):
        access_points[field] = rows[field]
    access_points["node"] = vertices[best]
    # A path through a park is worth more than the street beside it.
    access_points["weight"] *= np.where(rows["is_green"] & (distances_m[best] > 0), 0.5, 1.0)
    return Surroundings(is_green, is_waterside, access_points)


def _build_feature_table(features: list[Feature], areas_m2: Floats) -> Records:
    table = np.zeros(len(features), _FEATURE_DTYPE)
    poi_indices: dict[tuple[Category | None, int], int] = {}
    for index, (profile, name_index, _) in enumerate(features):
        row = table[index]
        # The parts of a river, like the branches of a chain, count as one POI.
        is_named = name_index != NO_NAME
        row["poi"] = (
            poi_indices.setdefault((profile.category, name_index), index) if is_named else index
        )
        row["name"], row["weight"] = name_index, profile.weight
        row["category"] = CATEGORIES.index(profile.category) if profile.category else 0
        row["allows_dead_end"] = profile.category == Category.VIEWPOINT
        row["search_distance_m"], row["scenery_distance_m"] = POI_DISTANCE_M, -1.0
        if profile.scenery is not None:
            _describe_scenery(row, profile.scenery, float(areas_m2[index]), is_named=is_named)
    return table


def _describe_scenery(row: Records, scenery: Scenery, area_m2: float, *, is_named: bool) -> None:
    is_shoreline = scenery == Scenery.WATER and area_m2 == 0
    row["is_green"] = scenery == Scenery.GREEN
    row["is_extensive"] = is_shoreline or area_m2 >= MIN_UNNAMED_POI_AREA_M2
    if is_shoreline or area_m2 >= MIN_SCENERY_AREA_M2:
        row["scenery_distance_m"] = SCENERY_DISTANCES_M[scenery]
    if not is_shoreline:
        row["weight"] *= min(max(area_m2 / FULL_WEIGHT_AREA_M2, 0.005), 1.0) ** 0.3
        row["weight"] *= is_named or area_m2 >= MIN_UNNAMED_POI_AREA_M2
    row["search_distance_m"] = (
        ACCESS_DISTANCES_M[scenery] if row["weight"] else row["scenery_distance_m"]
    )


def _find_nearby(
    geometries: NDArray[np.object_], table: Records, positions: Floats
) -> tuple[Integers, Integers, Floats]:
    """Return (feature, position, distance) for each position within a feature's search distance."""
    points = np.asarray(shapely.points(positions))
    searched = np.flatnonzero(table["search_distance_m"] > 0)
    matches, point_indices = shapely.STRtree(points).query(
        geometries[searched], predicate="dwithin", distance=table["search_distance_m"][searched]
    )
    feature_indices = searched[matches]
    shapely.prepare(geometries[np.unique(feature_indices)])
    is_outside = ~shapely.intersects_xy(geometries[feature_indices], positions[point_indices])
    distances_m = np.zeros(len(feature_indices))
    distances_m[is_outside] = shapely.length(
        shapely.shortest_line(
            geometries[feature_indices[is_outside]], points[point_indices[is_outside]]
        )
    )
    return feature_indices, point_indices, distances_m


def _compute_penalties_m(
    network: Vertices, vertices: Integers, rows: Records, distances_m: Floats
) -> Floats:
    """Rate each vertex as the access point of the feature in the same entry of `rows`."""
    is_water = rows["is_extensive"] & ~rows["is_green"]
    penalties_m: Floats = (
        distances_m * np.where(is_water, WATER_DISTANCE_WEIGHT, 1.0)
        + COST_FACTOR_PENALTY_M * network.cost_factors[vertices]
        + MID_EDGE_PENALTY_M * ~(network.is_junction[vertices] | rows["allows_dead_end"])
        + DEAD_END_PENALTY_M * ~(network.is_on_cycle[vertices] | rows["allows_dead_end"])
    )
    return penalties_m


def _find_best_pairs(
    table: Records,
    positions: Floats,
    feature_indices: Integers,
    vertices: Integers,
    penalties_m: Floats,
) -> Integers:
    """Return the pair with the least penalty per feature, or per cell of an extensive feature."""
    cells = (
        np.floor(positions[vertices] / ACCESS_SPACING_M)
        * table["is_extensive"][feature_indices, None]
    )
    order = np.lexsort((penalties_m, cells[:, 0], cells[:, 1], feature_indices))
    groups = np.column_stack((feature_indices, cells))[order]
    is_first = np.ones(len(order), np.bool_)
    is_first[1:] = (groups[1:] != groups[:-1]).any(axis=1)
    return order[is_first]
