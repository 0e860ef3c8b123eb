import { historyApi } from 'store/history/historyApi';
import type { NewStreets } from 'types/history';
import type { RecordingWithPoints } from 'types/library';

const MIN_MENTIONED_LENGTH_M = 100;

/** Returns null while the new streets are unknown, or if they are too short to mention. */
export function useNewStreets(
  recording: RecordingWithPoints,
): NewStreets | null {
  const streets = historyApi.useGetNewStreetsQuery(recording).currentData;
  return streets && streets.lengthM >= MIN_MENTIONED_LENGTH_M ? streets : null;
}
