from wend.core.errors import ErrorCode, RequestError
from wend.recordings.models import NoteRow, RecordingRow
from wend.recordings.schemas import MAX_NOTE_COUNT, Note


def merge_notes(recording: RecordingRow, notes: list[Note]) -> bool:
    """Keep the newest version of each note, by id. Return whether any note changed."""
    rows_by_id = {row.id: row for row in recording.notes}
    has_changed = False
    for note in notes:
        row = rows_by_id.get(note.id)
        if row is None:
            row = rows_by_id[note.id] = NoteRow(id=note.id)
            recording.notes.append(row)
        elif note.updated_at <= row.updated_at:
            continue
        for name, value in note.model_dump(exclude={"id", "recording_id"}).items():
            setattr(row, name, value)
        has_changed = True
    if len(rows_by_id) > MAX_NOTE_COUNT:
        raise RequestError(
            ErrorCode.VALIDATION_FAILED, f"A recording has at most {MAX_NOTE_COUNT} notes."
        )
    return has_changed
