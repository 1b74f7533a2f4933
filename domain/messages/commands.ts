import {z} from 'zod/v3';
import {declareResult, type CommandContracts, type Page} from '../command';
import {
  compositeIdSchema,
  createTextSchema,
  idSchema,
  pageSchema,
} from '../schemas';
import {MAX_MESSAGE_LENGTH} from './conversation';
import {
  PRESET_KEYS,
  type ConversationDetails,
  type ConversationView,
  type IncomingRequest,
  type Message,
} from './types';

export const messageTextSchema = createTextSchema({
  maxLength: MAX_MESSAGE_LENGTH,
  isMultiline: true,
});

const conversationSchema = z
  .object({conversationId: compositeIdSchema})
  .strict();
const answerSchema = z.object({fromId: idSchema}).strict();

export const messagesCommands = {
  sendMessageRequest: {
    access: 'active',
    input: z.object({toId: idSchema, presetKey: z.enum(PRESET_KEYS)}).strict(),
    result: declareResult(),
  },
  acceptMessageRequest: {
    access: 'active',
    input: answerSchema,
    result: declareResult<{conversationId: string}>(),
  },
  declineMessageRequest: {
    access: 'active',
    input: answerSchema,
    result: declareResult(),
  },
  listMessageRequests: {
    access: 'active',
    input: pageSchema,
    result: declareResult<Page<IncomingRequest>>(),
  },
  /** The handler checks the account inside its transaction, which saves a round trip. */
  sendMessage: {
    access: 'token',
    input: conversationSchema.extend({
      messageId: idSchema,
      text: messageTextSchema,
    }),
    result: declareResult<Message>(),
  },
  listConversations: {
    access: 'active',
    input: pageSchema,
    result: declareResult<Page<ConversationView>>(),
  },
  getConversation: {
    access: 'active',
    input: conversationSchema,
    result: declareResult<ConversationDetails>(),
  },
} as const satisfies CommandContracts;
