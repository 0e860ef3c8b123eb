import { i18n } from 'i18n';
import type { Turn } from 'tracking/course';
import type { Cue } from 'tracking/guidance';
import type { HazardType } from 'tracking/hazards';
import type { Units } from 'types/domain';
import { formatShortDistance } from 'utils/format';

/** A nearer turn is spoken without its distance. */
const MIN_SPOKEN_DISTANCE_M = 15;
/** Each is an action of its own, even right after another of its kind. */
const MANOEUVRE_WAY_KINDS: Turn['wayKind'][] = [
  'crossing',
  'roundabout',
  'steps',
];
const EXIT_ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

function describeCrossing(
  { type, streetName, previousStreetName, crossedStreetName }: Turn,
  action: string,
): string {
  const road = crossedStreetName ?? i18n.t('directions.unnamedRoad');
  const isAlongRoad = streetName !== null && streetName === crossedStreetName;
  if (type !== 'straight') {
    const key = isAlongRoad ? 'thenAlong' : 'afterTurn';
    return i18n.t(`directions.crossing.${key}`, { action, road });
  }
  return streetName && streetName !== previousStreetName && !isAlongRoad
    ? i18n.t('directions.crossing.onto', { road, streetName })
    : i18n.t('directions.crossing.straight', { road });
}

function appendStreet(
  action: string,
  { streetName, previousStreetName }: Turn,
): string {
  if (!streetName) return action;
  const key = streetName === previousStreetName ? 'stayOn' : 'onto';
  return i18n.t(`directions.${key}`, { action, streetName });
}

function describeRoundabout(turn: Turn, action: string): string {
  const ordinal = turn.exitNumber && EXIT_ORDINALS[turn.exitNumber - 1];
  const exitAction = ordinal ? i18n.t(`directions.exits.${ordinal}`) : action;
  return appendStreet(
    i18n.t('directions.atRoundabout', { action: exitAction }),
    turn,
  );
}

/** Returns the turn and the way that follows it, in lower case. */
function describeAction(turn: Turn): string {
  const { type, wayKind, streetName } = turn;
  const action = i18n.t(`directions.turns.${type}`);
  if (wayKind === 'roundabout') return describeRoundabout(turn, action);
  if (type === 'turn_around') return action;
  if (wayKind === 'crossing') return describeCrossing(turn, action);
  if (wayKind === 'steps') {
    const key = type === 'straight' ? 'straight' : 'afterTurn';
    return i18n.t(`directions.steps.${key}`, { action });
  }
  return wayKind && !streetName
    ? i18n.t(`directions.ways.${wayKind}`, { action })
    : appendStreet(action, turn);
}

function describeLocatedAction(turn: Turn): string {
  const { landmark, wayKind, crossedStreetName } = turn;
  const action = describeAction(turn);
  if (!landmark || crossedStreetName || wayKind === 'roundabout') return action;
  return landmark.name
    ? i18n.t('directions.atLandmark', { action, name: landmark.name })
    : i18n.t('directions.atUnnamedLandmark', {
        action,
        kind: i18n.t(`placeKinds.${landmark.kind}`).toLowerCase(),
      });
}

export function describeTurn(turn: Turn): string {
  const text = describeLocatedAction(turn);
  return text[0].toUpperCase() + text.slice(1);
}

/** Omits the landmark, and a kind of way that `previousTurn` has just named. */
export function describeFollowingTurn(turn: Turn, previousTurn: Turn): string {
  const isWayRepeated =
    !previousTurn.streetName &&
    turn.wayKind === previousTurn.wayKind &&
    !MANOEUVRE_WAY_KINDS.includes(turn.wayKind);
  const action = describeAction(
    isWayRepeated ? { ...turn, wayKind: null } : turn,
  );
  return i18n.t('directions.then', { action });
}

export function describeHazard(type: HazardType): string {
  return i18n.t(`directions.hazards.${type}`);
}

/** Writes the unit out, since speech engines read "m" and "mi" inconsistently. */
function formatSpokenDistance(distanceM: number, units: Units): string {
  const { value, unit } = formatShortDistance(distanceM, units);
  const scale =
    unit === i18n.t(`units.shortDistance.${units}`) ? 'short' : 'long';
  return i18n.t(`directions.spokenDistance.${scale}.${units}`, { value });
}

function describeTurnCue(
  { turn, followingTurn, distanceM }: Extract<Cue, { type: 'turn' }>,
  units: Units,
): string {
  const text = followingTurn
    ? `${describeTurn(turn)}. ${describeFollowingTurn(followingTurn, turn)}`
    : describeTurn(turn);
  return distanceM < MIN_SPOKEN_DISTANCE_M
    ? text
    : i18n.t('directions.spokenTurn', {
        turn: text,
        distance: formatSpokenDistance(distanceM, units),
      });
}

export function describeCue(cue: Cue, units: Units): string {
  switch (cue.type) {
    case 'turn':
      return describeTurnCue(cue, units);
    case 'hazard':
      return describeHazard(cue.hazardType);
    case 'waypoint':
      return i18n.t('directions.cues.waypoint', { name: cue.name });
    case 'skipped':
    case 'repeated':
      return i18n.t(`directions.cues.${cue.type}`, {
        distance: formatSpokenDistance(cue.distanceM, units),
      });
    default:
      return i18n.t(`directions.cues.${cue.type}`);
  }
}
