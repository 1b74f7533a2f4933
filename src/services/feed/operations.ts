import type {OutboxOperation} from '../offline/outboxTypes';

export const feedOperations: OutboxOperation<unknown>[] = [];
