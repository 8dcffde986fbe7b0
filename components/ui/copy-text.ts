import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/lib/i18n';
import { showToast } from './Toast';

/** Copies `text` to the clipboard and reports the result in a toast. */
export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast(i18n.t('common.copied'), { tone: 'success' });
  else showToast(i18n.t('common.copyFailed'), { tone: 'danger' });
}
