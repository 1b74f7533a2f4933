import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {ageOn, getBirthdayTimestamp} from '../../../domain/age';
import type {RosterLink} from '../../../domain/clubs/types';
import {getAttributeScores} from '../../../domain/endorsements/playStyle';
import type {Follow, Profile} from '../../../domain/profiles/types';
import {toPairId} from '../../../domain/schemas';
import {ALL_CLUBS, getCardKeys} from '../../../domain/scouting/filterKeys';
import {isProfileAvailable} from '../../../domain/visibility';
import {getAccountRef} from '../accounts/store';
import {readCurrentClubIds} from '../clubs/rosterQueries';
import {getClubRef} from '../clubs/store';
import type {DocumentEvent} from '../core/area';
import type {Context} from '../core/context';
import {hasChangedFields} from '../core/documentEvents';
import {forEachDocument, readDocument, readDocuments} from '../core/firestore';
import {sweepDocuments} from '../core/isolation';
import {getFollowRef, getProfileRef} from '../profiles/store';
import {getScoutingCards, type ScoutingCard} from './store';

const WATCHED_FIELDS: (keyof Profile)[] = [
  'city',
  'positions',
  'playStyle',
  'isMinor',
  'accountState',
  'hidden',
];

async function isAudienceAllowed(
  db: Firestore,
  transaction: Transaction,
  player: Profile,
  audience: string,
): Promise<boolean> {
  if (audience === ALL_CLUBS) {
    return !player.isMinor;
  }
  const [follow, club] = await readDocuments(transaction, [
    getFollowRef(db, player.userId, audience),
    getClubRef(db, audience),
  ]);
  return player.isMinor && follow !== undefined && club !== undefined;
}

/** Writes or deletes one card from current state. It is idempotent. */
function syncCard(
  {db, now}: Context,
  {playerId, audience}: Pick<ScoutingCard, 'playerId' | 'audience'>,
): Promise<void> {
  const cardRef = getScoutingCards(db).doc(toPairId(playerId, audience));
  return db.runTransaction(async transaction => {
    const [account, player] = await readDocuments(transaction, [
      getAccountRef(db, playerId),
      getProfileRef(db, playerId),
    ]);
    const isPlayer =
      account && player?.kind === 'player' && player.accountState !== 'deleted';
    if (
      !isPlayer ||
      !(await isAudienceAllowed(db, transaction, player, audience))
    ) {
      transaction.delete(cardRef);
      return;
    }
    const clubIds = player.isMinor
      ? []
      : await readCurrentClubIds(db, playerId, transaction);
    const age = ageOn(account.birthDate, new Date(now));
    const scores = getAttributeScores(player.playStyle);
    transaction.set(cardRef, {
      playerId,
      audience,
      filterKeys: isProfileAvailable(player)
        ? getCardKeys(audience, player, age)
        : [],
      points: Object.fromEntries(
        scores.map(({attribute, points}) => [attribute, points]),
      ),
      bestPoints: scores[0]?.points ?? 0,
      age,
      nextBirthdayAt: getBirthdayTimestamp(account.birthDate, age + 1),
      currentClubId: clubIds[0] ?? null,
    });
  });
}

export async function syncCardsAfterProfileWrite(
  context: Context,
  event: DocumentEvent,
): Promise<void> {
  const {documentId: playerId, before} = event;
  if (!hasChangedFields(event, WATCHED_FIELDS)) {
    return;
  }
  if (before?.isMinor) {
    await forEachDocument(
      getScoutingCards(context.db).where('playerId', '==', playerId),
      card => syncCard(context, card.data()),
    );
  }
  await syncCard(context, {playerId, audience: ALL_CLUBS});
}

export async function syncCardAfterFollowWrite(
  context: Context,
  {before, after}: DocumentEvent,
): Promise<void> {
  const {db} = context;
  const {followerId, followeeId} = (after ?? before) as Follow;
  const follower = await readDocument(db, getProfileRef(db, followerId));
  if (follower?.isMinor) {
    await syncCard(context, {playerId: followerId, audience: followeeId});
  }
}

export function syncCardAfterRosterWrite(
  context: Context,
  {before, after}: DocumentEvent,
): Promise<void> {
  const {playerId} = (after ?? before) as RosterLink;
  return syncCard(context, {playerId, audience: ALL_CLUBS});
}

export function syncCardsAfterBirthdays(context: Context): Promise<void> {
  return sweepDocuments(
    context,
    getScoutingCards(context.db).where('nextBirthdayAt', '<=', context.now),
    card => syncCard(context, card.data()),
  );
}
