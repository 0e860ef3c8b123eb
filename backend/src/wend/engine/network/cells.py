"""A worldwide grid that stores compactly where a user has walked."""

import math
import zlib
from collections.abc import Iterable

import numpy as np
from numpy.typing import NDArray

from wend.engine.arrays import Floats, Integers, compile_kernel, expand_ranges
from wend.engine.models import Coordinate, GeometryLike
from wend.engine.network.geodesy import METERS_PER_DEGREE, Projection, compute_offsets_m

CELL_SIZE_M = 20.0
SAMPLE_SPACING_M = 5.0
# A longer step between two points is a gap in the trace, not a walked street.
MAX_STEP_M = 1_000.0
# The half-width of the band that a trace covers; it absorbs the error of a location fix.
TRACE_MARGIN_M = 8.0

_CELL_SIZE_DEGREES = CELL_SIZE_M / METERS_PER_DEGREE
_COLUMN_COUNT = 1 << 21
# A row of this many cells is straight to within a tenth of a metre.
_MAX_RUN_LENGTH = 64
_CORNER_SIGNS = np.array([(-1, -1), (-1, 1), (1, -1), (1, 1)])


def compute_cells(polylines: Iterable[GeometryLike]) -> NDArray[np.int64]:
    """Return the sorted, unique ids of the cells that the (lat, lon) polylines cover."""
    samples = np.concatenate([np.empty((0, 2)), *map(_sample_polyline, polylines)])
    lat, lon = samples.T
    lat_margin = TRACE_MARGIN_M / METERS_PER_DEGREE
    lon_margin = lat_margin / np.cos(np.radians(lat))
    corners = [
        get_cell_ids(lat + lat_sign * lat_margin, lon + lon_sign * lon_margin)
        for lat_sign in (-1, 1)
        for lon_sign in (-1, 1)
    ]
    return np.unique(np.concatenate(corners))


def get_cell_ids(lat: NDArray[np.float64], lon: NDArray[np.float64]) -> NDArray[np.int64]:
    """Return the id of the cell that contains each point."""
    rows = np.floor(lat / _CELL_SIZE_DEGREES)
    columns = np.floor(lon / _get_cell_width_degrees(rows)) + _COLUMN_COUNT // 2
    cell_ids: NDArray[np.int64] = (rows * _COLUMN_COUNT + columns).astype(np.int64)
    return cell_ids


def split_cell_ids(cell_ids: NDArray[np.int64]) -> tuple[NDArray[np.int64], NDArray[np.int64]]:
    """Return the rows and the columns of the cells."""
    return cell_ids // _COLUMN_COUNT, cell_ids % _COLUMN_COUNT


def join_cell_ids(rows: NDArray[np.int64], columns: NDArray[np.int64]) -> NDArray[np.int64]:
    """Invert `split_cell_ids`."""
    return rows * _COLUMN_COUNT + columns


def list_corners(centre: Coordinate, radius_m: float) -> NDArray[np.float64]:
    """Return the (lat, lon) corners of the square that extends `radius_m` from `centre`."""
    lat_margin = radius_m / METERS_PER_DEGREE
    lon_margin = lat_margin / math.cos(math.radians(centre.lat))
    corners: NDArray[np.float64] = np.array(centre) + _CORNER_SIGNS * (lat_margin, lon_margin)
    return corners


def find_cell_bounds(centre: Coordinate, radius_m: float) -> tuple[int, int, int, int]:
    """Return the first row and column, then the last, of the cells within `radius_m`."""
    lat, lon = list_corners(centre, radius_m).T
    rows, columns = (part.tolist() for part in split_cell_ids(get_cell_ids(lat, lon)))
    return min(rows), min(columns), max(rows), max(columns)


