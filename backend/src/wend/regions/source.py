"""Copies what any region format can need from an operator's extract into the region."""

import os
import re
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import osmium

from wend.regions.errors import RegionError

FILE_EXTENSIONS = re.compile(r"(\.(osm|pbf|gz|bz2|xml))+$")
RELATION_TAGS = (
    ("type", "multipolygon"), ("type", "boundary"), ("type", "associatedStreet"),
    ("route", "foot"), ("route", "hiking"), ("route", "walking"),
)  # fmt: skip
# libosmium's default queues hold 20 decoded blocks each, which is hundreds of megabytes.
QUEUE_SIZE_VARIABLES = tuple(
    f"OSMIUM_MAX_{queue}_QUEUE_SIZE" for queue in ("INPUT", "OSMDATA", "OUTPUT", "WORK")
)
QUEUE_SIZE = 2


def write_source(extract_path: Path, source_path: Path) -> None:
    """Write the nodes, ways and relevant relations of `extract_path`, without editor metadata."""
    extensions = FILE_EXTENSIONS.search(extract_path.name.lower())
    extract = osmium.io.File(extract_path, extensions[0][1:] if extensions else "")
    relation_filter = osmium.filter.TagFilter(*RELATION_TAGS)
    relation_filter.enable_for(osmium.osm.RELATION)
    thread_pool = create_thread_pool()
    source = osmium.io.File(source_path, "pbf,add_metadata=false")
    with (
        translate_read_errors(extract_path),
        osmium.SimpleWriter(source, thread_pool=thread_pool) as writer,
        osmium.io.Reader(extract, thread_pool=thread_pool) as reader,
    ):
        osmium.apply(reader, relation_filter, writer)


def create_thread_pool() -> osmium.io.ThreadPool:
    for variable in QUEUE_SIZE_VARIABLES:
        os.environ.setdefault(variable, str(QUEUE_SIZE))
    return osmium.io.ThreadPool(num_threads=2)


@contextmanager
def translate_read_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise RegionError(f"{path} is not a readable OpenStreetMap extract: {error}") from error
