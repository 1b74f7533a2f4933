import {assertGuardianIsNotChild} from '../../../domain/accounts/guardian';
import {
  getAgeGroup,
  type Registration,
} from '../../../domain/accounts/registration';
import type {Account, Guardian} from '../../../domain/accounts/types';
import {ADULT_AGE, getBirthdayTimestamp, isMinorAt} from '../../../domain/age';
import {createClub} from '../../../domain/clubs/club';
import {
  PRIVACY_NOTICE_VERSION,
  TERMS_VERSION,
} from '../../../domain/legal/versions';
import {createProfile} from '../../../domain/profiles/profile';
import {assertNoSocialHandles} from '../../../domain/publicText';
import {Refusal} from '../../../domain/refusal';
import {createDefaultSettings} from '../../../domain/settings/types';
import {getClubRef} from '../clubs/store';
import type {TokenContext} from '../core/context';
import {readDocument} from '../core/firestore';
import {consumeRateLimit} from '../core/rateLimits';
import {getProfileRef} from '../profiles/store';
import {getSettingsRef} from '../settings/store';
import {deleteSignUp} from './abandonedSignUps';
import {createConsentRequest, sendConsentLink} from './consent';
import {getAccountRef} from './store';
import {findAuthUser} from './tokens';

/** Refuses an invalid or underage `birthDate`. An underage user's Auth record is deleted. */
export async function checkBirthDate(
  context: TokenContext,
  {birthDate}: {birthDate: string},
): Promise<void> {
  const ageGroup = getAgeGroup(birthDate, context.now);
  if (ageGroup === 'invalid') {
    throw new Refusal('birthDateInvalid', {}, 'birthDate');
  }
  if (ageGroup === 'underage') {
    await deleteSignUp(context, context.callerId);
    throw new Refusal('underage');
  }
}

/** Applies the rules for a minor's registration and returns the guardian. */
function requireGuardian(
  {identity, guardianEmail, language}: Registration,
  childEmail: string,
): Guardian {
  if (identity.accountType === 'club') {
    throw new Refusal('managerUnderage');
  }
  if (guardianEmail === null) {
    throw new Refusal('guardianEmailRequired', {}, 'guardianEmail');
  }
  assertGuardianIsNotChild(guardianEmail, childEmail);
  assertNoSocialHandles({displayName: identity.displayName});
  return {guardianContact: guardianEmail, guardianName: null, language};
}

function createAccount(
  {callerId, now}: TokenContext,
  {birthDate, identity}: Registration,
  email: string,
): Account {
  const isMinor = isMinorAt(birthDate, now);
  return {
    id: callerId,
    email,
    birthDate,
    role: identity.accountType === 'club' ? 'club_manager' : 'player',
    accountState: isMinor ? 'pending_consent' : 'active',
    adultAt: isMinor ? getBirthdayTimestamp(birthDate, ADULT_AGE) : null,
    consentAt: null,
    consentRequest: isMinor ? createConsentRequest(now) : null,
    suspension: null,
    termsAccepted: {version: TERMS_VERSION, recordedAt: now},
    privacyNoticeShown: {version: PRIVACY_NOTICE_VERSION, recordedAt: now},
    createdAt: now,
  };
}

export async function registerAccount(
  context: TokenContext,
  registration: Registration,
): Promise<void> {
  const {db, auth, callerId, now} = context;
  const user = await findAuthUser(auth, {uid: callerId});
  if (!user?.email || !user.emailVerified) {
    throw new Refusal('unauthenticated');
  }
  await checkBirthDate(context, registration);
  const guardian = isMinorAt(registration.birthDate, now)
    ? requireGuardian(registration, user.email)
    : null;
  const account = createAccount(context, registration, user.email);
  const profile = createProfile(account, registration.identity);

  await db.runTransaction(async transaction => {
    const accountRef = getAccountRef(db, callerId);
    if (await readDocument(transaction, accountRef)) {
      // A replay changes nothing, which also keeps the birth date fixed.
      return;
    }
    if (guardian) {
      await consumeRateLimit(context, transaction, {
        name: 'guardianMails',
        subjectId: callerId,
      });
      sendConsentLink(context, transaction, profile, guardian);
    }
    transaction.set(accountRef, account);
    transaction.set(getProfileRef(db, callerId), profile);
    transaction.set(
      getSettingsRef(db, callerId),
      createDefaultSettings(registration.language),
    );
    if (profile.kind === 'club') {
      transaction.set(getClubRef(db, callerId), createClub(profile));
    }
  });
}
