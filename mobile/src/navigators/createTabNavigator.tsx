import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveWalkBar } from 'components/walk/ActiveWalkBar';
import type { TabParams } from 'types/navigation';
import { TabBar } from './TabBar';

/** Mounts a tab on its first visit and keeps it mounted, so that it keeps its scroll position. */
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
      <View style={styles.fill}>
        {state.routes
          .filter(({ key }) => visitedKeys.includes(key))
          .map(({ key }) => (
            <View
              key={key}
              style={[styles.fill, key !== activeRoute.key && styles.hidden]}
            >
              {descriptors[key].render()}
            </View>
          ))}
      </View>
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
  hidden: { display: 'none' },
});
