import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, LoadingState } from '@/components/ui';

interface PageEdgeProps {
  hasMore: boolean;
  hasFailed: boolean;
  onRetry: () => void;
  /** Shown when there is no further page. */
  children?: ReactNode;
}

/** An end of the loaded history. Its height is constant, so a change of state moves no message. */
export function PageEdge({ hasMore, hasFailed, onRetry, children }: PageEdgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.edge}>
      {hasMore && hasFailed && (
        <Button label={t('conversation.loadMore')} icon="refresh" variant="text" onPress={onRetry} />
      )}
      {hasMore && !hasFailed && <LoadingState />}
      {!hasMore && children}
    </View>
  );
}

const styles = StyleSheet.create({ edge: { height: 48, alignItems: 'center', justifyContent: 'center' } });
