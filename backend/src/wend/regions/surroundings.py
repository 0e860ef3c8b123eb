"""Relates features to a tile: which points are scenic, and where each POI can be visited."""

from dataclasses import dataclass

import numpy as np
import shapely

from wend.engine.arrays import Booleans, Floats, Integers, Records
from wend.engine.models import Category
from wend.engine.network.facts import FIRST_ROAD_KIND, PoiKind, WayKind
from wend.engine.network.graph import NO_NAME
from wend.regions.feature_rules import FeatureProfile, Scenery
from wend.regions.geometry_store import Geometries
from wend.regions.tile import Tile

SCENERY_DISTANCES_M = {Scenery.GREEN: 15.0, Scenery.WATER: 40.0}
POI_DISTANCE_M = 50.0
ACCESS_DISTANCES_M = {Scenery.GREEN: 25.0, Scenery.WATER: 40.0}
# Smaller areas are flower beds and garden ponds.
MIN_SCENERY_AREA_M2 = 800.0
# Smaller or narrower grass is a verge, a lawn or a strip between carriageways.
MIN_MEADOW_AREA_M2 = 5_000.0
MIN_MEADOW_WIDTH_M = 30.0
MIN_OPEN_WATER_AREA_M2 = 20_000.0
OPEN_WATER_KINDS = {PoiKind.COAST, PoiKind.BEACH, PoiKind.RIVER, PoiKind.CANAL}
MIN_UNNAMED_POI_AREA_M2 = 2_000.0
FULL_WEIGHT_AREA_M2 = 100_000.0
MIN_AREA_FRACTION = 0.005
AREA_WEIGHT_EXPONENT = 0.3
# A path through a park is worth more than the street beside it.
PARK_EDGE_FACTOR = 0.5
# A park or a shore gets one access point in each grid cell of this size.
ACCESS_SPACING_M = 150.0

# In the choice of an access point, each of these counts like metres of distance.
DEAD_END_PENALTY_M = 60.0
TRAFFIC_PENALTY_M = 20.0
ROAD_PENALTY_M = 4.0
KIND_PENALTIES_M = {
    WayKind.PAVEMENT: 2.0, WayKind.SQUARE: 4.0, WayKind.CYCLEWAY: 8.0, WayKind.SERVICE: 6.0,
    WayKind.ALLEY: 4.0, WayKind.TERTIARY: 4.0, WayKind.CROSSING: 18.0, WayKind.PLATFORM: 30.0,
    WayKind.STEPS: 30.0, WayKind.DRIVEWAY: 26.0, WayKind.PARKING_AISLE: 70.0,
}  # fmt: skip
# A waypoint between two junctions forces the route along that edge, such as over a river.
MID_EDGE_PENALTY_M = 12.0
# Anywhere on the bank is by the water, so the distance to it counts little.
WATER_DISTANCE_WEIGHT = 0.2

CANDIDATE_DTYPE = np.dtype(
    [
        ("feature", "i4"),  # its id in the geometry store
        ("vertex", "i4"),  # a point of the tile, until the tile has numbered its vertices
        ("column", "i4"),  # the cell of ACCESS_SPACING_M for an extensive feature, or else 0
        ("row", "i4"),
        ("penalty_m", "f4"),
        ("weight", "f4"),
        ("is_on_cycle", "?"),
    ]
)

_FEATURE_DTYPE = np.dtype(
    [
        ("weight", "f4"),
        ("search_distance_m", "f4"),  # negative if the feature is ignored
        ("scenery_distance_m", "f4"),  # negative if it is not scenery
        ("is_green", "?"),
        ("is_open_water", "?"),
        ("is_extensive", "?"),  # has several access points
        ("allows_dead_end", "?"),
    ]
)


@dataclass(frozen=True, slots=True)
class Features:
    """Arrays per feature around a tile. `geometries` and `closed_grounds` are projected."""

    rows: Records
    profiles: list[FeatureProfile]
    geometries: Geometries
    closed_grounds: Geometries


