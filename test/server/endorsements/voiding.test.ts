import assert from 'node:assert/strict';
import {before, beforeEach, describe, it} from 'node:test';
import fc from 'fast-check';
import {LocalServer} from '../../../dev/server/localServer';
import {readStack} from '../../../dev/server/stack';
import {createModerator, verifyClub} from '../../support/clubs';
import {
  endorsePlayer,
  readEndorsement,
  readPoints,
  withdrawEndorsement,
} from '../../support/endorsements';
import {playMatch} from '../../support/matches';
import {createEstablishedUsers, readAllItems} from '../../support/profiles';
import {assertProperty} from '../../support/property';
import {createSdkClient} from '../../support/sdkClient';
import {createTestServer} from '../../support/testServer';

describe('an endorsement from a new account', () => {
  const server = createTestServer();
  let moderator, endorser, player;
  before(async () => {
    moderator = await createModerator(server);
  });
  beforeEach(async () => {
    [endorser, player] = await Promise.all([
      server.createUser({displayName: 'Sinan Akbulut'}),
      server.createUser(),
    ]);
    await endorsePlayer(endorser, player);
  });

  async function findReview() {
    const reviews = await readAllItems(moderator, 'listEndorsementReviews', {});
    return reviews.find(review => review.player.userId === player.id);
  }

  async function decideReview(decision) {
    await moderator.call('reviewEndorsement', {
      endorsementId: (await findReview()).id,
      decision,
    });
  }

  it('is stored voided, with its weight, and gives no points', async () => {
    const {voided, weight} = await readEndorsement(server, endorser, player);
    assert.deepEqual({voided, weight}, {voided: true, weight: 1});
    assert.deepEqual(await readPoints(server, player), {});
  });

  it('tells the endorser that it waits for review', async () =>
    assert.deepEqual(await server.readNoticeKinds(endorser), [
      'endorsementPendingReview',
    ]));

  it('is queued with its reason, account age and weight', async () => {
    const {voidReason, accountAgeDays, weight} = await findReview();
    assert.deepEqual(
      {voidReason, accountAgeDays, weight},
      {voidReason: 'newAccount', accountAgeDays: 0, weight: 1},
    );
  });

  it('is queued without the id or name of its endorser', async () =>
    assert.doesNotMatch(
      JSON.stringify(await findReview()),
      new RegExp(`${endorser.id}|Sinan`),
    ));

  it('cannot be listed or reviewed by a player', async () => {
    const input = {endorsementId: (await findReview()).id, decision: 'release'};
    await assert.rejects(player.call('listEndorsementReviews', {}), {
      code: 'permissionDenied',
    });
    await assert.rejects(player.call('reviewEndorsement', input), {
      code: 'permissionDenied',
    });
  });

  it('cannot be reviewed by a moderator who received it', async () => {
    await server.db.doc(`users/${player.id}`).update({role: 'moderator'});
    await assert.rejects(
      player.call('reviewEndorsement', {
        endorsementId: (await findReview()).id,
        decision: 'release',
      }),
      {code: 'endorsementReviewIsOwn'},
    );
  });

  it('counts once when it is released twice', async () => {
    const input = {endorsementId: (await findReview()).id, decision: 'release'};
    await moderator.call('reviewEndorsement', input);

    await assert.rejects(moderator.call('reviewEndorsement', input), {
      code: 'endorsementAlreadyReviewed',
    });
    assert.deepEqual(await readPoints(server, player), {passer: 1});
  });

  it('cannot be released after it was replaced by one that the moderator has not seen', async () => {
    const input = {endorsementId: (await findReview()).id, decision: 'release'};
    await endorsePlayer(endorser, player, ['speed']);

    await assert.rejects(moderator.call('reviewEndorsement', input), {
      code: 'endorsementAlreadyReviewed',
    });
  });

  it('is deleted and leaves the queue when it is discarded', async () => {
    await decideReview('discard');
    assert.equal(await readEndorsement(server, endorser, player), undefined);
    assert.equal(await findReview(), undefined);
  });

  it('has its decision logged without its endorser', async () => {
    await decideReview('release');
    const {docs} = await server.db
      .collection('auditLog')
      .where('subjectId', '==', player.id)
      .get();

    assert.deepEqual(
      docs.map(entry => entry.get('action')),
      ['releaseEndorsement'],
    );
    assert.ok(!JSON.stringify(docs[0].data()).includes(endorser.id));
  });

  it('leaves the queue when it is withdrawn', async () => {
    await withdrawEndorsement(endorser, player);
    assert.equal(await findReview(), undefined);
  });

  for (const [description, runStep] of [
    ['replaced', async () => {}],
    ['withdrawn and given again', () => withdrawEndorsement(endorser, player)],
    ['discarded and given again', () => decideReview('discard')],
  ]) {
    it(`stays voided when it is ${description} once the account is old enough`, async () => {
      await runStep();
      await server.db.doc(`users/${endorser.id}`).update({createdAt: 0});

      assert.deepEqual(await endorsePlayer(endorser, player, ['speed']), {
        voided: true,
      });
      assert.deepEqual(await readPoints(server, player), {});
    });
  }
});

