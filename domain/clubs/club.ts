import type {Profile} from '../profiles/types';
import type {Club} from './types';

export function createClub(profile: Profile): Club {
  return {
    id: profile.userId,
    managerId: profile.userId,
    name: profile.displayName,
    logoUrl: null,
    bio: '',
    city: profile.city,
    verification: 'none',
  };
}
