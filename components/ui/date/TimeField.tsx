import { useState, type ReactNode } from 'react';
import type { FieldProps } from '../Field';
import { TextField } from '../TextField';
import { parseTime } from './parse-time';

export interface TimeFieldProps extends FieldProps {
  value: string | null | undefined;
  /** Receives `HH:mm`, or the raw text while it is not a time, for the form's schema to refuse. */
  onChange: (time: string) => void;
  disabled?: boolean;
}

export function TimeField({ value, onChange, disabled, ...fieldProps }: TimeFieldProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(parseTime(text) ?? text);
  }

  return (
    <TextField
      {...fieldProps}
      value={typedText ?? value ?? ''}
      placeholder="--:--"
      inputMode="numeric"
      maxLength={5}
      readOnly={disabled}
      selectTextOnFocus
      onChangeText={handleChangeText}
      onBlur={() => setTypedText(null)}
    />
  );
}
