import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
} from 'firebase/firestore';
import {
  ACTIVE_ACTORS,
  ACTORS,
  createRulesFixture,
  exceptActors,
} from './fixture';

const {seedDocuments, isAllowed, assertAllowedActors, describeDocumentAccess} =
  createRulesFixture();

const SHARE = {
  authorId: 'owner',
  hidden: false,
  wasAuthorMinor: false,
  likeCount: 0,
};
const SHARES = {
  'shares/open': SHARE,
  'shares/hidden': {...SHARE, hidden: true},
  'shares/madeAsMinor': {...SHARE, wasAuthorMinor: true},
  'shares/byMinor': {...SHARE, authorId: 'minor', wasAuthorMinor: true},
  'shares/bySuspended': {...SHARE, authorId: 'suspended'},
  'shares/byBlocked': {...SHARE, authorId: 'blocked'},
};

describe('feed rules', () => {
  before(() => seedDocuments(SHARES));

  describeDocumentAccess('shares/share', SHARE, {
    get: exceptActors(ACTORS, 'blocked'),
  });
  describeDocumentAccess(
    'likes/open_member',
    {shareId: 'open', userId: 'member'},
    {
      get: ['member'],
      create: ['member'],
      update: ['member'],
      delete: ['member'],
    },
  );
  describeDocumentAccess(
    'feeds/owner/pointers/open',
    {shareId: 'open', authorId: 'owner', createdAt: 1},
    {list: ['owner']},
  );
  describeDocumentAccess('comments/comment', {
    shareId: 'open',
    authorId: 'owner',
    hidden: false,
  });
  describeDocumentAccess('likeMarkers/open_owner', {
    shareId: 'open',
    userId: 'owner',
  });
  describeDocumentAccess('deletedShares/share', {deletedAt: 1});
  describeDocumentAccess('uploads/upload', {ownerId: 'owner'});

  for (const [shareId, expectedActors] of Object.entries({
    hidden: ['owner'],
    madeAsMinor: exceptActors(ACTIVE_ACTORS, 'blocked'),
    byMinor: ACTIVE_ACTORS,
    bySuspended: ['suspended'],
  })) {
    it(`opens the share "${shareId}" to ${expectedActors.join(', ')}`, () =>
      assertAllowedActors(
        db => getDoc(doc(db, 'shares', shareId)),
        expectedActors,
      ));
  }

  it('limits a page of feed pointers to 20', async () => {
    const listPointers = db =>
      getDocs(
        query(
          collection(db, 'feeds/owner/pointers'),
          orderBy('createdAt', 'desc'),
          limit(21),
        ),
      );

    assert.equal(await isAllowed('owner', listPointers), false);
  });

  it('lets every active account that is not blocked like a share', () =>
    assertAllowedActors(
      (db, actor) =>
        setDoc(doc(db, `likes/open_${actor}`), {
          shareId: 'open',
          userId: actor,
        }),
      exceptActors(ACTIVE_ACTORS, 'blocked'),
    ));

  it('allows the replayed removal of a like', async () => {
    assert.equal(
      await isAllowed('member', db =>
        deleteDoc(doc(db, 'likes/missing_member')),
      ),
      true,
    );
  });

  for (const [description, actor, likeId, data] of [
    [
      'an extra field',
      'member',
      'open_member',
      {shareId: 'open', userId: 'member', weight: 5},
    ],
    [
      "another user's id in its data",
      'member',
      'open_member_x',
      {shareId: 'open', userId: 'member_x'},
    ],
    [
      'a second id for the same share',
      'member',
      'other_member',
      {shareId: 'open', userId: 'member'},
    ],
    [
      'a missing share',
      'member',
      'missing_member',
      {shareId: 'missing', userId: 'member'},
    ],
    [
      'a hidden share',
      'member',
      'hidden_member',
      {shareId: 'hidden', userId: 'member'},
    ],
    [
      'an author whom the user has blocked',
      'owner',
      'byBlocked_owner',
      {shareId: 'byBlocked', userId: 'owner'},
    ],
  ]) {
    it(`refuses a like with ${description}`, async () => {
      assert.equal(
        await isAllowed(actor, db => setDoc(doc(db, 'likes', likeId), data)),
        false,
      );
    });
  }
});
