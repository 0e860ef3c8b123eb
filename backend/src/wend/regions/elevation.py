"""Reads ground heights from an operator's rasters, and keeps the part that a region needs."""

import math
import warnings
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from pathlib import Path

import numpy as np
import rasterio
from rasterio.errors import NotGeoreferencedWarning, RasterioError
from rasterio.fill import fillnodata
from rasterio.io import DatasetReader
from rasterio.transform import rowcol
from rasterio.warp import transform, transform_bounds
from rasterio.windows import Window
from scipy.ndimage import map_coordinates

from wend.engine.arrays import Floats
from wend.regions.errors import RegionError
from wend.regions.models import Bounds

DRIVERS = ["SRTMHGT", "GTiff"]
WGS84 = "EPSG:4326"
GDAL_CACHE_MB = 32
# A value outside this range marks a void, also in a file that declares no such marker.
MIN_HEIGHT_M, MAX_HEIGHT_M = -500.0, 9_000.0
# A void is filled from the heights within this many pixels.
FILL_DISTANCE_PIXELS = 40
BLOCK_SIZE = 256
EXCERPT_PATTERN = "elevation-*.tif"


class ElevationRasters:
    """Where rasters overlap, the first that has a height gives it."""

    def __init__(self, datasets: Sequence[DatasetReader] = ()) -> None:
        self._datasets = datasets

    def __bool__(self) -> bool:
        return bool(self._datasets)

    def sample_heights_m(self, coordinates: Floats) -> Floats:
        """Return the interpolated height at each (lat, lon) row, or NaN outside the rasters."""
        heights_m = np.full(len(coordinates), np.nan, np.float32)
        for dataset in self._datasets:
            missing = np.flatnonzero(np.isnan(heights_m))
            if len(missing) and _find_window(dataset, Bounds.from_points(coordinates[missing])):
                heights_m[missing] = _sample_dataset(dataset, coordinates[missing])
        return heights_m

    def save_excerpts(self, bounds: Bounds, directory: Path) -> None:
        """Write the part of each raster within `bounds` to a file that matches EXCERPT_PATTERN."""
        for index, dataset in enumerate(self._datasets):
            if window := _find_window(dataset, bounds):
                file_name = EXCERPT_PATTERN.replace("*", f"{index:04}")
                _copy_window(dataset, window, directory / file_name)


def list_excerpts(data_directory: Path) -> list[Path]:
    """Return the rasters that a region keeps, in their order of precedence."""
    return sorted(data_directory.glob(EXCERPT_PATTERN))


@contextmanager
def open_rasters(paths: Sequence[Path]) -> Iterator[ElevationRasters]:
    """Raises RegionError if one of `paths` is not an elevation raster."""
    with ExitStack() as stack:
        stack.enter_context(rasterio.Env(GDAL_CACHEMAX=GDAL_CACHE_MB))
        yield ElevationRasters([stack.enter_context(_open_raster(path)) for path in paths])


def _open_raster(path: Path) -> DatasetReader:
    try:
        with warnings.catch_warnings(category=NotGeoreferencedWarning, action="ignore"):
            dataset = DatasetReader(path, driver=DRIVERS)
    except RasterioError as error:
        raise RegionError(
            f"{path} is not a GeoTIFF or an SRTM tile. A tile must be complete and keep the name "
            "that gives its position, such as N42E001.hgt or N42E001.hgt.zip."
        ) from error
    if dataset.crs is None:
        problem = "has no coordinate reference system"
    elif dataset.count != 1 or dataset.dtypes[0] == "uint8":
        problem = f"is an image ({dataset.count} × {dataset.dtypes[0]}), not one band of heights"
    else:
        return dataset
    dataset.close()
    raise RegionError(f"The elevation raster {path} {problem}.")


def _find_window(dataset: DatasetReader, bounds: Bounds) -> Window | None:
    """Return the pixels within `bounds` and a margin for filling voids, if there are any."""
    south, west, north, east = bounds
    left, bottom, right, top = transform_bounds(WGS84, dataset.crs, west, south, east, north)
    rows, columns = rowcol(dataset.transform, (left, right) * 2, (bottom, bottom, top, top))
    pixels = np.array((columns, rows))
    size = (dataset.width, dataset.height)
    starts = np.clip(pixels.min(axis=1) - FILL_DISTANCE_PIXELS, 0, size)
    stops = np.clip(pixels.max(axis=1) + 1 + FILL_DISTANCE_PIXELS, 0, size)
    if not (starts < stops).all():
        return None
    return Window(*starts.astype(int).tolist(), *(stops - starts).astype(int).tolist())


def _sample_dataset(dataset: DatasetReader, coordinates: Floats) -> Floats:
    window = _find_window(dataset, Bounds.from_points(coordinates))
    grid_m = _read_heights_m(dataset, window)
    is_valid = ~np.isnan(grid_m)
    if is_valid.any() and not is_valid.all():
        grid_m = fillnodata(grid_m, is_valid, FILL_DISTANCE_PIXELS)
    x, y = np.array(transform(WGS84, dataset.crs, coordinates[:, 1], coordinates[:, 0]))
    # The default operation would round to whole pixels.
    rows, columns = rowcol(dataset.window_transform(window), x, y, op=np.positive)
    is_inside = (columns >= 0) & (columns <= grid_m.shape[1]) & (rows >= 0) & (rows <= len(grid_m))
    heights_m = map_coordinates(grid_m, (rows - 0.5, columns - 0.5), order=1, mode="nearest")
    return np.where(is_inside, heights_m, np.nan)


def _read_heights_m(dataset: DatasetReader, window: Window) -> Floats:
    """Return the heights in `window`, with NaN for voids."""
    try:
        values = dataset.read(1, window=window, masked=True, out_dtype=np.float32).filled(math.nan)
    except RasterioError as error:
        raise RegionError(f"The elevation raster {dataset.name} is damaged.") from error
    heights_m: Floats = values * dataset.scales[0] + dataset.offsets[0]
    heights_m[(heights_m < MIN_HEIGHT_M) | (heights_m > MAX_HEIGHT_M)] = math.nan
    return heights_m


def _copy_window(dataset: DatasetReader, window: Window, path: Path) -> None:
    with rasterio.open(
        path, "w", driver="GTiff", width=window.width, height=window.height, count=1,
        dtype="float32", nodata=math.nan, crs=dataset.crs, compress="deflate", predictor=3,
        transform=dataset.window_transform(window), tiled=True, blockxsize=BLOCK_SIZE,
        blockysize=BLOCK_SIZE, bigtiff="if_safer",
    ) as excerpt:  # fmt: skip
        for _, block in excerpt.block_windows():
            column, row = window.col_off + block.col_off, window.row_off + block.row_off
            heights_m = _read_heights_m(dataset, Window(column, row, block.width, block.height))
            excerpt.write(heights_m, 1, window=block)
