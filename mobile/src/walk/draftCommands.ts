import { getWalkTimeMs } from 'tracking/tracker';
import type { DistanceRange } from 'tracking/trimRecording';
import type { Coordinate } from 'types/geo';
import { findRouteFacts } from 'utils/history/routeFacts';
import { endLiveWalk } from './liveWalk';
import {
  endWalk,
  getWalkInProgress,
  setEndedWalks,
  writeWalk,
  type SessionState,
} from './sessionState';

export interface NoteTarget {
  walkId: string;
  position: Coordinate | null;
}

export async function restoreWalks(state: SessionState): Promise<void> {
  const walks = await state.drafts.readWalks();
  const newestWalk = walks.at(-1);
  if (newestWalk && newestWalk.tracker.recorder.state !== 'finished') {
    state.activeWalk = newestWalk;
    walks.pop();
  }
  // An older draft is unfinished only if its last write failed.
  for (const walk of walks) {
    const ending = walk.ending === 'user' ? null : walk.ending;
    endLiveWalk(walk, ending ?? 'recovered', state.options.clock.getNowMs());
  }
  setEndedWalks(state, walks);
}

export async function endWalksAtSignOut(state: SessionState): Promise<void> {
  const walkInProgress = getWalkInProgress(state);
  if (walkInProgress) await endWalk(state, walkInProgress, 'signOut');
  for (const walk of state.endedWalks) {
    if (walk.ending !== 'user') continue;
    walk.ending = 'signOut';
    await writeWalk(state, walk);
  }
}

export async function addNote(
  state: SessionState,
  text: string,
  { walkId, position }: NoteTarget,
): Promise<void> {
  const { activeWalk, endedWalks, options } = state;
  const walk = [activeWalk, ...endedWalks].find((item) => item?.id === walkId);
  if (!walk) throw new Error(`No active or unsaved walk has id ${walkId}`);
  const nowMs = options.clock.getNowMs();
  walk.notes = [
    ...walk.notes,
    {
      id: options.generateId(),
      recordingId: walkId,
      text,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      createdAt: new Date(getWalkTimeMs(walk.tracker, nowMs)).toISOString(),
      updatedAt: new Date(nowMs).toISOString(),
      deletedAt: null,
    },
  ];
  if (walk !== activeWalk) setEndedWalks(state, endedWalks);
  await writeWalk(state, walk);
}

export async function trimWalk(
  state: SessionState,
  walkId: string,
  range: DistanceRange | null,
): Promise<void> {
  const walk = state.endedWalks.find(({ id }) => id === walkId);
  if (!walk) return;
  walk.trimRange = range;
  setEndedWalks(state, state.endedWalks);
  await writeWalk(state, walk);
}

export async function renameWalk(
  state: SessionState,
  walkId: string,
  name: string,
): Promise<void> {
  const walk = state.endedWalks.find(({ id }) => id === walkId);
  if (!walk) throw new Error(`No unsaved walk has id ${walkId}`);
  walk.name = name;
  setEndedWalks(state, state.endedWalks);
  await writeWalk(state, walk);
}

export async function discardWalk(
  state: SessionState,
  walkId: string,
): Promise<void> {
  await state.drafts.deleteWalk(walkId);
  setEndedWalks(
    state,
    state.endedWalks.filter(({ id }) => id !== walkId),
  );
}

/** The draft is deleted only after the recording is stored. */
export async function saveWalk(
  state: SessionState,
  walkId: string,
): Promise<void> {
  const walk = state.unsavedWalks.find(
    ({ recording }) => recording.id === walkId,
  );
  if (!walk) return;
  const { recording, route } = walk;
  await state.options.saveRecording(
    route
      ? { ...recording, routeFacts: findRouteFacts(route, recording) }
      : recording,
  );
  await discardWalk(state, walkId);
}
