import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {NOTICE_TOPICS} from '../../domain/notices/types';
import {
  createDefaultSettings,
  REQUEST_AUDIENCES,
} from '../../domain/settings/types';
import {createUnreadNoticesQuery} from '../../src/platform/listenerGateway';
import {createRulesFixture, INACTIVE_ACCOUNTS} from './fixture';

describe('settings and notices rules', () => {
  const {
    seedDocuments,
    isAllowed,
    assertAllowedActors,
    describeDocumentAccess,
  } = createRulesFixture();
  const settings = createDefaultSettings('tr');

  describeDocumentAccess('settings/owner', settings, {
    get: ['owner'],
    update: ['owner'],
  });
  describeDocumentAccess('notices/notice1', {
    recipientId: 'owner',
    isRead: false,
  });
  describeDocumentAccess('erasures/erasure1', {cause: 'app'});
  describeDocumentAccess(
    'pushTokens/owner_phone',
    {userId: 'owner', token: 'token', updatedAt: 1},
    {delete: ['owner']},
  );

  describe('settings updates', () => {
    async function canUpdateSettings(userId, changes) {
      await seedDocuments({[`settings/${userId}`]: settings});
      return isAllowed(userId, db =>
        updateDoc(doc(db, 'settings', userId), changes),
      );
    }

    const validChanges = [
      {language: 'en'},
      {shownInScouting: false},
      {mutedPushTopics: [...NOTICE_TOPICS]},
      {mutedMailTopics: ['matches']},
      ...REQUEST_AUDIENCES.map(requestsFrom => ({requestsFrom})),
    ];
    for (const changes of validChanges) {
      it(`allows ${JSON.stringify(changes)}`, async () => {
        assert.equal(await canUpdateSettings('owner', changes), true);
      });
    }

    const invalidChanges = {
      'an unknown field': {role: 'moderator'},
      'a removed field': {requestsFrom: deleteField()},
      'an unknown language': {language: 'de'},
      'a string for shownInScouting': {shownInScouting: 'no'},
      'an unknown audience': {requestsFrom: 'clubs'},
      'an unknown push topic': {mutedPushTopics: ['ads']},
      'an unknown mail topic': {mutedMailTopics: ['ads']},
      'a topic list that is a string': {mutedPushTopics: 'social'},
      'more entries than there are topics': {
        mutedPushTopics: [...NOTICE_TOPICS, 'social'],
      },
    };
    for (const [title, changes] of Object.entries(invalidChanges)) {
      it(`denies ${title}`, async () => {
        assert.equal(await canUpdateSettings('owner', changes), false);
      });
    }

    for (const userId of INACTIVE_ACCOUNTS) {
      it(`denies a ${userId} account its own settings`, async () => {
        assert.equal(await canUpdateSettings(userId, {language: 'en'}), false);
        assert.equal(
          await isAllowed(userId, db => getDoc(doc(db, 'settings', userId))),
          false,
        );
      });
    }
  });

  describe('push token writes', () => {
    const writeToken = (db, tokenId, overrides = {}) =>
      setDoc(doc(db, 'pushTokens', tokenId), {
        userId: 'owner',
        token: 'token',
        updatedAt: serverTimestamp(),
        ...overrides,
      });

    it('allows a valid token to its owner only', () =>
      assertAllowedActors(db => writeToken(db, 'owner_phone'), ['owner'], {
        'pushTokens/owner_phone': null,
      }));

    it('allows a renewal to its owner only', () =>
      assertAllowedActors(db => writeToken(db, 'owner_phone'), ['owner'], {
        'pushTokens/owner_phone': {userId: 'owner'},
      }));

    const invalidOverrides = {
      "another user's id": {userId: 'member'},
      'an unknown field': {platform: 'ios'},
      'an empty token': {token: ''},
      'a token over 4,096 characters': {token: 'x'.repeat(4097)},
      'a token that is a list': {token: ['token']},
      "the device's own time": {updatedAt: new Date('2100-01-01')},
    };
    for (const [title, overrides] of Object.entries(invalidOverrides)) {
      it(`denies ${title}`, async () => {
        assert.equal(
          await isAllowed('owner', db =>
            writeToken(db, 'owner_phone', overrides),
          ),
          false,
        );
      });
    }

    it('denies an id without a device', async () => {
      assert.equal(
        await isAllowed('owner', db => writeToken(db, 'owner')),
        false,
      );
    });

    for (const userId of INACTIVE_ACCOUNTS) {
      it(`denies a ${userId} account a new token`, async () => {
        assert.equal(
          await isAllowed(userId, db =>
            writeToken(db, `${userId}_phone`, {userId}),
          ),
          false,
        );
      });

      it(`allows a ${userId} account to remove its token`, async () => {
        assert.equal(
          await isAllowed(userId, db =>
            deleteDoc(doc(db, 'pushTokens', `${userId}_phone`)),
          ),
          true,
        );
      });
    }
  });

  describe('the unread notices query', () => {
    it('is open to the recipient only', () =>
      assertAllowedActors(
        db => getDocs(createUnreadNoticesQuery(db, 'owner')),
        ['owner'],
      ));

    it('is closed to a suspended recipient', async () => {
      assert.equal(
        await isAllowed('suspended', db =>
          getDocs(createUnreadNoticesQuery(db, 'suspended')),
        ),
        false,
      );
    });

    it('is denied with a limit over 100', async () => {
      const listNotices = db =>
        getDocs(
          query(
            collection(db, 'notices'),
            where('recipientId', '==', 'owner'),
            limit(101),
          ),
        );

      assert.equal(await isAllowed('owner', listNotices), false);
    });
  });
});
