import { normaliseLine, truncateCharacters } from 'utils/userText';

/** At four UTF-8 bytes each, the name stays below the 255-byte limit of file systems. */
const MAX_TITLE_LENGTH = 50;
const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Keeps the letters and digits of `title` in any script. The prefix avoids reserved names such as `CON`. */
export function buildGpxFileName(title: string): string {
  const words = truncateCharacters(normaliseLine(title), MAX_TITLE_LENGTH)
    .split(NON_WORD_CHARACTERS)
    .filter(Boolean);
  return `${['Wend', ...words].join('-')}.gpx`;
}
