import { createContext } from 'react';

export interface ComposerInput {
  focusInput: () => void;
  /** Replaces the selection with `text`. */
  insertText: (text: string) => void;
}

/** For the composer's buttons. The value is stable, so a keystroke does not render them. */
export const ComposerInputContext = createContext<ComposerInput | null>(null);
