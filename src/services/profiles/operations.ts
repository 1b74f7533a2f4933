import type {OutboxOperation} from '../offline/outboxTypes';

export const profilesOperations: OutboxOperation<unknown>[] = [];
