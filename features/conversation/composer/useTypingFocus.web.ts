import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect } from 'react';
import type { TextInput } from 'react-native';
import type { Language } from '@/contract/languages';
import { getLanguage } from '@/lib/i18n';
import { HAS_MOUSE } from '@/lib/pointer';

type InputRef = RefObject<TextInput | null>;

/** Space is left out, because it presses the focused button. */
const CHARACTER_KEY_PATTERN = /^\S$/u;

/** An input method misses a key pressed outside a field, so "ㅎ" would arrive as "g". */
const INPUT_METHOD_LANGUAGES: Language[] = ['ko', 'ja', 'zh', 'vi'];

/** The composers on screen, oldest first. A thread's comes after its room's. */
let inputRefs: InputRef[] = [];

function focusNewestInput(): void {
  inputRefs.at(-1)?.current?.focus();
}

function recoverLostFocus(): void {
  if (document.activeElement === document.body) focusNewestInput();
}

function handleKeyDown({ key, ctrlKey, metaKey }: KeyboardEvent): void {
  if (!CHARACTER_KEY_PATTERN.test(key) || ctrlKey || metaKey) return;
  if (INPUT_METHOD_LANGUAGES.includes(getLanguage())) return;
  if (!document.querySelector('[aria-modal], input:focus, textarea:focus')) focusNewestInput();
}

/** Focuses the input when nothing else has the focus, or when a character is typed outside any field. */
export function useTypingFocus(inputRef: InputRef): void {
  const isEnabled = useIsFocused() && HAS_MOUSE;

  useEffect(() => {
    if (!isEnabled) return undefined;
    inputRefs.push(inputRef);
    document.addEventListener('keydown', handleKeyDown);
    recoverLostFocus();
    return () => {
      inputRefs = inputRefs.filter((otherRef) => otherRef !== inputRef);
      if (inputRefs.length === 0) document.removeEventListener('keydown', handleKeyDown);
      recoverLostFocus();
    };
  }, [isEnabled, inputRef]);
}
