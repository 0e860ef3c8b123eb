import type { ReactElement } from 'react';

import { HomeScreen } from 'screens/plan/HomeScreen';
import { createTabNavigator } from './createTabNavigator';

const Tab = createTabNavigator();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator>
      <Tab.Screen name='Home' component={HomeScreen} />
    </Tab.Navigator>
  );
}
