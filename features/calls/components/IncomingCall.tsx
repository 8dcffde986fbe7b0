import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MemberAvatar } from '@/components/members/MemberAvatar';
import { Button, Panel, Text } from '@/components/ui';
import type { Call, CallMode } from '@/contract/calls';
import { useRoom, useRoomTitle } from '@/lib/hooks/chat';
import { useDisplayName } from '@/lib/hooks/query/members';
import { selectIncomingCall } from '@/services/calls/call-store';
import { spacing, useTheme } from '@/theme';
import { useCallController, useCallState } from '../hooks/useCallController';
import { useJoinCall } from '../hooks/useJoinCall';

function IncomingCallCard({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const joinCall = useJoinCall();
  const decline = useMutation({ mutationFn: useCallController().declineCall });
  const callerName = useDisplayName(call.startedBy);
  const roomTitle = useRoomTitle(call.roomId);
  const isGroup = useRoom(call.roomId)?.type === 'group';
  const isVideo = call.mode === 'video';
  const description = t(`calls.${call.mode}Incoming`);
  const answerCall = (mode: CallMode): Promise<void> =>
    joinCall({ roomId: call.roomId, callId: call.id, mode });

  return (
    <Panel role="alertdialog" aria-label={description} style={[styles.card, { borderColor: colors.accent }]}>
      <View role="alert" aria-live="assertive" style={styles.row}>
        <MemberAvatar memberId={call.startedBy} size={56} />
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={1}>
            {callerName}
          </Text>
          <Text variant="small" color="mutedText" numberOfLines={2}>
            {isGroup ? `${description} · ${roomTitle}` : description}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label={t('calls.decline')}
          variant="danger"
          isLoading={decline.isPending}
          onPress={() => decline.mutate(call.id)}
          style={styles.fill}
        />
        <Button
          label={t('calls.answer')}
          icon={isVideo ? 'videocam' : 'call'}
          onPress={() => answerCall(call.mode)}
          style={styles.fill}
        />
      </View>
      {isVideo && (
        <Button label={t('calls.joinWithoutVideo')} variant="secondary" onPress={() => answerCall('voice')} />
      )}
    </Panel>
  );
}

/** Not modal and takes no focus, so a key pressed while typing cannot answer or decline. */
export function IncomingCall(): ReactNode {
  const { memberId } = useCallController();
  const call = useCallState((state) => selectIncomingCall(state, memberId));
  const { top } = useSafeAreaInsets();
  if (!call) return null;
  return (
    <View style={[styles.layer, { top }]}>
      <IncomingCallCard key={call.id} call={call} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: { gap: spacing.md, width: '100%', maxWidth: 400 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
