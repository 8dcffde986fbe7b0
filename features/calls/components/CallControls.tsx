import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showToast } from '@/components/ui';
import { canUseVideo, MAX_PARTICIPANT_COUNTS } from '@/contract/calls';
import type { JoinedCall } from '@/services/calls/call-store';
import { CAN_SHARE_SCREEN, HAS_EARPIECE } from '@/services/calls/device/capabilities';
import { getMediaState } from '@/services/calls/local-media';
import { spacing } from '@/theme';
import { useCallController } from '../hooks/useCallController';
import { useLeaveControl } from '../hooks/useLeaveControl';
import { useMuteControl } from '../hooks/useMuteControl';
import { ControlButton } from './ControlButton';

export function CallControls({ joinedCall }: { joinedCall: JoinedCall }): ReactNode {
  const { t } = useTranslation();
  const controller = useCallController();
  const leaveControl = useLeaveControl();
  const muteControl = useMuteControl();
  const { call, localMedia, audioOutput } = joinedCall;
  const { isCameraOn, isSharingScreen } = getMediaState(localMedia);

  function toggleVideo(source: 'camera' | 'screen'): void {
    const media = controller.getSession()?.localMedia;
    const isOtherSharing = call?.participants.some(
      (other) => other.isSharingScreen && other.id !== joinedCall.participantId,
    );
    if (localMedia.tracks[source]) {
      media?.stopSource(source);
    } else if (call && !canUseVideo(call)) {
      showToast(t('calls.tooManyForVideo', { limit: MAX_PARTICIPANT_COUNTS[call.transport].video }));
    } else if (source === 'screen' && isOtherSharing) {
      showToast(t('calls.alreadySharing'));
    } else {
      void media?.startSource(source);
    }
  }

  return (
    <View style={styles.controls}>
      <ControlButton {...muteControl} />
      <ControlButton
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        label={t(isCameraOn ? 'calls.stopVideo' : 'calls.startVideo')}
        variant={isCameraOn ? 'primary' : 'panel'}
        onPress={() => toggleVideo('camera')}
      />
      {HAS_EARPIECE && (
        <ControlButton
          icon="volume-high"
          label={t(audioOutput.isSpeakerOn ? 'calls.speakerOff' : 'calls.speakerOn')}
          variant={audioOutput.isSpeakerOn ? 'primary' : 'panel'}
          onPress={() => controller.getSession()?.setAudioOutput({ isSpeakerOn: !audioOutput.isSpeakerOn })}
        />
      )}
      {CAN_SHARE_SCREEN && (
        <ControlButton
          icon="desktop-outline"
          label={t(isSharingScreen ? 'calls.stopSharing' : 'calls.shareScreen')}
          variant={isSharingScreen ? 'primary' : 'panel'}
          onPress={() => toggleVideo('screen')}
        />
      )}
      <ControlButton {...leaveControl} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
