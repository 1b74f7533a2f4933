import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {DAY_MS} from '../../../domain/time';
import {createMatchInput, getTomorrow, postMatch} from '../../support/matches';
import {createTestServer} from '../../support/testServer';

async function listMatchIds(server, viewer, filter = {}) {
  const {items} = await viewer.call('listMatches', {
    date: getTomorrow(server),
    city: 'İstanbul',
    ...filter,
  });
  return items.map(({match}) => match.id).sort();
}

describe('listMatches filters', () => {
  const server = createTestServer();
  const viewers = {};

  before(async () => {
    const [organiser, player] = await server.createUsers(2);
    viewers.adult = await server.createUser();
    viewers.minor = await server.createUser({age: 16});
    const {startsAt} = createMatchInput(server);
    const matches = {
      plain: {},
      keeper: {keeperCount: 1},
      moda: {neighbourhood: 'Moda'},
      uskudar: {district: 'Üsküdar'},
      full: {missingCount: 1, approved: [player]},
      later: {startsAt: startsAt + DAY_MS},
      ankara: {city: 'Ankara', district: 'Çankaya'},
      cancelled: {},
      hidden: {},
    };
    for (const [matchId, overrides] of Object.entries(matches)) {
      await postMatch(server, organiser, {matchId, ...overrides});
    }
    await organiser.call('cancelMatch', {matchId: 'cancelled'});
    await server.db.doc('matches/hidden').update({hidden: true});
  });

  const FILTERS = [
    {filter: {districts: ['Kadıköy', 'Şişli']}, excludedIds: ['uskudar']},
    {filter: {neighbourhood: ' FİKİRTEPE Mah.'}, excludedIds: ['moda']},
    {
      filter: {isKeeperOnly: true},
      excludedIds: ['full', 'moda', 'plain', 'uskudar'],
    },
    {filter: {includesFull: false}, excludedIds: ['full']},
  ];
  const combinations = FILTERS.reduce(
    (subsets, item) => subsets.flatMap(subset => [subset, [...subset, item]]),
    [[]],
  );

  for (const combination of combinations) {
    const filter = Object.assign(
      {includesFull: true},
      ...combination.map(item => item.filter),
    );
    const excludedIds = combination.flatMap(item => item.excludedIds);
    const expectedIds = ['full', 'keeper', 'moda', 'plain', 'uskudar'].filter(
      id => !excludedIds.includes(id),
    );

    it(`applies ${JSON.stringify(filter)}`, async () => {
      assert.deepEqual(
        await listMatchIds(server, viewers.adult, filter),
        expectedIds,
      );
      assert.deepEqual(
        await listMatchIds(server, viewers.minor, filter),
        expectedIds,
      );
    });
  }
});

describe('listMatches', () => {
  it('pages through matches with the same kick-off time', async testContext => {
    const server = createTestServer(testContext);
    const organisers = await server.createUsers(21);
    await Promise.all(
      organisers.map(organiser => postMatch(server, organiser)),
    );
    const filter = {date: getTomorrow(server), city: 'İstanbul'};

    const firstPage = await organisers[0].call('listMatches', filter);
    const lastPage = await organisers[0].call('listMatches', {
      ...filter,
      cursor: firstPage.nextCursor,
    });

    assert.equal(
      new Set(
        [...firstPage.items, ...lastPage.items].map(({match}) => match.id),
      ).size,
      21,
    );
    assert.equal(lastPage.nextCursor, null);
  });
});

describe("a minor's match", () => {
  async function setUpMinorMatch(testContext) {
    const server = createTestServer(testContext);
    const [organiser, minor] = await server.createUsers(2, {age: 17});
    const adult = await server.createUser();
    const {matchId} = await postMatch(server, organiser);
    return {server, organiser, minor, adult, matchId};
  }

  it('is listed to minors only', async testContext => {
    const {server, minor, adult, matchId} = await setUpMinorMatch(testContext);

    assert.deepEqual(await listMatchIds(server, minor), [matchId]);
    assert.deepEqual(await listMatchIds(server, adult), []);
  });

  it("takes an adult's response only with mutual following", async testContext => {
    const {server, organiser, adult, matchId} =
      await setUpMinorMatch(testContext);
    await server.createFollow(adult, organiser);
    await assert.rejects(adult.call('respondToMatch', {matchId}), {
      code: 'matchNotAvailable',
    });

    await server.createFollow(organiser, adult);
    await adult.call('respondToMatch', {matchId});

    assert.equal(
      (await server.readData(`matches/${matchId}`)).responseCount,
      1,
    );
  });

  it('is listed to adults once its organiser is 18', async testContext => {
    const {server, organiser, adult} = await setUpMinorMatch(testContext);
    const {adultAt} = await server.readData(`users/${organiser.id}`);
    server.setTime(adultAt - DAY_MS);
    const {matchId} = await postMatch(server, organiser, {
      startsAt: adultAt + DAY_MS,
    });
    await server.runBackgroundWork();

    server.setTime(adultAt);
    await server.runSweep();
    await server.runBackgroundWork();

    assert.deepEqual(await listMatchIds(server, adult), [matchId]);
  });
});
