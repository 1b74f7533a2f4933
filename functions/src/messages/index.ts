import type {messagesCommands} from '../../../domain/messages/commands';
import type {ServerArea} from '../core/area';
import {getConversation, listConversations} from './conversationViews';
import {
  acceptMessageRequest,
  declineMessageRequest,
  listMessageRequests,
  sendMessageRequest,
} from './requests';
import {sendMessage} from './sendMessage';

export const messagesArea: ServerArea<typeof messagesCommands> = {
  handlers: {
    sendMessageRequest,
    acceptMessageRequest,
    declineMessageRequest,
    listMessageRequests,
    sendMessage,
    listConversations,
    getConversation,
  },
};
