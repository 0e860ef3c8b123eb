import { categories, common, errors, tabs, units } from './common';
import { map } from './map';
import { homeWidget, liveActivity, wallpapers } from './native';

export const en = {
  homeWidget,
  liveActivity,
  wallpapers,
  categories,
  common,
  errors,
  map,
  tabs,
  units,
};
