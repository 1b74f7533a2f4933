import {randomBytes} from 'node:crypto';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import type {Account, Guardian} from '../../../domain/accounts/types';
import {isMinorAt} from '../../../domain/age';
import type {Profile} from '../../../domain/profiles/types';
import {toPairId} from '../../../domain/schemas';
import type {Context} from '../core/context';
import {deriveId} from '../core/crypto';
import {
  getCollection,
  readDocuments,
  readQuery,
  type Writer,
} from '../core/firestore';
import {getProfileRef} from '../profiles/store';
import {getAccountRef, getGuardianRef} from './store';

/** `consent` opens the consent form. `manage` withdraws consent or deletes the account. */
export type GuardianLinkPurpose = 'consent' | 'manage';

/** guardianLinks/{userId}_{purpose}. A new link replaces the previous one. */
interface GuardianLink {
  userId: string;
  tokenHash: string;
  /** Null for a link that lasts until the child is 18. */
  expiresAt: number | null;
}

export interface GuardianLinkTarget {
  account: Account;
  profile: Profile;
  guardian: Guardian;
}

export function getGuardianLinks(
  db: Firestore,
): CollectionReference<GuardianLink> {
  return getCollection(db, 'guardianLinks');
}

export function getGuardianLinkRef(
  db: Firestore,
  userId: string,
  purpose: GuardianLinkPurpose,
): DocumentReference<GuardianLink> {
  return getGuardianLinks(db).doc(toPairId(userId, purpose));
}

/** Stores the hash of a new random token and returns the link's URL. */
export function createGuardianLink(
  {db, config}: Context,
  writer: Writer,
  purpose: GuardianLinkPurpose,
  {userId, expiresAt}: Omit<GuardianLink, 'tokenHash'>,
): string {
  const token = randomBytes(24).toString('hex');
  writer.set(getGuardianLinkRef(db, userId, purpose), {
    userId,
    tokenHash: deriveId(purpose, token),
    expiresAt,
  });
  return `${config.publicUrl}/guardian/${purpose}/${token}`;
}

/** Returns null if `token` is unknown, replaced or expired, or the child is 18 or deleted. */
export async function resolveGuardianLink(
  {db, now}: Context,
  purpose: GuardianLinkPurpose,
  token: string,
  transaction?: Transaction,
): Promise<GuardianLinkTarget | null> {
  const [link] = await readQuery(
    getGuardianLinks(db)
      .where('tokenHash', '==', deriveId(purpose, token))
      .limit(1),
    transaction,
  );
  if (!link || (link.expiresAt !== null && link.expiresAt <= now)) {
    return null;
  }
  const [account, profile, guardian] = await readDocuments(transaction ?? db, [
    getAccountRef(db, link.userId),
    getProfileRef(db, link.userId),
    getGuardianRef(db, link.userId),
  ]);
  if (!account || !profile || !guardian) {
    return null;
  }
  const isValid =
    account.accountState !== 'deleted' && isMinorAt(account.birthDate, now);
  return isValid ? {account, profile, guardian} : null;
}
