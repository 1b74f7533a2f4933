import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {runTriggers} from '../../../functions/src/runtime/triggers';
import {
  createMatchInput,
  PITCH_ADDRESS,
  playMatch,
  postMatch,
} from '../../support/matches';
import {suspendAccount} from '../../support/messages';
import {findInboxItem} from '../../support/notices';
import {createTestServer} from '../../support/testServer';

async function setUpMatch(testContext, playerOptions = {}) {
  const server = createTestServer(testContext);
  const [organiser, player] = await Promise.all([
    server.createUser(),
    server.createUser(playerOptions),
  ]);
  const match = await postMatch(server, organiser, {approved: [player]});
  const readMatch = () => server.readData(`matches/${match.matchId}`);
  const runSweepAt = offsetMs => {
    server.setTime(match.startsAt + offsetMs);
    return server.runSweep();
  };
  return {
    server,
    organiser,
    player,
    match,
    matchId: match.matchId,
    readMatch,
    runSweepAt,
  };
}

describe('createMatch', () => {
  const invalidInputs = [
    [{missingCount: 0}, 'missingCountInvalid', 'missingCount'],
    [{missingCount: 11}, 'missingCountInvalid', 'missingCount'],
    [{startsAt: 1}, 'matchInPast', 'date'],
    [
      {addressPrivate: 'Saha, 0532 000 12 21'},
      'textHasContactDetails',
      'addressPrivate',
    ],
  ];
  for (const [overrides, code, field] of invalidInputs) {
    it(`refuses ${JSON.stringify(overrides)}`, async testContext => {
      const server = createTestServer(testContext);
      const organiser = await server.createUser();

      await assert.rejects(
        organiser.call('createMatch', createMatchInput(server, overrides)),
        {code, field},
      );
    });
  }

  it('changes nothing on a replay', async testContext => {
    const {organiser, match, readMatch} = await setUpMatch(testContext);
    const expected = await readMatch();

    assert.deepEqual(await organiser.call('createMatch', match), {
      isCreated: false,
    });

    assert.deepEqual(await readMatch(), expected);
  });
});

describe('the triggers', () => {
  it('ignore the deletion of a document that did not exist', async testContext => {
    const server = createTestServer(testContext);
    const event = {
      documentId: 'first_second',
      before: undefined,
      after: undefined,
    };

    await assert.doesNotReject(
      runTriggers(server.createContext(), 'follows', event),
    );
  });
});

describe('the sweep', () => {
  it('marks a match as played 3 hours after kick-off', async testContext => {
    const {readMatch, runSweepAt} = await setUpMatch(testContext);

    await runSweepAt(3 * HOUR_MS - MINUTE_MS);
    assert.equal((await readMatch()).state, 'open');

    await runSweepAt(3 * HOUR_MS);
    assert.equal((await readMatch()).state, 'played');
  });

  it('counts a played match once for the organiser and each approved player', async testContext => {
    const {server, organiser, player, runSweepAt} =
      await setUpMatch(testContext);

    await runSweepAt(3 * HOUR_MS);
    await runSweepAt(4 * HOUR_MS);

    for (const {id} of [organiser, player]) {
      assert.equal(
        (await server.readData(`profiles/${id}`)).playedMatchCount,
        1,
      );
    }
  });

  it('never marks a cancelled match as played', async testContext => {
    const {organiser, matchId, readMatch, runSweepAt} =
      await setUpMatch(testContext);
    await organiser.call('cancelMatch', {matchId});

    await runSweepAt(DAY_MS);

    assert.equal((await readMatch()).state, 'cancelled');
  });

  it('reminds approved players 3 hours before kick-off', async testContext => {
    const {server, player, runSweepAt} = await setUpMatch(testContext);

    await runSweepAt(-3 * HOUR_MS - MINUTE_MS);
    assert.deepEqual(await server.readNoticeKinds(player), [
      'responseApproved',
    ]);

    await runSweepAt(-3 * HOUR_MS);
    assert.deepEqual(await server.readNoticeKinds(player), [
      'matchReminder',
      'responseApproved',
    ]);
  });
});

describe('editMatch', () => {
  it('asks players to confirm again after a change of time', async testContext => {
    const {server, organiser, player, match, matchId} =
      await setUpMatch(testContext);
    server.setTime(match.startsAt - HOUR_MS);
    await player.call('confirmAttendance', {matchId});

    await organiser.call('editMatch', {
      ...match,
      startsAt: match.startsAt + HOUR_MS,
    });

    assert.equal(
      (await server.readData(`matches/${matchId}/responses/${player.id}`))
        .isConfirmed,
      false,
    );
    assert.ok((await server.readNoticeKinds(player)).includes('matchChanged'));
  });
});

