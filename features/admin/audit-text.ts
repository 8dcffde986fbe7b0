import type { AuditChange, AuditEntry } from '@/contract/audit';
import type { Language } from '@/contract/languages';
import { formatDate, formatDuration, i18n } from '@/lib/i18n';
import { formatWeekdays } from '@/lib/i18n/format-weekdays';
import { LANGUAGE_NAMES } from '@/lib/i18n/language-preference';
import { formatTimeZone } from '@/lib/time-zones';

function formatValue(field: AuditChange['field'], value: AuditChange['to']): string {
  if (value === null) return '—';
  const text = String(value);
  switch (field) {
    case 'role':
      return i18n.t(text === 'admin' ? 'org.role_admin' : 'org.role_member');
    case 'language':
      return LANGUAGE_NAMES[text as Language];
    case 'timeZone':
      return formatTimeZone(text);
    case 'workdays':
      return formatWeekdays(text.split(',').map(Number));
    case 'weeklyLimitMinutes':
    case 'breakMinutes':
      return formatDuration(Number(value));
    default:
      return text;
  }
}

/** "Role: Member → Admin", or "Phone: 555 0101" if the field had no value. */
export function formatAuditChange({ field, from, to }: AuditChange): string {
  const values = from === null ? [to] : [from, to];
  return `${i18n.t(`fields.${field}`)}: ${values.map((value) => formatValue(field, value)).join(' → ')}`;
}

export function formatAuditAction({ action, values }: AuditEntry): string {
  return i18n.t(`auditActions.${action}`, { ...values, date: values.date && formatDate(values.date) });
}
