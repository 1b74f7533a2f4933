import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {commonStyles} from '../../styles/commonStyles';
import {colors, radii, sizes, spacing, textStyles} from '../../styles/tokens';
import CharacterCounter from './CharacterCounter';
import Column from './Column';
import ErrorText from './ErrorText';
import Icon from './Icon';
import PlainTextInput from './PlainTextInput';
import Row from './Row';
import Touchable from './Touchable';
import Typography from './Typography';

/** The counter appears at this fraction of `maxLength`. */
const COUNTER_THRESHOLD = 0.9;
const MAX_VISIBLE_LINES = 5;

interface Props {
  label: string;
  sendLabel: string;
  value: string;
  /** Only counted. Pasted text is never truncated. */
  maxLength: number;
  error?: string;
  isSending?: boolean;
  onChangeText(text: string): void;
  onSend(): void;
  ref?: Ref<TextInput>;
}

/** A growing text field and its send button, at the bottom of a screen. */
export default function InputBar({
  label,
  sendLabel,
  value,
  maxLength,
  error,
  isSending = false,
  onSend,
  ...inputProps
}: Props): ReactElement {
  const canSend = value.trim() !== '' && !isSending;
  return (
    <Column style={[styles.bar, commonStyles.borderTop]}>
      <ErrorText message={error} />
      {value.length > COUNTER_THRESHOLD * maxLength && (
        <CharacterCounter text={value} maxLength={maxLength} />
      )}
      <Row align="flex-end">
        <View style={[commonStyles.fill, styles.box]}>
          {/* An invisible copy of the text gives the field its height. */}
          <Typography
            aria-hidden
            color="transparent"
            numberOfLines={MAX_VISIBLE_LINES}
            style={styles.text}>{`${value}\u200b`}</Typography>
          <PlainTextInput
            {...inputProps}
            aria-label={label}
            placeholder={label}
            value={value}
            style={[styles.text, styles.input]}
          />
        </View>
        <Touchable
          aria-label={sendLabel}
          disabled={!canSend}
          onPress={onSend}
          style={[
            commonStyles.center,
            styles.button,
            canSend && styles.enabledButton,
          ]}>
          <Icon glyph={SendHorizontal} color={canSend ? 'canvas' : 'muted'} />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  box: {
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    borderRadius: sizes.header / 2,
    backgroundColor: colors.surface,
  },
  text: {marginHorizontal: spacing.lg, marginVertical: spacing.md},
  input: {...StyleSheet.absoluteFill, ...textStyles.body},
  button: {
    width: sizes.header,
    height: sizes.header,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  enabledButton: {backgroundColor: colors.ink},
});
