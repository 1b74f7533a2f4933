import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ATTRIBUTES} from '../../../../domain/endorsements/types';
import type {ScoutingFilter} from '../../../../domain/scouting/filter';
import {getPositionOptions} from '../../../utils/positionOptions';
import {CITY_OPTIONS} from '../../ui/CityField';
import Column from '../../ui/Column';
import EqualColumns from '../../ui/EqualColumns';
import Hint from '../../ui/Hint';
import AgeFilter from './AgeFilter';
import OptionFilter from './OptionFilter';

interface Props {
  filter: ScoutingFilter;
  onChange(changes: Partial<ScoutingFilter>): void;
}

export default function ScoutingFilters({
  filter,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Column>
      <EqualColumns>
        <OptionFilter
          label={t('common.city')}
          options={CITY_OPTIONS}
          value={filter.city}
          onChange={city => onChange({city})}
        />
        <OptionFilter
          label={t('common.position')}
          options={getPositionOptions()}
          value={filter.position}
          onChange={position => onChange({position})}
        />
      </EqualColumns>
      <EqualColumns>
        <AgeFilter value={filter} onChange={onChange} />
        <OptionFilter
          label={t('scouting.attribute')}
          options={ATTRIBUTES.map(value => ({
            value,
            label: t(`common.attributes.${value}`),
          }))}
          value={filter.attribute}
          onChange={attribute => onChange({attribute})}
        />
      </EqualColumns>
      <Hint icon={Info} text={t('scouting.minorsHint')} />
    </Column>
  );
}
