import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
} from 'firebase/firestore';
import {generateId} from '../../dev/server/localServer';
import {updateAccount} from '../../functions/src/accounts/store';

const clientDbByUser = new WeakMap();

export function createMutualFollow(server, first, second) {
  return Promise.all([
    server.createFollow(first, second),
    server.createFollow(second, first),
  ]);
}

export function sendRequest(sender, recipient, presetKey = 'playTogether') {
  return sender.call('sendMessageRequest', {toId: recipient.id, presetKey});
}

/** Sends and accepts a request, and returns the conversation's id. An adult and a minor need `createMutualFollow` first. */
export async function openDirectChat(sender, recipient) {
  await sendRequest(sender, recipient);
  const {conversationId} = await recipient.call('acceptMessageRequest', {
    fromId: sender.id,
  });
  return conversationId;
}

/** Returns the stored message. */
export function sendText(
  sender,
  conversationId,
  text = 'Selam',
  messageId = generateId(),
) {
  return sender.call('sendMessage', {conversationId, messageId, text});
}

/** Reads the last 50 texts under the rules, oldest first. Each user keeps the token of their first read. */
export async function readTextsAs(server, user, conversationId) {
  if (!clientDbByUser.has(user)) {
    clientDbByUser.set(user, server.createClientDb(user.id));
  }
  const messages = collection(
    clientDbByUser.get(user),
    `conversations/${conversationId}/messages`,
  );
  const {docs} = await getDocsFromServer(
    query(messages, orderBy('createdAt', 'desc'), limit(50)),
  );
  return docs.map(message => message.get('text')).reverse();
}

export async function suspendAccount(server, user) {
  const account = await server.readData(`users/${user.id}`);
  const suspension = {reason: 'Hakaret', suspendedAt: server.getTime()};
  await server.db.runTransaction(async transaction =>
    updateAccount(server.db, transaction, account, {suspension}),
  );
}
