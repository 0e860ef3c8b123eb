import re

import pytest
from click.testing import CliRunner

from tests.regions.osm import OsmMap
from tests.regions.rasters import write_geotiff
from wend.engine.models import Coordinate
from wend.regions.commands import BACKEND_DIRECTORY, regions_group


@pytest.fixture
def run_command(tmp_path):
    runner = CliRunner(env={"WEND_DATA_DIRECTORY": str(tmp_path / "data")})
    return lambda *arguments: runner.invoke(regions_group, [str(value) for value in arguments])


@pytest.fixture
def extract_path(tmp_path):
    return OsmMap().add_grid(0, 0, 400, 400).write_file(tmp_path / "town.osm")


def test_import_reports_its_progress(run_command, extract_path):
    output = run_command("import", extract_path, "--name", "Old Town").output

    assert "Connecting 10 walkable ways" in output
    assert output.endswith("Imported Old Town as old-town\n")


def test_list_shows_an_imported_region(run_command, extract_path):
    run_command("import", extract_path)

    assert run_command("list").output.startswith("town\tTown\t4 km of ways")


def test_remove_deletes_every_file_of_the_region(run_command, extract_path, tmp_path):
    run_command("import", extract_path)

    run_command("remove", " Town ")

    assert list((tmp_path / "data" / "regions").iterdir()) == []


def test_remove_of_an_unknown_id_names_the_known_ones(run_command, extract_path):
    run_command("import", extract_path)

    result = run_command("remove", "city")

    assert (result.exit_code, result.output) == (
        1,
        "Error: No region has the id 'city'. Ids: town.\n",
    )


def test_import_of_a_corrupt_file_fails_with_one_message(run_command, extract_path):
    extract_path.write_text("<osm")

    result = run_command("import", extract_path)

    assert result.exit_code == 1
    assert f"Error: {extract_path} is not a readable OpenStreetMap extract" in result.output


def write_other_town(path):
    return OsmMap(Coordinate(50.0, 8.0)).add_grid(0, 0, 400, 400).write_file(path)


def test_import_of_another_area_under_the_same_file_name_names_both_options(
    run_command, extract_path, tmp_path
):
    run_command("import", extract_path)
    paths = sorted((tmp_path / "data").rglob("*"))

    result = run_command("import", write_other_town(extract_path))

    assert result.exit_code == 1
    assert re.search("covers another area.*--name.*--replace", result.output)
    assert sorted((tmp_path / "data").rglob("*")) == paths


def test_import_with_replace_replaces_another_area(run_command, extract_path):
    run_command("import", extract_path)

    run_command("import", write_other_town(extract_path), "--replace")

    assert "centre 50.00" in run_command("list").output


def test_import_with_elevation_is_listed_with_it(run_command, extract_path, tmp_path):
    raster_path = write_geotiff(tmp_path / "dem.tif", lambda *_: 100)

    run_command("import", extract_path, "--elevation", raster_path)

    assert "with elevation" in run_command("list").output


def test_relative_path_starts_in_the_shells_directory_under_poetry_c(
    run_command, extract_path, monkeypatch
):
    monkeypatch.setenv("PWD", str(extract_path.parent))
    monkeypatch.chdir(BACKEND_DIRECTORY)

    assert run_command("import", extract_path.name).exit_code == 0
