const TIME_PATTERN = /^(\d{1,2}?)(?:[:.]?(\d{2}))?$/;

/** Reads `9`, `930`, `9:30` or `0930` as a 24-hour `HH:mm`. Returns `null` for anything else. */
export function parseTime(text: string): string | null {
  const [, hours, minutes = '00'] = TIME_PATTERN.exec(text.normalize('NFKC').trim()) ?? [];
  if (hours === undefined || Number(hours) > 23 || Number(minutes) > 59) return null;
  return `${hours.padStart(2, '0')}:${minutes}`;
}
