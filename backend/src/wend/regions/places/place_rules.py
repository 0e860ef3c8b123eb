"""Which OpenStreetMap features are searchable places, of what type, and how important.

An importance of 1 ranks a place equal to one of importance 0 that is ten times nearer.
"""

import math
from collections.abc import Mapping
from typing import NamedTuple

from wend.regions.places.models import PlaceType

Tags = Mapping[str, str]


class TypeRule(NamedTuple):
    """`nouns` select the type in a query. Without a `default_name`, a place needs its own."""

    tags: tuple[str, ...]
    importance: float
    nouns: tuple[str, ...]
    default_name: str | None = None


class LocalityRule(NamedTuple):
    importance: float
    radius_m: float


TYPE_RULES = {
    PlaceType.STATION: TypeRule(
        ("railway=station", "railway=halt", "building=train_station", "amenity=bus_station"),
        0.9,
        ("station", "train station", "railway station", "metro", "subway", "train"),
    ),
    PlaceType.BUS_STOP: TypeRule(("highway=bus_stop",), -0.4, ("bus stop", "bus")),
    PlaceType.TRAM_STOP: TypeRule(("railway=tram_stop",), -0.2, ("tram stop", "tram")),
    PlaceType.FERRY: TypeRule(("amenity=ferry_terminal",), 0.4, ("ferry", "ferry terminal")),
    PlaceType.TOILETS: TypeRule(
        ("amenity=toilets",), -0.4, ("toilet", "wc", "restroom", "washroom", "loo"), "Toilets"
    ),
    PlaceType.DRINKING_WATER: TypeRule(
        ("amenity=drinking_water",), -0.4, ("drinking water", "water fountain"), "Drinking water"
    ),
    PlaceType.PLAYGROUND: TypeRule(("leisure=playground",), 0.0, ("playground",), "Playground"),
    PlaceType.PARK: TypeRule(
        ("leisure=park", "leisure=garden", "leisure=nature_reserve"), 0.4, ("park", "garden")
    ),
    PlaceType.BEACH: TypeRule(("natural=beach",), 0.5, ("beach", "beaches"), "Beach"),
    PlaceType.VIEWPOINT: TypeRule(("tourism=viewpoint",), 0.3, ("viewpoint",), "Viewpoint"),
    PlaceType.CASTLE: TypeRule(
        ("historic=castle", "historic=fort", "historic=palace"), 0.7, ("castle", "palace")
    ),
    PlaceType.MUSEUM: TypeRule(("tourism=museum",), 0.5, ("museum",)),
    PlaceType.CHURCH: TypeRule((), 0.4, ("church", "churches")),
    PlaceType.PLACE_OF_WORSHIP: TypeRule(("amenity=place_of_worship",), 0.4, ("place of worship",)),
    PlaceType.LIBRARY: TypeRule(("amenity=library",), 0.2, ("library", "libraries")),
    PlaceType.CAFE: TypeRule(("amenity=cafe",), 0.0, ("cafe", "coffee", "coffee shop")),
    PlaceType.RESTAURANT: TypeRule(("amenity=restaurant",), 0.0, ("restaurant",)),
    PlaceType.PUB: TypeRule(("amenity=pub", "amenity=bar"), 0.0, ("pub", "bar")),
    PlaceType.BAKERY: TypeRule(("shop=bakery",), 0.0, ("bakery", "bakeries")),
    PlaceType.SUPERMARKET: TypeRule(("shop=supermarket",), 0.0, ("supermarket", "grocery")),
    PlaceType.PHARMACY: TypeRule(("amenity=pharmacy",), 0.0, ("pharmacy", "chemist"), "Pharmacy"),
    PlaceType.HOSPITAL: TypeRule(("amenity=hospital",), 0.4, ("hospital",)),
    PlaceType.SCHOOL: TypeRule(("amenity=school",), 0.1, ("school",)),
    PlaceType.HOTEL: TypeRule(("tourism=hotel",), 0.0, ("hotel",)),
    PlaceType.CAR_PARK: TypeRule(("amenity=parking",), -0.6, ("car park", "parking")),
}
_TYPE_BY_TAG = {
    tuple(tag.split("=")): place_type
    for place_type, rule in TYPE_RULES.items()
    for tag in rule.tags
}

LOCALITY_RULES = {
    "city": LocalityRule(3.0, 20_000.0),
    "town": LocalityRule(2.0, 6_000.0),
    "borough": LocalityRule(1.3, 6_000.0),
    "suburb": LocalityRule(1.2, 4_000.0),
    "village": LocalityRule(1.2, 4_000.0),
    "quarter": LocalityRule(0.9, 2_000.0),
    "neighbourhood": LocalityRule(0.7, 2_000.0),
    "hamlet": LocalityRule(0.6, 2_000.0),
}
TOWN_IMPORTANCE = LOCALITY_RULES["town"].importance
REGION_IMPORTANCE = LOCALITY_RULES["city"].importance
STREET_IMPORTANCE = 0.3
ADDRESS_IMPORTANCE = 0.0
SIGHT_IMPORTANCE = 0.3
STREET_FURNITURE_IMPORTANCE = -1.0
NOTABLE_BONUS = 0.5
# Each tenfold increase of area above MIN_LARGE_AREA_M2 adds this much importance.
AREA_BONUS = 0.4
MIN_LARGE_AREA_M2 = 2_000.0

POI_KEYS = {
    "amenity", "building", "highway", "historic", "leisure", "natural", "place", "shop", "tourism",
}  # fmt: skip
_SIGHT_KEYS = {"historic", "leisure", "natural", "place"}
_STREET_FURNITURE = {
    "atm", "bench", "bicycle_parking", "bicycle_rental", "car_sharing", "charging_station",
    "motorcycle_parking", "parking_entrance", "post_box", "recycling", "taxi", "telephone",
    "vending_machine", "waste_basket",
}  # fmt: skip
_ALIAS_KEYS = ("name:", "alt_name", "int_name", "short_name", "official_name", "loc_name")


def find_place_type(tags: Tags) -> PlaceType | None:
    if (tags.get("amenity"), tags.get("religion")) == ("place_of_worship", "christian"):
        return PlaceType.CHURCH
    return next((_TYPE_BY_TAG[tag] for tag in tags.items() if tag in _TYPE_BY_TAG), None)


def find_place_name(tags: Tags) -> str | None:
    """Return the feature's name, or the default name of an unnamed public facility."""
    if "name" in tags:
        return tags["name"]
    place_type = find_place_type(tags)
    if place_type is None or tags.get("access") in {"private", "no", "customers"}:
        return None
    return TYPE_RULES[place_type].default_name


def list_aliases(tags: Tags) -> list[str]:
    return [
        alias
        for key, value in tags.items()
        if key.startswith(_ALIAS_KEYS) and "etymology" not in key
        for alias in value.split(";")
    ]


def compute_importance(tags: Tags, area_m2: float) -> float:
    if place_type := find_place_type(tags):
        importance = TYPE_RULES[place_type].importance
    elif tags.get("amenity") in _STREET_FURNITURE or tags.get("tourism") == "information":
        importance = STREET_FURNITURE_IMPORTANCE
    elif not _SIGHT_KEYS.isdisjoint(tags) or tags.get("tourism") in {"attraction", "zoo"}:
        importance = SIGHT_IMPORTANCE
    else:
        importance = 0.0
    is_notable = "wikipedia" in tags or "wikidata" in tags
    area_bonus = AREA_BONUS * math.log10(max(area_m2 / MIN_LARGE_AREA_M2, 1.0))
    return importance + NOTABLE_BONUS * is_notable + area_bonus
