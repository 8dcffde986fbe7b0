import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, BrandMark, Panel, Text } from '@/components/ui';
import { translateError } from '@/lib/i18n';
import { spacing } from '@/theme';

export interface SignInCardProps {
  title: string;
  message: string;
  error?: Error | null;
  children: ReactNode;
}

export function SignInCard({ title, message, error, children }: SignInCardProps): ReactNode {
  return (
    <Panel padding={spacing.xl} style={styles.card}>
      <View style={styles.heading}>
        <BrandMark />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color="mutedText" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {error && <Banner icon="alert-circle-outline" tone="danger" message={translateError(error)} />}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
});
