import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {MAX_MESSAGE_LENGTH} from '../../../../domain/messages/conversation';
import type {MessageDraft} from '../../../hooks/messages/useMessageDraft';
import {commonStyles} from '../../../styles/commonStyles';
import {
  colors,
  radii,
  sizes,
  spacing,
  textStyles,
} from '../../../styles/tokens';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import Typography from '../../ui/Typography';

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;
const MAX_VISIBLE_LINES = 5;

export default function MessageInput({
  draft,
}: {
  draft: MessageDraft;
}): ReactElement {
  const {t} = useTranslation();
  const {length} = draft.text.trim();
  const canSend = length > 0;
  return (
    <Column style={[styles.bar, commonStyles.borderTop]}>
      <ErrorText refusal={draft.refusal} />
      {length > COUNTER_THRESHOLD && (
        <Typography
          variant="caption"
          align="right"
          color={length > MAX_MESSAGE_LENGTH ? 'danger' : 'muted'}>
          {length} / {MAX_MESSAGE_LENGTH}
        </Typography>
      )}
      <Row align="flex-end">
        <View style={[commonStyles.fill, styles.box]}>
          {/* An invisible copy of the text gives the field its height. */}
          <Typography
            aria-hidden
            color="transparent"
            numberOfLines={MAX_VISIBLE_LINES}
            style={styles.text}>{`${draft.text}\u200b`}</Typography>
          <TextInput
            multiline
            aria-label={t('messages.chat.input')}
            placeholder={t('messages.chat.input')}
            placeholderTextColor={colors.muted}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            value={draft.text}
            onChangeText={draft.setText}
            style={[styles.text, styles.input]}
          />
        </View>
        <Touchable
          aria-label={t('messages.chat.send')}
          disabled={!canSend}
          onPress={draft.send}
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
  input: {
    ...StyleSheet.absoluteFill,
    ...textStyles.body,
    padding: 0,
    paddingTop: 0,
    color: colors.ink,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  button: {
    width: sizes.header,
    height: sizes.header,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  enabledButton: {backgroundColor: colors.ink},
});
