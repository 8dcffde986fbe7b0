import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SelectSheet } from '@/components/ui';
import { APPEARANCES, setAppearance, useAppearance } from '@/theme';

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('settings.appearance')}
        value={t(`settings.${appearance}Appearance`)}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SelectSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}Appearance`) }))}
          value={appearance}
          onChange={setAppearance}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
