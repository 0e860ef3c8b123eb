import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from 'hooks/common/useStore';
import { selectIsShortcutPending } from 'store/plan/planSlice';

/** Brings Home to the front when the widget's shortcut opens the app; Home then generates. */
export function ShortcutListener(): null {
  const navigation = useNavigation();
  const isShortcutPending = useAppSelector(selectIsShortcutPending);

  useEffect(() => {
    // On a cold start the navigator has no state yet, and opens on Home.
    if (isShortcutPending && navigation.getState()) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  }, [isShortcutPending, navigation]);

  return null;
}
