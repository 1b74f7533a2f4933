import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_COMMENT_LENGTH} from '../../../../domain/feed/share';
import type {CommentFormState} from '../../../hooks/feed/useCommentForm';
import {commonStyles} from '../../../styles/commonStyles';
import {
  colors,
  fonts,
  opacities,
  radii,
  sizes,
  spacing,
  textStyles,
} from '../../../styles/tokens';
import {formatFieldError} from '../../../utils/formatRefusal';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import FormError from '../../ui/FormError';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Touchable from '../../ui/Touchable';
import CharacterCounter from './CharacterCounter';
import PlainTextInput from './PlainTextInput';

const COUNTER_THRESHOLD = 0.8 * MAX_COMMENT_LENGTH;

export default function CommentForm({
  form,
  isPending,
  submit,
}: Omit<CommentFormState, 'editDraft'>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'text',
  });
  const isDisabled = isPending || field.value.trim() === '';
  return (
    <Column style={[commonStyles.borderTop, styles.bar]}>
      <ErrorText message={formatFieldError(fieldState.error)} />
      <FormError control={form.control} />
      {field.value.length > COUNTER_THRESHOLD && (
        <CharacterCounter text={field.value} maxLength={MAX_COMMENT_LENGTH} />
      )}
      <Row align="flex-end">
        <PlainTextInput
          ref={field.ref}
          aria-label={t('feed.comments.field')}
          placeholder={t('feed.comments.field')}
          value={field.value}
          onChangeText={field.onChange}
          style={styles.input}
        />
        <Touchable
          aria-label={t('feed.comments.send')}
          disabled={isDisabled}
          onPress={submit}
          style={[
            commonStyles.center,
            styles.sendButton,
            isDisabled && styles.disabled,
          ]}>
          <Icon glyph={SendHorizontal} color="canvas" />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
  },
  sendButton: {borderRadius: radii.round, backgroundColor: colors.accent},
  disabled: {opacity: opacities.disabled},
});
