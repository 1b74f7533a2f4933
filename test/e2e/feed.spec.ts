import {MEGABYTE} from '../../domain/media/limits';
import {postShare} from '../support/media';
import {
  createNoisyImage,
  createPhoto,
  readClip,
  setHeaderDuration,
  truncateBytes,
} from '../support/mediaFiles';
import {expect, test} from './fixtures';

const UPLOAD_URL = /\/uploads\?/;
const CLIP_TOO_LONG =
  'A video can be at most 10 seconds long. Trim it and try again.';

async function startShare(phone, tabName, text) {
  await phone.pressButton('New share');
  await phone.selectTab(tabName);
  await phone.getField('Share text').fill(text);
}

async function chooseFile(phone, buffer, mimeType = 'video/mp4') {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose from library');
  await (
    await fileChooser
  ).setFiles({name: mimeType.replace('/', '.'), mimeType, buffer});
}

function getShareRow(phone, text) {
  return phone.page
    .getByTestId('share-row')
    .filter({hasText: text, visible: true});
}

async function readShares(server, user) {
  const {docs} = await server.db
    .collection('shares')
    .where('authorId', '==', user.id)
    .get();
  return docs
    .map(document => document.data())
    .sort((first, second) => first.createdAt - second.createdAt);
}

test('check 3: a 12 s video is rejected before upload with a 10-second message', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createUser());
  const requestUrls = [];
  phone.page.on('request', request => requestUrls.push(request.url()));
  await expect(
    phone.getText('Follow players to fill your feed.'),
  ).toBeVisible();
  await phone.auditScreen('feed-empty');
  await startShare(phone, 'Video', 'Top corner');

  await chooseFile(phone, readClip('12s.mp4'));

  await expect(phone.getText(CLIP_TOO_LONG)).toBeVisible();
  await phone.auditScreen('compose-refused');
  for (const [bytes, expectedMessage] of [
    [Buffer.alloc(0), /^This file is empty/],
    [truncateBytes(readClip('10s.mp4')), /^This file is damaged or incomplete/],
    [readClip('1s.webm'), /^This file is WebM/],
    [
      Buffer.concat([readClip('3s.mp4'), Buffer.alloc(30 * MEGABYTE)]),
      'The file can be at most 30 MB.',
    ],
  ]) {
    await chooseFile(phone, bytes);
    await expect(phone.getText(expectedMessage)).toBeVisible();
  }
  await expect(phone.getField('Share text')).toHaveValue('Top corner');
  expect(requestUrls.filter(url => UPLOAD_URL.test(url))).toEqual([]);
});

test('a follower sees the photo and plays the clip that a player posts', async ({
  server,
  openPhone,
}) => {
  const author = await server.createUser({displayName: 'Arda Gündüz', age: 16});
  const follower = await server.createUser({displayName: 'Zeynep Çelik'});
  await server.createFollow(follower, author);
  const [authorPhone, followerPhone] = await Promise.all([
    openPhone(author),
    openPhone(follower),
  ]);

  await test.step('a 12-megapixel photo leaves the phone under 600 KB', async () => {
    await startShare(authorPhone, 'Photo', 'Team photo');
    await chooseFile(
      authorPhone,
      await createNoisyImage(1008, 756).resize(4032, 3024).jpeg().toBuffer(),
      'image/jpeg',
    );
    await expect(authorPhone.getButton('Remove photo')).toBeVisible({
      timeout: 90_000,
    });
    const response = authorPhone.page.waitForResponse(UPLOAD_URL);
    await authorPhone.pressButton('Share');
    const byteCount = Number(
      await (await response).request().headerValue('Content-Length'),
    );
    expect(byteCount).toBeGreaterThan(10_000);
    expect(byteCount).toBeLessThan(600_000);
    await expect(getShareRow(authorPhone, 'Team photo')).toBeVisible();
  });

  await test.step('the follower sees the photo', async () => {
    await followerPhone.pressButton('New shares');
    await followerPhone.pressButton('Enlarge photo');
    const photo = followerPhone.getByRole('dialog').locator('img');
    await expect
      .poll(() => photo.evaluate(image => image.naturalWidth))
      .toBeGreaterThan(900);
    await followerPhone.auditScreen('photo-viewer');
    await followerPhone.pressDialogButton('Close');
  });

  await test.step('the follower plays the clip', async () => {
    await startShare(authorPhone, 'Video', 'Last-minute goal');
    await chooseFile(authorPhone, readClip('3s.mp4'));
    await expect(authorPhone.getButton('Remove video')).toBeVisible();
    await authorPhone.pressButton('Share');
    await followerPhone.pressButton('New shares');
    const clip = getShareRow(followerPhone, 'Last-minute goal').locator(
      'video',
    );
    await expect
      .poll(() => clip.evaluate(video => video.currentTime))
      .toBeGreaterThan(0.2);
    await followerPhone.pressButton('Pause video');
    await expect(clip).toHaveJSProperty('paused', true);
    await followerPhone.auditScreen('feed');
  });
});

