export function buildEvent(...lines: string[]) {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

/** An event, or an override of it, with the UID `sync` and the title "Weekly sync". */
export function buildSyncEvent(...lines: string[]) {
  return buildEvent('UID:sync', 'SUMMARY:Weekly sync', ...lines);
}

export function buildCalendar(...components: string[]) {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Madang//Tests//EN',
    ...components,
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

export function buildStartLine(instant: Date) {
  return `DTSTART:${instant.toISOString().replace(/[-:]|\.\d+/g, '')}`;
}
