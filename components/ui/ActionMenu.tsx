import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/theme';
import { getArrowKeyProps } from './desktop-props';
import { Icon, type IconName } from './Icon';
import { Popover, type Anchor } from './Popover';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsDesktop } from './useIsDesktop';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

export interface ActionMenuProps {
  title: string;
  /** `false` entries are skipped, so an action can be written as `canEdit && {...}`. */
  actions: readonly (MenuAction | false)[];
  /** Where the popover opens on PC. Without it the menu is a dialog. */
  anchor?: Anchor;
  /** Content above the actions. */
  header?: ReactNode;
  onClose: () => void;
}

/** A sheet on a phone and a popover on PC. Mount it while it is open. */
export function ActionMenu({ title, actions, anchor, header, onClose }: ActionMenuProps): ReactNode {
  const isDesktop = useIsDesktop();

  function renderAction({ label, icon, onPress, isDestructive, disabled }: MenuAction): ReactNode {
    return (
      <Touchable
        key={label}
        role="menuitem"
        disabled={disabled}
        onPress={() => {
          onClose();
          onPress();
        }}
        style={[styles.item, isDesktop && styles.desktopItem]}
      >
        <Icon name={icon} size={isDesktop ? 18 : 22} color={isDestructive ? 'dangerText' : 'accentText'} />
        <Text
          variant={isDesktop ? 'small' : 'body'}
          color={isDestructive ? 'dangerText' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  const content = (
    <View {...getArrowKeyProps('menuitem')}>
      {header}
      <View role="menu" aria-label={title}>
        {actions.filter((action) => action !== false).map(renderAction)}
      </View>
    </View>
  );

  if (isDesktop && anchor) {
    return (
      <Popover label={title} anchor={anchor} onClose={onClose}>
        {content}
      </Popover>
    );
  }
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {content}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  desktopItem: { minHeight: 38 },
  label: { flex: 1 },
});
