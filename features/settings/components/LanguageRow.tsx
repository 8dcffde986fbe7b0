import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMember } from '@/api/members/directory.api';
import { LanguageSheet } from '@/components/language/LanguageSheet';
import { ListRow } from '@/components/ui';
import type { Language } from '@/contract/languages';
import { useCurrentMember } from '@/lib/hooks/useSession';
import { getLanguage } from '@/lib/i18n';
import { LANGUAGE_NAMES } from '@/lib/i18n/language-preference';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The member's language is used for e-mail and on new devices. Offline, saving it waits for the network.
  const saveLanguage = useMutation({
    mutationFn: (language: Language) => updateMember(member.id, { language }),
    networkMode: 'online',
    scope: { id: 'member-language' },
  });

  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[getLanguage()]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onChange={saveLanguage.mutate} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
