import { i18n } from '@/lib/i18n';
import type { JoinedCall } from '@/services/calls/call-store';

/** "Connecting…", "Calling…", "Reconnecting…" or "3 participants". */
export function formatCallStatus({ call, isReconnecting }: JoinedCall): string {
  if (!call) return i18n.t('calls.connecting');
  if (isReconnecting) return i18n.t('calls.reconnecting');
  if (call.state === 'ringing') return i18n.t('calls.calling');
  return i18n.t('calls.participantCount', { count: call.participants.length });
}

/** "04:07", or "1:04:07" from one hour. */
export function formatElapsedTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
