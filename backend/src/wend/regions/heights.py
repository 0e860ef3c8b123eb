"""Smooths raster heights along the network, and interpolates them over bridges and tunnels.

The heights of the nodes minimise the squared difference from the raster, summed over the
metres of way on the ground, plus the squared gradient times the squared smoothing length.
Bridges and tunnels add to the second term only, so they run straight between their ends.
"""

import math

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.linalg import LinearOperator, cg

from wend.engine.arrays import Booleans, Floats, Records
from wend.regions.errors import RegionError
from wend.regions.topology import Network

# On level ground, relief shorter than this is mostly roofs, trees and sensor noise.
LEVEL_SMOOTHING_M = 250.0
# On a slope the terrain outweighs the noise, and smoothing would cut summits off.
SLOPE_SMOOTHING_M = 30.0
# At this gradient, the smoothing length is half of LEVEL_SMOOTHING_M.
HALVING_GRADIENT = 0.015
MIN_EDGE_LENGTH_M = 5.0
# Keeps the system solvable for a component that has no way on the ground.
MIN_WEIGHT_M = 1e-3
TOLERANCE_M = 0.01
MAX_ITERATIONS = 2_000
MIN_COVERED_FRACTION = 0.99


def compute_node_heights_m(
    network: Network, is_on_ground: Booleans, raster_heights_m: Floats
) -> Floats:
    """Return a height per node. `raster_heights_m` is per node, and NaN where there is none."""
    is_known = ~np.isnan(raster_heights_m)
    weights_m = np.zeros(network.node_count)
    for ends in (network.tails, network.heads):
        np.add.at(weights_m, ends, network.lengths_m * is_on_ground / 2)
    weights_m = weights_m * is_known + MIN_WEIGHT_M
    targets_m = np.where(is_known, raster_heights_m, np.nanmedian(raster_heights_m))
    lengths_m = np.maximum(network.lengths_m, MIN_EDGE_LENGTH_M)

    trend_m = _solve_heights_m(network, LEVEL_SMOOTHING_M**2 / lengths_m, weights_m, targets_m)
    gradients = np.abs(trend_m[network.heads] - trend_m[network.tails]) / lengths_m
    smoothing_m = LEVEL_SMOOTHING_M / (1 + (gradients / HALVING_GRADIENT) ** 2)
    stiffnesses = np.maximum(smoothing_m, SLOPE_SMOOTHING_M) ** 2 / lengths_m
    stiffnesses[~is_on_ground] = SLOPE_SMOOTHING_M**2 / lengths_m[~is_on_ground]
    return _solve_heights_m(network, stiffnesses, weights_m, targets_m)


def check_coverage(raster_heights_m: Floats, coordinates: Floats) -> None:
    """Raise RegionError, naming the missing SRTM tiles, if too many heights are NaN."""
    is_missing = np.isnan(raster_heights_m)
    covered_fraction = 1 - is_missing.mean()
    if covered_fraction < MIN_COVERED_FRACTION:
        corners = np.unique(np.floor(coordinates[is_missing]).astype(np.int16), axis=0).tolist()
        names = ", ".join(
            f"{'S' if lat < 0 else 'N'}{abs(lat):02}{'W' if lon < 0 else 'E'}{abs(lon):03}"
            for lat, lon in corners
        )
        raise RegionError(
            f"The elevation rasters cover {math.floor(100 * covered_fraction)}% of the region's "
            f"ways. Pass --elevation for every tile; heights are missing in {names}."
        )


def interpolate_point_heights_m(
    positions: Floats, shapes: Records, tail_heights_m: Floats, head_heights_m: Floats
) -> Floats:
    """Return a height per point of a tile, linear along each of its edges."""
    # Every chain begins and ends at a node, so the steps between chains do not matter.
    steps_m = np.linalg.norm(np.diff(positions, axis=0, prepend=0), axis=1)
    offsets_m = np.cumsum(steps_m + 1e-3)
    node_heights_m = np.full(len(positions), np.nan)
    node_heights_m[shapes["first_point"]] = tail_heights_m
    node_heights_m[shapes["last_point"]] = head_heights_m
    is_node = ~np.isnan(node_heights_m)
    return np.asarray(np.interp(offsets_m, offsets_m[is_node], node_heights_m[is_node]), np.float32)


def _solve_heights_m(
    network: Network, stiffnesses: Floats, weights_m: Floats, targets_m: Floats
) -> Floats:
    shape = (network.node_count, network.node_count)
    couplings = csr_array((stiffnesses.astype(np.float64), (network.tails, network.heads)), shape)
    diagonal = weights_m + couplings.sum(axis=0) + couplings.sum(axis=1)
    system = LinearOperator(
        shape, lambda heights: diagonal * heights - couplings @ heights - couplings.T @ heights
    )
    heights_m, _ = cg(
        system,
        weights_m * targets_m,
        targets_m.astype(np.float64),
        rtol=0,
        atol=TOLERANCE_M * float(np.linalg.norm(weights_m)),
        maxiter=MAX_ITERATIONS,
        M=LinearOperator(shape, lambda residuals: residuals / diagonal),
    )
    return heights_m.astype(np.float32)
