import type { RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import type { InputProps } from './Input';

export interface GrowingInputProps extends InputProps {
  ref: RefObject<TextInput | null>;
  /** A new object moves the caret to `offset` and focuses the input. */
  caretRequest?: { offset: number } | null;
  /** Receives hardware keys pressed outside IME composition. Returns whether it handled the key. */
  onCommandKey: (key: string) => boolean;
}

export const growingInputStyles = StyleSheet.create({
  input: { flex: 1, maxHeight: 156, paddingVertical: 12, textAlignVertical: 'center' },
});
