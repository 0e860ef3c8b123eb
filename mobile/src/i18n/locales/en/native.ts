export const wallpapers = {
  meadow: 'Meadow',
  harbour: 'Harbour',
  autumn: 'Autumn',
  winter: 'Winter',
  dusk: 'Dusk',
  summit: 'Summit',
} as const;

export const homeWidget = {
  description: 'Your last walk, and a shortcut to the next one.',
  lastWalk: 'Last walk',
  noWalks: 'No walks yet',
  invitation: 'Let’s go',
  generate: 'Generate',
} as const;

export const liveActivity = {
  channelName: 'Walk progress',
} as const;

/** The reasons in the iOS permission prompts, which the app config reads. */
export const permissions = {
  locationWhenInUse:
    'Wend uses your location to start routes where you are, guide you along them and record your walks.',
  locationAlways:
    'Wend keeps guiding you and recording your walk while your phone is locked or in your pocket.',
  motion:
    'Wend measures your walks by location, and doesn’t read your motion activity.',
} as const;

export const locationDisclosure = {
  title: 'Location in the background',
  message:
    'Wend collects your location to guide you and record your walk, even when the app is closed or not in use. With Auto-record on, it also uses it to notice when you start walking. The walks you save are backed up to your account.\n\nOn the next screen, choose “Allow all the time”.',
  accept: 'Continue',
  decline: 'Not now',
} as const;
