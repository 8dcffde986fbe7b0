import { DrawerActions, useNavigation } from '@react-navigation/native';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Panel, Text } from '@/components/ui';
import { radii, sizes, spacing, useIsWide } from '@/theme';
import { goBack } from './go-back';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The button in the pill. PC shows only `back`, since its sidebar replaces `menu` and `backOnPhone`. */
  leading?: 'menu' | 'back' | 'backOnPhone';
  /** Where Back leads when there is no history. */
  backHref?: Href;
  /** Replaces the default Back behaviour. */
  onBack?: () => void;
  /** Round `IconButton`s after the pill. */
  actions?: ReactNode;
}

function DrawerButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="menu"
      label={t('ui.openMenu')}
      variant="plain"
      color="text"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

export function Header({
  title,
  subtitle,
  leading,
  backHref,
  onBack = () => goBack(backHref),
  actions,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const hasMenu = leading === 'menu' && !isWide;
  const hasBack = leading === 'back' || (leading === 'backOnPhone' && !isWide);

  return (
    <View style={styles.header}>
      <Panel radius={radii.pill} padding={0} style={styles.pill}>
        {hasMenu && <DrawerButton />}
        {hasBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            variant="plain"
            color="text"
            onPress={() => onBack()}
          />
        )}
        <View style={[styles.titles, !hasMenu && !hasBack && styles.titlesWithoutButton]}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
        </View>
      </Panel>
      {hasMenu && (
        <IconButton icon="search" label={t('common.search')} onPress={() => router.push('/search')} />
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  pill: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.header, paddingLeft: 2 },
  titles: { flex: 1, paddingRight: spacing.md },
  titlesWithoutButton: { paddingLeft: 14 },
  subtitle: { marginTop: -2 },
});
