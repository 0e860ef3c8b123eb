import { io } from 'socket.io-client';

import { computeBackoffMs } from 'utils/backoff';
import type { ServerEvent, ServerEvents } from './serverEvents';

const EVENTS: ServerEvent[] = ['user', 'sync'];
const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createSocketServerEvents(apiUrl: string): ServerEvents {
  return {
    subscribe({ getAccessToken, onEvent }) {
      let rejectionCount = 0;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      const socket = io(apiUrl, {
        forceNew: true,
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        auth(sendCredentials) {
          // Without a token the server rejects the attempt, which schedules the next.
          getAccessToken(rejectionCount > 0).then(
            (token) => sendCredentials({ token }),
            () => sendCredentials({}),
          );
        },
      });

      // Socket.IO reconnects after a transport failure (`active`), but not
      // after the server rejected or closed the connection.
      function reconnectIfRejected(): void {
        if (socket.active) return;
        rejectionCount += 1;
        retryTimer = setTimeout(
          () => socket.connect(),
          computeBackoffMs(rejectionCount),
        );
      }

      socket.on('connect', () => {
        rejectionCount = 0;
        EVENTS.forEach((event) => onEvent(event));
      });
      socket.on('connect_error', reconnectIfRejected);
      socket.on('disconnect', reconnectIfRejected);
      EVENTS.forEach((event) => socket.on(event, () => onEvent(event)));

      return () => {
        clearTimeout(retryTimer);
        socket.off();
        socket.disconnect();
      };
    },
  };
}
