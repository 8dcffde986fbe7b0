import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Workbox } from 'workbox-window';
import { connectivityStore } from '@/api/http/connectivity-store';
import { Banner } from '@/components/ui';
import { spacing } from '@/theme';
import { noop } from '@/tree-shaken/es-toolkit';

/** Registers the worker and calls `onUpdateReady` when a newer version is installed. Returns the cleanup. */
function watchForUpdates(workbox: Workbox, onUpdateReady: () => void): () => void {
  workbox.addEventListener('waiting', onUpdateReady);
  // A browser that refuses service workers still runs the app, without the offline start.
  workbox.register().catch(noop);
  // An upgrade restarts the server, so a new version can appear only after a lost connection.
  return connectivityStore.subscribe(({ isNetworkAvailable, isServerReachable }) => {
    if (isNetworkAvailable && isServerReachable) workbox.update().catch(noop);
  });
}

async function reloadIntoUpdate(workbox: Workbox): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  // Nothing is waiting if another tab has already activated the new version.
  if (!registration?.waiting) return window.location.reload();
  workbox.addEventListener('controlling', () => window.location.reload());
  workbox.messageSkipWaiting();
}

/** Runs the service worker at `scriptUrl`, and offers a reload when it has downloaded a new version. */
export function UpdateBanner({ scriptUrl }: { scriptUrl: string }): ReactNode {
  const { t } = useTranslation();
  const [workbox] = useState(() => new Workbox(scriptUrl, { scope: '/' }));
  const [isUpdateReady, setIsUpdateReady] = useState(false);

  useEffect(() => watchForUpdates(workbox, () => setIsUpdateReady(true)), [workbox]);

  if (!isUpdateReady) return null;
  return (
    <Banner
      icon="sparkles-outline"
      tone="accent"
      message={t('navigation.updateReady')}
      action={{ label: t('navigation.reload'), onPress: () => reloadIntoUpdate(workbox) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.md, marginTop: spacing.md } });
