import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { FilterChips, IconButton, Sheet } from '@/components/ui';
import { EmoticonPicker } from '@/features/emoticons';
import { HAS_MOUSE } from '@/lib/pointer';
import { spacing } from '@/theme';
import { EmojiPicker } from '../reactions/EmojiPicker';
import { ComposerInputContext } from './composer-context';

/** Outlives the sheet, so that it reopens on the picker that was last used. */
const usePickerStore = create<{ picker: 'emoticons' | 'emoji' }>(() => ({ picker: 'emoticons' }));

/** Sends an emoticon. On a PC, whose keyboard has no emoji, it also inserts an emoji into the text. */
export function EmoticonButton({ onSelect }: { onSelect: (emoticonRef: string) => void }): ReactNode {
  const { t } = useTranslation();
  const input = use(ComposerInputContext);
  const picker = usePickerStore((state) => state.picker);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('emoticons.title');

  function openSheet(): void {
    // A closing sheet returns the focus to where it was, so Enter then sends the text.
    if (HAS_MOUSE) input?.focusInput();
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
  }

  function insertEmoji(emoji: string): void {
    closeSheet();
    input?.insertText(emoji);
  }

  return (
    <>
      <IconButton icon="happy-outline" variant="plain" label={label} onPress={openSheet} />
      <Sheet title={label} isOpen={isOpen} layout="list" onClose={closeSheet}>
        {HAS_MOUSE && (
          <FilterChips
            label={label}
            options={[
              { value: 'emoticons', label },
              { value: 'emoji', label: t('emoticons.emoji') },
            ]}
            value={picker}
            onChange={(value) => usePickerStore.setState({ picker: value })}
            style={styles.chips}
          />
        )}
        {picker === 'emoji' ? (
          <EmojiPicker onSelect={insertEmoji} />
        ) : (
          <EmoticonPicker onSelect={onSelect} onClose={closeSheet} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: spacing.xs } });
