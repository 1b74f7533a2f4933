import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, describe, it} from 'node:test';
import {promisify} from 'node:util';
import {doc, getDoc} from 'firebase/firestore';
import {LocalServer} from '../../../dev/server/localServer';
import {readStack} from '../../../dev/server/stack';
import {changeModeratorRole} from '../../../scripts/moderatorRole';
import {createClub, createModerator} from '../../support/clubs';
import {postMatch} from '../../support/matches';
import {sendText} from '../../support/messages';
import {createReportedTarget, decideCase} from '../../support/moderation';
import {countOutcomes} from '../../support/outcomes';
import {createSdkClient} from '../../support/sdkClient';
import {createTestServer} from '../../support/testServer';

describe('a token that was issued earlier', () => {
  const server = new LocalServer(readStack());
  after(() => server.close());

  async function signIn(testContext, user) {
    const client = await createSdkClient(server, user.id);
    testContext.after(client.close);
    return client;
  }

  it('neither reads nor writes a chat from suspension until reinstatement', async testContext => {
    const moderator = await createModerator(server);
    const {author, path, caseId} = await createReportedTarget(
      server,
      'message',
    );
    const {conversationId} = await server.readData(path);
    const client = await signIn(testContext, author);
    const accessChat = () =>
      countOutcomes([
        getDoc(doc(client.db, path)),
        sendText(client, conversationId),
      ]);

    await decideCase(moderator, caseId, 'suspend');
    assert.deepEqual(await accessChat(), {
      'permission-denied': 1,
      accountSuspended: 1,
    });
    await decideCase(moderator, caseId, 'reinstate');
    assert.deepEqual(await accessChat(), {success: 2});
  });

  it('neither reads the queue nor acts on it after the role is revoked', async testContext => {
    const moderator = await createModerator(server);
    const {caseId} = await createReportedTarget(server, 'profile');
    const client = await signIn(testContext, moderator);
    await client.call('getReportCase', {caseId});

    await changeModeratorRole(server.createContext(), {
      operation: 'revoke',
      email: moderator.email,
    });

    const outcomes = await countOutcomes([
      client.call('listReportCases', {}),
      client.call('getReportCase', {caseId}),
      client.call('listModerationDecisions', {}),
      decideCase(client, caseId, 'hide'),
    ]);
    assert.deepEqual(outcomes, {permissionDenied: 4});
  });
});

describe("the operator's role script", () => {
  const server = createTestServer();
  const changeRole = (operation, {email}) =>
    changeModeratorRole(server.createContext(), {operation, email});
  const runScript = (...scriptArguments) =>
    promisify(execFile)(process.execPath, [
      '--import=tsx',
      'scripts/setModerator.ts',
      ...scriptArguments,
    ]);

  it('grants the role from the command line, ignoring the case of the address', async () => {
    const player = await server.createUser();
    await runScript(
      'grant',
      player.email.toUpperCase(),
      '--project',
      server.projectId,
    );
    assert.equal(
      (await server.readData(`users/${player.id}`)).role,
      'moderator',
    );
  });

  it('fails with its usage if no project is named', () =>
    assert.rejects(runScript('grant', 'defne@example.com'), {
      code: 1,
      stderr: /^Usage: /,
    }));

  it('logs a grant and a revocation, but not a repeated one', async () => {
    const [player, moderator] = await Promise.all([
      server.createUser(),
      createModerator(server),
    ]);
    for (const operation of ['grant', 'grant', 'revoke', 'revoke']) {
      await changeRole(operation, player);
    }
    const {items} = await moderator.call('listModerationDecisions', {
      subjectId: player.id,
    });
    assert.deepEqual(
      items.map(({entry}) => entry.action),
      ['revokeModerator', 'grantModerator'],
    );
  });

  it("leaves a moderator a player's rights", async () => {
    const [organiser, player] = await server.createUsers(2);
    await changeRole('grant', player);
    const {matchId} = await postMatch(server, organiser, {approved: [player]});
    assert.equal(
      (await server.readData(`matches/${matchId}`)).approvedCount,
      1,
    );
  });

  it("leaves a club manager's role unchanged on revoke", async () => {
    const club = await createClub(server);
    await changeRole('revoke', club);
    assert.equal(
      (await server.readData(`users/${club.id}`)).role,
      'club_manager',
    );
  });

  it('refuses a minor', async () => {
    await assert.rejects(
      changeRole('grant', await server.createUser({age: 17})),
      /under 18/,
    );
  });

  it('refuses a club manager', async () => {
    await assert.rejects(
      changeRole('grant', await createClub(server)),
      /Only a player/,
    );
  });

  it('refuses a suspended player', async () => {
    const {author, caseId} = await createReportedTarget(server, 'profile');
    await decideCase(await createModerator(server), caseId, 'suspend');
    await assert.rejects(changeRole('grant', author), /Only an active account/);
  });

  it('refuses an unknown address', () =>
    assert.rejects(
      changeRole('grant', {email: 'nobody@example.com'}),
      /No account/,
    ));
});
