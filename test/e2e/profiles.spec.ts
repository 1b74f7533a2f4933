import {writeCareer} from '../../dev/server/profiles';
import {addToRoster, createClub} from '../support/clubs';
import {postShare} from '../support/media';
import {createPhoto} from '../support/mediaFiles';
import {waitUntil} from '../support/outcomes';
import {CAREER_DETAILS} from '../support/profiles';
import {expect, test} from './fixtures';

function waitForSearchCard(server, user) {
  return waitUntil(() => server.readData(`searchCards/${user.id}`));
}

test('check 9: a signed-out visitor who opens a minor\'s profile link sees "Profile not available."', async ({
  server,
  openPhone,
}) => {
  const minor = await server.createUser({
    displayName: 'Efe Karabulut',
    age: 16,
    city: 'Artvin',
  });
  const visitor = await openPhone(undefined, {path: `/p/${minor.id}`});

  await expect(visitor.getText('Profile not available.')).toBeVisible();
  await expect(visitor.page.getByText('Karabulut')).toHaveCount(0);
  await visitor.auditScreen('profile-unavailable');

  visitor.allowConsoleError(/status of 404/);
  const response = await visitor.page.goto(
    `${server.dependencies.config.publicUrl}/p/${minor.id}`,
  );
  expect(response.status()).toBe(404);
  await expect(
    visitor.getByRole('heading', 'Profile not available.'),
  ).toBeVisible();
  expect(await visitor.page.content()).not.toContain('Karabulut');
});

test("a visitor reads an adult's profile on the web and in the app, and returns to it after signing in", async ({
  server,
  openPhone,
}) => {
  const [player, viewer] = await Promise.all([
    server.createUser({displayName: 'Volkan Tekeli', city: 'Artvin'}),
    server.createUser({city: 'Artvin'}),
  ]);
  await writeCareer(server, player, [CAREER_DETAILS]);
  await postShare(server, player, {text: 'Two goals in the derby.'});
  const visitor = await openPhone(undefined, {
    path: `${server.dependencies.config.publicUrl}/p/${player.id}`,
  });
  await expect(visitor.getByRole('link', 'Open in the app')).toBeVisible();
  await visitor.auditScreen('profile-public-page');

  await visitor.page.goto(`/p/${player.id}`);
  await expect(visitor.getText('Fikirtepe Gençlik')).toBeVisible();
  await visitor.selectTab('Shares');
  await expect(visitor.getText('Two goals in the derby.')).toBeVisible();
  await visitor.auditScreen('profile-visitor');

  await visitor.pressButton('Sign in or join');
  await visitor.signIn(viewer.email);
  await expect(visitor.getButton('Follow: Volkan Tekeli')).toBeVisible();
});

