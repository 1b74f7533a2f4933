import type {Language} from '../language';

export type Role = 'player' | 'club_manager' | 'moderator';
export type AccountState =
  'pending_consent' | 'active' | 'suspended' | 'deleted';

/** Roles that have a player profile. A moderator keeps the rights of a player. */
export const PLAYER_ROLES = ['player', 'moderator'] as const;

interface LegalRecord {
  version: string;
  recordedAt: number;
}

export interface ConsentRequest {
  status: 'sent' | 'granted' | 'refused' | 'withdrawn';
  sentAt: number;
  expiresAt: number;
}

/** users/{id} */
export interface Account {
  id: string;
  email: string;
  birthDate: string;
  role: Role;
  accountState: AccountState;
  /** The 18th birthday. Null for adults and once the sweep has processed it. */
  adultAt: number | null;
  /** The time of the guardian's latest consent. A withdrawal does not clear it. */
  consentAt: number | null;
  consentRequest: ConsentRequest | null;
  /** Set while a moderator's suspension is in force. */
  suspension: {reason: string; suspendedAt: number} | null;
  termsAccepted: LegalRecord;
  privacyNoticeShown: LegalRecord;
  createdAt: number;
}

/** users/{id}/private/guardian */
export interface Guardian {
  guardianContact: string;
  /** The name that the guardian typed when consenting. */
  guardianName: string | null;
  language: Language;
}
