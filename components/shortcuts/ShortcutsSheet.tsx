import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet, Text } from '@/components/ui';
import { listShortcutKeys, type ShortcutName, SHORTCUTS } from '@/lib/shortcuts';
import { radii, spacing, useTheme } from '@/theme';

const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as ShortcutName[];

function ShortcutRow({ name }: { name: ShortcutName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="listitem" style={styles.row}>
      <Text style={styles.description}>{t(`shortcuts.${name}`)}</Text>
      {listShortcutKeys(name).map((label) => (
        <View
          key={label}
          style={[styles.key, { borderColor: colors.edge, backgroundColor: colors.selection }]}
        >
          <Text variant="small">{label}</Text>
        </View>
      ))}
    </View>
  );
}

export function ShortcutsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('shortcuts.title')} onClose={onClose}>
      <View role="list">
        {SHORTCUT_NAMES.map((name) => (
          <ShortcutRow key={name} name={name} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  description: { flex: 1 },
  key: {
    alignItems: 'center',
    minWidth: 32,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
