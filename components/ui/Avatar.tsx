import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS, radii, useTheme, type ColorName } from '@/theme';
import { getInitials } from './initials';
import { Text } from './Text';

export interface AvatarStatus {
  color: ColorName;
  /** The accessible name of the dot, such as "Online". */
  label: string;
}

export interface AvatarProps {
  name: string;
  /** Selects the background colour. Pass the member id, so that a rename keeps the colour. */
  colorKey?: string;
  size?: number;
  photo?: ImageSource | null;
  status?: AvatarStatus | null;
}

function getAvatarColor(colorKey: string): string | undefined {
  const checksum = [...colorKey].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({ name, colorKey = name, size = 44, photo, status }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const dotSize = Math.min(20, Math.max(12, Math.round(size * 0.3)));
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={[styles.circle, { backgroundColor: getAvatarColor(colorKey) }]}>
        <Text
          color="onAccent"
          weight="bold"
          allowFontScaling={false}
          selectable={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {getInitials(name)}
        </Text>
        {photo && (
          <Image source={photo} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
        )}
      </View>
      {status && (
        <View
          role="img"
          aria-label={status.label}
          style={[
            styles.dot,
            {
              width: dotSize,
              height: dotSize,
              backgroundColor: colors[status.color],
              borderColor: colors.backgroundTop,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  dot: { position: 'absolute', right: -1, bottom: -1, borderWidth: 2, borderRadius: radii.pill },
});
