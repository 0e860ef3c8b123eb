import { Platform } from 'react-native';

export const OPENSTREETMAP_COPYRIGHT_URL =
  'https://www.openstreetmap.org/copyright';
export const OPENSTREETMAP_FEEDBACK_URL =
  'https://www.openstreetmap.org/fixthemap';
export const MAPBOX_CREDITS_URL = 'https://www.mapbox.com/about/maps';
export const GEONAMES_URL = 'https://www.geonames.org/';
export const ELEVATION_CREDITS_URL =
  'https://registry.opendata.aws/copernicus-dem/';

export const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});
