import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState, LoadingState } from '@/components/ui';
import type { Timeline } from '@/lib/hooks/chat';
import { EmptyTimeline } from './EmptyTimeline';
import { JumpButton } from './JumpButton';

interface TimelinePlaceholderProps {
  roomId: string;
  timeline: Timeline;
  /** Offers a fallback for a link whose message cannot be loaded. */
  onJumpToLatest?: () => void;
}

export function TimelinePlaceholder({
  roomId,
  timeline,
  onJumpToLatest,
}: TimelinePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  if (timeline.status === 'loading') return <LoadingState />;
  if (timeline.status === 'ready') return <EmptyTimeline roomId={roomId} />;
  return (
    <View style={styles.error}>
      <ErrorState error={timeline.error} onRetry={timeline.retryLoad} />
      {onJumpToLatest && (
        <JumpButton direction="down" label={t('conversation.jumpToLatest')} onPress={onJumpToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { flex: 1 } });
