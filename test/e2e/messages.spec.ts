import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {PITCH_ADDRESS, postMatch} from '../support/matches';
import {
  createMutualFollow,
  openDirectChat,
  sendText,
} from '../support/messages';
import {expect, test} from './fixtures';

function createPlayers(server, ...players) {
  return Promise.all(
    players.map(([displayName, age]) =>
      server.createUser({displayName, age, city: 'Artvin'}),
    ),
  );
}

async function sendFromInput(phone, text) {
  await phone.getField('Write a message').fill(text);
  await phone.pressButton('Send');
}

test('check 4: an adult can send a minor a request only once they follow each other', async ({
  server,
  openPhone,
}) => {
  const [adultUser, minorUser] = await createPlayers(
    server,
    ['Levent Karaca', 30],
    ['Efe Tunalı', 16],
  );
  const [adult, minor] = await Promise.all([
    openPhone(adultUser),
    openPhone(minorUser),
  ]);
  await Promise.all([
    adult.page.goto(`/p/${minorUser.id}`),
    minor.page.goto(`/p/${adultUser.id}`),
  ]);

  await adult.pressButton('Message request');
  await adult.pressDialogButton('Send request');
  await expect(
    adult.getText(
      'An adult and someone under 18 can message only if they follow each other.',
    ),
  ).toBeVisible();
  await adult.auditScreen('request-sheet');
  await adult.pressDialogButton('Close');

  await adult.pressButton(/^Follow(:|$)/);
  await minor.pressButton(/^Follow(:|$| back)/);
  await expect
    .poll(() => server.readData(`follows/${adultUser.id}_${minorUser.id}`))
    .toBeDefined();
  await expect
    .poll(() => server.readData(`follows/${minorUser.id}_${adultUser.id}`))
    .toBeDefined();
  await minor.pressButton('Back');
  await adult.pressButton('Message request');
  await adult.getByRole('radio', 'Are you available this week?').click();
  await adult.pressDialogButton('Send request');
  await expect(adult.getButton('Request sent')).toBeVisible();

  await minor.getByRole('tab', 'Messages 1').click();
  await minor.selectTab('Requests');
  await expect(minor.getText('“Are you available this week?”')).toBeVisible();
  await minor.auditScreen('requests');
  await minor.pressButton('Accept: Levent Karaca');
  await sendFromInput(minor, 'Cuma olur');
  await adult.pressButton('Message');
  await expect(adult.getText('Cuma olur')).toBeVisible();
});

test("check 5: an e-mail address in an adult–minor chat is flagged and reaches the moderator's queue", async ({
  server,
  openPhone,
}) => {
  const [adultUser, minorUser, moderatorUser] = await createPlayers(
    server,
    ['Cüneyt Aksular', 34],
    ['Berk Yalçınöz', 16],
    ['Defne Aksoy', 33],
  );
  await server.db.doc(`users/${moderatorUser.id}`).update({role: 'moderator'});
  await createMutualFollow(server, adultUser, minorUser);
  const conversationId = await openDirectChat(adultUser, minorUser);
  const [adult, minor] = await Promise.all(
    [adultUser, minorUser].map(user =>
      openPhone(user, {path: `/chat/${conversationId}`}),
    ),
  );
  const text = 'Videolarını hoca@example.org adresine yolla';

  await sendFromInput(adult, text);

  await expect(
    adult.getText(/it was delivered, and moderators will review it/),
  ).toBeVisible();
  await expect(minor.getText(text)).toBeVisible();
  await adult.auditScreen('chat-flagged-adult');
  await minor.auditScreen('chat-flagged-minor');
  const {lastMessage} = await server.readData(
    `conversations/${conversationId}`,
  );
  const reports = await server.db
    .collection('reports')
    .where('targetId', '==', `${conversationId}_${lastMessage.id}`)
    .get();
  expect(lastMessage.flagged).toBe(true);
  expect(
    reports.docs.map(report => report.get('dueAt') - report.get('createdAt')),
  ).toEqual([DAY_MS]);

  await test.step('the minor is warned first and may still send', async () => {
    await sendFromInput(minor, 'instam berk_ornek09');
    await minor.pressDialogButton('Edit message');
    await expect(minor.getField('Write a message')).toHaveValue(
      'instam berk_ornek09',
    );
    await minor.pressButton('Send');
    await minor.pressDialogButton('Send anyway');
    await expect(adult.getText('instam berk_ornek09')).toBeVisible();
  });

  const moderator = await openPhone(moderatorUser, {path: '/moderation'});
  await expect(moderator.getButton(/Cüneyt Aksular/)).toContainText(
    /Sharing contact details/,
  );
  await expect(moderator.getButton(/Cüneyt Aksular/)).toContainText(
    '24 h left',
  );
});

