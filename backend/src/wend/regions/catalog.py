"""The regions of a directory, and the requests that they answer."""

import logging
import threading
from contextlib import suppress
from pathlib import Path

from wend.engine.description.models import GeneratedRoute, ReturnPath
from wend.engine.errors import NoWalkableWayError, OutsideCoverageError
from wend.engine.generator import generate_route
from wend.engine.models import Coordinate, GenerationRequest, GeometryLike
from wend.engine.network.snapping import Snap, snap_coordinate
from wend.engine.paths.return_path import find_return_path
from wend.regions.errors import RegionError
from wend.regions.models import RegionSummary
from wend.regions.places.geocoder import SearchableRegion, search_places
from wend.regions.places.models import SearchResult
from wend.regions.region import Region
from wend.regions.storage import list_manifest_paths
from wend.regions.warm_up import compile_kernels

logger = logging.getLogger(__name__)

# Overlapping regions whose nearest ways differ by less than this are equally near.
SNAP_TOLERANCE_M = 25.0
TYPICAL_RETURN_WALK_M = 2_000.0


class RegionCatalog:
    """Thread-safe. Every call sees the imports and removals that finished before it."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._lock = threading.Lock()
        self._regions_by_version: dict[tuple[Path, int, int], Region | None] = {}

    def warm_up(self) -> None:
        """Open the regions and compile the kernels, so that the first request does neither."""
        self.load_regions()
        compile_kernels()

    def list_regions(self) -> list[RegionSummary]:
        return [region.summary for region in self.load_regions()]

    def generate_route(self, request: GenerationRequest) -> GeneratedRoute:
        """Raises a RoutingError that names why there is no route."""
        region, start = self._locate_start(request.itinerary.start, request.requested_km * 1000)
        with region.tree_pool.acquire_trees() as trees:
            return generate_route(region.graph, trees, start, request)

    def find_return_path(self, position: Coordinate, geometry: GeometryLike) -> ReturnPath:
        """Raises a RoutingError that names why there is no path."""
        region, start = self._locate_start(position, TYPICAL_RETURN_WALK_M)
        with region.tree_pool.acquire_trees() as trees:
            return find_return_path(region.graph, trees, position, start, geometry)

    def search_places(self, query: str, near: Coordinate | None = None) -> SearchResult:
        regions = [
            SearchableRegion(region.summary, region.place_index) for region in self.load_regions()
        ]
        return search_places(regions, query, near)

    def load_regions(self) -> list[Region]:
        """Return the current regions, opening new ones and skipping unusable ones."""
        with self._lock:
            current = {}
            for path in list_manifest_paths(self._directory):
                with suppress(FileNotFoundError):
                    status = path.stat()
                    version = (path, status.st_ino, status.st_mtime_ns)
                    is_known = version in self._regions_by_version
                    current[version] = (
                        self._regions_by_version[version] if is_known else _open_region(path)
                    )
            self._regions_by_version = current
        return [region for region in current.values() if region is not None]

    def _locate_start(self, coordinate: Coordinate, walk_m: float) -> tuple[Region, Snap]:
        """Of the regions with a way at `coordinate`, choose the one that extends furthest."""
        regions = [region for region in self.load_regions() if region.is_within_bounds(coordinate)]
        regions.sort(key=lambda region: -region.compute_depth_m(coordinate))
        snaps = [
            (region, snap)
            for region in regions
            if (snap := snap_coordinate(region.graph, coordinate, walk_m)) is not None
        ]
        if not snaps:
            if any(region.has_ways_around(coordinate) for region in regions):
                raise NoWalkableWayError("No walkable way is near the coordinate.")
            raise OutsideCoverageError("No region covers the coordinate.")

        max_distance_m = min(snap.distance_m for _, snap in snaps) + SNAP_TOLERANCE_M
        return next((region, snap) for region, snap in snaps if snap.distance_m <= max_distance_m)


def _open_region(manifest_path: Path) -> Region | None:
    try:
        return Region(manifest_path)
    except RegionError as error:
        logger.warning("%s", error)
        return None
