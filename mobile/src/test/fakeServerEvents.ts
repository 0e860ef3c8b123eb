import type {
  ServerEvent,
  ServerEvents,
  ServerEventSubscriber,
} from 'services/serverEvents/serverEvents';

export class FakeServerEvents implements ServerEvents {
  readonly subscribers = new Set<ServerEventSubscriber>();

  subscribe(subscriber: ServerEventSubscriber) {
    this.subscribers.add(subscriber);
    return () => void this.subscribers.delete(subscriber);
  }

  emitEvent(event: ServerEvent) {
    this.subscribers.forEach((subscriber) => subscriber.onEvent(event));
  }
}
