import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

/**
 * Below an opaque screen, the stack hides the others with `display: none`. Their rows then measure 0 px, and a
 * virtualised list mounts all of them to fill its height. Below a transparent screen they keep their layout.
 */
export const STACK_PRESENTATION = 'transparentModal';

const FRAME_STYLE: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 };

/** Hides a covered screen without changing its layout. */
export function StackScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <div style={{ ...FRAME_STYLE, visibility: isFocused ? 'inherit' : 'hidden' }}>{children}</div>;
}
