import {randomInt} from 'node:crypto';
import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {toCanonicalEmail} from '../../../domain/accounts/guardian';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  MAX_CODE_ATTEMPTS,
  type CodeAttempt,
} from '../../../domain/accounts/signIn';
import {Refusal} from '../../../domain/refusal';
import type {Context, PublicContext} from '../core/context';
import {areSecretsEqual, computeHmac} from '../core/crypto';
import {
  deleteQuery,
  getCollection,
  readDocument,
  readDocuments,
} from '../core/firestore';
import {
  getRateCounterRef,
  incrementRateCounter,
  type RateLimitKey,
} from '../core/rateLimits';
import type {MailContent} from '../mail/mailer';

export type ChallengePurpose = 'signIn' | 'deleteAccount';

/** challenges/{HMAC of purpose and challenge id} */
interface Challenge {
  email: string;
  /**
   * One entry per mail. A retry after a timeout adds a code and keeps the earlier
   * one valid, because its mail may still arrive. All share `attemptCount`.
   */
  codes: {hash: string; expiresAt: number}[];
  attemptCount: number;
  expiresAt: number;
}

export interface ChallengeRequest {
  purpose: ChallengePurpose;
  challengeId: string;
  email: string;
  createMail(code: string): MailContent;
}

const MAX_CODES_PER_CHALLENGE = 2;

export function getChallenges(db: Firestore): CollectionReference<Challenge> {
  return getCollection(db, 'challenges');
}

function getRateLimitKeys(
  {config, ipAddress}: PublicContext,
  email: string,
): RateLimitKey[] {
  const mailbox = toCanonicalEmail(email);
  const hashSubject = (...parts: string[]): string =>
    computeHmac(config, 'rateLimit', ...parts);
  return [
    {
      name: 'signInCodesPerEmailAndIp',
      subjectId: hashSubject(mailbox, ipAddress),
    },
    {name: 'signInCodesPerEmail', subjectId: hashSubject(mailbox)},
    {name: 'signInCodesPerIp', subjectId: hashSubject(ipAddress)},
  ];
}

/** Stores the hash of a new random code and mails the code to `email`. */
export async function issueChallenge(
  context: PublicContext,
  {purpose, challengeId, email, createMail}: ChallengeRequest,
): Promise<void> {
  const {db, config, mailer, now} = context;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = now + CODE_LIFETIME_MS;
  const newCode = {
    hash: computeHmac(config, 'code', challengeId, code),
    expiresAt,
  };
  const reference = getChallenges(db).doc(
    computeHmac(config, purpose, challengeId),
  );
  const rateLimitKeys = getRateLimitKeys(context, email);

  await db.runTransaction(async transaction => {
    const [challenge, ...counters] = await readDocuments(transaction, [
      reference,
      ...rateLimitKeys.map(key => getRateCounterRef(db, key)),
    ]);
    if (challenge && challenge.email !== email) {
      throw new Refusal('invalidInput', {}, 'challengeId');
    }
    rateLimitKeys.forEach((key, index) =>
      transaction.set(
        getRateCounterRef(db, key),
        incrementRateCounter(counters[index], key, now),
      ),
    );
    transaction.set(reference, {
      email,
      codes: [...(challenge?.codes ?? []), newCode].slice(
        -MAX_CODES_PER_CHALLENGE,
      ),
      attemptCount: challenge?.attemptCount ?? 0,
      expiresAt,
    });
  });

  try {
    await mailer.send({to: email, ...createMail(code)});
  } catch (error) {
    // An SMTP error message can contain the recipient, so only its code is logged.
    logger.error('Sending a code failed', {
      errorCode: (error as {code?: string}).code,
    });
    throw new Refusal('mailFailed');
  }
}

/** Consumes the challenge and returns its e-mail address, or throws a Refusal. */
export async function redeemChallenge(
  {db, config, now}: Context,
  purpose: ChallengePurpose,
  {challengeId, code}: CodeAttempt,
): Promise<string> {
  const reference = getChallenges(db).doc(
    computeHmac(config, purpose, challengeId),
  );
  const codeHash = computeHmac(config, 'code', challengeId, code);

  // The Refusal is returned, because a throw would roll back the attempt count.
  const outcome = await db.runTransaction(async transaction => {
    const challenge = await readDocument(transaction, reference);
    if (!challenge || challenge.expiresAt <= now) {
      return new Refusal('codeExpired');
    }
    if (challenge.attemptCount >= MAX_CODE_ATTEMPTS) {
      return new Refusal('codeAttemptsExceeded');
    }
    const isCorrect = challenge.codes.some(
      ({hash, expiresAt}) => expiresAt > now && areSecretsEqual(hash, codeHash),
    );
    if (isCorrect) {
      transaction.delete(reference);
      return challenge.email;
    }
    const attemptCount = challenge.attemptCount + 1;
    transaction.update(reference, {attemptCount});
    return new Refusal('codeIncorrect', {
      remainingCount: MAX_CODE_ATTEMPTS - attemptCount,
    });
  });

  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}

export function deleteExpiredChallenges({db, now}: Context): Promise<void> {
  return deleteQuery(getChallenges(db).where('expiresAt', '<=', now));
}
