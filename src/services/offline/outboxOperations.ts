import {feedOperations} from '../feed/operations';
import {messagesOperations} from '../messages/operations';
import {profilesOperations} from '../profiles/operations';
import type {OutboxOperation} from './outboxTypes';

export const outboxOperations: OutboxOperation<unknown>[] = [
  ...feedOperations,
  ...messagesOperations,
  ...profilesOperations,
];
