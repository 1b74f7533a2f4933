import {HOUR_MS} from '../../domain/time';
import {createModerator} from '../support/clubs';
import {postShare} from '../support/media';
import {REPORTED_TEXT, submitReport} from '../support/moderation';
import {waitUntil} from '../support/outcomes';
import {expect, test} from './fixtures';

const NOTE = 'She also calls from 0532 123 45 67';
const HIDING_REASON = "We don't allow insults, threats or harassment.";
const SUSPENSION_REASON = 'You insulted several players.';

async function confirmDecision(phone, label) {
  await phone.pressDialogButton(label);
  await phone.getByRole('dialog').waitFor({state: 'hidden'});
}

test('a reported share is hidden, and its author is suspended and reinstated', async ({
  server,
  openPhone,
}) => {
  const city = 'Ardahan';
  const [authorUser, reporterUser, earlierReporter, moderatorUser] =
    await Promise.all([
      server.createUser({city, displayName: 'Işıl Karabulut'}),
      server.createUser({city}),
      server.createUser({city}),
      createModerator(server, {city}),
    ]);
  await server.createFollow(reporterUser, authorUser);
  const {shareId} = await postShare(server, authorUser, {text: REPORTED_TEXT});
  server.advanceTime(-27 * HOUR_MS);
  await submitReport(earlierReporter, {targetType: 'share', targetId: shareId});
  await waitUntil(() =>
    server.readData(`feeds/${reporterUser.id}/pointers/${shareId}`),
  );
  const reporter = await openPhone(reporterUser);

  await test.step('report', async () => {
    await reporter.pressButton('Share options');
    await reporter.pressDialogButton('Report');
    await reporter.getField('Note (optional)').fill(NOTE);
    await reporter.pressButton('Send report');
    await expect(reporter.getText('Choose a reason.')).toBeVisible();
    await reporter.getByRole('radio', 'Insults or harassment').click();
    await reporter.auditScreen('report-sheet');
  });

  await test.step('the rate limit refuses and keeps the input', async () => {
    const counterRef = server.db.doc(`rateCounters/${reporterUser.id}_reports`);
    await counterRef.set({
      subjectId: reporterUser.id,
      count: 50,
      expiresAt: Date.now() + HOUR_MS,
    });
    await reporter.pressButton('Send report');
    await expect(
      reporter.getText(/limit of 50 reports a day\. Try again: /),
    ).toBeVisible();
    await expect(reporter.getField('Note (optional)')).toHaveValue(NOTE);
    await counterRef.delete();
    await reporter.pressButton('Send report');
    await expect(reporter.getText(/^Report received/)).toBeVisible();
  });

  const moderator = await openPhone(moderatorUser, {path: '/moderation'});
  const caseRow = moderator.getButton(/Işıl Karabulut/);

  await test.step('review', async () => {
    await expect(caseRow).toContainText('3 h overdue');
    await expect(caseRow).toContainText('2 reports');
    await moderator.auditScreen('report-queue');
    await caseRow.click();
    await expect(moderator.getText(REPORTED_TEXT)).toBeVisible();
    await expect(
      moderator.getText(/^She also calls from\s+phone\shidden\s*$/),
    ).toBeVisible();
    await moderator.auditScreen('report-case');
  });

  await test.step('hide', async () => {
    await moderator.pressButton('Hide share');
    await expect(moderator.getField('Reason')).toHaveValue(HIDING_REASON);
    await moderator.auditScreen('decision-sheet');
    await confirmDecision(moderator, 'Hide share');
    await reporter.page.reload();
    await expect(
      reporter.getText('Follow players to fill your feed.'),
    ).toBeVisible();
  });

  const author = await openPhone(authorUser);

  await test.step("the author's view", async () => {
    await expect(author.getText(`Reason: ${HIDING_REASON}`)).toBeVisible();
    await expect(author.getText(REPORTED_TEXT)).toBeVisible();
    await author.auditScreen('hidden-share');
  });

  await test.step('suspend', async () => {
    await moderator.pressButton('Suspend account');
    await moderator.getField('Reason').fill(SUSPENSION_REASON);
    await confirmDecision(moderator, 'Suspend account');

    await expect(author.getText('Your account is suspended')).toBeVisible();
    await expect(author.getText(SUSPENSION_REASON)).toBeVisible();
    await expect(
      author.getText(server.dependencies.config.operatorEmail),
    ).toBeVisible();
    await author.auditScreen('suspended');
  });

  await test.step('reinstate', async () => {
    await moderator.pressButton('Back');
    await moderator.pressButton('Past decisions');
    await moderator.getField('Player or club name').fill('ISIL KARA');
    await expect(caseRow).toHaveCount(2);
    await moderator.auditScreen('past-decisions');
    await moderator.getByRole('checkbox', 'Still suspended').click();
    await caseRow.click();
    await moderator.pressButton('Reinstate account');
    await confirmDecision(moderator, 'Reinstate account');

    await author.selectTab('Feed');
    await author.pressButton(/^Notifications/);
    await author.pressButton(/A moderator hid something of yours/);
    await expect(author.getText('Your share was hidden')).toBeVisible();
    await expect(author.getText(HIDING_REASON)).toBeVisible();
    await author.auditScreen('moderation-action');
  });
});
