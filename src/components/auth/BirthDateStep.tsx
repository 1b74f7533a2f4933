import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ACCOUNT_TYPES} from '../../../domain/accounts/registration';
import type {Onboarding} from '../../hooks/accounts/useOnboarding';
import DateField from '../ui/DateField';
import ErrorText from '../ui/ErrorText';
import FormControl from '../ui/FormControl';
import InfoCard from '../ui/InfoCard';
import Row from '../ui/Row';
import SectionHeading from '../ui/SectionHeading';
import AccountTypeTile from './AccountTypeTile';
import StepHeading from './StepHeading';

export default function BirthDateStep({
  onboarding,
}: {
  onboarding: Onboarding;
}): ReactElement {
  const {t} = useTranslation();
  const {birthDate, age, ageGroup, identityForm} = onboarding;
  return (
    <>
      <StepHeading
        title={t('accounts.birthDate.title')}
        message={t('accounts.birthDate.message')}
      />
      <DateField
        isInline
        mode="date"
        label={t('accounts.birthDate.label')}
        value={birthDate}
        onChange={onboarding.setBirthDate}
      />
      <ErrorText refusal={onboarding.birthDateRefusal} />
      {ageGroup === 'minor' && (
        <InfoCard
          icon={ShieldCheck}
          title={t('accounts.birthDate.minorTitle', {age})}
          message={t('accounts.birthDate.minorMessage')}
        />
      )}
      <SectionHeading title={t('accounts.accountType.title')} />
      <FormControl control={identityForm.control} name="accountType">
        {({value, onChange}) => (
          <Row role="radiogroup" align="stretch">
            {ACCOUNT_TYPES.map(accountType => (
              <AccountTypeTile
                key={accountType}
                accountType={accountType}
                isSelected={value === accountType}
                isDisabled={accountType === 'club' && ageGroup !== 'adult'}
                onPress={() => onChange(accountType)}
              />
            ))}
          </Row>
        )}
      </FormControl>
    </>
  );
}
