import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod/v3';
import {
  agreementSchema,
  getAgeGroup,
  identitySchema,
  type AgeGroup,
  type Identity,
} from '../../../domain/accounts/registration';
import {ageOn} from '../../../domain/age';
import type {Refusal} from '../../../domain/refusal';
import {formatFullDate} from '../../utils/formatTime';
import {useCommand} from '../core/useAction';
import {useFeedback} from '../core/useFeedback';
import {useLanguage} from '../core/useLanguage';
import {
  setFormRefusal,
  useSchemaForm,
  type SchemaForm,
} from '../core/useSchemaForm';
import {useSignOut} from './useSignOut';

export const ONBOARDING_STEPS = ['birthDate', 'identity', 'agreement'] as const;

const INITIAL_BIRTH_DATE = '2000-01-01';

export interface Onboarding {
  stepIndex: number;
  birthDate: string;
  age: number;
  ageGroup: AgeGroup;
  birthDateRefusal: Refusal | null;
  identityForm: SchemaForm<Identity>;
  agreementForm: SchemaForm<z.output<typeof agreementSchema>>;
  isPending: boolean;
  setBirthDate(birthDate: string): void;
  submitStep(): void;
  goBack(): void;
}

export function useOnboarding(): Onboarding {
  const {t} = useTranslation();
  const language = useLanguage();
  const signOut = useSignOut();
  const {requestConfirmation} = useFeedback();
  const [stepIndex, setStepIndex] = useState(0);
  const [birthDate, setBirthDateState] = useState(INITIAL_BIRTH_DATE);
  const age = ageOn(birthDate, new Date());
  const ageGroup = getAgeGroup(birthDate, Date.now());
  const identityForm = useSchemaForm(identitySchema, {
    accountType: 'player',
    displayName: '',
    city: '',
    positions: [],
  });
  const agreementForm = useSchemaForm(agreementSchema, {
    guardianEmail: null,
    hasAcceptedTerms: false,
  });

  const checkBirthDate = useCommand('checkBirthDate', {
    onSuccess() {
      const typedEmail = agreementForm.getValues('guardianEmail') ?? '';
      agreementForm.setValue(
        'guardianEmail',
        ageGroup === 'minor' ? typedEmail : null,
      );
      setStepIndex(ONBOARDING_STEPS.indexOf('identity'));
    },
  });
  const registerAccount = useCommand('registerAccount', {
    onRefusal(refusal) {
      if (refusal.field && refusal.field in identityForm.getValues()) {
        setFormRefusal(identityForm, refusal);
        setStepIndex(ONBOARDING_STEPS.indexOf('identity'));
      } else {
        setFormRefusal(agreementForm, refusal);
      }
    },
  });

  const submitBirthDate = async (): Promise<void> => {
    const isConfirmed =
      ageGroup === 'invalid' ||
      (await requestConfirmation({
        title: formatFullDate(birthDate),
        message: t('accounts.birthDate.confirmMessage', {age}),
        confirmLabel: t('accounts.birthDate.confirm'),
        cancelLabel: t('accounts.birthDate.correct'),
      }));
    if (isConfirmed) {
      checkBirthDate.run({birthDate});
    }
  };
  const submitHandlers = [
    submitBirthDate,
    identityForm.handleSubmit(() =>
      setStepIndex(ONBOARDING_STEPS.indexOf('agreement')),
    ),
    agreementForm.handleSubmit(agreement => {
      const identity = identityForm.getValues();
      registerAccount.run({...agreement, identity, birthDate, language});
    }),
  ];

  return {
    stepIndex,
    birthDate,
    age,
    ageGroup,
    birthDateRefusal: checkBirthDate.refusal,
    identityForm,
    agreementForm,
    isPending: checkBirthDate.isPending || registerAccount.isPending,
    setBirthDate(value) {
      setBirthDateState(value);
      checkBirthDate.reset();
      if (getAgeGroup(value, Date.now()) !== 'adult') {
        identityForm.setValue('accountType', 'player');
      }
    },
    submitStep: () => submitHandlers[stepIndex]?.(),
    goBack: () => (stepIndex > 0 ? setStepIndex(stepIndex - 1) : signOut()),
  };
}
