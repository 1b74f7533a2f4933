import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Onboarding} from '../../hooks/accounts/useOnboarding';
import LegalLinks from '../tabs/settings/LegalLinks';
import Checkbox from '../ui/Checkbox';
import FormControl from '../ui/FormControl';
import FormTextField, {EMAIL_INPUT_PROPS} from '../ui/FormTextField';
import InfoCard from '../ui/InfoCard';
import StepHeading from './StepHeading';

export default function AgreementStep({
  onboarding,
}: {
  onboarding: Onboarding;
}): ReactElement {
  const {t} = useTranslation();
  const {control} = onboarding.agreementForm;
  const audience = onboarding.ageGroup === 'minor' ? 'minor' : 'adult';
  return (
    <>
      <StepHeading
        title={t(`accounts.agreement.${audience}.title`)}
        message={t(`accounts.agreement.${audience}.message`)}
      />
      {audience === 'minor' && (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="guardianEmail"
          label={t('accounts.agreement.guardianEmail')}
          icon={Mail}
          autoComplete="off"
        />
      )}
      <InfoCard
        icon={Lock}
        title={t('accounts.agreement.privacyTitle')}
        message={t('accounts.agreement.privacySummary')}
      />
      <LegalLinks />
      <FormControl control={control} name="hasAcceptedTerms">
        {props => (
          <Checkbox {...props} label={t('accounts.agreement.acceptTerms')} />
        )}
      </FormControl>
    </>
  );
}
