import {toViewer} from '../../../domain/accounts/access';
import {isMinorAt} from '../../../domain/age';
import {toProfileSummary} from '../../../domain/profiles/profile';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {readRosterPeerIds} from '../clubs/rosterQueries';
import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {getFollowRef} from './store';
import {readVisibleProfiles} from './visibility';

/**
 * Returns, in the order of `userIds`, the profiles that search and follower
 * lists may show to the caller. An adult finds a minor only if the minor
 * follows them or they share a roster.
 */
export async function readDiscoverableProfiles(
  {db, caller, now}: CallerContext,
  userIds: string[],
): Promise<ProfileSummary[]> {
  const visibleProfiles = await readVisibleProfiles(
    db,
    toViewer(caller),
    userIds,
  );
  const summaries = [...visibleProfiles.values()].map(toProfileSummary);
  if (isMinorAt(caller.birthDate, now)) {
    return summaries;
  }
  const minorIds = summaries
    .filter(({isMinor}) => isMinor)
    .map(({userId}) => userId);
  const [follows, rosterPeerIds] = await Promise.all([
    readDocuments(
      db,
      minorIds.map(id => getFollowRef(db, id, caller.id)),
    ),
    readRosterPeerIds(db, caller.id, minorIds),
  ]);
  const followerIds = new Set(follows.map(follow => follow?.followerId));
  return summaries.filter(
    ({userId, isMinor}) =>
      !isMinor || followerIds.has(userId) || rosterPeerIds.has(userId),
  );
}
