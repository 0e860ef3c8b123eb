import type { Unsubscribe } from 'types/common';

/** `sync`: a favourite, a recording or the preferences changed. `user`: the account did. */
export type ServerEvent = 'sync' | 'user';

export interface ServerEventSubscriber {
  /** Called before each connection attempt. `wasRejected` asks for a new token. */
  getAccessToken(wasRejected: boolean): Promise<string | null>;
  onEvent(event: ServerEvent): void;
}

export interface ServerEvents {
  /** Stays connected until unsubscribed. Each connection emits every event, to cover those missed. */
  subscribe(subscriber: ServerEventSubscriber): Unsubscribe;
}
