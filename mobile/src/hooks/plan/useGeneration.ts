import { useCallback, useEffect, useState } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { refreshLocationPermission } from 'store/location/locationThunks';
import {
  selectIsGenerating,
  selectIsShortcutPending,
  shortcutHandled,
} from 'store/plan/planSlice';
import { generateRoute } from 'store/plan/planThunks';
import type { RequestChanges } from 'types/plan';

interface Generation {
  isGenerating: boolean;
  /** A route arrived while another screen had focus, and has not been opened. */
  isPreviewPending: boolean;
  generateAndPreview: (changes?: RequestChanges) => Promise<void>;
  openPreview: () => void;
  dismissPreview: () => void;
}

/** Generates on request, and by itself after the widget's shortcut. */
export function useGeneration(): Generation {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isGenerating = useAppSelector(selectIsGenerating);
  const isShortcutPending = useAppSelector(selectIsShortcutPending);
  const [isPreviewPending, setIsPreviewPending] = useState(false);

  const generateAndPreview = useCallback(
    async (changes?: RequestChanges) => {
      setIsPreviewPending(false);
      if (!(await dispatch(generateRoute(changes)))) return;
      if (navigation.isFocused()) navigation.navigate('RoutePreview');
      else setIsPreviewPending(true);
    },
    [dispatch, navigation],
  );

  useEffect(() => {
    if (!isShortcutPending) return;
    dispatch(shortcutHandled());
    void dispatch(refreshLocationPermission()).then(() => generateAndPreview());
  }, [dispatch, generateAndPreview, isShortcutPending]);

  return {
    isGenerating,
    isPreviewPending,
    generateAndPreview,
    openPreview() {
      setIsPreviewPending(false);
      navigation.navigate('RoutePreview');
    },
    dismissPreview: () => setIsPreviewPending(false),
  };
}
