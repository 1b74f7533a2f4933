import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CITIES} from '../../../domain/locations';
import type {ControlProps} from './FormControl';
import {toOptions} from './OptionSheet';
import SelectField from './SelectField';

const LARGEST_CITIES = ['İstanbul', 'Ankara', 'İzmir'];

export const CITY_OPTIONS = toOptions([
  ...new Set([...LARGEST_CITIES, ...CITIES]),
]);

export default function CityField(props: ControlProps<string>): ReactElement {
  const {t} = useTranslation();
  return (
    <SelectField {...props} label={t('common.city')} options={CITY_OPTIONS} />
  );
}
