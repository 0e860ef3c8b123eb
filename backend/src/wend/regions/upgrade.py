"""Brings regions that an earlier version imported to the current format."""

import shutil
import sqlite3
from pathlib import Path

from wend.regions.builder import ProgressReporter, build_region
from wend.regions.elevation import list_excerpts, open_rasters
from wend.regions.errors import RegionError
from wend.regions.format_6 import convert_region
from wend.regions.storage import (
    FORMAT_VERSION,
    SOURCE_FILE_NAME,
    Manifest,
    lock_regions,
    publish_region,
    read_common_manifest,
    read_header,
)

OLDEST_FORMAT_VERSION = 6


def upgrade_region(manifest_path: Path, report_progress: ProgressReporter) -> None:
    """Upgrade the region if its format is old. Of several processes, one works and the rest wait.

    Raises:
        RegionError: Its files are damaged or cannot be replaced. The region stays as it was.
    """
    if not _is_outdated(manifest_path):
        return
    try:
        with lock_regions(manifest_path.parent):
            if _is_outdated(manifest_path):
                report_progress(f"Upgrading region {manifest_path.stem} to format {FORMAT_VERSION}")
                publish_region(manifest_path.parent, _write_upgraded_files(manifest_path))
    except (OSError, ValueError, KeyError, EOFError, sqlite3.Error) as error:
        raise RegionError(
            f"Region {manifest_path.stem} could not be upgraded ({error!r}); import it again."
        ) from error


def _is_outdated(manifest_path: Path) -> bool:
    return OLDEST_FORMAT_VERSION <= read_header(manifest_path).format_version < FORMAT_VERSION


def _write_upgraded_files(manifest_path: Path) -> Manifest:
    manifest = read_common_manifest(manifest_path)
    old_directory = manifest_path.parent / manifest.data_directory_name
    # The name is fixed, so that an attempt replaces the files of an interrupted one.
    new_directory = old_directory.with_name(f"{old_directory.name}-v{FORMAT_VERSION}")
    shutil.rmtree(new_directory, ignore_errors=True)
    new_directory.mkdir()
    try:
        if not (old_directory / SOURCE_FILE_NAME).exists():
            return convert_region(manifest, old_directory, new_directory)
        shutil.copyfile(old_directory / SOURCE_FILE_NAME, new_directory / SOURCE_FILE_NAME)
        region_id, name = manifest.summary.id, manifest.summary.name
        with open_rasters(list_excerpts(old_directory)) as rasters:
            return build_region(new_directory, region_id, name, rasters, lambda _: None)
    except BaseException:
        shutil.rmtree(new_directory)
        raise
