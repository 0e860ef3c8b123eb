import type { Database } from 'database/database';
import {
  deleteDraft,
  getStoredExtent,
  readDrafts,
  writeDraft,
  type StoredExtent,
} from 'database/walk/draftRepository';
import type { CrashReporter } from 'services/crashReporter/crashReporter';
import { parseCheckpoint, serialiseCheckpoint } from './checkpoint';
import type { HeadBack } from './headBack';
import { createLiveWalk, type LiveWalk } from './liveWalk';

/** SQLite's messages for the failures that depend on the device, and can end by themselves. */
const STORAGE_ERROR_PATTERN =
  /disk is full|disk I\/O error|is locked|readonly database|unable to open database|out of memory/;
/** A walk is no longer written after this many consecutive `unexpected` failures. */
const MAX_UNEXPECTED_FAILURE_COUNT = 3;

export type WriteFailure = 'storage' | 'unexpected';

interface DraftStoreOptions {
  crashReporter: CrashReporter;
  openDatabase(): Promise<Database>;
}

/** Keeps walks in the database from their start until they are saved or discarded. */
export interface DraftStore {
  /** Oldest first. */
  readWalks(): Promise<LiveWalk[]>;
  /** Resolves to null on success. After a failure, the next write includes what this one lost. */
  writeWalk(walk: LiveWalk): Promise<WriteFailure | null>;
  deleteWalk(walkId: string): Promise<void>;
}

export function createDraftStore({
  crashReporter,
  openDatabase,
}: DraftStoreOptions): DraftStore {
  const storedExtents = new WeakMap<LiveWalk, StoredExtent>();
  const unexpectedFailureCounts = new WeakMap<LiveWalk, number>();

  async function readWalks(): Promise<LiveWalk[]> {
    const drafts = await readDrafts<HeadBack>(await openDatabase());
    return drafts.map(({ checkpointJson, ...draft }) => {
      const walk = createLiveWalk({
        ...draft,
        ...parseCheckpoint(checkpointJson),
      });
      storedExtents.set(walk, getStoredExtent(walk));
      return walk;
    });
  }

  async function writeWalk(walk: LiveWalk): Promise<WriteFailure | null> {
    const failureCount = unexpectedFailureCounts.get(walk) ?? 0;
    if (failureCount >= MAX_UNEXPECTED_FAILURE_COUNT) return 'unexpected';
    try {
      const draft = { ...walk, checkpointJson: serialiseCheckpoint(walk) };
      await writeDraft(await openDatabase(), draft, storedExtents.get(walk));
      storedExtents.set(walk, getStoredExtent(walk));
      unexpectedFailureCounts.delete(walk);
      return null;
    } catch (error) {
      if (STORAGE_ERROR_PATTERN.test(String(error))) return 'storage';
      if (failureCount === 0) crashReporter.reportUnhandledError(error);
      unexpectedFailureCounts.set(walk, failureCount + 1);
      return 'unexpected';
    }
  }

  return {
    readWalks,
    writeWalk,
    deleteWalk: async (walkId) => deleteDraft(await openDatabase(), walkId),
  };
}
