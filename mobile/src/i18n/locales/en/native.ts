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
