import pytest

from wend.engine.network.facts import Lighting, Surface, WayKind
from wend.regions.way_rules import classify_way


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "footway", "footway": "sidewalk"}, WayKind.PAVEMENT),
        ({"highway": "footway", "footway": "crossing"}, WayKind.CROSSING),
        ({"highway": "pedestrian", "area": "yes"}, WayKind.SQUARE),
        ({"highway": "cycleway"}, WayKind.CYCLEWAY),
        ({"highway": "cycleway", "foot": "designated"}, WayKind.SHARED_CYCLEWAY),
        ({"highway": "platform"}, WayKind.PLATFORM),
        ({"railway": "platform"}, WayKind.PLATFORM),
        ({"public_transport": "platform", "area": "yes"}, WayKind.PLATFORM),
        ({"man_made": "pier", "foot": "yes"}, WayKind.FOOTWAY),
        ({"man_made": "pier"}, WayKind.FOOTWAY),
        ({"highway": "bus_stop", "public_transport": "platform"}, WayKind.PLATFORM),
        ({"highway": "busway", "foot": "yes"}, WayKind.SERVICE),
        ({"highway": "bridleway", "designation": "public_bridleway"}, WayKind.BRIDLEWAY),
        ({"highway": "footway", "tunnel": "yes", "foot": "permissive"}, WayKind.CORRIDOR),
        ({"highway": "service", "service": "parking_aisle"}, WayKind.PARKING_AISLE),
        ({"highway": "secondary_link"}, WayKind.SECONDARY),
        ({"highway": "path", "mtb:scale": "3"}, WayKind.PATH),
        ({"highway": "path", "mtb:scale": "4", "sac_scale": "hiking"}, WayKind.PATH),
    ],
    ids=str,
)
def test_walkable_way_has_the_kind_of_its_tags(tags, expected):
    assert classify_way(tags).kind == expected


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "path", "mtb:scale": "4"},
        {"highway": "track", "mtb:scale": "5+"},
        {"highway": "track", "winter_road": "yes"},
        {"highway": "bridleway"},
        {"highway": "busway"},
        {"man_made": "pier", "floating": "yes"},
        {"man_made": "pier", "area": "yes"},
        {"railway": "platform", "level": "-2"},
        {"highway": "primary", "maxspeed": "100", "sidewalk": "no"},
        {"highway": "unclassified", "maxspeed": "50 mph", "sidewalk": "none"},
        {"highway": "tertiary", "maxspeed": "DE:rural", "sidewalk:both": "no"},
        {"highway": "secondary", "maxspeed:type": "GB:nsl_single", "sidewalk": "no"},
    ],
    ids=str,
)
def test_unsafe_way_is_not_walkable(tags):
    assert classify_way(tags) is None


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "unclassified", "maxspeed": "70"}, True),
        ({"highway": "residential", "maxspeed": "45 mph", "sidewalk": "no"}, True),
        ({"highway": "tertiary", "source:maxspeed": "FR:rural"}, True),
        ({"highway": "primary", "maxspeed:forward": "100"}, True),
        ({"highway": "primary", "maxspeed:forward": "50", "maxspeed:backward": "90"}, True),
        ({"highway": "tertiary", "maxspeed": "50;70"}, True),
        ({"highway": "primary", "maxspeed": "100", "sidewalk": "left"}, False),
        ({"highway": "tertiary", "maxspeed": "50", "source:maxspeed": "DE:rural"}, False),
        ({"highway": "primary", "maxspeed": "DE:urban", "sidewalk": "no"}, False),
        ({"highway": "track", "maxspeed": "DE:rural"}, False),
    ],
    ids=str,
)
def test_fast_road_has_a_high_limit_and_no_pavement(tags, expected):
    assert classify_way(tags).is_fast_road == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "footway", "bridge": "yes", "toll": "yes"}, True),
        ({"highway": "path", "fee": "yes", "foot": "yes"}, True),
        ({"highway": "footway", "fee": "2 EUR"}, True),
        ({"highway": "footway", "charge": "2 EUR"}, True),
        ({"highway": "footway", "fee": "donation"}, False),
        ({"highway": "tertiary", "toll": "yes"}, False),
        ({"highway": "tertiary", "toll:foot": "yes"}, True),
        ({"highway": "cycleway", "toll": "yes", "toll:foot": "no"}, False),
    ],
    ids=str,
)
def test_way_is_restricted_if_it_charges_walkers(tags, expected):
    assert classify_way(tags).is_restricted == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "residential"}, Surface.PAVED),
        ({"highway": "path"}, Surface.UNKNOWN),
        ({"highway": "path", "surface": "concrete:plates"}, Surface.PAVED),
        ({"highway": "residential", "surface": "sett"}, Surface.COBBLES),
        ({"highway": "track", "surface": "unpaved", "tracktype": "grade2"}, Surface.GRAVEL),
        ({"highway": "path", "surface": "grass;dirt"}, Surface.SOFT),
    ],
    ids=str,
)
def test_way_has_the_surface_of_its_tags(tags, expected):
    assert classify_way(tags).surface == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [({}, Lighting.UNKNOWN), ({"lit": "24/7"}, Lighting.LIT), ({"lit": "no"}, Lighting.UNLIT)],
    ids=str,
)
def test_way_has_the_lighting_of_its_tags(tags, expected):
    assert classify_way({"highway": "path", **tags}).lighting == expected


@pytest.mark.parametrize(("incline", "expected"), [("-20%", True), ("8%", False), ("up", False)])
def test_way_is_steep_by_its_incline(incline, expected):
    assert classify_way({"highway": "path", "incline": incline}).is_steep == expected
