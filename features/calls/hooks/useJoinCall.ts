import { useTranslation } from 'react-i18next';
import { confirmAction, showToast } from '@/components/ui';
import { translateError } from '@/lib/i18n';
import { requestPermission } from '@/lib/permissions';
import type { CallTarget } from '@/services/calls/call-session';
import { openCallScreen } from '../call-route';
import { useCallController } from './useCallController';

/** Returns a function that starts or joins a room's call and opens the call screen. */
export function useJoinCall(): (target: CallTarget) => Promise<void> {
  const { t } = useTranslation();
  const controller = useCallController();

  async function confirmSwitch(roomId: string): Promise<boolean> {
    const { joinedCall } = controller.store.getState();
    if (!joinedCall || joinedCall.roomId === roomId) return true;
    return confirmAction({
      title: t('calls.switchTitle'),
      confirmLabel: t('calls.switch'),
      isDestructive: true,
    });
  }

  return async (target) => {
    if (!(await confirmSwitch(target.roomId))) return;
    const join = controller.joinCall(target);
    openCallScreen();
    try {
      await join;
      // The call's notification is the way back to it from another app.
      if (controller.store.getState().joinedCall) await requestPermission('notifications');
    } catch (error) {
      showToast(translateError(error), { tone: 'danger' });
    }
  };
}
