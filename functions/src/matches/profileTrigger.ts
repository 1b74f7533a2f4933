import type {Query} from 'firebase-admin/firestore';
import type {Match} from '../../../domain/matches/types';
import type {DocumentEvent} from '../core/area';
import type {Context} from '../core/context';
import {hasChangedFields} from '../core/documentEvents';
import {forEachDocument} from '../core/firestore';
import {withdrawInactivePlayer} from './leaveMatch';
import {syncMatchPause} from './pauseMatch';
import {getEntries, getMatches} from './store';

function queryComingMatches(
  {db, now}: Context,
  creatorId: string,
): Query<Match> {
  return getMatches(db)
    .where('creatorId', '==', creatorId)
    .where('startsAt', '>', now)
    .orderBy('startsAt', 'desc');
}

function releaseSlots(context: Context, playerId: string): Promise<void> {
  return forEachDocument(
    getEntries(context.db)
      .where('userId', '==', playerId)
      .where('startsAt', '>', context.now)
      .orderBy('startsAt'),
    async document => {
      const {matchId, relation} = document.data();
      if (relation === 'approved') {
        await withdrawInactivePlayer(context, {matchId, playerId});
      }
    },
  );
}

/** Applies a user's 18th birthday, suspension, hiding or loss of consent to their coming matches. */
export async function syncMatchesAfterProfileWrite(
  context: Context,
  event: DocumentEvent,
): Promise<void> {
  const {documentId: userId, before, after} = event;
  if (before?.isMinor === true && after?.isMinor === false) {
    await forEachDocument(queryComingMatches(context, userId), ({ref}) =>
      ref.update({isCreatorMinor: false}),
    );
  }
  if (!after || !hasChangedFields(event, ['accountState', 'hidden'])) {
    return;
  }
  await forEachDocument(queryComingMatches(context, userId), ({id}) =>
    syncMatchPause(context, id),
  );
  if (after.accountState !== 'active') {
    await releaseSlots(context, userId);
  }
}
