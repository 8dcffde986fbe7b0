import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutsSheet } from '@/components/shortcuts/ShortcutsSheet';
import { ListRow } from '@/components/ui';
import { HAS_MOUSE } from '@/lib/pointer';
import { HAS_SHORTCUTS, listShortcutKeys } from '@/lib/shortcuts';

export function ShortcutsRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!HAS_SHORTCUTS || !HAS_MOUSE) return null;
  return (
    <>
      <ListRow
        icon="keypad-outline"
        title={t('shortcuts.title')}
        value={listShortcutKeys('showShortcuts').join(' ')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShortcutsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
