import { useEffect } from 'react';

export function useSearchShortcut(openSearch: () => void): string | null {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      // `code` matches under a Korean or Thai layout too, where `key` is not a Latin letter.
      if (!(event.ctrlKey || event.metaKey) || (event.key !== 'k' && event.code !== 'KeyK')) return;
      event.preventDefault();
      openSearch();
    }
    // Text inputs stop the propagation of key events, so this listens in the capture phase.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [openSearch]);
  return navigator.userAgent.includes('Mac') ? '⌘ K' : 'Ctrl K';
}
