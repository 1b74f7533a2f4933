import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getDistricts} from '../../../../domain/locations';
import type {MatchFormApi} from '../../../hooks/matches/useMatchForm';
import CityField from '../../ui/CityField';
import EqualColumns from '../../ui/EqualColumns';
import FormControl from '../../ui/FormControl';
import FormTextField from '../../ui/FormTextField';
import {toOptions} from '../../ui/OptionSheet';
import SelectField from '../../ui/SelectField';
import NeighbourhoodField from './NeighbourhoodField';

export default function VenueFields({
  form,
}: {
  form: MatchFormApi;
}): ReactElement {
  const {t} = useTranslation();
  const {control, setValue} = form;
  const [city, district] = useWatch({control, name: ['city', 'district']});
  return (
    <>
      <EqualColumns>
        <FormControl control={control} name="city">
          {props => (
            <CityField
              {...props}
              onChange={newCity => {
                props.onChange(newCity);
                setValue('district', newCity === city ? district : '');
              }}
            />
          )}
        </FormControl>
        <FormControl control={control} name="district">
          {props => (
            <SelectField
              {...props}
              label={t('matches.fields.district')}
              options={toOptions(getDistricts(city))}
            />
          )}
        </FormControl>
      </EqualColumns>
      <FormControl control={control} name="neighbourhood">
        {props => (
          <NeighbourhoodField
            {...props}
            city={city}
            districts={district ? [district] : []}
          />
        )}
      </FormControl>
      <FormTextField
        control={control}
        name="addressPrivate"
        icon={Lock}
        label={t('matches.fields.address')}
        placeholder={t('matches.fields.addressPlaceholder')}
        hint={t('matches.address.organiserHint')}
      />
    </>
  );
}
