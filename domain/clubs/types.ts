import type {AnnouncementItem} from '../announcements/types';
import type {Profile, ProfileSummary} from '../profiles/types';

export type Verification = 'none' | 'pending' | 'verified' | 'rejected';

/** clubs/{id}. The id is the manager's user id. */
export interface Club {
  id: string;
  managerId: string;
  name: string;
  logoUrl: string | null;
  bio: string;
  city: string;
  verification: Verification;
}

/** verificationRequests/{clubId}: the club's latest request. */
export interface VerificationRequest {
  clubId: string;
  state: Exclude<Verification, 'none'>;
  docUrls: string[];
  /** Also identifies the request, so that a decision cannot apply to a later one. */
  submittedAt: number;
  dueAt: number;
  decidedAt: number | null;
  rejectionReason: string | null;
}

export interface VerificationQueueItem {
  request: VerificationRequest;
  club: ProfileSummary;
}

export interface RosterPair {
  clubId: string;
  playerId: string;
}

/** rosterLinks/{clubId}_{playerId}. An ended link remains, to confirm career rows. */
export interface RosterLink extends RosterPair {
  /** The date (YYYY-MM-DD) on which the player last joined. */
  since: string;
  isCurrent: boolean;
}

/** rosterInvitations/{clubId}_{playerId}. Joining the roster deletes it. */
export interface RosterInvitation extends RosterPair {
  state: 'pending' | 'declined' | 'cancelled';
  /** The last time that the player was notified of an invitation from this club. */
  notifiedAt: number;
  updatedAt: number;
}

export type RosterStatus = 'none' | 'invited' | 'member';

export interface RosterMember {
  profile: ProfileSummary;
  since: string;
}

export interface ClubPage {
  profile: Profile;
  /** The members whom the viewer may see. */
  roster: RosterMember[];
  announcements: AnnouncementItem[];
  /** The viewer's own status. */
  rosterStatus: RosterStatus;
}
