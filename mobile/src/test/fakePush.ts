export function createPushMock() {
  const listeners = new Set<() => void>();
  return {
    register: jest.fn(async () => undefined),
    onMessage(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: () => listeners.forEach((listener) => listener()),
  };
}
