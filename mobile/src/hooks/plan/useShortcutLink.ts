import { useEffect } from 'react';
import { Linking } from 'react-native';

import { GENERATE_URL } from 'constants/appIdentity';
import { useAppDispatch } from 'hooks/common/useStore';
import { shortcutOpened } from 'store/plan/planSlice';

/**
 * Reports the widget's link. It reads the initial URL at each mount, since an Android
 * process can outlive its activity, and the link of a new activity raises no event.
 */
export function useShortcutLink(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    function openUrl(url: string | null): void {
      if (url?.startsWith(GENERATE_URL)) dispatch(shortcutOpened());
    }

    void Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openUrl(url),
    );
    return () => subscription.remove();
  }, [dispatch]);
}
