import Ionicons from '@expo/vector-icons/Ionicons';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from 'AppProviders';
import { AppRoot } from 'AppRoot';
import type { TestApp } from './createTestStore';

/** Renders `element`, by default the whole app with its navigators, over a test store. */
export async function renderWithApp(
  { store, services }: TestApp,
  element: ReactElement = <AppRoot />,
): Promise<void> {
  // As behind the splash screen. Otherwise each icon loads it, and updates outside act().
  await Ionicons.loadFont();
  await renderAsync(
    <AppProviders store={store} services={services}>
      {element}
    </AppProviders>,
  );
}
