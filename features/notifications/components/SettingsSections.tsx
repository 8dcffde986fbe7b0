import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type IconName, ListRow, Panel, SectionTitle, SwitchRow } from '@/components/ui';
import { DIGEST_DELAY_MINUTES, type NotificationSettings } from '@/contract/notifications';
import { useUpdateNotificationSettings } from '@/lib/hooks/query/notifications';
import { spacing } from '@/theme';
import { QuietHoursSheet } from './QuietHoursSheet';

interface SettingSwitchProps {
  settings: NotificationSettings;
  name: Exclude<keyof NotificationSettings, 'quietHours'>;
  icon: IconName;
}

/** Shows the new value while it is being saved, and the stored one again if saving fails. */
function SettingSwitch({ settings, name, icon }: SettingSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: updateSettings, isPending, variables } = useUpdateNotificationSettings();
  return (
    <SwitchRow
      icon={icon}
      title={t(`notifications.${name}`)}
      subtitle={t(`notifications.${name}Hint`, { minutes: DIGEST_DELAY_MINUTES })}
      value={isPending ? Boolean(variables[name]) : settings[name]}
      onChange={(value) => updateSettings({ [name]: value })}
    />
  );
}

export function SettingsSections({ settings }: { settings: NotificationSettings }): ReactNode {
  const { t } = useTranslation();
  const [isEditingQuietHours, setIsEditingQuietHours] = useState(false);
  const { quietHours } = settings;

  return (
    <>
      <SectionTitle>{t('notifications.offHours')}</SectionTitle>
      <Banner icon="moon" message={t('notifications.offHoursHint')} />
      <Panel padding={spacing.xs}>
        <SettingSwitch settings={settings} name="holdsAfterClockOut" icon="log-out-outline" />
        <SettingSwitch settings={settings} name="holdsOnVacation" icon="airplane-outline" />
        <SettingSwitch settings={settings} name="holdsInQuietHours" icon="bed-outline" />
        {settings.holdsInQuietHours && (
          <ListRow
            icon="time-outline"
            title={t('notifications.quietHours')}
            value={`${quietHours.start} – ${quietHours.end}`}
            hasChevron
            onPress={() => setIsEditingQuietHours(true)}
          />
        )}
      </Panel>
      <SectionTitle>{t('notifications.content')}</SectionTitle>
      <Panel padding={spacing.xs}>
        <SettingSwitch settings={settings} name="showsPreviews" icon="eye-outline" />
        <SettingSwitch settings={settings} name="sendsDigest" icon="mail-unread-outline" />
      </Panel>
      {isEditingQuietHours && (
        <QuietHoursSheet quietHours={quietHours} onClose={() => setIsEditingQuietHours(false)} />
      )}
    </>
  );
}