describe("a minor player's guardian", () => {
  it('is mailed the time and neighbourhood, never the address', async testContext => {
    const {server, organiser, player, match} = await setUpMatch(testContext, {
      age: 16,
    });

    await organiser.call('editMatch', {...match, neighbourhood: 'Moda'});
    await server.runBackgroundWork();

    const text = server
      .getMailsTo(`veli.${player.email}`)
      .map(mail => mail.text)
      .join('\n');
    assert.match(text, /approved for a match\.\n.*21:00 · Fikirtepe/);
    assert.match(text, /has changed\.\n.*21:00 · Moda/);
    assert.ok(!text.includes(PITCH_ADDRESS));
  });
});

describe('repeatMatch', () => {
  async function setUpRepeat(testContext) {
    const server = createTestServer(testContext);
    const [organiser, player] = await server.createUsers(2);
    const source = await playMatch(server, organiser, [player]);
    const {matchId} = await organiser.call('repeatMatch', {
      matchId: source.matchId,
    });
    return {server, organiser, player, source, matchId};
  }

  it('posts the match a week later, once', async testContext => {
    const {organiser, source, matchId} = await setUpRepeat(testContext);

    assert.deepEqual(
      await organiser.call('repeatMatch', {matchId: source.matchId}),
      {matchId},
    );

    const {match, addressPrivate} = await organiser.call(
      'getLatestOwnMatch',
      {},
    );
    assert.deepEqual(
      [match.id, match.startsAt, addressPrivate],
      [matchId, source.startsAt + 7 * DAY_MS, PITCH_ADDRESS],
    );
  });

  it('invites those who played without giving them the address', async testContext => {
    const {server, player} = await setUpRepeat(testContext);

    const {items} = await player.call('listMyMatches', {period: 'upcoming'});

    assert.deepEqual(
      items.map(({relation, addressPrivate}) => [relation, addressPrivate]),
      [['invited', null]],
    );
    assert.ok(
      (await server.readNoticeKinds(player)).includes('matchInvitation'),
    );
  });

  it('leaves the source among the past matches', async testContext => {
    const {player, source} = await setUpRepeat(testContext);

    const {items} = await player.call('listMyMatches', {period: 'past'});

    assert.deepEqual(
      items.map(({match}) => match.id),
      [source.matchId],
    );
  });

  it('shows the organiser who has played with them before', async testContext => {
    const {organiser, player, matchId} = await setUpRepeat(testContext);
    await player.call('respondToMatch', {matchId});

    const [{hasPlayedWithCaller, playedMatchCount}] = await organiser.call(
      'listResponders',
      {matchId},
    );

    assert.deepEqual(
      {hasPlayedWithCaller, playedMatchCount},
      {hasPlayedWithCaller: true, playedMatchCount: 1},
    );
  });
});

describe("a match link's page", () => {
  it('is the same for a real and an unknown match', async testContext => {
    const {server, matchId} = await setUpMatch(testContext);
    const webUrl = await server.startWeb();
    const readPage = async id =>
      (await (await fetch(`${webUrl}/m/${id}`)).text()).replaceAll(id, 'ID');

    const page = await readPage(matchId);

    assert.match(page, /href="verkac:\/\/m\/ID"/);
    assert.equal(page, await readPage('unknownMatch'));
  });
});

describe('the suspension of an approved player', () => {
  it('frees their slot and tells the organiser', async testContext => {
    const {server, organiser, player, readMatch} =
      await setUpMatch(testContext);

    await suspendAccount(server, player);
    await server.runBackgroundWork();

    assert.equal((await readMatch()).approvedCount, 0);
    assert.ok(await findInboxItem(organiser, 'playerWithdrew'));
  });
});

describe('the sweep', () => {
  it('processes the documents after one that fails', async testContext => {
    const {server, readMatch, runSweepAt} = await setUpMatch(testContext);
    await server.db.doc('matches/damaged').set({state: 'open', startsAt: 0});

    await assert.rejects(runSweepAt(3 * HOUR_MS));

    assert.equal((await readMatch()).state, 'played');
  });

  it('leaves a task whose store times out, and runs the later tasks', async testContext => {
    const {server, player, runSweepAt} = await setUpMatch(testContext);
    for (const id of ['first', 'second']) {
      await server.db.doc(`uploads/${id}`).set({deleteAt: 0});
    }
    const deleteBlob = testContext.mock.method(
      server.dependencies.media.blobStore,
      'deleteBlob',
      async () => {
        server.advanceTime(MINUTE_MS);
        throw new Error('timeout');
      },
    );

    await assert.rejects(runSweepAt(-HOUR_MS));

    assert.equal(deleteBlob.mock.callCount(), 1);
    assert.equal(server.getMailsTo(player.email).length, 1);
  });

  it('drops a guardian mail that could not be sent for two days', async testContext => {
    const {server, player, runSweepAt} = await setUpMatch(testContext, {
      age: 16,
    });

    await runSweepAt(2 * DAY_MS);

    assert.deepEqual(server.getMailsTo(`veli.${player.email}`), []);
  });
});
