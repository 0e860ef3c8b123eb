"""Builds a region's POI table and access points from what its tiles found."""

import re

import numpy as np
import shapely

from wend.engine.arrays import Integers, Records
from wend.engine.models import Category
from wend.engine.network.facts import POI_KINDS, PoiKind
from wend.engine.network.geodesy import Projection
from wend.engine.network.graph import ACCESS_DTYPE, CATEGORIES, NO_CATEGORY, NO_NAME, POI_DTYPE
from wend.regions.extract import InternTable
from wend.regions.feature_rules import FeatureProfile
from wend.regions.geometry_store import Geometries
from wend.regions.schedule_builder import ScheduleBuilder
from wend.regions.surroundings import select_best_candidates

# Untagged cafés and restaurants are a chain if this many share a name.
MIN_CHAIN_SIZE = 3
BUSINESS_CATEGORIES = (CATEGORIES.index(Category.CAFE), CATEGORIES.index(Category.RESTAURANT))
# What distinguishes the spellings of one chain: "Bean's", "Beans Coffee".
CHAIN_NAME_NOISE = re.compile(r"\b(the|coffee|caf+[eéè]|restaurant|company|co)\b|\W")
MAX_POND_AREA_M2 = 10_000.0


def build_poi_records(
    rows: Records,
    profiles: list[FeatureProfile],
    geometries: Geometries,
    projection: Projection,
    schedules: ScheduleBuilder,
) -> Records:
    """Return POI_DTYPE records for rows of the geometry store with (lat, lon) `geometries`."""
    coordinates = shapely.get_coordinates(shapely.point_on_surface(geometries))
    areas_m2 = shapely.area(shapely.transform(geometries, projection.project_points))
    pois = np.zeros(len(rows), POI_DTYPE)
    pois["lat"], pois["lon"] = coordinates.T
    pois["x"], pois["y"] = projection.project_points(coordinates).T
    pois["radius_m"] = np.sqrt(areas_m2 / np.pi)
    pois["name"], pois["brand"] = rows["name"], rows["brand"]
    pois["schedule"] = schedules.intern_schedules(rows["hours"][:, None], coordinates)
    pois["notability"] = [profile.notability for profile in profiles]
    pois["kind"] = [POI_KINDS.index(profile.kind) for profile in profiles]
    pois["category"] = [
        CATEGORIES.index(profile.category) if profile.category else NO_CATEGORY
        for profile in profiles
    ]
    is_small = (areas_m2 > 0) & (areas_m2 < MAX_POND_AREA_M2)
    is_pond = is_small & (pois["kind"] == POI_KINDS.index(PoiKind.LAKE))
    pois["kind"][is_pond] = POI_KINDS.index(PoiKind.POND)
    return pois


def assign_brands(pois: Records, names: list[str]) -> None:
    """Give all cafés and restaurants of a chain the same `brand`, whether tagged or not."""
    is_named = (pois["name"] != NO_NAME) | (pois["brand"] != NO_NAME)
    indices = np.flatnonzero(np.isin(pois["category"], BUSINESS_CATEGORIES) & is_named)
    is_tagged = pois["brand"][indices] != NO_NAME
    labels = np.where(is_tagged, pois["brand"][indices], pois["name"][indices])
    keys = InternTable("")
    chains = np.array(
        [keys.intern_value(CHAIN_NAME_NOISE.sub("", names[label].casefold())) for label in labels],
        np.int32,
    )
    brands = np.zeros(len(keys.values), np.int32)
    brands[chains] = labels
    brands[np.bincount(chains, minlength=len(brands)) < MIN_CHAIN_SIZE] = NO_NAME
    brands[keys.intern_value("")] = NO_NAME
    brands[chains[is_tagged]] = labels[is_tagged]
    pois["brand"][indices] = brands[chains]


def select_access_candidates(candidates: Records) -> Records:
    """Choose among the candidates of all tiles."""
    candidates = select_best_candidates(candidates)
    # A park or shore that can be passed on a cycle is not entered by its dead ends.
    features_on_cycles = candidates["feature"][candidates["is_on_cycle"]]
    is_on_any_cycle = np.isin(candidates["feature"], features_on_cycles)
    return np.asarray(candidates[candidates["is_on_cycle"] | ~is_on_any_cycle])


def build_access_points(
    pois: Records, poi_indices: Integers, nodes: Integers, weights: Records
) -> Records:
    """Return ACCESS_DTYPE records in the order of their nodes."""
    access_points = np.zeros(len(nodes), ACCESS_DTYPE)
    access_points["node"], access_points["poi"] = nodes, poi_indices
    access_points["weight"] = weights
    access_points["name"] = pois["name"][poi_indices]
    access_points["category"] = pois["category"][poi_indices]
    access_points["group"] = _group_pois(pois)[poi_indices]
    return access_points[np.argsort(nodes, kind="stable")]


def _group_pois(pois: Records) -> Integers:
    """Number the POIs so that those of one brand, or of one category and name, are equal."""
    name_keys = pois["name"].astype(np.int64) * (NO_CATEGORY + 1) + pois["category"]
    brand_keys = pois["brand"].astype(np.int64) * (NO_CATEGORY + 1) + NO_CATEGORY
    keys = np.select(
        (pois["brand"] != NO_NAME, pois["name"] != NO_NAME),
        (brand_keys, name_keys),
        -1 - np.arange(len(pois)),
    )
    return np.unique(keys, return_inverse=True)[1]
