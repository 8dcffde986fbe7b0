import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectSheet, showToast } from '@/components/ui';
import type { Language } from '@/contract/languages';
import { getLanguage } from '@/lib/i18n';
import { chooseLanguage, LANGUAGE_OPTIONS } from '@/lib/i18n/language-preference';

export interface LanguageSheetProps {
  onChange?: (language: Language) => void;
  onClose: () => void;
}

/** Changes the interface language on this device. */
export function LanguageSheet({ onChange, onClose }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();

  async function handleChange(language: Language): Promise<void> {
    try {
      await chooseLanguage(language);
      onChange?.(language);
    } catch {
      // On the web, a language's catalogue is downloaded when it is first chosen.
      showToast(t('errors.network_error'), { tone: 'danger' });
    }
  }

  return (
    <SelectSheet
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={getLanguage()}
      onChange={handleChange}
      onClose={onClose}
    />
  );
}
