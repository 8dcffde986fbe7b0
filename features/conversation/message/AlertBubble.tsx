import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAlertAppearance } from '@/components/chat/alert-appearance';
import { MessageText } from '@/components/message-text/MessageText';
import { Icon, Text } from '@/components/ui';
import { describeAlert } from '@/contract/alert-text';
import type { Alert } from '@/contract/alerts';
import { getLanguage } from '@/lib/i18n';
import { spacing } from '@/theme';
import { Bubble } from './Bubble';

export function AlertBubble({ alert }: { alert: Alert }): ReactNode {
  // Subscribes to the language, which `getLanguage` reads.
  useTranslation();
  const { heading, title, details, url } = describeAlert(alert, { language: getLanguage() });
  const { icon, tone } = getAlertAppearance(alert);
  return (
    <Bubble isOwn={false}>
      <View style={styles.heading}>
        <Icon name={icon} size={14} color={`${tone}Text`} />
        <Text variant="caption" weight="semibold" color={`${tone}Text`} style={styles.headingText}>
          {heading}
        </Text>
      </View>
      <Text variant="label" color={url ? 'accentText' : 'text'}>
        {url ? (
          <Link href={url} target="_blank" rel="noopener noreferrer" style={styles.link}>
            {title}
          </Link>
        ) : (
          title
        )}
      </Text>
      {/* A location is often a meeting's address, which `MessageText` renders as a link. */}
      <MessageText body={details.join('\n')} isOwn={false} />
    </Bubble>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headingText: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
