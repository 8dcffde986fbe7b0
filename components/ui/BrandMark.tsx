import { Image } from 'expo-image';
import type { ReactNode } from 'react';

/** Madang's mark: a tiled roof over the courtyard where a household gathers. */
export function BrandMark({ size = 60 }: { size?: number }): ReactNode {
  return (
    <Image
      source={require('@/assets/mark.svg')}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
