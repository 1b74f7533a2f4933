import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {generateId} from '../../../dev/server/localServer';
import {DAY_MS} from '../../../domain/time';
import {clubsPersonalData} from '../../../functions/src/clubs/personalData';
import {
  readConfirmedClubIds,
  readCurrentClubIds,
  readRosterPeerIds,
} from '../../../functions/src/clubs/rosterQueries';
import {addToRoster, createClub, postAnnouncement} from '../../support/clubs';
import {createTestServer} from '../../support/testServer';

const server = createTestServer();

async function createPair(playerOptions = {}, targetServer = server) {
  const [club, player] = await Promise.all([
    createClub(targetServer),
    targetServer.createUser(playerOptions),
  ]);
  const [clubId, playerId] = [club.id, player.id];
  return {
    club,
    player,
    clubId,
    playerId,
    readStatus: () => club.call('getRosterStatus', {playerId}),
  };
}

function seedLinks(count, pair) {
  const batch = server.db.batch();
  for (let index = 0; index < count; index++) {
    const link = {
      clubId: generateId(),
      playerId: generateId(),
      ...pair,
      since: '2026-01-01',
      isCurrent: true,
    };
    batch.set(
      server.db.doc(`rosterLinks/${link.clubId}_${link.playerId}`),
      link,
    );
  }
  return batch.commit();
}

describe('a roster invitation', () => {
  it('is listed for both sides while it is pending', async () => {
    const {club, player, clubId, playerId} = await createPair();
    await club.call('inviteToRoster', {playerId});
    const lists = await Promise.all(
      [club, player].map(user => user.call('listRosterInvitations', {})),
    );
    assert.deepEqual(
      lists.map(list => list.map(({userId}) => userId)),
      [[playerId], [clubId]],
    );
  });

  it('becomes a roster link when accepted', async () => {
    const {club, player, readStatus} = await createPair();
    await addToRoster(club, player);
    assert.equal(await readStatus(), 'member');
    assert.deepEqual(await player.call('listRosterInvitations', {}), []);
    assert.deepEqual(await server.readNoticeKinds(club), ['rosterJoined']);
  });

  it('is needed to join', async () => {
    const {player, clubId} = await createPair();
    await assert.rejects(player.call('acceptRosterInvitation', {clubId}), {
      code: 'rosterInvitationNotPending',
    });
  });

  it('cannot be accepted after it is cancelled', async () => {
    const {club, player, clubId, playerId} = await createPair();
    await club.call('inviteToRoster', {playerId});
    await club.call('cancelRosterInvitation', {playerId});
    await assert.rejects(player.call('acceptRosterInvitation', {clubId}), {
      code: 'rosterInvitationNotPending',
    });
  });

  it('can be sent again only 30 days after it is declined', async () => {
    const {club, player, clubId, playerId, readStatus} = await createPair();
    await club.call('inviteToRoster', {playerId});
    await player.call('declineRosterInvitation', {clubId});
    await club.call('cancelRosterInvitation', {playerId});
    server.advanceTime(29 * DAY_MS);
    await assert.rejects(club.call('inviteToRoster', {playerId}), {
      code: 'rosterInvitationDeclined',
    });
    server.advanceTime(DAY_MS);
    await club.call('inviteToRoster', {playerId});
    assert.equal(await readStatus(), 'invited');
  });

  it('cannot be sent to another club', async () => {
    const {club, playerId} = await createPair({accountType: 'club'});
    await assert.rejects(club.call('inviteToRoster', {playerId}), {
      code: 'profileNotAvailable',
    });
  });

  it('cannot be sent by a hidden club', async () => {
    const {club, playerId} = await createPair();
    await server.db.doc(`profiles/${club.id}`).update({hidden: true});
    await assert.rejects(club.call('inviteToRoster', {playerId}), {
      code: 'clubHidden',
    });
  });

  it('cannot be sent to a minor who does not follow the club', async () => {
    const {club, player, playerId} = await createPair({age: 16});
    await server.createFollow(club, player);
    await assert.rejects(club.call('inviteToRoster', {playerId}), {
      code: 'rosterInvitationNeedsFollow',
    });
  });

  it("is mailed to a minor's guardian once, although it is cancelled and sent again", async testContext => {
    const mailServer = createTestServer(testContext);
    const {club, player, playerId} = await createPair({age: 16}, mailServer);
    await mailServer.createFollow(player, club);
    for (const name of [
      'inviteToRoster',
      'cancelRosterInvitation',
      'inviteToRoster',
    ]) {
      await club.call(name, {playerId});
    }
    await mailServer.runBackgroundWork();
    assert.equal(
      mailServer
        .getMailsTo(`veli.${player.email}`)
        .filter(({subject}) => subject.includes('roster')).length,
      1,
    );
  });

  it('cannot add a 201st player', async () => {
    const {club, player, clubId} = await createPair();
    await seedLinks(200, {clubId});
    await assert.rejects(addToRoster(club, player), {code: 'rosterFull'});
  });

  it('cannot add an 11th club', async () => {
    const {club, player, playerId} = await createPair();
    await seedLinks(10, {playerId});
    await assert.rejects(addToRoster(club, player), {code: 'tooManyRosters'});
  });
});

