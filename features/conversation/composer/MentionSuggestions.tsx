import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MemberAvatar } from '@/components/members';
import { IconTile, Panel, Text, Touchable } from '@/components/ui';
import { EVERYONE } from '@/contract/mentions';
import { radii, sizes, spacing, useTheme } from '@/theme';
import type { MentionSuggestion } from './useMentionSuggestions';

const ROW_HEIGHT = sizes.touchTarget;
const AVATAR_SIZE = 28;

interface MentionSuggestionsProps {
  suggestions: MentionSuggestion[];
  /** The suggestion that Enter or Tab picks. */
  activeIndex: number;
  onSelect: (suggestion: MentionSuggestion) => void;
}

export function MentionSuggestions({
  suggestions,
  activeIndex,
  onSelect,
}: MentionSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: Math.max(0, activeIndex - 2) * ROW_HEIGHT, animated: false });
  }, [activeIndex]);

  return (
    <Panel radius={radii.bubble} padding={spacing.xs} style={styles.panel}>
      <ScrollView
        ref={scrollRef}
        role="menu"
        aria-label={t('conversation.mention')}
        keyboardShouldPersistTaps="always"
        style={styles.list}
      >
        {suggestions.map((suggestion, index) => (
          <Touchable
            key={suggestion.target}
            role="menuitem"
            onPress={() => onSelect(suggestion)}
            style={[styles.row, index === activeIndex && { backgroundColor: colors.selection }]}
          >
            {suggestion.target === EVERYONE ? (
              <IconTile icon="megaphone" size={AVATAR_SIZE} />
            ) : (
              <MemberAvatar memberId={suggestion.target} size={AVATAR_SIZE} />
            )}
            <Text variant="small" weight="semibold" numberOfLines={1} style={styles.name}>
              {suggestion.name}
            </Text>
            <Text variant="caption" color="mutedText" numberOfLines={1} style={styles.description}>
              {suggestion.description}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.sm },
  list: { maxHeight: 3.5 * ROW_HEIGHT },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  name: { flexShrink: 1 },
  description: { flex: 1 },
});
