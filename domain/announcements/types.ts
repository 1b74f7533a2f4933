import type {Position} from '../profiles/positions';
import type {Profile, ProfileSummary} from '../profiles/types';

export interface AnnouncementDetails {
  position: Position;
  city: string;
  description: string;
}

/** announcements/{id} */
export interface Announcement extends AnnouncementDetails {
  id: string;
  clubId: string;
  state: 'open' | 'closed';
  hidden: boolean;
  createdAt: number;
  closedAt: number | null;
}

export const APPLICATION_STATES = [
  'submitted',
  'shortlisted',
  'offered',
  'accepted',
  'rejected',
  'withdrawn',
] as const;
export type ApplicationState = (typeof APPLICATION_STATES)[number];

export type ApplicationEvent =
  | 'submit'
  | 'shortlist'
  | 'offer'
  | 'reject'
  | 'withdraw'
  | 'accept'
  | 'decline'
  | 'close';

export interface Offer {
  /** The start of the trial. Null for an offer without a trial date. */
  trialAt: number | null;
  trialPlace: string;
  note: string;
}

/** applications/{id}. The id is derived from the announcement and the player. */
export interface Application {
  id: string;
  announcementId: string;
  clubId: string;
  playerId: string;
  state: ApplicationState;
  /** Distinguishes the three causes of `rejected`: `reject`, `decline` and `close`. */
  lastEvent: ApplicationEvent;
  offer: Offer | null;
  submittedAt: number;
  shortlistedAt: number | null;
  offeredAt: number | null;
  updatedAt: number;
}

/** applicationCounts/{announcementId}: the number of applications in each state. */
export type ApplicationCounts = Record<ApplicationState, number>;

export interface AnnouncementItem {
  announcement: Announcement;
  club: ProfileSummary;
  /** The viewer's own application. */
  application: Application | null;
  /** Null unless the viewer manages the club. */
  counts: ApplicationCounts | null;
}

/** A row of "My applications". It omits the description, which may be hidden. */
export interface ApplicationItem {
  application: Application;
  club: ProfileSummary;
  position: Position;
  city: string;
}

export interface Applicant extends Pick<
  Profile,
  'foot' | 'heightCm' | 'playStyle'
> {
  application: Application;
  profile: ProfileSummary;
  age: number;
}
