import {DAY_MS, HOUR_MS, MINUTE_MS, toTurkeyDate} from '../../domain/time';
import {
  markMatchPlayed,
  sendReminders,
} from '../../functions/src/matches/sweepTasks';
import {PITCH_ADDRESS, playMatch} from '../support/matches';
import {expect, test} from './fixtures';

const ACCOUNT_AGE_MS = 30 * DAY_MS;
const VENUE = {
  city: 'Trabzon',
  district: 'Ortahisar',
  neighbourhood: 'Beşirli',
};
const NAMES = [
  'Burak Şahin',
  'Zeynep Çelik',
  'Emre Yıldız',
  'Kaan Erdoğdu',
  'Selin Aydoğan',
];

async function selectMatchDay(phone, startsAt) {
  if (toTurkeyDate(startsAt) !== toTurkeyDate(Date.now())) {
    await phone.getByRole('radio', /^Tomorrow/).click();
  }
}

async function readShareMessage(phone) {
  const message = phone.page.waitForEvent('dialog').then(async dialog => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await phone.pressButton('Share');
  return message;
}

test('check evening: a match is filled, refilled after a withdrawal, played and endorsed', async ({
  server,
  openPhone,
}) => {
  test.slow();
  // An endorsement from a new account is held for review.
  server.advanceTime(-ACCOUNT_AGE_MS);
  const users = await Promise.all(
    NAMES.map(displayName =>
      server.createUser({displayName, city: VENUE.city}),
    ),
  );
  server.advanceTime(ACCOUNT_AGE_MS);
  const startsAt = Date.now() + 3 * HOUR_MS + 20 * MINUTE_MS;
  await playMatch(server, users[0], [users[2]], {
    ...VENUE,
    startsAt: startsAt - DAY_MS,
  });
  const [organiser, keeper, player, secondReserve] = await Promise.all(
    [0, 1, 2, 4].map(index => openPhone(users[index], {path: '/matches'})),
  );

  await test.step('the keeper subscribes to alerts', async () => {
    await keeper.pressButton('Match alerts');
    await keeper.getByRole('checkbox', 'Weekday daytime').click();
    await keeper
      .getByRole('checkbox', 'Only matches that need a keeper')
      .click();
    await keeper.auditScreen('match-alerts');
    await keeper.getByRole('checkbox', VENUE.district).click();
    await keeper.pressButton('Turn alerts on');
    await expect(keeper.getButton('New match')).toBeVisible();
  });

  await test.step('the returning organiser posts in four taps', async () => {
    await organiser.pressButton('New match');
    await organiser.pressButton('Missing players +1');
    await organiser.pressButton('Keepers among them +1');
    await organiser.pressButton('Post match');
    await expect(organiser.getText('2 players needed')).toBeVisible();
  });
  const {match} = await users[0].call('getLatestOwnMatch', {});
  const matchRef = server.db.doc(`matches/${match.id}`);

  await test.step('the keeper answers from the alert', async () => {
    await keeper.selectTab('Feed');
    await keeper.pressButton(/^Notifications/);
    await keeper.pressButton(/Beşirli/);
    await keeper.pressButton("I'll go in goal");
    await expect(organiser.getText('Will go in goal')).toBeVisible();
  });

  await test.step('a player answers in two taps', async () => {
    await selectMatchDay(player, match.startsAt);
    await player.selectTab('Feed');
    await player.selectTab('Matches');
    await player.pressButton(/Beşirli.*Keeper needed/);
    await player.pressButton("I'm coming");
    await expect(organiser.getText('Played with you before')).toBeVisible();
  });

  await organiser.auditScreen('match-responders');
  await organiser.pressButton('Approve: Zeynep Çelik');
  await organiser.pressButton('Approve: Emre Yıldız');
  await expect(organiser.getText('Squad complete')).toBeVisible();

  const reserve =
    await test.step('reserves join from the link and from the filter', async () => {
      const message = await readShareMessage(organiser);
      expect(message).toContain('Beşirli, Ortahisar');
      expect(message).not.toContain(PITCH_ADDRESS);
      const phone = await openPhone(users[3], {
        path: message.match(/\/m\/\w+/)[0],
      });
      await phone.pressButton('Join as a reserve');
      await selectMatchDay(secondReserve, match.startsAt);
      await secondReserve.getByRole('checkbox', 'Show full matches').click();
      await secondReserve.pressButton(/Beşirli/);
      await secondReserve.pressButton('Join as a reserve');
      await expect(secondReserve.getText("You're a reserve")).toBeVisible();
      await secondReserve.pressButton('Back');
      return phone;
    });

  await test.step('an hour before kick-off, one player confirms and one withdraws', async () => {
    await matchRef.update({
      startsAt: Date.now() + HOUR_MS,
      remindAt: Date.now() - 2 * HOUR_MS,
    });
    await sendReminders(server.createContext());
    await expect(keeper.getText('Still coming?')).toBeVisible();
    await keeper.auditScreen('match-reminder');
    await keeper.pressButton("Yes, I'm coming");
    await player.pressButton("I can't come");
    await player.pressDialogButton('Withdraw');
    await expect(organiser.getText('Coming')).toBeVisible();
    await expect(organiser.getText("Can't come")).toBeVisible();
    await expect(player.getText(PITCH_ADDRESS)).toBeHidden();
  });

  await test.step('the reserves are notified, and one tap fills the slot', async () => {
    await expect(secondReserve.getByRole('tab', 'Matches 1')).toBeVisible();
    await organiser.pressButton('Approve: Kaan Erdoğdu');
    await expect(reserve.getText(PITCH_ADDRESS)).toBeVisible();
  });

  await test.step('the squad talks in the group chat', async () => {
    await reserve.pressButton('Open group chat');
    await reserve.getField('Write a message').fill('Yoldayım');
    await reserve.pressButton('Send');
    await keeper.pressButton('Open group chat');
    await expect(keeper.getText('Yoldayım')).toBeVisible();
  });

  await test.step('after the match the organiser endorses the keeper', async () => {
    await matchRef.update({startsAt: Date.now() - 4 * HOUR_MS});
    await markMatchPlayed(server.createContext(), match.id);
    await expect(organiser.getButton('Endorse')).toHaveCount(2);
    await organiser.auditScreen('match-played');
    await organiser
      .getButton(/^Zeynep Çelik/)
      .locator('../..')
      .getByRole('button', {name: 'Endorse'})
      .click();
    await organiser.getByRole('checkbox', 'Reflexes').click();
    await organiser.pressDialogButton('Endorse');
    await expect
      .poll(
        async () =>
          (await server.readData(`profiles/${users[1].id}`)).playStyle,
      )
      .toEqual({reflexes: {points: 2, badge: 'none'}});
  });
});
