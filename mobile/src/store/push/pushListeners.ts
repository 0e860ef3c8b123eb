import { requestSync } from 'store/library/syncThunks';
import { sessionClosed, sessionOpened } from 'store/lifecycle';
import type { StartListening } from 'store/types';

export function addPushListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionOpened,
    effect: (_action, { extra }) => extra.services.push.register(),
  });

  startListening({
    actionCreator: sessionOpened,
    effect: async (_action, { condition, dispatch, extra }) => {
      const unsubscribe = extra.services.push.onMessage(
        () => void dispatch(requestSync()),
      );
      await condition(sessionClosed.match);
      unsubscribe();
    },
  });
}
