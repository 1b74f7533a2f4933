import {DAY_MS} from '../../domain/time';
import {
  createClub,
  createModerator,
  requestVerification,
} from '../support/clubs';
import {createPhoto, PDF_BYTES} from '../support/mediaFiles';
import {expect, test} from './fixtures';

async function pickFile(phone, buttonName, file) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await fileChooser).setFiles(file);
}

test('check 10: a shortlisted and then offered application shows as offered', async ({
  server,
  openPhone,
}) => {
  const [club, applicant] = await Promise.all([
    createClub(server, {displayName: 'Fındıklı İdman', city: 'Rize'}),
    server.createUser({displayName: 'Temel Kaptan', city: 'Rize'}),
  ]);
  const [manager, player] = await Promise.all([
    openPhone(club, {path: '/announcements'}),
    openPhone(applicant),
  ]);
  await manager.pressButton('New opening');
  await manager.selectOption('Position', 'Winger');
  await manager.getField('Description').fill('Call 0532 123 45 67');
  await manager.pressButton('Post opening');
  await expect(
    manager.getText("A phone number or e-mail address can't go here."),
  ).toBeVisible();
  await manager.auditScreen('announcement-form');
  await manager.getField('Description').fill('We need a left-footed winger.');
  await manager.pressButton('Post opening');
  await expect(manager.getText('No applicants here')).toBeVisible();

  await player.selectTab('Openings');
  await player.selectOption('Position', 'Winger');
  await player.auditScreen('announcement-list');
  await player.pressButton('Apply: Winger, Fındıklı İdman');
  await player.selectTab('My applications');
  await expect(player.getText('Submitted')).toBeVisible();

  await expect(manager.getText('Temel Kaptan')).toBeVisible();
  await manager.auditScreen('applicants');
  await manager.pressButton('Shortlist: Temel Kaptan');
  await expect(player.getText('Shortlisted')).toBeVisible();
  await manager.pressButton('Make offer: Temel Kaptan');
  await manager.getByRole('checkbox', 'Set a trial date').click();
  await manager.getField('Trial place (optional)').fill('Fındıklı Stadı');
  await manager.auditScreen('offer-form');
  await manager.pressButton('Send offer');

  await expect(player.getText('Offered')).toBeVisible();
  await expect(player.getText('Fındıklı Stadı')).toBeVisible();
  await expect(player.getButton('Withdraw application')).toHaveCount(0);
  await player.auditScreen('my-applications');

  await test.step('closing asks first and counts the open application', async () => {
    await manager.pressButton('More actions');
    await manager.pressDialogButton('Close opening');
    await expect(
      manager.getText(/^1 open application will be rejected/),
    ).toBeVisible();
    await manager.pressDialogButton('Cancel');
  });

  await test.step('accepting the offer joins the roster', async () => {
    await player.pressButton(/^Fındıklı İdman/);
    await expect(player.getText('Your application')).toBeVisible();
    await player.auditScreen('announcement');
    await player.pressButton('Accept offer');
    await expect(manager.getText('Accepted')).toBeVisible();
    await player.pressButton(/^Fındıklı İdman/);
    await expect(player.getText("You're on this club's roster")).toBeVisible();
    await player.auditScreen('club-page');
  });

  await test.step('the manager can end the roster link', async () => {
    await manager.pressButton('Back');
    await manager.selectTab('Club');
    await manager.pressButton('Manage');
    await manager.auditScreen('roster');
    await manager.pressButton('Remove from roster: Temel Kaptan');
    await manager.pressDialogButton('Remove from roster');
    await expect(player.getText('No players to show')).toBeVisible();
  });
});

test('check 11: a club can endorse only after a moderator has verified it', async ({
  server,
  openPhone,
}) => {
  // An endorsement from an account under 7 days old would wait for review.
  server.advanceTime(-8 * DAY_MS);
  const [club, player, reviewer] = await Promise.all([
    createClub(server, {displayName: 'Görele Gençlik', city: 'Giresun'}),
    server.createUser({displayName: 'Dursun Reis', city: 'Giresun'}),
    createModerator(server, {city: 'Giresun'}),
  ]);
  server.advanceTime(8 * DAY_MS);
  const {requestKey} = await requestVerification(server, club);
  await reviewer.call('rejectVerification', {
    ...requestKey,
    reason: 'The scan is unreadable.',
  });
  const [manager, moderator] = await Promise.all([
    openPhone(club, {path: '/club'}),
    openPhone(reviewer, {path: '/moderation'}),
  ]);
  await club.call('inviteToRoster', {playerId: player.id});
  await manager.pressButton('Manage');
  await manager.pressButton(/^Dursun Reis/);
  await expect(manager.getButton('Endorse')).toBeDisabled();
  await expect(
    manager.getText('Verify your club to endorse players.'),
  ).toBeVisible();

  await manager.pressButton('Back');
  await manager.pressButton('Back');
  await expect(manager.getByRole('heading', 'Görele Gençlik')).toBeVisible();
  await expect(manager.getText('Verified club')).toHaveCount(0);
  await manager.pressButton(/^Verification rejected/);
  await expect(manager.getText('The scan is unreadable.')).toBeVisible();
  await pickFile(manager, 'Add photo', {
    name: 'yetki.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPhoto(),
  });
  await expect(manager.getText('yetki.jpg')).toBeVisible();
  await pickFile(manager, 'Add file', {
    name: 'tescil.pdf',
    mimeType: 'application/pdf',
    buffer: PDF_BYTES,
  });
  await expect(manager.getText('tescil.pdf')).toBeVisible();
  await manager.auditScreen('verification-form');
  await manager.pressButton('Send for review');
  await expect(manager.getText('Your documents are in review')).toBeVisible();
  await manager.auditScreen('verification-pending');
  await manager.pressButton('Back');

  await moderator.selectTab('Verification');
  const popup = moderator.page.context().waitForEvent('page');
  await moderator
    .getByRole('group', 'Görele Gençlik')
    .getByRole('button', {name: 'Document 1'})
    .click();
  const documentPage = await popup;
  await expect(documentPage.locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await documentPage.close();
  await moderator.auditScreen('verification-queue');
  await moderator.pressButton('Reject: Görele Gençlik');
  await moderator.pressDialogButton('Reject');
  await expect(moderator.getText('Fill in this field.')).toBeVisible();
  await moderator.auditScreen('verification-rejection');
  await moderator.pressDialogButton('Close');
  await moderator.pressButton('Verify: Görele Gençlik');
  await moderator.pressDialogButton('Verify');

  await expect(manager.getText('Verified club')).toBeVisible();
  await manager.auditScreen('own-club');
  await manager.pressButton('Manage');
  await manager.pressButton(/^Dursun Reis/);
  await manager.pressButton('Endorse');
  await manager.getByRole('checkbox', 'Speed').click();
  await manager.pressDialogButton('Endorse');
  await expect(manager.getText('Endorsement saved.')).toBeVisible();
  const {playStyle} = await server.readData(`profiles/${player.id}`);
  expect(playStyle.speed.points).toBe(1.5);

  await test.step('renaming asks first and ends the verification', async () => {
    await manager.pressButton('Back');
    await manager.pressButton('Back');
    await manager.pressButton('Edit club');
    await manager.getField('Club name').fill('Görele Spor');
    await manager.auditScreen('club-form');
    await manager.pressButton('Save');
    await manager.pressDialogButton('Rename');
    await expect(manager.getByRole('heading', 'Görele Spor')).toBeVisible();
    await expect(manager.getText('Verified club')).toHaveCount(0);
  });
});
