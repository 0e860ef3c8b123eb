export const walk = {
  states: {
    idle: 'Ready to record',
    armed: 'Waiting for you to walk',
    recording: 'Recording',
    navigating: 'Following your route',
    offRoute: 'Off route',
    wrongWay: 'Wrong way',
    riding: 'On a ride, which isn’t counted',
    arrived: 'You’ve arrived',
    paused: 'Paused',
    finished: 'Finished',
  },
  service: {
    title: 'Wend is using your location',
    body: 'This keeps your walk recording while the phone is locked.',
  },
  distanceLeft: '{{distance}} left',
  distance: 'Distance',
  pause: 'Pause',
  resume: 'Resume',
  recentre: 'Recentre the map',
  showDirectionUp: 'Turn the map to my direction',
  showNorthUp: 'Turn the map to north',
  note: {
    add: 'Add note',
    title: 'Add a note',
    field: 'Note',
    placeholder: 'What’s here?',
    save: 'Save note',
    added: 'Note added',
    addedWithoutPosition: 'Note added, but not on the map: no GPS signal',
  },
  bar: {
    unsaved: 'Walk not saved yet',
    review: 'Review',
    open: 'Open',
  },
  replace: {
    title: 'You’re already on a walk',
    message:
      'Starting this route ends that walk. What you’ve walked so far is saved to Recordings.',
    confirm: 'Save and start this route',
    cancel: 'Keep my current walk',
  },
} as const;

export const walkNotices = {
  openSettings: 'Open settings',
  undetermined: {
    title: 'Wend needs your location',
    detail: 'It’s used to guide you and to draw the path you walk.',
    action: 'Allow location',
  },
  denied: {
    title: 'Location is off for Wend',
    detail:
      'Recording and navigation need it. Allow location in your phone’s settings.',
    action: 'Open settings',
  },
  approximate: {
    title: 'Turn on precise location',
    detail: 'An approximate location can’t tell which path you’re on.',
    action: 'Open settings',
  },
  whileUsing: {
    title: 'Recording stops in the background',
    detail: 'Allow location all the time to walk with your phone locked.',
    action: 'Allow all the time',
  },
  updatesFailed: {
    title: 'Wend can’t get your location',
    detail: 'Check that location services are on for this phone.',
  },
  weakSignal: {
    title: 'Weak GPS signal',
    detail: 'Your path continues when it returns.',
  },
  writeFailed: {
    title: 'This walk isn’t being stored',
    storage:
      'Free up space on your phone, and keep Wend open until you’ve saved it.',
    unexpected: 'Something went wrong. Keep Wend open until you’ve saved it.',
  },
} as const;

export const directions = {
  turns: {
    straight: 'continue straight',
    slight_left: 'bear left',
    left: 'turn left',
    sharp_left: 'turn sharp left',
    slight_right: 'bear right',
    right: 'turn right',
    sharp_right: 'turn sharp right',
    turn_around: 'turn around',
  },
  onto: '{{action}} onto {{streetName}}',
  stayOn: '{{action}} to stay on {{streetName}}',
  ways: {
    street: '{{action}} onto the street',
    pavement: '{{action}} along the pavement',
    pedestrian_street: '{{action}} onto the pedestrian street',
    service_road: '{{action}} onto the lane',
    path: '{{action}} onto the path',
    cycleway: '{{action}} onto the cycle path',
    track: '{{action}} onto the track',
    bridge: '{{action}} over the bridge',
    tunnel: '{{action}} through the passage',
  },
  steps: {
    straight: 'take the steps',
    afterTurn: '{{action}} and take the steps',
  },
  crossing: {
    straight: 'cross {{road}}',
    onto: 'cross {{road}} and continue onto {{streetName}}',
    afterTurn: '{{action}} and cross {{road}}',
    thenAlong: 'cross {{road}} and {{action}} along it',
  },
  unnamedRoad: 'the road',
  atRoundabout: '{{action}} at the roundabout',
  exits: {
    first: 'take the first exit',
    second: 'take the second exit',
    third: 'take the third exit',
    fourth: 'take the fourth exit',
    fifth: 'take the fifth exit',
  },
  atLandmark: '{{action}} at {{name}}',
  atUnnamedLandmark: '{{action}} at the {{kind}}',
  then: 'Then {{action}}',
  hazards: {
    steps: 'Take care: steps or a stile ahead',
    ford: 'Take care: ford ahead',
    fast_road: 'Take care: fast road ahead',
    steep: 'Take care: steep slope ahead',
    unlit: 'Take care: unlit stretch ahead',
  },
  spokenTurn: 'In {{distance}}: {{turn}}',
  spokenDistance: {
    short: { km: '{{value}} metres', mi: '{{value}} feet' },
    long: { km: '{{value}} kilometres', mi: '{{value}} miles' },
  },
  cues: {
    waypoint: 'You’ve reached {{name}}',
    offRoute: 'You’re off the route',
    backOnRoute: 'You’re back on the route',
    wrongWay: 'You’re walking back along the route. Turn around to continue.',
    skipped: 'This skips {{distance}} of the route.',
    repeated: 'This repeats {{distance}} of the route.',
    reversed: 'You’re walking the loop the other way. Directions are updated.',
    arrival: 'You’ve arrived',
  },
} as const;

