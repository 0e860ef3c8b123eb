import pytest
from click.testing import CliRunner

from tests.regions.osm import OsmMap
from wend.regions.commands import regions_group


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
