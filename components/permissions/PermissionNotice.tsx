import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/ui';
import { openPermissionSettings, type PermissionName, useIsPermissionRefused } from '@/lib/permissions';

export interface PermissionNoticeProps {
  name: PermissionName;
  style?: StyleProp<ViewStyle>;
}

/** A "Grant in settings" banner, rendered only while `name` is refused. */
export function PermissionNotice({ name, style }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isRefused = useIsPermissionRefused(name);
  if (!isRefused) return null;

  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      message={t(`permissions.${name}`)}
      action={{ label: t('common.grantInSettings'), onPress: () => openPermissionSettings(name) }}
      style={style}
    />
  );
}
