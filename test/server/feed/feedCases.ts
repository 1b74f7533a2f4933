import assert from 'node:assert/strict';
import {it} from 'node:test';
import {handleFollowWrite} from '../../../functions/src/feed/fanOut';
import {runDueJobs} from '../../../functions/src/runtime/sweep';
import {likeShare, postShare} from '../../support/media';

export function describeFeedPages(server) {
  const listTexts = async user =>
    (await user.call('listFeed', {})).items.map(({share}) => share.text);

  function deliverFollowEvent(reader, author, side) {
    return handleFollowWrite(server.createContext(), {
      [side]: {followerId: reader.id, followeeId: author.id},
    });
  }

  /** `reader` follows `author`, whose share "Goal" is in their feed. */
  async function createFollowedShare() {
    const [reader, author] = await server.createUsers(2);
    await server.createFollow(reader, author);
    const {shareId} = await postShare(server, author, {text: 'Goal'});
    await runDueJobs(server.createContext());
    assert.deepEqual(await listTexts(reader), ['Goal']);
    return {reader, author, shareId};
  }

  it('shows own and followed shares, newest first', async () => {
    const {reader} = await createFollowedShare();
    await postShare(server, await server.createUser(), {text: 'Stranger'});
    await postShare(server, reader, {text: 'Own'});
    await runDueJobs(server.createContext());

    assert.deepEqual(await listTexts(reader), ['Own', 'Goal']);
  });

  it("returns each share's author and the reader's own like", async () => {
    const {reader, author, shareId} = await createFollowedShare();
    await likeShare(server, reader, shareId);

    const [item] = (await reader.call('listFeed', {})).items;

    assert.deepEqual([item.author.userId, item.isLiked], [author.id, true]);
  });

  it('back-fills earlier shares after a follow', async () => {
    const {author} = await createFollowedShare();
    const newReader = await server.createUser();
    await server.createFollow(newReader, author);

    await deliverFollowEvent(newReader, author, 'after');

    assert.deepEqual(await listTexts(newReader), ['Goal']);
  });

  it("removes the pointers after an unfollow, even if the follow's event arrives last", async () => {
    const {reader, author, shareId} = await createFollowedShare();
    await server.db.doc(`follows/${reader.id}_${author.id}`).delete();

    await deliverFollowEvent(reader, author, 'before');
    await deliverFollowEvent(reader, author, 'after');

    assert.equal(
      await server.readData(`feeds/${reader.id}/pointers/${shareId}`),
      undefined,
    );
  });

  it('keeps the shares when the event of an earlier unfollow arrives late', async () => {
    const {reader, author} = await createFollowedShare();

    await deliverFollowEvent(reader, author, 'before');

    assert.deepEqual(await listTexts(reader), ['Goal']);
  });

  for (const [description, applyChange] of Object.entries({
    'the author blocks the reader': ({reader, author}) =>
      author.call('blockUser', {userId: reader.id}),
    'the reader blocks the author': ({reader, author}) =>
      reader.call('blockUser', {userId: author.id}),
    'it is hidden': ({shareId}) =>
      server.db.doc(`shares/${shareId}`).update({hidden: true}),
    'it is deleted': ({author, shareId}) =>
      author.call('deleteShare', {shareId}),
    'the author is suspended': ({author}) =>
      server.db
        .doc(`profiles/${author.id}`)
        .update({accountState: 'suspended'}),
  })) {
    it(`drops a share, before any trigger runs, when ${description}`, async () => {
      const scenario = await createFollowedShare();

      await applyChange(scenario);

      assert.deepEqual(await listTexts(scenario.reader), []);
    });
  }

  it('keeps a hidden share for its author', async () => {
    const {author, shareId} = await createFollowedShare();

    await server.db.doc(`shares/${shareId}`).update({hidden: true});

    assert.deepEqual(await listTexts(author), ['Goal']);
  });

  it('is locked while consent is pending', async () => {
    const pendingUser = await server.createUser({
      age: 16,
      isConsentPending: true,
    });

    await assert.rejects(listTexts(pendingUser), {code: 'accountPending'});
  });
}