@dataclass(frozen=True, slots=True)
class Surroundings:
    """Flags per point, the best access candidates, and the features that are the tile's POIs."""

    is_green: Booleans
    is_waterside: Booleans
    is_by_open_water: Booleans
    candidates: Records
    poi_features: Integers


def analyse_surroundings(
    tile: Tile, profiles: Records, traffic: Floats, features: Features
) -> Surroundings:
    """`profiles` and `traffic` describe the segment of each point."""
    table = _build_feature_table(features)
    feature_indices, points, distances_m = _find_nearby(tile, features.geometries, table)
    is_above_ground = ~profiles["is_tunnel"][points]
    rows = table[feature_indices]
    is_scenic = is_above_ground & (distances_m <= rows["scenery_distance_m"])
    is_green, is_waterside, is_by_open_water = np.zeros((3, len(profiles)), np.bool_)
    is_green[points[is_scenic & rows["is_green"]]] = True
    is_waterside[points[is_scenic & ~rows["is_green"]]] = True
    is_by_open_water[points[is_scenic & rows["is_open_water"]]] = True

    is_public = np.ones(len(table), np.bool_)
    is_public[shapely.STRtree(features.geometries).query(features.closed_grounds, "covers")[1]] = 0
    is_visitable = is_public[feature_indices] & _find_visitable_points(tile, profiles)[points]
    pairs = np.flatnonzero(is_visitable & (rows["weight"] > 0))
    candidates = _build_candidates(tile, points[pairs], rows[pairs], distances_m[pairs])
    candidates["feature"] = features.rows["id"][feature_indices[pairs]]
    candidates["penalty_m"] += _compute_way_penalties_m(profiles, traffic)[points[pairs]]

    is_landmark = np.array([not (p.scenery or p.category) for p in features.profiles], np.bool_)
    is_poi = (rows["weight"] > 0) | is_landmark[feature_indices]
    poi_features = np.unique(feature_indices[is_visitable & is_poi])
    return Surroundings(
        is_green, is_waterside, is_by_open_water, select_best_candidates(candidates), poi_features
    )


def select_best_candidates(candidates: Records) -> Records:
    """Keep the candidate with the least penalty per feature and cell."""
    candidates = candidates[
        np.lexsort([candidates[field] for field in ("penalty_m", "column", "row", "feature")])
    ]
    groups = candidates[["feature", "row", "column"]]
    is_first = np.ones(len(candidates), np.bool_)
    is_first[1:] = groups[1:] != groups[:-1]
    return candidates[is_first]


def is_scenery_visible(profile: FeatureProfile, area_m2: float, perimeter_m: float) -> bool:
    """Return whether a scenic feature is large enough to change the character of a way."""
    if profile.may_be_verge:
        return area_m2 >= max(MIN_MEADOW_AREA_M2, MIN_MEADOW_WIDTH_M * perimeter_m / 2)
    return area_m2 >= MIN_SCENERY_AREA_M2 or _is_shoreline(profile, area_m2)


def _is_shoreline(profile: FeatureProfile, area_m2: float) -> bool:
    return profile.scenery == Scenery.WATER and area_m2 == 0


def _build_feature_table(features: Features) -> Records:
    properties = zip(
        features.profiles,
        (features.rows["name"] != NO_NAME).tolist(),
        shapely.area(features.geometries).tolist(),
        shapely.length(features.geometries).tolist(),
        strict=True,
    )
    return np.array([_describe_feature(*values) for values in properties], _FEATURE_DTYPE)


