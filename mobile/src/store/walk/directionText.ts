import { i18n } from 'i18n';
import type { Turn } from 'tracking/course';
import type { Cue } from 'tracking/guidance';
import type { Units } from 'types/domain';
import { formatShortDistance } from 'utils/format';

/** A nearer turn is spoken without its distance. */
const MIN_SPOKEN_DISTANCE_M = 15;

export function describeTurn({ type, streetName }: Turn): string {
  const turn = i18n.t(`directions.turns.${type}`);
  return streetName ? i18n.t('directions.onto', { turn, streetName }) : turn;
}

/** Writes the unit out, since speech engines read "m" and "mi" inconsistently. */
function formatSpokenDistance(distanceM: number, units: Units): string {
  const { value, unit } = formatShortDistance(distanceM, units);
  const scale =
    unit === i18n.t(`units.shortDistance.${units}`) ? 'short' : 'long';
  return i18n.t(`directions.spokenDistance.${scale}.${units}`, { value });
}

export function describeCue(cue: Cue, units: Units): string {
  switch (cue.type) {
    case 'turn':
      return cue.distanceM < MIN_SPOKEN_DISTANCE_M
        ? describeTurn(cue.turn)
        : i18n.t('directions.spokenTurn', {
            turn: describeTurn(cue.turn),
            distance: formatSpokenDistance(cue.distanceM, units),
          });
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
