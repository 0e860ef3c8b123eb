import { about, storedData, privacy, terms } from './about';
import { categories, common, errors, tabs, units } from './common';
import { generation, home, itinerary, startSearch, walkOptions } from './plan';
import {
  elevation,
  placeKinds,
  routeHighlights,
  routePlaces,
  routePreview,
  routeWarnings,
  routeWays,
} from './preview';
import { onboarding, signIn } from './signIn';
import { gpxImport } from './gpxImport';
import { everywhere, highlights, progress } from './history';
import { headBack } from './headBack';
import { map } from './map';
import { offlineMap } from './offline';
import { favourites, library, recordings } from './library';
import {
  homeWidget,
  liveActivity,
  locationDisclosure,
  wallpapers,
} from './native';
import { account, settings, wallpaperPicker } from './settings';
import { paywall, subscription } from './subscription';
import {
  directions,
  guidance,
  recorder,
  walk,
  walkNotices,
  walkSummary,
  walkTrim,
} from './walk';

export const en = {
  about,
  account,
  storedData,
  paywall,
  privacy,
  settings,
  subscription,
  terms,
  wallpaperPicker,
  homeWidget,
  liveActivity,
  locationDisclosure,
  wallpapers,
  categories,
  common,
  errors,
  favourites,
  library,
  recordings,
  gpxImport,
  everywhere,
  highlights,
  progress,
  map,
  offlineMap,
  generation,
  home,
  itinerary,
  walkOptions,
  onboarding,
  elevation,
  placeKinds,
  routeHighlights,
  routePlaces,
  routePreview,
  routeWarnings,
  routeWays,
  signIn,
  startSearch,
  tabs,
  units,
  directions,
  guidance,
  headBack,
  recorder,
  walk,
  walkNotices,
  walkSummary,
  walkTrim,
};
