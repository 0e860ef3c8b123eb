"""Tracks the regions of a directory at a cost per request that their number does not affect."""

import logging
import threading
import time
from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path

import shapely

from wend.regions.errors import RegionError
from wend.regions.models import Bounds
from wend.regions.region import Region, close_graphs
from wend.regions.storage import list_manifest_paths
from wend.regions.upgrade import upgrade_region

logger = logging.getLogger(__name__)

# Two changes of a directory within this time can leave it with the same modification time.
TIMESTAMP_RESOLUTION_NS = 2_000_000_000

ManifestVersion = tuple[Path, int, int]


class RegionSet:
    """The usable regions at one moment, in the order of their ids."""

    def __init__(self, regions: Sequence[Region]) -> None:
        self.regions = regions
        self._tree = shapely.STRtree([shapely.box(*region.summary.bounds) for region in regions])

    def find_regions(self, bounds: Bounds) -> list[Region]:
        """Return the regions whose bounds intersect `bounds`."""
        return [self.regions[index] for index in sorted(self._tree.query(shapely.box(*bounds)))]


class DirectoryIndex:
    """Thread-safe. Every call sees the imports and removals that finished before it."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._lock = threading.Lock()
        self._regions_by_version: dict[ManifestVersion, Region | None] = {}
        self._region_set = RegionSet([])
        self._scanned_mtime_ns: int | None = None

    def load_region_set(self) -> RegionSet:
        """Publishing or removing a manifest changes the directory's modification time."""
        with self._lock:
            try:
                mtime_ns = self._directory.stat().st_mtime_ns
            except (FileNotFoundError, NotADirectoryError):
                mtime_ns = 0
            if mtime_ns != self._scanned_mtime_ns:
                is_settled = abs(time.time_ns() - mtime_ns) > TIMESTAMP_RESOLUTION_NS
                self._scan_directory()
                self._scanned_mtime_ns = mtime_ns if is_settled else None
            return self._region_set

    def _scan_directory(self) -> None:
        previous, current = self._regions_by_version, {}
        for path in list_manifest_paths(self._directory):
            with suppress(FileNotFoundError):
                status = path.stat()
                version = (path, status.st_ino, status.st_mtime_ns)
                current[version] = previous[version] if version in previous else _open_region(path)
        if current.keys() != previous.keys():
            self._regions_by_version = current
            self._region_set = RegionSet([region for region in current.values() if region])
        if previous.keys() - current.keys():
            close_graphs()


def _open_region(manifest_path: Path) -> Region | None:
    try:
        upgrade_region(manifest_path, logger.warning)
        return Region(manifest_path)
    except RegionError as error:
        logger.warning("%s", error)
        return None
