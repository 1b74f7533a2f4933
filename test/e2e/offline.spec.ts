import {postShare} from '../support/media';
import {createPhoto} from '../support/mediaFiles';
import {openDirectChat, sendText} from '../support/messages';
import {expect, test} from './fixtures';
import {openSettings} from './settingsSteps';

/** Opens the app on a feed and a chat that it has loaded once, and cuts the network. */
async function openOfflinePhone(server, openPhone) {
  const [user, friend] = await Promise.all(
    ['Kerem Uysal', 'Selin Aydın'].map(displayName =>
      server.createUser({displayName, city: 'Sinop'}),
    ),
  );
  const conversationId = await openDirectChat(friend, user);
  await sendText(friend, conversationId, 'Where are you?');
  await postShare(server, user, {text: 'Derby tonight'});
  const phone = await openPhone(user);
  await expect(phone.getText('Derby tonight')).toBeVisible();
  await openChat(phone);
  await phone.pressButton('Back');
  await phone.selectTab('Feed');
  await phone.goOffline();
  return {user, conversationId, phone};
}

async function openChat(phone) {
  await phone.selectTab('Messages');
  await phone.pressButton(/Selin Aydın/);
  await expect(phone.getField('Write a message')).toBeVisible();
  await expect(phone.getText('Where are you?')).toBeVisible();
}

async function writeMessage(phone, text) {
  await phone.getField('Write a message').fill(text);
  await phone.pressButton('Send');
  await expect(phone.getField('Write a message')).toHaveValue('');
}

async function writePhotoShare(phone, text) {
  await phone.pressButton('New share');
  await phone.selectTab('Photo');
  await phone.getField('Share text').fill(text);
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose from library');
  await (
    await fileChooser
  ).setFiles({
    name: 'team.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPhoto(),
  });
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.pressButton('Share');
}

/** Runs in the page. Returns every value of every IndexedDB database as one string. */
async function dumpDeviceStorage() {
  const toPromise = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const values = [];
  for (const {name} of await indexedDB.databases()) {
    const database = await toPromise(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      values.push(
        await toPromise(
          database.transaction(storeName).objectStore(storeName).getAll(),
        ),
      );
    }
    database.close();
  }
  return JSON.stringify(values);
}

test('check offline: a photo share, a comment and three messages survive a restart and arrive once, in order', async ({
  server,
  openPhone,
}) => {
  const {user, conversationId, phone} = await openOfflinePhone(
    server,
    openPhone,
  );
  const readWrites = async () => {
    const snapshots = await Promise.all([
      server.db.collection('shares').where('authorId', '==', user.id).get(),
      server.db.collection('comments').where('authorId', '==', user.id).get(),
      server.db
        .collection(`conversations/${conversationId}/messages`)
        .where('senderId', '==', user.id)
        .get(),
    ]);
    return snapshots
      .flatMap(({docs}) => docs.map(document => document.data()))
      .sort((first, second) => first.createdAt - second.createdAt)
      .map(({text}) => text);
  };

  await writePhotoShare(phone, 'Team photo');
  await phone.pressButton('Comment');
  await phone.getField('Write a comment').fill('We won 3-1');
  await phone.pressButton('Send comment');
  await expect(phone.getField('Write a comment')).toHaveValue('');
  await phone.pressButton('Back');
  await openChat(phone);
  for (const text of ['On my way', 'Five minutes', 'At the gate']) {
    await writeMessage(phone, text);
  }
  await expect(phone.getText('At the gate')).toBeVisible();

  await test.step('two offline starts keep the mirror and the drafts', async () => {
    await phone.page.goto('/');
    await expect(phone.getText("You're offline.")).toBeVisible();
    await expect(phone.getText('Team photo')).toBeVisible();
    await phone.auditScreen('offline-feed');
    await phone.page.reload();
    await expect(phone.getText('Derby tonight')).toBeVisible();
    await openChat(phone);
    await expect(phone.getText('At the gate')).toBeVisible();
    await phone.auditScreen('offline-chat');
    expect(await readWrites()).toEqual(['Derby tonight']);
  });

  await phone.goOnline();

  await expect
    .poll(readWrites, {timeout: 90_000})
    .toEqual([
      'Derby tonight',
      'Team photo',
      'We won 3-1',
      'On my way',
      'Five minutes',
      'At the gate',
    ]);
  await phone.pressButton('Back');
  await phone.selectTab('Feed');
  await expect(phone.getButton('Enlarge photo')).toHaveCount(1);
  await expect(phone.getText('Team photo')).toHaveCount(1);
});

test('a second account on the same phone sees nothing of the first', async ({
  server,
  openPhone,
}) => {
  const {user, phone} = await openOfflinePhone(server, openPhone);
  const secondUser = await server.createUser({city: 'Bartın'});
  await openChat(phone);
  await writeMessage(phone, 'Unsent secret');
  await expect
    .poll(() => phone.page.evaluate(dumpDeviceStorage))
    .toContain('Unsent secret');
  await phone.pressButton('Back');
  await openSettings(phone);
  await phone.pressButton('Sign out');
  await expect(
    phone.getText('You have 1 unsent draft. Signing out deletes it.'),
  ).toBeVisible();
  await phone.pressDialogButton('Sign out');
  await expect(phone.getField('E-mail')).toBeVisible();
  await phone.goOnline();

  await phone.signIn(secondUser.email);

  await expect(
    phone.getText('Follow players to fill your feed.'),
  ).toBeVisible();
  await phone.selectTab('Messages');
  await expect(phone.getText('No conversations yet')).toBeVisible();
  expect(await phone.page.evaluate(dumpDeviceStorage)).not.toMatch(
    new RegExp(`${user.email}|Unsent secret|Where are you|Derby tonight`),
  );
});
