import { i18n } from 'i18n';
import type { RecentPlace } from 'types/plan';

function describeKind({ placeType, category, kind }: RecentPlace): string {
  if (placeType) return i18n.t(`startSearch.types.${placeType}`);
  if (category) return i18n.t(`categories.singular.${category}`);
  return i18n.t(`startSearch.kinds.${kind}`);
}

/** "Station · Kluuvi, Helsinki". */
export function describePlace(place: RecentPlace): string {
  return [describeKind(place), place.detail].filter(Boolean).join(' · ');
}
