import {useState} from 'react';
import {
  EMPTY_SCOUTING_FILTER,
  hasAgeLimit,
  type ScoutingFilter,
} from '../../../domain/scouting/filter';
import type {ScoutedPlayer} from '../../../domain/scouting/types';
import {getScoutingResource} from '../../services/scouting/resources';
import {useOwnProfile} from '../accounts/useAccount';
import {usePagedResource, type PagedResourceState} from '../core/useResource';

interface ScoutingState {
  filter: ScoutingFilter;
  isFiltered: boolean;
  results: PagedResourceState<ScoutedPlayer>;
  changeFilter(changes: Partial<ScoutingFilter>): void;
  clearFilter(): void;
}

/** The filter starts at the club's own city. */
export function useScouting(): ScoutingState {
  const {city} = useOwnProfile();
  const [filter, setFilter] = useState<ScoutingFilter>({
    ...EMPTY_SCOUTING_FILTER,
    city,
  });
  const results = usePagedResource(getScoutingResource(filter));
  return {
    filter,
    isFiltered:
      Boolean(filter.city ?? filter.position ?? filter.attribute) ||
      hasAgeLimit(filter),
    results,
    changeFilter: changes => setFilter(current => ({...current, ...changes})),
    clearFilter: () => setFilter(EMPTY_SCOUTING_FILTER),
  };
}
