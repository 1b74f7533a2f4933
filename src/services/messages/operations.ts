import type {OutboxOperation} from '../offline/outboxTypes';

export const messagesOperations: OutboxOperation<unknown>[] = [];
