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
