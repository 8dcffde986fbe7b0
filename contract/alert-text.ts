import { ALERT_LABELS } from './alert-labels';
import { type Alert, type EventAlert, isAllDay } from './alerts';
import type { Language } from './languages';

/** `timeZone` defaults to the device's. */
export type AlertLocale = { language: Language; timeZone?: string };

type AlertDescription = { heading: string; title: string; details: string[]; url?: string };

const DATE_OPTIONS = { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZoneName: 'short' } as const;

function formatStart(start: string, { language, timeZone }: AlertLocale): string {
  if (!isAllDay(start))
    return new Date(start).toLocaleString(language, { ...DATE_OPTIONS, ...TIME_OPTIONS, timeZone });
  // A date parses as midnight UTC, and is the same day for every reader.
  const date = new Date(start).toLocaleDateString(language, { ...DATE_OPTIONS, timeZone: 'UTC' });
  return `${date} · ${ALERT_LABELS[language].allDay}`;
}

function describeEvent(alert: EventAlert, locale: AlertLocale): AlertDescription {
  const { type, title, location, start, previousStart, isRecurring } = alert;
  const labels = ALERT_LABELS[locale.language];
  const details = [formatStart(start, locale)];
  if (previousStart) details.push(`${labels.previousStart}: ${formatStart(previousStart, locale)}`);
  if (isRecurring) details.push(labels.recurring);
  if (location) details.push(location);
  return {
    heading: type === 'event_reminder' && isAllDay(start) ? labels.allDayReminder : labels[type],
    title: title === null ? labels.privateEvent : title || labels.untitledEvent,
    details,
  };
}

export function describeAlert(alert: Alert, locale: AlertLocale): AlertDescription {
  const labels = ALERT_LABELS[locale.language];
  const heading = labels[alert.type];
  switch (alert.type) {
    case 'test':
      return { heading, title: labels.testPassed, details: [] };
    case 'file_added':
    case 'file_changed':
      return { heading, title: alert.path, details: [], url: alert.url };
    case 'calendar_summary':
    case 'drive_summary': {
      const title = alert.counts.map(({ type, count }) => `${labels[type]} × ${count}`).join(' · ');
      return { heading, title, details: [[...alert.sampleNames, '…'].join(', ')], url: alert.url };
    }
    default:
      return describeEvent(alert, locale);
  }
}

/** One line without the link, for lists and notifications. */
export function formatAlertPreview(alert: Alert, locale: AlertLocale): string {
  const { heading, title, details } = describeAlert(alert, locale);
  return [`${heading}: ${title}`, ...details].join(' · ');
}

export function formatAlertBody(alert: Alert, locale: AlertLocale): string {
  const { heading, title, details, url } = describeAlert(alert, locale);
  return [`${heading}: ${title}`, ...details, url].filter(Boolean).join('\n');
}
