import type {ProfileSummary} from '../profiles/types';

/** blocks/{blockerId}_{blockedId} */
export interface Block {
  blockerId: string;
  blockedId: string;
  createdAt: number;
}

export interface BlockedUser {
  userId: string;
  /** Null if the account is not active or its profile is hidden. */
  profile: ProfileSummary | null;
  blockedAt: number;
}
