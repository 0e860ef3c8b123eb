import pytest

from dev.app import BUNDLED_EXTRACT_PATH
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region


@pytest.fixture(scope="session")
def helsinki(tmp_path_factory):
    directory = tmp_path_factory.mktemp("helsinki")
    import_region(BUNDLED_EXTRACT_PATH, directory)
    return RegionCatalog(directory)
