import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import type { Message } from '@/contract/messages';
import { formatSystemMessage } from '@/lib/chat';
import { useDirectoryValue } from '@/lib/hooks/query/members';
import { spacing } from '@/theme';

export function SystemRow({ message }: { message: Message }): ReactNode {
  // Subscribes to the language, which `formatSystemMessage` reads.
  useTranslation();
  const text = useDirectoryValue((membersById) => formatSystemMessage(message, membersById));
  return (
    <View style={styles.row}>
      <Text variant="caption" color="mutedText" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xxl, paddingTop: spacing.md, paddingBottom: 2 },
});
