import pytest

from tests.regions.grid import write_grid_extract
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region


@pytest.fixture(scope="session")
def grid_town(tmp_path_factory):
    directory = tmp_path_factory.mktemp("grid")
    import_region(write_grid_extract(directory / "grid.osm"), directory)
    return RegionCatalog(directory)
