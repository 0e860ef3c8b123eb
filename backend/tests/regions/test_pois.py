import pytest

from tests.regions.osm import OsmMap, get_rectangle, to_coordinate, to_position
from tests.regions.support import create_block_map, import_graph, import_town, list_poi_kinds
from wend.engine.network.facts import PoiKind
from wend.regions.feature_rules import classify_feature
from wend.regions.scenery import OutlineKind


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"building": "cathedral", "amenity": "place_of_worship"}, PoiKind.CATHEDRAL),
        ({"amenity": "place_of_worship", "religion": "christian"}, PoiKind.CHURCH),
        ({"tourism": "museum", "historic": "building"}, PoiKind.MUSEUM),
        ({"natural": "water", "water": "pond"}, PoiKind.POND),
        ({"amenity": "toilets"}, PoiKind.TOILETS),
        ({"amenity": "drinking_water"}, PoiKind.DRINKING_WATER),
        ({"leisure": "playground"}, PoiKind.PLAYGROUND),
    ],
    ids=str,
)
def test_feature_has_the_kind_of_its_tags(tags, expected):
    assert classify_feature(tags).kind == expected


def test_toilets_for_customers_are_ignored():
    assert classify_feature({"amenity": "toilets", "access": "customers"}) is None


def test_cathedral_is_notable_and_a_plaque_with_an_encyclopaedia_entry_is_not():
    cathedral = classify_feature({"building": "cathedral", "name": "St Orrin"})
    plaque = classify_feature({"memorial": "plaque", "name": "A. Orrin", "wikidata": "Q1"})

    assert cathedral.notability >= 0.5 > plaque.notability


def test_notable_monument_weighs_more_than_another():
    monument = {"historic": "monument", "name": "Column"}

    assert (
        classify_feature(monument | {"wikidata": "Q1"}).weight > classify_feature(monument).weight
    )


def test_poi_keeps_its_own_coordinate(tmp_path):
    town = create_block_map()
    town.add_node((200, 30), amenity="cafe", name="Corner Café")

    (poi,) = import_graph(town, tmp_path).pois

    assert to_position(poi["lat"], poi["lon"]) == pytest.approx((200, 30), abs=0.1)


def test_facility_is_a_poi_without_an_access_point(tmp_path):
    town = create_block_map()
    town.add_node((200, 30), amenity="toilets")

    graph = import_graph(town, tmp_path)

    assert (list_poi_kinds(graph), len(graph.access_points)) == ([PoiKind.TOILETS], 0)


def test_place_is_not_attached_to_a_tunnel(tmp_path):
    town = create_block_map(highway="residential", tunnel="yes")
    town.add_way(get_rectangle(100, -100, 300, -10), natural="water", name="Mill Pond")

    assert len(import_graph(town, tmp_path).access_points) == 0


def test_place_in_closed_grounds_is_not_attached_to_the_street_outside(tmp_path):
    town = create_block_map(highway="residential")
    town.add_way(get_rectangle(100, 10, 300, 200), tourism="zoo")
    town.add_node((200, 30), amenity="cafe", name="Penguin Café")

    assert len(import_graph(town, tmp_path).pois) == 0


def test_garden_with_an_entry_fee_is_not_a_place(tmp_path):
    town = create_block_map(highway="residential")
    town.add_way(get_rectangle(100, 10, 300, 200), leisure="garden", name="Rose Garden", fee="yes")

    assert len(import_graph(town, tmp_path).access_points) == 0


@pytest.mark.parametrize(
    "branches",
    [
        [{"name": "Beanery"}, {"name": "Beanery Coffee"}, {"name": "BEANERY"}],
        [{"name": "Beanery Harbour", "brand": "Beanery"}, {"name": "Beanery"}],
    ],
    ids=["untagged", "tagged"],
)
def test_branches_of_a_chain_have_a_brand_and_one_group(tmp_path, branches):
    town = create_block_map()
    for index, tags in enumerate(branches, start=1):
        town.add_node((100 * index, 10), amenity="cafe", **tags)

    graph = import_graph(town, tmp_path)

    assert (graph.pois["brand"].all(), len(set(graph.access_points["group"]))) == (True, 1)


def test_independent_cafe_has_no_brand(tmp_path):
    town = create_block_map()
    town.add_node((200, 10), amenity="cafe", name="Corner Café")

    assert not import_graph(town, tmp_path).pois["brand"].any()


def test_region_keeps_named_outlines_for_maps(tmp_path):
    town = create_block_map()
    town.add_way(get_rectangle(100, 10, 300, 200), natural="wood", name="Oak Wood")
    town.add_way([(0, 250), (400, 250)], railway="rail")

    region = import_town(town, tmp_path)

    assert [outline[:3] for outline in region.find_outlines(region.summary.bounds)] == [
        (OutlineKind.GREEN, PoiKind.WOOD, "Oak Wood"),
        (OutlineKind.RAILWAY, PoiKind.UNKNOWN, None),
    ]


def create_two_towns():
    """The western town has no POIs, and the eastern one has three."""
    towns = OsmMap().add_grid(-400, -400, 400, 400).add_grid(9_600, -400, 10_400, 400)
    towns.add_street((400, 0), (9_600, 0))
    for index in range(3):
        towns.add_node((10_000 + 30 * index, 10), amenity="cafe", name=f"Café {index}")
    return towns


@pytest.mark.parametrize(
    ("main_tags", "other_tags"),
    [
        ({"place": "city"}, {"place": "town", "population": "90000"}),
        ({"place": "town", "population": "20,000"}, {"place": "town", "population": "3000"}),
        ({"place": "city", "capital": "yes"}, {"place": "city"}),
    ],
    ids=str,
)
def test_centre_is_in_the_main_town(tmp_path, main_tags, other_tags):
    towns = create_two_towns()
    towns.add_node((5, 5), name="Westham", **main_tags)
    towns.add_node((10_005, 5), name="Eastham", **other_tags)

    assert import_town(towns, tmp_path).summary.centre == pytest.approx(to_coordinate(0, 0))


def test_centre_without_place_nodes_is_where_main_roads_meet(tmp_path):
    towns = create_two_towns()
    towns.add_street((-450, 50), (50, 50), (450, 50), highway="tertiary")
    towns.add_street((50, -450), (50, 50), (50, 450), (0, 400), highway="tertiary")

    x, y = to_position(*import_town(towns, tmp_path).summary.centre)

    assert (x, y) == pytest.approx((50, 50), abs=100)
