import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  MAX_SHARE_LENGTH,
  type ShareContent,
} from '../../../../domain/feed/share';
import {sizes, textStyles} from '../../../styles/tokens';
import {formatFieldError} from '../../../utils/formatRefusal';
import CharacterCounter from '../../ui/CharacterCounter';
import Column from '../../ui/Column';
import ErrorText from '../../ui/ErrorText';
import PlainTextInput from '../../ui/PlainTextInput';

interface Props {
  control: Control<ShareContent, unknown, ShareContent>;
  isCaption: boolean;
  isDisabled: boolean;
}

export default function ShareTextField({
  control,
  isCaption,
  isDisabled,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'text'});
  return (
    <Column gap="xs">
      <PlainTextInput
        ref={field.ref}
        aria-label={t('feed.compose.text')}
        placeholder={t(
          isCaption
            ? 'feed.compose.captionPlaceholder'
            : 'feed.compose.textPlaceholder',
        )}
        readOnly={isDisabled}
        value={field.value}
        onChangeText={field.onChange}
        style={[styles.input, !isCaption && styles.tall]}
      />
      <CharacterCounter text={field.value} maxLength={MAX_SHARE_LENGTH} />
      <ErrorText message={formatFieldError(fieldState.error)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.lead,
    minHeight: sizes.control,
    maxHeight: 4 * sizes.touchTarget,
  },
  tall: {minHeight: 3 * sizes.touchTarget},
});
