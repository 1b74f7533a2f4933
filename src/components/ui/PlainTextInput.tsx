import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors} from '../../styles/tokens';

/** A multi-line input without a frame. */
export default function PlainTextInput({
  style,
  ...inputProps
}: TextInputProps & {ref?: Ref<TextInput>}): ReactElement {
  return (
    <TextInput
      multiline
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    // iOS gives a multi-line input its own top padding.
    paddingTop: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.ink,
    textAlignVertical: 'top',
  },
});
