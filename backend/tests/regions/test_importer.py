import bz2
import gzip
import json

import pytest

from dev.app import BUNDLED_EXTRACT_PATH
from tests.engine.support import create_request, import_map, to_line
from tests.regions.osm import OsmMap, to_position
from wend.regions.catalog import RegionCatalog
from wend.regions.errors import RegionError
from wend.regions.importer import import_region


def create_town():
    return OsmMap().add_grid(-600, -600, 600, 600)


def read_files(directory):
    return {path: path.is_file() and path.read_bytes() for path in directory.rglob("*")}


@pytest.mark.parametrize(
    ("suffix", "compress"),
    [(".osm", bytes), (".OSM", bytes), (".osm.gz", gzip.compress), (".osm.bz2", bz2.compress)],
)
def test_import_reads_xml_with_any_compression(tmp_path, suffix, compress):
    path = tmp_path / f"extract{suffix}"
    path.write_bytes(compress(create_town().write_file(tmp_path / "source.osm").read_bytes()))

    import_region(path, tmp_path)

    assert RegionCatalog(tmp_path).generate_route(create_request()).actual_km == pytest.approx(
        3, rel=0.1
    )


def test_import_cuts_ways_at_missing_nodes(tmp_path):
    town = create_town()
    town.omit_node((100, 0))

    route = import_map(town, tmp_path).generate_route(create_request(start=(90, 0)))

    assert to_line(route).coords[0] == pytest.approx((0, 0), abs=0.1)


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("new-york-latest.osm", ("new-york", "New York")),
        ("São_Paulo.osm", ("sao-paulo", "São Paulo")),
        ("malta-240101.osm", ("malta", "Malta")),
    ],
)
def test_id_and_name_come_from_the_file_name(tmp_path, file_name, expected):
    summary = import_region(create_town().write_file(tmp_path / file_name), tmp_path)

    assert (summary.id, summary.name) == expected


def test_name_cannot_lead_out_of_the_directory(tmp_path):
    import_region(create_town().write_file(tmp_path / "town.osm"), tmp_path / "regions", "../Town")

    assert [path.name for path in tmp_path.rglob("*.json")] == ["town.json"]
    assert (tmp_path / "regions" / "town.json").exists()


def test_centre_is_a_junction_among_the_places(tmp_path):
    town = create_town()
    town.add_node((400, 390), amenity="cafe", name="Corner Café")

    (summary,) = import_map(town, tmp_path).list_regions()

    assert to_position(*summary.centre) == pytest.approx((400, 400), abs=1)


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("town.osm.pbf", b"not a pbf file", "not a readable"),
        ("town.osm.pbf", BUNDLED_EXTRACT_PATH.read_bytes()[:300_000], "not a readable"),
        ("town.osm.pbf", b"", "not a readable"),
        ("town.osm", b"<osm version='0.6'><node", "not a readable"),
        ("town.osm.gz", gzip.compress(b"<osm version='0.6'></osm>")[:20], "not a readable"),
        ("town.txt", b"text", "not a readable"),
        ("town.osm", b"<osm version='0.6'></osm>", "no connected walkable ways"),
    ],
    ids=["garbage", "truncated", "empty", "broken XML", "broken gzip", "unknown format", "no ways"],
)
def test_unusable_file_is_rejected_and_changes_nothing(
    tmp_path, file_name, content, expected_message
):
    import_map(create_town(), tmp_path)
    files = read_files(tmp_path / "regions")
    (tmp_path / file_name).write_bytes(content)

    with pytest.raises(RegionError, match=expected_message):
        import_region(tmp_path / file_name, tmp_path / "regions", "Town")

    assert read_files(tmp_path / "regions") == files


def test_file_with_ways_before_their_nodes_is_rejected_with_the_remedy(tmp_path):
    path = tmp_path / "town.osm"
    path.write_text(
        """<osm version="0.6">
          <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="path"/></way>
          <node id="1" lat="48" lon="11"/><node id="2" lat="48.1" lon="11"/>
        </osm>"""
    )

    with pytest.raises(RegionError, match="osmium sort"):
        import_region(path, tmp_path / "regions")


def test_extract_of_motorways_only_is_rejected(tmp_path):
    town = OsmMap()
    town.add_way([(0, 0), (5_000, 0)], highway="motorway")

    with pytest.raises(RegionError, match="no connected walkable ways"):
        import_map(town, tmp_path)


def test_second_import_deletes_the_data_of_the_first(tmp_path):
    import_map(create_town(), tmp_path)
    import_map(create_town(), tmp_path)

    manifest = json.loads((tmp_path / "regions" / "town.json").read_text())
    assert {path.name for path in (tmp_path / "regions").iterdir()} == {
        "town.json",
        manifest["data_directory_name"],
    }
