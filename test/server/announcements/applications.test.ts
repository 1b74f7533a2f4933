import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {LocalServer} from '../../../dev/server/localServer';
import {readStack} from '../../../dev/server/stack';
import {addDays, toTimestamp, toTurkeyDate} from '../../../domain/time';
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
import {countOutcomes} from '../../support/outcomes';
import {createSdkClient} from '../../support/sdkClient';
import {createTestServer} from '../../support/testServer';

const server = createTestServer();

describe('an application', () => {
  for (const [
    commandNames,
    state,
    lastEvent,
    playerNoticeKinds,
    clubNoticeKinds,
  ] of [
    [[], 'submitted', 'submit', [], []],
    [
      ['shortlistApplication'],
      'shortlisted',
      'shortlist',
      ['applicationShortlisted'],
      [],
    ],
    [
      ['shortlistApplication', 'makeOffer'],
      'offered',
      'offer',
      ['applicationOffered', 'applicationShortlisted'],
      [],
    ],
    [['rejectApplication'], 'rejected', 'reject', ['applicationRejected'], []],
    [['withdrawApplication'], 'withdrawn', 'withdraw', [], []],
    [
      ['makeOffer', 'acceptOffer'],
      'accepted',
      'accept',
      ['applicationOffered'],
      ['offerAccepted'],
    ],
    [
      ['makeOffer', 'declineOffer'],
      'rejected',
      'decline',
      ['applicationOffered'],
      ['offerDeclined'],
    ],
  ]) {
    it(`is ${state} after ${lastEvent}, with every command sent twice`, async () => {
      const {club, player, announcementId} = await createApplication(
        server,
        commandNames.flatMap(name => [name, name]),
      );
      const {
        items: [{application}],
      } = await player.call('listMyApplications', {});
      assert.deepEqual(
        [application.state, application.lastEvent],
        [state, lastEvent],
      );
      assert.deepEqual(await countApplications(server, announcementId), {
        [state]: 1,
      });
      assert.deepEqual(await server.readNoticeKinds(player), playerNoticeKinds);
      assert.deepEqual(await server.readNoticeKinds(club), [
        'applicationReceived',
        ...clubNoticeKinds,
      ]);
    });
  }

  it('is not reset by applying again', async () => {
    const {player, announcementId} = await createApplication(server, [
      'shortlistApplication',
    ]);
    await player.call('applyToAnnouncement', {announcementId});
    assert.deepEqual(await countApplications(server, announcementId), {
      shortlisted: 1,
    });
  });

  it('cannot be submitted again after a withdrawal', async () => {
    const {player, announcementId} = await createApplication(server, [
      'withdrawApplication',
    ]);
    await assert.rejects(player.call('applyToAnnouncement', {announcementId}), {
      code: 'alreadyApplied',
    });
  });

  it('cannot be withdrawn after an offer', async () => {
    await assert.rejects(
      createApplication(server, ['makeOffer', 'withdrawApplication']),
      {code: 'applicationAlreadyOffered'},
    );
  });

  it('is refused as the 51st of a day', async () => {
    const {club, player} = await createApplication(server);
    await server.db
      .doc(`rateCounters/${player.id}_applications`)
      .update({count: 50});
    await assert.rejects(
      player.call('applyToAnnouncement', {
        announcementId: await postAnnouncement(club),
      }),
      {code: 'rateLimited'},
    );
  });
});