test('a player edits their profile and career, offline too', async ({
  server,
  openPhone,
}) => {
  const [player, club] = await Promise.all([
    server.createUser({displayName: 'Cenk Yalçın', city: 'Artvin'}),
    createClub(server, {displayName: 'Şavşat Yıldız', city: 'Artvin'}),
  ]);
  await addToRoster(club, player);
  const phone = await openPhone(player, {path: '/profile'});

  await test.step('sets a photo', async () => {
    await phone.pressButton('Edit profile');
    await phone.pressButton('Add photo');
    const fileChooser = phone.page.waitForEvent('filechooser');
    await phone.pressDialogButton('Choose from library');
    await (
      await fileChooser
    ).setFiles({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await createPhoto(),
    });
    await expect(phone.getText('Photo updated.')).toBeVisible();
  });

  await test.step('keeps a bio that is refused for its phone number', async () => {
    await phone.getByRole('checkbox', 'Winger').click();
    await phone.auditScreen('profile-editor');
    await phone.getByRole('checkbox', 'Left').click();
    await phone.getField('Height (cm)').fill('1,82');
    await phone.getField('About you').fill('Call 0532 123 45 67');
    await phone.pressButton('Save');
    await expect(
      phone.getText("A phone number or e-mail address can't go here."),
    ).toBeVisible();
    await expect(phone.getField('About you')).toHaveValue(
      'Call 0532 123 45 67',
    );
  });

  await test.step('sends an offline edit after reconnecting', async () => {
    await phone.goOffline();
    await phone.getField('About you').fill('Left-footed and quick.');
    await phone.pressButton('Save');
    await expect(
      phone.getText('Profile change · Waiting to send'),
    ).toBeVisible();
    await expect(phone.getText('182 cm')).toBeVisible();
    await phone.goOnline();
    await expect
      .poll(() => server.readData(`profiles/${player.id}`))
      .toMatchObject({
        heightCm: 182,
        foot: 'left',
        positions: ['CM', 'W'],
        bio: 'Left-footed and quick.',
      });
  });

  await test.step('adds a season that the roster confirms', async () => {
    await waitForSearchCard(server, club);
    await phone.pressButton('Add season');
    await phone.getField('Season').fill('24-25');
    await phone.getField('Goals').fill('9');
    await phone.getField('Club').fill('SAVSAT');
    await expect(phone.getButton(/^Şavşat Yıldız/)).toBeVisible();
    await phone.auditScreen('career-form');
    await phone.pressButton(/^Şavşat Yıldız/);
    await phone.pressButton('Save');
    await expect(
      phone.getButton(/^2024\/25, Şavşat Yıldız.*goals 9.*Confirmed/),
    ).toBeVisible();
  });

  await test.step('edits the season', async () => {
    await phone.pressButton(/^2024\/25/);
    await phone.getField('Goals').fill('11');
    await phone.pressButton('Save');
    await expect(phone.getButton(/^2024\/25.*goals 11/)).toBeVisible();
  });

  await test.step('deletes the season', async () => {
    await phone.pressButton(/^2024\/25/);
    await phone.pressButton('Delete');
    await phone.pressDialogButton('Delete');
    await expect(phone.getText(/^Add the clubs and seasons/)).toBeVisible();
    await expect
      .poll(() => player.call('getCareer', {userId: player.id}))
      .toEqual([]);
  });

  await test.step('shows why a season was refused, and keeps it for editing', async () => {
    await phone.pressButton('Add season');
    await phone.getField('Club').fill('Hopa Gençlik');
    await writeCareer(server, player, Array(60).fill(CAREER_DETAILS));
    await phone.pressButton('Save');
    await expect(
      phone.getText('A career can have at most 60 rows.'),
    ).toBeVisible();
    await phone.auditScreen('profile-refused-change');
    await phone.pressButton('Edit');
    await expect(phone.getField('Club')).toHaveValue('Hopa Gençlik');
  });
});

test('a player finds, follows, shares and blocks another', async ({
  server,
  openPhone,
}) => {
  const [viewer, player] = await Promise.all([
    server.createUser({displayName: 'Berk Sönmez', city: 'Ardahan'}),
    server.createUser({displayName: 'Işıl Çağlayan', city: 'Ardahan'}),
  ]);
  const phone = await openPhone(viewer);
  await waitForSearchCard(server, player);

  await test.step('searches without Turkish letters', async () => {
    await phone.pressButton('Search');
    await expect(phone.getButton('Follow: Işıl Çağlayan')).toBeVisible();
    await phone.auditScreen('search-suggestions');
    await phone.getField('Name').fill('caglayan ISIL');
    await expect(phone.getByRole('tab', 'Clubs')).toBeVisible();
    await expect(phone.getButton(/^Işıl Çağlayan/)).toBeVisible();
    await phone.auditScreen('search-results');
    await phone.pressButton(/^Işıl Çağlayan/);
  });

  await test.step('follows and appears among the followers', async () => {
    await phone.pressButton('Follow: Işıl Çağlayan');
    await expect(phone.getButton('Following: Işıl Çağlayan')).toBeVisible();
    await phone.pressButton('1 follower');
    await expect(phone.getButton(/^Berk Sönmez/)).toBeVisible();
    await phone.auditScreen('followers');
    await phone.pressButton('Back');
  });

  await test.step('shares the public link', async () => {
    const sharedTexts = [];
    phone.page.once('dialog', dialog => {
      sharedTexts.push(dialog.defaultValue());
      return dialog.dismiss();
    });
    await phone.pressButton('Share');
    await expect
      .poll(() => sharedTexts.join())
      .toContain(`${server.dependencies.config.publicUrl}/p/${player.id}`);
  });

  await test.step('reopens the profile offline and queues an unfollow', async () => {
    await phone.goOffline();
    await phone.page.reload();
    await expect(phone.getText('No seasons added yet.')).toBeVisible();
    await phone.pressButton('Following: Işıl Çağlayan');
    await expect(
      phone.getButton('Follow: Işıl Çağlayan · Waiting'),
    ).toBeVisible();
    await phone.goOnline();
    await expect(phone.getButton('0 followers')).toBeVisible();
  });

  await test.step('blocks from the menu', async () => {
    await phone.pressButton('More actions');
    await phone.auditScreen('profile-menu');
    await phone.pressDialogButton('Block');
    await expect(phone.getText('Block Işıl Çağlayan?')).toBeVisible();
    await phone.pressDialogButton('Block');
    await expect(phone.getText('You blocked this account')).toBeVisible();
  });
});
