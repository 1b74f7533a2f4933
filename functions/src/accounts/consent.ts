import type {Transaction} from 'firebase-admin/firestore';
import {
  assertGuardianIsNotChild,
  CONSENT_LINK_LIFETIME_MS,
} from '../../../domain/accounts/guardian';
import type {ConsentRequest, Guardian} from '../../../domain/accounts/types';
import type {Profile} from '../../../domain/profiles/types';
import {Refusal} from '../../../domain/refusal';
import type {CallerContext, Context} from '../core/context';
import {readDocuments} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {enqueueMail} from '../mail/mailQueue';
import {getProfileRef} from '../profiles/store';
import {
  createGuardianLink,
  getGuardianLinkRef,
  resolveGuardianLink,
  type GuardianLinkTarget,
} from './guardianLinks';
import {createConsentReceiptMail, createConsentRequestMail} from './mails';
import {getAccountRef, getGuardianRef, updateAccount} from './store';

export function createConsentRequest(now: number): ConsentRequest {
  return {
    status: 'sent',
    sentAt: now,
    expiresAt: now + CONSENT_LINK_LIFETIME_MS,
  };
}

/** Stores `guardian` and mails a new consent link, which ends any older one. */
export function sendConsentLink(
  context: Context,
  transaction: Transaction,
  {userId, displayName}: Profile,
  guardian: Guardian,
): void {
  const {expiresAt} = createConsentRequest(context.now);
  const url = createGuardianLink(context, transaction, 'consent', {
    userId,
    expiresAt,
  });
  const content = createConsentRequestMail(guardian.language, displayName, url);
  transaction.set(getGuardianRef(context.db, userId), guardian);
  enqueueMail(
    context,
    transaction,
    {to: guardian.guardianContact, ...content},
    userId,
  );
}

export async function resendConsentLink(
  context: CallerContext,
  {guardianEmail}: {guardianEmail: string | null},
): Promise<void> {
  const {db, callerId, now} = context;
  await db.runTransaction(async transaction => {
    const [account, profile, guardian] = await readDocuments(transaction, [
      getAccountRef(db, callerId),
      getProfileRef(db, callerId),
      getGuardianRef(db, callerId),
    ]);
    if (account?.accountState !== 'pending_consent' || !profile || !guardian) {
      throw new Refusal('consentNotPending');
    }
    const guardianContact = guardianEmail ?? guardian.guardianContact;
    const isChanged = guardianContact !== guardian.guardianContact;
    if (isChanged && account.consentAt !== null) {
      throw new Refusal('guardianEmailLocked', {}, 'guardianEmail');
    }
    assertGuardianIsNotChild(guardianContact, account.email);
    await consumeRateLimit(context, transaction, {
      name: 'guardianMails',
      subjectId: callerId,
    });
    sendConsentLink(context, transaction, profile, {
      ...guardian,
      guardianContact,
    });
    updateAccount(db, transaction, account, {
      consentRequest: createConsentRequest(now),
    });
  });
}

/** Resolves a consent `token`, ends its link and records the guardian's decision. */
async function consumeConsentLink(
  context: Context,
  transaction: Transaction,
  token: string,
  status: 'granted' | 'refused',
): Promise<GuardianLinkTarget> {
  const {db, now} = context;
  const target = await resolveGuardianLink(
    context,
    'consent',
    token,
    transaction,
  );
  if (!target?.account.consentRequest) {
    throw new Refusal('consentLinkInvalid');
  }
  const {account} = target;
  transaction.delete(getGuardianLinkRef(db, account.id, 'consent'));
  updateAccount(db, transaction, account, {
    consentAt: status === 'granted' ? now : account.consentAt,
    consentRequest: {...target.account.consentRequest, status},
  });
  return target;
}

export async function grantConsent(
  context: Context,
  token: string,
  guardianName: string,
): Promise<void> {
  await context.db.runTransaction(async transaction => {
    const {profile, guardian} = await consumeConsentLink(
      context,
      transaction,
      token,
      'granted',
    );
    const {userId, displayName} = profile;
    const url = createGuardianLink(context, transaction, 'manage', {
      userId,
      expiresAt: null,
    });
    const content = createConsentReceiptMail(
      guardian.language,
      displayName,
      url,
    );
    transaction.update(getGuardianRef(context.db, userId), {guardianName});
    enqueueMail(
      context,
      transaction,
      {to: guardian.guardianContact, ...content},
      userId,
    );
  });
}

export async function refuseConsent(
  context: Context,
  token: string,
): Promise<void> {
  await context.db.runTransaction(transaction =>
    consumeConsentLink(context, transaction, token, 'refused'),
  );
}
