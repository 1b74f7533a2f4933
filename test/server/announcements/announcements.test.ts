import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {generateId} from '../../../dev/server/localServer';
import {rejectionJob} from '../../../functions/src/announcements/closeAnnouncement';
import {announcementsPersonalData} from '../../../functions/src/announcements/personalData';
import {runJob} from '../../../functions/src/core/jobs';
import {
  applyAndRun,
  countApplications,
  createApplication,
} from '../../support/applications';
import {
  ANNOUNCEMENT_DETAILS,
  createClub,
  postAnnouncement,
} from '../../support/clubs';
import {createTestServer} from '../../support/testServer';

const server = createTestServer();

function getIds({items}) {
  return items.map(({announcement}) => announcement.id);
}

describe('posting and editing', () => {
  it('changes nothing on a replay', async () => {
    const club = await createClub(server);
    const announcementId = await postAnnouncement(club);
    const result = await club.call('createAnnouncement', {
      ...ANNOUNCEMENT_DETAILS,
      announcementId,
      position: 'GK',
    });
    assert.deepEqual(result, {isCreated: false});
    assert.equal(
      (await server.readData(`announcements/${announcementId}`)).position,
      'W',
    );
  });

  it('refuses a player', async () => {
    await assert.rejects(postAnnouncement(await server.createUser()), {
      code: 'permissionDenied',
    });
  });

  for (const [details, code] of [
    [{description: 'Call 0532 123 45 67'}, 'textHasContactDetails'],
    [{description: 'a '.repeat(501)}, 'textTooLong'],
    [{description: ' '}, 'textRequired'],
    [{position: ''}, 'announcementPositionRequired'],
    [{city: 'Atlantis'}, 'cityRequired'],
  ]) {
    it(`refuses invalid input with ${code}`, async () => {
      await assert.rejects(
        postAnnouncement(await createClub(server), details),
        {code, field: Object.keys(details)[0]},
      );
    });
  }

  it('shows an edit to applicants', async () => {
    const {club, player, announcementId} = await createApplication(server);
    await club.call('editAnnouncement', {
      ...ANNOUNCEMENT_DETAILS,
      announcementId,
      description: 'Training is on Tuesdays.',
    });
    const {announcement} = await player.call('getAnnouncement', {
      announcementId,
    });
    assert.equal(announcement.description, 'Training is on Tuesdays.');
  });

  it('keeps the position that players applied for', async () => {
    const {club, announcementId} = await createApplication(server);
    await assert.rejects(
      club.call('editAnnouncement', {
        ...ANNOUNCEMENT_DETAILS,
        announcementId,
        position: 'GK',
      }),
      {code: 'announcementPositionLocked'},
    );
  });
});

describe('listing', () => {
  const listServer = createTestServer();
  let club, player, olderIds, keeperId, wingerId;
  before(async () => {
    [club, player] = await Promise.all([
      createClub(listServer),
      listServer.createUser(),
    ]);
    olderIds = [];
    for (let index = 0; index < 20; index++) {
      olderIds.unshift(await postAnnouncement(club));
    }
    const otherClub = await createClub(listServer);
    keeperId = await postAnnouncement(otherClub, {
      city: 'Ankara',
      position: 'GK',
    });
    wingerId = await postAnnouncement(otherClub, {city: 'Ankara'});
    await otherClub.call('closeAnnouncement', {
      announcementId: await postAnnouncement(otherClub, {city: 'Ankara'}),
    });
  });

  it('pages through the open announcements, newest first', async () => {
    const firstPage = await player.call('listAnnouncements', {});
    const secondPage = await player.call('listAnnouncements', {
      cursor: firstPage.nextCursor,
    });
    assert.deepEqual(
      [...getIds(firstPage), ...getIds(secondPage)],
      [wingerId, keeperId, ...olderIds],
    );
  });

  it('filters by city', async () => {
    assert.deepEqual(
      getIds(await player.call('listAnnouncements', {city: 'Ankara'})),
      [wingerId, keeperId],
    );
  });

  it('filters by position', async () => {
    assert.deepEqual(
      getIds(await player.call('listAnnouncements', {position: 'GK'})),
      [keeperId],
    );
  });

  it('filters by city and position together', async () => {
    assert.deepEqual(
      getIds(
        await player.call('listAnnouncements', {city: 'Ankara', position: 'W'}),
      ),
      [wingerId],
    );
  });

  it('gives a club its own announcements only', async () => {
    assert.deepEqual(
      getIds(await club.call('listOwnAnnouncements', {state: 'open'})),
      olderIds,
    );
  });

  it('refuses the 21st announcement of a day', async () => {
    await assert.rejects(postAnnouncement(club), {code: 'rateLimited'});
  });
});

describe('an unavailable announcement', () => {
  const causes = {
    'it is hidden': ({announcementId}) =>
      server.db.doc(`announcements/${announcementId}`).update({hidden: true}),
    'its club is hidden': ({club}) =>
      server.db.doc(`profiles/${club.id}`).update({hidden: true}),
    'its club has blocked the player': ({club, player}) =>
      club.call('blockUser', {userId: player.id}),
    'the player has blocked its club': ({club, player}) =>
      player.call('blockUser', {userId: club.id}),
  };
  for (const [cause, applyCause] of Object.entries(causes)) {
    describe(`because ${cause}`, () => {
      let club, player, announcementId, applicationId;
      before(async () => {
        ({club, player, announcementId, applicationId} =
          await createApplication(server, ['makeOffer']));
        await applyCause({club, player, announcementId});
      });

      it('is not listed', async () => {
        assert.ok(
          !getIds(await player.call('listAnnouncements', {})).includes(
            announcementId,
          ),
        );
      });

      it('refuses the player', async () => {
        const expected = {code: 'announcementNotAvailable'};
        await assert.rejects(
          player.call('getAnnouncement', {announcementId}),
          expected,
        );
        await assert.rejects(
          player.call('applyToAnnouncement', {announcementId}),
          expected,
        );
        await assert.rejects(
          player.call('acceptOffer', {applicationId}),
          expected,
        );
      });

      it('stays visible to its club', async () => {
        assert.deepEqual(
          getIds(await club.call('listOwnAnnouncements', {state: 'open'})),
          [announcementId],
        );
      });
    });
  }
});

