import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {DAY_MS} from '../../../domain/time';
import {moderationPersonalData} from '../../../functions/src/moderation/personalData';
import {runDueJobs} from '../../../functions/src/runtime/sweep';
import {createModerator} from '../../support/clubs';
import {postShare} from '../../support/media';
import {
  createTarget,
  decideCase,
  DECISION_REASON,
  openCase,
  readReports,
  REPORTED_TEXT,
} from '../../support/moderation';
import {createTestServer} from '../../support/testServer';

const NOTE = 'He writes this under every share.';

async function createCommentCase(testContext) {
  const server = createTestServer(testContext);
  const [moderator, {author, reporter, target}] = await Promise.all([
    createModerator(server),
    createTarget(server, 'comment'),
  ]);
  const caseId = await openCase(server, reporter, target, {note: NOTE});
  return {
    server,
    moderator,
    author,
    reporter,
    readReport: async () => (await readReports(server, target))[0],
    exportData: ({id}) =>
      moderationPersonalData.exportData(server.createContext(), id),
    async settleCase(action) {
      await decideCase(moderator, caseId, action);
      await runDueJobs(server.createContext());
    },
    async eraseUser({id}) {
      await server.db.doc(`users/${id}`).update({accountState: 'deleted'});
      await moderationPersonalData.eraseData(server.createContext(), id);
    },
  };
}

describe("the copy of an erased author's content", () => {
  it('stays until the report is settled', async testContext => {
    const {author, eraseUser, settleCase, readReport} =
      await createCommentCase(testContext);
    await eraseUser(author);
    assert.equal((await readReport()).content.text, REPORTED_TEXT);
    await settleCase('dismiss');
    assert.equal((await readReport()).content, null);
  });

  it('goes before day 30 if the report stays open', async testContext => {
    const {server, author, eraseUser, readReport} =
      await createCommentCase(testContext);
    await eraseUser(author);
    server.advanceTime(29 * DAY_MS);
    await server.runSweep();
    const {state, content} = await readReport();
    assert.deepEqual({state, content}, {state: 'open', content: null});
  });

  it('keeps its deadline when the erasure runs again', async testContext => {
    const {server, author, eraseUser, readReport} =
      await createCommentCase(testContext);
    await eraseUser(author);
    const {redactAt} = await readReport();
    server.advanceTime(DAY_MS);
    await eraseUser(author);
    assert.equal((await readReport()).redactAt, redactAt);
  });

  it('goes at once, with the note and the reason, if the report is already settled', async testContext => {
    const {moderator, author, eraseUser, settleCase, readReport} =
      await createCommentCase(testContext);
    await settleCase('hide');
    await eraseUser(author);
    const {content, note} = await readReport();
    const {items} = await moderator.call('listModerationDecisions', {});
    assert.deepEqual([content, note, items[0].entry.reason], [null, '', '']);
  });
});

describe('erasure', () => {
  it("removes a reporter's id, note and content from their report", async testContext => {
    const {reporter, eraseUser, settleCase, readReport} =
      await createCommentCase(testContext);
    await eraseUser(reporter);
    await settleCase('hide');
    const {reporterId, note, precedingContent, content} = await readReport();
    assert.deepEqual(
      [reporterId, note, precedingContent, content.text],
      [null, '', [], REPORTED_TEXT],
    );
  });

  it('ends the sanctions against the user', async testContext => {
    const {moderator, author, eraseUser, settleCase} =
      await createCommentCase(testContext);
    await settleCase('suspend');
    await eraseUser(author);
    const {items} = await moderator.call('listModerationDecisions', {
      filter: 'suspend',
      subjectId: author.id,
    });
    assert.deepEqual(items, []);
  });

  it('rules out a later suspension of the user', async testContext => {
    const {author, eraseUser, settleCase} =
      await createCommentCase(testContext);
    await eraseUser(author);
    await assert.rejects(settleCase('suspend'), {
      code: 'moderationActionUnavailable',
    });
  });
});

describe('a data export', () => {
  it("holds a reporter's note but not the reported content", async testContext => {
    const {reporter, exportData} = await createCommentCase(testContext);
    const data = await exportData(reporter);
    assert.equal(data.reportsSent[0].note, NOTE);
    assert.ok(!JSON.stringify(data).includes(REPORTED_TEXT));
  });

  it('holds the actions against an author, without reports, dismissals or moderators', async testContext => {
    const {author, settleCase, exportData} =
      await createCommentCase(testContext);
    await settleCase('dismiss');
    await settleCase('hide');
    const data = await exportData(author);
    const [{createdAt}] = data.moderationActions;
    assert.deepEqual(data, {
      reportsSent: [],
      moderationActions: [
        {
          action: 'hide',
          targetType: 'comment',
          reason: DECISION_REASON,
          createdAt,
        },
      ],
    });
  });
});

it('opens the photo of a deleted share to moderators alone, until the report is settled', async testContext => {
  const server = createTestServer(testContext);
  const [moderator, [author, reporter]] = await Promise.all([
    createModerator(server),
    server.createUsers(2),
  ]);
  const {shareId, mediaUrl: url} = await postShare(server, author, {
    kind: 'photo',
  });
  const caseId = await openCase(server, reporter, {
    targetType: 'share',
    targetId: shareId,
  });
  await author.call('deleteShare', {shareId});
  await server.runBackgroundWork();
  await server.runSweep();
  await assert.doesNotReject(moderator.call('getSignedMediaUrl', {url}));
  await assert.rejects(reporter.call('getSignedMediaUrl', {url}), {
    code: 'notAvailable',
  });

  await decideCase(moderator, caseId, 'dismiss');
  await server.runBackgroundWork();
  server.advanceTime(2 * DAY_MS);
  await server.runSweep();
  await assert.rejects(moderator.call('getSignedMediaUrl', {url}), {
    code: 'notAvailable',
  });
});
