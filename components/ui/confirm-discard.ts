import { i18n } from '@/lib/i18n';
import { confirmAction } from './confirm-action';

/** Asks whether unsaved input may be discarded. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('ui.discardTitle'),
    message: i18n.t('ui.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('ui.keepEditing'),
    isDestructive: true,
  });
}
