export interface Clock {
  getNowMs(): number;
  /** Ignores changes of the device's clock. Its origin differs in each process, and it can stop in deep sleep. */
  getMonotonicMs(): number;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
