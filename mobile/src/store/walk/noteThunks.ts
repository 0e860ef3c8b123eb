import { insertDraftNote } from 'database/walk/draftRepository';
import { openUserDatabase } from 'store/session/sessionThunks';
import type { AppThunk } from 'store/types';
import type { Note } from 'types/domain';
import type { Coordinate } from 'types/geo';
import { enqueueThunk } from './trackingThunks';
import { persistWalk, publishWalk } from './walkOutputs';
import {
  noteTargetChanged,
  selectUnsavedWalk,
  unsavedWalkNoteAdded,
  type NoteTarget,
} from './walkSlice';

/** Opens the note dialog. The note stays at `position`, however far the walker moves while typing. */
export function beginWalkNote(position: Coordinate | null): AppThunk<void> {
  return (dispatch, _getState, { walkRuntime: { walk } }) => {
    if (walk) dispatch(noteTargetChanged({ walkId: walk.id, position }));
  };
}

function addUnsavedWalkNote(note: Note): AppThunk {
  return async (dispatch, getState) => {
    const walk = selectUnsavedWalk(getState(), note.recordingId);
    if (!walk) throw new Error(`No unsaved walk has id ${note.recordingId}`);
    const database = await dispatch(openUserDatabase());
    const noteIndex = walk.recording.notes.length;
    // After a failed write the note stays in memory, and `saveWalk` stores it.
    await insertDraftNote(database, note, noteIndex).catch(() => undefined);
    dispatch(unsavedWalkNoteAdded(note));
  };
}

/** The walk may have ended since `beginWalkNote`. Rejects if it has been saved or discarded. */
export function addWalkNote(
  text: string,
  { walkId, position }: NoteTarget,
): AppThunk {
  return enqueueThunk(
    async (dispatch, _getState, { services, walkRuntime: { walk } }) => {
      const createdAt = new Date(services.clock.getNowMs()).toISOString();
      const note = {
        id: services.generateId(),
        recordingId: walkId,
        text,
        lat: position?.lat ?? null,
        lon: position?.lon ?? null,
        createdAt,
        updatedAt: createdAt,
        deletedAt: null,
      };
      if (walk?.id !== walkId) return dispatch(addUnsavedWalkNote(note));

      walk.notes = [...walk.notes, note];
      dispatch(publishWalk());
      await dispatch(persistWalk(walk));
    },
  );
}
