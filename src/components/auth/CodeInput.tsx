import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {cleanCode, CODE_LENGTH} from '../../../domain/accounts/signIn';
import {colors, sizes, spacing} from '../../styles/tokens';
import {fieldStyles} from '../ui/Field';
import Typography from '../ui/Typography';

/** Leaves room for the spaces of a pasted code. */
const MAX_PASTE_LENGTH = 40;

interface Props {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

export default function CodeInput({
  label,
  value,
  isInvalid,
  onChange,
}: Props): ReactElement {
  return (
    <CodeField
      autoFocus
      aria-label={label}
      value={value}
      cellCount={CODE_LENGTH}
      maxLength={MAX_PASTE_LENGTH}
      inputMode="numeric"
      keyboardAppearance="dark"
      autoComplete="one-time-code"
      onChangeText={text => onChange(cleanCode(text).slice(0, CODE_LENGTH))}
      textInputStyle={styles.input}
      rootStyle={styles.cells}
      renderCell={({index, symbol, isFocused}) => (
        <View
          key={index}
          aria-hidden
          style={[
            fieldStyles.box,
            styles.cell,
            isFocused && fieldStyles.focused,
            isInvalid && fieldStyles.invalid,
          ]}>
          <Typography variant="figure">{symbol}</Typography>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  input: {color: colors.transparent},
  cells: {gap: spacing.sm},
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingHorizontal: 0,
  },
});
