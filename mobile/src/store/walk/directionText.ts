import { i18n } from 'i18n';
import type { Turn } from 'tracking/course';
import type { Cue } from 'tracking/guidance';
import type { Units } from 'types/domain';
import { formatShortDistance, joinQuantity } from 'utils/format';

/** A nearer turn is spoken without its distance. */
const MIN_SPOKEN_DISTANCE_M = 15;

export function describeTurn({ type, streetName }: Turn): string {
  const turn = i18n.t(`directions.turns.${type}`);
  return streetName ? i18n.t('directions.onto', { turn, streetName }) : turn;
}

export function describeCue(cue: Cue, units: Units): string {
  switch (cue.type) {
    case 'turn':
      return cue.distanceM < MIN_SPOKEN_DISTANCE_M
        ? describeTurn(cue.turn)
        : i18n.t(`directions.spokenTurn.${units}`, {
            turn: describeTurn(cue.turn),
            distance: formatShortDistance(cue.distanceM, units).value,
          });
    case 'waypoint':
      return i18n.t('directions.cues.waypoint', { name: cue.name });
    case 'skipped':
    case 'repeated':
      return i18n.t(`directions.cues.${cue.type}`, {
        distance: joinQuantity(formatShortDistance(cue.distanceM, units)),
      });
    default:
      return i18n.t(`directions.cues.${cue.type}`);
  }
}
