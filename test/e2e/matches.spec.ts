import {doc, getDoc} from 'firebase/firestore';
import {addDays} from '../../domain/time';
import {getTomorrow, PITCH_ADDRESS, postMatch} from '../support/matches';
import {createSdkClient} from '../support/sdkClient';
import {expect, test} from './fixtures';
import {
  generateEmail,
  submitAgreement,
  submitBirthDate,
  submitPlayerIdentity,
} from './signUp';

async function setMatchDate(phone, date) {
  await phone.pressButton(/^Date: /);
  await phone.setDateWheel(date);
  await phone.pressDialogButton('Done');
  await phone.getByRole('dialog').waitFor({state: 'hidden'});
}

test('check 6: two of three players are approved, and only they see the address', async ({
  server,
  openPhone,
}) => {
  const names = ['Burak Şahin', 'Zeynep Çelik', 'Emre Yıldız', 'Kaan Erdoğdu'];
  const users = await Promise.all(
    names.map(displayName => server.createUser({displayName, city: 'Bursa'})),
  );
  const [organiser, ...players] = await Promise.all(
    users.map(user => openPhone(user, {path: '/matches'})),
  );
  await organiser.pressButton('New match');
  await setMatchDate(organiser, getTomorrow(server));
  await organiser.pressButton('Missing players +1');
  await organiser.selectOption('District', 'Nilüfer');
  await organiser.getField('Neighbourhood').fill('GORUK');
  await organiser.pressButton('Görükle');
  await organiser.getField('Pitch address').fill(PITCH_ADDRESS);
  await organiser.auditScreen('match-form');
  await organiser.pressButton('Post match');
  await expect(organiser.getText('2 players needed')).toBeVisible();

  for (const player of players) {
    await player.getByRole('radio', /^Tomorrow/).click();
    await player.pressButton(/Görükle/);
    await player.pressButton("I'm coming");
    await expect(player.getText('Awaiting approval')).toBeVisible();
  }
  await organiser.pressButton('Approve: Zeynep Çelik');
  await expect(organiser.getText('1 player needed')).toBeVisible();
  await organiser.auditScreen('match-organiser');
  await organiser.pressButton('Approve: Emre Yıldız');

  await expect(organiser.getText('Squad complete')).toBeVisible();
  await expect(organiser.getButton('Approve: Kaan Erdoğdu')).toBeDisabled();
  await expect(players[0].getText(PITCH_ADDRESS)).toBeVisible();
  await expect(players[1].getText(PITCH_ADDRESS)).toBeVisible();
  await expect(players[2].getText("You're a reserve")).toBeVisible();
  await expect(players[2].page.getByText(PITCH_ADDRESS)).toHaveCount(0);
  await players[2].auditScreen('match-reserve');

  const {match} = await users[0].call('getLatestOwnMatch', {});
  expect(match.state).toBe('full');
  await expect(
    users[0].call('approveResponse', {
      matchId: match.id,
      playerId: users[3].id,
    }),
  ).rejects.toMatchObject({code: 'matchFull'});
  const thirdPlayer = await createSdkClient(server, users[3].id);
  await expect(
    getDoc(doc(thirdPlayer.db, `matches/${match.id}/private/address`)),
  ).rejects.toMatchObject({code: 'permission-denied'});
  await thirdPlayer.close();
});

test('an invalid count or a past date shows its reason and keeps the form', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser(), {
    path: '/create-match',
  });
  await phone.selectOption('District', 'Kadıköy');
  await phone.getField('Neighbourhood').fill('Moda');
  await phone.getField('Pitch address').fill(PITCH_ADDRESS);

  for (const count of ['0', '11']) {
    await phone.getField('Missing players').fill(count);
    await phone.pressButton('Post match');
    await expect(phone.getText('Type a number from 1 to 10.')).toBeVisible();
    await phone.getField('Missing players').fill('2');
    await expect(phone.getText('Type a number from 1 to 10.')).toBeHidden();
  }
  await setMatchDate(phone, addDays(getTomorrow(server), -2));
  await phone.pressButton('Post match');

  await expect(phone.getText(/^That time has passed/)).toBeVisible();
  await expect(phone.getField('Pitch address')).toHaveValue(PITCH_ADDRESS);
});

