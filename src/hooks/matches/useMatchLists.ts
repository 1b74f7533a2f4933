import {useState} from 'react';
import type {CommandResult} from '../../../domain/commands';
import type {MatchFilter} from '../../../domain/matches/commands';
import type {MatchListItem} from '../../../domain/matches/types';
import {toTurkeyDate} from '../../../domain/time';
import {
  getLatestOwnMatchResource,
  getMatchListResource,
  getMyMatchesResource,
  getNeighbourhoodsResource,
  type MatchPeriod,
} from '../../services/matches/resources';
import {useOwnProfile} from '../accounts/useAccount';
import {useNow} from '../core/useNow';
import {
  usePagedResource,
  useResource,
  type PagedResourceState,
  type ResourceState,
} from '../core/useResource';

export interface MatchFilterState {
  filter: MatchFilter;
  today: string;
  changeFilter(changes: Partial<MatchFilter>): void;
}

export function useMatchFilter(): MatchFilterState {
  const {city} = useOwnProfile();
  const today = toTurkeyDate(useNow());
  const [choices, setChoices] = useState<Partial<MatchFilter>>({});
  const date = choices.date && choices.date > today ? choices.date : today;
  return {
    today,
    filter: {
      city,
      districts: [],
      neighbourhood: '',
      isKeeperOnly: false,
      includesFull: false,
      ...choices,
      date,
    },
    changeFilter: changes => setChoices(current => ({...current, ...changes})),
  };
}

export function useMatchList(
  filter: MatchFilter,
): PagedResourceState<MatchListItem> {
  return usePagedResource(getMatchListResource(filter));
}

export function useMyMatches(
  period: MatchPeriod,
): PagedResourceState<MatchListItem> {
  return usePagedResource(getMyMatchesResource(period));
}

export function useLatestOwnMatch(): ResourceState<
  CommandResult<'getLatestOwnMatch'>
> {
  return useResource(getLatestOwnMatchResource());
}

export function useNeighbourhoods(city: string, districts: string[]): string[] {
  return (
    useResource(
      districts.length > 0 ? getNeighbourhoodsResource(city, districts) : null,
    ).data ?? []
  );
}
