import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A phone shows its keyboard only for a focused input; see the `.web.ts` sibling. */
export function useTypingFocus(_inputRef: RefObject<TextInput | null>): void {}