test('a match chat loses no message across paging, a lost connection and a refusal', async ({
  server,
  openPhone,
}) => {
  const [organiser, player] = await createPlayers(
    server,
    ['Burak Şahin', 29],
    ['Oğuz Sarıtaş', 24],
  );
  const {matchId} = await postMatch(server, organiser, {
    approved: [player],
    city: 'Artvin',
    district: 'Hopa',
    neighbourhood: 'Ortahopa',
  });
  for (let index = 1; index <= 55; index += 1) {
    await sendText(organiser, matchId, `Mesaj ${index}`);
  }
  const phone = await openPhone(player);

  await test.step('the list counts the unread messages and opens at the latest', async () => {
    await phone.getByRole('tab', 'Messages 1').click();
    await phone.auditScreen('conversations');
    await phone.pressButton(/^Ortahopa.*55 unread · Burak: Mesaj 55/);
    await expect(phone.getText(PITCH_ADDRESS)).toBeVisible();
    await expect(phone.getText('Mesaj 55')).toBeInViewport();
    await sendText(organiser, matchId, 'Mesaj 56');
    await expect(phone.getText('Mesaj 56')).toBeInViewport();
  });

  await test.step('scrolling up loads the older messages without a gap or a jump', async () => {
    await phone.getText('Mesaj 55').hover();
    await phone.page.mouse.wheel(0, -4000);
    await expect(phone.getButton('Earlier messages')).toBeHidden();
    await expect(phone.getText('Mesaj 6')).toBeInViewport();
    await expect(phone.getText('Mesaj 1')).not.toBeInViewport();
    await expect(async () => {
      await phone.page.mouse.wheel(0, -4000);
      await expect(phone.getText('You joined the squad')).toBeInViewport({
        timeout: 500,
      });
    }).toPass();
    await expect(phone.getText(/^Mesaj [1-8]$/)).toHaveCount(8);
  });

  await test.step('a message waits offline, through a restart', async () => {
    await phone.goOffline();
    await sendFromInput(phone, 'Yoldayım');
    await expect(
      phone.getByRole('img', 'Waiting for a connection'),
    ).toBeInViewport();
    await phone.page.reload();
    await expect(phone.getText('Reconnecting…')).toBeVisible();
    await expect(phone.getText('Mesaj 55')).toBeVisible();
    await phone.auditScreen('chat-offline');
    await phone.goOnline();
    await expect(phone.getByRole('img', 'Sent')).toHaveCount(1);
  });

  await test.step('a rate-limited message keeps its text and can be edited or retried', async () => {
    const counter = server.db.doc(`rateCounters/${player.id}_messages`);
    await counter.update({count: 60, expiresAt: Date.now() + 10 * MINUTE_MS});
    await sendFromInput(phone, 'Geldim');
    await expect(
      phone.getText(/limit of 60 messages a minute/),
    ).toBeInViewport();
    await phone.auditScreen('chat-refused');
    await phone.pressButton('Edit');
    await expect(phone.getField('Write a message')).toHaveValue('Geldim');
    await phone.pressButton('Send');
    await phone.getButton('Try again').waitFor();
    await counter.delete();
    await phone.pressButton('Try again');
    await expect(phone.getByRole('img', 'Sent')).toHaveCount(2);
  });

  await test.step('removal from the match closes the chat and keeps an unsent text', async () => {
    await phone.goOffline();
    await sendFromInput(phone, 'Kapıdayım');
    await organiser.call('declineResponse', {matchId, playerId: player.id});
    await phone.goOnline();
    await expect(
      phone.getByRole('heading', "This chat isn't available."),
    ).toBeVisible();
    await expect(phone.getText('Kapıdayım')).toBeVisible();
  });
});

test('a block from a chat freezes it and folds group messages until it is lifted', async ({
  server,
  openPhone,
}) => {
  const [user, other, organiser] = await createPlayers(
    server,
    ['Selin Aydoğan', 25],
    ['Tolga Işık', 31],
    ['Emre Yıldız', 27],
  );
  const {matchId} = await postMatch(server, organiser, {
    approved: [user, other],
    city: 'Artvin',
    district: 'Arhavi',
    neighbourhood: 'Musazade',
  });
  await sendText(
    organiser,
    matchId,
    'Kadro tamam, hoş geldiniz! 20:45’te sahada olalım.',
  );
  await sendText(other, matchId, 'Kaba söz');
  await openDirectChat(other, user);
  const phone = await openPhone(user);

  await phone.getByRole('tab', 'Messages 2').click();
  await phone.pressButton(/^Tolga Işık/);
  await phone.pressButton('More actions');
  await phone.auditScreen('chat-menu');
  await phone.pressDialogButton('Block');
  await expect(phone.getText('Block Tolga Işık?')).toBeVisible();
  await phone.pressDialogButton('Block');
  await expect(
    phone.getText('You blocked this account. The chat is read-only.'),
  ).toBeVisible();
  await phone.auditScreen('chat-blocked');

  await phone.pressButton('Back');
  await expect(phone.getByRole('tab', 'Messages 1')).toBeVisible();
  await phone.pressButton(/^Musazade.*Message from someone you blocked/);
  await expect(
    phone.getButton('Message from someone you blocked · Show'),
  ).toBeVisible();
  await expect(phone.getText('Kaba söz')).toBeHidden();
  await phone.auditScreen('chat-group');

  await phone.page.goto('/blocked-users');
  await phone.getButton('Unblock: Tolga Işık').waitFor();
  await phone.auditScreen('blocked-users');
  await phone.pressButton('Unblock: Tolga Işık');
  await phone.pressDialogButton('Unblock');
  await expect(phone.getText("You haven't blocked anyone")).toBeVisible();
});
