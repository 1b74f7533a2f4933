import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {z} from 'zod/v3';
import {emailSchema} from '../../../domain/schemas';
import {SignInFlow} from '../../services/accounts/signIn';
import {useAction, type Action} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {useLanguage} from '../core/useLanguage';
import {usePlatform} from '../core/usePlatform';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';

const emailFormSchema = z.object({email: emailSchema});

export interface SignIn {
  step: 'email' | 'code';
  emailForm: SchemaForm<{email: string}>;
  requestCode: Action<{email: string}>;
  resendCode: Action<void>;
  submitCode: Action<string>;
  returnToEmail(): void;
}

export function useSignIn(): SignIn {
  const {t} = useTranslation();
  const platform = usePlatform();
  const language = useLanguage();
  const {showToast, showRefusal} = useFeedback();
  const [flow] = useState(() => new SignInFlow(platform));
  const [step, setStep] = useState<SignIn['step']>('email');
  const emailForm = useSchemaForm(emailFormSchema, {email: ''});

  const submitCode = useAction((_platform, code: string) =>
    flow.submitCode(code),
  );
  const requestCode = useAction(
    (_platform, {email}: {email: string}) => {
      // The code step pads only for a keyboard that opens after the step has mounted.
      Keyboard.dismiss();
      return flow.requestCode(email, language);
    },
    {
      onSuccess() {
        submitCode.reset();
        setStep('code');
      },
      onRefusal: refusal => setFormRefusal(emailForm, refusal),
    },
  );
  const resendCode = useAction(() => flow.resendCode(language), {
    onSuccess() {
      submitCode.reset();
      showToast(t('accounts.code.resent'));
    },
    onRefusal: showRefusal,
  });

  return {
    step,
    emailForm,
    requestCode,
    resendCode,
    submitCode,
    returnToEmail: () => setStep('email'),
  };
}
