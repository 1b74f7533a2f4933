import {TEST_PUSH_TOKEN} from '../../dev/pushGateway';
import {postMatch} from '../support/matches';
import {postComment, postShare} from '../support/media';
import {openDirectChat, sendRequest, sendText} from '../support/messages';
import {createNotice, findInboxItem} from '../support/notices';
import {expect, test} from './fixtures';
import {openSettings, signOutFromSettings} from './settingsSteps';

const PLACE = {city: 'Sinop', district: 'Gerze', neighbourhood: 'Hamidiye'};

/** Runs in the page. Headless Chromium has no tray, so `window.tray` holds the displayed notifications. */
function installNotificationDouble(promptAnswer) {
  window.tray = new Map();
  window.Notification = class {
    constructor(_title, {body, tag}) {
      Object.assign(this, {body, close: () => window.tray.delete(tag)});
      window.tray.set(tag, this);
    }
  };
  window.Notification.permission = 'default';
  window.Notification.requestPermission = async () =>
    (window.Notification.permission = promptAnswer);
}

async function openPhoneWithPrompt(openPhone, user, promptAnswer) {
  const phone = await openPhone();
  await phone.page.evaluate(installNotificationDouble, promptAnswer);
  await phone.signIn(user.email);
  await phone.pressButton(/^Notifications/);
  await phone.pressButton('Turn on notifications');
  return phone;
}

function createPlayers(server) {
  return Promise.all(
    ['Deniz Kaya', 'Selin Aydın'].map(displayName =>
      server.createUser({displayName, city: PLACE.city}),
    ),
  );
}

test('with push denied, badges update and each notice opens its screen', async ({
  server,
  openPhone,
}) => {
  const [user, other] = await createPlayers(server);
  const phone = await openPhoneWithPrompt(openPhone, user, 'denied');
  await expect(phone.getButton('Open phone settings')).toBeVisible();
  await expect(phone.getText('No notifications yet')).toBeVisible();
  await phone.auditScreen('notices-empty');
  await phone.pressButton('Not now');
  await expect(phone.getText('Phone notifications are off')).toBeHidden();
  await phone.pressButton('Back');

  await postComment(
    other,
    (await postShare(server, user)).shareId,
    'What a goal',
  );
  await sendRequest(other, user);
  await postMatch(server, user, {pending: [other], ...PLACE});
  await createNotice(server, user, {actorId: other.id, targetId: other.id});

  await expect(phone.getByRole('tab', 'Matches 1')).toBeVisible();
  await phone.pressButton('Notifications, 4 unread');
  await phone.pressButton(/^Selin Aydın commented on your share/);
  await expect(phone.getText('What a goal')).toBeVisible();
  await phone.pressButton('Back');
  await phone.auditScreen('notices');
  await phone.pressButton(/^Selin Aydın wants to join your match/);
  await expect(phone.getButton(/^Approve/)).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton(/^Selin Aydın sent you a message request/);
  await expect(phone.getButton('Accept: Selin Aydın')).toBeVisible();
  await phone.selectTab('Feed');
  await expect(phone.getButton('Notifications')).toBeVisible();
});

test('with push allowed, the token is stored until sign-out and messages become local notices', async ({
  server,
  openPhone,
}) => {
  const [user, other] = await createPlayers(server);
  const conversationId = await openDirectChat(user, other);
  await server.db
    .doc(`settings/${user.id}`)
    .update({mutedPushTopics: ['social']});
  const phone = await openPhoneWithPrompt(openPhone, user, 'granted');
  const readTray = () =>
    phone.page.evaluate(() => [...window.tray.values()].map(({body}) => body));
  const readTokens = async () => {
    const {docs} = await server.db
      .collection('pushTokens')
      .where('userId', '==', user.id)
      .get();
    return docs.map(document => document.get('token'));
  };
  await expect.poll(readTokens).toEqual([TEST_PUSH_TOKEN]);

  await test.step("the test helper's message is displayed", async () => {
    const {notice} = await findInboxItem(user, 'requestAccepted');
    await phone.page.evaluate(message => window.emitPushMessage(message), {
      noticeId: notice.id,
      recipientId: user.id,
    });
    await expect
      .poll(readTray)
      .toEqual(['Selin Aydın accepted your message request.']);
  });

  await test.step('a new notice is displayed unless its topic is muted', async () => {
    await createNotice(server, user, {actorId: other.id, targetId: other.id});
    await expect(phone.getButton(/started following you/)).toBeVisible();
    await sendText(other, conversationId, 'Kick-off at nine');
    await expect
      .poll(readTray)
      .toEqual([
        'Selin Aydın accepted your message request.',
        'Selin Aydın sent a message.',
      ]);
  });

  await test.step('a press opens the chat, which clears the tray', async () => {
    await phone.page.evaluate(() => [...window.tray.values()].at(-1).onclick());
    await expect(phone.getText('Kick-off at nine')).toBeVisible();
    await expect.poll(readTray).toEqual([]);
  });

  await test.step('sign-out removes the token', async () => {
    await phone.pressButton('Back');
    await phone.pressButton('Back');
    await openSettings(phone);
    await signOutFromSettings(phone);
    await expect.poll(readTokens).toEqual([]);
  });
});
