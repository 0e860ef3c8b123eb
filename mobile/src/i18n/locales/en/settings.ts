export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  units: 'Units',
  unitNames: { km: 'Kilometres', mi: 'Miles' },
  routes: 'Routes',
  preferredPlaces: 'Preferred places',
  preferredPlacesDetail: 'Pick none for a bit of everything',
  walking: 'Walking',
  autoRecord: 'Auto-record',
  autoRecordDetail: 'Starts when you set off',
  sensitivity: 'Auto-record sensitivity',
  sensitivityDetail: 'Starts once you keep up {{speed}}',
  sensitivities: { low: 'Low', medium: 'Medium', high: 'High' },
  voiceCues: 'Voice cues',
  voiceCuesDetail: 'Hear each turn as you navigate',
  account: 'Account',
  linkFailed: 'Couldn’t open that page.',
} as const;

export const wallpaperPicker = {
  title: 'Widget wallpaper',
  listLabel: 'Wallpapers',
  lockedLabel: '{{name}}, needs Wend Plus',
  lockedBadge: 'Plus',
  hint: 'To add the widget, touch and hold your home screen, then find Wend among the widgets.',
} as const;

export const account = {
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your walks and favourites will be here when you sign in again.',
  signOutAnyway: 'Sign out anyway',
  unsyncedTitle_one: '{{count}} change isn’t backed up',
  unsyncedTitle_other: '{{count}} changes aren’t backed up',
  unsyncedDetail:
    'Walks and favourites that aren’t backed up stay on this phone only, until you sign in here again. Removing Wend would lose them.',
  unsavedWalkTitle: 'You have a walk that isn’t saved',
  unsavedWalkDetail:
    'Recording stops when you sign out. The walk so far stays on this phone.',
  delete: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'This erases {{email}} and all its walks, notes, favourites and settings, from this phone and Wend’s server.',
  deleteAcknowledgement: 'I understand this can’t be undone',
  billingTitle: 'Store billing continues',
  billingDetail:
    'Deleting your account doesn’t cancel a Wend Plus subscription. Cancel it in your store account first.',
  deleteConfirm: 'Delete for good',
  deleted: 'Your account has been deleted',
} as const;
