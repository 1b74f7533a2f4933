import type {QueryClient, QueryKey} from '@tanstack/react-query';
import {collection, limit, orderBy, query} from 'firebase/firestore';
import type {CommandResult} from '../../../domain/commands';
import type {MatchFilter} from '../../../domain/matches/commands';
import {MAX_RESPONSES} from '../../../domain/matches/responses';
import type {
  Match,
  MatchAddress,
  MatchListItem,
  MatchResponse,
  Responder,
} from '../../../domain/matches/types';
import {listCachedItems} from '../core/cachedItems';
import {
  createCommandResource,
  createDocumentResource,
  createPagedCommandResource,
  createQueryResource,
  MIRRORED,
  type LiveResource,
  type PagedResource,
  type Resource,
} from '../core/resources';

/** The queries that any change to a match or a response makes stale. */
export const MATCH_LIST_KEYS: QueryKey[] = [
  ['listMyMatches'],
  ['listMatches'],
  ['getLatestOwnMatch'],
];

export type MatchPeriod = 'upcoming' | 'past';

export function getMatchListResource(
  filter: MatchFilter,
): PagedResource<MatchListItem> {
  return createPagedCommandResource('listMatches', filter);
}

export function getMyMatchesResource(
  period: MatchPeriod,
): PagedResource<MatchListItem> {
  return createPagedCommandResource('listMyMatches', {period}, MIRRORED);
}

export function getLatestOwnMatchResource(): Resource<
  CommandResult<'getLatestOwnMatch'>
> {
  return createCommandResource('getLatestOwnMatch', {}, MIRRORED);
}

export function getNeighbourhoodsResource(
  city: string,
  districts: string[],
): Resource<string[]> {
  return createCommandResource('listNeighbourhoods', {city, districts});
}

export function getRespondersResource(matchId: string): Resource<Responder[]> {
  return createCommandResource('listResponders', {matchId}, MIRRORED);
}

export function getMatchResource(matchId: string): LiveResource<Match | null> {
  return createDocumentResource(['matches', matchId], MIRRORED);
}

/** Not mirrored: "My matches" holds the offline copy, and drops it when access ends. */
export function getAddressResource(
  matchId: string,
): LiveResource<MatchAddress | null> {
  return createDocumentResource(['matches', matchId, 'private', 'address']);
}

export function getResponseResource(
  matchId: string,
  playerId: string,
): LiveResource<MatchResponse | null> {
  return createDocumentResource(['matches', matchId, 'responses', playerId]);
}

export function getResponsesResource(
  matchId: string,
): LiveResource<MatchResponse[]> {
  return createQueryResource(
    ['matchResponses', matchId],
    db =>
      query(
        collection(db, 'matches', matchId, 'responses'),
        orderBy('respondedAt'),
        limit(MAX_RESPONSES),
      ),
    MIRRORED,
  );
}

/** Returns the match's row from a loaded list, so that its screen opens at once and offline. */
export function findListedMatch(
  queryClient: QueryClient,
  matchId: string,
): MatchListItem | undefined {
  return listCachedItems<MatchListItem>(queryClient, [
    ['listMyMatches'],
    ['listMatches'],
  ]).find(({match}) => match.id === matchId);
}
