/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
