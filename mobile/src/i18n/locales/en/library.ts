export const library = {
  closeSearch: 'Close search',
  deleteFailed: 'Couldn’t delete that. Please try again.',
  exportFailed: 'Couldn’t share the GPX file. Please try again.',
  firstSyncDetail:
    'Any that you’ve backed up appear as soon as Wend can connect.',
  loadFailed: 'Couldn’t open this',
  loadFailedDetail: 'Nothing has been deleted.',
  noResults: 'Nothing matches “{{text}}”',
  notBackedUp: 'Not backed up',
  options: 'Options for {{name}}',
  summaryUnsynced: '{{items}}, {{unsyncedCount}} not backed up',
  backupDetail: {
    needsSubscription:
      'Free accounts can save and rename {{maxCount}} favourites. This change stays on this phone until you delete another or get Wend Plus.',
    overQuota:
      'Your account’s backup is full. This is safe on this phone; delete walks or favourites you no longer need to make room.',
    rateLimited:
      'Your account has sent a lot of changes in a short time. This is safe on this phone, and Wend will back it up by itself later.',
    rejected:
      'The server didn’t accept this change. It’s safe on this phone, and Wend tries again whenever you open it.',
  },
} as const;

export const favourites = {
  title: 'Favourites',
  count_one: '{{count}} route',
  count_other: '{{count}} routes',
  summaryBackedUp: '{{items}}, backed up and on this phone',
  empty: 'No favourites yet — generate a route and tap the star.',
  emptyAction: 'Plan a walk',
  firstSync: 'Looking for your favourites',
  search: 'Search favourites',
  noResultsDetail: 'Try a word from a favourite’s name.',
  notWalked: 'Not walked yet',
  walkedToday: 'Walked today',
  walkedYesterday: 'Walked yesterday',
  walkedOnWeekday: 'Walked on {{weekday}}',
  walkedOnDate: 'Walked {{date}}',
  rename: 'Rename',
  renameTitle: 'Rename favourite',
  nameLabel: 'Name',
  deleteTitle: 'Delete this favourite?',
  deleteMessage: '“{{name}}” will be removed from all your phones.',
  finalRemovalMessage:
    'Free accounts keep {{maxCount}} favourites, so you won’t be able to save it again.',
  readOnly: 'Read-only',
  readOnlyTitle: 'Some favourites are read-only',
  readOnlyDetail:
    'You can walk or delete any of them. Without Wend Plus, only your {{maxCount}} oldest can be renamed, and you can’t add more.',
  subscribe: 'See Wend Plus',
  saved: 'Saved to favourites',
  removed: 'Removed from favourites',
  undo: 'Undo',
  restored: 'Back in favourites',
  deletedElsewhere:
    'This favourite was deleted on another phone, so it can’t be renamed.',
  walkTooShort: 'This walk is too short to make a route.',
} as const;

export const recordings = {
  title: 'Recordings',
  count_one: '{{count}} walk',
  count_other: '{{count}} walks',
  summaryBackedUp: '{{items}}, backed up',
  empty: 'No walks recorded.',
  emptyDetail: 'Walks that you save appear here, with their maps and notes.',
  emptyAction: 'Record your first walk',
  firstSync: 'Looking for your walks',
  search: 'Search walks and notes',
  noResultsDetail: 'Try a word from a walk’s name or from one of its notes.',
  today: 'Today',
  yesterday: 'Yesterday',
  rename: 'Rename walk',
  renameDeleted:
    'This walk was deleted on another phone, so it can’t be renamed.',
  noteCount_one: '{{count}} note',
  noteCount_other: '{{count}} notes',
  deleteWalk: 'Delete walk',
  deleteTitle: 'Delete this walk?',
  deleteMessage:
    'Its map and notes will be removed from all your phones. This can’t be undone.',
  detailTitle: 'Walk',
  deleted: 'This walk has been deleted',
  deletedElsewhere:
    'This walk was deleted on another phone, so the note can’t be saved. Copy the text if you want to keep it.',
  backToList: 'Back to Recordings',
  traceMissing: 'The map of this walk isn’t on this phone yet',
  traceMissingDetail:
    'It downloads as soon as Wend can connect. You can edit the notes then.',
  noteSaved: 'Note saved',
  editNote: 'Edit note',
  deleteNote: 'Delete note',
  deleteNoteTitle: 'Delete this note?',
} as const;
