import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { WrappingInput } from './WrappingInput';

export type TextFieldProps = FieldProps &
  InputProps & {
    /** Wraps a long single-line value, such as a title. */
    isWrapping?: boolean;
  };

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  isWrapping = false,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const InputComponent = isWrapping ? WrappingInput : Input;
  return (
    <Field label={label} hint={hint} error={error} containerStyle={containerStyle} isFocused={isFocused}>
      <InputComponent
        {...props}
        aria-label={label}
        aria-invalid={Boolean(error)}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingVertical: 10 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
