import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {doc, getDoc} from 'firebase/firestore';
import {PITCH_ADDRESS, postMatch} from '../../support/matches';
import {createTestServer} from '../../support/testServer';

async function setUpFullMatch(testContext) {
  const server = createTestServer(testContext);
  const [organiser, player, reserve] = await server.createUsers(3);
  const match = await postMatch(server, organiser, {
    missingCount: 1,
    approved: [player],
    pending: [reserve],
  });
  return {server, organiser, player, reserve, match, matchId: match.matchId};
}

describe('withdrawResponse', () => {
  it('reopens a full match', async testContext => {
    const {server, player, matchId} = await setUpFullMatch(testContext);

    await player.call('withdrawResponse', {matchId});

    const {state, approvedCount} = await server.readData(`matches/${matchId}`);
    assert.deepEqual({state, approvedCount}, {state: 'open', approvedCount: 0});
  });

  it('notifies the organiser and the reserves', async testContext => {
    const {server, organiser, player, reserve, matchId} =
      await setUpFullMatch(testContext);

    await player.call('withdrawResponse', {matchId});

    assert.ok(
      (await server.readNoticeKinds(organiser)).includes('playerWithdrew'),
    );
    assert.deepEqual(await server.readNoticeKinds(reserve), ['slotOpened']);
  });
});

describe('declineResponse', () => {
  it("ends a removed player's access to the address and the chat", async testContext => {
    const {server, organiser, player, matchId} =
      await setUpFullMatch(testContext);
    const addressRef = doc(
      server.createClientDb(player.id),
      `matches/${matchId}/private/address`,
    );
    assert.equal(
      (await getDoc(addressRef)).get('addressPrivate'),
      PITCH_ADDRESS,
    );

    await organiser.call('declineResponse', {matchId, playerId: player.id});

    await assert.rejects(getDoc(addressRef), {code: 'permission-denied'});
    const {items} = await player.call('listMyMatches', {period: 'upcoming'});
    assert.equal(items[0].addressPrivate, null);
    assert.deepEqual(
      (await server.readData(`conversations/${matchId}`)).memberIds,
      [organiser.id],
    );
  });

  it('is final for the declined player', async testContext => {
    const {organiser, reserve, matchId} = await setUpFullMatch(testContext);

    await organiser.call('declineResponse', {matchId, playerId: reserve.id});

    await reserve.call('withdrawResponse', {matchId});
    await assert.rejects(reserve.call('respondToMatch', {matchId}), {
      code: 'responseDeclined',
    });
  });
});

describe("the organiser's commands", () => {
  it('are refused to anyone else', async testContext => {
    const {player, reserve, match, matchId} = await setUpFullMatch(testContext);
    const expected = {code: 'matchNotAvailable'};

    await assert.rejects(
      reserve.call('approveResponse', {matchId, playerId: reserve.id}),
      expected,
    );
    await assert.rejects(
      reserve.call('declineResponse', {matchId, playerId: player.id}),
      expected,
    );
    await assert.rejects(reserve.call('listResponders', {matchId}), expected);
    await assert.rejects(player.call('editMatch', match), expected);
    await assert.rejects(player.call('cancelMatch', {matchId}), expected);
    await assert.rejects(player.call('repeatMatch', {matchId}), expected);
  });
});

describe('respondToMatch', () => {
  it('closes at kick-off', async testContext => {
    const {server, match, matchId} = await setUpFullMatch(testContext);
    const latePlayer = await server.createUser();

    server.setTime(match.startsAt);

    await assert.rejects(latePlayer.call('respondToMatch', {matchId}), {
      code: 'matchStarted',
    });
  });
});
