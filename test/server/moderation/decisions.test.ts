import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {doc, getDoc} from 'firebase/firestore';
import {generateId} from '../../../dev/server/localServer';
import {REPORT_TARGET_TYPES} from '../../../domain/moderation/types';
import {runDueJobs} from '../../../functions/src/runtime/sweep';
import {createModerator} from '../../support/clubs';
import {
  createReportedTarget,
  decideCase,
  DECISION_REASON,
  openCase,
  readReports,
  REPORTED_TEXT,
  submitReport,
} from '../../support/moderation';
import {createTestServer} from '../../support/testServer';

describe('decideReportCase', () => {
  const server = createTestServer();
  let moderator;
  before(async () => {
    moderator = await createModerator(server);
  });

  /** Whether the client SDK gives `user` the reported text at `path`. */
  function canReadText(user, path) {
    return getDoc(doc(server.createClientDb(user.id), path)).then(
      snapshot => JSON.stringify(snapshot.data()).includes(REPORTED_TEXT),
      error =>
        error.code === 'permission-denied' ? false : Promise.reject(error),
    );
  }

  async function readLog(caseId) {
    const {decisions} = await moderator.call('getReportCase', {caseId});
    return decisions.map(({entry}) => entry).reverse();
  }

  for (const targetType of REPORT_TARGET_TYPES.filter(
    type => type !== 'comment',
  )) {
    it(`hides a reported ${targetType} from others until it is restored`, async () => {
      const {reporter, path, caseId} = await createReportedTarget(
        server,
        targetType,
      );
      await decideCase(moderator, caseId, 'hide');
      assert.equal(await canReadText(reporter, path), false);
      await decideCase(moderator, caseId, 'restore');
      assert.equal(await canReadText(reporter, path), true);
    });
  }

  it('lists a hidden comment to its author only', async () => {
    const {author, reporter, path, caseId} = await createReportedTarget(
      server,
      'comment',
    );
    await decideCase(moderator, caseId, 'hide');
    const {shareId} = await server.readData(path);
    assert.equal(
      (await reporter.call('listComments', {shareId})).items.length,
      0,
    );
    assert.equal(
      (await author.call('listComments', {shareId})).items.length,
      1,
    );
  });

  it("removes a hidden comment from its share's count", async () => {
    const {path, caseId} = await createReportedTarget(server, 'comment');
    await decideCase(moderator, caseId, 'hide');
    await runDueJobs(server.createContext());
    const {shareId} = await server.readData(path);
    assert.equal((await server.readData(`shares/${shareId}`)).commentCount, 0);
  });

  it("removes a hidden message from the conversation's preview", async () => {
    const {reporter, caseId} = await createReportedTarget(server, 'message');
    await decideCase(moderator, caseId, 'hide');
    const {items} = await reporter.call('listConversations', {});
    assert.equal(items[0].conversation.lastMessage.text, '');
  });

  it('gives the reason for hiding to the author only', async () => {
    const {author, reporter, target, caseId} = await createReportedTarget(
      server,
      'share',
    );
    await decideCase(moderator, caseId, 'hide');
    assert.deepEqual(await author.call('getHiddenReason', target), {
      reason: DECISION_REASON,
    });
    assert.equal(await reporter.call('getHiddenReason', target), null);
  });

  it('shows an action to its author without the reporter or the moderator', async () => {
    const {author, caseId} = await createReportedTarget(server, 'share');
    await decideCase(moderator, caseId, 'hide');
    const [{id: actionId, createdAt}] = await readLog(caseId);
    assert.deepEqual(await author.call('getOwnModerationAction', {actionId}), {
      action: 'hide',
      targetType: 'share',
      reason: DECISION_REASON,
      text: REPORTED_TEXT,
      createdAt,
    });
  });

  it("refuses to show another user's action", async () => {
    const {reporter, caseId} = await createReportedTarget(server, 'profile');
    await decideCase(moderator, caseId, 'hide');
    const [{id: actionId}] = await readLog(caseId);
    await assert.rejects(reporter.call('getOwnModerationAction', {actionId}), {
      code: 'notAvailable',
    });
  });

  describe('after all five actions on one case', () => {
    const actions = ['dismiss', 'hide', 'suspend', 'reinstate', 'restore'];
    let fixture;
    before(async () => {
      fixture = await createReportedTarget(server, 'share');
      for (const action of actions) {
        await decideCase(moderator, fixture.caseId, action, {
          reason: `Reason to ${action}`,
        });
      }
    });

    it('has logged each with its moderator and reason', async () => {
      assert.deepEqual(
        (await readLog(fixture.caseId)).map(entry => [
          entry.action,
          entry.moderatorId,
          entry.reason,
        ]),
        actions.map(action => [action, moderator.id, `Reason to ${action}`]),
      );
    });

    it('has notified the author of hiding, restoring and reinstating', async () => {
      assert.deepEqual(await server.readNoticeKinds(fixture.author), [
        'accountReinstated',
        'contentHidden',
        'contentRestored',
      ]);
    });
  });

  for (const [action, expectedState] of Object.entries({
    dismiss: 'dismissed',
    hide: 'actioned',
    suspend: 'actioned',
  })) {
    it(`marks every report of a case as ${expectedState} on ${action}`, async () => {
      const {target, caseId} = await createReportedTarget(server, 'profile');
      await submitReport(await server.createUser(), target);
      await decideCase(moderator, caseId, action, {seenReportCount: 2});
      await runDueJobs(server.createContext());
      assert.deepEqual(
        (await readReports(server, target)).map(({state}) => state),
        [expectedState, expectedState],
      );
    });
  }

  it('settles more reports than one page of the job holds', async () => {
    const {target, caseId} = await createReportedTarget(server, 'profile');
    const [report] = await readReports(server, target);
    const batch = server.db.batch();
    for (const id of Array.from({length: 50}, generateId)) {
      batch.set(server.db.doc(`reports/${id}`), {...report, id});
    }
    await batch.commit();
    await decideCase(moderator, caseId, 'hide');
    await runDueJobs(server.createContext());
    const reports = await readReports(server, target);
    assert.equal(reports.filter(({state}) => state === 'actioned').length, 51);
  });

  it('suspends an account with the reason and closes its profile', async () => {
    const {author, reporter, path, caseId} = await createReportedTarget(
      server,
      'profile',
    );
    await decideCase(moderator, caseId, 'suspend');
    const {accountState, suspension} = await server.readData(
      `users/${author.id}`,
    );
    assert.deepEqual(
      [accountState, suspension.reason],
      ['suspended', DECISION_REASON],
    );
    assert.equal(await canReadText(reporter, path), false);
  });

  it('reinstates a minor as pending if consent was withdrawn during the suspension', async () => {
    const author = await server.createUser({age: 16});
    const {caseId} = await createReportedTarget(server, 'profile', {author});
    await decideCase(moderator, caseId, 'suspend');
    await server.db
      .doc(`users/${author.id}`)
      .update({'consentRequest.status': 'withdrawn'});
    await decideCase(moderator, caseId, 'reinstate');
    assert.equal(
      (await server.readData(`users/${author.id}`)).accountState,
      'pending_consent',
    );
  });

  it('opens a new case for a report after a dismissal', async () => {
    const {reporter, target, caseId} = await createReportedTarget(
      server,
      'profile',
    );
    await decideCase(moderator, caseId, 'dismiss');
    assert.notEqual(await openCase(server, reporter, target), caseId);
  });

  it('ignores a replay of a decision that was reversed since', async () => {
    const {path, caseId} = await createReportedTarget(server, 'profile');
    const actionId = generateId();
    await decideCase(moderator, caseId, 'hide', {actionId});
    await decideCase(moderator, caseId, 'restore');
    await decideCase(moderator, caseId, 'hide', {actionId});
    assert.equal((await server.readData(path)).hidden, false);
  });

  it('refuses to dismiss a case that another moderator has settled', async () => {
    const {caseId} = await createReportedTarget(server, 'profile');
    await decideCase(await createModerator(server), caseId, 'hide');
    await assert.rejects(decideCase(moderator, caseId, 'dismiss'), {
      code: 'moderationActionUnavailable',
    });
  });

  it('refuses to dismiss a report that the moderator has not seen', async () => {
    const {target, caseId} = await createReportedTarget(server, 'profile');
    await submitReport(await server.createUser(), target);
    await assert.rejects(
      decideCase(moderator, caseId, 'dismiss', {seenReportCount: 1}),
      {code: 'reportCaseChanged'},
    );
  });

  it("refuses a case about the moderator's own content", async () => {
    const {caseId} = await createReportedTarget(server, 'share', {
      author: moderator,
    });
    await assert.rejects(decideCase(moderator, caseId, 'dismiss'), {
      code: 'reportCaseNotAvailable',
    });
  });

  for (const [code, reason] of Object.entries({
    textRequired: '  ',
    textHasContactDetails: 'Call 0532 123 45 67',
    textHasSocialHandle: 'Write to @defne.aksoy',
  })) {
    it(`refuses a reason to a minor with ${code}`, async () => {
      const {caseId} = await createReportedTarget(server, 'profile', {
        author: await server.createUser({age: 16}),
      });
      await assert.rejects(decideCase(moderator, caseId, 'hide', {reason}), {
        code,
        field: 'reason',
      });
    });
  }
});
