import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { isInputMethodKey } from '@/lib/input-method';
import { HAS_MOUSE } from '@/lib/pointer';
import { growingInputStyles, type GrowingInputProps } from './growing-input-props';
import { Input } from './Input';

export function GrowingInput({ ref, caretRequest, onCommandKey, ...props }: GrowingInputProps): ReactNode {
  // A textarea does not grow with its content.
  useLayoutEffect(() => {
    const textarea = ref.current;
    if (!(textarea instanceof HTMLTextAreaElement)) return;
    textarea.style.height = 'auto';
    if (props.value && textarea.scrollHeight > 0) textarea.style.height = `${textarea.scrollHeight}px`;
  }, [ref, props.value]);

  useLayoutEffect(() => {
    const textarea = ref.current;
    if (!caretRequest || !(textarea instanceof HTMLTextAreaElement)) return;
    textarea.focus();
    textarea.setSelectionRange(caretRequest.offset, caretRequest.offset);
  }, [ref, caretRequest]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const keyEvent = event.nativeEvent as KeyboardEvent;
    // A Japanese or Chinese IME consumes the Enter that confirms a conversion. A Korean IME commits the
    // syllable and passes the Enter on as a second `keydown`, which sends the whole text.
    if (isInputMethodKey(keyEvent)) return;
    if (HAS_MOUSE && !keyEvent.shiftKey && onCommandKey(keyEvent.key)) event.preventDefault();
  }

  return (
    <Input
      {...props}
      ref={ref}
      multiline
      numberOfLines={1}
      onKeyPress={handleKeyPress}
      style={[growingInputStyles.input, styles.input]}
    />
  );
}

const styles = StyleSheet.create({ input: { lineHeight: 22 } });
