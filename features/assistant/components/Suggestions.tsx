import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { spacing } from '@/theme';

export interface SuggestionsProps {
  disabled: boolean;
  onSelect: (question: string) => void;
}

export function Suggestions({ disabled, onSelect }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const questions = [
    t('assistant.suggestExpenses'),
    t('assistant.suggestVacation'),
    t('assistant.suggestWifi'),
  ];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon="sparkles-outline" title={t('assistant.empty')} message={t('assistant.emptyHint')} />
      {questions.map((question) => (
        <Button
          key={question}
          variant="secondary"
          label={question}
          disabled={disabled}
          onPress={() => onSelect(question)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md },
});
