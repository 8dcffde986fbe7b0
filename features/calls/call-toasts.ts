import { showToast } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { openPermissionSettings } from '@/lib/permissions';
import type { CaptureFailure } from '@/services/calls/call-media';
import type { CallEndReason } from '@/services/calls/call-session';

export function showCallEndToast(reason: CallEndReason): void {
  showToast(i18n.t(`calls.${reason}`));
}

export function showVideoFailureToast(source: 'camera' | 'screen', failure: CaptureFailure): void {
  if (failure === 'unavailable') {
    showToast(i18n.t(`calls.${source}Unavailable`), { tone: 'danger' });
  } else if (source === 'camera') {
    // A refused screen capture needs no message: the member closed the system's picker.
    const action = {
      label: i18n.t('common.grantInSettings'),
      onPress: () => openPermissionSettings('camera'),
    };
    showToast(i18n.t('calls.cameraRefused'), { action });
  }
}
