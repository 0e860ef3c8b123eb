import { categories, common, errors, tabs, units } from './common';
import { generation, home, routePreview, startSearch } from './plan';
import { onboarding, signIn } from './signIn';
import { map } from './map';
import { favourites, library, recordings } from './library';
import { homeWidget, liveActivity, wallpapers } from './native';

export const en = {
  homeWidget,
  liveActivity,
  wallpapers,
  categories,
  common,
  errors,
  favourites,
  library,
  recordings,
  map,
  generation,
  home,
  onboarding,
  routePreview,
  signIn,
  startSearch,
  tabs,
  units,
};
