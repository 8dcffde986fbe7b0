import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '@/components/account/useAccountActions';
import { Header, Screen } from '@/components/layout';
import { ListRow, Panel, SectionTitle } from '@/components/ui';
import { useCurrentMember, useSession } from '@/lib/hooks/useSession';
import { spacing } from '@/theme';
import { AppearanceRow } from '../components/AppearanceRow';
import { LanguageRow } from '../components/LanguageRow';
import { ShortcutsRow } from '../components/ShortcutsRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const serverUrl = useSession((state) => state.serverUrl);
  const accountActions = useAccountActions();

  return (
    <Screen
      header={<Header title={t('destinations.settings')} leading="backOnPhone" backHref="/more" />}
      isScrollable
    >
      <SectionTitle>{t('settings.preferences')}</SectionTitle>
      <Panel padding={spacing.xs}>
        <LanguageRow />
        <AppearanceRow />
        <ListRow
          icon="notifications-outline"
          title={t('notifications.title')}
          hasChevron
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow
          icon="happy-outline"
          title={t('emoticons.linkedTitle')}
          hasChevron
          onPress={() => router.push('/settings/emoticons')}
        />
        <ShortcutsRow />
      </Panel>
      <SectionTitle>{t('navigation.account')}</SectionTitle>
      <Panel padding={spacing.xs}>
        <ListRow icon="mail-outline" title={t('settings.signedInAs')} subtitle={member.email} />
        <ListRow icon="server-outline" title={t('settings.server')} subtitle={serverUrl} />
        <ListRow
          icon="phone-portrait-outline"
          title={t('devices.title')}
          hasChevron
          onPress={() => router.push('/settings/devices')}
        />
        {accountActions.map(({ label, ...action }, index) => (
          <ListRow {...action} key={index} title={label} hasChevron={!action.isDestructive} />
        ))}
      </Panel>
    </Screen>
  );
}
