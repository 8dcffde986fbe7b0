import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import type { JoinedCall } from '@/services/calls/call-store';
import { useCallController } from '../hooks/useCallController';

/** A phone's only device choice is between its front and back cameras. */
export function DeviceButton({ joinedCall: { localMedia } }: { joinedCall: JoinedCall }): ReactNode {
  const { t } = useTranslation();
  const controller = useCallController();
  if (!localMedia.tracks.camera) return null;

  const facingMode = localMedia.captureOptions.camera?.facingMode === 'environment' ? 'user' : 'environment';
  return (
    <IconButton
      icon="camera-reverse-outline"
      label={t('calls.flipCamera')}
      onPress={() => controller.getSession()?.localMedia?.startSource('camera', { facingMode })}
    />
  );
}
