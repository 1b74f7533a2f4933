import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {generateId} from '../../dev/server/localServer';
import {RATE_LIMITS} from '../../domain/limits';
import {getRateCounters} from '../../functions/src/core/rateLimits';
import {createClub, postAnnouncement} from '../support/clubs';
import {postMatch} from '../support/matches';
import {postComment, postShare, storePhoto} from '../support/media';
import {openDirectChat, sendRequest, sendText} from '../support/messages';
import {submitReport} from '../support/moderation';
import {createTestServer} from '../support/testServer';

function requestCode(
  server,
  {email = `${generateId()}@example.com`, ipAddress = generateId()},
) {
  return server.createCaller(null, ipAddress)('requestSignInCode', {
    challengeId: generateId(),
    email,
    language: 'en',
  });
}

/** By limit: prepares one subject and returns a function that sends a new valid request of theirs. */
const SCENARIOS = {
  signInCodesPerEmailAndIp: server => () =>
    requestCode(server, {email: 'first@example.com', ipAddress: '192.0.2.1'}),
  signInCodesPerEmail: server => () =>
    requestCode(server, {email: 'second@example.com'}),
  signInCodesPerIp: server => () =>
    requestCode(server, {ipAddress: '192.0.2.2'}),
  async guardianMails(server) {
    const minor = await server.createUser({age: 16, isConsentPending: true});
    return () => minor.call('resendConsentLink', {guardianEmail: null});
  },
  async messages(server, user) {
    const conversationId = await openDirectChat(
      await server.createUser(),
      user,
    );
    return () => sendText(user, conversationId);
  },
  async comments(server, user) {
    const {shareId} = await postShare(server, user);
    return () => postComment(user, shareId);
  },
  shares: (server, user) => () => postShare(server, user),
  uploads: (server, user) => () => storePhoto(server, user),
  messageRequests: (server, user) => async () =>
    sendRequest(user, await server.createUser()),
  matchResponses: (server, user) => async () =>
    postMatch(server, await server.createUser(), {pending: [user]}),
  endorsements: (server, user) => async () => {
    const player = await server.createUser();
    return user.call('endorsePlayer', {
      playerId: player.id,
      attributes: ['speed'],
    });
  },
  applications: (server, user) => async () => {
    const announcementId = await postAnnouncement(await createClub(server));
    return user.call('applyToAnnouncement', {announcementId});
  },
  reports: (server, user) => async () => {
    const author = await server.createUser();
    return submitReport(user, {targetType: 'profile', targetId: author.id});
  },
  async rosterInvitations(server) {
    const club = await createClub(server);
    return async () =>
      club.call('inviteToRoster', {playerId: (await server.createUser()).id});
  },
  async matchEdits(server, user) {
    const input = await postMatch(server, user);
    let fee = 0;
    return () => user.call('editMatch', {...input, fee: ++fee});
  },
  matches: (server, user) => () => postMatch(server, user),
  async announcements(server) {
    const club = await createClub(server);
    return () => postAnnouncement(club);
  },
  dataExports: (_server, user) => () => user.call('exportPersonalData', {}),
};

describe('rate limits', () => {
  const server = createTestServer();

  for (const [limitName, {maxCount, windowMs}] of Object.entries(RATE_LIMITS)) {
    describe(limitName, () => {
      let sendLimitedRequest;
      before(async () => {
        assert.ok(
          SCENARIOS[limitName],
          `SCENARIOS has no entry for ${limitName}`,
        );
        sendLimitedRequest = await SCENARIOS[limitName](
          server,
          await server.createUser(),
        );
        await sendLimitedRequest();
      });

      /** Sets every counter of this limit to `count` in a new window, and returns the end of that window. */
      async function setCounters(count) {
        const expiresAt = server.getTime() + windowMs;
        const references = await getRateCounters(server.db).listDocuments();
        await Promise.all(
          references
            .filter(({id}) => id.endsWith(`_${limitName}`))
            .map(reference => reference.update({count, expiresAt})),
        );
        return expiresAt;
      }

      it(`refuses request ${maxCount + 1}, and no earlier one, with the limit's name and retry time`, async () => {
        const retryAt = await setCounters(maxCount - 1);
        await sendLimitedRequest();
        await assert.rejects(sendLimitedRequest(), {
          code: 'rateLimited',
          params: {limitName, maxCount, retryAt},
        });
      });

      it('accepts a request at the retry time', async () => {
        server.setTime(await setCounters(maxCount));
        await assert.doesNotReject(sendLimitedRequest());
      });
    });
  }
});
