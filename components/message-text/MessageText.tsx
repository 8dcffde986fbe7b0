import { Link } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NestedText, View } from 'react-native';
import { Text } from '@/components/ui';
import { EVERYONE } from '@/contract/mentions';
import { useCurrentMember, useDisplayName } from '@/lib/hooks/query/members';
import { fontWeights, MONOSPACE_FONT_FAMILY, radii, spacing, useTheme } from '@/theme';
import { getAppPath } from './app-links';
import { parseBody, type Span } from './parse-body';

function Mention({ target, isOwn }: { target: string; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const memberName = useDisplayName(target);
  const isForReader = [EVERYONE, useCurrentMember().id].includes(target);
  const accentStyle = {
    color: colors.accentText,
    backgroundColor: isForReader ? colors.selection : undefined,
  };
  return (
    <NestedText style={[styles.mention, !isOwn && accentStyle]}>
      @{target === EVERYONE ? t('rooms.everyone') : memberName}
    </NestedText>
  );
}

export const MessageText = memo(function MessageText({
  body,
  isOwn,
  isSelectable,
}: {
  body: string;
  isOwn: boolean;
  /** Lets a long press select the text on a phone. */
  isSelectable?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const textColor = isOwn ? 'onAccent' : 'text';
  const codeFill = { backgroundColor: isOwn ? colors.filledPressed : colors.pressed };

  function renderSpan(span: Span, index: number): ReactNode {
    switch (span.type) {
      case 'text':
        return span.text;
      case 'mention':
        return <Mention key={index} target={span.target} isOwn={isOwn} />;
      case 'bold':
        return (
          <NestedText key={index} style={styles.bold}>
            {span.spans.map(renderSpan)}
          </NestedText>
        );
      case 'code':
        return (
          <NestedText key={index} style={[styles.code, codeFill]}>
            {span.spans.map(renderSpan)}
          </NestedText>
        );
      case 'link': {
        const appPath = getAppPath(span.url);
        const linkStyle = { ...styles.link, color: isOwn ? colors.onAccent : colors.accentText };
        return (
          <Link
            key={index}
            href={appPath ?? span.url}
            target={appPath ? undefined : '_blank'}
            rel="noopener noreferrer"
            style={linkStyle}
          >
            {span.text}
          </Link>
        );
      }
    }
  }

  return parseBody(body).map(({ type, spans }, index) =>
    type === 'codeBlock' ? (
      <View key={index} style={[styles.codeBlock, codeFill]}>
        <Text selectable={isSelectable} color={textColor} style={styles.code}>
          {spans.map(renderSpan)}
        </Text>
      </View>
    ) : (
      <Text key={index} selectable={isSelectable} color={textColor}>
        {spans.map(renderSpan)}
      </Text>
    ),
  );
});

const styles = StyleSheet.create({
  bold: { fontWeight: fontWeights.bold },
  mention: { fontWeight: fontWeights.semibold, borderRadius: spacing.xs },
  link: { textDecorationLine: 'underline' },
  code: { fontFamily: MONOSPACE_FONT_FAMILY, fontSize: 13, borderRadius: spacing.xs },
  codeBlock: { padding: spacing.sm, borderRadius: radii.sm },
});
