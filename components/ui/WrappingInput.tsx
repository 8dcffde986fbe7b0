import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { noop } from '@/tree-shaken/es-toolkit';
import { GrowingInput } from './GrowingInput';
import type { InputProps } from './Input';

/** Holds a single line of text, but wraps it to keep all of it visible. Enter submits. */
export function WrappingInput({ ref, onChangeText, onSubmitEditing, ...props }: InputProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  return (
    <View style={styles.row}>
      <GrowingInput
        {...props}
        ref={inputRef}
        // react-native-web does not support `submitBehavior`, and inserts a line break unless both of these are set.
        blurOnSubmit
        onSubmitEditing={onSubmitEditing ?? noop}
        enterKeyHint="done"
        onChangeText={(text) => onChangeText?.(text.replaceAll('\n', ' '))}
        onCommandKey={() => false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
