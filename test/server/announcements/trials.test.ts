import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {DAY_MS} from '../../../domain/time';
import {createApplication} from '../../support/applications';
import {createModerator} from '../../support/clubs';
import {suspendAccount} from '../../support/messages';
import {decideCase, openCase} from '../../support/moderation';
import {findInboxItem} from '../../support/notices';
import {createTestServer} from '../../support/testServer';

describe('a coming trial', () => {
  for (const [cause, applyCause] of Object.entries({
    'the club is suspended': (trialServer, {club}) =>
      suspendAccount(trialServer, club),
    'the club is deleted': (_server, {club}) =>
      club.call('deleteAccount', {confirmation: 'DELETE'}),
    'the offer is retracted': (_server, {club, applicationId}) =>
      club.call('rejectApplication', {applicationId}),
    'the announcement is hidden': async (
      trialServer,
      {player, announcementId},
    ) => {
      const caseId = await openCase(trialServer, player, {
        targetType: 'announcement',
        targetId: announcementId,
      });
      await decideCase(await createModerator(trialServer), caseId, 'hide');
    },
  })) {
    it(`is called off for the player and their guardian when ${cause}`, async testContext => {
      const trialServer = createTestServer(testContext);
      const scenario = await createApplication(trialServer, [], {age: 16});
      const {club, player, applicationId} = scenario;
      await club.call('makeOffer', {
        applicationId,
        trialAt: trialServer.getTime() + DAY_MS,
      });

      await applyCause(trialServer, scenario);
      await trialServer.runBackgroundWork();

      assert.ok(await findInboxItem(player, 'trialCancelled'));
      const mails = trialServer.getMailsTo(`veli.${player.email}`);
      assert.equal(
        mails.filter(({subject}) => /trial is off/.test(subject)).length,
        1,
      );
    });
  }
});
