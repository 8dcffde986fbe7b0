import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip, type Tone } from '@/components/ui';
import type { AttendanceStatus } from '@/contract/attendance';
import { useMemberPresence } from '@/lib/hooks/chat/presence-hooks';

const TONE_BY_STATUS: Record<AttendanceStatus, Tone> = {
  working: 'success',
  away: 'warning',
  vacation: 'accent',
  off: 'neutral',
};

export function AttendanceStatusChip({ status }: { status: AttendanceStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`attendance.status_${status}`)} tone={TONE_BY_STATUS[status]} />;
}

/** Renders nothing while the status is unknown, as it is offline. */
export function LiveStatusChip({ memberId }: { memberId: string }): ReactNode {
  const status = useMemberPresence(memberId)?.attendanceStatus;
  return status && <AttendanceStatusChip status={status} />;
}
