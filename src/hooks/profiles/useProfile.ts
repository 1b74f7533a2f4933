import type {Profile} from '../../../domain/profiles/types';
import {idSchema} from '../../../domain/schemas';
import {getProfileResource} from '../../services/accounts/resources';
import {profileDetailsOperation} from '../../services/profiles/details';
import {useOwnProfile} from '../accounts/useAccount';
import {useLiveResource, type LiveResourceState} from '../core/useLiveResource';
import {useOutboxEntries} from '../core/useOutbox';

interface ProfileState extends LiveResourceState<Profile> {
  /** The profile is missing or closed to the viewer. The server does not say which. */
  isUnavailable: boolean;
}

export function useProfile(userId: string): ProfileState {
  // `userId` can come from a link, and the SDK throws for an id that holds a slash.
  const isValidId = idSchema.safeParse(userId).success;
  const state = useLiveResource(isValidId ? getProfileResource(userId) : null);
  return {
    ...state,
    data: state.data ?? undefined,
    isUnavailable:
      !isValidId ||
      state.data === null ||
      state.refusal?.code === 'notAvailable',
  };
}

/** Returns the user's profile with the latest edit in the outbox, which by default must not be a refused one. */
export function useEditedProfile({includesRefused = false} = {}): Profile {
  const profile = useOwnProfile();
  const entries = useOutboxEntries(profileDetailsOperation);
  const latestEntry = entries
    .filter(({refusal}) => includesRefused || refusal === null)
    .at(-1);
  return {...profile, ...latestEntry?.payload};
}
