import type { Unsubscribe } from 'types/common';

export interface Push {
  /** Registers this phone with the push vendor. Called each time a session opens. */
  register(): Promise<void>;
  /** A message has no payload; it means that the server holds newer data. */
  onMessage(listener: () => void): Unsubscribe;
}
