import {toMatchDetails} from '../../../domain/matches/details';
import {toNeighbourhoodKey} from '../../../domain/matches/lifecycle';
import {hasEnded} from '../../../domain/matches/schedule';
import type {Match, MatchEntry} from '../../../domain/matches/types';
import type {PersonalData} from '../core/area';
import type {Context} from '../core/context';
import {
  deleteQuery,
  forEachDocument,
  readAllPages,
  readDocument,
  readDocuments,
} from '../core/firestore';
import {cancelMatch} from './changeMatch';
import {withdrawResponse} from './leaveMatch';
import {
  getAddressRef,
  getAlertLogRef,
  getAlertSubscriptions,
  getEntries,
  getMatches,
  getMatchRef,
  getResponses,
  getTeammates,
} from './store';

/** The match remains, without the organiser's text, so that its cancellation notices can name it. */
async function eraseOrganisedMatch(
  context: Context,
  match: Match,
): Promise<void> {
  if (!hasEnded(match, context.now)) {
    await cancelMatch(
      {...context, callerId: match.creatorId},
      {matchId: match.id},
    );
  }
  await getAddressRef(context.db, match.id).delete();
  await getMatchRef(context.db, match.id).update({
    note: '',
    neighbourhood: match.district,
    neighbourhoodKey: toNeighbourhoodKey(match.district),
  });
}

async function eraseResponse(
  context: Context,
  {userId, matchId}: MatchEntry,
): Promise<void> {
  const {db, now} = context;
  const responseRef = getResponses(db, matchId).doc(userId);
  const [match, response] = await readDocuments(db, [
    getMatchRef(db, matchId),
    responseRef,
  ]);
  if (match && response && !hasEnded(match, now)) {
    await withdrawResponse({...context, callerId: userId}, {matchId});
  }
  await responseRef.delete();
}

export const matchesPersonalData: PersonalData = {
  async exportData({db}, userId) {
    const matches = await readAllPages(
      getMatches(db).where('creatorId', '==', userId),
    );
    const entries = await readAllPages(
      getEntries(db).where('userId', '==', userId),
    );
    const [addresses, responses, alertSettings] = await Promise.all([
      readDocuments(
        db,
        matches.map(({id}) => getAddressRef(db, id)),
      ),
      readDocuments(
        db,
        entries.map(({matchId}) => getResponses(db, matchId).doc(userId)),
      ),
      readDocument(db, getAlertSubscriptions(db).doc(userId)),
    ]);
    return {
      organisedMatches: matches.map((match, index) => ({
        id: match.id,
        state: match.state,
        ...toMatchDetails(match),
        ...addresses[index],
      })),
      matchResponses: responses.filter(response => response !== undefined),
      matchInvitations: entries.filter(({relation}) => relation === 'invited'),
      matchAlertSettings: alertSettings ?? null,
    };
  },

  async eraseData(context, userId) {
    const {db} = context;
    await getAlertSubscriptions(db).doc(userId).delete();
    await getAlertLogRef(db, userId).delete();
    await forEachDocument(
      getMatches(db).where('creatorId', '==', userId),
      document => eraseOrganisedMatch(context, document.data()),
    );
    await forEachDocument(
      getEntries(db).where('userId', '==', userId),
      async document => {
        await eraseResponse(context, document.data());
        await document.ref.delete();
      },
    );
    await deleteQuery(
      getTeammates(db).where('userIds', 'array-contains', userId),
    );
  },
};
