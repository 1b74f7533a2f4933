import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {before, describe, it} from 'node:test';
import {DAY_MS, HOUR_MS} from '../../../domain/time';
import {runDueJobs} from '../../../functions/src/runtime/sweep';
import {deleteUnconsentedAccounts} from '../../../functions/src/settings/deleteAccount';
import {PERSONAL_DATA_AREAS} from '../../../functions/src/settings/personalDataAreas';
import {PITCH_ADDRESS} from '../../support/matches';
import {postShare} from '../../support/media';
import {createNotice} from '../../support/notices';
import {createTestServer} from '../../support/testServer';
import {exerciseEveryFeature} from './everyFeature';

const CONFIRMATION = {confirmation: 'DELETE'};

it("registers every area's personalData.ts for export and erasure", () => {
  const areaNames = readdirSync('functions/src').filter(name =>
    existsSync(`functions/src/${name}/personalData.ts`),
  );

  assert.deepEqual(Object.keys(PERSONAL_DATA_AREAS).sort(), areaNames.sort());
});

describe('exportPersonalData', () => {
  const server = createTestServer();
  let scenario;
  let text;

  before(async () => {
    scenario = await exerciseEveryFeature(server);
    ({text} = await scenario.player.call('exportPersonalData', {}));
  });

  it('holds everything that a player wrote', () => {
    const expectedTexts = [
      'bio',
      'career',
      'token',
      'photo',
      'clip',
      'comment',
      'hidden',
      'address',
      'note',
      'match chat',
      'message',
      'report',
    ]
      .map(name => `zeytin ${name}`)
      .concat(scenario.player.email, scenario.player.displayName);

    assert.deepEqual(
      expectedTexts.filter(expected => !text.includes(expected)),
      [],
    );
  });

  it('holds everything that a club wrote', async () => {
    const clubExport = await scenario.club.call('exportPersonalData', {});

    assert.deepEqual(
      ['club bio', 'announcement', 'offer'].filter(
        name => !clubExport.text.includes(`zeytin ${name}`),
      ),
      [],
    );
  });

  it("holds nobody else's private data", () => {
    const {player, friend, moderator} = scenario;
    const privateTexts = [
      friend.email,
      server.getBirthDate(31),
      'See you at nine',
      PITCH_ADDRESS,
      `veli.${player.email}`,
      'Nermin',
      moderator.id,
      'reporterId',
    ];

    assert.deepEqual(
      privateTexts.filter(privateText => text.includes(privateText)),
      [],
    );
  });

  it('writes every time as a readable date', () => {
    assert.match(
      JSON.parse(text).account.createdAt,
      /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+03:00$/,
    );
    assert.equal(text.match(/"\w+": \d{13}|_seconds/g), null);
  });

  it('is refused the sixth time in a day', async () => {
    const user = await server.createUser();
    await server.db.doc(`rateCounters/${user.id}_dataExports`).set({
      subjectId: user.id,
      count: 4,
      expiresAt: server.getTime() + DAY_MS,
    });
    await user.call('exportPersonalData', {});

    await assert.rejects(user.call('exportPersonalData', {}), {
      code: 'rateLimited',
    });
  });
});

describe('deleteAccount', () => {
  const server = createTestServer();
  const readAccountState = async ({id}) =>
    (await server.readData(`users/${id}`))?.accountState;

  it('is refused without the typed word', async () => {
    const user = await server.createUser();

    await assert.rejects(user.call('deleteAccount', {confirmation: 'yes'}), {
      code: 'deletionNotConfirmed',
    });
  });

  it('lets the address register again as a new account', async () => {
    const user = await server.createUser();
    await user.call('deleteAccount', CONFIRMATION);
    await runDueJobs(server.createContext());

    assert.notEqual((await server.createUser({email: user.email})).id, user.id);
  });

  it('erases in the final pass what was written during the first', async () => {
    const user = await server.createUser();
    await user.call('deleteAccount', CONFIRMATION);
    await runDueJobs(server.createContext());
    await createNotice(server, user);
    server.advanceTime(2 * HOUR_MS);

    await runDueJobs(server.createContext());

    assert.deepEqual(await server.readNoticeKinds(user), []);
  });

  it('hides the shares before the erasure has run', async () => {
    const [user, viewer] = await server.createUsers(2);
    const {shareId} = await postShare(server, user);

    await user.call('deleteAccount', CONFIRMATION);

    await assert.rejects(viewer.call('getShare', {shareId}), {
      code: 'shareNotAvailable',
    });
  });

  it('succeeds again after a lost reply, without a second erasure', async () => {
    const user = await server.createUser();
    const countErasures = async () =>
      (await server.db.collection('erasures').get()).size;
    await user.call('deleteAccount', CONFIRMATION);
    const expectedCount = await countErasures();

    await user.call('deleteAccount', CONFIRMATION);

    assert.equal(await countErasures(), expectedCount);
  });

  for (const accountState of ['pending_consent', 'suspended']) {
    it(`lets a ${accountState} account download its data and delete itself`, async () => {
      const user = await server.createUser({age: 16});
      await server.db.doc(`users/${user.id}`).update({accountState});

      const {text} = await user.call('exportPersonalData', {});
      await user.call('deleteAccount', CONFIRMATION);

      assert.equal(JSON.parse(text).account.email, user.email);
      assert.equal(await readAccountState(user), 'deleted');
    });
  }
});

describe('an account without consent', () => {
  const server = createTestServer();

  async function readStateAfter(user, dayCount) {
    server.advanceTime(dayCount * DAY_MS);
    await deleteUnconsentedAccounts(server.createContext());
    return (await server.readData(`users/${user.id}`)).accountState;
  }

  it('is erased by the sweep on day 30', async () => {
    const user = await server.createUser({age: 16, isConsentPending: true});
    server.advanceTime(30 * DAY_MS);

    await server.runSweep();

    assert.equal(
      await server.readData(`users/${user.id}/private/guardian`),
      undefined,
    );
    assert.deepEqual((await server.auth.getUsers([{uid: user.id}])).users, []);
  });

  it('is kept on day 29', async () => {
    assert.equal(
      await readStateAfter(
        await server.createUser({age: 16, isConsentPending: true}),
        29,
      ),
      'pending_consent',
    );
  });

  it('is kept if the guardian consented and later withdrew', async () => {
    const user = await server.createUser({age: 16});
    await server.db.doc(`users/${user.id}`).update({
      accountState: 'pending_consent',
      'consentRequest.status': 'withdrawn',
    });
    await user.call('resendConsentLink', {guardianEmail: null});

    assert.equal(await readStateAfter(user, 31), 'pending_consent');
  });
});
