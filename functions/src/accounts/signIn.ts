import type {CodeAttempt, CodeRequest} from '../../../domain/accounts/signIn';
import type {PublicContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {scheduleSignUpExpiry} from './abandonedSignUps';
import {issueChallenge, redeemChallenge} from './challenges';
import {createSignInMail} from './mails';
import {getAccountRef} from './store';
import {getOrCreateAuthUser} from './tokens';

/** Reads no account, so the answer is the same for known and unknown addresses. */
export function requestSignInCode(
  context: PublicContext,
  {challengeId, email, language}: CodeRequest,
): Promise<void> {
  return issueChallenge(context, {
    purpose: 'signIn',
    challengeId,
    email,
    createMail: code => createSignInMail(language, code),
  });
}

export async function redeemSignInCode(
  context: PublicContext,
  attempt: CodeAttempt,
): Promise<{customToken: string}> {
  const email = await redeemChallenge(context, 'signIn', attempt);
  const user = await getOrCreateAuthUser(context.auth, email);
  if (!(await readDocument(context.db, getAccountRef(context.db, user.uid)))) {
    await scheduleSignUpExpiry(context, user.uid);
  }
  return {customToken: await context.auth.createCustomToken(user.uid)};
}
