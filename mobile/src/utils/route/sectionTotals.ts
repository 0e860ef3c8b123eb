import type { Section } from 'types/domain';

/** A smaller share rounds to 0%. */
export const MIN_SHOWN_RATIO = 0.005;

export interface SectionTotal<Value> {
  value: Value;
  distanceM: number;
  /** Of the whole route, including the sections whose value is unknown. */
  ratio: number;
}

function sumDistanceM(sections: Section[]): number {
  return sections.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
}

/** Returns the total of each of `values` that has a share worth showing, in that order. */
export function sumSections<Field extends 'surface' | 'traffic'>(
  sections: Section[],
  field: Field,
  values: NonNullable<Section[Field]>[],
): SectionTotal<NonNullable<Section[Field]>>[] {
  const lengthM = sumDistanceM(sections);
  return values
    .map((value) => {
      const distanceM = sumDistanceM(
        sections.filter((section) => section[field] === value),
      );
      return { value, distanceM, ratio: distanceM / lengthM };
    })
    .filter(({ ratio }) => ratio >= MIN_SHOWN_RATIO);
}
