import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ReplaceWalkDialog } from 'components/walk/ReplaceWalkDialog';
import { WalkNoteDialog } from 'components/walk/WalkNoteDialog';
import { useAppSelector } from 'hooks/common/useStore';
import { ImportScreen } from 'screens/library/ImportScreen';
import { EverywhereScreen } from 'screens/library/EverywhereScreen';
import { RecordingDetailScreen } from 'screens/library/RecordingDetailScreen';
import { OnboardingScreen } from 'screens/onboarding/OnboardingScreen';
import { RoutePreviewScreen } from 'screens/plan/RoutePreviewScreen';
import { StartSearchScreen } from 'screens/plan/StartSearchScreen';
import { AboutScreen } from 'screens/settings/AboutScreen';
import { PrivacyScreen } from 'screens/settings/PrivacyScreen';
import { TermsScreen } from 'screens/settings/TermsScreen';
import { WallpaperScreen } from 'screens/settings/WallpaperScreen';
import { SignInScreen } from 'screens/signIn/SignInScreen';
import { PaywallScreen } from 'screens/subscription/PaywallScreen';
import { SubscriptionScreen } from 'screens/subscription/SubscriptionScreen';
import { FavouriteLineScreen } from 'screens/walk/FavouriteLineScreen';
import { HeadBackScreen } from 'screens/walk/HeadBackScreen';
import { NavigationScreen } from 'screens/walk/NavigationScreen';
import { WalkSummaryScreen } from 'screens/walk/WalkSummaryScreen';
import { WalkTrimScreen } from 'screens/walk/WalkTrimScreen';
import {
  selectHasCompletedOnboarding,
  selectSessionStatus,
} from 'store/session/sessionSlice';
import { usePalette, type Palette } from 'theme';
import type { StackParams } from 'types/navigation';
import { MainTabs } from './MainTabs';
import { ShortcutListener } from './ShortcutListener';

const Stack = createNativeStackNavigator<StackParams>();

function buildNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: { ...DefaultTheme.colors, background: palette.page },
  };
}

export function AppNavigator(): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const hasCompletedOnboarding = useAppSelector(selectHasCompletedOnboarding);
  const isOnboarding = isSignedIn && !hasCompletedOnboarding;
  const isInMainApp = isSignedIn && hasCompletedOnboarding;

  return (
    <NavigationContainer theme={buildNavigationTheme(palette)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {!isSignedIn && <Stack.Screen name='SignIn' component={SignInScreen} />}
        {isOnboarding && (
          <Stack.Screen name='Onboarding' component={OnboardingScreen} />
        )}
        {isInMainApp && (
          <Stack.Group>
            <Stack.Screen name='Tabs' component={MainTabs} />
            <Stack.Screen name='RoutePreview' component={RoutePreviewScreen} />
            <Stack.Screen
              name='RecordingDetail'
              component={RecordingDetailScreen}
            />
            <Stack.Screen name='Import' component={ImportScreen} />
            <Stack.Screen name='Everywhere' component={EverywhereScreen} />
            <Stack.Screen name='Navigation' component={NavigationScreen} />
            <Stack.Screen name='HeadBack' component={HeadBackScreen} />
            <Stack.Screen name='WalkSummary' component={WalkSummaryScreen} />
            {/* The swipe back would take drags from a slider near the left edge. */}
            <Stack.Screen
              name='WalkTrim'
              component={WalkTrimScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen
              name='FavouriteLine'
              component={FavouriteLineScreen}
            />
            <Stack.Screen
              name='Paywall'
              component={PaywallScreen}
              options={{
                animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
                gestureDirection: 'vertical',
              }}
            />
            <Stack.Screen name='Subscription' component={SubscriptionScreen} />
            <Stack.Screen name='Wallpaper' component={WallpaperScreen} />
            <Stack.Screen name='About' component={AboutScreen} />
          </Stack.Group>
        )}
        {isSignedIn && (
          <Stack.Screen name='StartSearch' component={StartSearchScreen} />
        )}
        {/* The key closes these two when the session opens or ends. */}
        <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
          <Stack.Screen name='Terms' component={TermsScreen} />
          <Stack.Screen name='Privacy' component={PrivacyScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isInMainApp && <ShortcutListener />}
      {isInMainApp && <ReplaceWalkDialog />}
      {isInMainApp && <WalkNoteDialog />}
    </NavigationContainer>
  );
}
