import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  assertRosterCapacity,
  toRosterStatus,
} from '../../../domain/clubs/roster';
import type {
  RosterInvitation,
  RosterPair,
  RosterStatus,
} from '../../../domain/clubs/types';
import {toTurkeyDate} from '../../../domain/time';
import type {Context} from '../core/context';
import {readDocuments, type Reader} from '../core/firestore';
import {readClubLinks, readCurrentClubIds} from './rosterQueries';
import {getInvitationRef, getRosterLinkRef} from './store';

export async function readRosterState(
  db: Firestore,
  pair: RosterPair,
  reader: Reader = db,
): Promise<{status: RosterStatus; invitation: RosterInvitation | undefined}> {
  const [link, invitation] = await readDocuments(reader, [
    getRosterLinkRef(db, pair),
    getInvitationRef(db, pair),
  ]);
  return {status: toRosterStatus(link, invitation), invitation};
}

/** Reads and writes, so it must follow the last read of `transaction`. A member stays as they are. */
export async function joinRoster(
  {db, now}: Context,
  transaction: Transaction,
  {clubId, playerId}: RosterPair,
): Promise<void> {
  const pair = {clubId, playerId};
  const [links, clubIds] = await Promise.all([
    readClubLinks(db, clubId, transaction),
    readCurrentClubIds(db, playerId, transaction),
  ]);
  if (clubIds.includes(clubId)) {
    return;
  }
  assertRosterCapacity({
    rosterSize: links.length,
    playerClubCount: clubIds.length,
  });
  transaction.set(getRosterLinkRef(db, pair), {
    ...pair,
    since: toTurkeyDate(now),
    isCurrent: true,
  });
  transaction.delete(getInvitationRef(db, pair));
}

/**
 * For a block's transaction. Reads the roster link and the invitation between
 * the two users, and returns the writes that end them without a notice.
 */
export async function prepareRosterSeparation(
  {db, now}: Context,
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
): Promise<() => void> {
  const pairs = [
    {clubId: blockerId, playerId: blockedId},
    {clubId: blockedId, playerId: blockerId},
  ];
  const states = await Promise.all(
    pairs.map(async pair => ({
      pair,
      ...(await readRosterState(db, pair, transaction)),
    })),
  );
  return () => {
    for (const {pair, status} of states) {
      if (status === 'member') {
        transaction.update(getRosterLinkRef(db, pair), {isCurrent: false});
      } else if (status === 'invited') {
        transaction.update(getInvitationRef(db, pair), {
          state: 'cancelled',
          updatedAt: now,
        });
      }
    }
  };
}
