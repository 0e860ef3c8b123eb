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
