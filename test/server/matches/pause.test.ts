import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {HOUR_MS} from '../../../domain/time';
import {runTriggers} from '../../../functions/src/runtime/triggers';
import {applyGuardianAction} from '../../../functions/src/settings/guardianActions';
import {createModerator} from '../../support/clubs';
import {postMatch} from '../../support/matches';
import {sendText} from '../../support/messages';
import {decideCase, openCase} from '../../support/moderation';
import {findInboxItem} from '../../support/notices';
import {createTestServer} from '../../support/testServer';

describe('a match that its players can no longer open', () => {
  async function setUpMinorsMatch(server) {
    const organiser = await server.createUser({age: 16});
    const player = await server.createUser({age: 16});
    const teammate = await server.createUser({age: 16});
    const match = await postMatch(server, organiser, {
      approved: [player, teammate],
    });
    const listGuardianMails = pattern =>
      server
        .getMailsTo(`veli.${player.email}`)
        .filter(({subject}) => pattern.test(subject));
    return {server, organiser, player, match, listGuardianMails};
  }

  /** Reports the match or its organiser's profile, and applies each of `actions`. */
  async function applyDecisions(
    {server, organiser, player, match},
    targetType,
    ...actions
  ) {
    const moderator = await createModerator(server);
    const targetId = targetType === 'match' ? match.matchId : organiser.id;
    const caseId = await openCase(server, player, {targetType, targetId});
    for (const action of actions) {
      await decideCase(moderator, caseId, action);
      await server.runBackgroundWork();
    }
  }

  async function withdrawOrganiserConsent({server, organiser}) {
    await server.runBackgroundWork();
    const texts = server
      .getMailsTo(`veli.${organiser.email}`)
      .map(({text}) => text);
    const [, token] = /manage\/(\w+)/.exec(texts.join('\n'));
    await applyGuardianAction(server.createContext(), token, 'withdraw');
    await server.runBackgroundWork();
  }

  for (const [cause, applyCause] of Object.entries({
    'it is hidden': scenario => applyDecisions(scenario, 'match', 'hide'),
    'its organiser is hidden': scenario =>
      applyDecisions(scenario, 'profile', 'hide'),
    'its organiser is suspended': scenario =>
      applyDecisions(scenario, 'profile', 'suspend'),
    'its organiser loses consent': withdrawOrganiserConsent,
  })) {
    it(`warns an approved player and their guardian when ${cause}`, async testContext => {
      const scenario = await setUpMinorsMatch(createTestServer(testContext));

      await applyCause(scenario);

      const {actor, match} = await findInboxItem(
        scenario.player,
        'matchPaused',
      );
      assert.deepEqual(
        [actor, match.startsAt],
        [null, scenario.match.startsAt],
      );
      assert.equal(scenario.listGuardianMails(/on hold/).length, 1);
    });
  }

  it('resumes when it is restored', async testContext => {
    const scenario = await setUpMinorsMatch(createTestServer(testContext));

    await applyDecisions(scenario, 'match', 'hide', 'restore');

    assert.ok(await findInboxItem(scenario.player, 'matchResumed'));
    assert.equal(scenario.listGuardianMails(/back on/).length, 1);
  });

  it('stays paused while one of two causes remains', async testContext => {
    const scenario = await setUpMinorsMatch(createTestServer(testContext));

    await applyDecisions(scenario, 'match', 'hide', 'suspend', 'restore');

    const {isPaused} = await scenario.server.readData(
      `matches/${scenario.match.matchId}`,
    );
    assert.equal(isPaused, true);
  });

  describe('with a suspended organiser', () => {
    const pausedServer = createTestServer();
    let scenario;
    before(async () => {
      scenario = await setUpMinorsMatch(pausedServer);
      await applyDecisions(scenario, 'profile', 'suspend');
    });

    it('mails a guardian once for an event that is delivered twice', async () => {
      const {server, organiser} = scenario;

      await runTriggers(server.createContext(), 'profiles', {
        documentId: organiser.id,
        before: undefined,
        after: await server.readData(`profiles/${organiser.id}`),
      });
      await server.runBackgroundWork();

      assert.equal(scenario.listGuardianMails(/on hold/).length, 1);
    });

    it('has a read-only chat', async () => {
      await assert.rejects(sendText(scenario.player, scenario.match.matchId), {
        code: 'chatClosed',
      });
    });

    it('ends as cancelled instead of played', async () => {
      const {server, match} = scenario;

      server.setTime(match.startsAt + 3 * HOUR_MS);
      await server.runSweep();

      assert.equal(
        (await server.readData(`matches/${match.matchId}`)).state,
        'cancelled',
      );
    });
  });

  describe('when hidden', () => {
    const pausedServer = createTestServer();
    let scenario;
    before(async () => {
      scenario = await setUpMinorsMatch(pausedServer);
      await applyDecisions(scenario, 'match', 'hide');
    });

    it('mails no text that is edited while it is hidden', async () => {
      const {server, organiser, match} = scenario;

      await organiser.call('editMatch', {...match, neighbourhood: 'Insult'});
      await organiser.call('cancelMatch', {matchId: match.matchId});
      await server.runBackgroundWork();

      assert.deepEqual(
        server.mails.filter(({text}) => text.includes('Insult')),
        [],
      );
    });

    it('is named by its district when it is cancelled while hidden', async () => {
      const {matchId, startsAt, district} = scenario.match;

      await scenario.organiser.call('cancelMatch', {matchId});

      assert.deepEqual(
        (await findInboxItem(scenario.player, 'matchCancelled')).match,
        {startsAt, neighbourhood: district},
      );
    });
  });
});