export const guidance = {
  banner: {
    unavailable: 'Can’t guide you',
    unavailableDetail: 'Wend needs your location',
    searching: 'Finding you…',
    searchingDetail: 'Waiting for a GPS signal',
    pausedDetail: 'Resume when you’re ready',
    arrivedDetail: 'Finish to see your walk',
    offRouteDetail: 'You’ve left the orange line',
    skips: 'This skips {{distance}} of the route',
    repeats: 'This repeats {{distance}} of the route',
    wrongWayDetail: 'Turn around to continue, or tap Head back',
    riding: 'On a ride',
    ridingDetail: 'This part isn’t counted',
    now: 'Now',
    lastLeg: 'Follow the route to the finish',
    pathBack: 'Follow the green path back',
    returnTurn: 'In {{distance}}: {{turn}}',
    directLine: 'Straight line back, not a path',
  },
  mute: 'Mute voice cues',
  unmute: 'Turn on voice cues',
  speed: 'Speed',
  ofTotal: 'of {{total}}',
  timeLeft: 'Time left',
  backAt: 'Back at {{time}}',
  arriveAt: 'Arrive at {{time}}',
  placeAhead: '{{name}} in {{distance}}',
  nextPlace: 'Next place: {{text}}',
  progress: 'Route progress',
  returnToRoute: 'Return to route',
  finish: 'Finish',
} as const;

export const recorder = {
  mode: 'Recording mode',
  auto: 'Auto',
  manual: 'Manual',
  start: 'Start',
  stop: 'Stop',
  time: 'Time: {{time}}',
  pace: 'Pace',
  autoHint: 'Recording starts by itself once you’ve walked for 20 seconds.',
  autoPausedHint: 'Resumes when you move, ends after 20 min.',
  openNavigation: 'Open navigation',
} as const;

export const walkSummary = {
  titles: {
    morning: '{{weekday}} morning walk',
    afternoon: '{{weekday}} afternoon walk',
    evening: '{{weekday}} evening walk',
    night: '{{weekday}} night walk',
  },
  period: '{{date}} · {{start}} to {{end}}',
  duration: 'Duration',
  averageSpeed: 'Average speed',
  stops: 'Not counting {{duration}} of stops',
  interruptions: 'Not counting {{duration}} of stops and gaps',
  splits: { km: 'Pace by kilometre', mi: 'Pace by mile' },
  split: '{{distance}}: {{pace}}',
  editNote: 'Edit note: {{text}}',
  save: 'Save recording',
  saved: 'Walk saved',
  saveAsFavourite: 'Save as favourite route',
  savedAsFavourite: 'Saved as favourite',
  trim: 'Trim',
  trimmed: '{{distance}} trimmed off',
  ride: {
    title_one: 'A ride is left out',
    title_other: '{{count}} rides are left out',
    detail: '{{distance}} in {{duration}} was too fast to be on foot.',
  },
  gap: {
    title_one: 'A gap is left out',
    title_other: '{{count}} gaps are left out',
    detail:
      'Wend had no position for {{duration}}, while you moved {{distance}}.',
  },
  favouriteLine: {
    title: 'Save this route?',
    detail: 'The orange line is what will be saved: {{distance}}.',
    dropped: '{{distance}} is left out',
    droppedDetail: 'A long gap separates it from the rest. It’s shown in blue.',
    straight: '{{distance}} is a straight line',
    straightDetail:
      'It crosses a gap in your recording, and may not follow a path.',
    save: 'Save this route',
  },
  noMovement: {
    title: 'No movement recorded',
    detail: 'You stayed in one spot, or your phone had no GPS signal.',
  },
  recovered: {
    title: 'Walk recovered',
    detail: 'Wend closed before you saved it.',
  },
  signOut: {
    title: 'Walk kept for you',
    detail: 'You were signed out before you saved it.',
  },
  timeout: {
    title: 'This walk ended by itself',
    detail: 'You’d stopped for more than 20 minutes.',
  },
  discard: {
    title: 'Discard this walk?',
    message: 'Its path and notes are deleted for good.',
    confirm: 'Discard walk',
    cancel: 'Keep it',
    failed: 'Couldn’t discard that. Please try again.',
  },
} as const;

export const walkTrim = {
  title: 'Trim this walk',
  kept: 'Keeps {{distance}} · {{duration}}',
  start: 'Start',
  end: 'End',
  removed: '{{time}} · {{distance}} off',
  reset: 'Reset',
  done: 'Done',
} as const;
