import { noop } from 'es-toolkit';
import { createInstance } from 'i18next';
import type { Language } from '@/contract/languages';
import type { PushPayload } from '@/contract/notifications';
import * as en from '@/lib/i18n/locales/en/notification-texts';
import * as es from '@/lib/i18n/locales/es/notification-texts';
import * as id from '@/lib/i18n/locales/id/notification-texts';
import * as ja from '@/lib/i18n/locales/ja/notification-texts';
import * as ko from '@/lib/i18n/locales/ko/notification-texts';
import * as th from '@/lib/i18n/locales/th/notification-texts';
import * as vi from '@/lib/i18n/locales/vi/notification-texts';
import * as zh from '@/lib/i18n/locales/zh/notification-texts';
import { formatNotification } from '@/lib/notifications/format-notification';
import { showWebNotification } from '@/services/notifications/web-notification';

declare const self: ServiceWorkerGlobalScope;

const CATALOGUES: Record<Language, object> = { en, ko, ja, zh, vi, id, th, es };

async function showPush({ language, notification }: PushPayload): Promise<void> {
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: { ...CATALOGUES[language] } } },
    interpolation: { escapeValue: false },
  });
  await showWebNotification(self.registration, formatNotification(notification, t));
  // Only an open app has the unread count, so this sets a badge without a number.
  if ('setAppBadge' in navigator) await navigator.setAppBadge().catch(noop);

  const tabs = await self.clients.matchAll({ type: 'window' });
  tabs.forEach((tab) => tab.postMessage({ pushedNotification: notification }));
}

self.addEventListener('push', (event) => {
  if (event.data) event.waitUntil(showPush(event.data.json()));
});
