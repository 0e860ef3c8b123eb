"""Queries as people type them: other spellings, towns, kinds of place and coordinates."""

import pytest

from tests.regions.osm import OsmMap, get_rectangle, to_coordinate
from wend.engine.models import Coordinate
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region
from wend.regions.places.coordinates import parse_coordinate
from wend.regions.places.models import PlaceType

HOME = to_coordinate(0, 0)
DISTANT_ORIGIN = Coordinate(-30.0, 120.0)
STREET_NAMES = [
    "Zirbenstraße",
    "Tannrieder Straße",
    "Saint Orrin Close",
    "St Elwyn Row",
    "Mount Ferrel Drive",
    "Grünzelweg",
    "Muellerweg",
    "Jäärantie",
    "Harrowgill Avenue",
    "Main Street",
    "O'Dell-Smith Road",
]


@pytest.fixture(scope="module")
def catalog(tmp_path_factory):
    town = OsmMap().add_grid(0, 0, 400, 400)
    for index, name in enumerate(STREET_NAMES):
        town.add_street((0, -20 * index), (400, -20 * index), name=name)
    town.add_node((700, 700), place="town", name="Aldbury")
    town.add_node((60, 60), place="suburb", name="Oldtown")
    town.add_node((10, 10), amenity="car_sharing", name="Share Station 4")
    town.add_node((900, 900), railway="station", name="Aldbury Central")
    town.add_node((30, 30), amenity="toilets")
    town.add_node((20, 30), amenity="toilets", access="private")
    town.add_node((15, 15), shop="clothes", name="New Yorker")
    town.add_node((12, 12), amenity="bicycle_parking", name="Kestrel rack")
    for index in range(40):
        town.add_node((index, 40), shop="gift", name=f"Kestrel Gifts {index}")
    town.add_way(get_rectangle(600, 0, 1_000, 400), leisure="park", name="Kestrelmere Park")
    distant_town = OsmMap(DISTANT_ORIGIN).add_grid(0, 0, 400, 400)
    distant_town.add_street((0, -50), (400, -50), name="Main Street")

    directory = tmp_path_factory.mktemp("places")
    import_region(town.write_file(directory / "aldbury.osm"), directory / "regions")
    import_region(distant_town.write_file(directory / "port-wexley.osm"), directory / "regions")
    return RegionCatalog(directory / "regions")


def find_first_place(catalog, query):
    return catalog.search_places(query, HOME).places[0]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Zirben Str.", "Zirbenstraße"),
        ("Tannriederstr.", "Tannrieder Straße"),
        ("Tannriederstraße", "Tannrieder Straße"),
        ("St Orrin Close", "Saint Orrin Close"),
        ("Saint Elwyn Row", "St Elwyn Row"),
        ("Mt Ferrel Dr", "Mount Ferrel Drive"),
        ("Gruenzelweg", "Grünzelweg"),
        ("Müllerweg", "Muellerweg"),
        ("Jaeaerantie", "Jäärantie"),
        ("odellsmith rd", "O'Dell-Smith Road"),
    ],
)
def test_search_finds_another_spelling_of_a_name(catalog, query, expected):
    assert find_first_place(catalog, query).name == expected


@pytest.mark.parametrize(
    "query", ["Harowgill Avenue", "Harrwogill Avenue", "Jarrowgill", "Harrowgill Avanue, Aldbury"]
)
def test_search_corrects_one_typo(catalog, query):
    assert find_first_place(catalog, query).name == "Harrowgill Avenue"


@pytest.mark.parametrize(
    "query",
    [
        "Main Street Port Wexley",
        "port wexley main st",
        "Main Street, Port Wex",
        "Main Street, 6430 Port Wexley, Australia",
    ],
)
def test_town_in_any_position_selects_the_place_there(catalog, query):
    place = find_first_place(catalog, query)

    assert (place.name, place.detail) == ("Main Street", "Port Wexley")


def test_search_finds_a_region_by_its_name(catalog):
    assert find_first_place(catalog, "port wexley").lat == pytest.approx(-30, abs=0.01)


def test_place_names_its_locality_and_town(catalog):
    assert find_first_place(catalog, "zirben").detail == "Oldtown, Aldbury"


def test_place_has_its_distance_from_the_position(catalog):
    assert find_first_place(catalog, "aldbury central").distance_m == pytest.approx(1_273, abs=5)


def test_large_park_comes_before_nearer_shops(catalog):
    assert find_first_place(catalog, "kestrel").name == "Kestrelmere Park"


@pytest.mark.parametrize("query", ["station", "Train stations", "station aldbury"])
def test_common_noun_finds_places_of_that_type_first(catalog, query):
    assert find_first_place(catalog, query).name == "Aldbury Central"


def test_common_noun_finds_unnamed_public_facilities(catalog):
    places = catalog.search_places("toilets", HOME).places

    assert [(place.name, place.place_type) for place in places] == [("Toilets", PlaceType.TOILETS)]


@pytest.mark.parametrize("query", ["New York", "Main Street, New York"])
def test_search_names_a_city_that_has_no_map(catalog, query):
    result = catalog.search_places(query, HOME)

    assert (result.places, result.uncovered_city) == ([], "New York City")


def test_pasted_coordinate_gives_that_point(catalog):
    place = find_first_place(catalog, "48.0009, 11.0018")

    assert (place.lat, place.lon) == (48.0009, 11.0018)


@pytest.mark.parametrize(
    "text",
    [
        "60.17, -24.94",
        " (60.17,-24.94) ",
        "60,17, -24,94",
        "60.17 \u221224.94",
        "60.17° N, 24.94° W",
        "w 24.94 n 60.17",
        "60°10'12\"N 24°56'24\"W",
        "N 60° 10.2' W 24° 56.4'",
        "geo:60.17,-24.94?z=16",
        "https://maps.example/place/Park/@60.17,-24.94,15z",
        "https://maps.example/#map=16/60.17/-24.94",
    ],
)
def test_parse_coordinate_reads_common_notations(text):
    assert parse_coordinate(text) == pytest.approx((60.17, -24.94))


@pytest.mark.parametrize("text", ["12 34", "60.17", "91.5, 10.5", "Route 66.5, 10.5", "12,5"])
def test_parse_coordinate_rejects_other_text(text):
    assert parse_coordinate(text) is None
