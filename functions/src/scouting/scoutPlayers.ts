import {FieldPath, type Firestore} from 'firebase-admin/firestore';
import {toViewer} from '../../../domain/accounts/access';
import type {Page} from '../../../domain/command';
import type {ParsedInput} from '../../../domain/commands';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {Profile} from '../../../domain/profiles/types';
import {ALL_CLUBS, getQueryKeys} from '../../../domain/scouting/filterKeys';
import type {ScoutedPlayer} from '../../../domain/scouting/types';
import {canViewProfile} from '../../../domain/visibility';
import {excludeBlocked, excludeBlockers} from '../blocks/exclusions';
import type {CallerContext} from '../core/context';
import {readEncryptedPage} from '../core/encryptedPagination';
import {excludeResults, readDocuments} from '../core/firestore';
import {getFollowRef, getProfileRef} from '../profiles/store';
import {getScoutingCards, type ScoutingCard} from './store';

function excludeOptedOut(
  db: Firestore,
  playerIds: string[],
): Promise<string[]> {
  return excludeResults(
    playerIds,
    db.collection('settings').where('shownInScouting', '==', false),
    FieldPath.documentId(),
  );
}

/** Costs one read per id and one more, where `readVisibleProfiles` costs three per id. */
async function readViewableProfiles(
  {db, caller}: CallerContext,
  userIds: string[],
): Promise<Map<string | null, Profile>> {
  const ids = await excludeBlockers(db, caller.id, [...new Set(userIds)]);
  const profiles = await readDocuments(
    db,
    ids.map(id => getProfileRef(db, id)),
  );
  return new Map(
    profiles
      .filter(profile => profile !== undefined)
      .filter(profile => canViewProfile(toViewer(caller), profile, false))
      .map(profile => [profile.userId, profile]),
  );
}

/** A card follows its sources by a trigger, so everything that decides access is read again here. */
async function readListedPlayers(
  context: CallerContext,
  cards: ScoutingCard[],
): Promise<Map<string | null, Profile>> {
  const {db, callerId} = context;
  const adultIds = cards
    .filter(({audience}) => audience === ALL_CLUBS)
    .map(({playerId}) => playerId);
  const follows = await readDocuments(
    db,
    cards
      .filter(({audience}) => audience !== ALL_CLUBS)
      .map(({playerId}) => getFollowRef(db, playerId, callerId)),
  );
  const minorIds = follows.flatMap(follow => follow?.followerId ?? []);
  // The exclusions are sequential, so that a player who is excluded twice costs one read.
  const shownIds = await excludeOptedOut(db, [...adultIds, ...minorIds]);
  return readViewableProfiles(
    context,
    await excludeBlocked(db, callerId, shownIds),
  );
}

/** A page costs at most three reads per card and five more. */
export async function scoutPlayers(
  context: CallerContext,
  {cursor, ...filter}: ParsedInput<'scoutPlayers'>,
): Promise<Page<ScoutedPlayer>> {
  const {db, config, callerId} = context;
  const {items: cards, nextCursor} = await readEncryptedPage(
    config,
    getScoutingCards(db).where(
      'filterKeys',
      'array-contains-any',
      getQueryKeys(callerId, filter),
    ),
    {
      orderBy: filter.attribute ? `points.${filter.attribute}` : 'bestPoints',
      direction: 'desc',
      cursor,
    },
  );
  const [players, clubs] = await Promise.all([
    readListedPlayers(context, cards),
    readViewableProfiles(
      context,
      cards.flatMap(({currentClubId}) => currentClubId ?? []),
    ),
  ]);
  const items = cards.flatMap(({playerId, age, currentClubId}) => {
    const player = players.get(playerId);
    if (!player) {
      return [];
    }
    return {
      profile: toProfileSummary(player),
      foot: player.foot,
      playStyle: player.playStyle,
      age,
      clubName: clubs.get(currentClubId)?.displayName ?? null,
    };
  });
  return {items, nextCursor};
}