test('a shared link opens its match after sign-up', async ({
  server,
  openPhone,
}) => {
  const organiser = await server.createUser({displayName: 'Burak Şahin'});
  const {matchId} = await postMatch(server, organiser, {
    missingCount: 3,
    keeperCount: 1,
    teamSize: 7,
    fee: 250,
    note: 'Yelekler bizden.',
    approved: [await server.createUser()],
  });
  const phone = await openPhone(
    {email: generateEmail()},
    {path: `/m/${matchId}`},
  );

  await submitBirthDate(phone, '1998-03-14');
  await submitPlayerIdentity(phone, 'Oğuz Sarıtaş');
  await submitAgreement(phone);

  await expect(phone.getText('Yelekler bizden.')).toBeVisible();
  await phone.auditScreen('match-player');
  await phone.pressButton('Back');
  await phone.selectTab('Matches');
  await phone.getByRole('radio', /^Tomorrow/).click();
  await expect(phone.getByRole('heading', 'Kadıköy')).toBeVisible();
  await phone.auditScreen('match-list');
});

test('an edit raises the badge of an approved player, and a cancellation shows live', async ({
  server,
  openPhone,
}) => {
  const [organiserUser, playerUser] = await Promise.all([
    server.createUser(),
    server.createUser(),
  ]);
  const {matchId} = await postMatch(server, organiserUser, {
    approved: [playerUser],
  });
  const [organiser, player] = await Promise.all([
    openPhone(organiserUser, {path: `/m/${matchId}`}),
    openPhone(playerUser, {path: '/matches'}),
  ]);

  await organiser.pressButton('More actions');
  await organiser.pressDialogButton('Edit match');
  await organiser.getField('Pitch address').fill('Koru Spor Tesisi');
  await organiser.pressButton('Save');

  await expect(player.getByRole('tab', 'Matches 2')).toBeVisible();
  await player.selectTab('My matches');
  await expect(player.getText('Koru Spor Tesisi')).toBeVisible();
  await player.auditScreen('my-matches');
  await player.pressButton(/Koru Spor Tesisi/);
  await organiser.pressButton('More actions');
  await organiser.pressDialogButton('Cancel match');
  await expect(organiser.getText('Cancel this match?')).toBeVisible();
  await organiser.pressDialogButton('Cancel match');
  await expect(player.getText('Match cancelled')).toBeVisible();
});

test('a district chip narrows the list and keeps the other district chips', async ({
  server,
  openPhone,
}) => {
  const city = 'Eskişehir';
  const user = await server.createUser({city});
  for (const district of ['Odunpazarı', 'Tepebaşı']) {
    await postMatch(server, user, {city, district});
  }
  const phone = await openPhone(user, {path: '/matches'});
  await phone.getByRole('radio', /^Tomorrow/).click();

  await phone.getByRole('checkbox', 'Tepebaşı').click();

  await expect(phone.getByRole('heading', 'Odunpazarı')).toBeHidden();
  await expect(phone.getByRole('heading', 'Tepebaşı')).toBeVisible();
  await expect(phone.getByRole('checkbox', 'Odunpazarı')).toBeVisible();
});

test("a responder's name is not truncated on a 320-point screen", async ({
  server,
  openPhone,
}) => {
  const organiser = await server.createUser();
  const player = await server.createUser({displayName: 'Kaan Erdoğdu'});
  const {matchId} = await postMatch(server, organiser, {pending: [player]});

  const phone = await openPhone(organiser, {
    path: `/m/${matchId}`,
    viewport: {width: 320, height: 640},
  });

  const overflowWidth = await phone
    .getText('Kaan Erdoğdu')
    .evaluate(({scrollWidth, clientWidth}) => scrollWidth - clientWidth);
  expect(overflowWidth).toBe(0);
});
