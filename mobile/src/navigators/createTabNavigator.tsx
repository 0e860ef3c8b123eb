import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

import { ActiveWalkBar } from 'components/walk/ActiveWalkBar';
import type { TabParams } from 'types/navigation';
import { TabBar } from './TabBar';

const ACTIVITY_STATE = { detached: 0, active: 2 } as const;

/**
 * Mounts a tab on its first visit and detaches it while another shows, so that it keeps its
 * map and scroll position. On iOS, `display: 'none'` would destroy its native views.
 */
function TabNavigator({ children }: PropsWithChildren): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(
    TabRouter,
    { children },
  );
  const activeRoute = state.routes[state.index];
  const [visitedKeys, setVisitedKeys] = useState([activeRoute.key]);
  if (!visitedKeys.includes(activeRoute.key)) {
    setVisitedKeys([...visitedKeys, activeRoute.key]);
  }

  return render(
    <View style={styles.fill}>
      <ScreenContainer style={styles.fill}>
        {state.routes
          .filter(({ key }) => visitedKeys.includes(key))
          .map(({ key }) => (
            <Screen
              key={key}
              enabled
              activityState={
                ACTIVITY_STATE[key === activeRoute.key ? 'active' : 'detached']
              }
              aria-hidden={key !== activeRoute.key}
              style={StyleSheet.absoluteFill}
            >
              {descriptors[key].render()}
            </Screen>
          ))}
      </ScreenContainer>
      <ActiveWalkBar isRecordingTab={activeRoute.name === 'Recording'} />
      <TabBar
        activeTab={activeRoute.name as keyof TabParams}
        onSelect={(tab) => navigation.dispatch(TabActions.jumpTo(tab))}
      />
    </View>,
  );
}

export const createTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