def select_cells(cell_ids: NDArray[np.int64], coordinates: Floats) -> NDArray[np.int64]:
    """Return the `cell_ids` that intersect the bounding box of the (lat, lon) `coordinates`."""
    lat, lon = coordinates.T
    rows = np.arange(lat.min() // _CELL_SIZE_DEGREES - 1, lat.max() // _CELL_SIZE_DEGREES + 2)
    # Each row has its own cell width, and so its own range of columns.
    first_ids, last_ids = get_cell_ids(
        (rows + 0.5) * _CELL_SIZE_DEGREES, np.array([[lon.min()], [lon.max()]])
    )
    return _select_in_row_ranges(cell_ids, first_ids, last_ids)


def get_cell_centres(cell_ids: NDArray[np.int64]) -> NDArray[np.float64]:
    """Return the (lat, lon) centre of each cell."""
    rows, columns = np.divmod(cell_ids, _COLUMN_COUNT)
    lon = (columns - _COLUMN_COUNT // 2 + 0.5) * _get_cell_width_degrees(rows.astype(np.float64))
    return np.column_stack([(rows + 0.5) * _CELL_SIZE_DEGREES, lon])


def project_cell_centres(cell_ids: NDArray[np.int64], projection: Projection) -> Floats:
    """Return the position of each cell's centre, interpolating along runs of consecutive ids."""
    anchors = _find_run_ends(cell_ids)
    return _interpolate_rows(
        anchors, projection.project_points(get_cell_centres(cell_ids[anchors]))
    )


def encode_cells(cell_ids: NDArray[np.int64]) -> bytes:
    """Compress sorted cell ids for storage."""
    return zlib.compress(np.diff(cell_ids, prepend=0).astype("<i8").tobytes())


def decode_cells(encoded: bytes) -> NDArray[np.int64]:
    """Invert `encode_cells`."""
    return np.cumsum(np.frombuffer(zlib.decompress(encoded), "<i8"), dtype=np.int64)


def _get_cell_width_degrees(rows: NDArray[np.float64]) -> NDArray[np.float64]:
    row_lat = np.clip((rows + 0.5) * _CELL_SIZE_DEGREES, -89.0, 89.0)
    return _CELL_SIZE_DEGREES / np.cos(np.radians(row_lat))


def _sample_polyline(polyline: GeometryLike) -> NDArray[np.float64]:
    points = np.array(polyline, np.float64, order="C").reshape(-1, 2)
    steps = np.diff(points, axis=0)
    lengths_m = np.diff(compute_offsets_m(points))
    counts = np.where(lengths_m > MAX_STEP_M, 0, lengths_m // SAMPLE_SPACING_M).astype(np.int64)
    step_indices = np.repeat(np.arange(len(steps)), counts)
    fractions = expand_ranges(np.ones_like(counts), counts + 1) / (counts[step_indices] + 1)
    return np.concatenate([points, points[step_indices] + steps[step_indices] * fractions[:, None]])


@compile_kernel
def _select_in_row_ranges(
    cell_ids: NDArray[np.int64], first_ids: NDArray[np.int64], last_ids: NDArray[np.int64]
) -> NDArray[np.int64]:
    """Return the `cell_ids` from `first_ids` to `last_ids`, which are those of consecutive rows."""
    selected = np.empty_like(cell_ids)
    count = 0
    for cell_id in cell_ids:
        index = cell_id // _COLUMN_COUNT - first_ids[0] // _COLUMN_COUNT
        if 0 <= index < len(first_ids) and first_ids[index] <= cell_id <= last_ids[index]:
            selected[count] = cell_id
            count += 1
    return selected[:count]


@compile_kernel
def _find_run_ends(cell_ids: NDArray[np.int64]) -> Integers:
    """Return the indices of the first and the last id of each run."""
    is_end = np.ones(len(cell_ids), np.bool_)
    for index in range(1, len(cell_ids) - 1):
        cell_id = cell_ids[index]
        is_inner = (cell_ids[index - 1] == cell_id - 1) & (cell_ids[index + 1] == cell_id + 1)
        is_end[index] = not is_inner or cell_id % _MAX_RUN_LENGTH == 0
    return is_end.nonzero()[0]


@compile_kernel
def _interpolate_rows(indices: Integers, rows: Floats) -> Floats:
    """Return a row for each index up to the last of `indices`, at which `rows` are known."""
    result = np.empty((indices[-1] + 1, 2))
    result[-1] = rows[-1]
    for known in range(len(indices) - 1):
        count = indices[known + 1] - indices[known]
        for axis in range(2):
            slope = (rows[known + 1, axis] - rows[known, axis]) / count
            for step in range(count):
                result[indices[known] + step, axis] = rows[known, axis] + step * slope
    return result
