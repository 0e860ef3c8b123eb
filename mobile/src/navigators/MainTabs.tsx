import type { ReactElement } from 'react';

import { useOpenedFile } from 'hooks/gpxImport/useOpenedFile';
import { usePendingSummary } from 'hooks/walk/usePendingSummary';
import { FavouritesScreen } from 'screens/library/FavouritesScreen';
import { RecordingsScreen } from 'screens/library/RecordingsScreen';
import { HomeScreen } from 'screens/plan/HomeScreen';
import { SettingsScreen } from 'screens/settings/SettingsScreen';
import { RecordingScreen } from 'screens/walk/RecordingScreen';
import { createTabNavigator } from './createTabNavigator';

const Tab = createTabNavigator();

export function MainTabs(): ReactElement {
  usePendingSummary();
  useOpenedFile();
  return (
    <Tab.Navigator>
      <Tab.Screen name='Home' component={HomeScreen} />
      <Tab.Screen name='Favourites' component={FavouritesScreen} />
      <Tab.Screen name='Recordings' component={RecordingsScreen} />
      <Tab.Screen name='Settings' component={SettingsScreen} />
      <Tab.Screen name='Recording' component={RecordingScreen} />
    </Tab.Navigator>
  );
}
