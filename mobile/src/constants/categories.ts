import type { IconName } from 'types/common';
import type { Category } from 'types/domain';

export const CATEGORIES: readonly Category[] = [
  'park',
  'historic',
  'water',
  'cafe',
  'restaurant',
  'viewpoint',
];

export const CATEGORY_ICONS: Record<Category, IconName> = {
  park: 'leaf',
  historic: 'library',
  water: 'water',
  cafe: 'cafe',
  restaurant: 'restaurant',
  viewpoint: 'eye',
};
