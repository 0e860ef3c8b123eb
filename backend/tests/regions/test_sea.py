import pytest
import shapely

from tests.engine.support import import_map
from tests.regions.osm import OsmMap, get_rectangle, to_coordinate
from wend.regions import maps
from wend.regions.models import Bounds

BOUNDS = Bounds(*to_coordinate(-400, -400), *to_coordinate(900, 900))


def is_water(shapes, position):
    point = shapely.Point(to_coordinate(*position))
    return any(shape.kind == "water" and shape.geometry.contains(point) for shape in shapes)


@pytest.mark.parametrize("cut_x", [480, 600], ids=["inside the region", "outside the region"])
def test_bay_is_filled_when_the_extract_cuts_its_coastline(tmp_path, cut_x):
    town = OsmMap().add_grid(0, 0, 500, 500)
    town.add_way([(cut_x, 110), (310, 110), (310, 190), (cut_x, 190)], natural="coastline")

    shapes = import_map(town, tmp_path).build_backdrop(BOUNDS)

    assert is_water(shapes, (400, 150))
    assert not is_water(shapes, (400, 300))


def test_outline_limit_keeps_every_part_of_the_coastline(tmp_path, monkeypatch):
    town = OsmMap().add_grid(0, 0, 500, 500)
    town.add_way(get_rectangle(10, 10, 290, 290), leisure="park")
    for east, west in [(2_000, 260), (260, 250), (250, -2_000)]:
        town.add_way([(east, 550), (west, 550)], natural="coastline")
    monkeypatch.setattr(maps, "MAX_BACKDROP_OUTLINE_COUNT", 3)

    shapes = import_map(town, tmp_path).build_backdrop(BOUNDS)

    assert is_water(shapes, (250, 700))
