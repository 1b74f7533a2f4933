import assert from 'node:assert/strict';
import {before, describe, it, mock} from 'node:test';
import {WriteBatch} from 'firebase-admin/firestore';
import {DAY_MS} from '../../../domain/time';
import {runJob} from '../../../functions/src/core/jobs';
import {erasureJob} from '../../../functions/src/settings/erasure';
import {countApplications} from '../../support/applications';
import {findInboxItem} from '../../support/notices';
import {createTestServer} from '../../support/testServer';
import {
  dumpDocuments,
  exerciseEveryFeature,
  MARKER_PATTERN,
} from './everyFeature';

/** Makes every commit after the first `commitCount` fail, until the mocks are restored. */
function limitCommits(server, commitCount) {
  let remainingCount = commitCount;
  for (const [target, name] of [
    [WriteBatch.prototype, 'commit'],
    [server.db, 'runTransaction'],
  ]) {
    const original = target[name];
    mock.method(target, name, function (...args) {
      remainingCount -= 1;
      return remainingCount < 0
        ? Promise.reject(new Error('interrupted'))
        : original.apply(this, args);
    });
  }
}

/** Interrupts the job after one commit of each area, then after two, and so on until the area completes. */
async function runJobWithInterruptions(server, jobRef) {
  let commitCount = 1;
  let interruptionCount = 0;
  let job = (await jobRef.get()).data();
  while (job) {
    await jobRef.update({runAt: 0});
    // One more commit acquires the job's lease.
    limitCommits(server, commitCount + 1);
    await runJob(server.createContext(), [erasureJob], jobRef.id)
      .catch(error => {
        assert.equal(error.message, 'interrupted');
        interruptionCount += 1;
      })
      .finally(() => mock.restoreAll());
    const previousCursor = job.cursor;
    job = (await jobRef.get()).data();
    commitCount = job?.cursor === previousCursor ? commitCount + 1 : 1;
  }
  assert.ok(interruptionCount > 15, `only ${interruptionCount} interruptions`);
}

async function eraseWithInterruptions(server) {
  const {docs} = await server.db
    .collection('jobs')
    .where('kind', '==', erasureJob.kind)
    .get();
  for (const {ref} of docs) {
    await runJobWithInterruptions(server, ref);
  }
}

for (const isInterrupted of [false, true]) {
  describe(`${isInterrupted ? 'an interrupted' : 'an uninterrupted'} erasure of a player and a club who used every feature`, () => {
    const server = createTestServer();
    let scenario;
    let documents;

    before(async () => {
      scenario = await exerciseEveryFeature(server);
      for (const user of [scenario.player, scenario.club]) {
        await user.call('deleteAccount', {confirmation: 'SİL'});
      }
      if (isInterrupted) {
        await eraseWithInterruptions(server);
      }
      await server.runBackgroundWork();
      for (const dayCount of [1, 27, 2]) {
        server.advanceTime(dayCount * DAY_MS);
        await server.runSweep();
        await server.runBackgroundWork();
      }
      documents = await dumpDocuments(server.db);
    });

    it('leaves no name, e-mail address or text in any collection at day 30', () => {
      assert.ok(
        documents.some(document =>
          /\/messages\/.*See you at nine/.test(document),
        ),
      );
      assert.deepEqual(
        documents.filter(document => MARKER_PATTERN.test(document)),
        [],
      );
    });

    it('leaves their ids only in records that other users or moderators keep', () => {
      const idPattern = new RegExp(`${scenario.player.id}|${scenario.club.id}`);
      const sharedRecordPattern =
        /^(matches|matchEntries|conversations|reports|reportCases|auditLog)\//;

      assert.deepEqual(
        documents.filter(
          document =>
            idPattern.test(document) && !sharedRecordPattern.test(document),
        ),
        [],
      );
    });

    it("leaves only another user's file in the blob store", () => {
      assert.deepEqual(
        [...scenario.blobKeys].map(key => `/media/${key}`),
        [scenario.friendShare.mediaUrl],
      );
    });

    it('leaves no Auth user', async () => {
      const {users} = await server.auth.getUsers([
        {uid: scenario.player.id},
        {uid: scenario.club.id},
      ]);

      assert.deepEqual(users, []);
    });

    it('keeps their messages, reading "deleted"', async () => {
      const {docs} = await server.db
        .collection(`conversations/${scenario.conversationId}/messages`)
        .orderBy('sequence')
        .get();

      assert.deepEqual(
        docs.slice(1).map(message => message.get('text')),
        ['deleted', 'See you at nine', 'deleted'],
      );
    });

    it("corrects another user's follow counts", async () => {
      const {followerCount, followingCount} = await server.readData(
        `profiles/${scenario.friend.id}`,
      );

      assert.deepEqual([followerCount, followingCount], [1, 1]);
    });

    it("recomputes another user's points", async () => {
      const {playStyle} = await server.readData(
        `profiles/${scenario.friend.id}`,
      );

      assert.deepEqual(playStyle, {passer: {points: 1, badge: 'none'}});
    });

    it("corrects the counts of another user's share", async () => {
      const {likeCount, commentCount} = await server.readData(
        `shares/${scenario.friendShare.shareId}`,
      );

      assert.deepEqual([likeCount, commentCount], [1, 1]);
    });

    it("corrects the counts of another club's announcement", async () => {
      assert.deepEqual(
        await countApplications(server, scenario.otherAnnouncementId),
        {submitted: 1},
      );
    });

    it("frees their slot in another user's match", async () => {
      assert.equal(
        (await server.readData(`matches/${scenario.friendMatch.matchId}`))
          .approvedCount,
        0,
      );
    });

    it('cancels their coming match and tells its players', async () => {
      const {actor, match} = await findInboxItem(
        scenario.friend,
        'matchCancelled',
      );

      assert.deepEqual(
        [actor, match.startsAt],
        [null, scenario.ownMatch.startsAt],
      );
    });

    it('leaves a dated record of each erasure, completed within 30 days', async () => {
      const records = (await server.db.collection('erasures').get()).docs.map(
        record => record.data(),
      );

      assert.deepEqual(
        records.map(({requestedAt, completedAt, ...rest}) => [
          rest,
          completedAt > requestedAt && completedAt < requestedAt + 30 * DAY_MS,
        ]),
        Array(2).fill([{cause: 'app'}, true]),
      );
    });
  });
}

describe('simultaneous erasures', () => {
  it("do not depend on Auth's batch deletion, which allows one request a second", async testContext => {
    const server = createTestServer(testContext);
    testContext.mock.method(server.auth, 'deleteUsers', () =>
      Promise.reject(new Error('QUOTA_EXCEEDED')),
    );
    for (const user of await server.createUsers(2)) {
      await user.call('deleteAccount', {confirmation: 'DELETE'});
    }

    await server.runBackgroundWork();

    assert.deepEqual((await server.auth.listUsers()).users, []);
  });
});
