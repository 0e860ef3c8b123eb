/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Removes the differences of case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}

export function splitSearchTerms(searchText: string): string[] {
  return foldText(searchText)
    .split(/[\s-]+/)
    .filter(Boolean);
}

/** `terms` must be folded. */
export function containsAllTerms(text: string, terms: string[]): boolean {
  const foldedText = foldText(text);
  return terms.every((term) => foldedText.includes(term));
}
