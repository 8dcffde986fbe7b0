import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Header, Screen, type ScreenProps } from '@/components/layout';
import { spacing } from '@/theme';

export type ChatsSubscreenProps = Pick<ScreenProps, 'isScrollable' | 'footer' | 'children'> & {
  title: string;
};

/** A screen that covers the room list on a phone and opens beside it on PC. */
export function ChatsSubscreen({ title, ...props }: ChatsSubscreenProps): ReactNode {
  return (
    <Screen
      {...props}
      header={<Header title={title} leading="backOnPhone" backHref="/chats" />}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.md },
});
