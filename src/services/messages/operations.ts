import type {CommandInput} from '../../../domain/commands';
import type {Message} from '../../../domain/messages/types';
import {callCommand} from '../core/commands';
import type {OutboxOperation} from '../offline/outboxTypes';
import {getMessagePageResource} from './resources';

export type OutgoingMessage = CommandInput<'sendMessage'>;

export const sendMessageOperation: OutboxOperation<OutgoingMessage> = {
  kind: 'sendMessage',
  async send({platform, queryClient}, payload) {
    const message = await callCommand(platform, 'sendMessage', payload);
    // The reply can precede the listener. The bubble stays on screen, unless that would leave a gap.
    queryClient.setQueryData<Message[]>(
      getMessagePageResource(payload.conversationId).key,
      latest =>
        latest && (latest[0]?.sequence ?? 0) === message.sequence - 1
          ? [message, ...latest]
          : undefined,
    );
  },
};

export const messagesOperations: OutboxOperation<unknown>[] = [
  sendMessageOperation,
];
