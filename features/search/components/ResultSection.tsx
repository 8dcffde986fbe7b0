import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel, SectionTitle } from '@/components/ui';
import { spacing } from '@/theme';

export interface ResultSectionProps {
  title: string;
  children: ReactNode;
}

export function ResultSection({ title, children }: ResultSectionProps): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <Panel padding={spacing.sm}>{children}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
