import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {HOUR_MS} from '../../../domain/time';
import {clubsPersonalData} from '../../../functions/src/clubs/personalData';
import {getAuditLog} from '../../../functions/src/moderation/store';
import {
  addToRoster,
  createClub,
  createModerator,
  requestVerification,
} from '../../support/clubs';
import {storeDocument, storePhoto} from '../../support/media';
import {createTestServer} from '../../support/testServer';

const server = createTestServer();
const DETAILS = {name: 'Martıburnu SK', city: 'İstanbul', bio: ''};
const REASON = 'The name on the document differs.';

async function createPendingClub() {
  const club = await createClub(server);
  return {club, ...(await requestVerification(server, club))};
}

async function readVerification({id}) {
  const [club, profile] = await Promise.all([
    server.readData(`clubs/${id}`),
    server.readData(`profiles/${id}`),
  ]);
  assert.equal(profile.isVerified, club.verification === 'verified');
  return club.verification;
}

describe('verification', () => {
  let moderator, webUrl;
  before(async () => {
    [moderator, webUrl] = await Promise.all([
      createModerator(server),
      server.startWeb(),
    ]);
  });

  /** Requests `url` as the app of `user` would, or as a visitor if `user` is null. */
  async function canOpen(user, url) {
    const query = user
      ? `?ticket=${(await user.call('getMediaTicket', {})).ticket}`
      : '';
    return (
      await fetch(webUrl + url + query, {redirect: 'manual'})
    ).headers.has('location');
  }

  it('queues requests oldest first, each due in 24 hours', async () => {
    const first = await createPendingClub();
    const second = await createPendingClub();
    const items = (
      await moderator.call('listVerificationQueue', {})
    ).items.slice(-2);
    assert.deepEqual(
      items.map(({club, request}) => [club.userId, request.dueAt]),
      [first, second].map(({club, requestKey}) => [
        club.id,
        requestKey.submittedAt + 24 * HOUR_MS,
      ]),
    );
  });

  it('marks the club and notifies it on approval', async () => {
    const {club, requestKey} = await createPendingClub();
    assert.equal(await readVerification(club), 'pending');
    await moderator.call('approveVerification', requestKey);
    assert.equal(await readVerification(club), 'verified');
    assert.deepEqual(await server.readNoticeKinds(club), [
      'verificationApproved',
    ]);
  });

  it('logs a replayed decision once', async () => {
    const {club, requestKey} = await createPendingClub();
    await moderator.call('approveVerification', requestKey);
    await moderator.call('approveVerification', requestKey);
    const {docs} = await getAuditLog(server.db)
      .where('subjectId', '==', club.id)
      .get();
    assert.deepEqual(
      docs.map(entry => [entry.get('action'), entry.get('moderatorId')]),
      [['approveVerification', moderator.id]],
    );
  });

  it('needs a reason to reject', async () => {
    const {requestKey} = await createPendingClub();
    await assert.rejects(
      moderator.call('rejectVerification', {...requestKey, reason: ' '}),
      {code: 'textRequired'},
    );
  });

  it('gives the manager the reason, but not the moderator', async () => {
    const {club, requestKey} = await createPendingClub();
    await moderator.call('rejectVerification', {...requestKey, reason: REASON});
    const request = await server.readData(`verificationRequests/${club.id}`);
    assert.equal(request.rejectionReason, REASON);
    assert.ok(!JSON.stringify(request).includes(moderator.id));
  });

  it('refuses a second, different decision', async () => {
    const {requestKey} = await createPendingClub();
    await moderator.call('rejectVerification', {...requestKey, reason: REASON});
    await assert.rejects(moderator.call('approveVerification', requestKey), {
      code: 'verificationNotPending',
    });
  });

  it('replaces the documents of a rejected request', async () => {
    const {club, requestKey, documentUrl} = await createPendingClub();
    await moderator.call('rejectVerification', {...requestKey, reason: REASON});
    const replacement = await requestVerification(server, club);
    assert.equal(await canOpen(moderator, documentUrl), false);
    assert.equal(await canOpen(moderator, replacement.documentUrl), true);
  });

  it('keeps the documents and the deadline while a request is pending', async () => {
    const {club, requestKey, documentUrl} = await createPendingClub();
    await club.call('submitVerification', {docUrls: [documentUrl]});
    await assert.rejects(requestVerification(server, club), {
      code: 'verificationAlreadyPending',
    });
    assert.equal(
      (await server.readData(`verificationRequests/${club.id}`)).submittedAt,
      requestKey.submittedAt,
    );
  });

  it('is decided by moderators only', async () => {
    const {club, requestKey} = await createPendingClub();
    await assert.rejects(club.call('approveVerification', requestKey), {
      code: 'permissionDenied',
    });
    await assert.rejects(club.call('listVerificationQueue', {}), {
      code: 'permissionDenied',
    });
  });

  it('opens a document to its manager and moderators only', async () => {
    const {club, documentUrl} = await createPendingClub();
    const [otherClub, member, suspendedModerator] = await Promise.all([
      createClub(server),
      server.createUser(),
      createModerator(server),
    ]);
    await addToRoster(club, member);
    await server.db
      .doc(`users/${suspendedModerator.id}`)
      .update({accountState: 'suspended'});
    const allowedViewers = [];
    for (const [name, user] of Object.entries({
      club,
      moderator,
      otherClub,
      member,
      suspendedModerator,
      visitor: null,
    })) {
      if (await canOpen(user, documentUrl)) {
        allowedViewers.push(name);
      }
    }
    assert.deepEqual(allowedViewers, ['club', 'moderator']);
  });

  it("refuses another club's document", async () => {
    const {documentUrl} = await createPendingClub();
    const otherClub = await createClub(server);
    await assert.rejects(
      otherClub.call('submitVerification', {docUrls: [documentUrl]}),
      {code: 'uploadNotFound'},
    );
  });

  for (const count of [0, 6]) {
    it(`refuses ${count} documents`, async () => {
      const club = await createClub(server);
      const docUrls = Array.from(
        {length: count},
        (_item, index) => `/media/${index}`,
      );
      await assert.rejects(club.call('submitVerification', {docUrls}), {
        code: 'verificationDocumentCount',
      });
    });
  }

  for (const [changes, expectedState] of [
    [{name: 'Another Club'}, 'none'],
    [{bio: 'Since 1974.', city: 'Kocaeli'}, 'verified'],
  ]) {
    it(`is ${expectedState} after a change of ${Object.keys(changes).join(' and ')}`, async () => {
      const {club, requestKey} = await createPendingClub();
      await moderator.call('approveVerification', requestKey);
      await club.call('editClub', {...DETAILS, ...changes});
      assert.equal(await readVerification(club), expectedState);
    });
  }

  it('does not approve a name that the moderator has not seen', async () => {
    const {club, requestKey} = await createPendingClub();
    await club.call('editClub', {...DETAILS, name: 'Famous Club'});
    await requestVerification(server, club);
    await assert.rejects(moderator.call('approveVerification', requestKey), {
      code: 'verificationNotPending',
    });
  });

  it('is erased with the club', async () => {
    const {club} = await createPendingClub();
    await clubsPersonalData.eraseData(server.createContext(), club.id);
    assert.equal(
      await server.readData(`verificationRequests/${club.id}`),
      undefined,
    );
    assert.equal(await server.readData(`clubs/${club.id}`), undefined);
  });
});

