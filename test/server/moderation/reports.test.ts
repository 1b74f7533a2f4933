import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {generateId, LocalServer} from '../../../dev/server/localServer';
import {readStack} from '../../../dev/server/stack';
import {REPORT_TARGET_TYPES} from '../../../domain/moderation/types';
import {HOUR_MS} from '../../../domain/time';
import {createClub, createModerator} from '../../support/clubs';
import {PITCH_ADDRESS, postMatch} from '../../support/matches';
import {postComment, postShare} from '../../support/media';
import {openDirectChat, sendText} from '../../support/messages';
import {
  createReportedTarget,
  createTarget,
  openCase,
  readReports,
  REPORTED_TEXT,
  submitReport,
  toMessageTarget,
} from '../../support/moderation';
import {createSdkClient} from '../../support/sdkClient';
import {createTestServer} from '../../support/testServer';

const NOT_AVAILABLE = {code: 'reportTargetNotAvailable'};
const server = createTestServer();

describe("a report's copy", () => {
  for (const targetType of REPORT_TARGET_TYPES) {
    it(`holds the author and text of a reported ${targetType}`, async () => {
      const {author, target} = await createReportedTarget(server, targetType);
      const [{content}] = await readReports(server, target);
      assert.equal(content.authorId, author.id);
      assert.ok(content.text.includes(REPORTED_TEXT), content.text);
    });
  }

  it('holds the five messages before a message, oldest first', async () => {
    const [author, reporter] = await server.createUsers(2);
    const conversationId = await openDirectChat(author, reporter);
    for (const text of ['a', 'b', 'c', 'd', 'e', 'f']) {
      await sendText(reporter, conversationId, text);
    }
    const target = toMessageTarget(
      await sendText(author, conversationId, REPORTED_TEXT),
    );
    await sendText(reporter, conversationId, 'later');
    await submitReport(reporter, target);
    const [{precedingContent}] = await readReports(server, target);
    assert.deepEqual(
      precedingContent.map(({text}) => text),
      ['b', 'c', 'd', 'e', 'f'],
    );
  });

  it('holds the share of a comment', async () => {
    const {target} = await createReportedTarget(server, 'comment');
    const [{precedingContent}] = await readReports(server, target);
    assert.deepEqual(
      precedingContent.map(({text}) => text),
      ['What a match.'],
    );
  });

  it("holds the club names of a profile's career", async () => {
    const author = await server.createUser();
    await server.db
      .doc(`profiles/${author.id}/career/0`)
      .set({clubName: 'Sahte SK'});
    const {target} = await createReportedTarget(server, 'profile', {author});
    const [{content}] = await readReports(server, target);
    assert.match(content.text, /\nSahte SK$/);
  });

  it('omits the pitch address of a match', async () => {
    const {target} = await createReportedTarget(server, 'match');
    assert.ok(
      !JSON.stringify(await readReports(server, target)).includes(
        PITCH_ADDRESS,
      ),
    );
  });
});

describe('submitReport', () => {
  it('files an open report that is due in 24 hours', async () => {
    const {target} = await createReportedTarget(server, 'share');
    const [{state, createdAt, dueAt}] = await readReports(server, target);
    assert.deepEqual([state, dueAt - createdAt], ['open', 24 * HOUR_MS]);
  });

  it('hides nothing and tells the author nothing', async () => {
    const {author, path} = await createReportedTarget(server, 'share');
    assert.equal((await server.readData(path)).hidden, false);
    assert.deepEqual(await server.readNoticeKinds(author), []);
  });

  it('files one report for a replayed request', async () => {
    const {reporter, target} = await createTarget(server, 'profile');
    const reportId = generateId();
    await submitReport(reporter, target, {reportId});
    await submitReport(reporter, target, {reportId});
    assert.equal((await readReports(server, target)).length, 1);
  });

  it("refuses a user's second report while the first is open", async () => {
    const {reporter, target} = await createReportedTarget(server, 'profile');
    await assert.rejects(submitReport(reporter, target), {
      code: 'reportAlreadyOpen',
    });
  });

  it('refuses a report without a reason', async () => {
    const {reporter, target} = await createTarget(server, 'profile');
    await assert.rejects(submitReport(reporter, target, {reason: null}), {
      code: 'reportReasonRequired',
      field: 'reason',
    });
  });

  it("refuses the caller's own content", async () => {
    const {author, target} = await createTarget(server, 'share');
    await assert.rejects(submitReport(author, target), {
      code: 'reportTargetIsOwn',
    });
  });

  it('puts reports on a club and on its profile in one case', async () => {
    const {target, caseId} = await createReportedTarget(server, 'club');
    await submitReport(await createClub(server), {
      ...target,
      targetType: 'profile',
    });
    assert.deepEqual(
      (await readReports(server, target)).map(report => report.caseId),
      [caseId, caseId],
    );
  });

  it('puts simultaneous reports through the callable in one case', async testContext => {
    const sharedServer = new LocalServer(readStack());
    const [author, ...reporters] = await Promise.all(
      Array.from({length: 5}, () => sharedServer.createUser({city: 'Bayburt'})),
    );
    const clients = await Promise.all(
      reporters.map(({id}) => createSdkClient(sharedServer, id)),
    );
    testContext.after(() =>
      Promise.all([...clients, sharedServer].map(resource => resource.close())),
    );
    const target = {targetType: 'profile', targetId: author.id};

    await Promise.all(clients.map(client => submitReport(client, target)));

    const {docs} = await sharedServer.db
      .collection('reportCases')
      .where('targetId', '==', author.id)
      .get();
    assert.deepEqual(
      docs.map(document => document.get('reportCount')),
      [4],
    );
  });
});

