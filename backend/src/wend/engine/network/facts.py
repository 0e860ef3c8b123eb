"""The values of the enumerated fields of arcs and POIs. They are part of the region format."""

from enum import IntEnum, StrEnum, auto


class WayKind(IntEnum):
    """Kinds from LIVING_STREET on carry motor traffic, and from SECONDARY on they are busy."""

    FOOTWAY = 0
    PATH = auto()
    PEDESTRIAN_STREET = auto()
    SQUARE = auto()  # the outline of a pedestrian area
    PAVEMENT = auto()  # mapped separately from its road
    CROSSING = auto()
    STEPS = auto()
    TRACK = auto()
    BRIDLEWAY = auto()
    SHARED_CYCLEWAY = auto()  # tagged as open to pedestrians
    CYCLEWAY = auto()  # without a `foot` tag
    PLATFORM = auto()
    CORRIDOR = auto()  # an underground passage of a station or shopping centre
    LIVING_STREET = auto()
    RESIDENTIAL = auto()
    UNCLASSIFIED = auto()
    ALLEY = auto()
    SERVICE = auto()
    DRIVEWAY = auto()
    PARKING_AISLE = auto()
    TERTIARY = auto()
    SECONDARY = auto()
    PRIMARY = auto()
    TRUNK = auto()


FIRST_ROAD_KIND = WayKind.LIVING_STREET
FIRST_BUSY_KIND = WayKind.SECONDARY


class Surface(IntEnum):
    """Untagged streets and pavements are PAVED. Untagged paths and tracks are UNKNOWN."""

    UNKNOWN = 0
    PAVED = auto()
    COBBLES = auto()
    GRAVEL = auto()  # unpaved but firm
    SOFT = auto()  # earth, grass, sand, mud or loose rock


class Lighting(IntEnum):
    UNKNOWN = 0
    LIT = auto()
    UNLIT = auto()  # `lit=no`, or an untagged path in green space other than a pavement


class Pavement(IntEnum):
    """What the tags of a road say about its pavement."""

    UNKNOWN = 0
    PRESENT = auto()
    SEPARATE = auto()
    ABSENT = auto()


class StepBarrier(IntEnum):
    """What excludes an arc from the step-free network."""

    NONE = 0
    STEPS = auto()
    STILE = auto()
    TURNSTILE = auto()  # includes kissing gates
    RAISED_KERB = auto()


class PoiKind(StrEnum):
    UNKNOWN = auto()  # in a region that was migrated without its source data

    PARK = auto()
    GARDEN = auto()
    NATURE_RESERVE = auto()
    COMMON = auto()
    WOOD = auto()
    RECREATION_GROUND = auto()
    MEADOW = auto()
    CEMETERY = auto()

    BEACH = auto()
    COAST = auto()
    LAKE = auto()
    POND = auto()
    RESERVOIR = auto()
    RIVER = auto()
    CANAL = auto()
    STREAM = auto()
    WATERFALL = auto()
    MARINA = auto()

    CAFE = auto()
    ICE_CREAM = auto()
    RESTAURANT = auto()
    BEER_GARDEN = auto()
    VIEWPOINT = auto()
    PEAK = auto()

    CASTLE = auto()
    PALACE = auto()
    MONUMENT = auto()
    MEMORIAL = auto()
    PLAQUE = auto()
    RUINS = auto()
    CITY_GATE = auto()
    TOWER = auto()
    SHRINE = auto()
    HISTORIC_SITE = auto()
    CATHEDRAL = auto()
    CHURCH = auto()
    PLACE_OF_WORSHIP = auto()

    MUSEUM = auto()
    THEATRE = auto()
    TOWN_HALL = auto()
    LIGHTHOUSE = auto()
    ARTWORK = auto()
    FOUNTAIN = auto()
    ATTRACTION = auto()

    TOILETS = auto()
    DRINKING_WATER = auto()
    PLAYGROUND = auto()

    LIBRARY = auto()
    SCHOOL = auto()
    HOSPITAL = auto()
    STATION = auto()
    BUS_STOP = auto()
    PETROL_STATION = auto()
    SUPERMARKET = auto()
    PHARMACY = auto()
    POST_OFFICE = auto()
    HOTEL = auto()
    PUB = auto()


POI_KINDS = tuple(PoiKind)
"""Maps the `kind` field of a POI to its enum member."""
