import numpy as np
import pytest
import shapely

from tests.regions.osm import OsmMap, to_position
from tests.regions.rasters import VOID, write_geotiff, write_srtm_tile
from tests.regions.support import create_block_map, find_arc, find_arc_indices, import_graph
from wend.engine.models import Coordinate
from wend.regions.errors import RegionError


def create_town():
    """Lies north of 48° and on both sides of 11°, the edges of SRTM tiles."""
    return OsmMap().add_grid(-1_000, 200, 1_000, 1_200, 200)


def compute_slope_m(x, y):
    return 500 + 0.05 * np.clip(x, -5_000, 5_000)


def import_with_terrain(town, directory, compute_height_m, **options):
    raster_path = write_geotiff(directory / "dem.tif", compute_height_m, **options)
    return import_graph(town, directory, elevation_paths=[raster_path])


def measure_max_error_m(graph, compute_height_m):
    expected_m = compute_height_m(*to_position(*graph.point_coordinates.T))
    return np.abs(graph.point_heights_m - expected_m).max()


def measure_climb_m(graph, start, end):
    """Return the ascent and descent along the straight way from `start` to `end`."""
    indices = find_arc_indices(graph, shapely.LineString([start, end]))
    return graph.arcs["ascent_dm"][indices].sum() / 10, graph.arcs["descent_dm"][indices].sum() / 10


def test_region_without_a_raster_has_no_elevation(tmp_path):
    assert not import_graph(create_town(), tmp_path).has_elevation


@pytest.mark.parametrize("crs", ["EPSG:4326", "EPSG:32632"])
def test_heights_follow_a_geotiff_in_any_projection(tmp_path, crs):
    graph = import_with_terrain(create_town(), tmp_path, compute_slope_m, crs=crs)

    assert measure_max_error_m(graph, compute_slope_m) < 3


def test_heights_follow_adjacent_srtm_tiles_zipped_or_not(tmp_path):
    paths = [
        write_srtm_tile(tmp_path, 48, 10, compute_slope_m),
        write_srtm_tile(tmp_path, 48, 11, compute_slope_m, is_zipped=True),
    ]

    graph = import_graph(create_town(), tmp_path, elevation_paths=paths)

    assert measure_max_error_m(graph, compute_slope_m) < 3


def test_void_is_filled_from_its_surroundings(tmp_path):
    def compute_height_m(x, y):
        return np.where(np.hypot(x, y - 600) < 250, VOID, compute_slope_m(x, y))

    graph = import_with_terrain(create_town(), tmp_path, compute_height_m)

    assert measure_max_error_m(graph, compute_slope_m) < 5


def test_flat_town_with_noisy_heights_has_almost_no_climb(tmp_path):
    rng = np.random.default_rng(1)

    graph = import_with_terrain(create_town(), tmp_path, lambda x, _: rng.normal(100, 4, x.shape))

    assert graph.arcs["ascent_dm"].sum() / 10 / (graph.arcs["length_m"].sum() / 1000) < 2


def test_street_over_a_hill_keeps_its_climb(tmp_path):
    town = OsmMap()
    town.add_street((-1_500, 0), (1_500, 0))

    graph = import_with_terrain(town, tmp_path, lambda x, _: 60 * np.exp(-((x / 400) ** 2)))

    assert measure_climb_m(graph, (-1_500, 0), (1_500, 0)) == pytest.approx((60, 60), rel=0.1)


@pytest.mark.parametrize(("tags", "relief_m"), [({"bridge": "yes"}, -50), ({"tunnel": "yes"}, 80)])
def test_bridge_or_tunnel_runs_straight_between_its_ends(tmp_path, tags, relief_m):
    def compute_height_m(x, y):
        return 300 + relief_m * ((np.abs(x - 200) < 140) & (y < 200))

    town = create_block_map(highway="footway", **tags)

    graph = import_with_terrain(town, tmp_path, compute_height_m)

    assert measure_climb_m(graph, (5, 0), (395, 0)) == pytest.approx((0, 0), abs=0.5)


def test_ascent_of_an_arc_is_the_descent_of_its_twin(tmp_path):
    arcs = import_with_terrain(create_town(), tmp_path, compute_slope_m).arcs

    assert arcs["ascent_dm"].any()
    assert (arcs["ascent_dm"] == arcs["descent_dm"][arcs["twin"]]).all()


def test_way_is_steep_only_up_the_slope(tmp_path):
    graph = import_with_terrain(create_block_map(), tmp_path, lambda x, _: 1_500 + 0.25 * x)

    assert [find_arc(graph, at)["is_steep"] for at in ((190, 0), (0, 240))] == [True, False]


def test_raster_of_another_area_is_rejected_with_the_missing_tiles(tmp_path):
    with pytest.raises(RegionError, match=r"cover 0% .* N48E010, N48E011"):
        import_with_terrain(create_town(), tmp_path, compute_slope_m, origin=Coordinate(42, 1))


def test_raster_of_a_part_of_the_region_is_rejected_with_the_missing_tile(tmp_path):
    path = write_srtm_tile(tmp_path, 48, 10, compute_slope_m)

    with pytest.raises(RegionError, match=r"missing in N48E011\."):
        import_graph(create_town(), tmp_path, elevation_paths=[path])


def test_update_without_rasters_keeps_the_elevation_of_the_region(tmp_path):
    import_with_terrain(create_town(), tmp_path, compute_slope_m)
    (tmp_path / "dem.tif").unlink()

    assert measure_max_error_m(import_graph(create_town(), tmp_path), compute_slope_m) < 3


def test_image_is_rejected(tmp_path):
    with pytest.raises(RegionError, match="is an image"):
        import_with_terrain(create_town(), tmp_path, lambda *_: 9, dtype="uint8", nodata=None)


@pytest.mark.parametrize("file_name", ["notes.txt", "N48E011.hgt", "N48E011.hgt.zip", "dem.tif"])
def test_file_that_is_no_raster_is_rejected(tmp_path, file_name):
    (tmp_path / file_name).write_text("no heights")

    with pytest.raises(RegionError, match="is not a GeoTIFF or an SRTM tile"):
        import_graph(create_town(), tmp_path, elevation_paths=[tmp_path / file_name])
