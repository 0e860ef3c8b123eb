"""A per-request raster of the ground that a route should avoid.

Marking ground instead of edges also covers a street's other pavement. The raster wraps
around at its borders, so a lookup needs no bounds check.
"""

import math

import numpy as np
from numpy.typing import NDArray

from wend.engine.arrays import Floats, Integers, compile_kernel

Raster = NDArray[np.uint8]

CELL_SIZE_M = 12.0
MAX_CELLS_PER_SIDE = 2048
USED_LAYER = 0
"""The router's current mark near the rest of the route under construction."""
FAMILIAR_LAYER = 1
"""0 to 255 by how recently the user was given, or walked, this ground."""


def create_raster(min_width_m: float) -> Raster:
    size = min(1 << math.ceil(math.log2(max(min_width_m / CELL_SIZE_M, 2))), MAX_CELLS_PER_SIDE)
    return np.zeros((size, size, 2), np.uint8)


def compute_raster_cells(positions: Floats) -> Integers:
    """Return the (column, row) of each position, before wrapping to a raster's size."""
    return np.asarray(np.floor(positions / CELL_SIZE_M), np.int64)


@compile_kernel
def read_raster(raster: Raster, layer: int, positions: Floats) -> Integers:
    mask = len(raster) - 1
    values = np.empty(len(positions), np.uint8)
    for index in range(len(positions)):
        column, row = (
            math.floor(positions[index, 0] / CELL_SIZE_M),
            math.floor(positions[index, 1] / CELL_SIZE_M),
        )
        values[index] = raster[row & mask, column & mask, layer]
    return values


@compile_kernel
def average_raster(raster: Raster, layer: int, positions: Floats) -> float:
    """Return the mean value at `positions`, scaled from 0 to 1."""
    total = 0
    for value in read_raster(raster, layer, positions):
        total += value
    return total / (255 * max(len(positions), 1))


@compile_kernel
def paint_raster(
    raster: Raster, layer: int, positions: Floats, margin_m: float, value: int
) -> None:
    """Set every cell within `margin_m` of a position, along each axis, to `value`."""
    mask = len(raster) - 1
    for index in range(len(positions)):
        x, y = positions[index, 0] / CELL_SIZE_M, positions[index, 1] / CELL_SIZE_M
        margin = margin_m / CELL_SIZE_M
        for row in range(math.floor(y - margin), math.floor(y + margin) + 1):
            for column in range(math.floor(x - margin), math.floor(x + margin) + 1):
                raster[row & mask, column & mask, layer] = value
