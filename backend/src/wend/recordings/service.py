import logging
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from wend.core.clock_skew import check_clock_skew, is_later
from wend.core.database import db
from wend.core.errors import ErrorCode, RequestError
from wend.core.large_transfers import reserve_transfer
from wend.core.task_queue import enqueue_task
from wend.files.service import retain_file, schedule_file_deletion
from wend.files.tasks import purge_files
from wend.quotas.storage import Quota, check_quota, sum_user_bytes
from wend.recordings.models import RecordingRow
from wend.recordings.notes import compute_notes_bytes, merge_notes
from wend.recordings.points import COMPRESSION_RATIO, is_file_stored, read_points, write_points
from wend.recordings.schemas import Note, Recording, RecordingInput, RecordingPage
from wend.recordings.walked_cells import encode_walked_cells
from wend.recordings.walked_tiles import add_walked_cells, drop_walked_tiles
from wend.services.container import get_current_time
from wend.services.storage import MissingFileError
from wend.sync.collection import SyncedCollection
from wend.sync.models import TombstoneRow
from wend.sync.schemas import Tombstone
from wend.users.service import begin_user_write

PAGE_SIZE = 100

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class _UploadedTrace:
    points_key: str
    points_bytes: int
    walked_cells: bytes


def _convert_row(row: RecordingRow) -> Recording:
    notes = sorted(row.notes, key=lambda note: (note.created_at, note.id))
    return Recording(
        id=row.id,
        user_id=row.user_id,
        name=row.name,
        name_updated_at=row.name_updated_at,
        needs_points=row.needs_points,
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


def _delete_trace(row: RecordingRow) -> None:
    schedule_file_deletion(row.points_key)
    drop_walked_tiles(row.user_id)


_recordings = SyncedCollection(
    RecordingRow,
    PAGE_SIZE,
    _convert_row,
    size_bytes=RecordingRow.notes_bytes,
    count_quota=Quota.RECORDINGS,
    before_delete=_delete_trace,
)


def list_recordings(user_id: UUID, cursor: str) -> RecordingPage:
    return RecordingPage.model_validate(_recordings.list_changes(user_id, cursor))


def get_recording(user_id: UUID, recording_id: UUID) -> bytes:
    """Return a `RecordingDetail` as JSON. Parsing the stored points would take most of the time."""
    row = db.session.get(RecordingRow, (user_id, recording_id))
    if row is None:
        raise RequestError(ErrorCode.NOT_FOUND, f"There is no recording {recording_id}.")
    fields = _convert_row(row).model_dump_json(by_alias=True).encode().removesuffix(b"}")
    try:
        # Without a free slot the response would be rejected, so do not build it.
        with reserve_transfer(row.points_bytes * COMPRESSION_RATIO):
            return b'%b,"points":%b}' % (fields, read_points(row.points_key))
    except MissingFileError as error:
        logger.exception("The file storage lacks a recording's points")
        request_points(user_id, row.points_key)
        raise RequestError(ErrorCode.NOT_FOUND, "The recording's points are missing.") from error


def request_points(user_id: UUID, missing_key: str) -> None:
    """Set `needs_points` on the recording whose file is `missing_key`, and notify the phones."""
    change_number = begin_user_write(user_id)
    row = db.session.scalar(
        select(RecordingRow).filter_by(user_id=user_id, points_key=missing_key, needs_points=False)
    )
    if row is None:
        db.session.rollback()
        return
    row.needs_points, row.change_number = True, change_number
    _recordings.commit_version(row)


def delete_recording(
    user_id: UUID, recording_id: UUID, updated_at: datetime | None
) -> Recording | Tombstone:
    version = _recordings.delete_item(user_id, recording_id, updated_at)
    # A rejected deletion still holds the user's lock.
    db.session.rollback()
    enqueue_task(purge_files)
    return version


def save_recording(
    user_id: UUID, recording_id: UUID, recording: RecordingInput
) -> Recording | Tombstone:
    """Merge the name and each note by its own time, and the other fields by `updated_at`."""
    edit_times = [recording.name_updated_at, *(note.updated_at for note in recording.notes)]
    check_clock_skew(max([recording.updated_at, *filter(None, edit_times)]), get_current_time())
    trace = _upload_trace_if_needed(user_id, recording_id, recording)

    change_number = begin_user_write(user_id)
    stored = _recordings.find_version(user_id, recording_id)
    is_newer = stored is None or recording.updated_at > stored.updated_at
    if isinstance(stored, TombstoneRow):
        if not is_newer:
            return _recordings.convert_version(stored)
        db.session.delete(stored)
    if isinstance(stored, RecordingRow):
        row = stored
    elif trace is not None:
        _recordings.check_new_item(user_id)
        row = RecordingRow(user_id=user_id, id=recording_id, needs_points=True, notes_bytes=0)
    else:
        raise RequestError(
            ErrorCode.POINTS_REQUIRED, f"The first upload of recording {recording_id} needs points."
        )

    if is_newer:
        separate_fields = {"name", "name_updated_at", "notes", "points"}
        for name, value in recording.model_dump(exclude=separate_fields).items():
            setattr(row, name, value)
    changes = [_merge_trace(row, trace), _merge_name(row, recording), merge_notes(row, recording)]
    if not is_newer and not any(changes):
        return _convert_row(row)
    row.change_number = change_number
    _update_notes_size(row)
    return _recordings.commit_version(row)


def _update_notes_size(row: RecordingRow) -> None:
    previous_bytes, row.notes_bytes = row.notes_bytes, compute_notes_bytes(row)
    if row.notes_bytes > previous_bytes:
        db.session.add(row)
        check_quota(Quota.NOTE_BYTES, sum_user_bytes(RecordingRow.notes_bytes, row.user_id))


def _upload_trace_if_needed(
    user_id: UUID, recording_id: UUID, recording: RecordingInput
) -> _UploadedTrace | None:
    """Store the points if the server lacks them. This is slow, so it runs before the lock."""
    if recording.points is None or _has_points(user_id, recording_id):
        return None
    check_quota(Quota.POINT_BYTES, sum_user_bytes(RecordingRow.points_bytes, user_id))
    walked_cells = encode_walked_cells(recording.points)
    points_key, file_bytes = write_points(user_id, recording.points)
    return _UploadedTrace(points_key, file_bytes + len(walked_cells), walked_cells)


def _has_points(user_id: UUID, recording_id: UUID) -> bool:
    """Return whether the recording's file is stored. If it has been lost, set `needs_points`."""
    key = db.session.scalar(
        select(RecordingRow.points_key).filter_by(
            user_id=user_id, id=recording_id, needs_points=False
        )
    )
    if key is None:
        return False
    if is_file_stored(key):
        return True
    request_points(user_id, key)
    return False


def _merge_trace(row: RecordingRow, trace: _UploadedTrace | None) -> bool:
    """Attach `trace` if `row` needs points. Return whether `row` changed."""
    if trace is None or not row.needs_points:
        return False
    retain_file(trace.points_key)
    row.points_key, row.walked_cells, row.needs_points = trace.points_key, trace.walked_cells, False
    row.points_bytes = trace.points_bytes
    add_walked_cells(row)
    return True


def _merge_name(row: RecordingRow, recording: RecordingInput) -> bool:
    """Keep the newer name. Return whether `row` changed."""
    default_time = recording.updated_at if recording.name else None
    name_updated_at = recording.name_updated_at or default_time
    if not is_later(name_updated_at, row.name_updated_at):
        return False
    row.name, row.name_updated_at = recording.name, name_updated_at
    return True
