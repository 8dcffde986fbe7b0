import { use, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILY, useTheme } from '@/theme';
import { IsInBottomSheetContext } from './sheet-context';
import { SheetInput } from './SheetInput';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame. Its wrapper must show the focus state. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors } = useTheme();
  const Component = use(IsInBottomSheetContext) ? SheetInput : TextInput;
  return (
    <Component
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accentText}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS Safari zooms the page when a focused input's font is under 16 px.
  input: {
    position: 'relative',
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
