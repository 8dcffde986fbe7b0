import { useTranslation } from 'react-i18next';
import { showPermissionPrompt } from '@/lib/permissions';
import { getMediaState } from '@/services/calls/local-media';
import type { ControlButtonProps } from '../components/ControlButton';
import { useCallController, useCallState } from './useCallController';

export function useMuteControl(): ControlButtonProps {
  const { t } = useTranslation();
  const controller = useCallController();
  const isMuted = useCallState(
    ({ joinedCall }) => !joinedCall || getMediaState(joinedCall.localMedia).isMuted,
  );

  async function toggleMute(): Promise<void> {
    const localMedia = controller.getSession()?.localMedia;
    await localMedia?.setMuted(!isMuted);
    if (localMedia?.state.microphoneFailure === 'refused') showPermissionPrompt('microphone');
  }

  return isMuted
    ? { icon: 'mic-off', label: t('calls.unmute'), variant: 'panel', onPress: toggleMute }
    : { icon: 'mic', label: t('calls.mute'), variant: 'primary', onPress: toggleMute };
}
