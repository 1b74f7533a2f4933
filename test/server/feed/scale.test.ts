import assert from 'node:assert/strict';
import {it} from 'node:test';
import fc from 'fast-check';
import {runDueJobs} from '../../../functions/src/runtime/sweep';
import {runTriggers} from '../../../functions/src/runtime/triggers';
import {countReads, writeDocuments} from '../../support/documents';
import {postShare} from '../../support/media';
import {createTestServer} from '../../support/testServer';

function createUserIds(count) {
  return Array.from({length: count}, (_item, index) => `user${index}`);
}

for (const followCount of [10, 2000]) {
  it(`reads at most 110 documents for a feed page at ${followCount} follows`, async testContext => {
    const server = createTestServer(testContext);
    const [reader, template] = await server.createUsers(2);
    const profile = await server.readData(`profiles/${template.id}`);
    const share = await server.readData(
      `shares/${(await postShare(server, template)).shareId}`,
    );
    const authorIds = createUserIds(followCount);
    const pointers = Array.from(
      {length: Math.max(followCount, 40)},
      (_item, index) => ({
        shareId: `share${index}`,
        authorId: authorIds[index % followCount],
        createdAt: index,
      }),
    );
    await writeDocuments(server, [
      ...authorIds.map(id => [
        `follows/${reader.id}_${id}`,
        {followerId: reader.id, followeeId: id},
      ]),
      ...pointers.map(pointer => [
        `feeds/${reader.id}/pointers/${pointer.shareId}`,
        pointer,
      ]),
      ...authorIds
        .slice(-40)
        .map(userId => [`profiles/${userId}`, {...profile, userId}]),
      ...pointers
        .slice(-40)
        .map(({shareId, ...fields}) => [
          `shares/${shareId}`,
          {...share, ...fields, id: shareId},
        ]),
    ]);

    const {result, readCount} = await countReads(testContext, server, () =>
      reader.call('listFeed', {}),
    );

    testContext.diagnostic(`${readCount} reads`);
    assert.equal(result.items.length, 20);
    assert.ok(readCount <= 110, `${readCount} reads`);
  });
}

it('counts 200 simultaneous likes as 200 when each event arrives twice and out of order', async testContext => {
  const server = createTestServer(testContext);
  const {shareId} = await postShare(server, await server.createUser());
  const likes = createUserIds(220).map(userId => ({shareId, userId}));
  const [keptLikes, removedLikes] = [likes.slice(0, 200), likes.slice(200)];
  await writeDocuments(
    server,
    keptLikes.map(like => [`likes/${shareId}_${like.userId}`, like]),
  );
  const events = [
    ...likes.map(like => ({after: like})),
    ...removedLikes.map(like => ({before: like})),
  ];
  const [deliveries] = fc.sample(
    fc.shuffledSubarray([...events, ...events], {minLength: 2 * events.length}),
    {seed: 1, numRuns: 1},
  );

  await Promise.all(
    deliveries.map(event =>
      runTriggers(server.createContext(), 'likes', event),
    ),
  );

  assert.equal((await server.readData(`shares/${shareId}`)).likeCount, 200);
});

it('fans a share out to more followers than fit one page', async testContext => {
  const server = createTestServer(testContext);
  const author = await server.createUser();
  const followerIds = createUserIds(320);
  await writeDocuments(
    server,
    followerIds.map(id => [
      `follows/${id}_${author.id}`,
      {followerId: id, followeeId: author.id},
    ]),
  );
  const {shareId} = await postShare(server, author);

  await runDueJobs(server.createContext());

  const pointers = await server.db.getAll(
    ...followerIds.map(id => server.db.doc(`feeds/${id}/pointers/${shareId}`)),
  );
  assert.equal(pointers.filter(({exists}) => exists).length, 320);
});

it('pages through shares of the same millisecond without a gap or a repeat', async testContext => {
  const server = createTestServer(testContext);
  const user = await server.createUser();
  const {shareId} = await postShare(server, user);
  const share = await server.readData(`shares/${shareId}`);
  const pointer = await server.readData(`feeds/${user.id}/pointers/${shareId}`);
  const copyIds = Array.from({length: 24}, (_item, index) => `copy${index}`);
  await writeDocuments(
    server,
    copyIds.flatMap(id => [
      [`shares/${id}`, {...share, id}],
      [`feeds/${user.id}/pointers/${id}`, {...pointer, shareId: id}],
    ]),
  );

  const firstPage = await user.call('listFeed', {});
  const secondPage = await user.call('listFeed', {
    cursor: firstPage.nextCursor,
  });

  const listedIds = [...firstPage.items, ...secondPage.items].map(
    item => item.share.id,
  );
  assert.deepEqual(listedIds.sort(), [shareId, ...copyIds].sort());
});
