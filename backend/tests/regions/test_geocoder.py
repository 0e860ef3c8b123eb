import pytest

from tests.engine.support import import_map
from tests.regions.osm import OsmMap, get_rectangle, to_coordinate, to_position
from wend.engine.models import Category
from wend.regions.places.models import PlaceKind

NAMES = [
    "Café Élysée",
    "Große Straße",
    "Søndermarken",
    "Ħamrun Club",
    "Кофейня Ёлка",
    "Καφέ Αθήνα",
    "東京タワー",
    "مقهى النيل",
    "St Mary's Tea-Room",
]


@pytest.fixture(scope="module")
def catalog(tmp_path_factory):
    town = OsmMap().add_grid(0, 0, 400, 400)
    town.add_street(*((x, -100) for x in range(0, 1_501, 100)), name="Mill Lane")
    town.add_street((1_500, -100), (1_600, -100), name="Mill Lane")
    town.add_node((50, 50), place="suburb", name="Oldtown", name__sv="Gamlastan")
    town.add_node((9_000, 50), place="village", name="Farfield")
    for index, name in enumerate(NAMES):
        town.add_node((10 * index, 20), amenity="cafe", name=name)
    for x in (100, 3_000, 9_000):
        town.add_node((x, 300), shop="bakery", name="Daily Bread")
    for number in range(100, 200):
        town.add_node((number, -110), addr__street="Mill Lane", addr__housenumber=str(number))
    town.add_way(
        get_rectangle(1_490, -130, 1_510, -110),
        building="yes",
        addr__street="Mill Lane",
        addr__housenumber="1",
    )
    return import_map(town, tmp_path_factory.mktemp("places"))


def search_names(catalog, query):
    return [place.name for place in catalog.search_places(query, to_coordinate(0, 0)).places]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("  CAFE   ely ", "Café Élysée"),
        ("elysee", "Café Élysée"),
        ("E\u0301lyse\u0301e", "Café Élysée"),
        ("grosse str", "Große Straße"),
        ("sonder", "Søndermarken"),
        ("hamrun", "Ħamrun Club"),
        ("КОФЕЙНЯ елк", "Кофейня Ёлка"),
        ("ΑΘΗΝΑ", "Καφέ Αθήνα"),
        ("タワー", "東京タワー"),
        ("النيل", "مقهى النيل"),
        ("st. mary’s tea room", "St Mary's Tea-Room"),
        ("gamla", "Oldtown"),
    ],
)
def test_search_matches_word_prefixes_ignoring_case_and_accents(catalog, query, expected):
    assert search_names(catalog, query) == [expected]


@pytest.mark.parametrize("query", ["Mill Lane 1", "1 mill lane", "mill 1", "Mill Lane 1, Oldtown"])
def test_exact_house_number_comes_before_nearer_longer_ones(catalog, query):
    place = catalog.search_places(query, to_coordinate(0, 0)).places[0]

    assert (place.name, place.kind) == ("Mill Lane 1", PlaceKind.ADDRESS)
    assert to_position(place.lat, place.lon) == pytest.approx((1_500, -120), abs=1)


def test_street_of_several_ways_appears_once(catalog):
    assert search_names(catalog, "mill") == ["Mill Lane"]


@pytest.mark.parametrize(
    ("near_x", "expected"), [(0, [100, 3_000, 9_000]), (8_000, [9_000, 3_000, 100])]
)
def test_nearer_places_come_first(catalog, near_x, expected):
    places = catalog.search_places("daily", to_coordinate(near_x, 0)).places

    assert [round(to_position(place.lat, place.lon)[0]) for place in places] == expected


def test_locality_after_the_name_selects_the_place_there(catalog):
    assert (
        catalog.search_places("daily bread, farfield", to_coordinate(0, 0)).places[0].detail
        == "Farfield, Town"
    )


def test_place_has_its_category_and_locality(catalog):
    (place,) = catalog.search_places("elysee").places

    assert (place.kind, place.category, place.detail) == (
        PlaceKind.POI,
        Category.CAFE,
        "Oldtown, Town",
    )


@pytest.mark.parametrize(
    "query",
    [
        "",
        "   ",
        "***",
        '"',
        "zzz OR mill",
        "NEAR(",
        "'; DROP TABLE places; --",
        "\x00",
        "§",
        "x" * 5_000,
    ],
)
def test_query_syntax_is_plain_text(catalog, query):
    assert search_names(catalog, query) == []


@pytest.mark.parametrize("query", ["Mill Lane1", "mill lane1, oldtown"])
def test_house_number_is_found_without_a_space_before_it(catalog, query):
    assert search_names(catalog, query)[0] == "Mill Lane 1"
