from pydantic_core import to_json

from wend.core.errors import ErrorCode, RequestError
from wend.recordings.models import NoteRow, RecordingRow
from wend.recordings.schemas import MAX_NOTE_COUNT, RecordingInput

# The ids, times and position of a note.
NOTE_OVERHEAD_BYTES = 250


def merge_notes(recording: RecordingRow, upload: RecordingInput) -> bool:
    """Keep the newest version of each note, by id. Return whether any note changed."""
    rows_by_id = {row.id: row for row in recording.notes}
    has_changed = False
    for note in upload.notes:
        updated_at = note.updated_at or upload.updated_at
        row = rows_by_id.get(note.id)
        if row is None:
            row = rows_by_id[note.id] = NoteRow(id=note.id)
            recording.notes.append(row)
        elif updated_at <= row.updated_at:
            continue
        for name, value in note.model_dump(exclude={"id", "updated_at"}).items():
            setattr(row, name, value)
        row.updated_at = updated_at
        has_changed = True
    if len(rows_by_id) > MAX_NOTE_COUNT:
        raise RequestError(
            ErrorCode.VALIDATION_FAILED, f"A recording has at most {MAX_NOTE_COUNT} notes."
        )
    return has_changed


def compute_notes_bytes(recording: RecordingRow) -> int:
    return sum(NOTE_OVERHEAD_BYTES + len(to_json(note.text)) for note in recording.notes)