describe('editing a club', () => {
  const readProfile = async club =>
    (await club.call('getClubPage', {clubId: club.id})).profile;

  it('updates its page', async () => {
    const club = await createClub(server);
    await club.call('editClub', {
      name: ' Çamlıyaka  Gençlik ',
      city: 'Bursa',
      bio: 'Since 1974.',
    });
    const {displayName, city, bio} = await readProfile(club);
    assert.deepEqual(
      [displayName, city, bio],
      ['Çamlıyaka Gençlik', 'Bursa', 'Since 1974.'],
    );
  });

  it('refuses contact details in its text', async () => {
    const club = await createClub(server);
    await assert.rejects(
      club.call('editClub', {...DETAILS, bio: 'info@example.com'}),
      {code: 'textHasContactDetails', field: 'bio'},
    );
  });

  it('cannot set the verification state', async () => {
    const club = await createClub(server);
    await assert.rejects(
      club.call('editClub', {...DETAILS, verification: 'verified'}),
      {code: 'invalidInput'},
    );
  });

  it('sets and removes the logo', async () => {
    const club = await createClub(server);
    for (const logoUrl of [await storePhoto(server, club), null]) {
      await club.call('setClubLogo', {logoUrl});
      assert.equal((await readProfile(club)).photoUrl, logoUrl);
    }
  });

  it('cannot publish a document as the logo', async () => {
    const club = await createClub(server);
    await assert.rejects(
      club.call('setClubLogo', {logoUrl: await storeDocument(server, club)}),
      {code: 'uploadNotFound'},
    );
  });
});
