import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';

import type { Services } from 'services/services';
import { baseApi } from 'api/baseApi';
import { createStoreDependencies } from './dependencies';
import { libraryApi } from './library/libraryApi';
import { addListeners } from './listeners';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const dependencies = createStoreDependencies(services);
  const listenerMiddleware = createListenerMiddleware({ extra: dependencies });
  addListeners(
    listenerMiddleware.startListening.withTypes<
      RootState,
      AppDispatch,
      typeof dependencies
    >(),
  );

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks visit every point of every route and trace on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware, libraryApi.middleware),
  });
}
