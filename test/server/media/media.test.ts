import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {generateId} from '../../../dev/server/localServer';
import {MEGABYTE, TICKET_LIFETIME_MS} from '../../../domain/media/limits';
import {parseMediaId} from '../../../domain/media/urls';
import {DAY_MS} from '../../../domain/time';
import {mediaPersonalData} from '../../../functions/src/media/personalData';
import {findStoredUpload} from '../../../functions/src/media/store';
import {postShare, storeDocument, storePhoto} from '../../support/media';
import {
  createPhoto,
  readClip,
  setHeaderDuration,
} from '../../support/mediaFiles';
import {createTestServer} from '../../support/testServer';
import {createMediaClient} from './mediaClient';

const server = createTestServer();
const {sendRequest, canOpen, fetchMedia, isStored, attachTo} =
  createMediaClient(server);
let adult, viewer, minor, moderator;

before(async () => {
  await server.startWeb();
  [adult, viewer, moderator] = await server.createUsers(3);
  minor = await server.createUser({age: 16});
  await server.db.doc(`users/${moderator.id}`).update({role: 'moderator'});
});

const postPhoto = user => postShare(server, user, {kind: 'photo'});
const sharePhotoUrl = (user, mediaUrl, kind = 'photo') =>
  user.call('createShare', {shareId: generateId(), kind, text: '', mediaUrl});
const reportShare = targetId =>
  viewer.call('submitReport', {
    reportId: generateId(),
    targetType: 'share',
    targetId,
    reason: 'inappropriate',
    note: '',
  });

describe('uploading', () => {
  it('stores a photo that opens to its owner alone until it is used', async () => {
    const {url} = await sendRequest(
      adult,
      'POST',
      '/uploads?kind=photo',
      await createPhoto(),
    );

    assert.deepEqual(await canOpen(url, [adult, viewer, null]), [
      true,
      false,
      false,
    ]);
  });

  it('refuses a 12 s clip that is sent with a false length', async () => {
    const clip = setHeaderDuration(readClip('12s.mp4'), 5);

    const {refusal} = await sendRequest(
      adult,
      'POST',
      '/uploads?kind=video&durationSec=5',
      clip,
    );

    assert.deepEqual(refusal, {code: 'clipTooLong', params: {maxSeconds: 10}});
  });

  for (const [description, query, body, code] of [
    ['an empty body', 'kind=photo', undefined, 'fileEmpty'],
    [
      'an oversized body',
      'kind=photo',
      Buffer.alloc(10 * MEGABYTE + 1),
      'fileTooLarge',
    ],
    ['an unknown kind', 'kind=script', 'text', 'invalidInput'],
  ]) {
    it(`refuses ${description}`, async () => {
      assert.equal(
        (await sendRequest(adult, 'POST', `/uploads?${query}`, body)).refusal
          .code,
        code,
      );
    });
  }

  it('refuses a visitor', async () => {
    assert.equal(
      (
        await sendRequest(
          null,
          'POST',
          '/uploads?kind=photo',
          await createPhoto(),
        )
      ).refusal.code,
      'unauthenticated',
    );
  });

  it('refuses an account that waits for consent', async () => {
    const pendingUser = await server.createUser({
      age: 16,
      isConsentPending: true,
    });

    await assert.rejects(storePhoto(server, pendingUser), {
      code: 'accountPending',
    });
  });

  it('refuses the 51st upload of a day', async () => {
    const user = await server.createUser();
    await server.db
      .doc(`rateCounters/${user.id}_uploads`)
      .set({count: 49, expiresAt: server.getTime() + DAY_MS});
    await storePhoto(server, user);

    await assert.rejects(storePhoto(server, user), {code: 'rateLimited'});
  });
});

