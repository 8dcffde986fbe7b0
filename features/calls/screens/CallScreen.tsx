import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { goBack, Header, Screen } from '@/components/layout';
import { getRoomPath } from '@/lib/chat';
import { useRoomTitle } from '@/lib/hooks/chat';
import type { JoinedCall } from '@/services/calls/call-store';
import { spacing } from '@/theme';
import { CallControls } from '../components/CallControls';
import { CallNotices } from '../components/CallNotices';
import { DeviceButton } from '../components/DeviceButton';
import { ParticipantGrid } from '../components/ParticipantGrid';
import { useCallState } from '../hooks/useCallController';
import { useCallStatus } from '../hooks/useCallStatus';

/** Back keeps the call running and shrinks it to the call bar. */
function CallHeader({ joinedCall }: { joinedCall: JoinedCall }): ReactNode {
  const title = useRoomTitle(joinedCall.roomId);
  const status = useCallStatus(joinedCall);
  return (
    <Header
      title={title}
      subtitle={status}
      leading="back"
      backHref={getRoomPath(joinedCall.roomId)}
      actions={<DeviceButton joinedCall={joinedCall} />}
    />
  );
}

export function CallScreen(): ReactNode {
  const joinedCall = useCallState((state) => state.joinedCall);
  const shouldClose = useIsFocused() && !joinedCall;

  useEffect(() => {
    if (shouldClose) goBack();
  }, [shouldClose]);

  if (!joinedCall) return <Screen />;
  return (
    <Screen
      width="full"
      header={<CallHeader joinedCall={joinedCall} />}
      footer={<CallControls joinedCall={joinedCall} />}
      contentStyle={styles.content}
    >
      <CallNotices joinedCall={joinedCall} />
      <ParticipantGrid joinedCall={joinedCall} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingHorizontal: spacing.md } });
