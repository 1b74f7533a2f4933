import {doc, getDocFromServer} from 'firebase/firestore';
import type {CareerRow} from '../../../domain/profiles/career';
import type {
  FollowDirection,
  ProfileSummary,
} from '../../../domain/profiles/types';
import {toPairId} from '../../../domain/schemas';
import {sendRequest} from '../core/request';
import {
  createCommandResource,
  createPagedCommandResource,
  MIRRORED,
  type PagedResource,
  type Resource,
} from '../core/resources';

export function getCareerResource(userId: string): Resource<CareerRow[]> {
  return createCommandResource('getCareer', {userId}, MIRRORED);
}

/** Whether `followerId` follows `followeeId`. */
export function getFollowResource(
  followerId: string,
  followeeId: string,
): Resource<boolean> {
  const followId = toPairId(followerId, followeeId);
  return {
    key: ['isFollowing', followId],
    isMirrored: true,
    fetchData: async platform => {
      const snapshot = await sendRequest(platform, () =>
        getDocFromServer(doc(platform.firebase.db, 'follows', followId)),
      );
      return snapshot.exists();
    },
  };
}

export function getFollowListResource(
  userId: string,
  direction: FollowDirection,
): PagedResource<ProfileSummary> {
  return createPagedCommandResource('listFollows', {userId, direction});
}

export function getSearchResource(
  query: string,
  kind: ProfileSummary['kind'] | null,
): PagedResource<ProfileSummary> {
  return createPagedCommandResource('searchProfiles', {query, kind});
}

export function getSuggestionsResource(): Resource<ProfileSummary[]> {
  return createCommandResource('listSuggestedPlayers', {});
}
