import type { Clock } from 'services/clock/clock';

/** Returns a function that reports how much the device's clock has gained on the monotonic one since its last call. */
export function createClockMonitor(clock: Clock): () => number {
  const readSkewMs = (): number => clock.getNowMs() - clock.getMonotonicMs();
  let lastSkewMs = readSkewMs();
  return () => {
    const previousSkewMs = lastSkewMs;
    lastSkewMs = readSkewMs();
    return Math.round(lastSkewMs - previousSkewMs);
  };
}
