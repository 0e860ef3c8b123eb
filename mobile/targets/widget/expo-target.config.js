const { APP_GROUP_ID } = require('../../src/constants/appIdentity');
const { WALLPAPERS } = require('../../src/constants/wallpapers');
const { DARK_PALETTE, LIGHT_PALETTE } = require('../../src/theme/palettes');

const wallpaperImages = Object.fromEntries(
  WALLPAPERS.map(({ id }) => [
    id,
    { '3x': `../../assets/wallpapers/${id}.png` },
  ]),
);

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'WendWidget',
  displayName: 'Wend',
  // The app's own minimum; the plugin's default is 18.0.
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
  colors: {
    brand: LIGHT_PALETTE.action,
    brandOnDark: DARK_PALETTE.action,
    wallpaperText: LIGHT_PALETTE.text,
  },
  images: {
    ...wallpaperImages,
    logoMark: { '3x': '../../assets/live-activity-icon.png' },
  },
};
