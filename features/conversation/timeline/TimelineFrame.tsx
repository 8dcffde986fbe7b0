import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/theme';
import { IsWideTimelineContext } from '../conversation-context';

const WIDE_TIMELINE_MIN_WIDTH = 460;

export function TimelineFrame({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const [isWide, setIsWide] = useState(useIsWide());

  function handleWidthChange(width: number): void {
    // A screen below the top of the stack measures 0 in a browser.
    if (width > 0) setIsWide(width >= WIDE_TIMELINE_MIN_WIDTH);
  }

  return (
    <View
      role="log"
      aria-label={label}
      // Rows mount on scroll, and a live region would read each of them aloud.
      aria-live="off"
      onLayout={(event) => handleWidthChange(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <IsWideTimelineContext value={isWide}>{children}</IsWideTimelineContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
