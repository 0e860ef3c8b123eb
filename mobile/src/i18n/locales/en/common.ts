export const common = {
  back: 'Back',
  cancel: 'Cancel',
  characterCount: '{{characterCount}} of {{maxLength}}',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  discard: 'Discard',
  loading: 'Loading…',
  save: 'Save',
  toggleSheet: 'Show more or less',
  tooLong: 'Keep it to {{maxLength}} characters',
  tryAgain: 'Try again',
  unsavedText: 'What you typed isn’t saved yet.',
} as const;

export const errors = {
  noConnection: 'No connection, try again',
  rateLimited: 'Too many requests. Wait a little, then try again.',
  saveFailed: 'Couldn’t save that. Please try again.',
  unexpected: 'Something went wrong. Please try again.',
  crashTitle: 'Something went wrong',
  crashDetail: 'Your walks and favourites are still on this phone.',
  crashAction: 'Back to Wend',
} as const;

export const tabs = {
  Home: 'Home',
  Favourites: 'Favourites',
  Recording: 'Record a walk',
  Recordings: 'Recordings',
  Settings: 'Settings',
} as const;

export const categories = {
  plural: {
    park: 'Parks',
    historic: 'Historic',
    water: 'Water',
    cafe: 'Cafés',
    restaurant: 'Restaurants',
    viewpoint: 'Viewpoints',
  },
  singular: {
    park: 'Park',
    historic: 'Historic',
    water: 'Water',
    cafe: 'Café',
    restaurant: 'Restaurant',
    viewpoint: 'Viewpoint',
  },
} as const;

export const units = {
  distance: { km: 'km', mi: 'mi' },
  shortDistance: { km: 'm', mi: 'ft' },
  speed: { km: 'km/h', mi: 'mph' },
  pace: { km: '/km', mi: '/mi' },
  seconds: 's',
  minutes: 'min',
  hours: 'h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  percent: '%',
} as const;
