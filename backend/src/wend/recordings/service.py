from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from wend.core.clock_skew import check_clock_skew
from wend.core.database import db
from wend.core.errors import ErrorCode, RequestError
from wend.core.task_queue import enqueue_task
from wend.files.service import retain_file, schedule_file_deletion
from wend.files.tasks import purge_files
from wend.recordings.models import RecordingRow
from wend.recordings.notes import merge_notes
from wend.recordings.points import read_points, write_points
from wend.recordings.schemas import Note, Recording, RecordingInput, RecordingPage
from wend.recordings.walked_cells import encode_walked_cells
from wend.services.container import get_current_time
from wend.sync.collection import SyncedCollection
from wend.sync.models import TombstoneRow
from wend.sync.schemas import Tombstone
from wend.users.service import begin_user_write

PAGE_SIZE = 100


@dataclass(frozen=True)
class _UploadedTrace:
    points_key: str
    walked_cells: bytes


def _convert_row(row: RecordingRow) -> Recording:
    notes = sorted(row.notes, key=lambda note: (note.created_at, note.id))
    return Recording(
        id=row.id,
        user_id=row.user_id,
        route_id=row.route_id,
        mode=row.mode,
        started_at=row.started_at,
        ended_at=row.ended_at,
        distance_km=row.distance_km,
        moving_seconds=row.moving_seconds,
        updated_at=row.updated_at,
        notes=[Note.model_validate(note) for note in notes],
        deleted=False,
    )


_recordings = SyncedCollection(
    RecordingRow,
    PAGE_SIZE,
    _convert_row,
    before_delete=lambda row: schedule_file_deletion(row.points_key),
)


def list_recordings(user_id: UUID, cursor: str) -> RecordingPage:
    return RecordingPage.model_validate(_recordings.list_changes(user_id, cursor))


def get_recording(user_id: UUID, recording_id: UUID) -> dict[str, object]:
    """Return a `RecordingDetail` as JSON data, to avoid building a model for each point."""
    row = db.session.get(RecordingRow, (user_id, recording_id))
    if row is None:
        raise RequestError(ErrorCode.NOT_FOUND, f"There is no recording {recording_id}.")
    fields = _convert_row(row).model_dump(mode="json", by_alias=True)
    return {**fields, "points": read_points(row.points_key)}


def delete_recording(
    user_id: UUID, recording_id: UUID, updated_at: datetime | None
) -> Recording | Tombstone:
    version = _recordings.delete_item(user_id, recording_id, updated_at)
    # A refused deletion still holds the user's lock.
    db.session.rollback()
    enqueue_task(purge_files)
    return version


def save_recording(
    user_id: UUID, recording_id: UUID, recording: RecordingInput
) -> Recording | Tombstone:
    note_times = [note.updated_at for note in recording.notes if note.updated_at]
    check_clock_skew(max([recording.updated_at, *note_times]), get_current_time())
    trace = _upload_trace_if_new(user_id, recording_id, recording)

    change_number = begin_user_write(user_id)
    stored = _recordings.find_version(user_id, recording_id)
    is_newer = stored is None or recording.updated_at > stored.updated_at
    if isinstance(stored, TombstoneRow):
        if not is_newer:
            return _recordings.convert_version(stored)
        db.session.delete(stored)
    row = stored if isinstance(stored, RecordingRow) else _create_row(user_id, recording_id, trace)

    if is_newer:
        for name, value in recording.model_dump(exclude={"notes", "points"}).items():
            setattr(row, name, value)
    has_note_changes = merge_notes(row, recording)
    if not is_newer and not has_note_changes:
        return _convert_row(row)
    row.change_number = change_number
    return _recordings.commit_version(row)


def _upload_trace_if_new(
    user_id: UUID, recording_id: UUID, recording: RecordingInput
) -> _UploadedTrace | None:
    """Store the points of a new recording. This is slow, so it runs before the lock is taken."""
    if recording.points is None or _recordings.has_row(user_id, recording_id):
        return None
    walked_cells = encode_walked_cells(recording.points)
    return _UploadedTrace(write_points(user_id, recording.points), walked_cells)


def _create_row(user_id: UUID, recording_id: UUID, trace: _UploadedTrace | None) -> RecordingRow:
    if trace is None:
        raise RequestError(
            ErrorCode.POINTS_REQUIRED, f"The first upload of recording {recording_id} needs points."
        )
    retain_file(trace.points_key)
    return RecordingRow(
        user_id=user_id,
        id=recording_id,
        points_key=trace.points_key,
        walked_cells=trace.walked_cells,
    )
