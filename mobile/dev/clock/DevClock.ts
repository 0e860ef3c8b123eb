import type { Clock } from 'services/clock/clock';

const OFFSET_KEY = 'dev.clockOffsetMs';

/** Real time plus an offset. The offset is stored, so time never runs backwards after a relaunch. */
export class DevClock implements Clock {
  private offsetMs: number;

  constructor(private readonly storage: Pick<Storage, 'getItem' | 'setItem'>) {
    this.offsetMs = Number(storage.getItem(OFFSET_KEY));
  }

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  getMonotonicMs(): number {
    return performance.now() + this.offsetMs;
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
    this.storage.setItem(OFFSET_KEY, String(this.offsetMs));
  }
}
