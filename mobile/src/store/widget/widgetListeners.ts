import { isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { HomeWidgetContent } from 'services/homeWidget/homeWidget';
import { selectLastWalkDistanceM } from 'store/library/librarySlice';
import { sessionClosed } from 'store/lifecycle';
import { noSessionFound } from 'store/session/sessionSlice';
import type { RootState, StartListening } from 'store/types';
import { createTaskQueue } from 'utils/taskQueue';
import { selectWidgetContent } from './widgetSelectors';

/** Null until the last walk has been read, so that a launch does not blank the widget. */
function selectLoadedContent(state: RootState): HomeWidgetContent | null {
  const isLoaded = selectLastWalkDistanceM(state) !== undefined;
  return isLoaded ? selectWidgetContent(state) : null;
}

export function addWidgetListeners(startListening: StartListening): void {
  // Keeps a slow update from overwriting the clear that follows it.
  const enqueueWrite = createTaskQueue();

  startListening({
    predicate: (_action, state, previousState) =>
      !shallowEqual(
        selectLoadedContent(state),
        selectLoadedContent(previousState),
      ),
    effect: async (_action, { extra, getState }) => {
      const content = selectLoadedContent(getState());
      if (!content) return;
      await enqueueWrite(() => extra.services.homeWidget.update(content));
    },
  });

  startListening({
    matcher: isAnyOf(sessionClosed, noSessionFound),
    effect: (_action, { extra }) =>
      enqueueWrite(() => extra.services.homeWidget.clear()),
  });
}