describe('attaching', () => {
  it("refuses another user's upload", async () => {
    await assert.rejects(
      sharePhotoUrl(adult, await storePhoto(server, minor)),
      {code: 'uploadNotFound'},
    );
  });

  it('refuses an upload of another kind', async () => {
    await assert.rejects(
      sharePhotoUrl(adult, await storeDocument(server, adult)),
      {code: 'uploadNotFound'},
    );
  });

  it('refuses an upload that is already in use', async () => {
    await assert.rejects(
      sharePhotoUrl(adult, (await postPhoto(adult)).mediaUrl),
      {code: 'uploadNotFound'},
    );
  });

  it('refuses the upload of a deleted share', async () => {
    const {shareId, mediaUrl} = await postPhoto(adult);
    await adult.call('deleteShare', {shareId});

    await assert.rejects(sharePhotoUrl(adult, mediaUrl), {
      code: 'uploadNotFound',
    });
  });

  it('refuses an external URL', () =>
    assert.rejects(sharePhotoUrl(adult, 'https://example.com/a.jpg'), {
      code: 'uploadNotFound',
    }));

  it('accepts a file URL with the dev dependencies', async () => {
    assert.equal(
      (await sharePhotoUrl(adult, 'file:///media/a.jpg')).share.mediaUrl,
      'file:///media/a.jpg',
    );
  });

  it('refuses a file URL with the release dependencies', async testContext => {
    testContext.mock.method(
      server.dependencies.media,
      'findUpload',
      findStoredUpload,
    );

    await assert.rejects(sharePhotoUrl(adult, 'file:///media/a.jpg'), {
      code: 'uploadNotFound',
    });
  });
});

describe('opening', () => {
  it("answers a visitor's Range request for an adult's clip", async () => {
    const {mediaUrl} = await postShare(server, adult, {kind: 'video'});

    const response = await fetchMedia(mediaUrl, '', {Range: 'bytes=4-7'});

    assert.deepEqual([response.status, await response.text()], [206, 'ftyp']);
  });

  it("opens a minor's share to active accounts only", async () => {
    const pendingUser = await server.createUser({
      age: 16,
      isConsentPending: true,
    });
    const {mediaUrl} = await postPhoto(minor);

    assert.deepEqual(await canOpen(mediaUrl, [viewer, pendingUser, null]), [
      true,
      false,
      false,
    ]);
  });

  it("opens a minor's profile photo to active accounts only", async () => {
    const url = await attachTo(
      minor,
      await storePhoto(server, minor),
      'photo',
      'profilePhoto',
    );
    await server.db.doc(`profiles/${minor.id}`).update({photoUrl: url});

    assert.deepEqual(await canOpen(url, [viewer, null]), [true, false]);
  });

  it("answers a visitor the same for a minor's media as for an unknown id", async () => {
    const describeResponse = async url => {
      const response = await fetchMedia(url);
      return [
        response.status,
        response.headers.get('X-Robots-Tag'),
        await response.text(),
      ];
    };

    assert.deepEqual(
      await describeResponse((await postPhoto(minor)).mediaUrl),
      await describeResponse('/media/unknown'),
    );
  });

  it('treats a ticket with another user id as a visitor', async () => {
    const {mediaUrl} = await postPhoto(minor);
    const {ticket} = await viewer.call('getMediaTicket', {});

    assert.equal(
      (await fetchMedia(mediaUrl, ticket.replace(viewer.id, minor.id))).status,
      404,
    );
  });

  it('treats an expired ticket as a visitor', async () => {
    const {mediaUrl} = await postPhoto(minor);
    const {ticket} = await viewer.call('getMediaTicket', {});

    server.advanceTime(TICKET_LIFETIME_MS);

    assert.equal((await fetchMedia(mediaUrl, ticket)).status, 404);
  });

  it("treats a suspended account's ticket as a visitor", async () => {
    const user = await server.createUser();
    await server.db.doc(`users/${user.id}`).update({accountState: 'suspended'});

    assert.deepEqual(await canOpen((await postPhoto(minor)).mediaUrl, [user]), [
      false,
    ]);
  });

  it('closes to a blocked user', async () => {
    const blockedUser = await server.createUser();
    await adult.call('blockUser', {userId: blockedUser.id});

    assert.deepEqual(
      await canOpen((await postPhoto(adult)).mediaUrl, [viewer, blockedUser]),
      [true, false],
    );
  });

  it('closes to visitors when the author turns them off', async () => {
    const user = await server.createUser();
    await server.db.doc(`profiles/${user.id}`).update({openToVisitors: false});

    assert.deepEqual(
      await canOpen((await postPhoto(user)).mediaUrl, [viewer, null]),
      [true, false],
    );
  });

  it('keeps a share made as a minor closed to visitors after the author has opened their profile', async () => {
    const user = await server.createUser({age: 17});
    const {mediaUrl} = await postPhoto(user);

    await server.db
      .doc(`profiles/${user.id}`)
      .update({isMinor: false, openToVisitors: true});

    assert.deepEqual(await canOpen(mediaUrl, [viewer, null]), [true, false]);
  });

  it("opens a hidden share's media to its author alone", async () => {
    const {shareId, mediaUrl} = await postPhoto(adult);

    await server.db.doc(`shares/${shareId}`).update({hidden: true});

    assert.deepEqual(
      await canOpen(mediaUrl, [adult, viewer, moderator, null]),
      [true, false, false, false],
    );
  });

  it('opens a verification document to its owner and to moderators', async () => {
    const url = await attachTo(
      adult,
      await storeDocument(server, adult),
      'document',
      'verificationDocument',
    );

    assert.deepEqual(await canOpen(url, [adult, moderator, viewer, null]), [
      true,
      true,
      false,
      false,
    ]);
  });

  it('signs no URL for a document that is closed to the caller', async () => {
    await assert.rejects(
      viewer.call('getSignedMediaUrl', {
        url: await storeDocument(server, adult),
      }),
      {code: 'notAvailable'},
    );
  });
});

