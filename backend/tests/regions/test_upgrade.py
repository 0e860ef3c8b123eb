"""`fixtures/format_6.tar.gz` is an invented town, as the importer of commit 8d4ddc3 wrote it."""

import json
import shutil
import subprocess
import sys
from pathlib import Path

import pytest

from dev.app import open_region_catalog
from tests.engine.support import create_request, list_pois
from tests.regions.osm import OsmMap
from tests.regions.rasters import write_geotiff
from tests.regions.support import find_arc, import_town
from wend.engine.models import Category
from wend.engine.network.facts import Lighting, StepBarrier, WayKind
from wend.regions.catalog import RegionCatalog

FIXTURE_PATH = Path(__file__).parent / "fixtures" / "format_6.tar.gz"
LIST_SCRIPT = """
import sys
from pathlib import Path
from wend.regions.catalog import RegionCatalog
print(*(region.id for region in RegionCatalog(Path(sys.argv[1])).list_regions()))
"""


@pytest.fixture
def directory(tmp_path):
    shutil.unpack_archive(FIXTURE_PATH, tmp_path / "regions", filter="data")
    return tmp_path / "regions"


def update_manifest(path, update):
    manifest = json.loads(path.read_text())
    update(manifest)
    path.write_text(json.dumps(manifest))


def test_format_6_region_is_listed_without_the_new_attributes(directory):
    (summary,) = RegionCatalog(directory).list_regions()

    assert (summary.name, summary.has_elevation, summary.has_way_attributes) == (
        "Oldtown",
        False,
        False,
    )


def test_format_6_region_gives_a_route_to_its_places(directory):
    request = create_request(requested_km=2, categories=[Category.PARK])

    route = RegionCatalog(directory).generate_route(request)

    assert "Linden Park" in [waypoint.name for waypoint in list_pois(route)]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("linden park", "Linden Park"),
        ("Lindengarten", "Linden Park"),
        ("mill lane 12", "Mill Lane 12"),
        ("oldtown", "Oldtown"),
    ],
)
def test_format_6_region_is_searchable(directory, query, expected):
    assert RegionCatalog(directory).search_places(query).places[0].name == expected


def test_format_6_ways_keep_their_kinds_and_have_unknown_lighting(directory):
    (region,) = RegionCatalog(directory).load_regions()

    arcs = [find_arc(region.graph, at) for at in ((50, 50), (-300, 100), (500, -200), (-90, 0))]

    assert [arc["kind"] for arc in arcs] == [
        WayKind.FOOTWAY,
        WayKind.STEPS,
        WayKind.PRIMARY,
        WayKind.RESIDENTIAL,
    ]
    assert {arc["lighting"] for arc in arcs} == {Lighting.UNKNOWN}


def test_format_6_steps_are_a_barrier_to_step_free_paths(directory):
    (region,) = RegionCatalog(directory).load_regions()

    assert find_arc(region.graph, (-300, 100))["step_barrier"] == StepBarrier.STEPS


def test_format_6_region_keeps_its_outlines(directory):
    (region,) = RegionCatalog(directory).load_regions()

    assert [outline.kind for outline in region.find_outlines(region.summary.bounds)] == ["green"]


def test_processes_that_start_together_upgrade_a_region_once(directory):
    command = [sys.executable, "-c", LIST_SCRIPT, directory]
    processes = [
        subprocess.Popen(command, stdout=subprocess.PIPE, stderr=subprocess.PIPE, text=True)
        for _ in range(3)
    ]

    outputs, logs = zip(*(process.communicate() for process in processes), strict=True)

    assert (outputs, "".join(logs).count("Upgrading")) == (("oldtown\n",) * 3, 1)


def test_failed_upgrade_leaves_the_region_as_it_was(directory, caplog):
    next(directory.glob("*/shapes.npy")).write_bytes(b"")
    paths = sorted(directory.rglob("*"))

    assert RegionCatalog(directory).list_regions() == []
    assert sorted(directory.rglob("*")) == paths
    assert "could not be upgraded" in caplog.text


def test_upgrade_replaces_the_files_of_an_interrupted_one(directory):
    old_directory = next(directory.glob("data-*"))
    shutil.copytree(old_directory, f"{old_directory}-v7")

    RegionCatalog(directory).list_regions()

    assert sorted(path.name for path in directory.glob("*/*")) == ["graph.bin", "places.sqlite"]


def test_outdated_region_is_rebuilt_from_its_own_source_and_elevation(tmp_path):
    raster_path = write_geotiff(tmp_path / "dem.tif", lambda x, _: 400 + 0.05 * x)
    town = OsmMap().add_grid(-400, -400, 400, 400)
    expected = import_town(town, tmp_path, elevation_paths=[raster_path]).graph.point_heights_m
    raster_path.unlink()
    (tmp_path / "town.osm").unlink()
    update_manifest(
        tmp_path / "regions/town.json", lambda manifest: manifest.update(format_version=6)
    )

    (region,) = RegionCatalog(tmp_path / "regions").load_regions()

    assert region.graph.point_heights_m == pytest.approx(expected, abs=0.01)


def test_dev_backend_imports_the_bundled_region_again_if_it_lacks_way_attributes(directory):
    bounds = [60.165, 24.936, 60.178, 24.953]
    path = (directory / "oldtown.json").rename(directory / "helsinki.json")
    update_manifest(path, lambda manifest: manifest["summary"].update(id="helsinki", bounds=bounds))

    (summary,) = open_region_catalog(directory).list_regions()

    assert summary.has_way_attributes
