import {
  isRecordedTrack,
  listFixSegments,
  measureTrack,
} from 'gpx/measureTrack';
import { parseGpx } from 'gpx/parseGpx';
import type { RecordingMode } from 'types/domain';
import { replayFixes, type ReplayResult } from './replayFixes';

function ignoreProgress(): void {}

/** In Manual mode, gives the totals that an import of the file's tracks would save. */
export async function replayGpx(
  text: string,
  mode: RecordingMode,
): Promise<ReplayResult> {
  const document = await parseGpx(text, ignoreProgress);
  const lines = document.lines.filter((line) =>
    isRecordedTrack(line, document),
  );
  if (lines.length === 0) throw new Error('the file has no track with times');
  if (mode === 'auto')
    return replayFixes(lines.flatMap(listFixSegments).flat(), mode);

  const tracks = await Promise.all(
    lines.map((line) => measureTrack(line, document, ignoreProgress)),
  );
  return {
    state: 'recording',
    distanceKm:
      Math.round(tracks.reduce((sumM, track) => sumM + track.distanceM, 0)) /
      1000,
    movingSeconds: Math.round(
      tracks.reduce((sumMs, track) => sumMs + track.movingMs, 0) / 1000,
    ),
  };
}
