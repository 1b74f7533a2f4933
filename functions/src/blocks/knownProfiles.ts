import {toProfileSummary} from '../../../domain/profiles/profile';
import type {ProfileSummary} from '../../../domain/profiles/types';
import {isProfileAvailable} from '../../../domain/visibility';
import type {CallerContext} from '../core/context';
import {readDocuments} from '../core/firestore';
import {getProfileRef} from '../profiles/store';
import {getBlockRef} from './store';

/**
 * Returns, by user id, the profiles for chats and the blocked list, where a
 * block removes no name. A user who has blocked the caller yields the name alone.
 */
export async function readKnownProfiles(
  {db, callerId}: CallerContext,
  userIds: string[],
): Promise<Map<string, ProfileSummary>> {
  const [profiles, incomingBlocks] = await Promise.all([
    readDocuments(
      db,
      userIds.map(id => getProfileRef(db, id)),
    ),
    readDocuments(
      db,
      userIds.map(id => getBlockRef(db, id, callerId)),
    ),
  ]);
  const summaries = new Map<string, ProfileSummary>();
  profiles.forEach((profile, index) => {
    if (profile && isProfileAvailable(profile)) {
      const summary = toProfileSummary(profile);
      summaries.set(
        profile.userId,
        incomingBlocks[index]
          ? {...summary, photoUrl: null, city: '', positions: []}
          : summary,
      );
    }
  });
  return summaries;
}
