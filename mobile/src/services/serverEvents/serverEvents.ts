import type { Unsubscribe } from 'types/common';

/** `sync`: a favourite, a recording or the preferences changed. `user`: the account did. */
export type ServerEvent = 'sync' | 'user';

export interface ServerEventSubscriber {
  /** Called before each connection attempt. `wasRefused` asks for a new token. */
  getAccessToken(wasRefused: boolean): Promise<string | null>;
  onEvent(event: ServerEvent): void;
}

export interface ServerEvents {
  /** Stays connected until unsubscribed. Each connection emits every event, to cover those missed. */
  subscribe(subscriber: ServerEventSubscriber): Unsubscribe;
}
