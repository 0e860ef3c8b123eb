import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashGuard } from 'components/feedback/CrashGuard';
import { CrashView } from 'components/feedback/CrashView';
import { ToastHost } from 'components/feedback/ToastHost';
import { useActivePalette } from 'hooks/common/useActivePalette';
import { useIncomingLinks } from 'hooks/common/useIncomingLinks';
import { useSplashScreen } from 'hooks/common/useSplashScreen';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { AppNavigator } from 'navigators/AppNavigator';
import { useServices } from 'services/servicesContext';
import { selectSessionStatus } from 'store/session/sessionSlice';
import { launchApp } from 'store/session/sessionThunks';
import { PaletteContext } from 'theme';

export function AppRoot(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const palette = useActivePalette();
  const { isReady } = useSplashScreen();
  const hasLaunchFailed = useAppSelector(selectSessionStatus) === 'failed';
  useIncomingLinks();

  if (!isReady) return null;

  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: palette.page }]}
      >
        <StatusBar style={palette.isDark ? 'light' : 'dark'} />
        <ToastHost>
          <CrashGuard
            onError={(error) => crashReporter.reportUnhandledError(error)}
          >
            {hasLaunchFailed ? (
              <CrashView onRetry={() => dispatch(launchApp())} />
            ) : (
              <AppNavigator />
            )}
          </CrashGuard>
        </ToastHost>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
