import { useCallback, useEffect } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { refreshLocationPermission } from 'store/location/locationThunks';
import {
  selectIsGenerating,
  selectIsShortcutPending,
  shortcutHandled,
} from 'store/plan/planSlice';
import { generateRoute } from 'store/plan/planThunks';

/** Generates on request, and by itself after the widget's shortcut. */
export function useGeneration(): {
  isGenerating: boolean;
  generateAndPreview: () => Promise<void>;
} {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isGenerating = useAppSelector(selectIsGenerating);
  const isShortcutPending = useAppSelector(selectIsShortcutPending);

  const generateAndPreview = useCallback(async () => {
    if ((await dispatch(generateRoute())) && navigation.isFocused()) {
      navigation.navigate('RoutePreview');
    }
  }, [dispatch, navigation]);

  useEffect(() => {
    if (!isShortcutPending) return;
    dispatch(shortcutHandled());
    void dispatch(refreshLocationPermission()).then(generateAndPreview);
  }, [dispatch, generateAndPreview, isShortcutPending]);

  return { isGenerating, generateAndPreview };
}
