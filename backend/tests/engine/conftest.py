from pathlib import Path

import pytest

from tests.regions.grid import write_grid_extract
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region

HELSINKI_PATH = Path(__file__).parents[2] / "data" / "Helsinki.osm.pbf"


@pytest.fixture(scope="session")
def helsinki(tmp_path_factory):
    directory = tmp_path_factory.mktemp("helsinki")
    import_region(HELSINKI_PATH, directory)
    return RegionCatalog(directory)


@pytest.fixture(scope="session")
def grid_town(tmp_path_factory):
    directory = tmp_path_factory.mktemp("grid")
    import_region(write_grid_extract(directory / "grid.osm"), directory)
    return RegionCatalog(directory)
