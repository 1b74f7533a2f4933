import type {Query} from 'firebase-admin/firestore';
import {isMinorAt} from '../../../domain/age';
import type {Page} from '../../../domain/command';
import type {CommandResult, ParsedInput} from '../../../domain/commands';
import type {MatchFilter} from '../../../domain/matches/commands';
import {toNeighbourhoodKey} from '../../../domain/matches/lifecycle';
import {
  PLAYED_AFTER_MS,
  SCHEDULED_STATES,
} from '../../../domain/matches/schedule';
import type {Match, MatchListItem} from '../../../domain/matches/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import {DAY_MS, toTimestamp} from '../../../domain/time';
import type {CallerContext} from '../core/context';
import {readDocument, readDocuments, readQuery} from '../core/firestore';
import {readPage} from '../core/pagination';
import {readAccessibleOrganisers} from './access';
import {
  getAddressRef,
  getEntries,
  getEntryRef,
  getMatches,
  getMatchRef,
} from './store';

function buildMatchQuery(
  {db, caller, now}: CallerContext,
  filter: MatchFilter,
): Query<Match> {
  const dayStart = toTimestamp(filter.date);
  const neighbourhoodKey = toNeighbourhoodKey(filter.neighbourhood);
  let query = getMatches(db)
    .where('city', '==', filter.city)
    .where('hidden', '==', false)
    .where('state', 'in', filter.includesFull ? SCHEDULED_STATES : ['open'])
    .where('startsAt', '>=', Math.max(dayStart, now))
    .where('startsAt', '<', dayStart + DAY_MS);
  if (!isMinorAt(caller.birthDate, now)) {
    query = query.where('isCreatorMinor', '==', false);
  }
  if (filter.districts.length > 0) {
    query = query.where('district', 'in', filter.districts);
  }
  if (neighbourhoodKey !== '') {
    query = query.where('neighbourhoodKey', '==', neighbourhoodKey);
  }
  return filter.isKeeperOnly ? query.where('needsKeeper', '==', true) : query;
}

export async function listMatches(
  context: CallerContext,
  {cursor, ...filter}: ParsedInput<'listMatches'>,
): Promise<Page<MatchListItem>> {
  const {db, callerId} = context;
  const page = await readPage(buildMatchQuery(context, filter), {
    orderBy: 'startsAt',
    cursor,
  });
  const [organisers, entries] = await Promise.all([
    readAccessibleOrganisers(
      context,
      page.items.map(match => match.creatorId),
    ),
    readDocuments(
      db,
      page.items.map(match => getEntryRef(db, callerId, match.id)),
    ),
  ]);
  const items = page.items.flatMap((match, index) => {
    const organiser = organisers.get(match.creatorId);
    const relation = entries[index]?.relation ?? null;
    return organiser
      ? [
          {
            match,
            organiser: toProfileSummary(organiser),
            relation,
            addressPrivate: null,
          },
        ]
      : [];
  });
  return {items, nextCursor: page.nextCursor};
}

export async function listMyMatches(
  context: CallerContext,
  {period, cursor}: ParsedInput<'listMyMatches'>,
): Promise<Page<MatchListItem>> {
  const {db, callerId, now} = context;
  const isPast = period === 'past';
  const page = await readPage(
    getEntries(db)
      .where('userId', '==', callerId)
      .where('startsAt', isPast ? '<=' : '>', now - PLAYED_AFTER_MS),
    {orderBy: 'startsAt', direction: isPast ? 'desc' : 'asc', cursor},
  );
  const entries = page.items.filter(({relation}) => relation !== 'withdrawn');
  const [organisers, matches, addresses] = await Promise.all([
    // A player who blocks the organiser keeps the match here, to be able to withdraw.
    readAccessibleOrganisers(
      context,
      entries.map(entry => entry.creatorId),
      {ignoresOwnBlocks: true},
    ),
    readDocuments(
      db,
      entries.map(entry => getMatchRef(db, entry.matchId)),
    ),
    readDocuments(
      db,
      isPast ? [] : entries.map(entry => getAddressRef(db, entry.matchId)),
    ),
  ]);
  const items = entries.flatMap(({creatorId, relation}, index) => {
    const match = matches[index];
    const organiser = organisers.get(creatorId);
    if (!match || !organiser || (match.hidden && relation !== 'organiser')) {
      return [];
    }
    const canViewAddress = relation === 'organiser' || relation === 'approved';
    const address = canViewAddress ? addresses[index] : undefined;
    return [
      {
        match,
        organiser: toProfileSummary(organiser),
        relation,
        addressPrivate: address?.addressPrivate ?? null,
      },
    ];
  });
  return {items, nextCursor: page.nextCursor};
}

export async function getLatestOwnMatch({
  db,
  callerId,
}: CallerContext): Promise<CommandResult<'getLatestOwnMatch'>> {
  const [match] = await readQuery(
    getMatches(db)
      .where('creatorId', '==', callerId)
      .orderBy('startsAt', 'desc')
      .limit(1),
  );
  const address =
    match && (await readDocument(db, getAddressRef(db, match.id)));
  return address ? {match, ...address} : null;
}
