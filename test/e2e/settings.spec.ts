import {readFile} from 'node:fs/promises';
import {postShare} from '../support/media';
import {expect, test} from './fixtures';
import {waitForMail} from './phone';
import {openSettings} from './settingsSteps';

test('check 12: a deleted account is signed out, and others no longer find its profile or shares', async ({
  server,
  openPhone,
}) => {
  const [user, followerUser] = await Promise.all([
    server.createUser({displayName: 'Volkan Ertürkmen', city: 'Sinop'}),
    server.createUser({city: 'Sinop'}),
  ]);
  await server.createFollow(followerUser, user);
  await postShare(server, user, {text: 'My last match'});
  const [phone, follower] = await Promise.all([
    openPhone(user),
    openPhone(followerUser),
  ]);
  const countSearchResults = async () =>
    (await followerUser.call('searchProfiles', {query: 'Ertürkmen'})).items
      .length;
  await expect.poll(countSearchResults).toBe(1);
  await expect
    .poll(async () => (await followerUser.call('listFeed', {})).items)
    .toHaveLength(1);
  await follower.page.goto(`/p/${user.id}`);
  await follower.selectTab('Shares');
  await expect(follower.getText('My last match')).toBeVisible();
  await openSettings(phone);
  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account for good');
  await expect(
    phone.getText('Type DELETE to delete your account.'),
  ).toBeVisible();
  await phone.auditScreen('delete-account');

  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await phone.pressButton('Delete my account for good');

  await expect(phone.getField('E-mail')).toBeVisible();
  expect(await countSearchResults()).toBe(0);
  await follower.page.reload();
  await expect(follower.getText('Profile not available.')).toBeVisible();
  await follower.pressButton('Back');
  await expect(
    follower.getText('Follow players to fill your feed.'),
  ).toBeVisible();
});

test('Settings saves privacy, notification and language choices', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({city: 'Sinop'});
  const phone = await openPhone(user);
  await openSettings(phone);
  await expect(phone.getByRole('switch', /^Show me in scouting/)).toBeChecked();
  await phone.auditScreen('settings');

  await phone.getByRole('switch', /^Open to visitors/).click();
  await phone.getByRole('switch', /^Show me in scouting/).click();
  await phone.pressButton(/^Who can send message requests/);
  await phone.auditScreen('settings-requests');
  await phone.getByRole('radio', 'People I follow').click();
  await phone.pressButton('Notifications');
  await phone.getByRole('switch', /^Activity/).click();
  await phone.getByRole('switch', /^Endorsements/).click();
  await phone.getByRole('switch', 'Urgent match news').click();
  await phone.auditScreen('notice-settings');
  await phone.pressButton('Back');
  await phone.pressButton(/^Language/);
  await phone.getByRole('radio', 'Türkçe').click();

  await expect(phone.getByRole('heading', 'Ayarlar')).toBeVisible();
  await expect
    .poll(() => server.readData(`settings/${user.id}`))
    .toEqual({
      language: 'tr',
      shownInScouting: false,
      requestsFrom: 'following',
      mutedPushTopics: ['social', 'endorsements'],
      mutedMailTopics: ['matches'],
    });
  expect((await server.readData(`profiles/${user.id}`)).openToVisitors).toBe(
    false,
  );
});

test('a child whose guardian withdraws consent is locked out and can still download their data', async ({
  server,
  openPhone,
}) => {
  const child = await server.createUser({
    age: 16,
    displayName: 'Ece Sarıkaya',
    city: 'Sinop',
  });
  const guardianUrl = await waitForMail(
    `veli.${child.email}`,
    /http\S+\/manage\/\S+/,
  );
  const phone = await openPhone();
  await phone.getByRole('link', 'Privacy Notice').click();
  await expect(
    phone.getText(server.dependencies.config.operatorName),
  ).toBeVisible();
  await phone.auditScreen('legal');
  await phone.pressButton('Back');
  await phone.signIn(child.email);
  await expect(phone.getByRole('tab', 'Feed')).toBeVisible();

  await phone.page.goto(guardianUrl);
  await phone.auditScreen('guardian-page');
  await phone.getField('Type WITHDRAW to confirm').fill('withdraw');
  await phone.pressButton('I withdraw my consent');
  await expect(phone.getText('Your consent is withdrawn')).toBeVisible();
  await phone.page.goto('/');

  await expect(phone.getText('Your guardian withdrew consent')).toBeVisible();
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Download my data');
  const {profile} = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(profile.displayName).toBe('Ece Sarıkaya');
});
