import type {Firestore} from 'firebase-admin/firestore';
import type {Profile} from '../../../domain/profiles/types';
import {Refusal} from '../../../domain/refusal';
import {canViewProfile, type Viewer} from '../../../domain/visibility';
import {getBlockRef} from '../blocks/store';
import {readDocuments, type Reader} from '../core/firestore';
import {getProfileRef} from './store';

export interface VisibilityOptions {
  reader?: Reader;
  /** Keeps the profiles that the viewer has blocked, as the rules do. */
  ignoresOwnBlocks?: boolean;
}

/**
 * Returns, by user id, those profiles of `userIds` that may appear in a list
 * for `viewer` and that `viewer` may act on. A block in either direction
 * excludes a profile. Costs three reads per distinct id, issued in parallel.
 */
export async function readVisibleProfiles(
  db: Firestore,
  viewer: Viewer,
  userIds: string[],
  {reader = db, ignoresOwnBlocks = false}: VisibilityOptions = {},
): Promise<Map<string, Profile>> {
  const ids = [...new Set(userIds)];
  const viewerId = viewer.isActive ? viewer.id : null;
  const [profiles, incomingBlocks, outgoingBlocks] = await Promise.all([
    readDocuments(
      reader,
      ids.map(id => getProfileRef(db, id)),
    ),
    readDocuments(
      reader,
      viewerId ? ids.map(id => getBlockRef(db, id, viewerId)) : [],
    ),
    readDocuments(
      reader,
      viewerId && !ignoresOwnBlocks
        ? ids.map(id => getBlockRef(db, viewerId, id))
        : [],
    ),
  ]);
  const visibleProfiles = new Map<string, Profile>();
  profiles.forEach((profile, index) => {
    if (
      profile &&
      !outgoingBlocks[index] &&
      canViewProfile(viewer, profile, incomingBlocks[index] !== undefined)
    ) {
      visibleProfiles.set(profile.userId, profile);
    }
  });
  return visibleProfiles;
}

export async function requireVisibleProfile(
  db: Firestore,
  viewer: Viewer,
  userId: string,
  options?: VisibilityOptions,
): Promise<Profile> {
  const profiles = await readVisibleProfiles(db, viewer, [userId], options);
  const profile = profiles.get(userId);
  if (!profile) {
    throw new Refusal('profileNotAvailable');
  }
  return profile;
}