describe('an offer', () => {
  it('puts the player on the roster when accepted', async () => {
    const {club, player} = await createApplication(server, [
      'makeOffer',
      'acceptOffer',
    ]);
    const {roster} = await club.call('getClubPage', {clubId: club.id});
    assert.deepEqual(
      roster.map(({profile}) => profile.userId),
      [player.id],
    );
  });

  it('cannot be accepted again to undo a removal from the roster', async () => {
    const {club, player, applicationId} = await createApplication(server, [
      'makeOffer',
      'acceptOffer',
    ]);
    await club.call('removeFromRoster', {playerId: player.id});
    await player.call('acceptOffer', {applicationId});
    assert.equal(
      await club.call('getRosterStatus', {playerId: player.id}),
      'none',
    );
  });

  it('cannot be rewritten', async () => {
    const {club, applicationId} = await createApplication(server, [
      'makeOffer',
    ]);
    await assert.rejects(
      club.call('makeOffer', {applicationId, note: 'Another note'}),
      {code: 'applicationAlreadyOffered'},
    );
  });

  it('cannot reach a player who has blocked the club', async () => {
    const {club, player, applicationId} = await createApplication(server);
    await player.call('blockUser', {userId: club.id});
    await assert.rejects(club.call('makeOffer', {applicationId}), {
      code: 'profileNotAvailable',
    });
  });

  it('may hold no phone number', async () => {
    const {club, applicationId} = await createApplication(server);
    await assert.rejects(
      club.call('makeOffer', {
        applicationId,
        trialPlace: 'Call 0532 123 45 67',
      }),
      {code: 'textHasContactDetails', field: 'trialPlace'},
    );
  });

  it('may hold no social handle when it is made to a minor', async () => {
    const {club, applicationId} = await createApplication(server, [], {
      age: 16,
    });
    await assert.rejects(
      club.call('makeOffer', {applicationId, note: 'Write to @coach_ali'}),
      {code: 'textHasSocialHandle', field: 'note'},
    );
  });

  it("is mailed once to a minor's guardian, with its trial and note", async testContext => {
    const mailServer = createTestServer(testContext);
    const {club, player, applicationId} = await createApplication(
      mailServer,
      [],
      {age: 16},
    );
    const trialAt = toTimestamp(
      addDays(toTurkeyDate(mailServer.getTime()), 3),
      '18:30',
    );
    const input = {
      applicationId,
      trialAt,
      trialPlace: 'Sahil Tesisleri',
      note: 'Bring your boots.',
    };
    await club.call('makeOffer', input);
    await club.call('makeOffer', input);
    await mailServer.runBackgroundWork();
    const mails = mailServer
      .getMailsTo(`veli.${player.email}`)
      .filter(({subject}) => subject.includes('offer'));
    assert.equal(mails.length, 1);
    assert.match(
      mails[0].text,
      /Unverified club: Martıburnu SK.*18:30.*Sahil Tesisleri.*Bring your boots/s,
    );
  });
});

describe("a club's applicants", () => {
  let club, player, announcementId, applicationId, otherClub, otherPlayer;
  before(async () => {
    ({club, player, announcementId, applicationId} = await createApplication(
      server,
      [],
      {age: 16},
    ));
    [otherClub, otherPlayer] = await Promise.all([
      createClub(server),
      server.createUser(),
    ]);
    await applyAndRun({club, announcementId}, otherPlayer, [
      'shortlistApplication',
    ]);
    const blocker = await server.createUser();
    await applyAndRun({club, announcementId}, blocker);
    await blocker.call('blockUser', {userId: club.id});
  });

  it('are listed newest first, without a player who has blocked the club', async () => {
    const {items} = await club.call('listApplicants', {announcementId});
    assert.deepEqual(
      items.map(({profile}) => profile.userId),
      [otherPlayer.id, player.id],
    );
  });

  it('can be filtered by state', async () => {
    const {items} = await club.call('listApplicants', {
      announcementId,
      state: 'shortlisted',
    });
    assert.deepEqual(
      items.map(({profile}) => profile.userId),
      [otherPlayer.id],
    );
  });

  it('have an age, but no birth date or e-mail address', async () => {
    const page = await club.call('listApplicants', {announcementId});
    assert.deepEqual(
      page.items.map(({age}) => age),
      [25, 16],
    );
    assert.doesNotMatch(JSON.stringify(page), /\d{4}-\d{2}-\d{2}|@/);
  });

  it('are counted for that club only', async () => {
    const items = await Promise.all(
      [club, otherClub, player].map(user =>
        user.call('getAnnouncement', {announcementId}),
      ),
    );
    assert.deepEqual(
      items.map(({counts}) => counts && counts.shortlisted),
      [1, null, null],
    );
  });

  for (const name of [
    'shortlistApplication',
    'makeOffer',
    'rejectApplication',
  ]) {
    it(`are closed to another club's ${name}`, () =>
      assert.rejects(otherClub.call(name, {applicationId}), {
        code: 'applicationNotAvailable',
      }));
    it(`cannot run ${name} themselves`, () =>
      assert.rejects(player.call(name, {applicationId}), {
        code: 'permissionDenied',
      }));
  }

  for (const [name, input] of Object.entries({
    listApplicants: {},
    closeAnnouncement: {},
    editAnnouncement: ANNOUNCEMENT_DETAILS,
  })) {
    it(`are closed to another club's ${name}`, () =>
      assert.rejects(otherClub.call(name, {...input, announcementId}), {
        code: 'announcementNotAvailable',
      }));
  }

  for (const name of ['withdrawApplication', 'acceptOffer', 'declineOffer']) {
    it(`are closed to another player's ${name}`, () =>
      assert.rejects(otherPlayer.call(name, {applicationId}), {
        code: 'applicationNotAvailable',
      }));
  }
});

