import {useState, type ReactElement, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, fonts, sizes, spacing, textStyles} from '../../styles/tokens';
import Field, {fieldStyles, type FieldProps} from './Field';
import Icon, {type IconGlyph} from './Icon';
import Typography from './Typography';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconGlyph;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  hint,
  error,
  icon,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.trim().length ?? 0;
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}>
        {icon && <Icon glyph={icon} color="muted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
      </View>
      {characterLimit !== undefined && (
        <Typography
          variant="caption"
          color={length > characterLimit ? 'danger' : 'muted'}
          style={styles.counter}>
          {length} / {characterLimit}
        </Typography>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
  },
  multiline: {minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top'},
  counter: {position: 'absolute', top: 0, right: 0},
});
