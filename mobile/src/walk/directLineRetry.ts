import type { Coordinate } from 'types/geo';
import { getRouteEnd } from './headBack';
import { replaceDirectLine } from './headBackCommands';
import type { LiveWalk } from './liveWalk';
import type { SessionState } from './sessionState';

const RETRY_INTERVAL_MS = 30_000;

interface RetryOptions {
  state: SessionState;
  enqueueCommand(command: () => unknown): Promise<void>;
  findReturnPath(): Promise<void>;
}

function isFollowingDirectLine({
  tracker,
  headBack,
  returnPath,
}: LiveWalk): boolean {
  return (
    tracker.recorder.state === 'recording' &&
    !tracker.guidance.progress.hasArrived &&
    (headBack?.isDirect || returnPath?.geometry === null)
  );
}

/**
 * Returns a function to call after each batch of fixes. While the walker follows a direct
 * line, it searches for a path every `RETRY_INTERVAL_MS`. A connectivity event would not
 * suffice: a weak connection recovers without one, and the walker can enter the saved map.
 */
export function createDirectLineRetry({
  state,
  enqueueCommand,
  findReturnPath,
}: RetryOptions): () => Promise<void> {
  const { clock, fetchHeadBackPath } = state.options;
  let intervalStartMs: number | null = null;
  let isSearching = false;

  async function searchPath(
    { headBack, route }: LiveWalk,
    position: Coordinate,
  ): Promise<void> {
    if (!headBack?.isDirect) return findReturnPath();
    const destination = getRouteEnd(headBack.route);
    const result = await fetchHeadBackPath(position, destination, route);
    if (result.isDirect) return;
    await enqueueCommand(() => replaceDirectLine(state, headBack, result.path));
  }

  return async () => {
    const walk = state.activeWalk;
    const position = walk?.tracker.recorder.history.at(-1)?.smoothed;
    if (!walk || !position || isSearching || !isFollowingDirectLine(walk)) {
      intervalStartMs = null;
      return;
    }
    const nowMs = clock.getNowMs();
    intervalStartMs ??= nowMs;
    // The difference is negative after the device's clock is set back.
    if (Math.abs(nowMs - intervalStartMs) < RETRY_INTERVAL_MS) return;
    intervalStartMs = null;
    isSearching = true;
    try {
      await searchPath(walk, { lat: position.lat, lon: position.lon });
    } finally {
      isSearching = false;
    }
  };
}
