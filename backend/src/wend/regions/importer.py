"""Imports an OpenStreetMap extract as a region."""

import re
import secrets
import shutil
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import shapely

from wend.regions.builder import ProgressReporter, build_region
from wend.regions.elevation import list_excerpts, open_rasters
from wend.regions.errors import OtherAreaError, RegionError
from wend.regions.isolation import run_isolated
from wend.regions.models import Bounds, RegionSummary
from wend.regions.places.terms import split_terms
from wend.regions.source import FILE_EXTENSIONS, write_source
from wend.regions.storage import (
    SOURCE_FILE_NAME,
    CommonManifest,
    Manifest,
    find_data_directory,
    lock_regions,
    publish_region,
    read_common_manifest,
)

MAX_NAME_LENGTH = 60
# An extract updates a region if it covers this much of the region's bounds.
MIN_COVERED_FRACTION = 0.5
BOUNDS_TOLERANCE_M = 100.0
# The extensions, and the "-latest" or date that download sites append.
FILE_NAME_SUFFIX = re.compile(rf"(-latest|-\d{{6}})?({FILE_EXTENSIONS.pattern}|$)", re.IGNORECASE)


def import_region(
    extract_path: Path,
    directory: Path,
    name: str | None = None,
    report_progress: ProgressReporter = lambda _message: None,
    elevation_paths: Sequence[Path] = (),
    *,
    replaces_other_area: bool = False,
    is_isolated: bool = False,
) -> RegionSummary:
    """Add a region to `directory`, or update the one of the same id. A failure changes nothing.

    Args:
        elevation_paths: If empty, an update keeps the elevation that the region has.
        replaces_other_area: Discard a region of the same id, wherever it is.
        is_isolated: Build in a child process, which turns a lack of memory into a RegionError.

    Raises:
        RegionError: A file is unusable, `name` is unusable, or it names another area.
    """
    name = " ".join(name.split()) if name is not None else _derive_name(extract_path)
    region_id = "-".join(split_terms(name))
    if not region_id or len(name) > MAX_NAME_LENGTH:
        raise RegionError(
            f"name must have a letter or digit and at most {MAX_NAME_LENGTH} characters: {name!r}"
        )

    manifest_path = directory / f"{region_id}.json"
    previous = None if replaces_other_area else _read_previous_manifest(manifest_path)
    if previous is not None and not elevation_paths:
        elevation_paths = list_excerpts(directory / previous.data_directory_name)

    data_directory = directory / f"data-{secrets.token_hex(8)}"
    data_directory.mkdir(parents=True)
    job = _ImportJob(extract_path, elevation_paths, data_directory, region_id, name, previous)
    try:
        build = job.build_files
        manifest = run_isolated(build, report_progress) if is_isolated else build(report_progress)
        with lock_regions(directory):
            publish_region(directory, manifest)
    except BaseException:
        if find_data_directory(manifest_path) != data_directory:
            shutil.rmtree(data_directory)
        raise
    return manifest.summary


@dataclass(frozen=True, slots=True)
class _ImportJob:
    """`previous` is the region that the import updates, if there is one."""

    extract_path: Path
    elevation_paths: Sequence[Path]
    data_directory: Path
    region_id: str
    name: str
    previous: CommonManifest | None

    def build_files(self, report_progress: ProgressReporter) -> Manifest:
        directory = self.data_directory
        with open_rasters(self.elevation_paths) as rasters:
            report_progress(f"Reading {self.extract_path}")
            write_source(self.extract_path, directory / SOURCE_FILE_NAME)
            return build_region(
                directory, self.region_id, self.name, rasters, report_progress, self._check_bounds
            )

    def _check_bounds(self, bounds: Bounds) -> None:
        """Raise OtherAreaError if `bounds` cover too little of the previous region."""
        if self.previous is None:
            return
        summary = self.previous.summary
        previous_box = shapely.box(*summary.bounds.expand(BOUNDS_TOLERANCE_M))
        covered = previous_box.intersection(shapely.box(*bounds.expand(BOUNDS_TOLERANCE_M)))
        if covered.area < MIN_COVERED_FRACTION * previous_box.area:
            raise OtherAreaError(
                f"Region {summary.id} exists and covers another area, around "
                f"{summary.centre.lat:.2f}, {summary.centre.lon:.2f}. Pass --name with another "
                "name to keep both, or --replace to replace it."
            )


def _read_previous_manifest(path: Path) -> CommonManifest | None:
    try:
        return read_common_manifest(path)
    except RegionError:
        return None


def _derive_name(extract_path: Path) -> str:
    name = " ".join(re.split(r"[-_\s]+", FILE_NAME_SUFFIX.sub("", extract_path.name))).strip()
    return name.title() if name.islower() else name
