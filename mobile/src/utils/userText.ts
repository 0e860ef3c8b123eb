// With the `u` flag the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS =
  /[\u0000-\u0008\u000E-\u001F\u007F-\u009F\uD800-\uDFFF\uFFFE\uFFFF]/gu;
const INVISIBLE_TEXT = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]*$/u;

/** Returns `text` in NFC, trimmed, without control characters, and with its line breaks as `\n`. */
export function normaliseParagraphs(text: string): string {
  const result = text
    .replace(UNSTORABLE_CHARACTERS, '')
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
