import { io } from 'socket.io-client';

import { computeBackoffMs } from 'utils/backoff';
import type { ServerEvent, ServerEvents } from './serverEvents';

const EVENTS: ServerEvent[] = ['user', 'sync'];
const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createSocketServerEvents(apiUrl: string): ServerEvents {
  return {
    subscribe({ getAccessToken, onEvent }) {
      let refusalCount = 0;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      const socket = io(apiUrl, {
        forceNew: true,
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        auth(sendCredentials) {
          // Without a token the server refuses the attempt, which schedules the next.
          getAccessToken(refusalCount > 0).then(
            (token) => sendCredentials({ token }),
            () => sendCredentials({}),
          );
        },
      });

      // Socket.IO reconnects after a transport failure (`active`), but not
      // after the server refused or closed the connection.
      function reconnectIfRefused(): void {
        if (socket.active) return;
        refusalCount += 1;
        retryTimer = setTimeout(
          () => socket.connect(),
          computeBackoffMs(refusalCount),
        );
      }

      socket.on('connect', () => {
        refusalCount = 0;
        EVENTS.forEach((event) => onEvent(event));
      });
      socket.on('connect_error', reconnectIfRefused);
      socket.on('disconnect', reconnectIfRefused);
      EVENTS.forEach((event) => socket.on(event, () => onEvent(event)));

      return () => {
        clearTimeout(retryTimer);
        socket.off();
        socket.disconnect();
      };
    },
  };
}
