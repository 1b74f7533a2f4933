import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_COMMENT_LENGTH} from '../../../../domain/feed/share';
import type {CommentFormState} from '../../../hooks/feed/useCommentForm';
import {formatFieldError} from '../../../utils/formatRefusal';
import InputBar from '../../ui/InputBar';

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
  return (
    <InputBar
      ref={field.ref}
      label={t('feed.comments.field')}
      sendLabel={t('feed.comments.send')}
      value={field.value}
      maxLength={MAX_COMMENT_LENGTH}
      error={formatFieldError(fieldState.error ?? form.formState.errors.root)}
      isSending={isPending}
      onChangeText={field.onChange}
      onSend={submit}
    />
  );
}
