import pytest

from tests.engine.described_lines import describe_walk
from tests.engine.support import generate_routes
from tests.regions.osm import OsmMap
from tests.regions.rasters import write_geotiff
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region

GRADE = 0.05


@pytest.fixture(scope="module")
def slope(tmp_path_factory):
    """A grid that is 500 m high at y = 0, and rises northwards by GRADE."""
    directory = tmp_path_factory.mktemp("slope")
    raster_path = write_geotiff(directory / "heights.tif", lambda _x, y: 500 + GRADE * y)
    extract_path = OsmMap().add_grid(-1_000, -1_000, 1_000, 1_000).write_file(directory / "a.osm")
    import_region(extract_path, directory / "regions", elevation_paths=[raster_path])
    return RegionCatalog(directory / "regions")


@pytest.fixture(scope="module")
def uphill(slope):
    return describe_walk(slope.load_regions()[0].graph, [(0, 0), (0, 600)])


def test_uphill_line_ascends_by_the_difference_in_height(uphill):
    assert (uphill.ascent_m, uphill.descent_m) == pytest.approx((30, 0), abs=1)


def test_profile_runs_from_the_start_to_the_end(uphill):
    ends = [*uphill.elevation_profile[0], *uphill.elevation_profile[-1]]

    assert ends == pytest.approx([0, 500, 600, 530], abs=1)


def test_steepest_grade_is_that_of_the_slope(uphill):
    assert uphill.max_grade_percent == pytest.approx(5, abs=0.3)


def test_loop_descends_as_much_as_it_ascends(slope):
    routes = generate_routes(slope, start=(0, 37))

    assert all(route.ascent_m == route.descent_m > 0 for route in routes)