describe('deleting', () => {
  it("closes a deleted share's media at once", async () => {
    const {shareId, mediaUrl} = await postPhoto(adult);

    await adult.call('deleteShare', {shareId});

    assert.deepEqual(await canOpen(mediaUrl, [adult, viewer]), [false, false]);
  });

  it('keeps the media of a reported share for moderators after its author deletes it', async () => {
    const {shareId, mediaUrl} = await postPhoto(adult);
    await reportShare(shareId);

    await adult.call('deleteShare', {shareId});
    await server.runSweep();

    assert.deepEqual(await canOpen(mediaUrl, [moderator, adult, viewer]), [
      true,
      false,
      false,
    ]);
  });

  it('sweeps an unused upload after a day, and keeps one in use', async () => {
    const urls = [
      await storePhoto(server, adult),
      (await postPhoto(adult)).mediaUrl,
    ];

    server.advanceTime(DAY_MS);
    await server.runSweep();

    assert.deepEqual(await Promise.all(urls.map(isStored)), [false, true]);
  });

  it("removes on request only the caller's unused uploads", async () => {
    const urls = [
      await storePhoto(server, adult),
      (await postPhoto(adult)).mediaUrl,
      await storePhoto(server, viewer),
    ];

    for (const url of urls) {
      await sendRequest(adult, 'DELETE', `/uploads/${parseMediaId(url)}`);
    }
    await server.runSweep();

    assert.deepEqual(await Promise.all(urls.map(isStored)), [
      false,
      true,
      true,
    ]);
  });

  it("erases all of a user's files", async () => {
    const user = await server.createUser();
    const urls = [
      await storeDocument(server, user),
      (await postPhoto(user)).mediaUrl,
    ];

    await mediaPersonalData.eraseData(server.createContext(), user.id);

    assert.deepEqual(await Promise.all(urls.map(isStored)), [false, false]);
  });
});
