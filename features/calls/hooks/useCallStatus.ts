import { useTranslation } from 'react-i18next';
import { useNow } from '@/lib/hooks/useNow';
import type { JoinedCall } from '@/services/calls/call-store';
import { formatCallStatus, formatElapsedTime } from '../call-text';

/** The call's status, preceded by its running duration once it is answered. */
export function useCallStatus(joinedCall: JoinedCall): string {
  // Subscribes to the language, which `formatCallStatus` reads.
  useTranslation();
  const nowMs = useNow(1000);

  const status = formatCallStatus(joinedCall);
  const answeredAt = joinedCall.call?.answeredAt;
  if (!answeredAt) return status;
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - Date.parse(answeredAt)) / 1000));
  return `${formatElapsedTime(elapsedSeconds)} · ${status}`;
}
