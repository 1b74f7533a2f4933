import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Message} from '../../../domain/messages/types';
import {readQuery} from '../core/firestore';
import {getMessages} from './store';

interface MessageRange {
  conversationId: string;
  maxCreatedAt: number;
  maxCount: number;
}

/** Returns the last `maxCount` messages up to `maxCreatedAt`, oldest first. */
export async function readLatestMessages(
  db: Firestore,
  transaction: Transaction,
  {conversationId, maxCreatedAt, maxCount}: MessageRange,
): Promise<Message[]> {
  const query = getMessages(db, conversationId)
    .where('createdAt', '<=', maxCreatedAt)
    .orderBy('createdAt', 'desc')
    .limit(maxCount);
  return (await readQuery(query, transaction)).reverse();
}
