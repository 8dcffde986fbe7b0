import type { ImportChange, ImportError, ImportResult } from '@/contract/member-import';
import { i18n, translateFieldError } from '@/lib/i18n';
import { formatTimeZone } from '@/lib/time-zones';
import { compact } from '@/tree-shaken/es-toolkit';

export const PREVIEW_GROUPS = ['errors', 'created', 'updated', 'newDepartments'] as const;
export type PreviewGroup = (typeof PREVIEW_GROUPS)[number];

export type PreviewRow = { title: string; subtitle?: string };

function getErrorMessage(code: ImportError['code']): string {
  switch (code) {
    case 'required':
    case 'too_long':
    case 'invalid_email':
    case 'invalid_phone':
    case 'invalid_time_zone':
      return translateFieldError(code);
    case 'department_too_deep':
      return i18n.t('errors.department_too_deep');
    default:
      return i18n.t(`memberImport.${code}`);
  }
}

function formatError({ row, code, column, value }: ImportError): PreviewRow {
  const location = compact([
    i18n.t('memberImport.row', { row }),
    column && i18n.t(`fields.${column}`),
    value,
  ]);
  return { title: location.join(' · '), subtitle: getErrorMessage(code) };
}

function formatChange({ name, email, values }: ImportChange): PreviewRow {
  const details = compact([
    email,
    values.title,
    values.department,
    values.phone,
    values.timeZone && formatTimeZone(values.timeZone),
  ]);
  return { title: name, subtitle: details.join(' · ') };
}

export function groupPreviewRows({
  errors,
  changes,
  newDepartments,
}: ImportResult): Record<PreviewGroup, PreviewRow[]> {
  return {
    errors: errors.map(formatError),
    created: changes.filter(({ type }) => type === 'created').map(formatChange),
    updated: changes.filter(({ type }) => type === 'updated').map(formatChange),
    newDepartments: newDepartments.map((path) => ({ title: path })),
  };
}
