import type { MouseEvent, ReactNode } from 'react';
import type { ContextMenuAreaProps } from './ContextMenuArea';

export function ContextMenuArea({ onOpen, children }: ContextMenuAreaProps): ReactNode {
  function handleContextMenu(event: MouseEvent): void {
    // Links keep the browser's menu, as does a dialog, whose events pass through its React parent.
    if (event.target instanceof Element && event.target.closest('a, [aria-modal]')) return;
    event.preventDefault();
    onOpen({ x: event.clientX, y: event.clientY });
  }

  return (
    <div style={{ display: 'contents' }} onContextMenuCapture={handleContextMenu}>
      {children}
    </div>
  );
}
