import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VerificationRequest} from '../../../../domain/clubs/types';
import {MAX_NOTE_LENGTH} from '../../../../domain/limits';
import {useRejectionForm} from '../../../hooks/clubs/useVerificationQueue';
import Button from '../../ui/Button';
import FormError from '../../ui/FormError';
import FormTextField from '../../ui/FormTextField';
import Sheet from '../../ui/Sheet';

interface Props {
  request: VerificationRequest;
  isOpen: boolean;
  onClose(): void;
}

export default function RejectionSheet({
  request,
  isOpen,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {form, isPending, submit} = useRejectionForm(request, onClose);
  return (
    <Sheet
      title={t('clubs.queue.reject.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            variant="danger"
            label={t('clubs.queue.reject.action')}
            isLoading={isPending}
            onPress={submit}
          />
        </>
      }>
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('clubs.verification.reason')}
        hint={t('clubs.queue.reject.hint')}
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
