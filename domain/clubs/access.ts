import {PLAYER_ROLES} from '../accounts/types';

export const MANAGER_ACCESS = {
  access: 'active',
  roles: ['club_manager'],
} as const;

export const PLAYER_ACCESS = {access: 'active', roles: PLAYER_ROLES} as const;
