import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LanguageSheet } from '@/components/language/LanguageSheet';
import { Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { getLanguage } from '@/lib/i18n';
import { LANGUAGE_NAMES } from '@/lib/i18n/language-preference';
import { spacing } from '@/theme';
import { chooseServer } from '../choose-server';
import { Glow } from '../components/Glow';
import { SignInSteps } from '../components/SignInSteps';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const inviteLink = useLocalSearchParams();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const server = chooseServer(inviteLink.server);
  // Expo Router decodes the query of a `madang://` link twice, which turns `%2B` into a space.
  const email = String(inviteLink.email ?? '').replaceAll(' ', '+');

  return (
    <Screen isScrollable contentStyle={styles.content}>
      <View style={styles.column}>
        <Glow />
        {/* An invite link opened while this screen is showing restarts the steps. */}
        <SignInSteps key={`${server.serverUrl} ${email}`} server={server} initialEmail={email} />
      </View>
      <Button
        label={LANGUAGE_NAMES[getLanguage()]}
        accessibilityHint={t('settings.language')}
        icon="globe-outline"
        variant="text"
        onPress={() => setIsLanguageSheetOpen(true)}
      />
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingTop: spacing.md },
  column: { width: '100%', maxWidth: 420, gap: spacing.md },
});
