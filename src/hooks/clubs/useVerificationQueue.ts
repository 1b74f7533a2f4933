import {useTranslation} from 'react-i18next';
import type {
  VerificationQueueItem,
  VerificationRequest,
} from '../../../domain/clubs/types';
import {rejectionSchema} from '../../../domain/clubs/verification';
import {
  CLUB_QUERY_KEYS,
  getVerificationQueueResource,
} from '../../services/clubs/resources';
import {useCommand} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {usePagedResource, type PagedResourceState} from '../core/useResource';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

export function useVerificationQueue(): PagedResourceState<VerificationQueueItem> {
  return usePagedResource(getVerificationQueueResource());
}

interface RejectionFormState {
  form: SchemaForm<{reason: string}>;
  isPending: boolean;
  submit(): void;
}

export function useRejectionForm(
  {clubId, submittedAt}: VerificationRequest,
  onRejected: () => void,
): RejectionFormState {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const form = useSchemaForm(rejectionSchema, {reason: ''});
  const {run, isPending} = useCommand('rejectVerification', {
    invalidates: CLUB_QUERY_KEYS,
    onSuccess() {
      onRejected();
      showToast(t('clubs.queue.reject.done'));
    },
    onRefusal: refusal => setFormRefusal(form, refusal),
  });
  return {
    form,
    isPending,
    submit: form.handleSubmit(({reason}) => run({clubId, submittedAt, reason})),
  };
}
