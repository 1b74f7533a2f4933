import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {TIME_RANGES} from '../../../domain/matches/alerts';
import {alertJob} from '../../../functions/src/matches/alerts';
import {PITCH_ADDRESS, postMatch} from '../../support/matches';
import {createTestServer} from '../../support/testServer';

const SETTINGS = {
  city: 'İstanbul',
  districts: ['Kadıköy'],
  timeRanges: TIME_RANGES,
  isKeeperOnly: false,
  sendsEmail: false,
};

async function setUpAlerts(
  testContext,
  {settings, subscriberAge, organiserAge} = {},
) {
  const server = createTestServer(testContext);
  const organiser = await server.createUser({age: organiserAge});
  const subscriber = await server.createUser({age: subscriberAge});
  await server.db
    .doc(`matchAlerts/${subscriber.id}`)
    .set({...SETTINGS, ...settings, userId: subscriber.id});
  const countAlerts = async () => {
    await server.runBackgroundWork();
    return (await server.readNoticeKinds(subscriber)).filter(
      kind => kind === 'matchAlert',
    ).length;
  };
  return {server, organiser, subscriber, countAlerts};
}

describe('a match alert', () => {
  const cases = [
    ['reaches a subscriber of the district', {}, 1],
    ['skips other districts', {settings: {districts: ['Şişli']}}, 0],
    [
      'skips other times',
      {settings: {timeRanges: ['weekday_day', 'weekend_day']}},
      0,
    ],
    [
      'skips a keeper-only subscriber if no keeper is needed',
      {settings: {isKeeperOnly: true}},
      0,
    ],
    ["skips a minor for a stranger's match", {subscriberAge: 16}, 0],
    ["skips an adult for a minor's match", {organiserAge: 16}, 0],
    [
      "reaches a minor for a minor's match",
      {organiserAge: 16, subscriberAge: 16},
      1,
    ],
  ];
  for (const [title, options, expectedCount] of cases) {
    it(title, async testContext => {
      const {server, organiser, countAlerts} = await setUpAlerts(
        testContext,
        options,
      );

      await postMatch(server, organiser);

      assert.equal(await countAlerts(), expectedCount);
    });
  }

  it('reaches a minor who follows the adult organiser', async testContext => {
    const {server, organiser, subscriber, countAlerts} = await setUpAlerts(
      testContext,
      {subscriberAge: 16},
    );
    await server.createFollow(subscriber, organiser);

    await postMatch(server, organiser);

    assert.equal(await countAlerts(), 1);
  });

  for (const [blockerName, blockedName] of [
    ['organiser', 'subscriber'],
    ['subscriber', 'organiser'],
  ]) {
    it(`is not sent if the ${blockerName} has blocked the ${blockedName}`, async testContext => {
      const setup = await setUpAlerts(testContext);
      const [blockerId, blockedId] = [
        setup[blockerName].id,
        setup[blockedName].id,
      ];
      await setup.server.db
        .doc(`blocks/${blockerId}_${blockedId}`)
        .set({blockerId, blockedId, createdAt: 1});

      await postMatch(setup.server, setup.organiser);

      assert.equal(await setup.countAlerts(), 0);
    });
  }

  it('is sent at most 5 times a day', async testContext => {
    const {server, organiser, countAlerts} = await setUpAlerts(testContext);

    for (let matchIndex = 0; matchIndex < 6; matchIndex += 1) {
      await postMatch(server, organiser);
    }

    assert.equal(await countAlerts(), 5);
  });

  it('is sent when a full match reopens', async testContext => {
    const {server, organiser, countAlerts} = await setUpAlerts(testContext);
    const player = await server.createUser();
    const {matchId} = await postMatch(server, organiser, {
      missingCount: 1,
      approved: [player],
    });
    assert.equal(await countAlerts(), 0);

    await player.call('withdrawResponse', {matchId});

    assert.equal(await countAlerts(), 1);
  });

  it('is mailed on request, without the address', async testContext => {
    const {server, organiser, subscriber} = await setUpAlerts(testContext, {
      settings: {sendsEmail: true},
    });

    const {matchId} = await postMatch(server, organiser);
    await server.runBackgroundWork();

    const mails = server.getMailsTo(subscriber.email);
    assert.equal(mails.length, 1);
    assert.ok(mails[0].text.includes(`/m/${matchId}`));
    assert.ok(!mails[0].text.includes(PITCH_ADDRESS));
  });

  it('reaches each of 1,000 subscribers once, even if every page runs twice', async testContext => {
    const server = createTestServer(testContext);
    const batch = server.db.batch();
    for (let index = 0; index < 1000; index += 1) {
      const userId = `subscriber${index}`;
      batch.set(server.db.doc(`users/${userId}`), {
        id: userId,
        accountState: 'active',
        birthDate: '2000-01-01',
      });
      batch.set(server.db.doc(`matchAlerts/${userId}`), {...SETTINGS, userId});
    }
    await batch.commit();
    const {matchId} = await postMatch(server, await server.createUser());
    const notices = server.db.collection('notices');
    assert.equal(
      (await notices.get()).size,
      0,
      "the organiser's request writes no alert",
    );

    let cursor = null;
    do {
      await alertJob.runPage(
        server.createContext(),
        {matchId, alertId: 'first'},
        cursor,
      );
      cursor = await alertJob.runPage(
        server.createContext(),
        {matchId, alertId: 'first'},
        cursor,
      );
    } while (cursor !== null);

    const logs = await server.db.collection('matchAlertLogs').get();
    assert.equal((await notices.get()).size, 1000);
    assert.deepEqual(
      logs.docs.map(log => log.get('alerts').length),
      Array(1000).fill(1),
    );
  });
});
