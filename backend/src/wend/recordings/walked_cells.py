"""The grid cells that a recording covers, which generation steers away from."""

import numpy as np

from wend.engine.network.cells import compute_cells, encode_cells
from wend.recordings.schemas import RecordingPointInput

# The work grows with a trace's length, so only this much of it counts: 330 km north to south.
MAX_TRACE_LENGTH_DEGREES = 3.0
# A longer step is a jump, for which `compute_cells` does no work.
MAX_STEP_DEGREES = 0.01


def encode_walked_cells(points: list[RecordingPointInput]) -> bytes:
    """Return the cells along each segment of `points`. Nothing joins one segment to the next."""
    coordinates = np.array([(point.lat, point.lon) for point in points]).reshape(-1, 2)
    steps = np.minimum(np.linalg.norm(np.diff(coordinates, axis=0), axis=1), MAX_STEP_DEGREES)
    point_count = 1 + np.searchsorted(np.cumsum(steps), MAX_TRACE_LENGTH_DEGREES)
    segment_indices = [point.segment_index for point in points[:point_count]]
    segment_starts = np.flatnonzero(np.diff(segment_indices)) + 1
    return encode_cells(compute_cells(np.split(coordinates[:point_count], segment_starts)))