describe("a reporter's access", () => {
  for (const targetType of REPORT_TARGET_TYPES) {
    it(`excludes a hidden ${targetType}`, async () => {
      const {reporter, target, path} = await createTarget(server, targetType);
      await server.db.doc(path).update({hidden: true});
      await assert.rejects(submitReport(reporter, target), NOT_AVAILABLE);
    });

    it(`includes the ${targetType} of someone whom the reporter has blocked`, async () => {
      const {author, reporter, target} = await createTarget(server, targetType);
      await reporter.call('blockUser', {userId: author.id});
      await submitReport(reporter, target);
      assert.equal((await readReports(server, target)).length, 1);
    });
  }

  for (const targetType of REPORT_TARGET_TYPES.filter(
    type => type !== 'message',
  )) {
    it(`excludes the ${targetType} of someone who has blocked the reporter`, async () => {
      const {author, reporter, target} = await createTarget(server, targetType);
      await author.call('blockUser', {userId: reporter.id});
      await assert.rejects(submitReport(reporter, target), NOT_AVAILABLE);
    });
  }

  it('includes a message in a chat that its sender froze by blocking', async () => {
    const {author, reporter, target} = await createTarget(server, 'message');
    await author.call('blockUser', {userId: reporter.id});
    await submitReport(reporter, target);
    assert.equal((await readReports(server, target)).length, 1);
  });

  it('includes the profile of a chat partner who has blocked the reporter', async () => {
    const {author, reporter} = await createTarget(server, 'message');
    await author.call('blockUser', {userId: reporter.id});
    const target = {targetType: 'profile', targetId: author.id};
    await submitReport(reporter, target);
    assert.equal((await readReports(server, target)).length, 1);
  });

  it("excludes a message of other users' chat", async () => {
    const {target} = await createTarget(server, 'message');
    await assert.rejects(
      submitReport(await server.createUser(), target),
      NOT_AVAILABLE,
    );
  });

  it('excludes a message that was sent after their removal from the match', async () => {
    const [organiser, player] = await server.createUsers(2);
    const {matchId} = await postMatch(server, organiser, {approved: [player]});
    await organiser.call('declineResponse', {matchId, playerId: player.id});
    const target = toMessageTarget(await sendText(organiser, matchId));
    await assert.rejects(submitReport(player, target), NOT_AVAILABLE);
  });

  it("excludes a minor's match for an adult without mutual following", async () => {
    const author = await server.createUser({age: 16});
    const {reporter, target} = await createTarget(server, 'match', {author});
    await assert.rejects(submitReport(reporter, target), NOT_AVAILABLE);
  });

  it('excludes a comment under a hidden share', async () => {
    const [shareAuthor, commenter, reporter] = await server.createUsers(3);
    const {shareId} = await postShare(server, shareAuthor);
    const targetId = await postComment(commenter, shareId);
    await server.db.doc(`shares/${shareId}`).update({hidden: true});
    await assert.rejects(
      submitReport(reporter, {targetType: 'comment', targetId}),
      NOT_AVAILABLE,
    );
  });

  it('gives a missing target the same refusal as an inaccessible one', async () => {
    const reporter = await server.createUser();
    for (const targetType of REPORT_TARGET_TYPES) {
      await assert.rejects(
        submitReport(reporter, {targetType, targetId: 'unknown_id'}),
        NOT_AVAILABLE,
      );
    }
  });
});

describe("a player whom the organiser's block removed from a match", () => {
  async function setUpRemoval(player) {
    const organiser = await server.createUser();
    const {matchId} = await postMatch(server, organiser, {approved: [player]});
    await sendText(player, matchId, 'Which gate?');
    const message = await sendText(organiser, matchId, REPORTED_TEXT);
    await organiser.call('blockUser', {userId: player.id});
    await sendText(organiser, matchId, 'After the removal');
    return {message, target: {targetType: 'match', targetId: matchId}};
  }

  it('reports the match with its chat up to the removal', async () => {
    const [player, moderator] = await Promise.all([
      server.createUser(),
      createModerator(server),
    ]);
    const {target} = await setUpRemoval(player);

    const caseId = await openCase(server, player, target);

    const {reports} = await moderator.call('getReportCase', {caseId});
    assert.deepEqual(
      reports[0].precedingContent.flatMap(({segments}) => segments),
      ['Which gate?', REPORTED_TEXT],
    );
  });

  it('reports a message from before the removal', async () => {
    const player = await server.createUser();
    const target = toMessageTarget((await setUpRemoval(player)).message);

    await submitReport(player, target);

    assert.equal((await readReports(server, target)).length, 1);
  });

  it('cannot decide that case as a moderator', async () => {
    const moderator = await createModerator(server);
    const {target} = await setUpRemoval(moderator);
    await submitReport(await server.createUser(), target);

    const caseId = await openCase(server, moderator, target);

    await assert.rejects(moderator.call('getReportCase', {caseId}), {
      code: 'reportCaseNotAvailable',
    });
  });
});
