import { EventEmitter } from 'node:events';
import { io, type Socket } from 'socket.io-client';

import { createSocketServerEvents } from './socketServerEvents';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function subscribeWithFakeSocket() {
  const emitter = new EventEmitter();
  const sentCredentials: unknown[] = [];
  const socket = {
    active: true,
    on: (event: string, listener: () => void) => emitter.on(event, listener),
    off: () => emitter.removeAllListeners(),
    disconnect: jest.fn(),
    connect() {
      const auth = jest.mocked(io).mock.lastCall![1]!.auth as (
        send: (credentials: object) => void,
      ) => void;
      auth((credentials) => sentCredentials.push(credentials));
    },
  };
  jest.mocked(io).mockReturnValue(socket as unknown as Socket);
  const onEvent = jest.fn();
  const unsubscribe = createSocketServerEvents('http://127.0.0.1').subscribe({
    getAccessToken: async (wasRejected) =>
      wasRejected ? 'renewed' : 'current',
    onEvent,
  });
  return { emitter, socket, sentCredentials, onEvent, unsubscribe };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('emits every event on connecting, to cover those missed', () => {
  const { emitter, onEvent } = subscribeWithFakeSocket();
  emitter.emit('connect');
  expect(onEvent.mock.calls).toEqual([['user'], ['sync']]);
});

it.each(['connect_error', 'disconnect'])(
  'reconnects with a renewed token after the server’s %s',
  async (event) => {
    const { emitter, socket, sentCredentials } = subscribeWithFakeSocket();
    socket.active = false;
    emitter.emit(event);
    await jest.advanceTimersByTimeAsync(2000);
    expect(sentCredentials).toEqual([{ token: 'renewed' }]);
  },
);

it('leaves a transport failure to Socket.IO’s own reconnection', async () => {
  const { emitter, sentCredentials } = subscribeWithFakeSocket();
  emitter.emit('connect_error');
  await jest.advanceTimersByTimeAsync(600_000);
  expect(sentCredentials).toEqual([]);
});

it('does not reconnect after unsubscribing', async () => {
  const { emitter, socket, sentCredentials, unsubscribe } =
    subscribeWithFakeSocket();
  socket.active = false;
  emitter.emit('connect_error');
  unsubscribe();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(sentCredentials).toEqual([]);
});
