import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import type { AttendanceRecord, AttendanceToday } from '@/contract/attendance';
import { formatDate } from '@/lib/i18n';
import { ShiftSheet } from './ShiftSheet';

/** Offers to correct the most recent forgotten clock-out, whichever week is displayed. */
export function MissingClockOutBanner({ today }: { today: AttendanceToday }): ReactNode {
  const { t } = useTranslation();
  const [editedShift, setEditedShift] = useState<AttendanceRecord | null>(null);
  const record = today.missingClockOuts.at(-1);
  return (
    <>
      {record && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t('attendance.clockOutMissingOn', { date: formatDate(record.date, 'weekdayMonthDay') })}
          action={{ label: t('attendance.correct'), onPress: () => setEditedShift(record) }}
        />
      )}
      {editedShift && (
        <ShiftSheet shift={editedShift} timeZone={today.timeZone} onClose={() => setEditedShift(null)} />
      )}
    </>
  );
}
