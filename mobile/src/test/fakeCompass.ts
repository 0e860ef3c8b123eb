import type { HeadingListener } from 'services/compass/compass';

export function createFakeCompass() {
  const listeners = new Set<HeadingListener>();
  return {
    listeners,
    emitHeading: (degrees: number | null) =>
      listeners.forEach((listener) => listener(degrees)),
    onHeading(listener: HeadingListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
