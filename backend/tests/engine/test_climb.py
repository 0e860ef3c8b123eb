import numpy as np
import pytest
import rasterio
from rasterio.transform import from_origin

from tests.engine.described_lines import describe_walk
from tests.engine.support import generate_routes
from tests.regions.osm import ORIGIN, OsmMap
from wend.engine.network.geodesy import METERS_PER_DEGREE
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region

GRADE = 0.05
PIXEL_DEGREES = 0.0005
SIZE = 100


@pytest.fixture(scope="module")
def slope(tmp_path_factory):
    """A grid that is 500 m high at y = 0, and rises northwards by GRADE."""
    directory = tmp_path_factory.mktemp("slope")
    north_m = (SIZE / 2 - 0.5 - np.arange(SIZE)) * PIXEL_DEGREES * METERS_PER_DEGREE
    margin = SIZE / 2 * PIXEL_DEGREES
    transform = from_origin(ORIGIN.lon - margin, ORIGIN.lat + margin, PIXEL_DEGREES, PIXEL_DEGREES)
    raster_path = directory / "heights.tif"
    with rasterio.open(
        raster_path, "w", "GTiff", SIZE, SIZE, 1, "EPSG:4326", transform, "float32"
    ) as raster:
        raster.write(np.tile(500 + GRADE * north_m[:, None], SIZE), 1)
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
