import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {LocalServer} from '../../../dev/server/localServer';
import {readStack} from '../../../dev/server/stack';
import {DAY_MS} from '../../../domain/time';
import {
  createMutualFollow,
  openDirectChat,
  sendRequest,
  sendText,
  suspendAccount,
} from '../../support/messages';
import {countOutcomes} from '../../support/outcomes';
import {createSdkClient} from '../../support/sdkClient';
import {createTestServer} from '../../support/testServer';

describe('message requests', () => {
  const server = createTestServer();
  const createMixedPair = () =>
    Promise.all([server.createUser(), server.createUser({age: 16})]);
  const acceptRequest = (recipient, sender) =>
    recipient.call('acceptMessageRequest', {fromId: sender.id});

  async function listSenderIds(recipient) {
    const {items} = await recipient.call('listMessageRequests', {});
    return items.map(({sender}) => sender.userId);
  }

  async function createPendingRequest() {
    const [sender, recipient] = await server.createUsers(2);
    await sendRequest(sender, recipient);
    return {sender, recipient};
  }

  async function createDeclinedRequest() {
    const {sender, recipient} = await createPendingRequest();
    await recipient.call('declineMessageRequest', {fromId: sender.id});
    return {sender, recipient};
  }

  it('lists and announces a request once, however often it is sent', async () => {
    const {sender, recipient} = await createPendingRequest();
    await sendRequest(sender, recipient);

    assert.deepEqual(await listSenderIds(recipient), [sender.id]);
    assert.deepEqual(await server.readNoticeKinds(recipient), [
      'requestReceived',
    ]);
  });

  it('allows one pending request per pair, in either direction', async () => {
    const {sender, recipient} = await createPendingRequest();

    await assert.rejects(sendRequest(sender, recipient, 'trial'), {
      code: 'messageRequestPending',
    });
    await assert.rejects(sendRequest(recipient, sender), {
      code: 'messageRequestIncoming',
    });
  });

  it('gives the sender no way into the chat before the recipient accepts', async () => {
    const {sender, recipient} = await createPendingRequest();

    await assert.rejects(acceptRequest(sender, recipient), {
      code: 'messageRequestNotAvailable',
    });
    await assert.rejects(
      sendText(sender, [sender.id, recipient.id].sort().join('_')),
      {code: 'chatNotAvailable'},
    );
  });

  it('opens one chat that begins with the preset, however often it is accepted', async () => {
    const {sender, recipient} = await createPendingRequest();
    await acceptRequest(recipient, sender);
    await acceptRequest(recipient, sender);

    const {items} = await sender.call('listConversations', {});
    assert.deepEqual(
      items.map(({conversation}) => conversation.lastMessage.presetKey),
      ['playTogether'],
    );
    assert.deepEqual(await server.readNoticeKinds(sender), ['requestAccepted']);
  });

  it('refuses a request between two users who already have a chat', async () => {
    const [first, second] = await server.createUsers(2);
    await openDirectChat(first, second);

    await assert.rejects(sendRequest(second, first), {code: 'chatAlreadyOpen'});
  });

  it('makes a declined sender wait 30 days', async () => {
    const {sender, recipient} = await createDeclinedRequest();

    server.advanceTime(29.9 * DAY_MS);
    await assert.rejects(sendRequest(sender, recipient), {
      code: 'messageRequestDeclined',
    });
    server.advanceTime(0.1 * DAY_MS);
    await sendRequest(sender, recipient);
    assert.deepEqual(await listSenderIds(recipient), [sender.id]);
  });

  it('keeps the 30 days when the sender blocks and unblocks', async () => {
    const {sender, recipient} = await createDeclinedRequest();
    await sender.call('blockUser', {userId: recipient.id});
    await sender.call('unblockUser', {userId: recipient.id});

    await assert.rejects(sendRequest(sender, recipient), {
      code: 'messageRequestDeclined',
    });
  });

  it('lets the user who declined send a request at once', async () => {
    const {sender, recipient} = await createDeclinedRequest();
    await sendRequest(recipient, sender);

    assert.deepEqual(await listSenderIds(sender), [recipient.id]);
  });

  it('needs both follows between an adult and a minor, whoever sends', async () => {
    const [adult, minor] = await createMixedPair();
    await server.createFollow(adult, minor);

    await assert.rejects(sendRequest(adult, minor), {
      code: 'messageRequestNeedsMutualFollow',
    });
    await assert.rejects(sendRequest(minor, adult), {
      code: 'messageRequestNeedsMutualFollow',
    });
    await server.createFollow(minor, adult);
    await sendRequest(adult, minor);
    assert.deepEqual(await listSenderIds(minor), [adult.id]);
  });

  it('treats a club as an adult', async () => {
    const [club, minor] = await Promise.all([
      server.createUser({accountType: 'club'}),
      server.createUser({age: 16}),
    ]);

    await assert.rejects(sendRequest(club, minor, 'trial'), {
      code: 'messageRequestNeedsMutualFollow',
    });
  });

  it('checks the follows again on acceptance', async () => {
    const [adult, minor] = await createMixedPair();
    await createMutualFollow(server, adult, minor);
    await sendRequest(adult, minor);
    await server.db.doc(`follows/${minor.id}_${adult.id}`).delete();

    await assert.rejects(acceptRequest(minor, adult), {
      code: 'messageRequestNeedsMutualFollow',
    });
  });

  for (const [requestsFrom, expectedOutcomes] of [
    ['following', [{success: 1}, {messageRequestsClosed: 1}]],
    ['nobody', [{messageRequestsClosed: 1}, {messageRequestsClosed: 1}]],
  ]) {
    it(`honours requestsFrom "${requestsFrom}"`, async () => {
      const [recipient, followee, stranger] = await server.createUsers(3);
      await server.createFollow(recipient, followee);
      await server.db.doc(`settings/${recipient.id}`).update({requestsFrom});

      const outcomes = await Promise.all(
        [followee, stranger].map(sender =>
          countOutcomes([sendRequest(sender, recipient)]),
        ),
      );

      assert.deepEqual(outcomes, expectedOutcomes);
    });
  }

  it('withholds the request of a suspended sender', async () => {
    const {sender, recipient} = await createPendingRequest();
    await suspendAccount(server, sender);

    assert.deepEqual(await listSenderIds(recipient), []);
    await assert.rejects(acceptRequest(recipient, sender), {
      code: 'profileNotAvailable',
    });
  });

  it('refuses the 51st request of a day and names the limit', async () => {
    const {sender} = await createPendingRequest();
    const [fiftieth, fiftyFirst] = await server.createUsers(2);
    await server.db
      .doc(`rateCounters/${sender.id}_messageRequests`)
      .update({count: 49});
    await sendRequest(sender, fiftieth);

    await assert.rejects(
      sendRequest(sender, fiftyFirst),
      ({code, params}) =>
        code === 'rateLimited' && params.limitName === 'messageRequests',
    );
  });
});

