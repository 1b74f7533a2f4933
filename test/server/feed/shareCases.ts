import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {generateId} from '../../../dev/server/localServer';
import {DAY_MS} from '../../../domain/time';
import {readPublicShares} from '../../../functions/src/feed/publicShares';
import {likeShare, postComment, postShare} from '../../support/media';

export function describeShares(server) {
  let adult, viewer, minor;
  before(async () => {
    [adult, viewer] = await server.createUsers(2);
    minor = await server.createUser({age: 16});
  });
  const callAsVisitor = server.createCaller(null);
  const listTexts = async (call, author) =>
    (await call('listProfileShares', {authorId: author.id})).items.map(
      ({share}) => share.text,
    );

  it("stores a clip's measured length and shape", async () => {
    const {shareId} = await postShare(server, adult, {kind: 'video'});

    const {share} = await viewer.call('getShare', {shareId});

    assert.deepEqual([share.durationSec, share.aspectRatio], [3, 64 / 48]);
  });

  it('changes nothing on a replay', async () => {
    const {shareId} = await postShare(server, adult, {text: 'First'});

    const {share} = await adult.call('createShare', {
      shareId,
      kind: 'text',
      text: 'Second',
    });

    assert.equal(share.text, 'First');
  });

  it("refuses the id of another user's share", async () => {
    const {shareId} = await postShare(server, minor);

    await assert.rejects(
      adult.call('createShare', {shareId, kind: 'text', text: 'Mine'}),
      {code: 'shareNotAvailable'},
    );
  });

  it('refuses the id of a deleted share', async () => {
    const {shareId} = await postShare(server, adult);
    await adult.call('deleteShare', {shareId});

    await assert.rejects(
      adult.call('createShare', {shareId, kind: 'text', text: 'Again'}),
      {code: 'shareNotAvailable'},
    );
  });

  for (const [description, kind, text, code] of [
    ['blank text', 'text', ' \n ', 'textRequired'],
    ['501 characters', 'text', 'a'.repeat(501), 'textTooLong'],
    ['a phone number', 'text', 'Ara: 0532 123 45 67', 'textHasContactDetails'],
    ['a photo without its file', 'photo', '', 'shareMediaRequired'],
  ]) {
    it(`refuses ${description}`, () =>
      assert.rejects(
        adult.call('createShare', {shareId: generateId(), kind, text}),
        {code},
      ));
  }

  it('refuses a social handle from a minor', () =>
    assert.rejects(postShare(server, minor, {text: 'insta @arda_10'}), {
      code: 'textHasSocialHandle',
    }));

  it('refuses the 51st share of a day', async () => {
    const user = await server.createUser();
    await server.db
      .doc(`rateCounters/${user.id}_shares`)
      .set({count: 49, expiresAt: server.getTime() + DAY_MS});
    await postShare(server, user);

    await assert.rejects(postShare(server, user), {code: 'rateLimited'});
  });

  it('lets only the author delete a share', async () => {
    const {shareId} = await postShare(server, adult);

    await assert.rejects(viewer.call('deleteShare', {shareId}), {
      code: 'permissionDenied',
    });
  });

  it("deletes a share's comments, likes, pointers and notices", async () => {
    const [author, follower] = await server.createUsers(2);
    await server.createFollow(follower, author);
    const {shareId} = await postShare(server, author);
    const commentId = await postComment(follower, shareId);
    await likeShare(server, follower, shareId);
    await server.runBackgroundWork();

    await author.call('deleteShare', {shareId});
    await server.runBackgroundWork();

    for (const path of [
      `comments/${commentId}`,
      `likes/${shareId}_${follower.id}`,
      `likeMarkers/${shareId}_${follower.id}`,
      `feeds/${follower.id}/pointers/${shareId}`,
      `feeds/${author.id}/pointers/${shareId}`,
    ]) {
      assert.equal(await server.readData(path), undefined, path);
    }
    assert.deepEqual(await server.readNoticeKinds(author), ['followReceived']);
  });

  it("refuses a minor's shares to a visitor", async () => {
    await postShare(server, minor);

    await assert.rejects(listTexts(callAsVisitor, minor), {
      code: 'profileNotAvailable',
    });
  });

  it('lists on a profile only what each viewer may see', async () => {
    const author = await server.createUser();
    for (const [text, changes] of Object.entries({
      Young: {wasAuthorMinor: true},
      Hidden: {hidden: true},
      Open: {hidden: false},
    })) {
      const {shareId} = await postShare(server, author, {text});
      await server.db.doc(`shares/${shareId}`).update(changes);
    }

    assert.deepEqual(await listTexts(author.call, author), [
      'Open',
      'Hidden',
      'Young',
    ]);
    assert.deepEqual(await listTexts(viewer.call, author), ['Open', 'Young']);
    assert.deepEqual(await listTexts(callAsVisitor, author), ['Open']);
    assert.deepEqual(
      (await readPublicShares(server.db, author.id, 5)).map(({text}) => text),
      ['Open'],
    );
  });
}
