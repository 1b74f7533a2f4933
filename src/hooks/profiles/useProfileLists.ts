import {getQueryTerm} from '../../../domain/profiles/search';
import type {
  FollowDirection,
  ProfileSummary,
} from '../../../domain/profiles/types';
import {searchKey} from '../../../domain/text';
import {
  getFollowListResource,
  getSearchResource,
  getSuggestionsResource,
} from '../../services/profiles/resources';
import {useDebouncedValue} from '../core/useDebouncedValue';
import {
  usePagedResource,
  useResource,
  type PagedResourceState,
  type ResourceState,
} from '../core/useResource';

export function useSuggestedPlayers(): ResourceState<ProfileSummary[]> {
  return useResource(getSuggestionsResource());
}

export function useFollowList(
  userId: string,
  direction: FollowDirection,
): PagedResourceState<ProfileSummary> {
  return usePagedResource(getFollowListResource(userId, direction));
}

/** Searches once typing pauses. Returns null while `text` is too short. */
export function useProfileSearch(
  text: string,
  kind: ProfileSummary['kind'] | null,
): PagedResourceState<ProfileSummary> | null {
  const query = useDebouncedValue(searchKey(text));
  const state = usePagedResource(
    getQueryTerm(query) === null ? null : getSearchResource(query, kind),
  );
  return getQueryTerm(text) === null ? null : state;
}
