import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {
  createClub,
  createModerator,
  requestVerification,
} from '../../support/clubs';
import {
  createMutualFollow,
  openDirectChat,
  sendText,
} from '../../support/messages';
import {
  createReportedTarget,
  decideCase,
  openCase,
  REPORTED_TEXT,
  submitReport,
  toMessageTarget,
} from '../../support/moderation';
import {createTestServer} from '../../support/testServer';

describe('the report queue', () => {
  const server = createTestServer();
  let moderator, overdue, own, recent;
  before(async () => {
    moderator = await createModerator(server);
    overdue = await createReportedTarget(server, 'share');
    own = await createReportedTarget(server, 'share', {author: moderator});
    server.advanceTime(25 * HOUR_MS);
    recent = await createReportedTarget(server, 'profile');
    await submitReport(recent.reporter, overdue.target, {reason: 'spam'});
    await recent.author.call('blockUser', {userId: moderator.id});
  });

  it("lists cases oldest first, without the moderator's own", async () => {
    const {items} = await moderator.call('listReportCases', {});
    assert.deepEqual(
      items.map(({reportCase}) => reportCase.id),
      [overdue.caseId, recent.caseId],
    );
  });

  it('groups the reports on one target', async () => {
    const {items} = await moderator.call('listReportCases', {});
    const {reportCount, reasons} = items[0].reportCase;
    assert.deepEqual(
      {reportCount, reasons},
      {reportCount: 2, reasons: ['harassment', 'spam']},
    );
  });

  it("counts a case as overdue by its first report's deadline", async () => {
    assert.deepEqual(await moderator.call('countModerationQueues', {}), {
      openCaseCount: 2,
      overdueCaseCount: 1,
      verificationCount: 0,
      endorsementCount: 0,
    });
  });

  it('shows an author who has blocked the moderator', async () => {
    const {items} = await moderator.call('listReportCases', {});
    assert.equal(items[1].author.userId, recent.author.id);
  });

  it('refuses to open a case about the moderator', () =>
    assert.rejects(moderator.call('getReportCase', {caseId: own.caseId}), {
      code: 'reportCaseNotAvailable',
    }));

  it('names no reporter', async () => {
    const view = await moderator.call('getReportCase', {
      caseId: overdue.caseId,
    });
    assert.ok(!JSON.stringify(view).includes(overdue.reporter.id));
  });

  it('shows both the copy and the current content after an edit', async () => {
    await server.db.doc(recent.path).update({bio: 'Edited'});
    const {reports, currentContent} = await moderator.call('getReportCase', {
      caseId: recent.caseId,
    });
    assert.deepEqual(reports[0].content.segments, [
      `Deniz Kaya\n${REPORTED_TEXT}`,
    ]);
    assert.deepEqual(currentContent.segments, ['Deniz Kaya\nEdited']);
  });
});

it('counts the pending verifications and the voided endorsements', async testContext => {
  const server = createTestServer(testContext);
  const [moderator, [endorser, player]] = await Promise.all([
    createModerator(server),
    server.createUsers(2),
  ]);
  await requestVerification(server, await createClub(server));
  await endorser.call('endorsePlayer', {
    playerId: player.id,
    attributes: ['speed'],
  });
  const {verificationCount, endorsementCount} = await moderator.call(
    'countModerationQueues',
    {},
  );
  assert.deepEqual([verificationCount, endorsementCount], [1, 1]);
});

it('masks contact details in content, context and notes before they leave the server', async testContext => {
  const server = createTestServer(testContext);
  const [moderator, adult, minor] = await Promise.all([
    createModerator(server),
    server.createUser(),
    server.createUser({age: 16}),
  ]);
  await createMutualFollow(server, adult, minor);
  const conversationId = await openDirectChat(adult, minor);
  await sendText(minor, conversationId, 'Ara: 0532 123 45 67');
  const target = toMessageTarget(
    await sendText(adult, conversationId, 'Yaz: hoca@example.com'),
  );
  const caseId = await openCase(server, minor, target, {
    note: 'Also @hoca.scout',
  });

  const view = await moderator.call('getReportCase', {caseId});
  const queue = await moderator.call('listReportCases', {});

  assert.deepEqual(view.reports[0].content.segments, [
    'Yaz: ',
    {maskedKind: 'email'},
  ]);
  assert.doesNotMatch(
    JSON.stringify([view, queue]),
    /123 45 67|example\.com|hoca\.scout/,
  );
});

