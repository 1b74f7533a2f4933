import {doc} from 'firebase/firestore';
import type {ProfileDetails} from '../../../domain/profiles/details';
import type {Profile} from '../../../domain/profiles/types';
import type {Platform} from '../../platform/types';
import {getProfileResource} from '../accounts/resources';
import {sendOwnerWrite} from '../core/ownerWrite';
import type {OutboxOperation} from '../offline/outboxTypes';

export function updateOwnProfile(
  platform: Platform,
  userId: string,
  changes: ProfileDetails | Pick<Profile, 'openToVisitors'>,
): Promise<void> {
  return sendOwnerWrite(platform, transaction =>
    transaction.update(doc(platform.firebase.db, 'profiles', userId), changes),
  );
}

export const profileDetailsOperation: OutboxOperation<ProfileDetails> = {
  kind: 'profileDetails',
  async send({platform, queryClient, userId}, details) {
    await updateOwnProfile(platform, userId, details);
    queryClient.setQueryData<Profile>(
      getProfileResource(userId).key,
      profile => profile && {...profile, ...details},
    );
  },
};
