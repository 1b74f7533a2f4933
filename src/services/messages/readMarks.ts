import {doc} from 'firebase/firestore';
import type {ReadMark} from '../../../domain/messages/types';
import type {Platform} from '../../platform/types';
import {sendOwnerWrite} from '../core/ownerWrite';

export function saveReadMark(
  platform: Platform,
  userId: string,
  readMark: ReadMark,
): Promise<void> {
  const reference = doc(
    platform.firebase.db,
    'users',
    userId,
    'readMarks',
    readMark.conversationId,
  );
  return sendOwnerWrite(platform, transaction =>
    transaction.set(reference, readMark),
  );
}