test('a player comments, then deletes the comment and the share', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({age: 16});
  await postShare(server, user, {text: 'We won'});
  const phone = await openPhone(user);
  await phone.pressButton('Comment');
  await phone.getField('Write a comment').fill('insta @arda_10');
  await phone.pressButton('Send comment');
  await expect(
    phone.getText(/a social media handle can't go here/),
  ).toBeVisible();
  await expect(phone.getField('Write a comment')).toHaveValue('insta @arda_10');

  await phone.getField('Write a comment').fill('Thanks, everyone');
  await phone.pressButton('Send comment');
  await expect(phone.getButton('1 comment')).toBeVisible();
  await phone.auditScreen('comments');

  await phone.pressButton('Comment options');
  await phone.auditScreen('comment-menu');
  await phone.pressDialogButton('Delete comment');
  await phone.pressDialogButton('Delete');
  await expect(phone.getText('No comments yet')).toBeVisible();

  await phone.pressButton('Share options');
  await phone.pressDialogButton('Delete share');
  await phone.pressDialogButton('Delete');
  await expect(
    phone.getText('Follow players to fill your feed.'),
  ).toBeVisible();
});

test('offline writes survive a restart and are sent once, past a refused draft', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await postShare(server, user, {text: 'Earlier share'});
  const phone = await openPhone(user);
  phone.allowConsoleError(/status of 400 .*\/uploads/);
  await expect(getShareRow(phone, 'Earlier share')).toBeVisible();
  await phone.goOffline();
  await phone.getByRole('switch', /^Like/).click();
  await phone.pressButton('Comment');
  await phone.getField('Write a comment').fill('Offline comment');
  await phone.pressButton('Send comment');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await phone.pressButton('Back');
  await startShare(phone, 'Video', 'False length');
  await chooseFile(phone, setHeaderDuration(readClip('12s.mp4'), 5));
  await expect(phone.getButton('Remove video')).toBeVisible();
  await phone.pressButton('Share');
  await startShare(phone, 'Photo', 'Offline photo');
  await chooseFile(phone, await createPhoto(), 'image/jpeg');
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.pressButton('Share');
  await expect(phone.getText('Waiting to send')).toHaveCount(2);

  await phone.page.goto('/');
  await expect(phone.getText('Waiting to send')).toHaveCount(2);
  await phone.auditScreen('feed-drafts');
  await phone.goOnline();

  await expect(phone.getText(CLIP_TOO_LONG)).toBeVisible();
  await expect(getShareRow(phone, 'Offline photo')).toBeVisible();
  await phone.auditScreen('feed-refused-draft');
  await phone.pressButton('Edit');
  await phone.pressButton('Remove video');
  await chooseFile(phone, readClip('3s.mp4'));
  await expect(phone.getButton('Remove video')).toBeVisible();
  await phone.pressButton('Share');
  await expect(getShareRow(phone, 'False length')).toBeVisible();
  await expect(phone.getText('Draft')).toBeHidden();
  await expect
    .poll(() => readShares(server, user))
    .toMatchObject([
      {text: 'Earlier share', likeCount: 1, commentCount: 1},
      {text: 'Offline photo', kind: 'photo'},
      {text: 'False length', durationSec: 3},
    ]);
});

test('a cancelled upload keeps the form and can be sent again', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await phone.page.route(UPLOAD_URL, () => {});
  await startShare(phone, 'Video', 'Second try');
  await chooseFile(phone, readClip('3s.mp4'));
  await expect(phone.getButton('Remove video')).toBeVisible();
  await phone.pressButton('Share');
  await expect(phone.getByRole('progressbar', 'Uploading video')).toBeVisible();
  await phone.auditScreen('compose-uploading');

  await phone.pressButton('Cancel upload');
  await expect(phone.getButton('Share')).toBeEnabled();
  await phone.page.unroute(UPLOAD_URL);
  await phone.pressButton('Share');

  await expect(getShareRow(phone, 'Second try')).toBeVisible();
  expect(await readShares(server, user)).toHaveLength(1);
});

test('the camera explains a denied permission, and records a clip once it is allowed', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await startShare(phone, 'Video', 'From the camera');
  await phone.page.evaluate(`navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(new DOMException('Denied', 'NotAllowedError')); undefined`);
  await phone.pressButton('Record a video');
  await expect(phone.getText(/^Verkaç needs the camera/)).toBeVisible();
  await expect(phone.getButton('Open phone settings')).toBeVisible();

  await phone.page.evaluate(`navigator.mediaDevices.getUserMedia = async () => {
    const context = document.createElement('canvas').getContext('2d');
    context.fillStyle = 'green';
    setInterval(() => context.fillRect(0, 0, 300, 150), 100);
    return context.canvas.captureStream();
  }; undefined`);
  await phone.pressButton('Record a video');
  await phone.pressDialogButton('Record a video');
  await expect(phone.getText(/^0:0[2-9]$/)).toBeVisible();
  await phone.auditScreen('camera');
  await expect(phone.getButton('Remove video')).toBeVisible();
  await phone.pressButton('Share');

  await expect(getShareRow(phone, 'From the camera')).toBeVisible();
  const [{durationSec}] = await readShares(server, user);
  expect(durationSec).toBeLessThanOrEqual(10);
});