describe('simultaneous calls through the callable', {concurrency: true}, () => {
  async function createClients(testContext, ages) {
    const server = new LocalServer(readStack());
    const users = await Promise.all(
      ages.map(age => server.createUser({age, city: 'Bayburt'})),
    );
    const clients = await Promise.all(
      users.map(async ({id}) => ({id, ...(await createSdkClient(server, id))})),
    );
    testContext.after(() =>
      Promise.all([server, ...clients].map(resource => resource.close())),
    );
    return {server, clients};
  }

  it('leave one of two crossing requests pending', async testContext => {
    const {
      clients: [first, second],
    } = await createClients(testContext, [25, 25]);

    assert.deepEqual(
      await countOutcomes([
        sendRequest(first, second),
        sendRequest(second, first),
      ]),
      {success: 1, messageRequestIncoming: 1},
    );
  });

  it('store one flagged message and one report when it is sent twice', async testContext => {
    const {
      server,
      clients: [adult, minor],
    } = await createClients(testContext, [25, 16]);
    await createMutualFollow(server, adult, minor);
    const conversationId = await openDirectChat(adult, minor);

    await Promise.all(
      [1, 2].map(() =>
        sendText(adult, conversationId, 'hoca@example.org', 'repeated'),
      ),
    );

    const messages = await server.db
      .collection(`conversations/${conversationId}/messages`)
      .orderBy('createdAt')
      .get();
    const reports = await server.db
      .collection('reports')
      .where('targetId', '==', `${conversationId}_repeated`)
      .get();
    assert.deepEqual(
      messages.docs.map(message => [
        message.get('sequence'),
        message.get('flagged'),
      ]),
      [
        [1, false],
        [2, true],
      ],
    );
    assert.equal(reports.size, 1);
  });
});