describe('simultaneous commands', () => {
  const sharedServer = new LocalServer(readStack());
  let club, player, clubClient, playerClient;
  before(async () => {
    [club, player] = await Promise.all([
      createClub(sharedServer, {city: 'Artvin'}),
      sharedServer.createUser({city: 'Artvin'}),
    ]);
    [clubClient, playerClient] = await Promise.all(
      [club, player].map(({id}) => createSdkClient(sharedServer, id)),
    );
  });
  after(() =>
    Promise.all([
      clubClient.close(),
      playerClient.close(),
      sharedServer.close(),
    ]),
  );

  async function prepareApplication(commandNames) {
    const announcementId = await postAnnouncement(club, {city: 'Artvin'});
    return {
      announcementId,
      applicationId: await applyAndRun(
        {club, announcementId},
        player,
        commandNames,
      ),
    };
  }

  /** Asserts that the outcomes of `calls` are a key of `countsByOutcomes`, and that the applications match its value. */
  async function assertSerialResult(announcementId, calls, countsByOutcomes) {
    const results = await Promise.allSettled(calls);
    const outcomes = results
      .map(({status, reason}) =>
        status === 'fulfilled' ? 'success' : reason.code,
      )
      .join(' ');
    const counts = await countApplications(sharedServer, announcementId);
    assert.deepEqual(
      {outcomes, counts},
      {outcomes, counts: countsByOutcomes[outcomes]},
    );
    return counts;
  }

  it('leave no open application when 8 players apply while the announcement closes', async testContext => {
    const announcementId = await postAnnouncement(club, {city: 'Artvin'});
    const clients = await Promise.all(
      Array.from({length: 8}, async () => {
        const {id} = await sharedServer.createUser({city: 'Artvin'});
        return createSdkClient(sharedServer, id);
      }),
    );
    testContext.after(() => Promise.all(clients.map(client => client.close())));
    const sendApplication = client =>
      client.call('applyToAnnouncement', {announcementId});

    const earlyApplications = clients.slice(0, 2).map(sendApplication);
    const closing = clubClient.call('closeAnnouncement', {announcementId});
    const lateApplications = clients.slice(2).map(sendApplication);
    const [{success = 0, announcementClosed = 0}] = await Promise.all([
      countOutcomes([...earlyApplications, ...lateApplications]),
      closing,
    ]);

    assert.equal(success + announcementClosed, 8);
    assert.deepEqual(
      {rejected: 0, ...(await countApplications(sharedServer, announcementId))},
      {rejected: success},
    );
  });

  it('let exactly one of a withdrawal and an offer succeed', async () => {
    const {announcementId, applicationId} = await prepareApplication([]);
    // In-process calls interleave their reads. The emulator's callable can run these two in turn.
    await assertSerialResult(
      announcementId,
      [
        player.call('withdrawApplication', {applicationId}),
        club.call('makeOffer', {applicationId}),
      ],
      {
        'success applicationWithdrawn': {withdrawn: 1},
        'applicationAlreadyOffered success': {offered: 1},
      },
    );
  });

  it('add the player to the roster only if the acceptance precedes the closing', async () => {
    const {announcementId, applicationId} = await prepareApplication([
      'makeOffer',
    ]);
    const counts = await assertSerialResult(
      announcementId,
      [
        playerClient.call('acceptOffer', {applicationId}),
        clubClient.call('closeAnnouncement', {announcementId}),
      ],
      {
        'success success': {accepted: 1},
        'announcementClosed success': {rejected: 1},
      },
    );
    assert.equal(
      await club.call('getRosterStatus', {playerId: player.id}),
      counts.accepted ? 'member' : 'none',
    );
  });

  it('create one application from a double tap', async () => {
    const announcementId = await postAnnouncement(club, {city: 'Artvin'});
    await assertSerialResult(
      announcementId,
      [
        playerClient.call('applyToAnnouncement', {announcementId}),
        playerClient.call('applyToAnnouncement', {announcementId}),
      ],
      {'success success': {submitted: 1}},
    );
  });
});
