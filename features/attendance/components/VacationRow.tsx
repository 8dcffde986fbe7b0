import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateRange, formatVacation } from '@/components/attendance/attendance-text';
import { confirmAction, IconButton, ListRow } from '@/components/ui';
import type { Vacation } from '@/contract/vacations';
import { useCancelVacation } from '@/lib/hooks/query/attendance';

export function VacationRow({ vacation }: { vacation: Vacation }): ReactNode {
  const { t } = useTranslation();
  const cancelVacation = useCancelVacation();
  const title = formatVacation(vacation);
  const dates = formatDateRange(vacation);

  async function cancelAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('attendance.cancelVacationTitle'),
      message: `${title}\n${dates}`,
      confirmLabel: t('attendance.cancelVacation'),
      cancelLabel: t('attendance.keepVacation'),
      isDestructive: true,
    });
    if (isConfirmed) cancelVacation.mutate(vacation.id);
  }

  if (vacation.source === 'api') {
    return <ListRow icon="sunny-outline" title={title} subtitle={`${dates}\n${t('attendance.sourceApi')}`} />;
  }
  return (
    <ListRow
      icon="sunny-outline"
      title={title}
      subtitle={dates}
      actions={
        <IconButton
          icon="trash-outline"
          label={`${t('attendance.cancelVacation')}: ${title}, ${dates}`}
          variant="plain"
          disabled={cancelVacation.isPending}
          onPress={cancelAfterConfirmation}
        />
      }
    />
  );
}
