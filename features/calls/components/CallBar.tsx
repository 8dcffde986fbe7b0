import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useRoomTitle } from '@/lib/hooks/chat';
import type { JoinedCall } from '@/services/calls/call-store';
import { radii, spacing, useTheme } from '@/theme';
import { openCallScreen } from '../call-route';
import { useCallState } from '../hooks/useCallController';
import { useCallStatus } from '../hooks/useCallStatus';
import { useLeaveControl } from '../hooks/useLeaveControl';
import { useMuteControl } from '../hooks/useMuteControl';

export const CALL_BAR_HEIGHT = 52;
/** The largest text that fits the bar's fixed height. */
const MAX_FONT_SCALE = 1.3;

function ReturnButton({ joinedCall }: { joinedCall: JoinedCall }): ReactNode {
  const { t } = useTranslation();
  const title = useRoomTitle(joinedCall.roomId);
  const status = useCallStatus(joinedCall);
  const textProps = { color: 'onAccent', numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  return (
    <Touchable
      aria-label={t('calls.returnToCall')}
      isFilled
      onPress={openCallScreen}
      style={styles.returnButton}
    >
      <Icon name="expand-outline" color="onAccent" />
      <View style={styles.titles}>
        <Text {...textProps} variant="label">
          {title}
        </Text>
        <Text {...textProps} variant="caption">
          {status}
        </Text>
      </View>
    </Touchable>
  );
}

export function CallBar(): ReactNode {
  const { colors } = useTheme();
  const joinedCall = useCallState((state) => state.joinedCall);
  const muteControl = useMuteControl();
  const leaveControl = useLeaveControl();
  if (!joinedCall) return null;

  return (
    <View style={[styles.bar, { backgroundColor: colors.accent }]}>
      <ReturnButton joinedCall={joinedCall} />
      <IconButton {...muteControl} variant="primary" />
      <IconButton {...leaveControl} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: CALL_BAR_HEIGHT,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
  },
  returnButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
  },
  titles: { flex: 1 },
});
