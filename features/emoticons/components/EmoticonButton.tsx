import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { EmoticonPicker, type EmoticonPickerProps } from './EmoticonPicker';

export function EmoticonButton({ onSelect }: Pick<EmoticonPickerProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="happy-outline"
        variant="plain"
        label={t('emoticons.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EmoticonPicker onSelect={onSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}