def _describe_feature(
    profile: FeatureProfile, is_named: bool, area_m2: float, perimeter_m: float
) -> tuple[float, float, float, bool, bool, bool, bool]:
    """Return a row of _FEATURE_DTYPE."""
    if profile.scenery is None:
        allows_dead_end = profile.category == Category.VIEWPOINT
        return profile.weight, POI_DISTANCE_M, -1, False, False, False, allows_dead_end

    weight, is_shoreline = profile.weight, _is_shoreline(profile, area_m2)
    is_large = area_m2 >= MIN_UNNAMED_POI_AREA_M2
    if not is_shoreline:
        area_fraction = min(max(area_m2 / FULL_WEIGHT_AREA_M2, MIN_AREA_FRACTION), 1.0)
        weight *= area_fraction**AREA_WEIGHT_EXPONENT * (is_named or is_large)
    is_visible = is_scenery_visible(profile, area_m2, perimeter_m)
    scenery_distance_m = SCENERY_DISTANCES_M[profile.scenery] if is_visible else -1
    is_green = profile.scenery == Scenery.GREEN
    return (
        weight,
        ACCESS_DISTANCES_M[profile.scenery] if weight else scenery_distance_m,
        scenery_distance_m,
        is_green,
        not is_green and (profile.kind in OPEN_WATER_KINDS or area_m2 >= MIN_OPEN_WATER_AREA_M2),
        is_shoreline or is_large,
        False,
    )


def _find_nearby(
    tile: Tile, geometries: Geometries, table: Records
) -> tuple[Integers, Integers, Floats]:
    """Return (feature, point, distance) for each point within a feature's search distance."""
    points = np.asarray(shapely.points(tile.positions))
    searched = np.flatnonzero(table["search_distance_m"] > 0)
    matches, point_indices = shapely.STRtree(points).query(
        geometries[searched], predicate="dwithin", distance=table["search_distance_m"][searched]
    )
    feature_indices = searched[matches]
    shapely.prepare(geometries[np.unique(feature_indices)])
    is_outside = ~shapely.intersects_xy(geometries[feature_indices], tile.positions[point_indices])
    # The distance to a mere landmark is not needed.
    is_outside &= ((table["weight"] > 0) | (table["scenery_distance_m"] > 0))[feature_indices]
    distances_m = np.zeros(len(feature_indices))
    distances_m[is_outside] = shapely.length(
        shapely.shortest_line(
            geometries[feature_indices[is_outside]], points[point_indices[is_outside]]
        )
    )
    return feature_indices, point_indices, distances_m


def _find_visitable_points(tile: Tile, profiles: Records) -> Booleans:
    """Flag the points at which a route may stop: on no segment that it should avoid."""
    is_avoided = tile.has_segment & (
        profiles["is_tunnel"] | profiles["is_restricted"] | profiles["is_ford"]
        | profiles["is_fast_road"]
    )  # fmt: skip
    return np.asarray(~(is_avoided | np.roll(is_avoided, 1)))


def _compute_way_penalties_m(profiles: Records, traffic: Floats) -> Floats:
    kinds = profiles["kind"]
    penalties_m = np.array([KIND_PENALTIES_M.get(kind, 0) for kind in WayKind])[kinds]
    penalties_m += ROAD_PENALTY_M * (kinds >= FIRST_ROAD_KIND) + TRAFFIC_PENALTY_M * traffic
    return np.asarray(penalties_m)


def _build_candidates(tile: Tile, points: Integers, rows: Records, distances_m: Floats) -> Records:
    """Rate each of `points` as the access point of the feature in the same entry of `rows`."""
    candidates = np.zeros(len(points), CANDIDATE_DTYPE)
    candidates["vertex"], candidates["is_on_cycle"] = points, tile.is_on_cycle[points]
    cells = np.floor(tile.positions[points] / ACCESS_SPACING_M) * rows["is_extensive"][:, None]
    candidates["column"], candidates["row"] = cells.T
    is_at_park_edge = rows["is_green"] & (distances_m > 0)
    candidates["weight"] = rows["weight"] * np.where(is_at_park_edge, PARK_EDGE_FACTOR, 1.0)
    is_water = rows["is_extensive"] & ~rows["is_green"]
    candidates["penalty_m"] = (
        distances_m * np.where(is_water, WATER_DISTANCE_WEIGHT, 1.0)
        + MID_EDGE_PENALTY_M * ~(tile.is_junction[points] | rows["allows_dead_end"])
        + DEAD_END_PENALTY_M * ~(tile.is_on_cycle[points] | rows["allows_dead_end"])
    )
    return candidates
