import type {Profile, ProfileSummary} from '../profiles/types';

export interface ScoutedPlayer extends Pick<Profile, 'foot' | 'playStyle'> {
  profile: ProfileSummary;
  age: number;
  /** The club that an adult joined last. It is null for a minor. */
  clubName: string | null;
}