it('keeps points equal to the sum of live weights after any order of operations', async testContext => {
  const server = createTestServer(testContext);
  const moderator = await createModerator(server);
  const [club] = await createEstablishedUsers(server, 1, {accountType: 'club'});
  await verifyClub(server, club);
  const [established] = await createEstablishedUsers(server, 1);
  const newcomer = await server.createUser();
  const endorsers = [club, established, newcomer];

  async function decideIfVoided({player}, decision) {
    const endorsement = await readEndorsement(server, newcomer, player);
    if (endorsement?.voided) {
      await moderator.call('reviewEndorsement', {
        endorsementId: endorsement.id,
        decision,
      });
    }
  }
  const operations = {
    endorse: ({endorser, player, attributes}) =>
      endorsePlayer(endorser, player, attributes),
    endorseAsNewcomer: ({player, attributes}) =>
      endorsePlayer(newcomer, player, attributes),
    withdraw: ({endorser, player}) => withdrawEndorsement(endorser, player),
    release: step => decideIfVoided(step, 'release'),
    discard: step => decideIfVoided(step, 'discard'),
    playTogether: ({player}) => playMatch(server, player, [established]),
  };

  async function sumLiveWeights(player) {
    const {docs} = await server.db
      .collection(`profiles/${player.id}/endorsements`)
      .get();
    const sums = {};
    for (const {attributes, weight} of docs
      .map(document => document.data())
      .filter(({voided}) => !voided)) {
      attributes.forEach(
        attribute => (sums[attribute] = (sums[attribute] ?? 0) + weight),
      );
    }
    return sums;
  }

  const stepArbitrary = fc.record({
    name: fc.oneof(
      {arbitrary: fc.constant('endorse'), weight: 1},
      {arbitrary: fc.constantFrom(...Object.keys(operations)), weight: 3},
    ),
    endorserIndex: fc.nat(endorsers.length - 1),
    attributes: fc.subarray(['speed', 'passer', 'header', 'vision'], {
      minLength: 1,
      maxLength: 3,
    }),
  });
  await assertProperty(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 8, maxLength: 14}),
      async steps => {
        const player = await server.createUser();
        for (const {name, endorserIndex, attributes} of steps) {
          await operations[name]({
            endorser: endorsers[endorserIndex],
            player,
            attributes,
          });
          assert.deepEqual(
            await readPoints(server, player),
            await sumLiveWeights(player),
          );
        }
      },
    ),
    10,
  );
});

it('leaves exactly 20 of 30 simultaneous endorsements live', async testContext => {
  const server = new LocalServer(readStack());
  const [player, ...endorsers] = await createEstablishedUsers(server, 31, {
    city: 'Kilis',
  });
  const clients = await Promise.all(
    endorsers.map(({id}) => createSdkClient(server, id)),
  );
  testContext.after(() =>
    Promise.all([...clients, server].map(resource => resource.close())),
  );

  const results = await Promise.all(
    clients.map(client => endorsePlayer(client, player)),
  );

  assert.equal(results.filter(({voided}) => !voided).length, 20);
  assert.deepEqual(await readPoints(server, player), {passer: 20});
});
