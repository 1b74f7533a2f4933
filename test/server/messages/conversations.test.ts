import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import {Transaction} from 'firebase-admin/firestore';
import {doc, setDoc} from 'firebase/firestore';
import {countUnreadMessages} from '../../../domain/messages/conversation';
import {MINUTE_MS} from '../../../domain/time';
import {prepareMessageHiding} from '../../../functions/src/messages/hideMessage';
import {messagesPersonalData} from '../../../functions/src/messages/personalData';
import {postMatch} from '../../support/matches';
import {
  openDirectChat,
  readTextsAs,
  sendText,
  suspendAccount,
} from '../../support/messages';
import {createTestServer} from '../../support/testServer';

const server = createTestServer();

async function createDirectChat() {
  const [sender, recipient] = await server.createUsers(2);
  return {
    sender,
    recipient,
    conversationId: await openDirectChat(sender, recipient),
  };
}

async function createMatchChat() {
  const [organiser, player, reserve] = await server.createUsers(3);
  const {matchId} = await postMatch(server, organiser, {
    approved: [player],
    pending: [reserve],
  });
  return {organiser, player, reserve, matchId};
}

async function listViews(user) {
  return (await user.call('listConversations', {})).items;
}

function setHidden(conversationId, messageId, hidden) {
  return server.db.runTransaction(async transaction => {
    const writeHidden = await prepareMessageHiding(
      server.createContext(),
      transaction,
      {conversationId, messageId},
    );
    writeHidden(hidden);
  });
}

describe('sendMessage', () => {
  let sender, recipient, conversationId;
  before(async () => {
    ({sender, recipient, conversationId} = await createDirectChat());
  });

  it('delivers the trimmed text to the other member', async () => {
    await sendText(sender, conversationId, '  Sahada\ngörüşürüz ');

    assert.equal(
      (await readTextsAs(server, recipient, conversationId)).at(-1),
      'Sahada\ngörüşürüz',
    );
  });

  it('accepts 1 to 1,000 characters', async () => {
    await sendText(sender, conversationId, 'ş'.repeat(1000));

    await assert.rejects(sendText(sender, conversationId, 'ş'.repeat(1001)), {
      code: 'textTooLong',
    });
    await assert.rejects(sendText(sender, conversationId, ' \n'), {
      code: 'textRequired',
    });
  });

  it('returns the stored message for a replay', async () => {
    const message = await sendText(sender, conversationId, 'İlk');

    assert.deepEqual(
      await sendText(sender, conversationId, 'Değişti', message.id),
      message,
    );
  });

  it("refuses the id of another member's message", async () => {
    const {id} = await sendText(sender, conversationId);

    await assert.rejects(sendText(recipient, conversationId, 'Değişti', id), {
      code: 'invalidInput',
    });
  });

  it('reads once in a running chat between adults', async testContext => {
    await sendText(sender, conversationId);
    const getAll = testContext.mock.method(Transaction.prototype, 'getAll');

    await sendText(sender, conversationId);

    assert.equal(getAll.mock.callCount(), 1);
  });

  it('writes at most one notice a minute per recipient', async () => {
    const notices = server.db
      .collection('notices')
      .where('recipientId', '==', recipient.id);
    const readNoticeTime = async () =>
      (await notices.get()).docs
        .find(notice => notice.get('kind') === 'messageReceived')
        .get('createdAt');
    server.advanceTime(MINUTE_MS);

    const first = await sendText(sender, conversationId);
    await sendText(sender, conversationId);
    assert.equal(await readNoticeTime(), first.createdAt);
    server.advanceTime(MINUTE_MS);
    const later = await sendText(sender, conversationId);
    assert.equal(await readNoticeTime(), later.createdAt);
  });

  it('refuses the 61st message of a minute until the minute has passed', async () => {
    const counterPath = `rateCounters/${sender.id}_messages`;
    await sendText(sender, conversationId);
    await server.db.doc(counterPath).update({count: 59});
    await sendText(sender, conversationId);
    const {expiresAt} = await server.readData(counterPath);

    await assert.rejects(sendText(sender, conversationId), {
      code: 'rateLimited',
      params: {limitName: 'messages', maxCount: 60, retryAt: expiresAt},
    });
    server.setTime(expiresAt);
    await assert.doesNotReject(sendText(sender, conversationId));
  });
});

