import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui';
import { selectRoomCall } from '@/services/calls/call-store';
import { spacing } from '@/theme';
import { useCallState } from '../hooks/useCallController';
import { useJoinCall } from '../hooks/useJoinCall';

/** Offers to join the room's call in progress. It joins with the camera off, since nobody chose video. */
export function RoomCallBanner({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  const call = useCallState((state) =>
    state.joinedCall?.roomId === roomId ? undefined : selectRoomCall(state, roomId),
  );
  if (!call) return null;

  const participantCount = t('calls.participantCount', { count: call.participants.length });
  return (
    <Banner
      icon={call.mode === 'video' ? 'videocam' : 'call'}
      tone="success"
      message={`${t(`calls.${call.mode}InProgress`)} · ${participantCount}`}
      action={{ label: t('calls.join'), onPress: () => joinCall({ roomId, callId: call.id, mode: 'voice' }) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm } });
