import { useEffect, type ReactNode } from 'react';
import { Input } from '@/components/ui';
import { composerInputStyles, type ComposerInputProps } from './composer-input-props';

/** On a phone, Return breaks the line and the Send button sends, so `onCommandKey` is never called. */
export function ComposerInput({ ref, caretRequest, onCommandKey, ...props }: ComposerInputProps): ReactNode {
  useEffect(() => {
    if (!caretRequest) return;
    ref.current?.focus();
    ref.current?.setSelection(caretRequest.offset, caretRequest.offset);
  }, [ref, caretRequest]);

  return <Input {...props} ref={ref} multiline style={composerInputStyles.input} />;
}
