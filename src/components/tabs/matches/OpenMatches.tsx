import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_DAYS_AHEAD} from '../../../../domain/matches/schedule';
import {addDays} from '../../../../domain/time';
import type {Match} from '../../../../domain/matches/types';
import {
  useMatchList,
  type MatchFilterState,
} from '../../../hooks/matches/useMatchLists';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import DayStrip from './DayStrip';
import FilterBar from './FilterBar';
import GroupedMatches from './GroupedMatches';
import RepeatCard from './RepeatCard';

function getDistrict(match: Match): string {
  return match.district;
}

export default function OpenMatches(
  filterState: MatchFilterState,
): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {filter, today, changeFilter} = filterState;
  const matches = useMatchList(filter);
  return (
    <>
      <DayStrip
        today={today}
        value={filter.date}
        onChange={date => changeFilter({date})}
      />
      <FilterBar
        {...filterState}
        listedDistricts={matches.data?.map(({match}) => match.district) ?? []}
      />
      <GroupedMatches
        state={matches}
        groupIcon={MapPin}
        getGroupTitle={getDistrict}
        header={<RepeatCard />}
        emptyState={
          <EmptyState
            icon={CalendarSearch}
            title={t('matches.empty.open.title')}
            message={t('matches.empty.open.message')}>
            {filter.date < addDays(today, MAX_DAYS_AHEAD) && (
              <Button
                size="small"
                label={t('matches.nextDay')}
                onPress={() => changeFilter({date: addDays(filter.date, 1)})}
              />
            )}
            <Button
              variant="secondary"
              size="small"
              icon={BellRing}
              label={t('matches.alerts.setUp')}
              onPress={() => navigation.navigate('MatchAlerts')}
            />
          </EmptyState>
        }
      />
    </>
  );
}
