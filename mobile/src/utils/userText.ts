// The group keeps surrogate pairs. Babel's rewrite of the `u` flag mismatches unpaired ones.
const UNSTORABLE_CHARACTERS =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\u0000-\u0008\u000E-\u001F\u007F-\u009F\uD800-\uDFFF\uFFFE\uFFFF]/g;
const INVISIBLE_TEXT = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]*$/;

/** Returns `text` in NFC, trimmed, with its line breaks as `\n`, and without the characters that XML or the server rejects. */
export function normaliseParagraphs(text: string): string {
  const result = text
    .replace(UNSTORABLE_CHARACTERS, '$1')
    .replace(/\r\n|[\r\v\f]/g, '\n')
    .normalize('NFC')
    .trim();
  return INVISIBLE_TEXT.test(result) ? '' : result;
}

/** Like `normaliseParagraphs`, with each run of whitespace reduced to one space. */
export function normaliseLine(text: string): string {
  return normaliseParagraphs(text).replace(/\s+/g, ' ');
}

export function truncateCharacters(text: string, maxCount: number): string {
  return Array.from(text).slice(0, maxCount).join('').trimEnd();
}

/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
