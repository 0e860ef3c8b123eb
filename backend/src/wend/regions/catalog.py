"""The regions of a directory, and the requests that they answer."""

import sqlite3
from collections.abc import Callable, Sequence
from contextlib import suppress
from datetime import datetime
from functools import wraps
from pathlib import Path
from typing import ParamSpec, TypeVar

from wend.engine.description.line_description import describe_line
from wend.engine.description.models import DescribedLine, GeneratedRoute
from wend.engine.errors import NoWalkableWayError, OutsideCoverageError, RoutingError
from wend.engine.generator import generate_route
from wend.engine.models import Coordinate, GenerationRequest, GeometryLike, WalkOptions
from wend.engine.network.snapping import Snap, snap_coordinate
from wend.engine.paths.direct_path import find_direct_path
from wend.engine.paths.matching import match_trace
from wend.engine.paths.path_router import TYPICAL_WALK_M
from wend.engine.paths.return_path import find_return_path
from wend.regions.directory_index import DirectoryIndex
from wend.regions.map_shapes import Shape
from wend.regions.maps import OfflineMap, build_backdrop, build_offline_map
from wend.regions.models import Bounds, RegionSummary
from wend.regions.places.geocoder import SearchableRegion, search_places
from wend.regions.places.models import SearchResult
from wend.regions.region import Region
from wend.regions.warm_up import compile_kernels

P = ParamSpec("P")
R = TypeVar("R")

BOUNDS_MARGIN_M = 150.0
# The first search loads the list of world cities and each region's prefix filter.
WARM_UP_QUERY = "station"
# Overlapping regions whose nearest ways differ by less than this are equally near.
SNAP_TOLERANCE_M = 25.0
LINE_PROBE_COUNT = 8


def _retry_after_replacement(method: Callable[P, R]) -> Callable[P, R]:
    """Repeat a request once if an import deleted its region's files while it ran."""

    @wraps(method)
    def call_method(*arguments: P.args, **keywords: P.kwargs) -> R:
        try:
            return method(*arguments, **keywords)
        except (FileNotFoundError, sqlite3.OperationalError):
            return method(*arguments, **keywords)

    return call_method


class RegionCatalog:
    """Thread-safe. Every call sees the imports and removals that finished before it."""

    def __init__(self, directory: Path) -> None:
        self._index = DirectoryIndex(directory)

    def warm_up(self) -> None:
        """Upgrade and check the regions, and compile the kernels, before the first request."""
        self.load_regions()
        compile_kernels()
        self.search_places(WARM_UP_QUERY)

    def list_regions(self) -> list[RegionSummary]:
        return [region.summary for region in self.load_regions()]

    @_retry_after_replacement
    def generate_route(self, request: GenerationRequest) -> GeneratedRoute:
        """Raises a RoutingError that names why there is no route."""
        region, start = self._locate_start(request.itinerary.start, request.requested_km * 1000)
        with region.tree_pool.acquire_trees() as trees:
            return generate_route(region.graph, trees, start, request)

    @_retry_after_replacement
    def find_return_path(
        self, position: Coordinate, geometry: GeometryLike, options: WalkOptions, now: datetime
    ) -> DescribedLine:
        """Raises a RoutingError that names why there is no path."""
        region, start = self._locate_start(position, TYPICAL_WALK_M)
        with region.tree_pool.acquire_trees() as trees:
            path = find_return_path(region.graph, trees, start, position, geometry, options, now)
        return describe_line(path, options, now)

    @_retry_after_replacement
    def find_direct_path(
        self, start: Coordinate, end: Coordinate, options: WalkOptions, now: datetime
    ) -> DescribedLine:
        """Raises a RoutingError that names why there is no path."""
        region, snap = self._locate_start(start, TYPICAL_WALK_M)
        with region.tree_pool.acquire_trees() as trees:
            path = find_direct_path(region.graph, trees, snap, (start, end), options, now)
        return describe_line(path, options, now)

    @_retry_after_replacement
    def match_trace(self, geometry: GeometryLike, now: datetime) -> DescribedLine:
        """Raises a RoutingError if no region has ways near `geometry`."""
        region, _ = self._locate_line(geometry)
        path = match_trace(region.graph, geometry)
        return describe_line(path, WalkOptions(), now, has_reverse_instructions=True)

    @_retry_after_replacement
    def build_offline_map(
        self, geometry: GeometryLike, options: WalkOptions, now: datetime
    ) -> OfflineMap:
        """Raises a RoutingError if no region has ways near `geometry`."""
        region, snap = self._locate_line(geometry)
        return build_offline_map(region, snap, geometry, options, now)

    @_retry_after_replacement
    def build_backdrop(self, bounds: Bounds) -> list[Shape]:
        """Draw from the region that extends furthest around the centre of `bounds`, if any."""
        centre = Coordinate((bounds.south + bounds.north) / 2, (bounds.west + bounds.east) / 2)
        regions = self.find_regions(bounds)
        regions.sort(key=lambda region: -region.compute_depth_m(centre))
        region = next((region for region in regions if region.has_ways_around(centre)), None)
        return build_backdrop(region, bounds) if region else []

    @_retry_after_replacement
    def search_places(self, query: str, near: Coordinate | None = None) -> SearchResult:
        regions = [
            SearchableRegion(region.summary, region.place_index) for region in self.load_regions()
        ]
        return search_places(regions, query, near)

    def load_regions(self) -> Sequence[Region]:
        """Return the current regions, upgrading old ones and skipping unusable ones."""
        return self._index.load_region_set().regions

    def find_regions(self, bounds: Bounds) -> list[Region]:
        """Return the current regions whose bounds intersect `bounds`."""
        return self._index.load_region_set().find_regions(bounds)

    def _locate_line(self, geometry: GeometryLike) -> tuple[Region, Snap]:
        """Locate the first of a few points of `geometry` that is near a way."""
        for index in range(0, len(geometry) - 1, len(geometry) // LINE_PROBE_COUNT + 1):
            with suppress(RoutingError):
                return self._locate_start(Coordinate(*geometry[index]), 0.0)
        return self._locate_start(Coordinate(*geometry[-1]), 0.0)

    def _locate_start(self, coordinate: Coordinate, walk_m: float) -> tuple[Region, Snap]:
        """Of the regions with a way at `coordinate`, choose the one that extends furthest."""
        regions = self.find_regions(Bounds(*coordinate, *coordinate).expand(BOUNDS_MARGIN_M))
        regions.sort(key=lambda region: -region.compute_depth_m(coordinate))
        snaps: list[tuple[Region, Snap]] = []
        for region in regions:
            if (snap := snap_coordinate(region.graph, coordinate, walk_m)) is not None:
                snaps.append((region, snap))
                if snap.distance_m <= SNAP_TOLERANCE_M:
                    break  # No other region can be nearer by more than the tolerance.
        if not snaps:
            if any(region.has_ways_around(coordinate) for region in regions):
                raise NoWalkableWayError("No walkable way is near the coordinate.")
            raise OutsideCoverageError("No region covers the coordinate.")

        max_distance_m = min(snap.distance_m for _, snap in snaps) + SNAP_TOLERANCE_M
        return next((region, snap) for region, snap in snaps if snap.distance_m <= max_distance_m)
