import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  MAX_CLUBS_PER_PLAYER,
  MAX_ROSTER_SIZE,
} from '../../../domain/clubs/roster';
import type {RosterLink} from '../../../domain/clubs/types';
import {readDocuments, readQuery} from '../core/firestore';
import {getRosterLinkRef, getRosterLinks} from './store';

/** Returns the club's current links, longest-serving player first. */
export function readClubLinks(
  db: Firestore,
  clubId: string,
  transaction?: Transaction,
): Promise<RosterLink[]> {
  return readQuery(
    getRosterLinks(db)
      .where('clubId', '==', clubId)
      .where('isCurrent', '==', true)
      .orderBy('since')
      .limit(MAX_ROSTER_SIZE),
    transaction,
  );
}

/** Returns the clubs whose roster the player is on, most recently joined first. */
export async function readCurrentClubIds(
  db: Firestore,
  playerId: string,
  transaction?: Transaction,
): Promise<string[]> {
  const links = await readQuery(
    getRosterLinks(db)
      .where('playerId', '==', playerId)
      .where('isCurrent', '==', true)
      .orderBy('since', 'desc')
      .limit(MAX_CLUBS_PER_PLAYER),
    transaction,
  );
  return links.map(({clubId}) => clubId);
}

/**
 * Returns those of `otherIds` who share a current roster with the player
 * `userId`, or who are on the roster of the club `userId`.
 */
export async function readRosterPeerIds(
  db: Firestore,
  userId: string,
  otherIds: string[],
  transaction?: Transaction,
): Promise<Set<string>> {
  if (otherIds.length === 0) {
    return new Set();
  }
  const ownClubIds = await readCurrentClubIds(db, userId, transaction);
  // A club is on no roster, so only a user without links can be one.
  const clubIds = ownClubIds.length > 0 ? ownClubIds : [userId];
  const links = await readDocuments(
    transaction ?? db,
    clubIds.flatMap(clubId =>
      otherIds.map(playerId => getRosterLinkRef(db, {clubId, playerId})),
    ),
  );
  return new Set(links.flatMap(link => (link?.isCurrent ? link.playerId : [])));
}

/** Returns those of `clubIds` whose roster the player is or was on. */
export async function readConfirmedClubIds(
  db: Firestore,
  playerId: string,
  clubIds: string[],
): Promise<Set<string>> {
  const links = await readDocuments(
    db,
    [...new Set(clubIds)].map(clubId =>
      getRosterLinkRef(db, {clubId, playerId}),
    ),
  );
  return new Set(links.flatMap(link => link?.clubId ?? []));
}
