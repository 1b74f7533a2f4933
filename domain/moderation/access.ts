/** The part of a command contract that admits active moderators only. */
export const MODERATOR_ACCESS = {
  access: 'active',
  roles: ['moderator'],
} as const;
