"""Imports an OpenStreetMap extract as a region."""

import re
import secrets
import shutil
from collections.abc import Sequence
from pathlib import Path

from wend.regions.builder import ProgressReporter, build_region
from wend.regions.elevation import open_rasters
from wend.regions.errors import RegionError
from wend.regions.models import RegionSummary
from wend.regions.places.terms import split_terms
from wend.regions.source import FILE_EXTENSIONS, write_source
from wend.regions.storage import SOURCE_FILE_NAME, publish_region

MAX_NAME_LENGTH = 60
# The extensions, and the "-latest" or date that download sites append.
FILE_NAME_SUFFIX = re.compile(rf"(-latest|-\d{{6}})?({FILE_EXTENSIONS.pattern}|$)", re.IGNORECASE)


def import_region(
    extract_path: Path,
    directory: Path,
    name: str | None = None,
    report_progress: ProgressReporter = lambda _message: None,
    elevation_paths: Sequence[Path] = (),
) -> RegionSummary:
    """Add a region to `directory`, replacing one of the same id. A failure changes nothing.

    Raises:
        RegionError: The file is unreadable or has no walkable ways, or `name` is unusable.
    """
    name = " ".join(name.split()) if name is not None else _derive_name(extract_path)
    region_id = "-".join(split_terms(name))
    if not region_id or len(name) > MAX_NAME_LENGTH:
        raise RegionError(
            f"name must have a letter or digit and at most {MAX_NAME_LENGTH} characters: {name!r}"
        )

    data_directory = directory / f"data-{secrets.token_hex(8)}"
    data_directory.mkdir(parents=True)
    try:
        with open_rasters(elevation_paths) as rasters:
            report_progress(f"Reading {extract_path}")
            write_source(extract_path, data_directory / SOURCE_FILE_NAME)
            manifest = build_region(data_directory, region_id, name, rasters, report_progress)
    except BaseException:
        shutil.rmtree(data_directory)
        raise
    publish_region(directory, manifest)
    return manifest.summary


def _derive_name(extract_path: Path) -> str:
    name = " ".join(re.split(r"[-_\s]+", FILE_NAME_SUFFIX.sub("", extract_path.name))).strip()
    return name.title() if name.islower() else name
