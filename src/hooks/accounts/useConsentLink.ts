import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {emailSchema} from '../../../domain/schemas';
import {useCommand, type CommandAction} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

const guardianFormSchema = z.object({guardianEmail: emailSchema});

export function useResendConsentLink(): CommandAction<'resendConsentLink'> {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  return useCommand('resendConsentLink', {
    onSuccess: () => showToast(t('accounts.consent.resent')),
  });
}

interface GuardianForm {
  form: SchemaForm<{guardianEmail: string}>;
  isPending: boolean;
  submit(): void;
}

export function useGuardianForm(onSent: () => void): GuardianForm {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const form = useSchemaForm(guardianFormSchema, {guardianEmail: ''});
  const {run, isPending} = useCommand('resendConsentLink', {
    onSuccess() {
      form.reset();
      onSent();
      showToast(t('accounts.consent.resent'));
    },
    onRefusal: refusal => setFormRefusal(form, refusal),
  });
  return {form, isPending, submit: form.handleSubmit(run)};
}
