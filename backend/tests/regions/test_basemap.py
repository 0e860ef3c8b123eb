import pytest
from shapely.geometry import Point, shape

from dev.basemap import build_basemap
from tests.engine.support import import_map
from tests.regions.osm import OsmMap, get_rectangle, to_coordinate


@pytest.fixture(scope="module")
def features(tmp_path_factory):
    town = OsmMap().add_grid(0, 0, 400, 400)
    town.add_way([(0, 0), (100, 100)], highway="footway")
    town.add_way(get_rectangle(105, 105, 195, 195), leisure="park")
    town.add_way(get_rectangle(40, 240, 60, 260), building="yes")
    town.add_way([(330, 5), (330, 395)], natural="coastline")
    town.add_node((370, 350), natural="bay", name="Mill Bay")
    catalog = import_map(town, tmp_path_factory.mktemp("basemap"))
    return build_basemap(catalog, catalog.list_regions()[0].bounds)["features"]


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        ((150, 150), ["park"]),
        ((50, 50), ["path"]),
        ((250, 100), ["street"]),
        ((360, 250), ["water"]),
        ((370, 350), ["waterLabel", "water"]),
        ((50, 250), ["building"]),
        ((250, 250), []),
    ],
)
def test_basemap_has_the_kind_of_each_position(features, position, expected):
    lat, lon = to_coordinate(*position)

    assert sorted(
        feature["properties"]["kind"]
        for feature in features
        if shape(feature["geometry"]).distance(Point(lon, lat)) < 1e-5
    ) == sorted(expected)
