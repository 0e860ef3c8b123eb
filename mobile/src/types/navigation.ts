import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Route } from './domain';
import type { RecordingWithPoints } from './library';
import type { PlaceRole } from './plan';

/** The action that opened the Paywall, which resumes it after a purchase. */
export type LockedAction =
  | { type: 'distance'; requestedKm: number }
  | { type: 'favourite'; route: Route }
  | { type: 'wallpaper'; wallpaperId: string };

export type TabParams = {
  Home: undefined;
  Favourites: undefined;
  Recording: undefined;
  Recordings: undefined;
  Settings: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Finds the start without `placeRole`. */
  StartSearch: { placeRole: PlaceRole } | undefined;
  /** Shows the favourite's local copy, or the generated route without `favouriteId`. */
  RoutePreview: { favouriteId?: string } | undefined;
  Navigation: undefined;
  HeadBack: undefined;
  WalkSummary: { walkId: string };
  WalkTrim: { walkId: string };
  /** Shows the `route` made from `recording` before it becomes a favourite. */
  FavouriteLine: { route: Route; recording: RecordingWithPoints };
  Everywhere: undefined;
  RecordingDetail: { recordingId: string };
  /** `fileUri` is a file from "Open with". */
  Import: { fileUri: string } | undefined;
  Paywall: { lockedAction?: LockedAction } | undefined;
  Subscription: undefined;
  Wallpaper: undefined;
  About: undefined;
  Terms: undefined;
  Privacy: undefined;
};
