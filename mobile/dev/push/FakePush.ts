import type { Push } from 'services/push/push';
import type { Unsubscribe } from 'types/common';

export class FakePush implements Push {
  private isRegistered = false;
  private readonly listeners = new Set<() => void>();

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  onMessage(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Drops the message before `register()`, as a vendor does. */
  sendMessage(): void {
    if (this.isRegistered) this.listeners.forEach((listener) => listener());
  }
}
