/** Lower-cases and strips Latin accents. Hangul stays decomposed, so a half-typed syllable matches. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd');
}

/** Whether `text` contains every word of `query`, ignoring case and Latin accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