describe('a roster link', () => {
  const endings = {
    'the player leaves': ({player, clubId}) =>
      player.call('leaveRoster', {clubId}),
    'the club removes the player': ({club, playerId}) =>
      club.call('removeFromRoster', {playerId}),
    'the player blocks the club': ({player, clubId}) =>
      player.call('blockUser', {userId: clubId}),
    'the club blocks the player': ({club, playerId}) =>
      club.call('blockUser', {userId: playerId}),
  };
  for (const [description, endLink] of Object.entries(endings)) {
    it(`becomes a past link when ${description}`, async () => {
      const pair = await createPair();
      await addToRoster(pair.club, pair.player);
      await endLink(pair);
      assert.deepEqual(await readCurrentClubIds(server.db, pair.playerId), []);
      assert.deepEqual(
        await readConfirmedClubIds(server.db, pair.playerId, [
          pair.clubId,
          'other',
        ]),
        new Set([pair.clubId]),
      );
    });
  }

  it('cannot be restored with the invitation that created it', async () => {
    const {club, player, clubId, playerId} = await createPair();
    await addToRoster(club, player);
    await club.call('removeFromRoster', {playerId});
    await assert.rejects(player.call('acceptRosterInvitation', {clubId}), {
      code: 'rosterInvitationNotPending',
    });
  });

  it("is part of the player's data export", async () => {
    const {club, player, clubId} = await createPair();
    await addToRoster(club, player);
    const {rosterLinks} = await clubsPersonalData.exportData(
      server.createContext(),
      player.id,
    );
    assert.deepEqual(
      rosterLinks.map(link => link.clubId),
      [clubId],
    );
  });

  for (const side of ['club', 'player']) {
    it(`is erased with the ${side}`, async () => {
      const pair = await createPair();
      await addToRoster(pair.club, pair.player);
      await clubsPersonalData.eraseData(server.createContext(), pair[side].id);
      assert.equal(
        await server.readData(`rosterLinks/${pair.clubId}_${pair.playerId}`),
        undefined,
      );
    });
  }
});

describe('a roster with a minor', () => {
  const users = {visitor: {call: server.createCaller(null)}};
  let webUrl;
  before(async () => {
    const userOptions = {
      manager: {accountType: 'club', displayName: 'Martı <b>SK</b>'},
      teammate: {displayName: 'Burak Şahin'},
      minorMember: {age: 16, displayName: 'Arda Gündüz'},
      followedAdult: {},
      followingAdult: {},
      formerTeammate: {},
      otherMinor: {age: 17},
      pendingMinor: {age: 17, isConsentPending: true},
      otherClub: {accountType: 'club'},
    };
    for (const [name, options] of Object.entries(userOptions)) {
      users[name] = await server.createUser(options);
    }
    const {manager, teammate, minorMember, formerTeammate} = users;
    await server.createFollow(minorMember, manager);
    for (const player of [teammate, minorMember, formerTeammate]) {
      await addToRoster(manager, player);
    }
    await server.db.doc(`follows/${minorMember.id}_${manager.id}`).delete();
    await server.createFollow(minorMember, users.followedAdult);
    await server.createFollow(users.followingAdult, minorMember);
    await formerTeammate.call('leaveRoster', {clubId: manager.id});
    await postAnnouncement(manager, {description: 'We train by the sea.'});
    webUrl = await server.startWeb();
  });

  for (const [name, isShown] of Object.entries({
    manager: true,
    teammate: true,
    followedAdult: true,
    otherMinor: true,
    followingAdult: false,
    formerTeammate: false,
    pendingMinor: false,
    otherClub: false,
    visitor: false,
  })) {
    it(`${isShown ? 'shows the minor to' : 'hides the minor from'} ${name}`, async () => {
      const page = await users[name].call('getClubPage', {
        clubId: users.manager.id,
      });
      assert.equal(page.roster.length, isShown ? 2 : 1);
      assert.equal(
        JSON.stringify(page).includes(users.minorMember.id),
        isShown,
      );
    });
  }

  it('makes its current members the peers of a member and of the club', async () => {
    const otherIds = [
      users.minorMember.id,
      users.formerTeammate.id,
      users.otherMinor.id,
    ];
    for (const {id} of [users.manager, users.teammate]) {
      assert.deepEqual(
        await readRosterPeerIds(server.db, id, otherIds),
        new Set([users.minorMember.id]),
      );
    }
  });

  describe('on the public page', () => {
    const fetchPage = clubId => fetch(`${webUrl}/c/${clubId}?lang=en`);
    let markup;
    before(async () => {
      markup = await (await fetchPage(users.manager.id)).text();
    });

    it('shows the adults and the open announcements', () => {
      assert.match(markup, /We train by the sea.*Burak Şahin/s);
    });

    it("holds neither the minor's name nor their id", () => {
      assert.doesNotMatch(markup, new RegExp(`Arda|${users.minorMember.id}`));
    });

    it("escapes the club's name", () => {
      assert.ok(markup.includes('Martı &lt;b&gt;SK'));
      assert.ok(!markup.includes('<b>SK'));
    });

    it('gives the same 404 for a minor, a club that is closed to visitors and an unknown id', async () => {
      await server.db
        .doc(`profiles/${users.otherClub.id}`)
        .update({openToVisitors: false});
      const responses = await Promise.all(
        [users.minorMember.id, users.otherClub.id, 'unknown', 'not_an_id'].map(
          fetchPage,
        ),
      );
      const bodies = await Promise.all(
        responses.map(response => response.text()),
      );
      assert.deepEqual(
        responses.map(({status}) => status),
        [404, 404, 404, 404],
      );
      assert.equal(new Set(bodies).size, 1);
      assert.match(bodies[0], /Profile not available\./);
    });
  });
});
