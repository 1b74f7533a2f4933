import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {createRulesFixture, INACTIVE_ACCOUNTS} from './fixture';

const MEMBERS = ['owner', 'member'];
const CONVERSATION = {
  id: 'chat',
  memberIds: [...MEMBERS, ...INACTIVE_ACCOUNTS],
  participantIds: [...MEMBERS, 'stranger'],
  updatedAt: 1,
};
const READ_MARK = {conversationId: 'chat', sequence: 3, readAt: 1};

describe('message and block rules', () => {
  const {
    assertAllowedActors,
    describeDocumentAccess,
    isAllowed,
    seedDocuments,
  } = createRulesFixture();
  before(() => seedDocuments({'conversations/chat': CONVERSATION}));

  describeDocumentAccess('conversations/other', CONVERSATION, {get: MEMBERS});
  describeDocumentAccess(
    'conversations/chat/messages/first',
    {senderId: 'owner', text: 'Selam', flagged: false, createdAt: 1},
    {get: MEMBERS, list: MEMBERS},
  );
  describeDocumentAccess(
    'messageRequests/owner_member',
    {fromId: 'owner', toId: 'member', state: 'accepted'},
    {get: MEMBERS},
  );
  describeDocumentAccess(
    'hiddenMessages/chat_first',
    {senderId: 'owner', text: 'Selam'},
    {get: ['owner']},
  );
  describeDocumentAccess(
    'blocks/owner_blocked',
    {blockerId: 'owner', blockedId: 'blocked', createdAt: 1},
    {get: ['owner']},
  );
  describeDocumentAccess('users/owner/readMarks/chat', READ_MARK, {
    list: ['owner'],
    create: ['owner'],
    update: ['owner'],
  });

  for (const [path, data] of [
    [
      'messageRequests/suspended_pending',
      {fromId: 'suspended', toId: 'pending'},
    ],
    ['hiddenMessages/chat_second', {senderId: 'suspended'}],
    ['blocks/suspended_owner', {blockerId: 'suspended', blockedId: 'owner'}],
  ]) {
    it(`denies ${path} to its inactive owner`, () =>
      assertAllowedActors(db => getDoc(doc(db, path)), [], {[path]: data}));
  }

  it('tells only the blocker that a block does not exist', () =>
    assertAllowedActors(
      db => getDoc(doc(db, 'blocks/owner_stranger')),
      ['owner'],
    ));

  const queryBuilders = {
    conversations: (db, userId) =>
      query(
        collection(db, 'conversations'),
        where('memberIds', 'array-contains', userId),
        orderBy('updatedAt', 'desc'),
      ),
    requests: (db, userId) =>
      query(
        collection(db, 'messageRequests'),
        where('toId', '==', userId),
        where('state', '==', 'pending'),
        orderBy('createdAt', 'desc'),
      ),
    'read marks': (db, userId) =>
      query(
        collection(db, `users/${userId}/readMarks`),
        orderBy('readAt', 'desc'),
      ),
  };
  for (const [name, buildQuery] of Object.entries(queryBuilders)) {
    const createListing = (userId, maxCount) => db =>
      getDocs(query(buildQuery(db, userId), limit(maxCount)));

    it(`lists a user's ${name} to that user alone`, () =>
      assertAllowedActors(createListing('owner', 50), ['owner']));

    it(`denies a suspended user their ${name}`, async () =>
      assert.equal(
        await isAllowed('suspended', createListing('suspended', 50)),
        false,
      ));

    it(`denies a list of more than 50 ${name}`, async () =>
      assert.equal(
        await isAllowed('owner', createListing('owner', 51)),
        false,
      ));
  }

  it('denies a list of more than 50 messages', async () =>
    assert.equal(
      await isAllowed('owner', db =>
        getDocs(
          query(collection(db, 'conversations/chat/messages'), limit(51)),
        ),
      ),
      false,
    ));

  it('accepts a read mark only from an active member', () =>
    assertAllowedActors(
      (db, actor) =>
        setDoc(doc(db, `users/${actor}/readMarks/chat`), READ_MARK),
      MEMBERS,
    ));

  for (const changes of [
    {conversationId: 'other'},
    {sequence: 1.5},
    {sequence: -1},
    {readAt: 'now'},
    {note: 'extra'},
  ]) {
    it(`denies a read mark with ${JSON.stringify(changes)}`, async () =>
      assert.equal(
        await isAllowed('owner', db =>
          setDoc(doc(db, 'users/owner/readMarks/chat'), {
            ...READ_MARK,
            ...changes,
          }),
        ),
        false,
      ));
  }
});
