import { MAX_FAVOURITE_NAME_LENGTH } from 'constants/limits';
import { truncateCharacters } from '../userText';

/** Returns `name`, or else the first of "name (2)", "name (3)"… that is not in `existingNames`. */
export function createUniqueName(
  name: string,
  existingNames: string[],
): string {
  const names = new Set(existingNames);
  let uniqueName = name;
  for (let number = 2; names.has(uniqueName); number += 1) {
    const suffix = ` (${number})`;
    uniqueName =
      truncateCharacters(name, MAX_FAVOURITE_NAME_LENGTH - suffix.length) +
      suffix;
  }
  return uniqueName;
}
