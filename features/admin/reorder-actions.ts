import type { MenuAction } from '@/components/ui';
import { i18n } from '@/lib/i18n';

/** "Move up" and "Move down" for the item at `index` in a list of `itemCount` items. */
export function listReorderActions(
  index: number,
  itemCount: number,
  moveToIndex: (index: number) => void,
): (MenuAction | false)[] {
  return [
    index > 0 && { label: i18n.t('admin.moveUp'), icon: 'arrow-up', onPress: () => moveToIndex(index - 1) },
    index < itemCount - 1 && {
      label: i18n.t('admin.moveDown'),
      icon: 'arrow-down',
      onPress: () => moveToIndex(index + 1),
    },
  ];
}
