import { useEffect, type ReactNode } from 'react';
import { growingInputStyles, type GrowingInputProps } from './growing-input-props';
import { Input } from './Input';

/** On a phone, Return breaks the line and the Send button sends, so `onCommandKey` is never called. */
export function GrowingInput({ ref, caretRequest, onCommandKey, ...props }: GrowingInputProps): ReactNode {
  useEffect(() => {
    if (!caretRequest) return;
    ref.current?.focus();
    ref.current?.setSelection(caretRequest.offset, caretRequest.offset);
  }, [ref, caretRequest]);

  return <Input {...props} ref={ref} multiline style={growingInputStyles.input} />;
}
