"""The grid cells that a user's recordings cover, which generation steers away from."""

from datetime import timedelta
from uuid import UUID

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import bindparam, select

from wend.core.database import db
from wend.engine.network.cells import compute_cells, decode_cells, encode_cells
from wend.recordings.models import RecordingRow
from wend.recordings.schemas import RecordingPointInput
from wend.services.container import get_current_time

WALKED_CELLS_LIFETIME = timedelta(days=30)
MAX_RECORDING_COUNT = 200
# The work grows with a trace's length, so only this much of it counts: 330 km north to south.
MAX_TRACE_LENGTH_DEGREES = 3.0
# A longer step is a jump, for which `compute_cells` does no work.
MAX_STEP_DEGREES = 0.01

_SELECT_CELLS = (
    select(RecordingRow.walked_cells)
    .filter_by(user_id=bindparam("user_id"))
    .where(RecordingRow.started_at >= bindparam("earliest_start"))
    .order_by(RecordingRow.started_at.desc())
    .limit(MAX_RECORDING_COUNT)
)


def encode_walked_cells(points: list[RecordingPointInput]) -> bytes:
    """Return the cells along each segment of `points`. Nothing joins one segment to the next."""
    coordinates = np.array([(point.lat, point.lon) for point in points]).reshape(-1, 2)
    steps = np.minimum(np.linalg.norm(np.diff(coordinates, axis=0), axis=1), MAX_STEP_DEGREES)
    point_count = 1 + np.searchsorted(np.cumsum(steps), MAX_TRACE_LENGTH_DEGREES)
    segment_indices = [point.segment_index for point in points[:point_count]]
    segment_starts = np.flatnonzero(np.diff(segment_indices)) + 1
    return encode_cells(compute_cells(np.split(coordinates[:point_count], segment_starts)))


def load_walked_cells(user_id: UUID) -> NDArray[np.int64]:
    """Return the cells of the user's recent recordings, unsorted and with repeats."""
    earliest_start = get_current_time() - WALKED_CELLS_LIFETIME
    encoded_cells = db.session.scalars(
        _SELECT_CELLS, {"user_id": user_id, "earliest_start": earliest_start}
    )
    return np.concatenate([np.empty(0, np.int64), *map(decode_cells, encoded_cells)])
