export const CODE_LENGTH = 6;

const WHOLE_CODE = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/**
 * Reads the code from the field's `text`: typed digits, or a pasted code with
 * spaces or words around it. Input after a complete `previousCode` replaces it.
 */
export function extractCode(text: string, previousCode: string): string {
  const normalisedText = text.normalize('NFKC');
  const addedText = normalisedText.startsWith(previousCode)
    ? normalisedText.slice(previousCode.length)
    : normalisedText;
  const match = WHOLE_CODE.exec(addedText);
  if (match) return match[1] + match[2];

  const digits = normalisedText.replace(/\D/g, '');
  const isReplacing =
    previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH;
  return (isReplacing ? digits.slice(CODE_LENGTH) : digits).slice(
    0,
    CODE_LENGTH,
  );
}
