import type { ReactNode } from 'react';
import type { Anchor } from '@/components/ui';

export interface ContextMenuAreaProps {
  onOpen: (anchor: Anchor) => void;
  children: ReactNode;
}

/** A phone has no right-click. */
export function ContextMenuArea({ children }: ContextMenuAreaProps): ReactNode {
  return children;
}