it("leaves a minor's flagged message to a moderator for other moderators to review", async testContext => {
  const server = createTestServer(testContext);
  const [recipient, colleague, minor] = await Promise.all([
    createModerator(server),
    createModerator(server),
    server.createUser({age: 16}),
  ]);
  await createMutualFollow(server, recipient, minor);
  await sendText(
    minor,
    await openDirectChat(minor, recipient),
    '0532 123 45 67',
  );

  const {items} = await colleague.call('listReportCases', {});

  assert.deepEqual((await recipient.call('listReportCases', {})).items, []);
  await assert.rejects(
    decideCase(recipient, items[0].reportCase.id, 'dismiss'),
    {code: 'reportCaseNotAvailable'},
  );
});

describe('past decisions', () => {
  const server = createTestServer();
  let moderator, hidden, suspended;
  before(async () => {
    moderator = await createModerator(server);
    const reversed = await createReportedTarget(server, 'profile');
    for (const action of ['hide', 'suspend', 'restore', 'reinstate']) {
      await decideCase(moderator, reversed.caseId, action);
    }
    hidden = await createReportedTarget(server, 'profile');
    await decideCase(moderator, hidden.caseId, 'hide');
    suspended = await createReportedTarget(server, 'profile', {
      author: await server.createUser({displayName: 'Tolga Işık'}),
    });
    await decideCase(moderator, suspended.caseId, 'suspend');
    const own = await createReportedTarget(server, 'share', {
      author: moderator,
    });
    await decideCase(await createModerator(server), own.caseId, 'dismiss');
  });

  async function listEntries(input, field = 'caseId') {
    const {items} = await moderator.call('listModerationDecisions', input);
    return items.map(({entry}) => entry[field]);
  }

  it('are listed newest first, without those about the moderator', async () => {
    assert.deepEqual(await listEntries({}, 'action'), [
      'suspend',
      'hide',
      'reinstate',
      'restore',
      'suspend',
      'hide',
    ]);
  });

  it('can be limited to content that is still hidden', async () => {
    assert.deepEqual(await listEntries({filter: 'hide'}), [hidden.caseId]);
  });

  it('can be limited to accounts that are still suspended', async () => {
    assert.deepEqual(await listEntries({filter: 'suspend'}), [
      suspended.caseId,
    ]);
  });

  it('can be limited to one user', async () => {
    assert.deepEqual(await listEntries({subjectId: hidden.author.id}), [
      hidden.caseId,
    ]);
  });

  it('are found by name, ignoring case and diacritics', async () => {
    assert.deepEqual(await listEntries({subjectName: 'ISIK'}), [
      suspended.caseId,
    ]);
  });
});

describe('deadline reminders', () => {
  async function createQueue(testContext, moderatorOptions = {}) {
    const server = createTestServer(testContext);
    const moderator = await createModerator(server, moderatorOptions);
    const {caseId} = await createReportedTarget(server, 'profile');
    const sweepAfter = async durationMs => {
      server.advanceTime(durationMs);
      await server.runSweep();
    };
    return {server, moderator, caseId, sweepAfter};
  }

  it('are not sent more than four hours before the deadline', async testContext => {
    const {server, sweepAfter} = await createQueue(testContext);
    await sweepAfter(19.5 * HOUR_MS);
    assert.deepEqual(server.mails, []);
  });

  it('reach moderators once, four hours before the deadline', async testContext => {
    const {server, moderator, sweepAfter} = await createQueue(testContext);
    await sweepAfter(20 * HOUR_MS);
    await sweepAfter(MINUTE_MS);
    assert.deepEqual(
      server.mails.map(({to}) => to),
      [moderator.email],
    );
  });

  it("cover the cases of the same hour in one mail in the moderator's language", async testContext => {
    const {server, sweepAfter} = await createQueue(testContext, {
      language: 'tr',
    });
    server.advanceTime(30 * MINUTE_MS);
    await createReportedTarget(server, 'profile');
    await sweepAfter(19.5 * HOUR_MS);
    await sweepAfter(HOUR_MS);
    assert.equal(server.mails.length, 1);
    assert.match(server.mails[0].text, /şikâyet sayısı: 2\n/);
  });

  it('are not sent for a settled case', async testContext => {
    const {server, moderator, caseId, sweepAfter} =
      await createQueue(testContext);
    await decideCase(moderator, caseId, 'dismiss');
    await sweepAfter(21 * HOUR_MS);
    assert.deepEqual(server.mails, []);
  });

  it('wait until there is an active moderator', async testContext => {
    const {server, moderator, sweepAfter} = await createQueue(testContext);
    await server.db
      .doc(`users/${moderator.id}`)
      .update({accountState: 'suspended'});
    await sweepAfter(21 * HOUR_MS);
    const successor = await createModerator(server);
    await sweepAfter(MINUTE_MS);
    assert.deepEqual(
      server.mails.map(({to}) => to),
      [successor.email],
    );
  });
});