describe('closing', () => {
  it('rejects submitted, shortlisted and offered applications only', async () => {
    const {club, announcementId} = await createApplication(server);
    for (const commandNames of [
      ['shortlistApplication'],
      ['makeOffer'],
      ['makeOffer', 'acceptOffer'],
      ['withdrawApplication'],
    ]) {
      await applyAndRun(
        {club, announcementId},
        await server.createUser(),
        commandNames,
      );
    }
    await club.call('closeAnnouncement', {announcementId});
    assert.deepEqual(await countApplications(server, announcementId), {
      rejected: 3,
      accepted: 1,
      withdrawn: 1,
    });
  });

  it('refuses later applications and edits', async () => {
    const {club, announcementId} = await createApplication(server);
    await club.call('closeAnnouncement', {announcementId});
    const latePlayer = await server.createUser();
    await assert.rejects(
      latePlayer.call('applyToAnnouncement', {announcementId}),
      {code: 'announcementClosed'},
    );
    await assert.rejects(
      club.call('editAnnouncement', {...ANNOUNCEMENT_DETAILS, announcementId}),
      {code: 'announcementClosed'},
    );
  });
});

describe('closing with 520 open applications', () => {
  const largeServer = createTestServer();
  const COPY_COUNT = 519;
  let club, player, announcementId, applicationId;
  before(async () => {
    ({club, player, announcementId, applicationId} =
      await createApplication(largeServer));
    const {db} = largeServer;
    const application = await largeServer.readData(
      `applications/${applicationId}`,
    );
    const batch = db
      .batch()
      .update(db.doc(`applicationCounts/${announcementId}`), {
        submitted: COPY_COUNT + 1,
      });
    for (let index = 0; index < COPY_COUNT; index++) {
      // These ids sort first, which puts the player's application on the last page.
      const id = String(index).padStart(32, '0');
      batch.set(db.doc(`applications/${id}`), {
        ...application,
        id,
        playerId: generateId(),
      });
    }
    await batch.commit();
    await club.call('makeOffer', {applicationId});
    await club.call('closeAnnouncement', {announcementId});
  });

  it('treats an offer as rejected before the job has reached it', async () => {
    assert.equal(
      (await largeServer.readData(`applications/${applicationId}`)).state,
      'offered',
    );
    const {items} = await player.call('listMyApplications', {});
    assert.equal(items[0].application.state, 'rejected');
    await assert.rejects(player.call('acceptOffer', {applicationId}), {
      code: 'announcementClosed',
    });
  });

  it('rejects and notifies every applicant', async () => {
    const {
      docs: [job],
    } = await largeServer.db
      .collection('jobs')
      .where('kind', '==', rejectionJob.kind)
      .get();
    await runJob(largeServer.createContext(), [rejectionJob], job.id);
    assert.deepEqual(await countApplications(largeServer, announcementId), {
      rejected: 520,
    });
    const notices = await largeServer.db
      .collection('notices')
      .where('kind', '==', 'applicationRejected')
      .count()
      .get();
    assert.equal(notices.data().count, 520);
  });
});

describe('personal data', () => {
  const {exportData, eraseData} = announcementsPersonalData;

  it("exports a player's applications", async () => {
    const {player, applicationId} = await createApplication(server);
    const {applications} = await exportData(server.createContext(), player.id);
    assert.deepEqual(
      applications.map(({id}) => id),
      [applicationId],
    );
  });

  it("exports a club's offers without its applicants", async () => {
    const {club, player} = await createApplication(server, ['makeOffer']);
    const data = await exportData(server.createContext(), club.id);
    assert.equal(data.offersMade.length, 1);
    assert.ok(!JSON.stringify(data).includes(player.id));
  });

  it("subtracts an erased player's application once, however often erasure runs", async () => {
    const {club, player, announcementId} = await createApplication(server, [
      'makeOffer',
    ]);
    await applyAndRun({club, announcementId}, await server.createUser());
    await eraseData(server.createContext(), player.id);
    await eraseData(server.createContext(), player.id);
    assert.deepEqual(await countApplications(server, announcementId), {
      submitted: 1,
    });
  });

  it('notifies open applicants when their club is erased', async () => {
    const {club, player} = await createApplication(server);
    await eraseData(server.createContext(), club.id);
    assert.deepEqual(await server.readNoticeKinds(player), [
      'applicationRejected',
    ]);
  });

  it("erases a club's announcements with their applications", async () => {
    const {club, announcementId, applicationId} = await createApplication(
      server,
      ['makeOffer'],
    );
    await eraseData(server.createContext(), club.id);
    for (const path of [
      `announcements/${announcementId}`,
      `applicationCounts/${announcementId}`,
      `applications/${applicationId}`,
    ]) {
      assert.equal(await server.readData(path), undefined, path);
    }
  });
});
