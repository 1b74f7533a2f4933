import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {writeProfileDetails} from '../../../dev/server/profiles';
import {getBadge} from '../../../domain/endorsements/playStyle';
import {ATTRIBUTES} from '../../../domain/endorsements/types';
import {DAY_MS} from '../../../domain/time';
import {scoutingPersonalData} from '../../../functions/src/scouting/personalData';
import {addToRoster, createClub} from '../../support/clubs';
import {countReads, writeDocuments} from '../../support/documents';
import {endorsePlayer} from '../../support/endorsements';
import {
  createEstablishedUsers,
  eraseAreaData,
  readAllItems,
} from '../../support/profiles';
import {createTestServer} from '../../support/testServer';

async function scoutIds(club, filter = {}) {
  return (await readAllItems(club, 'scoutPlayers', filter)).map(
    ({profile}) => profile.userId,
  );
}

describe('scouting filters', () => {
  const server = createTestServer();
  /** Points rise with the index, so the expected order is the reverse of this list. */
  const players = Array.from({length: 27}, (_item, index) => ({
    id: `player${index}`,
    age: [16, 17, 18, 24, 25, 39, 52][index % 7],
    city: index % 4 === 0 ? 'Ankara' : 'İzmir',
    positions: index % 2 === 0 ? ['GK'] : ['ST', 'W'],
    attributes: ATTRIBUTES.filter(
      (_attribute, attributeIndex) => attributeIndex % 3 !== index % 3,
    ),
    points: index + 1,
  }));
  let club;

  /** Each player is on the roster of a club of their own, and each minor follows `club`. */
  before(async () => {
    club = await createClub(server);
    const account = await server.readData(`users/${club.id}`);
    const profile = await server.readData(`profiles/${club.id}`);
    await writeDocuments(
      server,
      players.flatMap(({id, age, city, positions, attributes, points}) => {
        const playStyle = Object.fromEntries(
          attributes.map(attribute => [
            attribute,
            {points, badge: getBadge(points)},
          ]),
        );
        return [
          [
            `users/${id}`,
            {
              ...account,
              id,
              role: 'player',
              birthDate: server.getBirthDate(age),
            },
          ],
          [
            `profiles/${id}`,
            {
              ...profile,
              userId: id,
              kind: 'player',
              isMinor: age < 18,
              city,
              positions,
              playStyle,
            },
          ],
          [
            `rosterLinks/${id}Club_${id}`,
            {
              clubId: `${id}Club`,
              playerId: id,
              since: '2026-01-01',
              isCurrent: true,
            },
          ],
        ];
      }),
    );
    await Promise.all(
      players
        .filter(({age}) => age < 18)
        .map(minor => server.createFollow(minor, club)),
    );
    await server.runBackgroundWork();
    await writeDocuments(
      server,
      players.map(({id}) => [
        `profiles/${id}Club`,
        {...profile, userId: `${id}Club`},
      ]),
    );
  });

  function getExpectedIds({
    city,
    position,
    minAge = 15,
    maxAge = 40,
    attribute,
  }) {
    return players
      .filter(player => !city || player.city === city)
      .filter(player => !position || player.positions.includes(position))
      .filter(
        player => player.age >= minAge && Math.min(player.age, 40) <= maxAge,
      )
      .filter(player => !attribute || player.attributes.includes(attribute))
      .map(({id}) => id)
      .reverse();
  }

  const filterMixes = [
    {city: 'İzmir'},
    {position: 'W'},
    {minAge: 17, maxAge: 24},
    {attribute: 'speed'},
  ].reduce(
    (mixes, filter) => mixes.flatMap(mix => [mix, {...mix, ...filter}]),
    [{}],
  );
  const otherFilters = [
    ...ATTRIBUTES.slice(1).map(attribute => ({attribute})),
    {minAge: 16},
    {maxAge: 39},
    {minAge: 40},
  ];
  for (const filter of [...filterMixes, ...otherFilters]) {
    it(`returns the matches of ${JSON.stringify(filter)}, best first`, async () => {
      const expectedIds = getExpectedIds(filter);
      assert.notEqual(expectedIds.length, 0);
      assert.deepEqual(await scoutIds(club, filter), expectedIds);
    });
  }

  it('returns ages and no birth date, in the cursor either', async () => {
    const page = await club.call('scoutPlayers', {});
    assert.equal(page.items[0].age, players.at(-1).age);
    assert.doesNotMatch(
      JSON.stringify(page) + Buffer.from(page.nextCursor, 'base64url'),
      /\d{4}-\d{2}-\d{2}|birth/i,
    );
  });

  it('refuses an inverted age range', () =>
    assert.rejects(scoutIds(club, {minAge: 24, maxAge: 17}), {
      code: 'ageRangeInvalid',
    }));

  it('refuses a player', async () =>
    assert.rejects(scoutIds(await server.createUser()), {
      code: 'permissionDenied',
    }));

  async function countPageReads(testContext, filter) {
    const {readCount} = await countReads(testContext, server, () =>
      club.call('scoutPlayers', filter),
    );
    return readCount;
  }

  it('reads at most 70 documents a page in every filter mix', async testContext => {
    const readCounts = [];
    for (const filter of filterMixes) {
      readCounts.push(await countPageReads(testContext, filter));
    }

    testContext.diagnostic(`at most ${Math.max(...readCounts)} reads`);
    assert.ok(Math.max(...readCounts) <= 70, String(readCounts));
  });

  it('reads as many documents with 1,000 more players', async testContext => {
    const expectedReadCount = await countPageReads(testContext, {});
    const card = await server.readData('scoutingCards/player17_all');
    const extraIds = Array.from(
      {length: 1000},
      (_item, index) => `extra${index}`,
    );
    await writeDocuments(
      server,
      extraIds.map(playerId => [
        `scoutingCards/${playerId}_all`,
        {...card, playerId, points: {}, bestPoints: 0},
      ]),
    );

    assert.equal(await countPageReads(testContext, {}), expectedReadCount);
  });
});

