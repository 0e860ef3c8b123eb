import type { ReactElement } from 'react';

import { HomeScreen } from 'screens/plan/HomeScreen';
import { SettingsScreen } from 'screens/settings/SettingsScreen';
import { createTabNavigator } from './createTabNavigator';

const Tab = createTabNavigator();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator>
      <Tab.Screen name='Home' component={HomeScreen} />
      <Tab.Screen name='Settings' component={SettingsScreen} />
    </Tab.Navigator>
  );
}
