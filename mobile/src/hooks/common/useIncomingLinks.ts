import { useEffect } from 'react';
import { Linking } from 'react-native';

import { GENERATE_URL } from 'constants/appIdentity';
import { useAppDispatch } from 'hooks/common/useStore';
import { fileOpened } from 'store/gpxImport/gpxImportSlice';
import { shortcutOpened } from 'store/plan/planSlice';

const FILE_URL_PATTERN = /^(content|file):/;

/**
 * Reports the widget's link, and a file from "Open with". It reads the initial URL at each mount, since an Android
 * process can outlive its activity, and the link of a new activity raises no event.
 */
export function useIncomingLinks(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    function openUrl(url: string | null): void {
      if (url?.startsWith(GENERATE_URL)) dispatch(shortcutOpened());
      else if (url && FILE_URL_PATTERN.test(url)) dispatch(fileOpened(url));
    }

    void Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openUrl(url),
    );
    return () => subscription.remove();
  }, [dispatch]);
}
