import type { RecordingPoint } from 'types/domain';
import type { TracePoint } from './traceStep';

export function toRecordingPoint({
  timestampMs,
  speedMps,
  ...point
}: TracePoint): RecordingPoint {
  return { ...point, t: new Date(timestampMs).toISOString(), speed: speedMps };
}

export function toTracePoint({
  t,
  speed,
  ...point
}: RecordingPoint): TracePoint {
  return { ...point, timestampMs: Date.parse(t), speedMps: speed };
}
