import type { IconName, Tone } from '@/components/ui';
import type { Alert } from '@/contract/alerts';

interface AlertAppearance {
  icon: IconName;
  tone: Exclude<Tone, 'neutral'>;
}

const APPEARANCE_BY_TYPE: Record<Alert['type'], AlertAppearance> = {
  event_reminder: { icon: 'alarm', tone: 'accent' },
  event_added: { icon: 'calendar', tone: 'success' },
  event_moved: { icon: 'calendar', tone: 'warning' },
  event_cancelled: { icon: 'calendar-clear', tone: 'danger' },
  calendar_summary: { icon: 'calendar', tone: 'accent' },
  file_added: { icon: 'document', tone: 'success' },
  file_changed: { icon: 'document-text', tone: 'accent' },
  drive_summary: { icon: 'folder', tone: 'accent' },
  test: { icon: 'checkmark-circle', tone: 'success' },
};

/** `alert` is `null` for a webhook's message and for an open API notice. */
export function getAlertAppearance(alert: Alert | null): AlertAppearance {
  return alert ? APPEARANCE_BY_TYPE[alert.type] : { icon: 'extension-puzzle', tone: 'accent' };
}
