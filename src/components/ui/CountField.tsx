import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, fonts, textStyles} from '../../styles/tokens';
import Field, {fieldStyles, type FieldProps} from './Field';
import type {ControlProps} from './FormControl';
import IconButton from './IconButton';

interface Props extends FieldProps, ControlProps<string> {
  minimum: number;
  maximum: number;
}

/** A typed number with step buttons. Only the buttons clamp, so a typed value can be refused with its reason. */
export default function CountField({
  value,
  onChange,
  minimum,
  maximum,
  ...fieldProps
}: Props): ReactElement {
  const {label, error} = fieldProps;
  const stepValue = (step: number): void =>
    onChange(
      String(
        Math.min(maximum, Math.max(minimum, (parseInt(value, 10) || 0) + step)),
      ),
    );
  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          error !== undefined && fieldStyles.invalid,
        ]}>
        <IconButton
          icon={Minus}
          label={`${label} −1`}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          selectTextOnFocus
          aria-label={label}
          inputMode="numeric"
          keyboardAppearance="dark"
          selectionColor={colors.accent}
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          label={`${label} +1`}
          onPress={() => stepValue(1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {gap: 0, paddingHorizontal: 0},
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.ink,
    fontFamily: fonts.figure,
    fontSize: textStyles.figure.fontSize,
    textAlign: 'center',
  },
});
