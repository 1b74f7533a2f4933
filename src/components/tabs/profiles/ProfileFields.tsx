import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_BIO_LENGTH} from '../../../../domain/profiles/details';
import {AVAILABILITIES, FEET} from '../../../../domain/profiles/types';
import type {ProfileFormApi} from '../../../hooks/profiles/useProfileForm';
import ChipGroup from '../../ui/ChipGroup';
import CityField from '../../ui/CityField';
import EqualColumns from '../../ui/EqualColumns';
import FormControl from '../../ui/FormControl';
import FormTextField from '../../ui/FormTextField';
import PositionsField from './PositionsField';

export default function ProfileFields({
  form: {control},
}: {
  form: ProfileFormApi;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profiles.editor.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormControl control={control} name="city">
        {props => <CityField {...props} />}
      </FormControl>
      <FormControl control={control} name="positions">
        {props => <PositionsField {...props} />}
      </FormControl>
      <FormControl control={control} name="foot">
        {({value, onChange}) => (
          <ChipGroup
            label={t('profiles.editor.foot')}
            options={FEET.map(foot => ({
              value: foot,
              label: t(`profiles.feet.${foot}`),
            }))}
            value={value ? [value] : []}
            onChange={feet => onChange(feet.at(-1) ?? null)}
          />
        )}
      </FormControl>
      <EqualColumns>
        <FormTextField
          control={control}
          name="heightCm"
          label={t('profiles.editor.height')}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="weightKg"
          label={t('profiles.editor.weight')}
          inputMode="decimal"
        />
      </EqualColumns>
      <FormControl control={control} name="availability">
        {props => (
          <ChipGroup
            {...props}
            label={t('profiles.facts.availability')}
            options={AVAILABILITIES.map(value => ({
              value,
              label: t(`profiles.availabilities.${value}`),
            }))}
          />
        )}
      </FormControl>
      <FormTextField
        control={control}
        name="bio"
        label={t('profiles.editor.bio')}
        placeholder={t('profiles.editor.bioPlaceholder')}
        characterLimit={MAX_BIO_LENGTH}
        multiline
      />
    </>
  );
}
