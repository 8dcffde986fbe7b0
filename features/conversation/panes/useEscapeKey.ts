/** A phone has no Esc key; its Back gesture pops the screen. */
export function useEscapeKey(_onEscape: () => void): void {}
