import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {
  getIndexTerms,
  getQueryTerm,
  matchesQuery,
} from '../../../domain/profiles/search';
import type {Profile, ProfileSummary} from '../../../domain/profiles/types';
import {searchKey} from '../../../domain/text';
import type {CallerContext} from '../core/context';
import {readEncryptedPage} from '../core/encryptedPagination';
import {readDiscoverableProfiles} from './discovery';
import {getSearchCards, type SearchCard} from './store';

/** Keeps the cursor, which holds the sort key, within `cursorSchema`. */
const MAX_SORT_KEY_LENGTH = 40;

export function createSearchCard({
  userId,
  kind,
  displayName,
}: Profile): SearchCard {
  return {
    userId,
    kind,
    sortKey: Array.from(searchKey(displayName))
      .slice(0, MAX_SORT_KEY_LENGTH)
      .join(''),
    terms: getIndexTerms(displayName),
  };
}

export async function searchProfiles(
  context: CallerContext,
  {query, kind, cursor}: ParsedInput<'searchProfiles'>,
): Promise<Page<ProfileSummary>> {
  const term = getQueryTerm(query);
  if (term === null) {
    return {items: [], nextCursor: null};
  }
  const cards = getSearchCards(context.db).where(
    'terms',
    'array-contains',
    term,
  );
  const {items, nextCursor} = await readEncryptedPage(
    context.config,
    kind ? cards.where('kind', '==', kind) : cards,
    {orderBy: 'sortKey', cursor},
  );
  const candidates = await readDiscoverableProfiles(
    context,
    items.map(({userId}) => userId),
  );
  return {
    items: candidates.filter(({displayName}) =>
      matchesQuery(displayName, query),
    ),
    nextCursor,
  };
}
