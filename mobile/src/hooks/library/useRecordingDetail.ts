import { useEffect } from 'react';

import type { LocalRecording } from 'database/library/recordingRepository';
import { useAppDispatch } from 'hooks/common/useStore';
import { libraryApi } from 'store/library/libraryApi';
import { downloadTrace } from 'store/library/syncThunks';
import type { RecordingPoint } from 'types/domain';

type RecordingDetailState =
  | { status: 'loading' | 'deleted' }
  | { status: 'failed'; reloadRecording(): void }
  | {
      status: 'loaded';
      local: LocalRecording;
      points: RecordingPoint[] | null;
    };

/**
 * `points` is null until the trace has downloaded. The status never returns from
 * `loaded` to `loading`, which would unmount an open dialog.
 */
export function useRecordingDetail(recordingId: string): RecordingDetailState {
  const dispatch = useAppDispatch();
  const recordingQuery = libraryApi.useGetRecordingQuery(recordingId);
  const traceQuery = libraryApi.useGetTraceQuery(recordingId);
  const local = recordingQuery.currentData;
  const points = traceQuery.currentData;
  const isTraceMissing = local?.hasTrace === false;

  useEffect(() => {
    // After a failure the screen says that the trace is missing, and sync keeps trying.
    if (isTraceMissing) void dispatch(downloadTrace(recordingId));
  }, [dispatch, isTraceMissing, recordingId]);

  const failedQuery = [recordingQuery, traceQuery].find(
    ({ isError }) => isError,
  );
  if (failedQuery) {
    return {
      status: 'failed',
      reloadRecording: () => void failedQuery.refetch(),
    };
  }
  if (local === null) return { status: 'deleted' };
  if (!local || points === undefined) return { status: 'loading' };
  return { status: 'loaded', local, points: isTraceMissing ? null : points };
}
