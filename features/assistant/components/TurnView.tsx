import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MarkdownText } from '@/components/markdown';
import { Divider, Panel, StatusChip, Text } from '@/components/ui';
import type { Answer } from '@/contract/assistant';
import { radii, spacing, useTheme } from '@/theme';
import { CitationRow } from './CitationRow';

export interface TurnViewProps {
  question: string;
  /** Absent while the answer is pending. */
  answer?: Answer;
}

function AnswerView({ answer: { kind, answer, citations } }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.answer}>
        {kind === 'quoted' && <StatusChip icon="reader-outline" label={t('assistant.quoted')} />}
        {kind === 'generated' && (
          <StatusChip icon="sparkles-outline" tone="accent" label={t('assistant.generated')} />
        )}
        <View style={styles.answerText}>
          {kind === 'withdrawn' ? (
            <Text color="mutedText">{t('assistant.withdrawn')}</Text>
          ) : (
            <MarkdownText>{answer}</MarkdownText>
          )}
        </View>
      </View>
      {citations.length > 0 && <Divider />}
      {citations.map((citation, index) => (
        <CitationRow key={citation.id} citation={citation} marker={`[${index + 1}]`} />
      ))}
    </>
  );
}

export function TurnView({ question, answer }: TurnViewProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.turn}>
      <View style={[styles.question, { backgroundColor: colors.accent }]}>
        <Text color="onAccent" selectable>
          {question}
        </Text>
      </View>
      <Panel padding={spacing.xs} aria-live="polite">
        {answer ? (
          <AnswerView answer={answer} />
        ) : (
          <View style={styles.pending}>
            <ActivityIndicator aria-hidden color={colors.accentText} />
            <Text color="mutedText">{t('assistant.pending')}</Text>
          </View>
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
  },
  answer: { alignItems: 'flex-start', gap: spacing.sm, padding: spacing.md },
  answerText: { alignSelf: 'stretch' },
  pending: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
