import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {MINUTE_MS} from '../../../domain/time';
import {commentRecountJob} from '../../../functions/src/feed/commentCount';
import {syncLikeCount} from '../../../functions/src/feed/likes';
import {feedPersonalData} from '../../../functions/src/feed/personalData';
import {likeShare, postComment, postShare} from '../../support/media';

export function describeComments(server) {
  let author, commenter, stranger, minor;
  before(async () => {
    [author, commenter, stranger] = await server.createUsers(3);
    minor = await server.createUser({age: 16});
  });
  const readShare = shareId => server.readData(`shares/${shareId}`);
  const listTexts = async (user, shareId) =>
    (await user.call('listComments', {shareId})).items.map(
      ({comment}) => comment.text,
    );
  const syncLike = (user, shareId) =>
    syncLikeCount(server.createContext(), {shareId, userId: user.id});

  async function createCommentedShare(
    shareAuthor = author,
    commentAuthor = commenter,
  ) {
    const {shareId} = await postShare(server, shareAuthor);
    return {
      shareId,
      commentId: await postComment(commentAuthor, shareId, 'First'),
    };
  }

  it('lists comments newest first', async () => {
    const {shareId} = await createCommentedShare();
    await postComment(stranger, shareId, 'Second');

    assert.deepEqual(await listTexts(author, shareId), ['Second', 'First']);
  });

  for (const blockerRole of ['commentAuthor', 'shareAuthor']) {
    it(`hides a comment from others once the ${blockerRole} blocks, since the share's author can no longer delete it`, async () => {
      const [blocker, blocked] = await server.createUsers(2);
      const {shareId} = await (blockerRole === 'shareAuthor'
        ? createCommentedShare(blocker, blocked)
        : createCommentedShare(blocked, blocker));

      await blocker.call('blockUser', {userId: blocked.id});

      assert.deepEqual(await listTexts(stranger, shareId), []);
    });
  }

  it("notifies the share's author of a comment", async () => {
    const user = await server.createUser();

    await createCommentedShare(user);

    assert.deepEqual(await server.readNoticeKinds(user), ['commentReceived']);
  });

  it('counts a replayed comment once', async () => {
    const {shareId, commentId} = await createCommentedShare();

    await commenter.call('addComment', {shareId, commentId, text: 'First'});

    assert.equal((await readShare(shareId)).commentCount, 1);
  });

  it('refuses 301 characters', async () => {
    const {shareId} = await postShare(server, author);

    await assert.rejects(postComment(commenter, shareId, 'a'.repeat(301)), {
      code: 'textTooLong',
    });
  });

  it('refuses a social handle written to a minor', async () => {
    const {shareId} = await postShare(server, minor);

    await assert.rejects(postComment(commenter, shareId, 'insta @hoca_10'), {
      code: 'textHasSocialHandle',
    });
  });

  it('refuses a social handle written by a minor', async () => {
    const {shareId} = await postShare(server, author);

    await assert.rejects(postComment(minor, shareId, 'insta @arda_10'), {
      code: 'textHasSocialHandle',
    });
  });

  it('refuses the 21st comment of a minute', async () => {
    const user = await server.createUser();
    await server.db
      .doc(`rateCounters/${user.id}_comments`)
      .set({count: 19, expiresAt: server.getTime() + MINUTE_MS});
    const {shareId} = await createCommentedShare(author, user);

    await assert.rejects(postComment(user, shareId), {code: 'rateLimited'});
  });

  it('shows no comments to a visitor', async () => {
    const {shareId} = await createCommentedShare();

    await assert.rejects(server.createCaller(null)('listComments', {shareId}), {
      code: 'unauthenticated',
    });
  });

  it("closes a share's comments to a user whom its author has blocked", async () => {
    const blockedUser = await server.createUser();
    const {shareId} = await createCommentedShare();

    await author.call('blockUser', {userId: blockedUser.id});

    await assert.rejects(listTexts(blockedUser, shareId), {
      code: 'shareNotAvailable',
    });
    await assert.rejects(postComment(blockedUser, shareId), {
      code: 'shareNotAvailable',
    });
  });

  it('omits the comments of a user whom the reader has blocked', async () => {
    const reader = await server.createUser();
    const {shareId} = await createCommentedShare();

    await reader.call('blockUser', {userId: commenter.id});

    assert.deepEqual(await listTexts(reader, shareId), []);
  });

  it('shows a hidden comment to its author alone', async () => {
    const {shareId, commentId} = await createCommentedShare();

    await server.db.doc(`comments/${commentId}`).update({hidden: true});

    assert.deepEqual(
      [await listTexts(commenter, shareId), await listTexts(author, shareId)],
      [['First'], []],
    );
  });

  it('subtracts a comment once when it is hidden and then deleted', async () => {
    const {shareId, commentId} = await createCommentedShare();
    await server.db.doc(`comments/${commentId}`).update({hidden: true});
    await commentRecountJob.runPage(server.createContext(), {shareId}, null);

    await commenter.call('deleteComment', {commentId});

    assert.equal((await readShare(shareId)).commentCount, 0);
  });

  it("lets the share's author delete a comment", async () => {
    const {shareId, commentId} = await createCommentedShare();

    await author.call('deleteComment', {commentId});

    assert.deepEqual(await listTexts(commenter, shareId), []);
  });

  it('lets no third user delete a comment', async () => {
    const {commentId} = await createCommentedShare();

    await assert.rejects(stranger.call('deleteComment', {commentId}), {
      code: 'permissionDenied',
    });
  });

  it('sends one notice however often a like is toggled', async () => {
    const {shareId} = await postShare(server, author);
    await likeShare(server, stranger, shareId);
    await syncLike(stranger, shareId);
    const notices = server.db
      .collection('notices')
      .where('targetId', '==', shareId);
    await (await notices.get()).docs[0].ref.update({isRead: true});

    await server.db.doc(`likes/${shareId}_${stranger.id}`).delete();
    await syncLike(stranger, shareId);
    await likeShare(server, stranger, shareId);
    await syncLike(stranger, shareId);

    assert.deepEqual(
      (await notices.get()).docs.map(notice => notice.get('isRead')),
      [true],
    );
  });

  it("erases a user's shares, comments and likes, and corrects other users' counts", async () => {
    const user = await server.createUser();
    await postShare(server, user);
    const {shareId} = await createCommentedShare(author, user);
    await likeShare(server, user, shareId);
    await syncLike(user, shareId);
    const countExported = async () =>
      Object.values(
        await feedPersonalData.exportData(server.createContext(), user.id),
      ).map(({length}) => length);
    assert.deepEqual(await countExported(), [1, 1, 1]);

    await feedPersonalData.eraseData(server.createContext(), user.id);
    await syncLike(user, shareId);

    const {likeCount, commentCount} = await readShare(shareId);
    assert.deepEqual([likeCount, commentCount], [0, 0]);
    assert.deepEqual(await countExported(), [0, 0, 0]);
    assert.equal(
      await server.readData(`likeMarkers/${shareId}_${user.id}`),
      undefined,
    );
  });
}
