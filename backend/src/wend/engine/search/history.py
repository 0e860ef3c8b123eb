"""Marks the ground that a user already knows: recent routes and recorded walks."""

import numpy as np

from wend.engine import weights
from wend.engine.arrays import Floats
from wend.engine.models import GenerationRequest
from wend.engine.network.cells import get_cell_ids, list_corners, project_cell_centres, select_cells
from wend.engine.network.geodesy import Projection
from wend.engine.network.polyline import sample_line, select_nearby
from wend.engine.network.raster import CELL_SIZE_M, FAMILIAR_LAYER, Raster, paint_raster
from wend.engine.network.snapping import Snap

MAX_ROUTE_LENGTH_M = 50_000.0


def paint_history(
    raster: Raster,
    projection: Projection,
    start: Snap,
    reach_m: float,
    request: GenerationRequest,
) -> None:
    """Paint the familiar ground within `reach_m` of `start`."""
    # Anything further away would wrap around onto unrelated ground.
    radius_m = min(reach_m, len(raster) * CELL_SIZE_M / 2)

    def paint_nearby(positions: Floats, margin_m: float, familiarity: float) -> None:
        nearby = select_nearby(positions, start.position, radius_m)
        paint_raster(raster, FAMILIAR_LAYER, nearby, margin_m, round(255 * familiarity))

    recent_geometries = request.recent_geometries[: weights.MAX_RECENT_ROUTES]
    for age, geometry in reversed(list(enumerate(recent_geometries))):
        line = projection.project_points(np.asarray(geometry, np.float64).reshape(-1, 2))
        paint_nearby(
            sample_line(line.astype(np.float32), 0.0, MAX_ROUTE_LENGTH_M),
            weights.ROUTE_MARGIN_M,
            weights.NEWEST_ROUTE_FAMILIARITY * weights.FAMILIARITY_DECAY**age,
        )
    if not len(request.walked_cells):
        return
    cell_ids = select_cells(request.walked_cells, list_corners(start.coordinate, radius_m))
    if len(cell_ids):
        centres = project_cell_centres(cell_ids, projection)
        paint_nearby(centres, weights.CELL_MARGIN_M, weights.WALKED_FAMILIARITY)


def compute_novelty_ratio(line: Floats, offsets_m: Floats, request: GenerationRequest) -> float:
    """Return the fraction of the (lat, lon) `line` that lies outside the walked cells."""
    if not len(request.walked_cells):
        return 1.0
    sample_offsets_m = np.linspace(0, offsets_m[-1], int(offsets_m[-1] / CELL_SIZE_M) + 2)
    cell_ids = get_cell_ids(
        np.interp(sample_offsets_m, offsets_m, line[:, 0]),
        np.interp(sample_offsets_m, offsets_m, line[:, 1]),
    )
    walked_cells = np.sort(select_cells(request.walked_cells, line))
    is_new = walked_cells.searchsorted(cell_ids) == walked_cells.searchsorted(cell_ids, "right")
    return float(np.mean(is_new))
