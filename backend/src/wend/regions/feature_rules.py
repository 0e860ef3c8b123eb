"""Which OpenStreetMap features are POIs or scenery, and how much each is worth a visit."""

from enum import StrEnum
from typing import NamedTuple

from wend.engine.models import Category
from wend.regions.way_rules import Tags


class Scenery(StrEnum):
    GREEN = "green"
    WATER = "water"


class FeatureProfile(NamedTuple):
    """`weight` is 0 to 1; a feature with no `category` is scenery only."""

    category: Category | None
    weight: float = 0.0
    scenery: Scenery | None = None
    is_coastline: bool = False


def _define_park(weight: float) -> FeatureProfile:
    return FeatureProfile(Category.PARK, weight, Scenery.GREEN)


def _define_water(weight: float) -> FeatureProfile:
    return FeatureProfile(Category.WATER, weight, Scenery.WATER)


_GREEN = FeatureProfile(None, scenery=Scenery.GREEN)

# The first matching key decides. Verges (`landuse=grass`) and farmed plots are not green space.
PROFILES = {
    "amenity": {
        "cafe": FeatureProfile(Category.CAFE, 1.0),
        "ice_cream": FeatureProfile(Category.CAFE, 0.4),
        "restaurant": FeatureProfile(Category.RESTAURANT, 1.0),
        "biergarten": FeatureProfile(Category.RESTAURANT, 0.7),
        "grave_yard": _GREEN,
    },
    "tourism": {"viewpoint": FeatureProfile(Category.VIEWPOINT, 1.0)},
    "leisure": {
        "park": _define_park(1.0),
        "nature_reserve": _define_park(0.9),
        "garden": _define_park(0.7),
        "common": _define_park(0.6),
        "marina": FeatureProfile(Category.WATER, 0.7),
    },
    "natural": {
        "beach": _define_water(1.0),
        "water": _define_water(0.9),
        "coastline": _define_water(0.9)._replace(is_coastline=True),
        "wood": _define_park(0.8),
        "heath": _GREEN,
        "grassland": _GREEN,
        "peak": FeatureProfile(Category.VIEWPOINT, 0.7),
    },
    "waterway": {
        "river": _define_water(0.9),
        "riverbank": _define_water(0.9),
        "canal": _define_water(0.8),
        "waterfall": FeatureProfile(Category.WATER, 1.0),
        "stream": _define_water(0.3),
    },
    "landuse": {
        "forest": _define_park(0.8),
        "village_green": _define_park(0.6),
        "recreation_ground": _define_park(0.5),
        "reservoir": _define_water(0.7),
        "meadow": _GREEN,
        "cemetery": _GREEN,
    },
}
HISTORIC_WEIGHTS = {
    "castle": 1.0, "fort": 1.0, "palace": 1.0, "monument": 0.9, "city_gate": 0.9, "manor": 0.9,
    "church": 0.9, "monastery": 0.9, "tower": 0.9, "ruins": 0.8, "archaeological_site": 0.8,
    "memorial": 0.5, "wayside_shrine": 0.2, "wayside_cross": 0.15, "boundary_stone": 0.05,
    "milestone": 0.05, "no": 0.0,
}  # fmt: skip
DEFAULT_HISTORIC_WEIGHT = 0.6
MINOR_MEMORIALS = {"plaque", "blue_plaque", "stolperstein", "bench", "ghost_bike"}
UTILITY_WATER = {"wastewater", "basin", "reflecting_pool", "fountain", "ditch", "drain"}
UNNAMED_FACTOR = 0.3
# Woods and shores are rated by their size, and often have no name.
UNNAMED_SCENERY_FACTOR = 0.55
FEATURE_KEYS = (*PROFILES, "historic", "heritage")


def classify_feature(tags: Tags) -> FeatureProfile | None:
    if _is_hidden(tags):
        return None
    profile = next(
        (values[tags[key]] for key, values in PROFILES.items() if tags.get(key) in values), None
    ) or _classify_landmark(tags)
    if profile is None:
        return None
    if tags.get("access") in {"private", "no"}:
        return (
            FeatureProfile(None, scenery=profile.scenery)
            if profile.scenery == Scenery.WATER
            else None
        )
    if "name" in tags:
        return profile
    factor = UNNAMED_SCENERY_FACTOR if profile.scenery else UNNAMED_FACTOR
    return profile._replace(weight=profile.weight * factor)


def _classify_landmark(tags: Tags) -> FeatureProfile | None:
    is_notable = "wikipedia" in tags or "wikidata" in tags
    if tags.get("memorial", tags.get("memorial:type")) in MINOR_MEMORIALS:
        weight = 0.03
    elif "historic" in tags and "highway" not in tags:
        weight = HISTORIC_WEIGHTS.get(tags["historic"], DEFAULT_HISTORIC_WEIGHT)
        weight = min(weight * (1.4 if is_notable else 1.0), 1.0)
    elif "heritage" in tags or (is_notable and tags.get("amenity") == "place_of_worship"):
        weight = 0.8
    else:
        return None
    return FeatureProfile(Category.HISTORIC, weight) if weight else None


def _is_hidden(tags: Tags) -> bool:
    return (
        tags.get("tunnel", "no") != "no"
        or tags.get("water") in UTILITY_WATER
        or tags.get("amenity") == "fountain"
        or tags.get("garden:type") == "residential"
        or "yes" in (tags.get("intermittent"), tags.get("disused"), tags.get("covered"))
    )
