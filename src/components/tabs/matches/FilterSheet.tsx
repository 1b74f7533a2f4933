import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getDistricts} from '../../../../domain/locations';
import {MAX_DISTRICTS} from '../../../../domain/matches/alerts';
import type {MatchFilter} from '../../../../domain/matches/commands';
import type {MatchFilterState} from '../../../hooks/matches/useMatchLists';
import Button from '../../ui/Button';
import Checkbox from '../../ui/Checkbox';
import ChipGroup from '../../ui/ChipGroup';
import ErrorText from '../../ui/ErrorText';
import {toOptions} from '../../ui/OptionSheet';
import Sheet from '../../ui/Sheet';
import NeighbourhoodField from './NeighbourhoodField';

interface Props extends MatchFilterState {
  isOpen: boolean;
  onClose(): void;
}

export default function FilterSheet({
  filter,
  changeFilter,
  isOpen,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [changes, setChanges] = useState<Partial<MatchFilter>>({});
  const draft = {...filter, ...changes};
  const hasTooManyDistricts = draft.districts.length > MAX_DISTRICTS;
  return (
    <Sheet
      title={t('matches.filters.title')}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => setChanges({})}
      footer={
        <>
          {hasTooManyDistricts && (
            <ErrorText
              refusal={{
                code: 'tooManyDistricts',
                params: {maxCount: MAX_DISTRICTS},
              }}
            />
          )}
          <Button
            label={t('matches.filters.apply')}
            isDisabled={hasTooManyDistricts}
            onPress={() => {
              changeFilter(changes);
              onClose();
            }}
          />
        </>
      }>
      <View>
        <Checkbox
          label={t('matches.filters.keeperOnly')}
          value={draft.isKeeperOnly}
          onChange={isKeeperOnly => setChanges({...changes, isKeeperOnly})}
        />
        <Checkbox
          label={t('matches.filters.includesFull')}
          description={t('matches.filters.includesFullHint')}
          value={draft.includesFull}
          onChange={includesFull => setChanges({...changes, includesFull})}
        />
      </View>
      <NeighbourhoodField
        city={draft.city}
        districts={draft.districts.slice(0, MAX_DISTRICTS)}
        value={draft.neighbourhood}
        onChange={neighbourhood => setChanges({...changes, neighbourhood})}
      />
      <ChipGroup
        label={t('matches.fields.districts')}
        options={toOptions(getDistricts(draft.city))}
        value={draft.districts}
        onChange={districts => setChanges({...changes, districts})}
      />
    </Sheet>
  );
}
