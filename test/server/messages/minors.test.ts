import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getBirthdayTimestamp} from '../../../domain/age';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {postMatch} from '../../support/matches';
import {
  createMutualFollow,
  openDirectChat,
  readTextsAs,
  sendText,
} from '../../support/messages';
import {createTestServer} from '../../support/testServer';

const CONTACT_TEXT = 'Bana yaz: hoca@example.org';

const server = createTestServer();

function createUsersAged(...ages) {
  return Promise.all(ages.map(age => server.createUser({age})));
}

async function createMixedChat() {
  const [adult, minor] = await createUsersAged(30, 16);
  await createMutualFollow(server, adult, minor);
  return {adult, minor, conversationId: await openDirectChat(adult, minor)};
}

async function createMatchChat(...ages) {
  const [organiser, ...players] = await createUsersAged(...ages);
  return {
    organiser,
    players,
    ...(await postMatch(server, organiser, {approved: players})),
  };
}

async function readReports({conversationId, id}) {
  const {docs} = await server.db
    .collection('reports')
    .where('targetId', '==', `${conversationId}_${id}`)
    .get();
  return docs.map(report => report.data());
}

describe('the contact check', () => {
  it('flags, reports and still delivers a message from an adult to a minor', async () => {
    const {adult, minor, conversationId} = await createMixedChat();

    const message = await sendText(adult, conversationId, CONTACT_TEXT);

    assert.equal(message.flagged, true);
    assert.deepEqual(
      (await readReports(message)).map(({state, dueAt, createdAt}) => [
        state,
        dueAt - createdAt,
      ]),
      [['open', DAY_MS]],
    );
    assert.equal(
      (await readTextsAs(server, minor, conversationId)).at(-1),
      CONTACT_TEXT,
    );
  });

  it('reports a number that a minor splits over two messages, with both parts', async () => {
    const {minor, conversationId} = await createMixedChat();
    await sendText(minor, conversationId, 'başı 0532');

    const [report] = await readReports(
      await sendText(minor, conversationId, '000 11 22'),
    );

    assert.match(JSON.stringify(report), /başı 0532/);
  });

  it('leaves football talk alone', async () => {
    const {adult, conversationId} = await createMixedChat();

    const message = await sendText(
      adult,
      conversationId,
      '21.00-22.00 arası 4-4-2 oynuyoruz, 2024/25 gibi',
    );

    assert.equal(message.flagged, false);
    assert.deepEqual(await readReports(message), []);
  });

  for (const [ages, expectedReportCount] of [
    [[30, 25, 16], 1],
    [[30, 25, 18], 0],
    [[17, 16, 15], 0],
  ]) {
    it(`files ${expectedReportCount} reports in a match chat of ages ${ages}`, async () => {
      const {organiser, matchId} = await createMatchChat(...ages);

      const reports = await readReports(
        await sendText(organiser, matchId, CONTACT_TEXT),
      );

      assert.equal(reports.length, expectedReportCount);
    });
  }

  it('starts when a minor joins a running chat of adults', async () => {
    const {organiser, matchId} = await createMatchChat(30, 25);
    const [minor] = await createUsersAged(16);
    await sendText(organiser, matchId);
    await minor.call('respondToMatch', {matchId});
    await organiser.call('approveResponse', {matchId, playerId: minor.id});

    assert.equal(
      (await sendText(organiser, matchId, CONTACT_TEXT)).flagged,
      true,
    );
  });
});

describe('a chat of one adult and one minor', () => {
  it('becomes read-only for both when one unfollows, and says why', async () => {
    const {adult, minor, conversationId} = await createMixedChat();
    await server.db.doc(`follows/${minor.id}_${adult.id}`).delete();

    for (const user of [adult, minor]) {
      await assert.rejects(sendText(user, conversationId), {
        code: 'chatNeedsMutualFollow',
      });
      assert.equal(
        (await user.call('getConversation', {conversationId})).readOnlyReason,
        'chatNeedsMutualFollow',
      );
    }
  });

  it('needs mutual following when a match chat shrinks to those two', async () => {
    const {
      organiser,
      players: [adult, minor],
      matchId,
    } = await createMatchChat(30, 25, 16);
    await sendText(organiser, matchId);
    await adult.call('withdrawResponse', {matchId});

    await assert.rejects(sendText(organiser, matchId), {
      code: 'chatNeedsMutualFollow',
    });
    await createMutualFollow(server, organiser, minor);
    await assert.doesNotReject(sendText(organiser, matchId));
  });

  it("hides the place and time of a minor's match from an adult who is no longer followed", async () => {
    const {adult, minor} = await createMixedChat();
    const {matchId} = await postMatch(server, minor, {approved: [adult]});
    await server.db.doc(`follows/${minor.id}_${adult.id}`).delete();

    assert.equal(
      (await adult.call('getConversation', {conversationId: matchId})).match,
      null,
    );
  });
});

describe('time', () => {
  it('closes a mixed-age match chat 48 hours after kick-off', async () => {
    const {organiser, matchId, startsAt} = await createMatchChat(30, 25, 16);

    server.setTime(startsAt + 48 * HOUR_MS - MINUTE_MS);
    await assert.doesNotReject(sendText(organiser, matchId));
    server.advanceTime(MINUTE_MS);
    await assert.rejects(sendText(organiser, matchId), {code: 'chatExpired'});
  });

  it('does not close a match chat of adults', async () => {
    const {organiser, matchId, startsAt} = await createMatchChat(30, 25);
    server.setTime(startsAt + 30 * DAY_MS);

    await assert.doesNotReject(sendText(organiser, matchId));
  });

  it('brings a chat of two 17-year-olds under the adult–minor rules when one turns 18', async () => {
    const birthDate = server.getBirthDate(17);
    const older = await server.createUser({birthDate});
    server.advanceTime(30 * DAY_MS);
    const [younger] = await createUsersAged(17);
    const conversationId = await openDirectChat(older, younger);

    server.setTime(getBirthdayTimestamp(birthDate, 18) - MINUTE_MS);
    assert.equal(
      (await sendText(older, conversationId, CONTACT_TEXT)).flagged,
      false,
    );
    server.advanceTime(MINUTE_MS);
    await assert.rejects(sendText(older, conversationId), {
      code: 'chatNeedsMutualFollow',
    });
    await createMutualFollow(server, older, younger);
    assert.equal(
      (await sendText(older, conversationId, CONTACT_TEXT)).flagged,
      true,
    );
  });

  it('lifts the adult–minor rules when the minor turns 18', async () => {
    const {adult, minor, conversationId} = await createMixedChat();
    await sendText(adult, conversationId);
    await server.db.doc(`follows/${minor.id}_${adult.id}`).delete();
    server.advanceTime(2 * 365 * DAY_MS);

    assert.equal(
      (await sendText(adult, conversationId, CONTACT_TEXT)).flagged,
      false,
    );
  });
});
