export const gpxImport = {
  open: 'Import GPX files',
  title: 'Import',
  introTitle: 'Bring your walks with you',
  introDetail:
    'Choose GPX files from another app or a watch. Recorded tracks join your recordings, and planned routes become favourites. You see each one first.',
  choose: 'Choose files',
  chooseMore: 'Choose more files',
  reading: 'Reading file {{position}} of {{total}}',
  saving: 'Importing {{position}} of {{total}}',
  importItems_one: 'Import',
  importItems_other: 'Import {{count}} items',
  done: 'Done',
  remove: 'Leave out {{title}}',
  seePlans: 'See plans for unlimited favourites',
  route: 'Route',
  unnamedFile: 'This file',
  unnamedRoute: 'Imported route',
  readFailed: "Couldn't open those files. Please try again.",
  leftOut: {
    recording: '{{distance}} of rides and gaps left out',
    route: '{{distance}} of separate parts left out',
  },
  status: {
    recording: {
      duplicate: 'Already in your recordings',
      imported: 'Added to Recordings',
    },
    route: {
      duplicate: 'Already a favourite',
      imported: 'Added to Favourites',
    },
    limitReached: 'Your free favourites are full',
    saveFailed: "Couldn't be saved on this phone",
  },
  errors: {
    unreadable:
      "Wend couldn't read it. Save it to this phone as UTF-8 GPX, then choose it again.",
    tooLarge:
      "It's larger than {{maxMegabytes}} MB. Export the walks as separate files.",
    emptyFile: "It's empty. Export it again.",
    notUtf8:
      "It isn't saved as UTF-8 text. Export it again, or save it as UTF-8.",
    notGpx:
      "It isn't a GPX file. Unzip it, or export it as GPX from the other app.",
    malformed: "It's damaged or cut off at line {{line}}. Export it again.",
    hasEntities:
      "It defines its own XML entities, which Wend doesn't accept. Export it again.",
    invalidCoordinate:
      "The position at line {{line}} isn't a valid latitude and longitude.",
    invalidTime:
      "The time at line {{line}} isn't written like 2026-06-01T09:30:00Z.",
    noLines: 'It has no track or route.',
    tooManyPoints:
      'It has more than {{maxPointCount, number}} points. Split it into shorter tracks.',
    tooShort: "It's too short to be a walk.",
    tooLong: "It's longer than {{maxDistance}}. Split it into stages.",
    onlyRide: "It's too fast to be a walk. It looks like a ride.",
  },
} as const;
