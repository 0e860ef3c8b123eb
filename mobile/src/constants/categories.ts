import type { GlyphName } from 'types/common';
import type { Category } from 'types/domain';

export const CATEGORIES: readonly Category[] = [
  'park',
  'historic',
  'water',
  'cafe',
  'restaurant',
  'viewpoint',
];

export const CATEGORY_ICONS: Record<Category, GlyphName> = {
  park: 'leaf',
  historic: 'monument',
  water: 'water',
  cafe: 'cafe',
  restaurant: 'restaurant',
  viewpoint: 'eye',
};
