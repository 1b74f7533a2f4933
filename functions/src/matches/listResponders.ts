import {toViewer} from '../../../domain/accounts/access';
import type {ParsedInput} from '../../../domain/commands';
import {MAX_RESPONSES} from '../../../domain/matches/responses';
import type {Responder} from '../../../domain/matches/types';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {CallerContext} from '../core/context';
import {readDocument, readDocuments, readQuery} from '../core/firestore';
import {readVisibleProfiles} from '../profiles/visibility';
import {requireOwnMatch} from './access';
import {getMatchRef, getResponses, getTeammatesRef} from './store';

/** The organiser gets every responder. An approved player gets the approved ones. */
export async function listResponders(
  {db, caller}: CallerContext,
  {matchId}: ParsedInput<'listResponders'>,
): Promise<Responder[]> {
  const [match, responses] = await Promise.all([
    readDocument(db, getMatchRef(db, matchId)),
    readQuery(getResponses(db, matchId).limit(MAX_RESPONSES)),
  ]);
  const approvedResponses = responses.filter(({state}) => state === 'approved');
  const isApproved = approvedResponses.some(
    ({playerId}) => playerId === caller.id,
  );
  if (!isApproved || match?.hidden) {
    requireOwnMatch(match, caller.id);
  }
  const listedResponses = isApproved ? approvedResponses : responses;
  const playerIds = listedResponses.map(({playerId}) => playerId);
  const [profiles, teammates] = await Promise.all([
    readVisibleProfiles(db, toViewer(caller), playerIds),
    readDocuments(
      db,
      playerIds.map(id => getTeammatesRef(db, caller.id, id)),
    ),
  ]);
  return listedResponses.flatMap(({playerId, state}, index) => {
    const profile = profiles.get(playerId);
    if (!profile) {
      return [];
    }
    return {
      profile: toProfileSummary(profile),
      state,
      playStyle: profile.playStyle,
      playedMatchCount: profile.playedMatchCount,
      hasPlayedWithCaller: teammates[index] !== undefined,
    };
  });
}
