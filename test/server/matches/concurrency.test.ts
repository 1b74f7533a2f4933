import assert from 'node:assert/strict';
import {it} from 'node:test';
import {LocalServer} from '../../../dev/server/localServer';
import {readStack} from '../../../dev/server/stack';
import {postMatch} from '../../support/matches';
import {countOutcomes} from '../../support/outcomes';
import {createSdkClient} from '../../support/sdkClient';

it('approves exactly 2 of 50 simultaneous approvals for 2 slots', async testContext => {
  const server = new LocalServer(readStack());
  const [organiser, ...players] = await Promise.all(
    Array.from({length: 51}, () => server.createUser({city: 'Sinop'})),
  );
  const {matchId} = await postMatch(server, organiser, {
    pending: players,
    city: 'Sinop',
    district: 'Gerze',
  });
  const client = await createSdkClient(server, organiser.id);
  testContext.after(() => Promise.all([client.close(), server.close()]));

  const outcomes = await countOutcomes(
    players.map(({id}) =>
      client.call('approveResponse', {matchId, playerId: id}),
    ),
  );

  assert.deepEqual(outcomes, {success: 2, matchFull: 48});
  const approved = await server.db
    .collection(`matches/${matchId}/responses`)
    .where('state', '==', 'approved')
    .get();
  assert.equal(approved.size, 2);
});
