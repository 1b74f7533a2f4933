import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {DAY_MS} from '../../../domain/time';
import {endorsementsPersonalData} from '../../../functions/src/endorsements/personalData';
import {addToRoster, createClub, verifyClub} from '../../support/clubs';
import {
  endorsePlayer,
  readEndorsement,
  readPoints,
  withdrawEndorsement,
} from '../../support/endorsements';
import {playMatch, postMatch} from '../../support/matches';
import {createEstablishedUsers, eraseAreaData} from '../../support/profiles';
import {createTestServer} from '../../support/testServer';

describe('an endorsement', () => {
  const server = createTestServer();
  let endorser, player;
  beforeEach(async () => {
    [endorser, player] = await createEstablishedUsers(server, 2);
  });

  async function endorseAndReadWeight(user) {
    await endorsePlayer(user, player);
    const {weight, playedTogether} = await readEndorsement(
      server,
      user,
      player,
    );
    return {weight, playedTogether};
  }

  it('weighs 1 while a shared match has not been played', async () => {
    await postMatch(server, endorser, {approved: [player]});
    assert.deepEqual(await endorseAndReadWeight(endorser), {
      weight: 1,
      playedTogether: false,
    });
  });

  it('weighs 2 after a played match', async () => {
    await playMatch(server, endorser, [player]);
    assert.deepEqual(await endorseAndReadWeight(endorser), {
      weight: 2,
      playedTogether: true,
    });
  });

  it('weighs 2 on a shared roster', async () => {
    const club = await createClub(server);
    await addToRoster(club, endorser);
    await addToRoster(club, player);
    assert.deepEqual(await endorseAndReadWeight(endorser), {
      weight: 2,
      playedTogether: true,
    });
  });

  it("weighs 1.5 from a verified club, even for the club's own player", async () => {
    const club = await createClub(server);
    await verifyClub(server, club);
    await addToRoster(club, player);
    assert.deepEqual(await endorseAndReadWeight(club), {
      weight: 1.5,
      playedTogether: false,
    });
  });

  it('is refused from an unverified club', async () =>
    assert.rejects(endorsePlayer(await createClub(server), player), {
      code: 'endorserClubUnverified',
    }));

  it('is refused for oneself', () =>
    assert.rejects(endorsePlayer(player, player), {code: 'selfEndorsement'}));

  it('is refused for a club', async () =>
    assert.rejects(endorsePlayer(endorser, await createClub(server)), {
      code: 'profileNotAvailable',
    }));

  it('is refused with four attributes', () =>
    assert.rejects(
      endorsePlayer(endorser, player, ['speed', 'passer', 'header', 'vision']),
      {code: 'tooManyAttributes'},
    ));

  it('is refused from a blocked user', async () => {
    await player.call('blockUser', {userId: endorser.id});
    await assert.rejects(endorsePlayer(endorser, player), {
      code: 'profileNotAvailable',
    });
  });

  it('is refused after 50 in a day', async () => {
    await server.db.doc(`rateCounters/${endorser.id}_endorsements`).set({
      subjectId: endorser.id,
      count: 49,
      expiresAt: server.getTime() + DAY_MS,
    });
    await endorsePlayer(endorser, player);
    await assert.rejects(endorsePlayer(endorser, player), {
      code: 'rateLimited',
    });
  });

  it('counts a repeated attribute once', async () => {
    await endorsePlayer(endorser, player, ['speed', 'speed', 'speed']);
    assert.deepEqual(await readPoints(server, player), {speed: 1});
  });

  it("replaces the endorser's earlier one", async () => {
    await endorsePlayer(endorser, player, ['speed', 'passer']);
    await endorsePlayer(endorser, player, ['passer', 'header']);
    assert.deepEqual(await readPoints(server, player), {passer: 1, header: 1});
  });

  it('can be withdrawn after the player has blocked the endorser', async () => {
    await endorsePlayer(endorser, player);
    await player.call('blockUser', {userId: endorser.id});
    await withdrawEndorsement(endorser, player);
    assert.deepEqual(await readPoints(server, player), {});
  });

  it('notifies the player and nobody else', async () => {
    await endorsePlayer(endorser, player);
    const {docs} = await server.db
      .collection('notices')
      .where('actorId', '==', endorser.id)
      .get();
    assert.deepEqual(
      docs.map(notice => [notice.get('kind'), notice.get('recipientId')]),
      [['endorsementReceived', player.id]],
    );
  });

  it('is listed with its endorser to the player', async () => {
    await endorsePlayer(endorser, player);
    const {items} = await player.call('listReceivedEndorsements', {});
    assert.deepEqual(
      items.map(item => [item.endorser.userId, item.attributes]),
      [[endorser.id, ['passer']]],
    );
  });

  it('is unknown to a third user', async () => {
    await endorsePlayer(endorser, player);
    const thirdUser = await server.createUser();

    assert.deepEqual(
      (await thirdUser.call('getGivenEndorsement', {playerId: player.id}))
        .attributes,
      [],
    );
    assert.deepEqual(
      (await thirdUser.call('listReceivedEndorsements', {})).items,
      [],
    );
  });

  it("leaves no trace of the endorser on the player's profile", async () => {
    await endorsePlayer(endorser, player);
    assert.ok(
      !JSON.stringify(await server.readData(`profiles/${player.id}`)).includes(
        endorser.id,
      ),
    );
  });

  it("is in both users' data exports", async () => {
    await endorsePlayer(endorser, player);
    const endorsement = await readEndorsement(server, endorser, player);
    const exportData = user =>
      endorsementsPersonalData.exportData(server.createContext(), user.id);

    assert.deepEqual(await exportData(endorser), {
      endorsementsGiven: [endorsement],
      endorsementsReceived: [],
    });
    assert.deepEqual(await exportData(player), {
      endorsementsGiven: [],
      endorsementsReceived: [endorsement],
    });
  });

  it('loses its points once when its endorser is erased twice', async () => {
    const [otherEndorser] = await createEstablishedUsers(server, 1);
    await endorsePlayer(otherEndorser, player);
    await endorsePlayer(endorser, player);
    await eraseAreaData(server, endorsementsPersonalData, endorser);
    await eraseAreaData(server, endorsementsPersonalData, endorser);

    assert.deepEqual(await readPoints(server, player), {passer: 1});
  });

  it('leaves no document when the player is erased', async () => {
    await endorsePlayer(endorser, player);
    await eraseAreaData(server, endorsementsPersonalData, player);

    for (const path of [
      `profiles/${player.id}/endorsements/${endorser.id}`,
      `endorsementRecords/${endorser.id}_${player.id}`,
      `endorsementReceipts/${player.id}`,
    ]) {
      assert.equal(await server.readData(path), undefined, path);
    }
  });
});
