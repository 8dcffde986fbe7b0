import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type SheetInputRef = ComponentProps<typeof BottomSheetTextInput>['ref'];

/**
 * A text input that lifts its bottom sheet above the keyboard.
 * `value` crosses the sheet's portal one render late, and a stale value would cancel IME composition, so the
 * displayed text is mirrored in local state.
 */
export function SheetInput({
  value,
  onChangeText,
  ref,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(newText: string): void {
    setText(newText);
    onChangeText?.(newText);
  }

  return (
    <BottomSheetTextInput
      {...props}
      ref={ref as SheetInputRef}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
