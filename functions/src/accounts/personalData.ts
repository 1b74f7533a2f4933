import type {Account} from '../../../domain/accounts/types';
import type {PersonalData} from '../core/area';
import {deleteQuery, readDocument} from '../core/firestore';
import {getJobs} from '../core/jobs';
import {getRateCounters} from '../core/rateLimits';
import {getProfileRef} from '../profiles/store';
import {getChallenges} from './challenges';
import {getGuardianLinks} from './guardianLinks';
import {getAccountRef, getGuardianRef} from './store';
import {deleteAuthUser} from './tokens';

/** An account without personal data. It signs out the devices whose ID token is still valid. */
function createTombstone(userId: string): Account {
  const emptyRecord = {version: '', recordedAt: 0};
  return {
    id: userId,
    email: '',
    birthDate: '1970-01-01',
    role: 'player',
    accountState: 'deleted',
    adultAt: null,
    consentAt: null,
    consentRequest: null,
    suspension: null,
    termsAccepted: emptyRecord,
    privacyNoticeShown: emptyRecord,
    createdAt: 0,
  };
}

export const accountsPersonalData: PersonalData = {
  /** The guardian's name and address are another person's data, and are left out. */
  async exportData({db}, userId) {
    return {account: await readDocument(db, getAccountRef(db, userId))};
  },

  async eraseData({db, auth}, userId) {
    const account = await readDocument(db, getAccountRef(db, userId));
    await deleteAuthUser(auth, userId);
    if (account?.email) {
      await deleteQuery(getChallenges(db).where('email', '==', account.email));
    }
    await deleteQuery(getJobs(db).where('ownerId', '==', userId));
    await deleteQuery(getGuardianLinks(db).where('userId', '==', userId));
    await deleteQuery(getRateCounters(db).where('subjectId', '==', userId));
    await db
      .batch()
      .delete(getGuardianRef(db, userId))
      .delete(getProfileRef(db, userId))
      .set(getAccountRef(db, userId), createTombstone(userId))
      .commit();
  },
};
