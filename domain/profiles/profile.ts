import type {Identity} from '../accounts/registration';
import type {Account} from '../accounts/types';
import {getLinkPath} from '../links';
import type {Profile, ProfileSummary} from './types';

export function createProfile(account: Account, identity: Identity): Profile {
  const isMinor = account.adultAt !== null;
  return {
    userId: account.id,
    kind: identity.accountType,
    displayName: identity.displayName,
    photoUrl: null,
    city: identity.city,
    positions: identity.accountType === 'player' ? identity.positions : [],
    foot: null,
    heightCm: null,
    weightKg: null,
    availability: [],
    bio: '',
    openToVisitors: !isMinor,
    isMinor,
    accountState: account.accountState,
    hidden: false,
    isVerified: false,
    followerCount: 0,
    followingCount: 0,
    playedMatchCount: 0,
    playStyle: {},
  };
}

export function toProfileSummary(profile: Profile): ProfileSummary {
  return {
    userId: profile.userId,
    kind: profile.kind,
    displayName: profile.displayName,
    photoUrl: profile.photoUrl,
    city: profile.city,
    positions: profile.positions,
    isMinor: profile.isMinor,
    isVerified: profile.isVerified,
  };
}

/** Returns the link path of a player's profile or a club's page. */
export function getProfilePath({
  userId,
  kind,
}: Pick<Profile, 'userId' | 'kind'>): string {
  return getLinkPath(kind === 'club' ? 'club' : 'profile', userId);
}
