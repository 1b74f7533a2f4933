import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Onboarding} from '../../hooks/accounts/useOnboarding';
import {getPositionOptions} from '../../utils/positionOptions';
import ChipGroup from '../ui/ChipGroup';
import CityField from '../ui/CityField';
import FormControl from '../ui/FormControl';
import FormTextField from '../ui/FormTextField';
import StepHeading from './StepHeading';

export default function IdentityStep({
  onboarding,
}: {
  onboarding: Onboarding;
}): ReactElement {
  const {t} = useTranslation();
  const {control, getValues} = onboarding.identityForm;
  const accountType = getValues('accountType');
  return (
    <>
      <StepHeading
        title={t(`accounts.identity.${accountType}.title`)}
        message={t(`accounts.identity.${accountType}.message`)}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t(`accounts.identity.${accountType}.name`)}
        autoCapitalize="words"
        autoComplete={accountType === 'player' ? 'name' : 'off'}
        autoCorrect={false}
      />
      <FormControl control={control} name="city">
        {props => <CityField {...props} />}
      </FormControl>
      {accountType === 'player' && (
        <FormControl control={control} name="positions">
          {props => (
            <ChipGroup
              {...props}
              label={t('accounts.identity.positions')}
              hint={t('accounts.identity.positionsHint')}
              options={getPositionOptions()}
            />
          )}
        </FormControl>
      )}
    </>
  );
}
