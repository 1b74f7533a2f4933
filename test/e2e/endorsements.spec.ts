import {DAY_MS} from '../../domain/time';
import {createClub, createModerator} from '../support/clubs';
import {
  endorsePlayer,
  readEndorsement,
  readPoints,
} from '../support/endorsements';
import {playMatch} from '../support/matches';
import {waitUntil} from '../support/outcomes';
import {createEstablishedUsers} from '../support/profiles';
import {expect, test} from './fixtures';

const VENUE = {city: 'Düzce', district: 'Akçakoca'};

async function openProfileAs(openPhone, viewer, player) {
  const phone = await openPhone(undefined, {path: `/p/${player.id}`});
  await phone.pressButton('Sign in or join');
  await phone.signIn(viewer.email);
  return phone;
}

test('check 7: an endorsement of a teammate is limited to 3 attributes and weighs 2.0', async ({
  server,
  openPhone,
}) => {
  const [endorser] = await createEstablishedUsers(server, 1, {
    city: VENUE.city,
  });
  const teammate = await server.createUser({
    displayName: 'Orkun Sarıkaya',
    city: VENUE.city,
  });
  await playMatch(server, endorser, [teammate], VENUE);
  const phone = await openProfileAs(openPhone, endorser, teammate);

  await phone.pressButton('Endorse');
  await expect(phone.getText('You played together')).toBeVisible();
  for (const name of ['Passer', 'Dribbler', 'Vision', 'Speed']) {
    await phone.getByRole('checkbox', name).click();
  }
  await expect(phone.getText('3 / 3 chosen')).toBeVisible();
  await expect(phone.getByRole('checkbox', 'Speed')).not.toBeChecked();
  await phone.auditScreen('endorse-sheet');
  await phone.pressDialogButton('Endorse');

  await expect(phone.getByRole('group', 'Passer · 2 points')).toBeVisible();
  expect(await readEndorsement(server, endorser, teammate)).toMatchObject({
    attributes: ['passer', 'dribbler', 'vision'],
    weight: 2,
    playedTogether: true,
    voided: false,
  });

  await test.step('taking it back removes the points', async () => {
    await phone.pressButton('Endorsed');
    await phone.pressDialogButton('Take it back');
    await expect(phone.getText('No endorsements yet.')).toBeVisible();
  });
});

test('check 8: 15 points in passer show a silver badge, and only the player sees the endorsers', async ({
  server,
  openPhone,
}) => {
  const [player, viewer] = await Promise.all([
    server.createUser({displayName: 'Sarp Erkmen', city: VENUE.city}),
    server.createUser({city: VENUE.city}),
  ]);
  const teammates = await createEstablishedUsers(server, 7, {
    displayName: 'Tuna Bozkurt',
    city: VENUE.city,
  });
  const [lastEndorser] = await createEstablishedUsers(server, 1, {
    displayName: 'Nehir Aksu',
    city: VENUE.city,
  });
  await playMatch(server, player, teammates, VENUE);
  for (const teammate of teammates) {
    await endorsePlayer(teammate, player);
  }
  const viewerPhone = await openProfileAs(openPhone, viewer, player);
  await expect(
    viewerPhone.getByRole('group', 'Passer · Bronze · 14 points'),
  ).toBeVisible();

  await endorsePlayer(lastEndorser, player);

  await expect(
    viewerPhone.getByRole('group', 'Passer · Silver · 15 points'),
  ).toBeVisible();
  await expect(
    viewerPhone.getText(/Endorsers|Nehir Aksu|Tuna Bozkurt/),
  ).toHaveCount(0);
  await viewerPhone.auditScreen('profile');

  const playerPhone = await openPhone(player, {path: '/profile'});
  await expect(
    playerPhone.getByRole('group', 'Passer · Silver · 15 points · 25 to Gold'),
  ).toBeVisible();
  await expect(playerPhone.getText('Nehir Aksu')).toBeVisible();
  await playerPhone.auditScreen('own-profile');
  await playerPhone.pressButton('See all');
  await expect(playerPhone.getButton(/^Tuna Bozkurt/)).toHaveCount(7);
  await playerPhone.auditScreen('endorsers');
});

test('a moderator releases a voided endorsement without seeing its endorser', async ({
  server,
  openPhone,
}) => {
  const [moderator, player, newcomer] = await Promise.all([
    createModerator(server, {city: 'Iğdır'}),
    server.createUser({displayName: 'Poyraz Ilgaz', city: VENUE.city}),
    server.createUser({displayName: 'Sinan Akbulut', city: VENUE.city}),
  ]);
  // The queue is shared and oldest first, so an earlier time puts this row on the first screen.
  server.advanceTime(-DAY_MS);
  await endorsePlayer(newcomer, player);
  const phone = await openPhone(moderator, {path: '/moderation'});

  await phone.selectTab('Endorsements');
  await expect(phone.getButton('Release: Poyraz Ilgaz')).toBeVisible();
  await expect(phone.page.getByText('Sinan Akbulut')).toHaveCount(0);
  await phone.auditScreen('endorsement-queue');
  await phone.pressButton('Release: Poyraz Ilgaz');

  await expect(phone.getButton('Release: Poyraz Ilgaz')).toHaveCount(0);
  expect(await readPoints(server, player)).toEqual({passer: 1});
});

test('a club scouts by city, position, age and attribute, and opens a profile', async ({
  server,
  openPhone,
}) => {
  const city = 'Yalova';
  const createWinger = (displayName, age) =>
    server.createUser({displayName, age, city, positions: ['W']});
  const [club, fastest, follower, veteran, otherMinor] = await Promise.all([
    createClub(server, {displayName: 'Çınarcık SK', city}),
    createWinger('Koray Erdem', 21),
    createWinger('Mete Çakmak', 17),
    createWinger('Hakan Durmaz', 34),
    createWinger('Ozan Gizli', 17),
  ]);
  const endorsers = await createEstablishedUsers(server, 2, {city});
  for (const player of [follower, veteran, otherMinor, fastest]) {
    await endorsePlayer(endorsers[0], player, ['speed']);
  }
  await endorsePlayer(endorsers[1], fastest, ['speed']);
  await server.createFollow(follower, club);
  await waitUntil(async () => {
    const {items} = await club.call('scoutPlayers', {city, attribute: 'speed'});
    const card = await server.readData(`scoutingCards/${fastest.id}_all`);
    return items.length === 3 && card.bestPoints === 2;
  });
  const phone = await openPhone(club, {path: '/scouting'});

  await phone.selectOption('Position', 'Winger');
  await phone.selectOption('PlayStyle', 'Speed');
  await phone.pressButton(/^Age range: /);
  await phone.getByRole('checkbox', '17').click();
  await phone.getByRole('checkbox', '24').click();
  await phone.auditScreen('scouting-ages');
  await phone.pressDialogButton('Done');

  await expect(phone.getButton(/Age \d+ · Winger/)).toHaveText([
    /Koray Erdem/,
    /Mete Çakmak.*Follows your club/,
  ]);
  await phone.auditScreen('scouting');
  await phone.pressButton(/^Koray Erdem/);
  await expect(phone.getByRole('heading', 'Koray Erdem')).toBeVisible();
});