describe('who is scouted', () => {
  async function createScoutedPlayer(testContext, options = {}) {
    const server = createTestServer(testContext);
    const [club, player] = await Promise.all([
      createClub(server),
      server.createUser(options),
    ]);
    await server.runBackgroundWork();
    return {server, club, player};
  }

  async function createFollowingMinor(testContext) {
    const {server, club, player} = await createScoutedPlayer(testContext, {
      age: 17,
    });
    await server.createFollow(player, club);
    await server.runBackgroundWork();
    return {server, club, minor: player};
  }

  it('shows a minor only to a club that they follow', async testContext => {
    const {server, club, minor} = await createFollowingMinor(testContext);
    const otherClub = await createClub(server);
    await server.createFollow(otherClub, minor);
    await server.runBackgroundWork();

    assert.deepEqual(await scoutIds(club), [minor.id]);
    assert.deepEqual(await scoutIds(otherClub), []);
  });

  it('drops a minor who unfollows, before the trigger has run', async testContext => {
    const {server, club, minor} = await createFollowingMinor(testContext);
    await server.db.doc(`follows/${minor.id}_${club.id}`).delete();
    assert.deepEqual(await scoutIds(club), []);
  });

  it('shows a player once, aged 18, to every club after their 18th birthday', async testContext => {
    const {server, club, minor} = await createFollowingMinor(testContext);
    server.advanceTime(300 * DAY_MS);
    await server.runSweep();
    await server.runBackgroundWork();

    assert.deepEqual(
      (await club.call('scoutPlayers', {})).items.map(({age}) => age),
      [18],
    );
    assert.deepEqual(await scoutIds(await createClub(server)), [minor.id]);
  });

  it("updates an adult's age on their birthday", async testContext => {
    const {server, club, player} = await createScoutedPlayer(testContext, {
      age: 24,
    });
    server.advanceTime(300 * DAY_MS);
    await server.runSweep();
    assert.deepEqual(await scoutIds(club, {minAge: 25, maxAge: 25}), [
      player.id,
    ]);
  });

  for (const [description, excludePlayer] of [
    [
      'has turned scouting off',
      ({server, player}) =>
        server.db.doc(`settings/${player.id}`).update({shownInScouting: false}),
    ],
    [
      'is hidden',
      ({server, player}) =>
        server.db.doc(`profiles/${player.id}`).update({hidden: true}),
    ],
    [
      'is suspended',
      ({server, player}) =>
        server.db
          .doc(`profiles/${player.id}`)
          .update({accountState: 'suspended'}),
    ],
    [
      'has blocked the club',
      ({club, player}) => player.call('blockUser', {userId: club.id}),
    ],
    [
      'is blocked by the club',
      ({club, player}) => club.call('blockUser', {userId: player.id}),
    ],
  ]) {
    it(`drops a player who ${description}, before any trigger has run`, async testContext => {
      const scenario = await createScoutedPlayer(testContext);
      assert.deepEqual(await scoutIds(scenario.club), [scenario.player.id]);
      await excludePlayer(scenario);
      assert.deepEqual(await scoutIds(scenario.club), []);
    });
  }

  it('follows a change of city and position', async testContext => {
    const {server, club, player} = await createScoutedPlayer(testContext);
    await writeProfileDetails(server, player, {
      city: 'Rize',
      positions: ['GK'],
    });
    await server.runBackgroundWork();
    assert.deepEqual(await scoutIds(club, {city: 'Rize', position: 'GK'}), [
      player.id,
    ]);
  });

  it('follows a new endorsement', async testContext => {
    const {server, club, player} = await createScoutedPlayer(testContext);
    const [endorser] = await createEstablishedUsers(server, 1);
    await endorsePlayer(endorser, player, ['header']);
    await server.runBackgroundWork();
    assert.deepEqual(await scoutIds(club, {attribute: 'header'}), [player.id]);
  });

  it('names the club that a player has joined', async testContext => {
    const {server, club, player} = await createScoutedPlayer(testContext);
    await addToRoster(club, player);
    await server.runBackgroundWork();
    assert.equal(
      (await club.call('scoutPlayers', {})).items[0].clubName,
      club.displayName,
    );
  });

  it("does not recreate an erased player's card", async testContext => {
    const {server, player} = await createScoutedPlayer(testContext);
    await eraseAreaData(server, scoutingPersonalData, player);
    await server.runBackgroundWork();
    assert.equal((await server.db.collection('scoutingCards').get()).size, 0);
  });
});
