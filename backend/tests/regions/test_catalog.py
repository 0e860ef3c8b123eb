import json
import os
import shutil
import subprocess
import sys
from pathlib import Path

import pytest

from tests.engine.support import create_request, import_map, to_line
from tests.regions.osm import OsmMap
from wend.engine.errors import OutsideCoverageError
from wend.regions.catalog import RegionCatalog
from wend.regions.importer import import_region
from wend.regions.places.index import PlaceIndex
from wend.regions.region import MAX_OPEN_GRAPHS
from wend.regions.storage import remove_region

COMPILATION_SCRIPT = """
import sys
from pathlib import Path
from numba.core.dispatcher import Dispatcher
from wend.engine.network.cells import compute_cells
from tests.engine.support import create_request_at
from wend.engine.models import Category
from wend.regions.catalog import RegionCatalog

def count_signatures():
    modules = [module for name, module in sys.modules.items() if name.startswith("wend.")]
    values = [value for module in modules for value in vars(module).values()]
    return sum(len(value.signatures) for value in values if isinstance(value, Dispatcher))

catalog = RegionCatalog(Path(sys.argv[1]))
catalog.warm_up()
count = count_signatures()
start, history = catalog.list_regions()[0].centre, []
for requested_km in (1, 2.5, 4):
    for loop in (True, False):
        request = create_request_at(
            start, requested_km, loop=loop, categories=[Category.CAFE], recent_geometries=history
        )
        history.append(catalog.generate_route(request).geometry)
catalog.find_return_path(start, history[0], request.options, request.departure_time)
end = start._replace(lat=start.lat + 0.002)
catalog.find_direct_path(start, end, request.options, request.departure_time)
catalog.match_trace(history[0], request.departure_time)
catalog.build_offline_map(history[0], request.options, request.departure_time)
catalog.generate_route(create_request_at(start, 2, walked_cells=compute_cells(history)))
catalog.search_places("street").places
print(count_signatures() - count)
"""


def create_town(radius_m=600):
    return OsmMap().add_grid(-radius_m, -radius_m, radius_m, radius_m)


def test_catalog_of_a_missing_directory_covers_nothing(tmp_path):
    with pytest.raises(OutsideCoverageError):
        RegionCatalog(tmp_path / "absent").generate_route(create_request())


def test_open_catalog_sees_a_new_import(tmp_path):
    catalog = RegionCatalog(tmp_path / "regions")
    catalog.list_regions()

    import_map(create_town(), tmp_path)

    assert [region.id for region in catalog.list_regions()] == ["town"]


def test_open_catalog_sees_a_replaced_region(tmp_path):
    catalog = import_map(create_town(), tmp_path)
    catalog.list_regions()

    import_map(create_town(radius_m=1_500), tmp_path)

    route = catalog.generate_route(create_request(start=(1_400, 0)))
    assert to_line(route).coords[0] == pytest.approx((1_400, 0), abs=0.1)


def test_open_catalog_sees_a_removal(tmp_path):
    catalog = import_map(create_town(), tmp_path)
    catalog.list_regions()

    remove_region(tmp_path / "regions", "town")

    assert catalog.list_regions() == []


def test_region_of_another_format_version_is_skipped_with_a_warning(tmp_path, caplog):
    catalog = import_map(create_town(), tmp_path)
    path = tmp_path / "regions" / "town.json"
    path.write_text(json.dumps(json.loads(path.read_text()) | {"format_version": 0}))

    assert catalog.list_regions() == []
    assert "format version 0" in caplog.text


def test_region_with_missing_files_is_skipped_with_a_warning(tmp_path, caplog):
    catalog = import_map(create_town(), tmp_path)
    shutil.rmtree(next((tmp_path / "regions").glob("data-*")))

    assert catalog.list_regions() == []
    assert "damaged" in caplog.text


def test_overlapping_regions_route_in_the_one_that_extends_further(tmp_path):
    for name, radius_m in (("centre", 300), ("city", 2_000)):
        import_region(create_town(radius_m).write_file(tmp_path / f"{name}.osm"), tmp_path)

    route = RegionCatalog(tmp_path).generate_route(create_request(requested_km=10))

    assert route.actual_km == pytest.approx(10, rel=0.1)


def test_overlapping_bounds_route_in_the_region_that_has_ways_at_the_start(tmp_path):
    ring = OsmMap().add_grid(-2_000, -2_000, -700, 2_000).add_grid(700, -2_000, 2_000, 2_000)
    import_region(ring.write_file(tmp_path / "ring.osm"), tmp_path)
    import_region(create_town().write_file(tmp_path / "enclave.osm"), tmp_path)

    route = RegionCatalog(tmp_path).generate_route(create_request())

    assert to_line(route).coords[0] == pytest.approx((0, 0), abs=0.1)


def test_no_request_compiles_a_kernel_after_warm_up(tmp_path):
    town = create_town()
    town.add_node((200, 190), amenity="cafe", name="Corner Café")
    import_map(town, tmp_path)

    # A new process, because other tests have compiled the kernels in this one.
    output = subprocess.check_output(
        [sys.executable, "-c", COMPILATION_SCRIPT, tmp_path / "regions"], text=True
    )

    assert output.strip() == "0"


def copy_region(directory, count):
    """Publish the region `town` under `count` more ids."""
    for index in range(count):
        shutil.copyfile(directory / "town.json", directory / f"town-{index}.json")


def count_open_files():
    return len(list(Path("/dev/fd").iterdir()))


def test_open_files_do_not_grow_with_the_number_of_used_regions(tmp_path):
    catalog = import_map(create_town(), tmp_path)
    copy_region(tmp_path / "regions", 3 * MAX_OPEN_GRAPHS)
    initial_count = count_open_files()

    node_counts = [len(region.graph.nodes) for region in catalog.load_regions()]

    assert len(node_counts) == 3 * MAX_OPEN_GRAPHS + 1
    assert count_open_files() - initial_count <= MAX_OPEN_GRAPHS


def test_catalog_sees_an_import_into_a_directory_that_was_long_unchanged(tmp_path):
    catalog = import_map(create_town(), tmp_path)
    os.utime(tmp_path / "regions", (0, 1_000))
    catalog.list_regions()

    import_region(tmp_path / "town.osm", tmp_path / "regions", "Twin")

    assert [region.id for region in catalog.list_regions()] == ["town", "twin"]


def test_search_succeeds_if_an_import_replaces_the_region_meanwhile(tmp_path, monkeypatch):
    catalog = import_map(create_town(), tmp_path)
    open_reader = PlaceIndex.open_reader

    def replace_and_open_reader(index):
        monkeypatch.undo()
        import_map(create_town(), tmp_path)
        return open_reader(index)

    monkeypatch.setattr(PlaceIndex, "open_reader", replace_and_open_reader)

    assert catalog.search_places("avenue").places
