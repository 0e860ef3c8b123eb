"""Results of a place search."""

from dataclasses import dataclass
from enum import StrEnum

from wend.engine.models import Category


class PlaceKind(StrEnum):
    POI = "poi"
    STREET = "street"
    ADDRESS = "address"
    LOCALITY = "locality"


class PlaceType(StrEnum):
    """The kinds of POI that a query can ask for by a common noun."""

    STATION = "station"
    BUS_STOP = "bus_stop"
    TRAM_STOP = "tram_stop"
    FERRY = "ferry"
    TOILETS = "toilets"
    DRINKING_WATER = "drinking_water"
    PLAYGROUND = "playground"
    PARK = "park"
    BEACH = "beach"
    VIEWPOINT = "viewpoint"
    CASTLE = "castle"
    MUSEUM = "museum"
    CHURCH = "church"
    PLACE_OF_WORSHIP = "place_of_worship"
    LIBRARY = "library"
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    PUB = "pub"
    BAKERY = "bakery"
    SUPERMARKET = "supermarket"
    PHARMACY = "pharmacy"
    HOSPITAL = "hospital"
    SCHOOL = "school"
    HOTEL = "hotel"
    CAR_PARK = "car_park"


@dataclass(frozen=True, slots=True)
class Place:
    """A search result.

    Attributes:
        detail: The address, locality and town, which tell places of the same name apart.
        distance_m: From the position that the search was given, if any.
    """

    name: str
    detail: str | None
    kind: PlaceKind
    category: Category | None
    place_type: PlaceType | None
    lat: float
    lon: float
    distance_m: float | None = None


@dataclass(frozen=True, slots=True)
class SearchResult:
    """`uncovered_city` is the city that the query names, if no region contains it."""

    places: list[Place]
    uncovered_city: str | None = None