describe('access to a match chat', () => {
  async function assertNoAccess(user, conversationId, code) {
    await assert.rejects(readTextsAs(server, user, conversationId), {
      code: 'permission-denied',
    });
    await assert.rejects(user.call('getConversation', {conversationId}), {
      code,
    });
    await assert.rejects(sendText(user, conversationId), {code});
  }

  it('begins with approval, and includes the earlier messages', async () => {
    const {organiser, reserve, matchId} = await createMatchChat();
    await sendText(organiser, matchId, 'Hoş geldiniz');

    await assertNoAccess(reserve, matchId, 'chatNotAvailable');
    await organiser.call('approveResponse', {matchId, playerId: reserve.id});
    assert.deepEqual(await readTextsAs(server, reserve, matchId), [
      'Hoş geldiniz',
    ]);
  });

  it('ends when the player is removed', async () => {
    const {organiser, player, matchId} = await createMatchChat();
    await readTextsAs(server, player, matchId);
    await organiser.call('declineResponse', {matchId, playerId: player.id});

    await assertNoAccess(player, matchId, 'chatNotAvailable');
  });

  it('ends when the player is suspended', async () => {
    const {player, matchId} = await createMatchChat();
    await readTextsAs(server, player, matchId);
    await suspendAccount(server, player);

    await assertNoAccess(player, matchId, 'accountSuspended');
  });

  it('ends when the account returns to pending_consent', async () => {
    const {player, matchId} = await createMatchChat();
    await readTextsAs(server, player, matchId);
    await server.db
      .doc(`users/${player.id}`)
      .update({accountState: 'pending_consent'});

    await assertNoAccess(player, matchId, 'accountPending');
  });

  it('is read-only while the match is hidden', async () => {
    const {organiser, matchId} = await createMatchChat();
    await server.db.doc(`matches/${matchId}`).update({hidden: true});

    await assert.rejects(sendText(organiser, matchId), {code: 'chatClosed'});
  });
});

describe('listConversations', () => {
  it('lists direct and match chats by latest activity, without a match that nobody joined', async () => {
    const {organiser, player, matchId} = await createMatchChat();
    const directId = await openDirectChat(organiser, player);
    await postMatch(server, organiser);
    await sendText(player, matchId);

    const views = await listViews(organiser);

    assert.deepEqual(
      views.map(({conversation, match}) => [
        conversation.id,
        match?.neighbourhood,
      ]),
      [
        [matchId, 'Fikirtepe'],
        [directId, undefined],
      ],
    );
  });

  it("counts as unread what follows the read mark and the user's own last message", async () => {
    const {sender, recipient, conversationId} = await createDirectChat();
    const readUnreadCount = async user => {
      const [{conversation, readSequence}] = await listViews(user);
      return countUnreadMessages(conversation, user.id, readSequence);
    };
    await sendText(sender, conversationId);
    await sendText(sender, conversationId);
    await setDoc(
      doc(
        server.createClientDb(recipient.id),
        `users/${recipient.id}/readMarks/${conversationId}`,
      ),
      {conversationId, sequence: 1, readAt: server.getTime()},
    );

    assert.equal(await readUnreadCount(recipient), 2);
    assert.equal(await readUnreadCount(sender), 0);
  });
});

describe('hiding a message', () => {
  async function createHiddenMessage() {
    const chat = await createDirectChat();
    await sendText(chat.sender, chat.conversationId, 'Kaba söz', 'reported');
    await setHidden(chat.conversationId, 'reported', true);
    return chat;
  }

  async function readTextAndPreview({recipient, conversationId}) {
    const [{conversation}] = await listViews(recipient);
    return [
      (await readTextsAs(server, recipient, conversationId)).at(-1),
      conversation.lastMessage.text,
    ];
  }

  it('removes its text from the chat and the preview', async () => {
    assert.deepEqual(await readTextAndPreview(await createHiddenMessage()), [
      '',
      '',
    ]);
  });

  it('is reversible, even after it was repeated', async () => {
    const chat = await createHiddenMessage();
    await setHidden(chat.conversationId, 'reported', true);
    await setHidden(chat.conversationId, 'reported', false);

    assert.deepEqual(await readTextAndPreview(chat), ['Kaba söz', 'Kaba söz']);
  });
});

describe('personal data', () => {
  let organiser, player, matchId, directId, exportedData;
  before(async () => {
    ({organiser, player, matchId} = await createMatchChat());
    directId = await openDirectChat(organiser, player);
    await sendText(organiser, matchId, 'Hoş geldin');
    await sendText(player, matchId, 'Kişisel 1');
    await player.call('withdrawResponse', {matchId});
    await sendText(player, directId, 'Kişisel 2', 'reported');
    await setHidden(directId, 'reported', true);
    exportedData = await messagesPersonalData.exportData(
      server.createContext(),
      player.id,
    );
    await server.db.doc(`users/${player.id}`).set({accountState: 'deleted'});
    await messagesPersonalData.eraseData(server.createContext(), player.id);
    await messagesPersonalData.eraseData(server.createContext(), player.id);
  });

  it("is exported with the user's own texts alone", () => {
    assert.deepEqual(
      JSON.stringify(exportedData).match(/Kişisel \d|Hoş geldin/g),
      ['Kişisel 1', 'Kişisel 2'],
    );
  });

  it('reads "deleted" after erasure, also in a chat that the user had left', async () => {
    assert.deepEqual(await readTextsAs(server, organiser, matchId), [
      'Hoş geldin',
      'deleted',
    ]);
  });

  it('remains in no preview or hidden text after erasure', async () => {
    const views = await listViews(organiser);

    assert.deepEqual(
      views.map(({conversation}) => conversation.lastMessage.text),
      ['deleted', 'deleted'],
    );
    assert.equal(
      await server.readData(`hiddenMessages/${directId}_reported`),
      undefined,
    );
  });

  it("leaves the erased user's direct chat read-only", async () => {
    await assert.rejects(sendText(organiser, directId), {code: 'chatClosed'});
  });
});
