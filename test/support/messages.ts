import {generateId} from '../../dev/server/localServer';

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
